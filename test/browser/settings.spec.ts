import { expect, test } from './support/app';

test.beforeEach(async ({ phone }) => {
  await phone.openOnMonday();
  await phone.onboard();
  await phone.tab('Settings');
});

test('the chosen language outlasts a relaunch', async ({ page, phone }) => {
  await page.getByRole('radio', { name: '简体中文' }).click();
  await expect(phone.text('示范语速')).toBeVisible();
  await page.reload();
  await expect(phone.button('开始学习')).toBeVisible();
});

test('the reminder stays off and says so until notifications are allowed', async ({
  context,
  page,
  phone,
}) => {
  const reminder = page.getByRole('switch', { name: 'Daily reminder' });
  await context.grantPermissions([]);
  await reminder.click();
  await expect(phone.text(/notifications are not allowed/)).toBeVisible();
  await expect(reminder).not.toBeChecked();

  await context.grantPermissions(['notifications']);
  await reminder.click();
  await phone.button(/^Reminder time/).click();
  await page.getByRole('textbox', { name: 'Reminder time' }).fill('07:30');
  await phone.button('Done').click();
  await expect(phone.text('Every day at 07:30')).toBeVisible();
});

test('reset asks first, and then starts again from Onboarding', async ({
  page,
  phone,
}) => {
  await phone.button('Reset progress').click();
  await phone.button('Cancel').click();
  await phone.button('Reset progress').click();
  await phone.button('Erase and start again').click();
  await expect(phone.button('Continue')).toBeVisible();
  await page.reload();
  await expect(phone.button('Continue')).toBeVisible();
});

test('a failed save is shown, and goes through once there is room', async ({
  page,
  phone,
}) => {
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.freeSpace = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await page.getByRole('radio', { name: '1.25×' }).click();
  await expect(phone.text(/not saved yet/)).toBeVisible();
  await page.evaluate(() => void window.freeSpace());
  await expect(phone.text(/not saved yet/)).toBeHidden();
  await page.reload();
  await phone.tab('Settings');
  await expect(page.getByRole('radio', { name: '1.25×' })).toBeChecked();
});

test('a crash in a screen shows a way back and loses nothing', async ({
  page,
  phone,
}) => {
  await phone.tab('Today');
  await phone.button('Start').click();
  await phone.rate('Knew it', 'Knew it');
  await page.evaluate(() => {
    const { normalize } = String.prototype;
    String.prototype.normalize = function (form) {
      if (form === 'NFC') throw new Error('Pinyin cannot be written');
      return normalize.call(this, form);
    };
  });
  await phone.button('Show pinyin').click();
  await phone.button('Back to Today').click();
  await expect(phone.figure(/^New items: 2\//)).toBeVisible();
});
