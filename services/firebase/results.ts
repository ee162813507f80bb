import type { FirebaseApp } from 'firebase/app';
import {
  collection,
  getDocs,
  getFirestore,
  writeBatch,
} from 'firebase/firestore/lite';
import { resultsPath } from 'core/exam/wire';

export async function deleteStoredResults(
  app: FirebaseApp,
  uid: string,
): Promise<void> {
  const database = getFirestore(app);
  const results = await getDocs(collection(database, resultsPath(uid)));
  const batch = writeBatch(database);
  results.forEach(({ ref }) => batch.delete(ref));
  await batch.commit();
}
