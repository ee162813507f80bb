import { syllableCharacters } from 'core/pinyin/align';
import { contrastsOf, twinOf, type Contrast } from 'core/pinyin/contrasts';
import { NEUTRAL_TONE } from 'core/pinyin/sounds';
import { parseSyllable, type Syllable } from 'core/pinyin/syllable';
import type { Bank, Character, Reading, Word } from './types';

interface Trap {
  contrast: Contrast;
  /** The syllable at risk, or its whole word where it cannot be said on its own. */
  right: Pick<Reading, 'text' | 'spoken'>;
  /** What comes out when the contrast is lost, where that can be said on its own. */
  twin: Syllable | undefined;
}

/** A word that has one of these is in the test because of it. */
const WORD_CONTRASTS: readonly Contrast[] = ['erhua', 'neutral', 'sandhi'];

function standsAlone(syllable: Syllable): boolean {
  const { tone, erhua } = parseSyllable(syllable);
  return tone !== NEUTRAL_TONE && !erhua;
}

function trapsIn(item: Character | Word): Trap[] {
  const { text, syllables, spoken } = item;
  const isWrong = (twin: Syllable): boolean =>
    item.category !== 'mono' || !item.readings.includes(twin);
  const characters = syllableCharacters(text, syllables);
  return spoken.flatMap((syllable, index) => {
    const written = syllables[index] ?? syllable;
    const right = standsAlone(syllable)
      ? { text: characters[index] ?? '', spoken: [syllable] }
      : { text, spoken };
    return contrastsOf([written], [syllable]).map(contrast => {
      const twin = contrast === 'sandhi' ? written : twinOf(syllable, contrast);
      return {
        contrast,
        right,
        twin: twin && standsAlone(twin) && isWrong(twin) ? twin : undefined,
      };
    });
  });
}

/** Where this learner is most likely to go wrong on a card. `weak` lists her weakest contrast first. */
export function trapFor(
  item: Character | Word,
  weak: readonly Contrast[],
): Trap | undefined {
  const traps = trapsIn(item);
  const inOrder = (contrasts: readonly Contrast[]): Trap[] =>
    contrasts.flatMap(contrast =>
      traps.filter(trap => trap.contrast === contrast),
    );
  const usual = inOrder(item.contrasts);
  return (
    inOrder([...weak, ...WORD_CONTRASTS])[0] ??
    usual.find(({ twin }) => twin) ??
    usual[0]
  );
}

/** The commonest character that is read only this way. */
export const characterFor = (
  bank: Bank,
  syllable: Syllable,
): string | undefined =>
  bank.bySyllable.mono
    .get(syllable)
    ?.find(({ readings }) => readings.length === 1)?.text;
