import { DAY, expect, test } from './support/app';

test.beforeEach(({ phone }) => phone.openOnMonday());

test('acceptance 1: Finals and Tones over 10 days plan a tenth of their items a day', async ({
  page,
  phone,
}) => {
  const sizeOf = async name =>
    Number(
      /\d+/.exec(await page.getByRole('checkbox', { name }).innerText())![0],
    );
  const total = (await sizeOf('Finals')) + (await sizeOf('Tones'));
  await phone.onboard({ categories: ['Finals', 'Tones'], days: 10 });

  await expect(
    phone.figure(`New items: ${Math.ceil(total / 10)}`),
  ).toBeVisible();
  await expect(phone.figure('Days left: 10')).toBeVisible();
  await expect(phone.text('2 min planned')).toBeVisible();
  await expect(phone.text('Monday, 1 March')).toBeVisible();
});

test('acceptance 4: everything in 3 days warns, keeps the cap, and can be extended', async ({
  phone,
}) => {
  const warning = phone.text(/At 30 min a day you need about \d+ days/);
  await phone.setDays(3);
  const [needed] = /\d+(?= days)/.exec(await warning.innerText())!;
  await expect(phone.button(`Use ${needed} days`)).toBeVisible();
  await phone.onboard();

  await expect(warning).toContainText(needed);
  await expect(phone.text('30 min planned')).toBeVisible();
  await expect(phone.figure('Days left: 3')).toBeVisible();

  await phone.button(`Extend to ${needed} days`).click();
  await expect(phone.figure(`Days left: ${needed}`)).toBeVisible();
  await expect(warning).toBeHidden();
});

test('the forecast follows the exam date, the plan size and the categories', async ({
  page,
  phone,
}) => {
  await expect(phone.figure('Finish by: 30 Mar')).toBeVisible();
  await phone.button(/^Exam date/).click();
  await page.getByRole('textbox', { name: 'Exam date' }).fill('2027-04-10');
  await phone.button('Done').click();
  await expect(phone.text('40 days')).toBeVisible();
  await expect(phone.figure('Finish by: 9 Apr')).toBeVisible();

  await page
    .getByRole('radiogroup', { name: 'Monosyllables' })
    .getByRole('radio', { name: '1,000' })
    .click();
  await expect(phone.text(/^1,000 picked for you/)).toBeVisible();
  await phone.button(/^Use \d+ days/).click();
  await expect(phone.text(/you need about/)).toBeHidden();

  await phone.keepOnly([]);
  await expect(phone.text('Choose at least one category.')).toBeVisible();
  await expect(phone.button('Continue')).toBeDisabled();
});

test('a held stepper runs to its limit and stops there', async ({
  page,
  phone,
}) => {
  await phone.button('One day fewer').hover();
  await page.mouse.down();
  await expect(phone.text(/^3 days$/)).toBeVisible();
  await page.mouse.up();
  await phone.button('One day more').click();
  await page.clock.runFor(1000);
  await expect(phone.text(/^4 days$/)).toBeVisible();
});

test('editing the plan mid-day keeps what is done, and unsaved edits need a confirmation', async ({
  page,
  phone,
}) => {
  await phone.onboard({ categories: ['Initials'], days: 7 });
  await phone.button('Start').click();
  await phone.rate('Knew it', 'Knew it', 'Knew it');
  await phone.button('Done').click();

  await phone.tab('Settings');
  await phone.button(/^Study plan/).click();
  await phone.setDays(3);
  await phone.back();
  await page
    .getByRole('dialog', { name: 'Leave without saving?' })
    .getByRole('button', { name: 'Cancel' })
    .click();
  await phone.button('Save plan').click();

  await phone.tab('Today');
  await expect(phone.figure('New items: 3/7')).toBeVisible();
  await expect(phone.figure('Days left: 3')).toBeVisible();
});

test('after a missed week the reviews are all there and the deadline has not moved', async ({
  page,
  phone,
}) => {
  await phone.onboard({ categories: ['Finals'], days: 15 });
  await phone.button('Start').click();
  await phone.rate('Knew it', 'Unsure', 'Knew it');
  await phone.button('Done').click();
  await expect(phone.text('1-day streak')).toBeVisible();

  await page.clock.fastForward(8 * DAY);
  await expect(phone.figure('Reviews: 3')).toBeVisible();
  await expect(phone.figure('Days left: 7')).toBeVisible();
  await expect(phone.figure(`New items: ${Math.ceil(36 / 7)}`)).toBeVisible();
  await expect(phone.text(/streak/)).toBeHidden();
});

test('the dev panel moves the app to the next day', async ({ page, phone }) => {
  await phone.onboard();
  await page.goto('/');
  await phone.button('+1 day').click();
  await expect(
    page.frameLocator('iframe').getByText('Tuesday, 2 March'),
  ).toBeVisible();
});
