/// <reference lib="dom" />
import type { JSHandle, Page } from '@playwright/test';

/** The IndexedDB database behind the app's AsyncStorage. The app must have opened it once. */
const databaseOf = (page: Page): Promise<JSHandle<IDBDatabase>> =>
  page.evaluateHandle(
    () =>
      new Promise<IDBDatabase>(resolve => {
        const request = indexedDB.open('zizheng');
        request.onsuccess = () => resolve(request.result);
      }),
  );

/** The saved values whose keys start with `prefix`. */
export async function savedRows(
  page: Page,
  prefix: string,
): Promise<unknown[]> {
  const texts = await (
    await databaseOf(page)
  ).evaluate(
    (database, start) =>
      new Promise<string[]>(resolve => {
        const request = database
          .transaction('entries')
          .objectStore('entries')
          .getAll(IDBKeyRange.bound(start, `${start}\uffff`));
        request.onsuccess = () => resolve(request.result as string[]);
      }),
    prefix,
  );
  return texts.map((text): unknown => JSON.parse(text));
}

export async function plantRows(
  page: Page,
  rows: [key: string, text: string][],
): Promise<void> {
  await (
    await databaseOf(page)
  ).evaluate(
    (database, planted) =>
      new Promise<void>(resolve => {
        const transaction = database.transaction('entries', 'readwrite');
        for (const [key, text] of planted)
          transaction.objectStore('entries').put(text, key);
        transaction.oncomplete = () => resolve();
      }),
    rows,
  );
}
