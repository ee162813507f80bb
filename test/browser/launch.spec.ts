import { expect, test } from './support/app';
import { audit } from './support/audit';
import { plantRows } from './support/rows';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ phone }) => {
  await phone.open();
  await phone.onboard();
});

test('Retry opens the saved plan after a storage read error', async ({
  page,
  phone,
}) => {
  await page.addInitScript(() => {
    const { getAllKeys } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAllKeys = () => {
      IDBObjectStore.prototype.getAllKeys = getAllKeys;
      throw new DOMException('The first read fails', 'UnknownError');
    };
  });
  await page.reload();
  await expect(phone.button('Retry')).toBeVisible();
  await audit(page, 'launch-read-error');
  await phone.button('Retry').click();
  await expect(phone.figure(/^New items/)).toBeVisible();
});

test('data in a newer storage format asks for an app update', async ({
  page,
  phone,
}) => {
  await plantRows(page, [['v2/progress/plan', 'null']]);
  await page.reload();
  await expect(phone.text('Please update Zizheng')).toBeVisible();
  await audit(page, 'launch-newer-format');
});
