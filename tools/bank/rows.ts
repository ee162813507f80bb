import { contrastLetter, FIELD_SEPARATOR } from 'core/bank/rows';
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

const toRow = (...fields: string[]): string =>
  fields.slice(0, fields.findLastIndex(Boolean) + 1).join(FIELD_SEPARATOR);

const contrastField = (syllables: Syllable[], spoken?: Syllable[]): string =>
  contrastsOf(syllables, spoken).map(contrastLetter).join('');

const withLightEnd = (syllables: readonly Syllable[]): Syllable[] =>
  syllables.map((syllable, index) =>
    index === syllables.length - 1
      ? withTone(syllable, NEUTRAL_TONE)
      : syllable,
  );

export const characterRow = ({
  text,
  reading,
  hint = '',
  otherReadings,
}: CharacterCard): string =>
  toRow(text, reading, contrastField([reading]), hint, otherReadings.join(' '));

/** A word that may end either way is taught with its full tone. */
export function wordRow({
  text,
  readings,
}: Pick<Lexeme, 'text' | 'readings'>): string {
  const endsEitherWay = LIGHT_OR_FULL.has(text);
  const listed = readings.flat();
  const syllables =
    endsEitherWay && listed.join() === withLightEnd(listed).join()
      ? [...listed.slice(0, -1), ...usualReading(text.slice(-1))]
      : listed;
  const spoken = SPOKEN_READINGS.get(text) ?? spokenSyllables(text, syllables);
  return toRow(
    text,
    syllables.join(' '),
    contrastField(syllables, spoken),
    spoken.join() === syllables.join() ? '' : spoken.join(' '),
    endsEitherWay ? withLightEnd(spoken).join(' ') : '',
  );
}
