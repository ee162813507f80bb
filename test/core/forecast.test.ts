import fc from 'fast-check';
import { paceOf } from 'core/plan/pace';
import { DEFAULT_CHOICES, type Choices } from 'core/plan/plan';
import { planPreviewer } from 'core/plan/preview';
import { setMembership } from 'core/plan/steps';
import { Device } from 'tools/simulate/device';
import { countedBank, stubItems } from './support/countedBank';
import { inChina } from './support/moments';
import {
  ALL_PLACES,
  openLater,
  planned,
  stateOf,
  study,
  today,
} from './support/studying';

const bank = countedBank({
  initial: 21,
  final: 39,
  tone: 25,
  mono: 3500,
  multi: 3000,
  passage: 15,
});

const previewOf = (device: Device, choices: Partial<Choices> = {}) =>
  planPreviewer(device)({ ...DEFAULT_CHOICES, ...choices });

/** Knows every card at 20:00 sharp, as the forecast supposes, and gives each day's planned seconds. */
const liveOut = (device: Device, days: number) =>
  Array.from({ length: days }, () => {
    const { plannedSec } = today(device);
    study(device, { pace: 0 });
    openLater(device);
    return plannedSec;
  });

test('the warning appears exactly when the real planner would miss the deadline', () => {
  fc.assert(
    fc.property(
      fc.nat(450),
      fc.nat(40),
      fc.integer({ min: 3, max: 20 }),
      (mono, passage, days) => {
        const device = planned(countedBank({ mono, passage }), {
          days,
          places: ALL_PLACES,
        });
        device.write(setMembership(device, true));
        const warned = today(device).shortfall !== null;
        liveOut(device, days);
        expect(warned).toBe(device.learner.reviews.size < mono + passage);
      },
    ),
    { seed: 7, numRuns: 30 },
  );
});

describe('the preview', () => {
  const newcomer = new Device(bank, inChina('2027-03-01T20:00'));

  test('of the default plan gives its size, its rate and its finish', () => {
    expect(previewOf(newcomer)).toMatchObject({
      newPerDay: 23,
      endDate: '2027-03-30',
      shortfall: null,
      counts: {
        tone: { planned: 25, total: 25 },
        mono: { planned: 300, total: 3500 },
        passage: { planned: 5, total: 15 },
      },
    });
  });

  test('charts the days that the real planner then builds', () => {
    const { load } = previewOf(newcomer);
    expect(load[0]).toEqual({ newSec: 560, reviewSec: 0 });
    expect(load.map(({ newSec, reviewSec }) => newSec + reviewSec)).toEqual(
      liveOut(planned(bank), 30),
    );
  });

  test('of the whole bank needs more than a year, and stays under the cap', () => {
    const { shortfall, load } = previewOf(newcomer, { places: ALL_PLACES });
    expect(shortfall).toEqual({ neededDays: 366, extendTo: 180 });
    expect(
      Math.max(...load.map(({ newSec, reviewSec }) => newSec + reviewSec)),
    ).toBe(1800);
  });

  test('of no categories is empty', () => {
    expect(previewOf(newcomer, { categories: [] })).toMatchObject({
      newPerDay: 0,
      secPerDay: 0,
      shortfall: null,
    });
  });

  test('is the same before and after the day is studied', () => {
    const device = planned(bank);
    const before = previewOf(device);
    study(device);
    expect(previewOf(device)).toEqual(before);
  });

  test('clears a backlog before anything new', () => {
    const device = planned(
      bank,
      {},
      stubItems('mono', 500).map(({ id }) => stateOf(id, { stage: 4 })),
    );
    expect(
      previewOf(device)
        .load.slice(0, 3)
        .map(({ newSec, reviewSec }) => [newSec > 0, reviewSec]),
    ).toEqual([
      [false, 1800],
      [false, 1800],
      [true, 400],
    ]);
  });
});

describe('pace', () => {
  const characters = () => planned(bank, { categories: ['mono'], days: 5 });

  test.each([
    [49, 0.5, { factor: 1, measured: false }],
    [50, 0.5, { factor: 0.9, measured: true }],
    [50, 1.5, { factor: 1.5, measured: true }],
  ])(
    'after %i cards at %d of their estimates is %j',
    (cards, pace, expected) => {
      const device = characters();
      study(device, { cards, pace });
      expect(paceOf(device.learner)).toEqual(expected);
    },
  );

  test('counts the repeats that misses cause, also after weeks away', () => {
    const device = characters();
    study(device, {
      ratingOf: ({ itemId, kind }) =>
        kind === 'new' && bank.get(itemId)!.order <= 12 ? 'forgot' : 'knew',
    });
    openLater(device, 30);
    expect(paceOf(device.learner).factor).toBeCloseTo(1 + (0.7 * 12) / 60);
  });

  test('that is slow brings a warning which the estimates alone do not', () => {
    const warnings = [1, 1.8].map(pace => {
      const device = planned(bank);
      for (let day = 0; day < 2; day++) {
        study(device, { pace });
        openLater(device);
      }
      return today(device).shortfall !== null;
    });
    expect(warnings).toEqual([false, true]);
  });
});
