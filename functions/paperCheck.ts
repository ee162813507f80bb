import { PAPER_SIZE } from 'core/exam/sections';
import type { Paper, PaperItem } from 'core/exam/types';
import { Refused } from './refusal';

const MAX_WORD_SYLLABLES = 4;
const MAX_ALTERNATIVES = 64;
const MAX_TEXT_LENGTH = 200;

function fits(
  { text, spoken, alternatives }: PaperItem,
  maxSyllables: number,
): boolean {
  return (
    text.length <= MAX_TEXT_LENGTH &&
    alternatives.length <= MAX_ALTERNATIVES &&
    [spoken, ...alternatives].every(
      ({ length }) =>
        length > 0 && length <= Math.min(maxSyllables, text.length),
    )
  );
}

function demand(holds: boolean, need: string): void {
  if (!holds) throw new Refused('bad-paper', `The paper needs ${need}.`);
}

/** Refuses a paper that is not the size of a real one, which also bounds the cost of scoring it. */
export function checkPaper({ characters, words, passage }: Paper): void {
  demand(
    characters.length === PAPER_SIZE.characters &&
      characters.every(item => fits(item, 1)),
    `${PAPER_SIZE.characters} characters of one syllable`,
  );
  demand(
    words.length === PAPER_SIZE.words &&
      words.every(item => fits(item, MAX_WORD_SYLLABLES)),
    `${PAPER_SIZE.words} words of 1 to ${MAX_WORD_SYLLABLES} syllables`,
  );
  const { length } = passage.clauses.flatMap(({ spoken }) => spoken);
  demand(
    length > 0 &&
      length <= PAPER_SIZE.passageSyllables &&
      passage.clauses.every(item => fits(item, length)),
    `a passage of 1 to ${PAPER_SIZE.passageSyllables} syllables, in clauses`,
  );
}
