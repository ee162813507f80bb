import type { StudyBank } from 'core/plan/learner';
import { DEFAULT_CHOICES, TARGET_DAYS, type Choices } from 'core/plan/plan';
import { planPreviewer } from 'core/plan/preview';
import { savePlan } from 'core/plan/steps';
import { todaySummary } from 'core/study/today';
import type { Candidate } from './candidates';
import { onboard, openOn, studyOn } from './course';
import { Mind } from './mind';
import { sumOf } from './sums';

const WEEK = 7;

interface Ambition {
  choices: Choices;
  member: boolean;
}

const { places } = DEFAULT_CHOICES;

/** Plans that are too tight for anyone, so that each ends in a warning. */
export const AMBITIONS: readonly Ambition[] = [
  { choices: { ...DEFAULT_CHOICES, days: 10 }, member: false },
  {
    choices: {
      ...DEFAULT_CHOICES,
      places: { ...places, passage: 15 },
      days: 14,
    },
    member: true,
  },
  {
    choices: {
      ...DEFAULT_CHOICES,
      categories: ['mono'],
      places: { ...places, mono: 1000 },
      days: 20,
    },
    member: false,
  },
];

export interface Extension {
  /** The days that Extend gave. */
  target: number;
  held: boolean;
  capBreaches: number;
  /** Finds the least target that would have held, by living the rest of the course again under others. */
  leastTarget(): number;
}

/** Steps away from the target in doubling strides until the outcome flips, then bisects. */
function leastThatHolds(
  target: number,
  held: boolean,
  holds: (days: number) => boolean,
): number {
  let failing = held ? TARGET_DAYS.least - 1 : target;
  let holding = held ? target : TARGET_DAYS.most + 1;
  for (let stride = Math.ceil(target / 8); holding - failing > 1; stride *= 2) {
    const middle = Math.floor((failing + holding) / 2);
    const days = held
      ? Math.max(middle, holding - stride)
      : Math.min(middle, failing + stride);
    if (holds(days)) holding = days;
    else failing = days;
  }
  return holding;
}

/** A candidate studies for a week, takes the deadline that Extend offers, once, and studies daily up to it. */
export function extendAfterWeek(
  bank: StudyBank,
  candidate: Candidate,
  { choices, member }: Ambition,
): Extension {
  const mind = new Mind(candidate);
  const device = onboard(bank, choices, member);
  const { counts } = planPreviewer(device)(choices);
  const promised = sumOf(
    choices.categories,
    category => counts[category].planned,
  );
  const week = Array.from({ length: WEEK }, (_, day) =>
    studyOn(device, mind, day),
  );
  openOn(device, WEEK);
  const target = todaySummary(device)?.shortfall?.extendTo;
  if (target === undefined)
    throw new Error(
      `A plan of ${choices.days} days that cannot be met gave no warning`,
    );

  const liveOut = (days: number): Pick<Extension, 'held' | 'capBreaches'> => {
    const later = device.copy();
    const laterMind = mind.fork();
    later.write(savePlan(later, { ...choices, days }));
    const rest = Array.from({ length: days }, (_, day) =>
      studyOn(later, laterMind, WEEK + day),
    );
    return {
      held: later.learner.reviews.size >= promised,
      capBreaches: [...week, ...rest].filter(({ breachedCap }) => breachedCap)
        .length,
    };
  };
  const outcome = liveOut(target);
  return {
    target,
    ...outcome,
    leastTarget: () =>
      leastThatHolds(target, outcome.held, days => liveOut(days).held),
  };
}
