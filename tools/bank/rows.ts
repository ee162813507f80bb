import {
  contrastLetter,
  type CharacterRow,
  type WordRow,
} from 'core/bank/rows';
import { contrastsOf } from 'core/pinyin/contrasts';
import { spokenSyllables } from 'core/pinyin/sandhi';
import { NEUTRAL_TONE } from 'core/pinyin/sounds';
import { withTone, type Syllable } from 'core/pinyin/syllable';
import type { CharacterCard } from './characters';
import type { Lexeme } from './lexicon';
import { keyedList, plainList } from './lists';
import { usualReading } from './usualReading';

const LIGHT_OR_FULL = plainList('light-or-full');
const SPOKEN_READINGS = keyedList('spoken-readings');

const contrastField = (syllables: Syllable[], spoken?: Syllable[]): string =>
  contrastsOf(syllables, spoken).map(contrastLetter).join('');

const withLightEnd = (syllables: readonly Syllable[]): Syllable[] =>
  syllables.map((syllable, index) =>
    index === syllables.length - 1
      ? withTone(syllable, NEUTRAL_TONE)
      : syllable,
  );

export function characterRow({
  text,
  reading,
  hint,
  otherReadings,
}: CharacterCard): CharacterRow {
  const row = [text, reading, contrastField([reading])] as const;
  return otherReadings.length > 0 ? [...row, hint, otherReadings] : row;
}

/** A word that may end either way is taught with its full tone. */
export function wordRow({
  text,
  readings,
}: Pick<Lexeme, 'text' | 'readings'>): WordRow {
  const endsEitherWay = LIGHT_OR_FULL.has(text);
  const listed = readings.flat();
  const syllables =
    endsEitherWay && listed.join() === withLightEnd(listed).join()
      ? [...listed.slice(0, -1), ...usualReading(text.slice(-1))]
      : listed;
  const spoken = SPOKEN_READINGS.get(text) ?? spokenSyllables(text, syllables);
  const row = [text, syllables, contrastField(syllables, spoken)] as const;
  if (endsEitherWay) return [...row, spoken, withLightEnd(spoken)];
  return spoken.join() === syllables.join() ? row : [...row, spoken];
}

/** JSON with one row a line, so that a diff shows the cards that changed. */
export const rowsFile = (rows: readonly (CharacterRow | WordRow)[]): string =>
  `[\n${rows.map(row => JSON.stringify(row)).join(',\n')}\n]\n`;
