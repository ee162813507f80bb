import { addDays, SECOND_MS } from 'core/calendar/day';
import { todayOf, type Context } from 'core/plan/learner';
import { DEFAULT_CHOICES, type Choices } from 'core/plan/plan';
import type { Random } from 'core/random';
import type { Rating } from 'core/schedule/reviewState';
import type { Card } from 'core/study/card';
import { tick } from 'store/lifecycle';
import { selectContext } from 'store/progress/selectors';
import { choosePlan } from 'store/progress/thunks';
import { selectSession } from 'store/study/selectors';
import { closeStudy, rate } from 'store/study/thunks';
import { openApp, type App } from './app';
import type { FakeServices } from './services';

/** The app just after onboarding. */
export async function plannedApp(
  choices: Partial<Choices> = {},
  overrides: Partial<FakeServices> = {},
): Promise<App> {
  const app = await openApp(overrides);
  app.dispatch(choosePlan({ ...DEFAULT_CHOICES, ...choices }));
  return app;
}

export const contextIn = ({ getState, services }: App): Context =>
  selectContext(getState(), services.bank);

export function cardOnShow({ getState }: App): Card | undefined {
  const step = selectSession(getState())?.step;
  return step?.action === 'show' ? step.card : undefined;
}

/** Rates the card on show, by default after its estimated time. */
export function answer(
  app: App,
  rating: Rating,
  seconds = cardOnShow(app)?.estimateSec ?? 0,
): void {
  app.services.clock.advance(seconds * SECOND_MS);
  app.dispatch(rate(rating));
}

/** One card in twenty is forgotten, and one in twenty unsure. */
export function typicalRating(random: Random): Rating {
  const draw = random();
  if (draw < 0.05) return 'forgot';
  return draw < 0.1 ? 'unsure' : 'knew';
}

/** Leaves any session, and comes back the next evening. */
export function openTomorrow(app: App): void {
  app.dispatch(closeStudy());
  app.services.clock.set(`${addDays(todayOf(contextIn(app)), 1)}T20:00`);
  app.dispatch(tick());
}
