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

interface Extension {
  /** The days that Extend gave. */
  target: number;
  held: boolean;
  capBreaches: number;
  /** Finds the least target that would have held, by living the rest of the course again under others. */
  leastTarget(): number;
}

/**
 * A target can hold while a longer one, which ends on a wave of reviews, does not. So every target is tried in turn,
 * from one that fails well under the offered one.
 */
function leastThatHolds(
  target: number,
  holds: (days: number) => boolean,
): number {
  let days = Math.max(TARGET_DAYS.least, Math.floor(target * 0.6));
  if (holds(days))
    return days === TARGET_DAYS.least ? days : leastThatHolds(days, holds);
  do days++;
  while (days < TARGET_DAYS.most && !holds(days));
  return days;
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
  return {
    target,
    ...liveOut(target),
    leastTarget: () => leastThatHolds(target, days => liveOut(days).held),
  };
}
