import * as v from 'valibot';
import { CATEGORIES } from 'core/bank/types';
import { CONTRASTS } from 'core/pinyin/contrasts';
import { CARD_PLACES, PASSAGE_PLACES } from 'core/plan/plan';
import { REGIONS } from 'core/plan/regions';
import type { ReviewState } from 'core/schedule/reviewState';
import type { SavedFields } from 'store/saving/fields';
import { isReviewState } from './isReviewState';
import type { ProgressState } from './state';

const Count = v.pipe(v.number(), v.integer(), v.minValue(0));
const Amount = v.pipe(v.number(), v.minValue(0));
const Day = v.pipe(v.string(), v.isoDate());
const Ids = v.array(v.string());
const Category = v.picklist(CATEGORIES);

const Tallies = v.record(
  v.picklist(CONTRASTS),
  v.object({ seen: Amount, missed: Amount }),
);

const Plan = v.object({
  categories: v.array(Category),
  places: v.object({
    mono: v.picklist(CARD_PLACES),
    multi: v.picklist(CARD_PLACES),
    passage: v.picklist(PASSAGE_PLACES),
  }),
  region: v.nullable(v.picklist(REGIONS)),
  startDate: Day,
  endDate: Day,
});

const DayPlan = v.object({
  date: Day,
  reviewIds: Ids,
  newIds: Ids,
  returnIds: Ids,
  reviewsWaiting: Count,
  shortfall: v.nullable(v.object({ neededDays: Count, extendTo: Count })),
  plannedDone: v.object({
    reviewCount: Count,
    newCount: Count,
    estimateSec: Amount,
  }),
  doneSec: Amount,
  doneNewSec: Amount,
  ratings: v.object({ knew: Count, unsure: Count, forgot: Count }),
  introduced: v.record(Category, Count),
  contrasts: Tallies,
  utcOffsetMin: v.number(),
  excusedBefore: Count,
});

export const progressFields: SavedFields<ProgressState> = {
  plan: { row: v.nullable(Plan) },
  member: { row: v.boolean() },
  latestDay: { row: v.nullable(Day) },
  contrasts: { row: Tallies },
  pace: { row: v.array(v.tuple([Amount, Amount])) },
  currentDay: { row: v.nullable(DayPlan) },
  days: { rowPerEntry: DayPlan },
  reviews: { rowPerEntry: v.array(v.custom<ReviewState>(isReviewState)) },
};
