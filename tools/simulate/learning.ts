import { HOUR_MS } from 'core/calendar/day';
import type { StudyBank } from 'core/plan/learner';
import { DEFAULT_CHOICES } from 'core/plan/plan';
import { weakSounds } from 'core/progress/weakSounds';
import { COURSE_DAYS, type Candidate } from './candidates';
import { eveningOf, onboard, studyOn, type Evening } from './course';
import { Mind } from './mind';
import { listedOrder, rivalCourse } from './rivalCourse';
import { fsrsScheduler, sm2Scheduler } from './rivals';
import { meanOf, sumOf } from './sums';

/** Recall is tested on the morning that ends the thirtieth day. */
const TEST_MS = eveningOf(COURSE_DAYS - 1) + 12 * HOUR_MS;

const SKIPPED: Evening = { newIds: [], breachedCap: false };

/** Means over the candidates. */
export interface Yield {
  itemsLearnt: number;
  minutes: number;
}

function yieldOf(minds: readonly Mind[]): Yield {
  return {
    itemsLearnt: meanOf(minds, mind => mind.itemsLearnt(TEST_MS)),
    minutes: meanOf(minds, mind => mind.secondsStudied / 60),
  };
}

export const perMinuteRatio = (first: Yield, second: Yield): number =>
  first.itemsLearnt / first.minutes / (second.itemsLearnt / second.minutes);

interface Course {
  mind: Mind;
  evenings: Evening[];
  /** Whether each sound that the app calls weak at the end truly is. */
  verdicts: boolean[];
}

function ourCourse(bank: StudyBank, candidate: Candidate): Course {
  const mind = new Mind(candidate);
  const device = onboard(bank, DEFAULT_CHOICES, false);
  const evenings = Array.from({ length: COURSE_DAYS }, (_, day) =>
    candidate.skippedDays.has(day) ? SKIPPED : studyOn(device, mind, day),
  );
  return {
    mind,
    evenings,
    verdicts: weakSounds(device.learner.contrasts).map(({ contrast }) =>
      candidate.weak.includes(contrast),
    ),
  };
}

export interface Trial {
  ours: Yield;
  capBreaches: number;
  /** The share of truly weak contrasts that the app names, and the share of those it names that are truly weak. */
  weakSounds: { found: number; correct: number };
  // Each rival is run only when asked for.
  fsrs(): Yield;
  sm2(): Yield;
  fsrsGivenOurItems(): Yield;
}

/** Takes the candidates through the default plan, and offers the same people under each rival. */
export function learningTrial(
  bank: StudyBank,
  candidates: readonly Candidate[],
): Trial {
  const courses = candidates.map(candidate => ourCourse(bank, candidate));
  const verdicts = courses.flatMap(course => course.verdicts);
  const trulyWeak = sumOf(verdicts, Number);
  const listed = listedOrder(bank);
  const ourItems = (evenings: readonly Evening[]) => (day: number) =>
    evenings.slice(0, day + 1).flatMap(({ newIds }) => newIds);
  return {
    ours: yieldOf(courses.map(({ mind }) => mind)),
    capBreaches: courses
      .flatMap(({ evenings }) => evenings)
      .filter(({ breachedCap }) => breachedCap).length,
    weakSounds: {
      found: trulyWeak / sumOf(candidates, ({ weak }) => weak.length),
      correct: trulyWeak / verdicts.length,
    },
    fsrs: () =>
      yieldOf(
        candidates.map(candidate =>
          rivalCourse(bank, candidate, fsrsScheduler(), () => listed),
        ),
      ),
    sm2: () =>
      yieldOf(
        candidates.map(candidate =>
          rivalCourse(bank, candidate, sm2Scheduler(), () => listed),
        ),
      ),
    fsrsGivenOurItems: () =>
      yieldOf(
        courses.map(({ mind, evenings }) =>
          rivalCourse(
            bank,
            mind.candidate,
            fsrsScheduler(),
            ourItems(evenings),
          ),
        ),
      ),
  };
}
