import type { Misfit } from './misfit';
import type { Span } from './model';
import { mean } from './numbers';
import { cheapestPath, type Arc } from './viterbi';

/**
 * What each liberty costs, where a wholly misread syllable costs about 1. Going back and skipping
 * forward again costs more than that, so a misreading stays in its place though it resembles a neighbour.
 */
const COSTS = { added: 0.15, back: 0.75, perSyllableJumped: 0.03 };
/** A skip competes with squeezing the syllable into a few steps, so its cost is in steps. */
const SKIP_COST = 10;
const QUICK_SYLLABLE_STEPS = 8;

/** One spoken syllable. */
export interface Utterance extends Span {
  /** The syllable of the text that it reads or, if it is added, that it comes before. */
  place: number;
  isAdded: boolean;
  /** From 0, the text's syllable exactly, to about 1, nothing like it. Tones play no part. */
  misfit: number;
}

interface TextArc extends Arc {
  kind: 'pause' | 'added' | 'read';
}

/** For each syllable of a text, the chains of states that it may be read as. */
type Text = readonly (readonly number[][])[];

function arcsOf(
  text: Text,
  { silence, anySyllable }: Misfit,
  addedCost: number,
): TextArc[] {
  return [...text, []].flatMap((readings, from): TextArc[] => [
    { kind: 'pause', from, to: from, states: [silence], cost: 0 },
    ...anySyllable.map((states): TextArc => ({
      kind: 'added',
      from,
      to: from,
      states,
      cost: addedCost,
    })),
    ...readings.map((states): TextArc => ({
      kind: 'read',
      from,
      to: from + 1,
      states,
      cost: 0,
    })),
  ]);
}

/** Follows a reading through its text. Costs scale with the reader's usual length of syllable. */
export function align(
  text: Text,
  misfit: Misfit,
  syllableSteps: number,
): Utterance[] {
  const graph = {
    arcs: arcsOf(text, misfit, COSTS.added * syllableSteps),
    junctions: text.length + 1,
    jumpCosts: {
      forward: SKIP_COST,
      back: COSTS.back * syllableSteps,
      perJunction: COSTS.perSyllableJumped * syllableSteps,
    },
  };
  return cheapestPath(graph, misfit.steps)
    .filter(({ kind }) => kind !== 'pause')
    .map(({ kind, from, states, start, end }) => ({
      start,
      end,
      place: from,
      isAdded: kind === 'added',
      misfit: mean(
        misfit.steps
          .slice(start, end)
          .map(row => Math.min(...states.map(state => row[state] ?? 0))),
      ),
    }));
}

/** Where syllables are spoken, whatever they say. */
export const findSyllables = (misfit: Misfit): Span[] =>
  align([], misfit, QUICK_SYLLABLE_STEPS);
