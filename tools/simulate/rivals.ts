import { createEmptyCard, fsrs, Rating, type Card } from 'ts-fsrs';
import { DAY_MS, MINUTE_MS } from 'core/calendar/day';

/** Takes a pass or a fail, and says when the item is next due. */
export type Scheduler = (
  itemId: string,
  passed: boolean,
  atMs: number,
) => number;

/** FSRS as its library ships it, aiming at 90% recall. */
export function fsrsScheduler(): Scheduler {
  const model = fsrs({ request_retention: 0.9 });
  const cards = new Map<string, Card>();
  return (itemId, passed, atMs) => {
    const at = new Date(atMs);
    const { card } = model.next(
      cards.get(itemId) ?? createEmptyCard(at),
      at,
      passed ? Rating.Good : Rating.Again,
    );
    cards.set(itemId, card);
    return card.due.getTime();
  };
}

interface Sm2Card {
  /** The learning steps in force, in minutes; none once the card is in review. */
  steps: readonly number[];
  step: number;
  intervalDays: number;
  ease: number;
  dueAt: number;
}

const LEARNING_STEPS = [1, 10];
const RELEARNING_STEPS = [10];

function answerSm2(card: Sm2Card, passed: boolean, atMs: number): Sm2Card {
  if (card.steps.length > 0)
    return { ...card, step: passed ? card.step + 1 : 0 };
  if (!passed)
    return {
      ...card,
      steps: RELEARNING_STEPS,
      step: 0,
      intervalDays: 1,
      ease: Math.max(1.3, card.ease - 0.2),
    };
  const daysLate = Math.max(0, Math.round((atMs - card.dueAt) / DAY_MS));
  return {
    ...card,
    intervalDays: Math.max(
      card.intervalDays + 1,
      Math.round((card.intervalDays + daysLate / 2) * card.ease),
    ),
  };
}

/** SM-2 with Anki's default steps, starting ease, lapse rule and credit for lateness. */
export function sm2Scheduler(): Scheduler {
  const cards = new Map<string, Sm2Card>();
  return (itemId, passed, atMs) => {
    const before = cards.get(itemId) ?? {
      steps: LEARNING_STEPS,
      step: 0,
      intervalDays: 1,
      ease: 2.5,
      dueAt: atMs,
    };
    const card = answerSm2(before, passed, atMs);
    const minutes = card.steps[card.step];
    const dueAt =
      atMs +
      (minutes === undefined
        ? card.intervalDays * DAY_MS
        : minutes * MINUTE_MS);
    cards.set(itemId, {
      ...card,
      dueAt,
      steps: minutes === undefined ? [] : card.steps,
    });
    return dueAt;
  };
}
