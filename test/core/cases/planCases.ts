import * as v from 'valibot';
import { CATEGORIES, type Category } from 'core/bank/types';
import { studyDay } from 'core/calendar/studyDay';
import { blankDay } from 'core/plan/dayPlan';
import { quotaFor } from 'core/plan/fillDay';
import { shortfallOf } from 'core/plan/forecast';
import { todayOf } from 'core/plan/learner';
import { daysLeft, daysRemaining } from 'core/plan/plan';
import { openDay } from 'core/plan/steps';
import { surveyBank } from 'core/plan/survey';
import { groupByWeakness } from 'core/plan/weakness';
import { owedReviews, workloadOf } from 'core/plan/workload';
import {
  bankOf,
  countedItems,
  stubItem,
  stubItems,
} from 'test/core/support/countedBank';
import { inChina, momentIn } from 'test/core/support/moments';
import {
  ALL_PLACES,
  dayPlan,
  edit,
  stateOf,
  today,
} from 'test/core/support/studying';
import { Device } from 'tools/simulate/device';

const Clock = {
  now: v.string(),
  timeZone: v.string(),
  endDate: v.string(),
  latestDay: v.nullish(v.string(), null),
};
const Stock = {
  unintroduced: v.record(v.picklist(CATEGORIES), v.number()),
  passageChars: v.optional(v.number(), 400),
};

export function studyDayCase(given: unknown) {
  const { now, timeZone, endDate, latestDay } = v.parse(v.object(Clock), given);
  const day = studyDay(momentIn(timeZone, now), latestDay);
  return {
    day,
    daysLeft: daysLeft(endDate, day),
    daysRemaining: daysRemaining(endDate, day),
  };
}

const DayPlanInput = v.object({
  ...Clock,
  ...Stock,
  categories: v.array(v.picklist(CATEGORIES)),
  member: v.boolean(),
  reviews: v.array(
    v.object({
      category: v.picklist(CATEGORIES),
      from: v.number(),
      count: v.number(),
      dueAt: v.string(),
      pinned: v.optional(v.boolean()),
    }),
  ),
  doneToday: v.nullish(
    v.object({
      sec: v.number(),
      estimateSec: v.number(),
      newCount: v.number(),
    }),
  ),
});

export function dayPlanCase(given: unknown) {
  const input = v.parse(DayPlanInput, given);
  const { categories, endDate, member, latestDay, doneToday } = input;
  const fields = { charCount: input.passageChars };
  const studied = input.reviews.flatMap(
    ({ category, count, from, dueAt, pinned }) =>
      stubItems(category, count, from, fields).map(item => ({
        item,
        state: stateOf(item.id, { dueAt: Date.parse(dueAt), pinned }),
      })),
  );
  const bank = bankOf([
    ...countedItems(input.unintroduced, fields),
    ...studied.map(({ item }) => item),
  ]);
  const device = new Device(bank, momentIn(input.timeZone, input.now));
  const date = studyDay(device.now, latestDay);
  const plan = {
    categories,
    places: ALL_PLACES,
    region: null,
    startDate: date,
    endDate,
  };
  device.write({
    profile: { plan, member, latestDay },
    reviews: studied.map(({ state }) => state),
  });

  if (doneToday) {
    const { sec, estimateSec, newCount } = doneToday;
    const plannedDone = { estimateSec, newCount, reviewCount: 0 };
    device.write({
      day: {
        ...blankDay(date),
        doneSec: sec,
        plannedDone,
        introduced: { [categories[0]!]: newCount },
      },
    });
    edit(device, {});
  } else {
    device.write(openDay(device));
  }
  const day = dayPlan(device);
  return {
    ...day,
    daysLeft: daysLeft(endDate, date),
    quota: quotaFor(surveyBank(device), plan, day),
    reviewCount: day.reviewIds.length,
    newCount: day.newIds.length,
    plannedSec: today(device).plannedSec,
  };
}

const WeakOrderInput = v.object({
  contrasts: v.record(
    v.string(),
    v.object({ seen: v.number(), missed: v.number() }),
  ),
  items: v.array(v.object({ id: v.string(), contrasts: v.array(v.string()) })),
});

export function weakOrderCase(given: unknown) {
  const input = v.parse(WeakOrderInput, given);
  const items = input.items.map(({ id, contrasts }) => {
    const [category, order] = id.split('-');
    return stubItem(category as Category, Number(order), { contrasts });
  });
  items.sort((first, second) => first.order - second.order);
  return {
    ids: groupByWeakness(items, input.contrasts)
      .flatMap(group => group.items)
      .map(({ id }) => id),
  };
}

export function forecastCase(given: unknown) {
  const input = v.parse(
    v.object({ ...Stock, daysLeft: v.number(), pace: v.number() }),
    given,
  );
  const device = new Device(
    bankOf(countedItems(input.unintroduced, { charCount: input.passageChars })),
    inChina('2027-03-01T20:00'),
  );
  device.write({ profile: { member: true } });
  const survey = surveyBank(device);
  const scope = { categories: CATEGORIES, places: ALL_PLACES, region: null };
  const workload = workloadOf(
    survey,
    scope,
    blankDay(todayOf(device)),
    owedReviews(device, survey, CATEGORIES),
  );
  const shortfall = shortfallOf(workload, input.daysLeft, {
    factor: input.pace,
    measured: false,
  });
  return {
    warn: shortfall !== null,
    x: shortfall?.neededDays,
    extendTo: shortfall?.extendTo,
  };
}
