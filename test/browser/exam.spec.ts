import type { PaperItem } from 'core/exam/types';
import { CONTRASTS, twinOf } from 'core/pinyin/contrasts';
import { toMarked } from 'core/pinyin/marks';
import { expect } from './support/app';
import {
  readItems,
  readPaper,
  SCORING_URL,
  test,
  type Candidate,
} from './support/candidate';
import { playedSounds } from './support/sounds';

const SCORED = { timeout: 90_000 };
const GRADE = /[一二三]级[甲乙]等 [123][AB]/;
const CHARACTERS_READ = 18;

/** Set WHOLE_EXAM to read the graded mock into the microphone from first to last. */
const { WHOLE_EXAM } = process.env;

test('acceptance 6: one card buys one graded mock, and neither a relaunch nor a reinstall brings it back', async ({
  candidate,
  phone,
  page,
  context,
}) => {
  test.setTimeout(WHOLE_EXAM ? 900_000 : 300_000);
  await candidate.open();
  await candidate.arrive();
  await candidate.buy('card');
  const exam = await candidate.begin();
  await context.setOffline(true);
  await candidate.answer(undefined, WHOLE_EXAM ? readPaper(exam.paper) : []);
  await phone.button('Back to the lobby').click();
  await expect(phone.text('Waiting to score')).toBeVisible();
  await expect(phone.text('1 exam card')).toBeVisible();

  if (!WHOLE_EXAM) await candidate.dub(exam);
  await context.setOffline(false);
  await expect(phone.text(GRADE)).toBeVisible(SCORED);
  await expect(phone.text('0 exam cards')).toBeVisible();

  await page.reload();
  await phone.tab('Mock');
  await expect(phone.text(GRADE)).toBeVisible();
  await expect(phone.text('0 exam cards')).toBeVisible();

  await phone.reinstall();
  await candidate.arrive();
  await phone.button('Begin').click();
  await phone.button('Restore purchases').click();
  await expect(
    phone.text('no running membership or unused card'),
  ).toBeVisible();
});

test('acceptance 7: with the scorer unreachable the exam fails, keeps its card and offers Retry', async ({
  candidate,
  phone,
  page,
}) => {
  await candidate.open();
  await candidate.arrive();
  await candidate.buy('card');
  await candidate.begin();
  await page.route(SCORING_URL, route => route.abort('connectionrefused'));
  await candidate.answer();
  await expect(phone.text('Scoring failed')).toBeVisible();
  await phone.button('Back to the lobby').click();
  await expect(phone.text('1 exam card')).toBeVisible();

  await page.unroute(SCORING_URL);
  await phone.button('Retry').click();
  await phone.button(/^Scoring/).click();
  await expect(phone.text('We could not hear you')).toBeVisible(SCORED);
  await phone.button('Discard exam').click();
  await phone.button('Discard').click();
  await phone.button('Begin').click();
  await expect(phone.button('Start the check')).toBeVisible();
});

test('acceptance 8: after 150 s of section 2 the recording stops and section 3 prepares', async ({
  candidate,
  phone,
  page,
}) => {
  const played = await playedSounds(page);
  await page.addInitScript(() => {
    const { start } = MediaRecorder.prototype;
    MediaRecorder.prototype.start = function () {
      start.call((window.latestRecorder = this));
    };
  });
  const recorderState = () => page.evaluate(() => window.latestRecorder.state);
  await page.setViewportSize({ width: 320, height: 568 });
  await candidate.open();
  await candidate.arrive();
  await candidate.buy('monthly');
  await candidate.begin();
  await expect(page.getByTestId('paper-row')).toHaveText(
    Array(10).fill(/^.{10}$/),
  );
  await expect(page.getByTestId('paper-row').last()).toBeInViewport({
    ratio: 1,
  });

  await candidate.answer([1]);
  await candidate.speak(2);
  await page.clock.fastForward(130_000);
  await expect(page.getByRole('timer')).toHaveText(/^0:/);
  expect(await recorderState()).toBe('recording');
  await page.clock.fastForward(19_000);
  await expect(candidate.heading(3)).toBeVisible();
  await expect(phone.text('Get ready')).toBeVisible();
  expect(await recorderState()).toBe('inactive');
  expect(played.map(({ name }) => name)).toEqual(['beep', 'beep']);

  await page.reload();
  await phone.tab('Mock');
  await expect(phone.text('paused at Section 3')).toBeVisible();
});

/** Reads the first characters into the microphone, and gives them as read with the total. */
async function sitReading(
  candidate: Candidate,
  read: (item: PaperItem, index: number) => string,
) {
  const { paper } = await candidate.begin();
  const items = paper.characters
    .slice(0, CHARACTERS_READ)
    .map((item, index) => ({ ...item, said: read(item, index) }));
  await candidate.answer(undefined, [
    readItems(items.map(({ said }) => ({ spoken: [said] }))),
  ]);
  const total = await candidate.page
    .getByRole('img', { name: /^Total/ })
    .innerText(SCORED);
  return { items, total: parseFloat(total) };
}

/** Says every third character as its twin. */
function misread(
  { spoken: [syllable], alternatives }: PaperItem,
  index: number,
): string {
  if (index % 3 !== 1) return syllable!;
  const twins = CONTRASTS.map(contrast => twinOf(syllable!, contrast));
  return (
    twins.find(twin => twin && !alternatives.flat().includes(twin)) ?? syllable!
  );
}

test('planted errors lower the score, are named, and go into review', async ({
  candidate,
  phone,
  page,
}) => {
  test.slow();
  const played = await playedSounds(page);
  await candidate.open();
  await candidate.arrive();
  await candidate.buy('monthly');
  const clean = await sitReading(candidate, ({ spoken }) => spoken[0]!);
  await phone.back();
  const faulty = await sitReading(candidate, misread);
  expect(faulty.total).toBeLessThan(clean.total);

  await page.setViewportSize({ width: 390, height: 3200 });
  const rows = page.getByTestId('mistake');
  const planted = faulty.items.map(
    ({ text, spoken, said }) =>
      `${text}Expected${toMarked(spoken[0]!)}Heard${toMarked(said)}`,
  );
  const namedCount = async () =>
    (await rows.allTextContents()).filter(row =>
      planted.some(error => row.startsWith(error)),
    ).length;
  await expect.poll(namedCount).toBeGreaterThanOrEqual(3);

  const named = rows.filter({ hasText: 'Heard' }).first();
  await named.getByRole('button', { name: /^Mine/ }).click();
  await expect.poll(() => played.at(-1)?.name).toBe('recording');
  await named.getByRole('button', { name: /^Model/ }).click();
  await expect.poll(() => played.at(-1)?.name).toMatch(/^[a-z]+[1-4]$/);
  await named.getByRole('button', { name: /Expected/ }).click();
  await expect(named).toContainText('In review');
  await phone.button(/^Add all/).click();
  const count = await rows.count();
  await phone.button('Back to the lobby').click();
  await phone.tab('Today');
  await expect(
    phone.figure(`${candidate.t('today:reviews')}: ${count}`),
  ).toBeVisible();
});
