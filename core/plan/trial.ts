import { NEW_MEMORY } from 'core/schedule/step';
import { NEW_CARD_SEC, newQuota, REVIEW_CARD_SEC } from './costs';
import { bookFollowUps, followUpDays } from './reviewLoad';

/** The items that a plan has still to introduce. */
export interface Stock {
  /** All but passages. */
  cards: number;
  /** The estimate of each passage, in order. */
  passageSecs: number[];
}

/** A plan as counts and seconds, which is all that a trial needs. */
export interface Workload extends Stock {
  /** Seconds of review already owed on each day from today. */
  reviewLoad: readonly number[];
  /** Studied or not. */
  passagesPlanned: number;
  introducedToday: number;
  /** The share of today's cap that is gone, from 0 to 1. */
  usedToday: number;
}

interface TrialDay {
  newCount: number;
  newSec: number;
  reviewSec: number;
}

interface Intake {
  count: number;
  seconds: number;
  /** What the same items cost at each later review. */
  laterSec: number;
}

/** Takes a day's new items out of the stock as the planner would: runs of cards, with passages spread between. */
function takeNew(stock: Stock, quota: number, roomSec: number): Intake {
  const { cards, passageSecs } = stock;
  const passages = passageSecs.length;
  let cardsOffered = 0;
  let cardsTaken = 0;
  let passagesTaken = 0;
  let passageSec = 0;
  for (let passage = 0; ; passage++) {
    const cardsAhead =
      passage < passages
        ? Math.min(cards, Math.floor((passage * cards) / passages) + 1)
        : cards;
    const run = Math.min(cardsAhead, quota - passage) - cardsOffered;
    cardsOffered += run;
    cardsTaken = Math.min(
      cardsTaken + run,
      Math.floor((roomSec - passageSec) / NEW_CARD_SEC),
    );
    const seconds = passageSecs[passage - passagesTaken];
    if (seconds === undefined || cardsAhead + passage >= quota) break;
    if (cardsTaken * NEW_CARD_SEC + passageSec + seconds > roomSec) continue;
    passageSecs.splice(passage - passagesTaken, 1);
    passageSec += seconds;
    passagesTaken++;
  }
  stock.cards -= cardsTaken;
  return {
    count: cardsTaken + passagesTaken,
    seconds: cardsTaken * NEW_CARD_SEC + passageSec,
    laterSec: cardsTaken * REVIEW_CARD_SEC + passageSec,
  };
}

/**
 * Runs the planner forward to a deadline under a daily budget, with every card rated Knew it, and says whether
 * every item is introduced. It moves counts, not items, so its cost does not depend on the size of the bank.
 */
export function runTrial(
  workload: Workload,
  days: number,
  budgetSec: number,
  onDay?: (day: TrialDay) => void,
): boolean {
  const load = workload.reviewLoad.slice(0, days);
  const stock: Stock = {
    cards: workload.cards,
    passageSecs: workload.passageSecs.slice(),
  };
  const followUps = followUpDays(NEW_MEMORY);
  let unintroduced = stock.cards + stock.passageSecs.length;
  let waitingSec = 0;
  for (let day = 0; day < load.length; day++) {
    const roomSec =
      day === 0 ? Math.floor(budgetSec * (1 - workload.usedToday)) : budgetSec;
    const dueSec = waitingSec + (load[day] ?? 0);
    const reviewSec = Math.min(dueSec, roomSec);
    waitingSec = dueSec - reviewSec;
    const quota = newQuota(
      unintroduced,
      day === 0 ? workload.introducedToday : 0,
      days - day,
    );
    const intake = takeNew(stock, quota, roomSec - reviewSec);
    bookFollowUps(load, day, followUps, intake.laterSec);
    unintroduced -= intake.count;
    onDay?.({ newCount: intake.count, newSec: intake.seconds, reviewSec });
  }
  return unintroduced === 0;
}
