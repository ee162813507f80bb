import { DAY_MS } from 'core/calendar/day';
import { isLocked } from 'core/plan/access';
import { extendPlan, setMembership } from 'core/plan/steps';
import {
  bankOf,
  countedBank,
  stubItem,
  stubItems,
} from './support/countedBank';
import {
  ALL_PLACES,
  dayPlan,
  edit,
  openLater,
  planned,
  stateOf,
  study,
  today,
} from './support/studying';

describe('making a plan', () => {
  const bank = countedBank({ final: 39, tone: 25, mono: 3500 });

  test('counts today as its first day', () => {
    const device = planned(bank, { categories: ['final', 'tone'], days: 10 });
    expect(device.learner.plan).toMatchObject({
      startDate: '2027-03-01',
      endDate: '2027-03-10',
    });
    expect(today(device)).toMatchObject({
      newItems: { planned: 7 },
      plannedSec: 140,
      daysRemaining: 10,
      shortfall: null,
    });
  });

  test('teaches every sound before the first character', () => {
    const { newIds } = dayPlan(planned(bank, { days: 5 }));
    expect(newIds.findIndex(id => id.startsWith('mono'))).toBe(39 + 25);
  });

  test.each([
    { categories: [] },
    { days: 2 },
    { days: 181 },
    { days: 7.5 },
    { days: NaN },
  ])('refuses %j', choices => {
    expect(() => planned(bank, choices)).toThrow(RangeError);
  });

  test('introduces as many characters as it has places, by the deadline', () => {
    const device = planned(bank, { categories: ['mono'], days: 12 });
    for (let day = 0; day < 12; day++) {
      study(device);
      openLater(device);
    }
    expect(device.learner.reviews.size).toBe(300);
    expect(today(device)).toMatchObject({
      daysRemaining: 0,
      newItems: { planned: 0 },
      reviews: { planned: 75 },
      shortfall: null,
    });
  });
});

describe('after an absence', () => {
  test('400 due reviews fill the day, the rest wait unharmed, and the warning appears', () => {
    const device = planned(countedBank({ mono: 700 }), {
      places: ALL_PLACES,
      days: 40,
    });
    expect(today(device).shortfall).toBeNull();
    device.write({
      reviews: stubItems('mono', 400).map(({ id }) =>
        stateOf(id, { stage: 3, dueAt: device.now.ms + DAY_MS }),
      ),
    });
    openLater(device, 35);
    expect(today(device)).toMatchObject({
      reviews: { planned: 225 },
      newItems: { planned: 0 },
      reviewsWaiting: 175,
      daysRemaining: 5,
    });
    expect(today(device).shortfall!.neededDays).toBeGreaterThan(5);

    study(device);
    expect(
      [...device.learner.reviews.values()].filter(({ stage }) => stage === 3),
    ).toHaveLength(175);
    openLater(device);
    expect(today(device)).toMatchObject({
      reviews: { planned: 175 },
      reviewsWaiting: 0,
    });
  });

  test('reviews done in an extra session no longer wait', () => {
    const device = planned(countedBank({ mono: 700 }));
    device.write({
      reviews: stubItems('mono', 230).map(({ id }) =>
        stateOf(id, { stage: 3, dueAt: device.now.ms }),
      ),
    });
    openLater(device);
    study(device, { pace: 0.5 });
    expect(today(device).reviewsWaiting).toBe(5);
    study(device, { kind: 'extra', pace: 0.5 });
    expect(today(device).reviewsWaiting).toBe(0);
  });

  test('a date opened early by a wrong clock is planned afresh when it comes', () => {
    const device = planned(countedBank({ mono: 300 }));
    openLater(device, 2);
    openLater(device, -2);
    study(device);
    openLater(device, 2);
    expect(today(device)).toMatchObject({
      reviews: { planned: 10 },
      newItems: { planned: 11 },
    });
  });

  test('Extend moves the deadline from today and clears the warning', () => {
    const device = planned(countedBank({ mono: 300, multi: 300 }));
    openLater(device, 25);
    const { extendTo } = today(device).shortfall!;
    device.write(extendPlan(device));
    expect(today(device)).toMatchObject({
      daysRemaining: extendTo,
      shortfall: null,
    });
    expect(extendPlan(device)).toEqual({});
  });
});

describe('editing the plan', () => {
  const bank = countedBank({ tone: 25, mono: 300 });

  test('to the same choices after a finished day owes nothing more', () => {
    const device = planned(bank, { categories: ['mono'], days: 10 });
    study(device, { ratingOf: () => 'unsure' });
    edit(device, {});
    expect(today(device)).toMatchObject({
      doneSec: 600,
      plannedSec: 600,
      newItems: { planned: 30, done: 30 },
      completed: true,
    });
  });

  test.each([4, 9, 20])(
    'without touching the days keeps the deadline, %i days in',
    days => {
      const device = planned(bank, { days: 10 });
      openLater(device, days);
      edit(device, { categories: ['tone'] });
      expect(device.learner.plan!.endDate).toBe('2027-03-10');
    },
  );

  test('counts changed days from today', () => {
    const device = planned(bank, { days: 10 });
    openLater(device, 4);
    edit(device, { days: 10 });
    expect(device.learner.plan).toMatchObject({
      startDate: '2027-03-01',
      endDate: '2027-03-14',
    });
  });

  test('wins no room for a learner who worked fast', () => {
    const device = planned(bank, { categories: ['mono'], days: 4 });
    study(device, { pace: 0.25 });
    edit(device, { days: 3 });
    expect(today(device)).toMatchObject({
      plannedSec: 1800,
      newItems: { planned: 90, done: 75 },
    });
  });

  test('pauses a category that is left out, and brings it back overdue', () => {
    const device = planned(bank, { categories: ['tone'], days: 5 });
    study(device);
    edit(device, { categories: ['mono'], days: 30 });
    openLater(device, 3);
    expect(dayPlan(device).reviewIds).toEqual([]);
    edit(device, { categories: ['mono', 'tone'] });
    expect(dayPlan(device).reviewIds).toEqual(
      stubItems('tone', 5).map(({ id }) => id),
    );
  });
});

describe('passages', () => {
  const bank = countedBank({ passage: 21 });

  test('past the fifth join the plan with a membership, and pause when it ends', () => {
    const device = planned(bank, { places: ALL_PLACES, days: 3 });
    expect(today(device).newItems.planned).toBe(2);
    device.write(setMembership(device, true));
    expect(today(device).newItems.planned).toBe(7);
    expect(setMembership(device, true)).toEqual({});
    study(device);
    openLater(device);
    device.write(setMembership(device, false));
    expect(today(device)).toMatchObject({
      reviews: { planned: 5 },
      newItems: { planned: 0 },
    });
    expect(device.learner.reviews.size).toBe(7);
  });

  test('begun while free stay free under a later number', () => {
    const device = planned(bank);
    study(device);
    const renumbered = stubItem('passage', 51, { id: 'passage-1' });
    expect(
      isLocked(renumbered, device.learner.reviews.get('passage-1'), false),
    ).toBe(false);
    expect(isLocked(renumbered, undefined, false)).toBe(true);
  });
});

test('items that leave the bank are ignored, and come back with their progress', () => {
  const bank = countedBank({ mono: 30 });
  const device = planned(bank, { days: 3 });
  study(device, { cards: 5 });
  device.bank = bankOf(stubItems('mono', 20, 11));
  expect(today(device).completed).toBe(true);
  openLater(device);
  expect(today(device).reviews.planned).toBe(0);
  device.bank = bank;
  openLater(device);
  expect(today(device).reviews.planned).toBe(5);
});
