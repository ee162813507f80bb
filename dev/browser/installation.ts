import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { recordings } from './recordings';

export const storage = createAsyncStorage('zizheng');
export const billingStorage = createAsyncStorage('local-billing');

/** Erases what deleting the app would. The store account, and so the purchases, live on. */
export async function uninstall(): Promise<void> {
  await Promise.all([
    storage.clear(),
    billingStorage.clear(),
    recordings.clear(),
  ]);
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith('firebase:')) localStorage.removeItem(key);
  }
}
