import type { Item } from 'core/bank/types';
import type { Mistake } from 'core/exam/types';
import type { Contrast } from 'core/pinyin/contrasts';
import { spellingOf, withTone, type Syllable } from 'core/pinyin/syllable';
import { CAP_SEC, reviewSec } from 'core/plan/costs';
import {
  usedSec,
  withIntroduced,
  withoutItem,
  type DayPlan,
} from 'core/plan/dayPlan';
import {
  todayOf,
  type Change,
  type Context,
  type StudyBank,
} from 'core/plan/learner';
import { addTallies } from 'core/plan/tallies';
import { evidenceFrom, withExamFindings } from 'core/plan/weakness';
import { recordResult } from 'core/schedule/record';
import type { ReviewState } from 'core/schedule/reviewState';
import { plannedQueue } from './queues';
import { totalEstimateSec } from './today';

/** A mistake, with the word that it was made in if there is one. */
export type Misreading = Pick<Mistake, 'syllable' | 'expected'> & {
  word?: string;
};

/** Of a character's cards, the one for this spoken syllable, whose tone sandhi may have changed. */
function cardSaidAs(
  cards: readonly Item[],
  spoken: Syllable,
): Item | undefined {
  const readAs = (fits: (reading: Syllable) => boolean): Item | undefined =>
    cards.find(({ syllables }) => syllables.some(fits));
  return (
    readAs(reading => reading === spoken) ??
    readAs(reading => reading === withTone(spoken, 3)) ??
    readAs(reading => spellingOf(reading) === spellingOf(spoken))
  );
}

/** The card that each mistake goes to: the word's, or else the character's. Never a whole passage. */
export function itemsForMistakes(
  { items }: StudyBank,
  mistakes: readonly Misreading[],
): (Item | undefined)[] {
  const cardsByText = new Map<string | undefined, Item[]>();
  mistakes.forEach(({ syllable, word }) =>
    cardsByText.set(syllable, []).set(word, []),
  );
  const collect = (item: Item): unknown =>
    cardsByText.get(item.text)?.push(item);
  items.multi.forEach(collect);
  items.mono.forEach(collect);
  return mistakes.map(({ syllable, expected, word }) => {
    return (
      cardsByText.get(word)?.find(({ category }) => category === 'multi') ??
      cardSaidAs(cardsByText.get(syllable) ?? [], expected)
    );
  });
}

export const hasExamMiss = (
  state: ReviewState | undefined,
  examId: string,
): boolean => state?.missedIn?.includes(examId) ?? false;

/** Puts the item among today's reviews if it fits. If not, it is due, so tomorrow's plan finds it. */
function joinReviews(context: Context, before: DayPlan, item: Item): DayPlan {
  if (before.reviewIds.includes(item.id)) return before;
  const day = withoutItem(before, item.id);
  const bookedSec = usedSec(day) + totalEstimateSec(plannedQueue(context, day));
  return bookedSec + reviewSec(item) <= CAP_SEC
    ? { ...day, reviewIds: [...day.reviewIds, item.id] }
    : day;
}

/** Takes a mistake from a mock exam into review: it acts as Forgot, once for each exam, and pins the item. */
export function addExamMiss(
  context: Context,
  examId: string,
  itemId: string,
): Change {
  const { learner, bank, now } = context;
  const item = bank.get(itemId);
  const before = learner.reviews.get(itemId);
  if (!item || item.category === 'passage' || hasExamMiss(before, examId))
    return {};

  const state = recordResult(before, {
    itemId,
    result: 'exam_miss',
    atMs: now.ms,
    seenOn: null,
  });
  const change: Change = {
    reviews: [
      {
        ...state,
        pinned: true,
        missedIn: [...(before?.missedIn ?? []), examId],
      },
    ],
  };
  const day = learner.days.get(todayOf(context));
  if (day)
    change.day = joinReviews(
      context,
      before ? day : withIntroduced(day, item.category),
      item,
    );
  if (!before)
    change.profile = {
      contrasts: addTallies(
        learner.contrasts,
        evidenceFrom(item, true, learner.contrasts),
      ),
    };
  return change;
}

/** Takes the contrasts that a mock exam found weak into the tallies, so that the next days' new items aim at them. */
export const addExamContrasts = (
  { learner }: Context,
  weak: readonly Contrast[],
): Change =>
  weak.length > 0
    ? { profile: { contrasts: withExamFindings(learner.contrasts, weak) } }
    : {};
