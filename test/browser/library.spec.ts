import { expect, test, type Phone } from './support/app';
import { playedSounds } from './support/sounds';

let played;

test.beforeEach(async ({ page, phone }) => {
  played = await playedSounds(page);
  await phone.open();
  await phone.onboard();
  await phone.tab('Library');
});

async function openPassage(phone: Phone, number: number) {
  await phone.button(/^Passages/).click();
  await phone.button(new RegExp(`^${number} `)).click();
}

test('acceptance 10: with the microphone denied a passage still plays, and offers Settings', async ({
  context,
  phone,
}) => {
  await context.grantPermissions([]);
  await openPassage(phone, 1);
  await expect(phone.button('Microphone needed')).toBeDisabled();
  await expect(phone.button('Settings')).toBeEnabled();

  await phone.button('Play the model reading').click();
  await expect(phone.text(/^0:0[1-9] \//)).toBeVisible();
  expect(played).toHaveLength(1);
});

test('a passage lights the tapped sentence, and keeps her readings across a relaunch', async ({
  context,
  page,
  phone,
}) => {
  await context.grantPermissions(['microphone']);
  await openPassage(phone, 1);
  const second = phone.button(/[。！？]”?$/).nth(1);
  await second.click();
  await expect(second).toHaveCSS('background-color', 'rgb(225, 238, 255)');
  await expect.poll(() => played[0]?.fromSec).toBeGreaterThan(1);

  await phone.record('Record my reading');
  await phone.button('Takes (1)').waitFor();
  await page.reload();
  await phone.tab('Library');
  await openPassage(phone, 1);
  await phone.button('Takes (1)').click();
  await page.getByRole('dialog').getByRole('button', { name: /^Play/ }).click();
  await expect.poll(() => played.at(-1).name).toBe('recording');
});

test('Settings choose the speed and whether a passage opens with pinyin', async ({
  page,
  phone,
}) => {
  await phone.tab('Settings');
  await page.getByRole('radio', { name: '0.75×' }).click();
  await page
    .getByRole('switch', { name: 'Open passages with pinyin' })
    .setChecked(false);
  await phone.tab('Library');
  await openPassage(phone, 1);
  await phone.button('Play the model reading').click();
  await expect.poll(() => played[0]?.rate).toBe(0.75);

  await expect(phone.text(/^de$/)).toHaveCount(0);
  await page.getByRole('switch', { name: 'Pinyin', exact: true }).click();
  await expect(phone.text(/^de$/).first()).toBeVisible();
});

test('a locked passage opens after buying membership from it', async ({
  phone,
}) => {
  await openPassage(phone, 6);
  await phone.button('See membership').click();
  await phone.button(/^Start .*free trial/).click();
  await expect(phone.button('Play the model reading')).toBeVisible();
});

test('a tap in a chart plays the sound and shows its tip', async ({
  phone,
}) => {
  await phone.button(/^Initials/).click();
  await phone.button('zh, New').click();
  await expect(phone.text('How to say it')).toBeVisible();
  await expect(phone.text(/^Synthetic voice/)).toBeVisible();
  await expect.poll(() => played[0]?.name).toBe('zhi1');
});

test('search finds pinyin however it is typed, and an item shows and plays its trap', async ({
  page,
  phone,
}) => {
  const search = page.getByRole('textbox', { name: 'Character or pinyin' });
  for (const typed of ['lǜ', 'lv4', 'LV', 'lu:', '绿']) {
    await search.fill('qqq(');
    await expect(phone.text('Nothing found')).toBeVisible();
    await search.fill(typed);
    await expect(phone.button(/ l[ǘǚǜ] New$/).first()).toBeVisible();
  }
  await search.fill('脑');
  await phone.button('脑 nǎo New').click();
  await phone.button('Play 老 lǎo').click();
  await expect.poll(() => played.at(-1)?.name).toBe('lao3');
});
