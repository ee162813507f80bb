import { syllableCharacters } from 'core/pinyin/align';
import type { Syllable } from 'core/pinyin/syllable';
import {
  commonestFirst,
  isSuitable,
  type Lexeme,
  type Lexicon,
} from './lexicon';
import { keyedList, plainList } from './lists';
import { usualReading } from './usualReading';

export interface CharacterCard {
  text: string;
  reading: Syllable;
  otherReadings: Syllable[];
  hint: string | undefined;
  frequency: number;
}

/** A word in which a character occurs, and how it is read there. */
interface Use {
  word: Lexeme;
  reading: Syllable | undefined;
}

const ADDED_READINGS = keyedList('added-readings');
const UNTAUGHT_READINGS = plainList('untaught-readings');
const HINTS = keyedList('hints');

function likeliestReading({ text, readings }: Lexeme): Syllable[] {
  const usual = readings.length > 1 ? usualReading(text).join() : undefined;
  return (
    readings.find(reading => reading.join() === usual) ?? readings[0] ?? []
  );
}

/** Each character's uses, commonest first. */
function usesByCharacter(lexicon: Lexicon): Map<string, Use[]> {
  const uses = new Map<string, Use[]>();
  for (const word of lexicon.values()) {
    const syllables = likeliestReading(word);
    syllableCharacters(word.text, syllables).forEach((character, index) => {
      const known = uses.get(character) ?? [];
      known.push({ word, reading: syllables[index] });
      uses.set(character, known);
    });
  }
  return uses;
}

/** The commonest word that leaves no doubt of the reading. A name serves only where no other word does. */
function hintFor(
  text: string,
  reading: Syllable,
  uses: readonly Use[],
): string | undefined {
  const words = uses
    .filter(use => use.reading === reading)
    .map(({ word }) => word)
    .filter(
      word =>
        word.text.length > 1 &&
        word.text.length <= 4 &&
        word.readings.length === 1 &&
        word.text.indexOf(text) === word.text.lastIndexOf(text) &&
        isSuitable(word),
    );
  const best =
    words.find(
      ({ isProperName, frequency }) => !isProperName && frequency > 0,
    ) ?? words[0];
  return HINTS.get(text + reading)?.[0] ?? best?.text;
}

function cardsOf(
  text: string,
  readings: readonly Syllable[],
  uses: readonly Use[],
): CharacterCard[] {
  const isPolyphone = readings.length > 1;
  const taught = readings.filter(
    reading => !UNTAUGHT_READINGS.has(text + reading),
  );
  const usual =
    taught.find(reading => reading === usualReading(text)[0]) ?? taught[0];
  // A use that has no card, such as the light 子 of 桌子, counts for the usual reading.
  const cardOf = (use: Use): Syllable | undefined =>
    taught.find(reading => reading === use.reading) ?? usual;
  return taught.map(reading => ({
    text,
    reading,
    otherReadings: readings.filter(other => other !== reading),
    hint: isPolyphone ? hintFor(text, reading, uses) : undefined,
    frequency: uses
      .filter(use => cardOf(use) === reading)
      .reduce((sum, { word }) => sum + word.frequency, 0),
  }));
}

/** One card for each taught reading of each character, the commonest first. */
export function chooseCharacters(
  common: ReadonlyMap<string, readonly Syllable[]>,
  lexicon: Lexicon,
): CharacterCard[] {
  const uses = usesByCharacter(lexicon);
  const cards = [...common].flatMap(([text, readings]) =>
    cardsOf(
      text,
      [...readings, ...(ADDED_READINGS.get(text) ?? [])],
      uses.get(text) ?? [],
    ),
  );
  const unclear = cards.filter(
    ({ otherReadings, hint }) => otherReadings.length > 0 && !hint,
  );
  if (unclear.length > 0)
    throw new Error(
      `lists/hints.txt needs a word for ${unclear.map(({ text, reading }) => text + reading).join(' ')}`,
    );
  return cards.sort(commonestFirst);
}
