import type { Random } from 'core/random';
import { decodeSection } from 'functions/scorer/decode';
import { markReadings } from 'functions/scorer/exam';
import { follow, type Reading } from 'functions/scorer/follow';
import { listen } from 'functions/scorer/listen';
import { leadOf, type Standard } from 'functions/scorer/mistakes';
import type { Model } from 'functions/scorer/model';
import { sum } from 'functions/scorer/numbers';
import { findHabits, type Habits } from 'functions/scorer/patterns';
import { labelledErrors, plantErrors, type KnownError } from './planting';
import type { Take } from './speechFolder';

const PLANTINGS = 6;

type Errors = ReadonlyMap<number, KnownError>;

/** What the scorer made of one syllable. */
export interface Outcome {
  /** Its strongest rival's lead, judged alone. Moving a threshold along this trades misses for false alarms. */
  lead: number;
  /** As shipped, with the speaker's habits taken into account. */
  isFlagged: boolean;
}

/** How the scorer did on one take. */
export interface Trial extends Pick<Take, 'speaker' | 'section'> {
  rightlyRead: Outcome[];
  errors: (KnownError & Outcome)[];
  score: number;
  weakContrasts: string[];
}

const SEEMS_SKIPPED: Outcome = { lead: Infinity, isFlagged: true };

export const realErrorsIn = ({ items }: Take): Errors =>
  labelledErrors(
    items.flatMap(({ said }) => said),
    items.flatMap(({ said, dictionary }) =>
      dictionary.length === said.length ? dictionary : said,
    ),
  );

/** Hears a take once, and then follows it through any paper that differs from what was said. */
export async function hearTake(
  model: Model,
  { section, items, aac }: Take,
): Promise<(errors?: Errors) => Promise<Reading>> {
  const hearing = await listen(model, await decodeSection(section, [aac]));
  return errors => {
    let index = -1;
    const paper = items.map(({ said }) => ({
      text: '',
      spoken: said.map(syllable => errors?.get(++index)?.expected ?? syllable),
      alternatives: [],
    }));
    return follow(section, paper, hearing);
  };
}

function outcomesOf(
  { script, attempts }: Reading,
  standard: Standard,
): Outcome[] {
  const outcomes = script.map(() => SEEMS_SKIPPED);
  for (const attempt of attempts) {
    const leadWith = (habits: Habits): number =>
      Math.max(
        ...attempt.rivals.map(rival =>
          leadOf(attempt, rival, { ...standard, habits }),
        ),
      );
    outcomes[attempt.place.index] = {
      lead: leadWith(new Map()),
      isFlagged: leadWith(standard.habits) > 0,
    };
  }
  return outcomes;
}

/** With no `random`, nothing is planted. */
export async function runTrial(
  model: Model,
  take: Take,
  random?: Random,
): Promise<Trial> {
  const { thresholds } = model;
  const { speaker, section, items } = take;
  const readAgainst = await hearTake(model, take);
  const realErrors = realErrorsIn(take);
  const reading = await readAgainst(realErrors);
  // Habits come from the reading as it was, so planted errors cannot vouch for each other.
  const standard = { thresholds, habits: findHabits([reading]) };
  const judged = (known: Errors, outcomes: Outcome[]): Trial['errors'] =>
    [...known].map(([index, error]) => ({
      ...error,
      ...(outcomes[index] ?? SEEMS_SKIPPED),
    }));

  const outcomes = outcomesOf(reading, standard);
  const errors = judged(realErrors, outcomes);
  const syllables = items.flatMap(({ said }) => said);
  for (let planting = 0; random && planting < PLANTINGS; planting++) {
    const planted = plantErrors(syllables, random);
    errors.push(
      ...judged(planted, outcomesOf(await readAgainst(planted), standard)),
    );
  }
  const { scores, weakContrasts } = markReadings([reading], thresholds);
  const rightlyRead = outcomes.filter((_, index) => !realErrors.has(index));
  return {
    speaker,
    section,
    rightlyRead,
    errors,
    score: sum(scores),
    weakContrasts,
  };
}

/** The lowest threshold that at most this share of the leads exceeds. */
export const thresholdFor = (leads: readonly number[], share: number): number =>
  leads.toSorted((first, second) => second - first || 0)[
    Math.floor(share * leads.length)
  ] ?? -Infinity;
