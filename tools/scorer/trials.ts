import type { Random } from 'core/random';
import { decodeSection } from 'functions/scorer/decode';
import { markReadings } from 'functions/scorer/exam';
import { follow, type Reading } from 'functions/scorer/follow';
import { listen } from 'functions/scorer/listen';
import { leadOf, type Standard } from 'functions/scorer/mistakes';
import type { Model } from 'functions/scorer/model';
import { findHabits } from 'functions/scorer/patterns';
import { labelledErrors, plantErrors, type KnownError } from './planting';
import type { Take } from './speechFolder';

const PLANTINGS = 6;

type Errors = ReadonlyMap<number, KnownError>;

/** How the scorer did on one take. A lead above 0 is a flag at the shipped thresholds. */
export interface Trial extends Pick<Take, 'speaker' | 'section'> {
  /** The leads of the syllables that were read rightly. */
  rightLeads: number[];
  errors: (KnownError & { lead: number })[];
  score: number;
  weakContrasts: string[];
}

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

function leadsOf({ script, attempts }: Reading, standard: Standard): number[] {
  // A syllable that seems skipped is flagged at every threshold.
  const leads = script.map(() => Infinity);
  for (const attempt of attempts)
    leads[attempt.place.index] = Math.max(
      ...attempt.rivals.map(rival => leadOf(attempt, rival, standard)),
    );
  return leads;
}

/** With no `random`, nothing is planted. */
export async function runTrial(
  model: Model,
  take: Take,
  random?: Random,
): Promise<Trial> {
  const { thresholds } = model;
  const readAgainst = await hearTake(model, take);
  const realErrors = realErrorsIn(take);
  const reading = await readAgainst(realErrors);
  // Habits come from the reading as it was, so planted errors cannot vouch for each other.
  const standard = { thresholds, habits: findHabits([reading]) };
  const withLeads = (known: Errors, leads: number[]): Trial['errors'] =>
    [...known].map(([index, error]) => ({ ...error, lead: leads[index] ?? 0 }));

  const leads = leadsOf(reading, standard);
  const errors = withLeads(realErrors, leads);
  for (let planting = 0; random && planting < PLANTINGS; planting++) {
    const planted = plantErrors(
      take.items.flatMap(({ said }) => said),
      random,
    );
    errors.push(
      ...withLeads(planted, leadsOf(await readAgainst(planted), standard)),
    );
  }
  const {
    scores: [score = 0],
    weakContrasts,
  } = markReadings([reading], thresholds);
  const rightLeads = leads.filter((_, index) => !realErrors.has(index));
  return {
    speaker: take.speaker,
    section: take.section,
    rightLeads,
    errors,
    score,
    weakContrasts,
  };
}

/** The lowest threshold that at most this share of the leads exceeds. */
export const thresholdFor = (leads: readonly number[], share: number): number =>
  leads.toSorted((first, second) => second - first || 0)[
    Math.floor(share * leads.length)
  ] ?? -Infinity;
