import { CATEGORIES, type Item } from 'core/bank/types';
import { HOUR_MS, SECOND_MS } from 'core/calendar/day';
import { isLocked } from 'core/plan/access';
import type { StudyBank } from 'core/plan/learner';
import { COURSE_DAYS, type Candidate } from './candidates';
import { eveningOf } from './course';
import { Mind } from './mind';
import type { Scheduler } from './rivals';
import { DAILY_LIMIT_SEC, nominalSec } from './stopwatch';

const EVENING_TO_DAY_END_MS = 8 * HOUR_MS;

/** A free user's bank with each category in its listed order, the categories spread evenly through one another. */
export const listedOrder = (bank: StudyBank): string[] =>
  CATEGORIES.flatMap(category => {
    const listed: readonly Item[] = bank.items[category];
    return listed
      .filter(item => !isLocked(item, undefined, false))
      .map(({ id }, index, open) => ({ id, share: index / open.length }));
  })
    .sort((first, second) => first.share - second.share)
    .map(({ id }) => id);

interface Deck {
  bank: StudyBank;
  scheduler: Scheduler;
  dueAt: Map<string, number>;
}

/** Due learning steps, then reviews, then new cards, until the cap. The time for each pending step is kept back. */
function studyDeck(
  { bank, scheduler, dueAt }: Deck,
  mind: Mind,
  day: number,
  offered: readonly string[],
): void {
  let nowMs = eveningOf(day);
  const endMs = nowMs + EVENING_TO_DAY_END_MS;
  const limitSec = mind.secondsStudied + DAILY_LIMIT_SEC;
  const steps: { id: string; dueMs: number }[] = [];

  const tryCard = (id: string): boolean => {
    const estimateSec = nominalSec(bank, id, !dueAt.has(id));
    const keptBackSec = steps.reduce(
      (sum, step) => sum + nominalSec(bank, step.id, false),
      0,
    );
    if (mind.secondsStudied + keptBackSec + estimateSec > limitSec)
      return false;
    const { noticedError, seconds } = mind.attempt(id, estimateSec, nowMs);
    nowMs += Math.round(seconds * SECOND_MS);
    const dueMs = scheduler(id, !noticedError, nowMs);
    dueAt.set(id, dueMs);
    if (dueMs < endMs) steps.push({ id, dueMs });
    steps.sort((first, second) => first.dueMs - second.dueMs);
    return true;
  };
  const takeSteps = (isReady: (dueMs: number) => boolean): void => {
    for (let step = steps[0]; step && isReady(step.dueMs); step = steps[0]) {
      steps.shift();
      nowMs = Math.max(nowMs, step.dueMs);
      tryCard(step.id);
    }
  };

  const reviews = [...dueAt]
    .filter(entry => entry[1] < endMs)
    .sort((first, second) => first[1] - second[1]);
  for (const [id] of reviews) {
    takeSteps(dueMs => dueMs <= nowMs);
    tryCard(id);
  }
  for (const id of offered) {
    if (dueAt.has(id)) continue;
    takeSteps(dueMs => dueMs <= nowMs);
    if (!tryCard(id) && bank.get(id)?.category !== 'passage') break;
  }
  takeSteps(() => true);
}

/** Takes a candidate through the course under another scheduler, which draws new cards from `offeredOn`. */
export function rivalCourse(
  bank: StudyBank,
  candidate: Candidate,
  scheduler: Scheduler,
  offeredOn: (day: number) => readonly string[],
): Mind {
  const mind = new Mind(candidate);
  const deck: Deck = { bank, scheduler, dueAt: new Map() };
  for (let day = 0; day < COURSE_DAYS; day++) {
    if (!candidate.skippedDays.has(day))
      studyDeck(deck, mind, day, offeredOn(day));
  }
  return mind;
}
