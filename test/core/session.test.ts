import { DAY_MS, HOUR_MS, MINUTE_MS } from 'core/calendar/day';
import { returnTimes } from 'core/study/rating';
import {
  checkWait,
  finishSession,
  rateCard,
  reviewNow,
  startSession,
} from 'core/study/session';
import { extraOnOffer } from 'core/study/today';
import { countedBank } from './support/countedBank';
import { inChina } from './support/moments';
import {
  openLater,
  planned,
  rate,
  shownCard,
  stateOf,
  study,
  today,
} from './support/studying';

const bank = countedBank({ mono: 300 });

describe('a forgotten card', () => {
  const forgetFirst = (days: number) => {
    const device = planned(bank, { days });
    const shown: string[] = [];
    const session = study(device, {
      ratingOf: card => (shown.push(card.itemId) === 1 ? 'forgot' : 'knew'),
    });
    return { device, session, shown };
  };

  test('cuts into the queue after ten minutes, and adds to the time done but not to the plan', () => {
    const { device, shown } = forgetFirst(6);
    expect(shown.lastIndexOf('mono-1')).toBe(31);
    expect(today(device)).toMatchObject({
      plannedSec: 1000,
      doneSec: 1008,
      completed: true,
    });
  });

  test('is waited for once the queue is empty', () => {
    const { device, session } = forgetFirst(30);
    const untilMs = inChina('2027-03-01T20:10:20').ms;
    expect(session).toMatchObject({
      step: { action: 'wait', untilMs },
      returnCount: 1,
    });
    device.setClock(untilMs - 1);
    expect(checkWait(device, session).step.action).toBe('wait');
    device.setClock(untilMs);
    expect(shownCard(checkWait(device, session))).toEqual({
      itemId: 'mono-1',
      kind: 'return',
      estimateSec: 8,
    });
  });

  test('can be reviewed at once, for a full rating', () => {
    const { device, session } = forgetFirst(30);
    expect(rate(device, reviewNow(session), 'knew')).toMatchObject({
      step: { action: 'end', reason: 'done' },
      summary: {
        ratings: { knew: 10, unsure: 0, forgot: 1 },
        newCount: 10,
        seconds: 208,
        missedIds: ['mono-1'],
      },
    });
    expect(device.learner.reviews.get('mono-1')).toMatchObject({
      stage: 1,
      ease: 240,
      lapses: 1,
    });
  });

  test('stays due for the next session after Finish', () => {
    const { device, session } = forgetFirst(30);
    expect(finishSession(session).step).toEqual({
      action: 'end',
      reason: 'left',
    });
    device.setClock(device.now.ms + HOUR_MS);
    expect(shownCard(startSession(device, 'extra'))).toMatchObject({
      itemId: 'mono-1',
      kind: 'return',
    });
  });

  test('is not stranded by a clock that is set back', () => {
    const { device, session } = forgetFirst(30);
    device.setClock(device.now.ms - HOUR_MS);
    expect(shownCard(checkWait(device, session)).itemId).toBe('mono-1');
  });
});

describe('time', () => {
  test('on a card is unmoved by the wall clock going back an hour', () => {
    const device = planned(bank, { days: 6 });
    const session = study(device, { cards: 30 });
    device.setClock(device.now.ms - HOUR_MS);
    rate(device, session, 'knew', 8);
    expect(today(device).doneSec).toBe(608);
  });

  test.each([NaN, -5])('of %d seconds counts as none', seconds => {
    const device = planned(bank);
    device.write(
      rateCard(device, startSession(device, 'planned'), 'knew', seconds)!
        .change,
    );
    expect(today(device).doneSec).toBe(0);
  });

  test('ends a slow session at the cap, without cutting off the open card', () => {
    const device = planned(bank, { days: 4 });
    expect(study(device, { pace: 2.6 }).step).toEqual({
      action: 'end',
      reason: 'cap',
    });
    expect(today(device)).toMatchObject({
      doneSec: 1800,
      newItems: { done: 35 },
      completed: true,
    });
    expect(extraOnOffer(device)).toBeNull();
  });

  test('ends a session at 04:00, and the open card counts for the old day', () => {
    const device = planned(bank, {}, [], inChina('2027-03-02T03:59:30'));
    expect(study(device).step).toEqual({ action: 'end', reason: 'newDay' });
    expect(device.learner.days.get('2027-03-01')!.doneSec).toBe(40);
  });
});

describe('a rating', () => {
  test('is announced on each button', () => {
    const device = planned(bank, {}, [stateOf('mono-9', { stage: 2 })]);
    expect(
      returnTimes(device, shownCard(startSession(device, 'planned'))),
    ).toEqual({
      knew: 4.16 * DAY_MS,
      unsure: 0.98 * DAY_MS,
      forgot: 10 * MINUTE_MS,
    });
  });

  test('that is undone leaves no trace but the time that the card took', () => {
    const device = planned(bank);
    const before = device.copy().learner;
    const { change, undo } = rateCard(
      device,
      startSession(device, 'planned'),
      'forgot',
      12,
    )!;
    device.write(change);
    device.write(undo.change);
    expect(device.learner).toEqual(before);
    rate(device, undo.session, 'knew', 2);
    expect(today(device).doneSec).toBe(14);
  });

  test('is refused when no card is on show', () => {
    const device = planned(bank);
    expect(rateCard(device, study(device), 'knew', 1)).toBeNull();
  });

  test('walks neither the review states, the days nor the bank', () => {
    const device = planned(bank);
    const session = startSession(device, 'planned');
    const walks = [
      jest.spyOn(device.learner.reviews, 'forEach'),
      jest.spyOn(device.learner.days, 'forEach'),
    ];
    device.bank = { get: bank.get, items: undefined as never };
    rate(device, session, 'forgot');
    walks.forEach(walk => expect(walk).not.toHaveBeenCalled());
  });
});

describe('the extra session', () => {
  const notDue = { dueAt: Date.parse('2027-04-01'), lapses: 1 };
  const finishedDay = () => {
    const device = planned(countedBank({ mono: 7 }), { days: 3 }, [
      stateOf('mono-4', { ...notDue, stage: 4 }),
      stateOf('mono-5', { ...notDue, stage: 2 }),
      stateOf('mono-6', { ...notDue, stage: 6 }),
      stateOf('mono-7', { ...notDue, lapses: 0 }),
    ]);
    expect(extraOnOffer(device)).toBeNull();
    study(device, { ratingOf: () => 'unsure' });
    device.setClock(device.now.ms + 3 * HOUR_MS);
    return device;
  };

  test('holds due cards, then new items, then unmastered items once missed, lowest stage first', () => {
    expect(
      startSession(finishedDay(), 'extra').queue.map(
        ({ itemId, kind }) => `${kind} ${itemId}`,
      ),
    ).toEqual([
      'review mono-1',
      'new mono-2',
      'new mono-3',
      'practice mono-5',
      'practice mono-4',
    ]);
  });

  test('leaves the plan and practised schedules alone, and is offered until it is used up', () => {
    const device = finishedDay();
    expect(extraOnOffer(device)).toBe('extra');
    study(device, { kind: 'extra' });
    expect(device.learner.reviews.get('mono-5')).toMatchObject({
      ...notDue,
      stage: 2,
    });
    expect(today(device)).toMatchObject({ plannedSec: 20, doneSec: 84 });
    expect(extraOnOffer(device)).toBeNull();
  });

  test('is the final sweep on the last two days only', () => {
    const device = finishedDay();
    const offers = [2, 3, 4].map(() => {
      openLater(device);
      study(device);
      return extraOnOffer(device);
    });
    expect(offers).toEqual(['finalSweep', 'finalSweep', 'extra']);
  });
});
