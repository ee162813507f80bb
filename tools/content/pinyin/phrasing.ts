import type { PlacedWord } from './clauses';
import type { Word } from './words';

/** In characters. A longer clause is read in several phrases. */
const LONGEST_PHRASE = 11;
const SHORTEST_PHRASE = 4;
/** What a pause loses for each character that it lies off the middle. */
const OFF_CENTRE_COST = 0.5;

const LEANS_BACK =
  /^(?:[的地得了着过们儿上下里中内时来去到出起成]|[起出下上过进回][来去])$/;
const LEANS_FORWARD = /[一不]$|^[这那哪每各第很最更太让叫使]$/;

/** How natural a pause between two words is. */
function pauseScore(before: Word, after: Word): number {
  if (
    LEANS_BACK.test(after.text) ||
    /^[uyfqk]/.test(after.tag) ||
    LEANS_FORWARD.test(before.text)
  )
    return -6;
  if (before.text === '的') return after.text.length > 1 ? 0 : -4;
  if (/^[pcd]/.test(before.tag)) return before.text.length > 1 ? 0 : -4;
  const opensPhrase = /^[pcd]/.test(after.tag) || /^[是像]$/.test(after.text);
  if (opensPhrase)
    return /^v/.test(before.tag) && before.text.length === 1 ? -2 : 4;
  if (/^[nfstr]/.test(before.tag) && /^v/.test(after.tag)) return 3;
  if (/^[vu]/.test(before.tag) && /^[mr]/.test(after.tag))
    return /^[我你他她它]$/.test(after.text) ? -2 : 2;
  return Math.min(before.text.length, after.text.length) > 1 ? 0 : -2;
}

function splitLong(words: readonly PlacedWord[]): (readonly PlacedWord[])[] {
  const length = words.reduce((sum, { text }) => sum + text.length, 0);
  if (length <= LONGEST_PHRASE) return [words];
  let best = { index: 0, score: -Infinity };
  let passed = 0;
  words.forEach((word, index) => {
    const before = words[index - 1];
    if (before && Math.min(passed, length - passed) >= SHORTEST_PHRASE) {
      const score =
        pauseScore(before, word) -
        OFF_CENTRE_COST * Math.abs(passed - length / 2);
      if (score > best.score) best = { index, score };
    }
    passed += word.text.length;
  });
  return best.index === 0
    ? [words]
    : [words.slice(0, best.index), words.slice(best.index)].flatMap(splitLong);
}

/** Cuts a clause into phrases: at the author's pauses if it has any, else where it is too long. */
export function splitPhrases(
  clause: readonly PlacedWord[],
  pauses: ReadonlySet<number>,
): (readonly PlacedWord[])[] {
  const starts = clause.flatMap(({ position }, index) =>
    index === 0 || pauses.has(position) ? [index] : [],
  );
  return starts.length === 1
    ? splitLong(clause)
    : starts.map((start, index) => clause.slice(start, starts[index + 1]));
}
