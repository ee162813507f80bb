import type { Moment } from 'core/calendar/studyDay';
import type { DayPlan } from 'core/plan/dayPlan';
import {
  NEW_PROFILE,
  type Change,
  type Context,
  type Profile,
  type StudyBank,
} from 'core/plan/learner';
import type { ReviewState } from 'core/schedule/reviewState';

interface LearnerInMemory extends Profile {
  days: Map<string, DayPlan>;
  reviews: Map<string, ReviewState>;
}

/** A learner's state and clock, held in memory: the part that the store plays in the app. */
export class Device implements Context {
  learner: LearnerInMemory = {
    ...NEW_PROFILE,
    days: new Map(),
    reviews: new Map(),
  };

  constructor(
    public bank: StudyBank,
    public now: Moment,
  ) {}

  setClock(ms: number): void {
    this.now = { ms: Math.round(ms), zone: this.now.zone };
  }

  write({ profile, day, reviews, removedReviewId }: Change): void {
    Object.assign(this.learner, profile);
    if (day) this.learner.days.set(day.date, day);
    reviews?.forEach(state => this.learner.reviews.set(state.itemId, state));
    if (removedReviewId !== undefined)
      this.learner.reviews.delete(removedReviewId);
  }

  copy(): Device {
    const copy = new Device(this.bank, this.now);
    copy.learner = {
      ...this.learner,
      days: new Map(this.learner.days),
      reviews: new Map(this.learner.reviews),
    };
    return copy;
  }
}
