import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { resultsPath } from 'core/exam/wire';
import { LOCAL_HOST, PORTS, PROJECT_ID } from 'dev/emulators/addresses';
import { OFFLINE_ENVIRONMENT } from 'dev/emulators/run';

Object.assign(process.env, OFFLINE_ENVIRONMENT, {
  FIREBASE_AUTH_EMULATOR_HOST: `${LOCAL_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOCAL_HOST}:${PORTS.firestore}`,
});
initializeApp({ projectId: PROJECT_ID });

export const adminAuth = getAuth();
export const adminDatabase = getFirestore();

/** What the server holds for a user. */
export async function recordOf(uid: string) {
  const entitlement = await adminDatabase.doc(`entitlements/${uid}`).get();
  const results = await adminDatabase.collection(resultsPath(uid)).get();
  return {
    cardsSpent: entitlement.get('cardsSpent') ?? 0,
    results: results.size,
  };
}
