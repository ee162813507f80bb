import { DAY, expect, MINUTE, test, type Phone } from './support/app';
import { savedRows } from './support/rows';
import { playedSounds } from './support/sounds';

/** With 21 initials over 30 days, b is the first day's only card and leads every later day on which it is due. */
async function studyTheFirstInitial(phone: Phone, daysAfterEach: number[]) {
  await phone.openOnMonday();
  await phone.onboard({ categories: ['Initials'] });
  for (const days of daysAfterEach) {
    await phone.button('Start').click();
    await phone.rate('Knew it');
    await leave(phone);
    await phone.page.clock.fastForward(days * DAY);
  }
  await phone.button('Start').click();
}

async function leave(phone: Phone) {
  if (await phone.button('Show pinyin').isVisible())
    await phone.button('Leave the session').click();
  await phone.button('Done').click();
}

/** The saved review state of b. */
const saved = async (phone: Phone) =>
  (await savedRows(phone.page, 'v1/progress/reviews/'))
    .flat()
    .find(({ itemId }) => itemId === 'initial:b');

const cardB = (phone: Phone) =>
  phone.page.getByRole('heading', { name: 'b', exact: true });

test('acceptance 2: Forgot at stage 3 drops to stage 1 and returns in ten minutes', async ({
  page,
  phone,
}) => {
  await studyTheFirstInitial(phone, [1, 2, 5]);
  await expect.poll(() => saved(phone)).toMatchObject({ stage: 3, lapses: 0 });
  await phone.rate('Forgot');
  await expect.poll(() => saved(phone)).toMatchObject({ stage: 1, lapses: 1 });

  await phone.rate('Knew it');
  await page.clock.fastForward(8 * MINUTE);
  await expect(page.getByRole('timer')).toHaveText(/^[012]:\d\d$/);
  await expect(cardB(phone)).toBeHidden();
  await page.clock.fastForward(2 * MINUTE);
  await expect(cardB(phone)).toBeVisible();
});

test('acceptance 3: Knew it at stage 2 and ease 2.5 is due in 4.16 days', async ({
  page,
  phone,
}) => {
  await studyTheFirstInitial(phone, []);
  await phone.rate('Forgot');
  await phone.button('Review now').click();
  for (const days of [1, 2]) {
    await phone.rate('Knew it');
    await leave(phone);
    await page.clock.fastForward(days * DAY);
    await phone.button('Start').click();
  }
  await expect.poll(() => saved(phone)).toMatchObject({ stage: 2, ease: 250 });

  const ratedAt = Date.parse('2027-03-04T09:00:00+08:00');
  await page.clock.setFixedTime(ratedAt);
  await phone.button('Show pinyin').click();
  await phone.button('Knew it in 4 days').click();
  await expect
    .poll(() => saved(phone))
    .toMatchObject({ stage: 3, dueAt: ratedAt + (4 * DAY * 26) / 25 });
});

test('acceptance 11: a session in airplane mode is saved and updates Today', async ({
  context,
  page,
  phone,
}) => {
  await phone.openOnMonday();
  await phone.onboard({ categories: ['Initials'], days: 7 });
  await context.setOffline(true);
  await phone.button('Start').click();
  await phone.rate('Knew it', 'Unsure', 'Knew it');
  await expect(phone.figure('Knew it: 2')).toBeVisible();
  await phone.button('Done').click();
  await expect(phone.text('All done today')).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await expect(phone.figure('New items: 3/3')).toBeVisible();
  await page.clock.fastForward(DAY);
  await expect(phone.figure('Reviews: 3')).toBeVisible();
});

test('pinyin is hidden until revealed, and undo takes a mis-tap back', async ({
  phone,
}) => {
  await studyTheFirstInitial(phone, []);
  await expect(cardB(phone)).toBeVisible();
  await expect(phone.text('bō')).toBeHidden();
  await phone.rate('Forgot');
  await expect.poll(() => saved(phone)).toMatchObject({ lapses: 1 });
  await phone.button('Undo the last rating').click();
  await expect.poll(() => saved(phone)).toBeUndefined();
  await phone.button('Show pinyin').click();
  await expect(phone.text(/^bō$/)).toBeVisible();
});

test('a slow learner is stopped at the cap, with no extra session', async ({
  page,
  phone,
}) => {
  await phone.openOnMonday();
  await phone.onboard({ categories: ['Monosyllables'], days: 7 });
  await phone.button('Start').click();
  for (let minute = 0; minute < 30; minute++) {
    await page.clock.fastForward(MINUTE);
    await phone.rate('Knew it');
  }
  await expect(phone.text('That is today’s 30 minutes')).toBeVisible();
  await phone.button('Done').click();
  await expect(phone.text('30 min done')).toBeVisible();
  await expect(phone.button('Extra session')).toBeHidden();
});

test('the extra session goes on to the next new items', async ({
  page,
  phone,
}) => {
  await studyTheFirstInitial(phone, []);
  await phone.rate('Knew it');
  await leave(phone);
  await phone.button('Extra session').click();
  await expect(
    page.getByRole('heading', { name: 'p', exact: true }),
  ).toBeVisible();
});

test('a card plays the model and her own recording back to back', async ({
  context,
  page,
  phone,
}) => {
  await context.grantPermissions(['microphone']);
  const played = await playedSounds(page);
  await studyTheFirstInitial(phone, []);
  await phone.record('Record');
  await phone.button('Compare').click();
  await expect
    .poll(() => played.map(({ name }) => name))
    .toEqual(['bo1', 'recording']);
});
