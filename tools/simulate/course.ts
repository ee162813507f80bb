import { DAY_MS, SECOND_MS } from 'core/calendar/day';
import type { StudyBank } from 'core/plan/learner';
import type { Choices } from 'core/plan/plan';
import { openDay, savePlan, setMembership } from 'core/plan/steps';
import { checkWait, rateCard, startSession } from 'core/study/session';
import { Device } from './device';
import type { Mind } from './mind';
import { DAILY_LIMIT_SEC, nominalSec } from './stopwatch';

const FIRST_EVENING_MS = Date.parse('2027-03-01T20:00:00+08:00');
const CHINA_OFFSET_MIN = 8 * 60;

/** When study starts on a day, counted from 0. */
export const eveningOf = (day: number): number =>
  FIRST_EVENING_MS + day * DAY_MS;

export function onboard(
  bank: StudyBank,
  choices: Choices,
  member: boolean,
): Device {
  const device = new Device(bank, {
    ms: eveningOf(0),
    zone: () => CHINA_OFFSET_MIN,
  });
  device.write(setMembership(device, member));
  device.write(savePlan(device, choices));
  return device;
}

export function openOn(device: Device, day: number): void {
  device.setClock(eveningOf(day));
  device.write(openDay(device));
}

export interface Evening {
  newIds: string[];
  /** The day was planned over the cap, or a card was started past it, by the simulator's own count. */
  breachedCap: boolean;
}

/** Sits the day's planned session through the app's own rules, waiting for each forgotten card to return. */
export function studyOn(device: Device, mind: Mind, day: number): Evening {
  openOn(device, day);
  let session = startSession(device, 'planned');
  const secondsBefore = mind.secondsStudied;
  const plannedSec = session.queue.reduce(
    (sum, { itemId }) =>
      sum +
      nominalSec(device.bank, itemId, !device.learner.reviews.has(itemId)),
    0,
  );
  const evening: Evening = {
    newIds: [],
    breachedCap: plannedSec > DAILY_LIMIT_SEC,
  };
  while (session.step.action !== 'end') {
    if (session.step.action === 'wait') {
      device.setClock(session.step.untilMs);
      session = checkWait(device, session);
      continue;
    }
    const { itemId } = session.step.card;
    const isNew = !device.learner.reviews.has(itemId);
    if (isNew) evening.newIds.push(itemId);
    if (mind.secondsStudied - secondsBefore >= DAILY_LIMIT_SEC)
      evening.breachedCap = true;
    const { noticedError, seconds } = mind.attempt(
      itemId,
      nominalSec(device.bank, itemId, isNew),
      device.now.ms,
    );
    device.setClock(device.now.ms + seconds * SECOND_MS);
    const turn = rateCard(
      device,
      session,
      noticedError ? 'forgot' : 'knew',
      seconds,
    );
    if (!turn) throw new Error(`The session refused a rating of ${itemId}`);
    device.write(turn.change);
    session = turn.session;
  }
  return evening;
}
