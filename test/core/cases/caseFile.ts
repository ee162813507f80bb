import * as v from 'valibot';
import { gradeCase } from './gradeCase';
import {
  dayPlanCase,
  forecastCase,
  studyDayCase,
  weakOrderCase,
} from './planCases';
import { nextCardCase, rateCase, streakCase, timeDoneCase } from './studyCases';

const RUNNERS = {
  rate: rateCase,
  dayPlan: dayPlanCase,
  studyDay: studyDayCase,
  nextCard: nextCardCase,
  timeDone: timeDoneCase,
  streak: streakCase,
  weakOrder: weakOrderCase,
  forecast: forecastCase,
  grade: gradeCase,
};

const Case = v.object({
  id: v.string(),
  name: v.optional(v.string(), ''),
  kind: v.picklist(
    Object.keys(RUNNERS) as (keyof typeof RUNNERS)[],
    issue => `Unknown kind ${issue.received}`,
  ),
  input: v.unknown(),
  expected: v.pipe(
    v.record(v.string(), v.unknown()),
    v.minEntries(1, 'The case expects nothing'),
  ),
});

type Case = v.InferOutput<typeof Case>;

const CaseFile = v.pipe(
  v.string(),
  v.trim(),
  v.parseJson(),
  v.object({
    cases: v.pipe(v.array(Case), v.nonEmpty('The file holds no cases')),
  }),
);

export function readCases(text: string): Case[] {
  const parsed = v.safeParse(CaseFile, text);
  if (!parsed.success) throw new Error(v.summarize(parsed.issues));
  return parsed.output.cases;
}

/** A forecast may differ by 2 days or 5%, whichever is more. */
const isCloseForecast = (
  key: string,
  actual: unknown,
  expected: unknown,
): boolean =>
  (key === 'x' || key === 'extendTo') &&
  typeof actual === 'number' &&
  typeof expected === 'number' &&
  Math.abs(actual - expected) <= Math.max(2, expected * 0.05);

/** What the rules give for each key that the case expects. */
export function outcomeOf({
  kind,
  input,
  expected,
}: Case): Record<string, unknown> {
  const actual: Record<string, unknown> = RUNNERS[kind](input);
  return Object.fromEntries(
    Object.entries(expected).map(([key, value]) => [
      key,
      isCloseForecast(key, actual[key], value) ? value : actual[key],
    ]),
  );
}
