import { loadBank } from 'core/bank/load';
import { DAY_MS, MINUTE_MS } from 'core/calendar/day';
import { DEFAULT_CHOICES } from 'core/plan/plan';
import { seededRandom } from 'core/random';
import { drawCandidates, type Population } from 'tools/simulate/candidates';
import { onboard, studyOn } from 'tools/simulate/course';
import { AMBITIONS, extendAfterWeek } from 'tools/simulate/deadlines';
import { learningTrial, perMinuteRatio } from 'tools/simulate/learning';
import { Mind } from 'tools/simulate/mind';
import { sm2Scheduler } from 'tools/simulate/rivals';
import { dayPlan } from './support/studying';

const bank = loadBank();

const draw = (count: number, traits: Partial<Population> = {}) =>
  drawCandidates(
    bank,
    { pattern: 'regional', noticing: [1], skipsDays: false, ...traits },
    count,
    seededRandom(11),
  );

test('aiming at weak sounds teaches over twice as much a minute as FSRS, which uses its whole 30 minutes', () => {
  const trial = learningTrial(bank, draw(3));
  const rival = trial.fsrs();
  expect(perMinuteRatio(trial.ours, rival)).toBeGreaterThan(2);
  expect(rival.minutes / 30).toBeCloseTo(30, 0);
  expect(trial.capBreaches).toBe(0);
});

test('a deadline set by Extend after a week is met', () => {
  expect(extendAfterWeek(bank, draw(1)[0]!, AMBITIONS[0]!)).toMatchObject({
    held: true,
    capBreaches: 0,
  });
});

test('a seed gives the same evening every time', () => {
  const evening = () => {
    const device = onboard(bank, DEFAULT_CHOICES, false);
    studyOn(device, new Mind(draw(1)[0]!), 0);
    return device.learner;
  };
  expect(evening()).toEqual(evening());
});

test('a candidate who hears none of her errors learns nothing', () => {
  const mind = new Mind(draw(1, { noticing: [0] })[0]!);
  const device = onboard(bank, { ...DEFAULT_CHOICES, days: 3 }, false);
  const { newIds } = studyOn(device, mind, 0);
  expect(newIds.some(id => mind.candidate.wrongIds.has(id))).toBe(true);
  expect(mind.itemsLearnt(device.now.ms)).toBe(0);
});

test('the simulator reports a day that is planned over the cap', () => {
  const device = onboard(bank, DEFAULT_CHOICES, false);
  device.write({
    day: {
      ...dayPlan(device),
      newIds: bank.items.mono.slice(0, 91).map(({ id }) => id),
    },
  });
  expect(studyOn(device, new Mind(draw(1)[0]!), 0).breachedCap).toBe(true);
});

test("the SM-2 rival follows Anki's default steps", () => {
  const answer = sm2Scheduler();
  let nowMs = 0;
  const gaps = [true, true, true, true, false, true, true].map(passed => {
    const gap = answer('card', passed, nowMs) - nowMs;
    nowMs += gap;
    return gap;
  });
  expect(gaps).toEqual([
    10 * MINUTE_MS,
    DAY_MS,
    3 * DAY_MS,
    8 * DAY_MS,
    10 * MINUTE_MS,
    DAY_MS,
    2 * DAY_MS,
  ]);
});
