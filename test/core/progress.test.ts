import { recentActivity } from 'core/progress/activity';
import { levelsByCategory } from 'core/progress/levels';
import { streak } from 'core/progress/streak';
import { upcomingReviews } from 'core/progress/upcoming';
import { countedBank } from './support/countedBank';
import { inChina, momentIn } from './support/moments';
import { openAt, openLater, planned, stateOf, study } from './support/studying';

const bank = countedBank({ mono: 300 });

describe('the streak', () => {
  test('and the day bars stay put when the zone changes', () => {
    const device = planned(bank);
    for (const time of [
      '2027-03-01T20:00',
      '2027-03-02T07:00',
      '2027-03-03T20:00',
    ]) {
      openAt(device, inChina(time));
      study(device);
    }
    openAt(device, momentIn('Europe/London', '2027-03-03T15:00:00Z'));
    expect(streak(device)).toBe(3);
    expect(recentActivity(device, 4)).toEqual([
      { date: '2027-02-28', doneSec: 0, ratingCount: 0 },
      { date: '2027-03-01', doneSec: 200, ratingCount: 10 },
      { date: '2027-03-02', doneSec: 280, ratingCount: 20 },
      { date: '2027-03-03', doneSec: 280, ratingCount: 20 },
    ]);
  });

  test.each([[[2]], [[1, 1]]])(
    'breaks on a day with work left undone, opened or not (%j)',
    gaps => {
      const device = planned(bank);
      study(device);
      gaps.forEach(days => openLater(device, days));
      expect(streak(device)).toBe(0);
    },
  );

  test('survives unopened days with nothing to study, but not an overdue review', () => {
    const device = planned(countedBank({ mono: 1 }));
    for (const days of [1, 2, 5]) {
      study(device);
      openLater(device, days);
    }
    study(device);
    expect(streak(device)).toBe(4);
    openLater(device, 9);
    expect(streak(device)).toBe(0);
  });

  test('survives a date lost over the date line', () => {
    const device = planned(
      bank,
      {},
      [],
      momentIn('America/Los_Angeles', '2027-03-01T20:00:00-08:00'),
    );
    study(device);
    openAt(device, inChina('2027-03-03T08:00'));
    study(device);
    expect(streak(device)).toBe(2);
  });
});

test('items are counted as learning, solid or mastered by their stage', () => {
  const device = planned(
    bank,
    {},
    [0, 1, 2, 3, 4, 5, 6, 7].map(stage =>
      stateOf(`mono-${stage + 1}`, { stage }),
    ),
  );
  expect(levelsByCategory(device).mono).toEqual({
    learning: 3,
    solid: 3,
    mastered: 2,
    ahead: 292,
  });
});

test("the coming days' reviews leave out those planned for today", () => {
  const dueTimes = [
    '03-01T09:00',
    '03-03T03:59',
    '03-03T04:00',
    '03-03T22:00',
    '03-20T12:00',
  ];
  const device = planned(
    bank,
    {},
    dueTimes.map((time, index) =>
      stateOf(`mono-${index + 1}`, { dueAt: inChina(`2027-${time}`).ms }),
    ),
  );
  expect(upcomingReviews(device, 3)).toEqual([
    { date: '2027-03-02', count: 1 },
    { date: '2027-03-03', count: 2 },
    { date: '2027-03-04', count: 0 },
  ]);
});
