import fc from 'fast-check';
import { DAY_MS, MINUTE_MS } from 'core/calendar/day';
import { forgettingCurve, RECALL_AT_RETURN } from 'core/schedule/curve';
import {
  appendHistory,
  HISTORY_LIMIT,
  readHistory,
} from 'core/schedule/history';
import { recordResult } from 'core/schedule/record';
import {
  RESULTS,
  type Result,
  type ReviewState,
} from 'core/schedule/reviewState';

const START_MS = Date.parse('2027-03-01T12:00:00Z');
const onDay = (day: number) => START_MS + day * DAY_MS;

const rated = (...results: [day: number, result: Result][]) =>
  results.reduce<ReviewState | undefined>(
    (state, [day, result]) =>
      recordResult(state, {
        itemId: 'mono-1',
        result,
        atMs: onDay(day),
        seenOn: null,
      }),
    undefined,
  )!;

test('a history gives back its latest entries exactly', () => {
  const entry = fc.record({
    atMs: fc
      .integer({ min: 0, max: Date.parse('2999-01-01') / MINUTE_MS })
      .map(minute => minute * MINUTE_MS),
    result: fc.constantFrom(...RESULTS),
    stage: fc.integer({ min: 0, max: 7 }),
    ease: fc.integer({ min: 130, max: 280 }),
  });
  fc.assert(
    fc.property(fc.array(entry, { maxLength: 60, size: 'max' }), entries => {
      expect(readHistory(entries.reduce(appendHistory, ''))).toEqual(
        entries.slice(-HISTORY_LIMIT),
      );
    }),
    { seed: 1, numRuns: 50 },
  );
});

describe('the forgetting curve', () => {
  test('rises at each rating, and falls to the return point when the item is due', () => {
    const state = rated([0, 'knew'], [1, 'unsure'], [2, 'knew']);
    const curve = forgettingCurve(state, onDay(3));
    expect(curve.ratings.map(({ atMs, result }) => [atMs, result])).toEqual([
      [onDay(0), 'knew'],
      [onDay(1), 'unsure'],
      [onDay(2), 'knew'],
    ]);
    expect(
      curve.past.filter(({ recall }) => recall === 1).map(({ atMs }) => atMs),
    ).toEqual([0, 1, 2].map(onDay));
    expect(curve.returns).toEqual({
      atMs: state.dueAt,
      recall: RECALL_AT_RETURN,
    });
    expect(curve.now.recall).toBeCloseTo(RECALL_AT_RETURN ** (1 / 2.12));
    expect(curve.ahead[0]).toEqual(curve.now);
    expect(curve.ahead.at(-1)!.atMs).toBeGreaterThan(state.dueAt);
  });

  test('goes on falling for an overdue item', () => {
    expect(
      forgettingCurve(rated([0, 'knew']), onDay(10)).now.recall,
    ).toBeLessThan(0.5);
  });

  test('runs forward in time whatever the clock did', () => {
    const results = fc.array(
      fc.tuple(fc.nat(400), fc.constantFrom(...RESULTS)),
      { minLength: 1 },
    );
    fc.assert(
      fc.property(results, fc.nat(400), (history, day) => {
        const { past, ahead } = forgettingCurve(rated(...history), onDay(day));
        const points = [...past, ...ahead];
        expect(
          points.every(
            ({ atMs, recall }, index) =>
              recall >= 0 &&
              recall <= 1 &&
              atMs >= (points[index - 1]?.atMs ?? 0),
          ),
        ).toBe(true);
      }),
      { seed: 1 },
    );
  });
});
