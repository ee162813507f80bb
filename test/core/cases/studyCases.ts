import * as v from 'valibot';
import { blankDay, NO_RATINGS } from 'core/plan/dayPlan';
import { todayOf } from 'core/plan/learner';
import { streak } from 'core/progress/streak';
import { levelOf, RESULTS } from 'core/schedule/reviewState';
import { addTime, cardFor, countedSec, type Card } from 'core/study/card';
import { addExamMiss } from 'core/study/examMiss';
import { nextCard } from 'core/study/nextCard';
import { applyRating } from 'core/study/rating';
import { bankOf, stubItem } from 'test/core/support/countedBank';
import { inChina } from 'test/core/support/moments';
import { stateOf } from 'test/core/support/studying';
import { Device } from 'tools/simulate/device';

const RateInput = v.object({
  state: v.nullable(
    v.object({
      stage: v.number(),
      ease: v.pipe(
        v.number(),
        v.transform(ease => Math.round(ease * 100)),
      ),
      lapses: v.number(),
      dueAt: v.exactOptional(v.pipe(v.string(), v.transform(Date.parse))),
      lastResult: v.exactOptional(v.picklist(RESULTS)),
    }),
  ),
  steps: v.array(
    v.object({
      at: v.string(),
      rating: v.picklist(RESULTS),
      practice: v.optional(v.boolean()),
    }),
  ),
});

export function rateCase(given: unknown) {
  const input = v.parse(RateInput, given);
  const item = stubItem('mono', 1);
  const device = new Device(bankOf([item]), inChina('2027-03-01T20:00'));
  if (input.state) device.write({ reviews: [stateOf(item.id, input.state)] });
  input.steps.forEach(({ at, rating, practice }, index) => {
    device.setClock(Date.parse(at));
    if (rating === 'exam_miss')
      return device.write(addExamMiss(device, `exam-${index}`, item.id));
    const card = cardFor(item, practice ? 'practice' : 'review');
    const { state } = applyRating(device, blankDay(todayOf(device)), {
      item,
      card,
      rating,
      seconds: card.estimateSec,
    });
    device.write({ reviews: [state] });
  });
  const state = device.learner.reviews.get(item.id)!;
  return {
    ...state,
    ease: state.ease / 100,
    dueAt: new Date(state.dueAt).toISOString(),
    mastered: levelOf(state) === 'mastered',
  };
}

const QueuedCard = { id: v.string(), estimateSec: v.optional(v.number(), 8) };
const NextCardInput = v.object({
  clockSec: v.number(),
  doneSec: v.number(),
  queue: v.array(v.object(QueuedCard)),
  returns: v.array(v.object({ ...QueuedCard, dueSec: v.number() })),
});

export function nextCardCase(given: unknown) {
  const { clockSec, doneSec, queue, returns } = v.parse(NextCardInput, given);
  const cardOf = ({ id, estimateSec }: (typeof queue)[number]): Card => ({
    itemId: id,
    kind: 'review',
    estimateSec,
  });
  const step = nextCard(
    queue.map(cardOf),
    returns.map(entry => ({ card: cardOf(entry), dueAt: entry.dueSec * 1000 })),
    doneSec,
    clockSec * 1000,
  );
  return {
    action: step.action,
    id: step.action === 'end' ? undefined : step.card.itemId,
    sec: step.action === 'wait' ? step.untilMs / 1000 - clockSec : undefined,
  };
}

export function timeDoneCase(given: unknown) {
  const TimedCard = v.object({
    estimateSec: v.number(),
    foregroundSec: v.number(),
  });
  const { doneSec, cards } = v.parse(
    v.object({ doneSec: v.number(), cards: v.array(TimedCard) }),
    given,
  );
  return {
    doneSec: cards.reduce(
      (sum, card) =>
        addTime(sum, countedSec(card.estimateSec, card.foregroundSec)),
      doneSec,
    ),
  };
}

export function streakCase(given: unknown) {
  const Days = v.optional(v.array(v.string()), []);
  const input = v.parse(
    v.object({ today: v.string(), studied: Days, nothingToStudy: Days }),
    given,
  );
  const device = new Device(bankOf([]), inChina(`${input.today}T20:00`));
  input.nothingToStudy.forEach(date => device.write({ day: blankDay(date) }));
  input.studied.forEach(date =>
    device.write({
      day: { ...blankDay(date), ratings: { ...NO_RATINGS, knew: 1 } },
    }),
  );
  return { streak: streak(device) };
}
