import type { Reading } from 'core/bank/types';
import type { PaperItem } from 'core/exam/types';
import { alignText } from 'core/pinyin/align';

/** A pause, with whatever closing marks follow it. */
const ENDS_IN_PAUSE = /[，。！？；：、…—,.!?;:\n][”’」』》）]*$/;
const OPENING_MARKS = '“‘「『《（';

/** Text with no punctuation is still scored in pieces of a bounded size. */
const MAX_CLAUSE_SYLLABLES = 50;

const isOver = ({ text, spoken }: PaperItem): boolean =>
  spoken.length >= MAX_CLAUSE_SYLLABLES ||
  (spoken.length > 0 && ENDS_IN_PAUSE.test(text));

/** Cuts a text where a reader may pause. Joined, the clauses give the text back. */
export function toClauses({ text, syllables, spoken }: Reading): PaperItem[] {
  const clauses: PaperItem[] = [];
  for (const { character, syllableIndex } of alignText(text, syllables)) {
    const syllable = syllableIndex === null ? undefined : spoken[syllableIndex];
    const mayOpen = syllable !== undefined || OPENING_MARKS.includes(character);
    let clause = clauses[clauses.length - 1];
    if (!clause || (mayOpen && isOver(clause))) {
      clause = { text: '', spoken: [], alternatives: [] };
      clauses.push(clause);
    }
    clause.text += character;
    if (syllable !== undefined) clause.spoken.push(syllable);
  }
  return clauses;
}
