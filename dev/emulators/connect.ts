import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  getFirestore,
} from 'firebase/firestore/lite';
import {
  connectFirebase,
  type FirebaseConnection,
} from 'services/firebase/connection';
import { PORTS, PROJECT_ID, scoringUrl } from './addresses';

export function connectToEmulators(
  host: string,
  persistence: Persistence,
): FirebaseConnection {
  const connection = connectFirebase(
    { apiKey: 'emulated', projectId: PROJECT_ID, scoringUrl: scoringUrl(host) },
    persistence,
  );
  const { auth } = connection;
  connectAuthEmulator(auth, `http://${host}:${PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(getFirestore(auth.app), host, PORTS.firestore);
  return connection;
}
