import fc from 'fast-check';
import { CATEGORIES, type Item } from 'core/bank/types';
import { DAY_MS, HOUR_MS } from 'core/calendar/day';
import { studyDayEndMs } from 'core/calendar/studyDay';
import { CONTRASTS } from 'core/pinyin/contrasts';
import { todayOf, type Change } from 'core/plan/learner';
import { PASSAGE_PLACES } from 'core/plan/plan';
import { REGIONS } from 'core/plan/regions';
import { extendPlan, openDay, savePlan, setMembership } from 'core/plan/steps';
import { RATINGS, type ReviewState } from 'core/schedule/reviewState';
import { addExamMiss } from 'core/study/examMiss';
import { hasExtraCards } from 'core/study/queues';
import { rateCard, reviewNow, startSession } from 'core/study/session';
import type { Device } from 'tools/simulate/device';
import { bankOf, countedItems } from './support/countedBank';
import {
  ALL_PLACES,
  dayPlan,
  planned,
  stateOf,
  today,
} from './support/studying';

const items = countedItems({
  initial: 5,
  final: 8,
  tone: 5,
  mono: 320,
  multi: 120,
  passage: 18,
}).map((item, index) => ({
  ...item,
  contrasts: [CONTRASTS[index % CONTRASTS.length]!],
  charCount: 400 + 9 * item.order,
}));
const bank = bankOf(items);

const reviewCost = (item: Item) =>
  item.category === 'passage' ? Math.ceil(item.charCount * 0.3) : 8;

/** Every due review is planned, or counted as waiting because it cannot fit; and while any waits, nothing is new. */
function checkNoReviewDropped(device: Device): void {
  const { plan, member, reviews } = device.learner;
  const day = dayPlan(device);
  const endMs = studyDayEndMs(day.date, device.now.zone);
  const isActive = ({ itemId, pinned }: ReviewState) => {
    const { category, order } = bank.get(itemId)!;
    return (
      pinned ||
      (plan!.categories.includes(category) &&
        (member || category !== 'passage' || order <= 5))
    );
  };
  const due = [...reviews.values()].filter(
    state =>
      state.dueAt < endMs && state.seenOn !== day.date && isActive(state),
  );
  const inPlan = new Set(day.reviewIds);
  const waiting = due.filter(({ itemId }) => !inPlan.has(itemId));
  const roomSec =
    1800 -
    Math.max(day.doneSec, day.plannedDone.estimateSec) -
    today(device).leftSec;

  expect(day.reviewIds).toHaveLength(due.length - waiting.length);
  expect(day.reviewsWaiting).toBe(waiting.length);
  expect(
    waiting.filter(({ itemId }) => reviewCost(bank.get(itemId)!) <= roomSec),
  ).toEqual([]);
  expect(waiting.length > 0 && day.newIds.length > 0).toBe(false);
}

function checkLimits(device: Device): void {
  const { plannedSec, doneSec } = today(device);
  expect(Math.max(plannedSec, doneSec)).toBeLessThanOrEqual(1800);
  const inRange = ({ stage, ease, dueAt }: ReviewState) =>
    [stage, ease, dueAt].every(Number.isInteger) &&
    stage >= 0 &&
    stage <= 7 &&
    ease >= 130 &&
    ease <= 280;
  expect(
    [...device.learner.reviews.values()].filter(state => !inRange(state)),
  ).toEqual([]);
  expect(JSON.parse(JSON.stringify(dayPlan(device)))).toEqual(dayPlan(device));
}

function replan(device: Device, change: Change): void {
  device.write(change);
  if (change.day) checkNoReviewDropped(device);
}

/** Something that can happen to a learner. Its name and details are what a failing run prints. */
const event = <Details>(
  name: string,
  arbitrary: fc.Arbitrary<Details>,
  happen: (device: Device, details: Details) => void,
) =>
  arbitrary.map(details => ({
    happen: (device: Device) => happen(device, details),
    toString: () => `${name} ${JSON.stringify(details)}`,
  }));

const answer = fc.record({
  rating: fc.constantFrom(...RATINGS),
  seconds: fc.oneof(fc.nat(12), fc.nat(700)),
  undone: fc.nat(7).map(roll => roll === 3),
});

const sitting = event(
  'study',
  fc.record({
    kind: fc.constantFrom('planned', 'extra'),
    cards: fc.nat(150),
    answers: fc.array(answer, { minLength: 1 }),
  }),
  (device, { kind, cards, answers }) => {
    let session = startSession(device, kind);
    if (kind === 'extra')
      expect(hasExtraCards(device, dayPlan(device))).toBe(session.size > 0);
    for (
      let count = 0;
      count < cards && session.step.action !== 'end';
      count++
    ) {
      const { rating, seconds, undone } = answers[count % answers.length]!;
      const startedAtSec = device.learner.days.get(session.date)!.doneSec;
      if (startedAtSec + session.step.card.estimateSec > 1800)
        throw new Error(`A card was started at ${startedAtSec} s`);
      device.setClock(device.now.ms + seconds * 1000);
      const rated = rateCard(device, reviewNow(session), rating, seconds)!;
      device.write(rated.change);
      if (undone) device.write(rated.undo.change);
      session = (undone ? rated.undo : rated).session;
    }
  },
);

const choices = fc.record({
  categories: fc.subarray([...CATEGORIES], { minLength: 1 }),
  days: fc.oneof(
    fc.integer({ min: 3, max: 8 }),
    fc.integer({ min: 3, max: 180 }),
  ),
  places: fc
    .constantFrom(...PASSAGE_PLACES)
    .map(passage => ({ ...ALL_PLACES, passage })),
  region: fc.option(fc.constantFrom(...REGIONS)),
});

const anyEvent = fc.oneof(
  { arbitrary: sitting, weight: 5 },
  {
    arbitrary: event(
      'sleep',
      fc.integer({ min: 1, max: 30 }),
      (device, hours) => device.setClock(device.now.ms + hours * HOUR_MS),
    ),
    weight: 3,
  },
  event('shift days', fc.integer({ min: -40, max: 90 }), (device, days) =>
    device.setClock(device.now.ms + days * DAY_MS),
  ),
  event('set back hours', fc.nat(60), (device, hours) =>
    device.setClock(device.now.ms - hours * HOUR_MS),
  ),
  event(
    'travel',
    fc.integer({ min: -12, max: 14 }),
    (device, hours) => (device.now = { ...device.now, zone: () => hours * 60 }),
  ),
  event('edit', choices, (device, chosen) =>
    replan(device, savePlan(device, chosen)),
  ),
  event('extend', fc.constant(null), device =>
    replan(device, extendPlan(device)),
  ),
  event('membership', fc.boolean(), (device, member) =>
    replan(device, setMembership(device, member)),
  ),
  event(
    'exam miss',
    fc.tuple(fc.nat(2), fc.nat(items.length - 1)),
    (device, [exam, index]) =>
      device.write(addExamMiss(device, `exam-${exam}`, items[index]!.id)),
  ),
);

test('under any order of ratings, edits, absences and clock changes, the cap, the reviews and the ranges hold', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(0, 40, 330),
      fc.array(anyEvent, { maxLength: 40, size: 'max' }),
      (overdue, events) => {
        const backlog = items
          .slice(items.length - overdue)
          .map(({ id }, index) =>
            stateOf(id, { stage: index % 8, ease: 130 + 5 * (index % 31) }),
          );
        const device = planned(bank, { days: 6 }, backlog);
        for (const { happen } of events) {
          const introduced = device.learner.reviews.size;
          happen(device);
          replan(device, openDay(device));
          checkLimits(device);
          expect(device.learner.latestDay).toBe(todayOf(device));
          expect(device.learner.reviews.size).toBeGreaterThanOrEqual(
            introduced,
          );
        }
      },
    ),
    { seed: 2027, numRuns: 120 },
  );
});
