import type { Bank, Character, Passage, Word } from 'core/bank/types';
import type { Paper, PaperItem } from 'core/exam/types';
import { markedPart } from 'core/passage/layout';
import { seededRandom, shuffled } from 'core/random';
import { toClauses } from './clauses';
import { PAPERS_WITHOUT_REPEATS, type Deal } from './draft';
import { drawCharacters, drawWords } from './sections';

/** A large odd step, so that one candidate's second paper is not another's first. */
const SEED_STEP = 0x9e3779b1;

const characterItem = ({ text, spoken, readings }: Character): PaperItem => ({
  text,
  spoken: [...spoken],
  alternatives: readings.slice(1).map(reading => [reading]),
});

const wordItem = ({ text, spoken, alsoSpoken }: Word): PaperItem => ({
  text,
  spoken: [...spoken],
  alternatives: alsoSpoken ? [[...alsoSpoken]] : [],
});

/** Goes round the values in an order that the seed fixes, so that all come before any returns. */
function inTurn<Value>(
  values: readonly Value[],
  seed: number,
  turn: number,
): Value {
  const value = shuffled(values, seededRandom(seed))[turn % values.length];
  if (value === undefined)
    throw new RangeError(
      'A paper needs a passage, two topics and a number from 1',
    );
  return value;
}

/** The real test sets only official passages, and so does a mock once there are enough of them. */
function passagesToSet({ items }: Bank): readonly Passage[] {
  const official = items.passage.filter(({ source }) => source === 'official');
  return official.length >= PAPERS_WITHOUT_REPEATS ? official : items.passage;
}

/** A candidate's paper of that number. The seed is hers for good; the same three arguments give the same paper. */
export function makePaper(bank: Bank, seed: number, number: number): Paper {
  const passage = inTurn(passagesToSet(bank), seed, number);
  const deal: Deal = {
    pile: ((seed >>> 0) + number) % PAPERS_WITHOUT_REPEATS,
    random: seededRandom(seed ^ Math.imul(number, SEED_STEP)),
  };
  return {
    characters: drawCharacters(bank, deal).map(characterItem),
    words: drawWords(bank, deal).map(wordItem),
    passage: {
      id: passage.id,
      title: passage.title,
      clauses: toClauses(markedPart(passage)),
    },
    topics: [
      inTurn(bank.topics, seed, 2 * number),
      inTurn(bank.topics, seed, 2 * number + 1),
    ],
  };
}
