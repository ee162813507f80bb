import { DAY_MS } from 'core/calendar/day';
import type { Moment } from 'core/calendar/studyDay';
import { todayOf, type StudyBank } from 'core/plan/learner';
import {
  choicesOf,
  DEFAULT_CHOICES,
  type Choices,
  type Places,
} from 'core/plan/plan';
import { openDay, savePlan } from 'core/plan/steps';
import type { Rating, ReviewState } from 'core/schedule/reviewState';
import type { Card } from 'core/study/card';
import {
  rateCard,
  startSession,
  type Session,
  type SessionKind,
} from 'core/study/session';
import { todaySummary } from 'core/study/today';
import { Device } from 'tools/simulate/device';
import { inChina } from './moments';

export const ALL_PLACES: Places = { mono: 'all', multi: 'all', passage: 'all' };

export const stateOf = (
  itemId: string,
  fields: Partial<ReviewState> = {},
): ReviewState => ({
  itemId,
  stage: 1,
  ease: 250,
  lapses: 0,
  dueAt: 0,
  lastResult: 'knew',
  seenOn: null,
  history: '',
  ...fields,
});

/** A learner who has just made a plan, by default at 20:00 on 1 March 2027. */
export function planned(
  bank: StudyBank,
  choices: Partial<Choices> = {},
  reviews: ReviewState[] = [],
  now = inChina('2027-03-01T20:00'),
): Device {
  const device = new Device(bank, now);
  device.write({ reviews });
  device.write(savePlan(device, { ...DEFAULT_CHOICES, ...choices }));
  return device;
}

export const today = (device: Device) => todaySummary(device)!;

export const dayPlan = (device: Device) =>
  device.learner.days.get(todayOf(device))!;

export function edit(device: Device, choices: Partial<Choices>): void {
  device.write(
    savePlan(device, {
      ...choicesOf(device.learner.plan!, todayOf(device)),
      ...choices,
    }),
  );
}

export function openAt(device: Device, now: Moment): void {
  device.now = now;
  device.write(openDay(device));
}

export const openLater = (device: Device, days = 1) =>
  openAt(device, { ...device.now, ms: device.now.ms + days * DAY_MS });

export function shownCard({ step }: Session): Card {
  if (step.action !== 'show')
    throw new Error(`No card is on show: ${JSON.stringify(step)}`);
  return step.card;
}

/** Rates the card on show, which by default takes its estimate. */
export function rate(
  device: Device,
  session: Session,
  rating: Rating,
  seconds = shownCard(session).estimateSec,
): Session {
  device.setClock(device.now.ms + seconds * 1000);
  const turn = rateCard(device, session, rating, seconds)!;
  device.write(turn.change);
  return turn.session;
}

interface Sitting {
  kind?: SessionKind;
  cards?: number;
  pace?: number;
  ratingOf?: (card: Card) => Rating;
}

/** Rates cards, by default all as Knew it, until the session waits or ends. */
export function study(
  device: Device,
  {
    kind = 'planned',
    cards = Infinity,
    pace = 1,
    ratingOf = () => 'knew',
  }: Sitting = {},
): Session {
  let session = startSession(device, kind);
  for (
    let count = 0;
    count < cards && session.step.action === 'show';
    count++
  ) {
    const { card } = session.step;
    session = rate(device, session, ratingOf(card), card.estimateSec * pace);
  }
  return session;
}
