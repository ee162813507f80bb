import type { Day } from 'core/calendar/day';
import { localMoment } from 'core/calendar/studyDay';
import type { DayPlan } from 'core/plan/dayPlan';
import type {
  Change,
  Context,
  Profile,
  StudyBank,
  Table,
} from 'core/plan/learner';
import { rewritten, tableOf, type Buckets } from './buckets';

export interface ProgressState extends Profile {
  /** The day that was written last. It stands apart so that a rating does not copy the history. */
  currentDay: DayPlan | null;
  /** The other days. `currentDay` outranks an entry of its own date. */
  days: Readonly<Record<Day, DayPlan>>;
  reviews: Buckets;
  /** The wall clock at the latest change or change of day, which is the time that selectors see. */
  asOfMs: number;
}

const allDays = ({ currentDay, days }: ProgressState): ProgressState['days'] =>
  currentDay ? { ...days, [currentDay.date]: currentDay } : days;

export const dayOn = (
  { currentDay, days }: ProgressState,
  date: Day,
): DayPlan | undefined => (currentDay?.date === date ? currentDay : days[date]);

const dayTable = (progress: ProgressState): Table<DayPlan> => ({
  get: date => dayOn(progress, date),
  forEach: visit => Object.values(allDays(progress)).forEach(visit),
});

/** The state as the rules read it. */
export const contextOf = (
  progress: ProgressState,
  bank: StudyBank,
  nowMs: number,
): Context => ({
  learner: {
    ...progress,
    days: dayTable(progress),
    reviews: tableOf(progress.reviews),
  },
  bank,
  now: localMoment(nowMs),
});

export const withChange = (
  progress: ProgressState,
  { profile, day, reviews = [], removedReviewId }: Change,
): ProgressState => ({
  ...progress,
  ...profile,
  currentDay: day ?? progress.currentDay,
  days:
    day && day.date !== progress.currentDay?.date
      ? allDays(progress)
      : progress.days,
  reviews: rewritten(progress.reviews, reviews, removedReviewId),
});
