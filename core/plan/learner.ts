import type { Bank } from 'core/bank/types';
import type { Day } from 'core/calendar/day';
import { studyDay, type Moment } from 'core/calendar/studyDay';
import type { ReviewState } from 'core/schedule/reviewState';
import type { DayPlan } from './dayPlan';
import type { Plan } from './plan';
import type { Tallies } from './tallies';

export type PaceSample = readonly [spentSec: number, estimateSec: number];

/** The small part of a learner's state, which does not grow. */
export interface Profile {
  /** Null until onboarding is done. */
  plan: Plan | null;
  /** The membership that the plan was last built for. */
  member: boolean;
  /** The latest study day that was opened. */
  latestDay: Day | null;
  /** How each contrast fared in first ratings and mock exams. */
  contrasts: Tallies;
  /** The latest cards' times. */
  pace: readonly PaceSample[];
}

export const NEW_PROFILE: Profile = {
  plan: null,
  member: false,
  latestDay: null,
  contrasts: {},
  pace: [],
};

/** All that the rules ask of a large collection. A `Map` is one, and so is a view over buckets. */
export interface Table<Row> {
  get(key: string): Row | undefined;
  /** In any order. */
  forEach(visit: (row: Row) => void): void;
}

export interface Learner extends Profile {
  /** By date. */
  days: Table<DayPlan>;
  /** By item id. States of items that the bank does not hold are kept and ignored. */
  reviews: Table<ReviewState>;
}

export type StudyBank = Pick<Bank, 'items' | 'get'>;

/** What every rule is given. */
export interface Context {
  learner: Learner;
  bank: StudyBank;
  now: Moment;
}

/** What a step asks its caller to write. An empty change writes nothing. */
export interface Change {
  profile?: Partial<Profile>;
  day?: DayPlan;
  reviews?: readonly ReviewState[];
  /** Undoing an item's first rating takes its state away. */
  removedReviewId?: string;
}

export const todayOf = ({ learner, now }: Context): Day =>
  studyDay(now, learner.latestDay);

/** The context as it will be once these states are written, without copying the table. */
export function withStates(
  context: Context,
  states: readonly ReviewState[],
): Context {
  if (states.length === 0) return context;
  const saved = context.learner.reviews;
  const changed = new Map(states.map(state => [state.itemId, state]));
  const reviews: Table<ReviewState> = {
    get: itemId => changed.get(itemId) ?? saved.get(itemId),
    forEach: visit => {
      changed.forEach(visit);
      saved.forEach(state => {
        if (!changed.has(state.itemId)) visit(state);
      });
    },
  };
  return { ...context, learner: { ...context.learner, reviews } };
}
