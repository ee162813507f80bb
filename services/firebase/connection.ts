import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';

interface FirebaseConfig {
  apiKey: string;
  projectId: string;
  /** The address of the `scoreExam` function. */
  scoringUrl: string;
}

export interface FirebaseConnection {
  auth: Auth;
  scoringUrl: string;
}

/** Returns at once. The user kept in `persistence` loads in the background. */
export function connectFirebase(
  { scoringUrl, ...options }: FirebaseConfig,
  persistence: Persistence,
): FirebaseConnection {
  const auth = initializeAuth(initializeApp(options), { persistence });
  return { auth, scoringUrl };
}
