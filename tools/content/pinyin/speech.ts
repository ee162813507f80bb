import { applyThirdToneSandhi, spokenSyllables } from 'core/pinyin/sandhi';
import { NEUTRAL_TONE, type Tone } from 'core/pinyin/sounds';
import { toneOf, withTone, type Syllable } from 'core/pinyin/syllable';
import type { MarkedText } from 'tools/content/text/markup';
import type { PlacedWord } from './clauses';
import { ERHUA, joinErhua } from './erhua';

interface Sounded {
  character: string;
  position: number;
  word: PlacedWord;
  /** In dictionary tones. */
  syllable: Syllable;
}

/** 一 and 不 have these tones in the dictionary, whatever they turn into. */
const UNCHANGED: Record<string, Tone> = { 一: 1, 不: 4 };

/** These end in a 一 that counts the next word, unlike 统一 or 之一. */
const COUNTING_YI = /^[这那哪每另同某上下前后]?一$/;

function soundsOf(phrase: readonly PlacedWord[]): Sounded[] {
  const syllables = joinErhua(phrase.flatMap(({ readings }) => readings));
  return phrase
    .flatMap(word =>
      Array.from(word.text, (character, offset) => ({
        character,
        position: word.position + offset,
        word,
      })).filter((_, offset) => word.readings[offset] !== ERHUA),
    )
    .map((sound, index) => {
      const read = syllables[index] ?? '';
      const tone =
        toneOf(read) === NEUTRAL_TONE ? undefined : UNCHANGED[sound.character];
      return { ...sound, syllable: tone ? withTone(read, tone) : read };
    });
}

/** Shows the rule for 一 and 不 only the neighbours that bear on them, as the words are divided. */
function yiBuTone(
  sound: Sounded,
  index: number,
  sounds: readonly Sounded[],
): Syllable {
  const [previous, next] = [sounds[index - 1], sounds[index + 1]];
  if (!(sound.character in UNCHANGED) || !next) return sound.syllable;
  if (
    sound.character === '一' &&
    next.word !== sound.word &&
    !COUNTING_YI.test(sound.word.text)
  )
    return sound.syllable;
  if (previous?.character === '月' && next.character === '日')
    return sound.syllable;
  const repeatsVerb =
    previous?.character === next.character && !/^[mqn]/.test(previous.word.tag);
  const continuesNumber =
    /[第初〇零一二三四五六七八九十]/.test(previous?.character ?? '') &&
    !/[百千]/.test(next.character);
  const around = sounds.slice(
    repeatsVerb || continuesNumber ? Math.max(0, index - 2) : index,
    index + 2,
  );
  const spoken = spokenSyllables(
    around.map(({ character }) => character).join(''),
    around.map(({ syllable }) => syllable),
  );
  return spoken.at(-2) ?? sound.syllable;
}

/** A light syllable that was a third tone still raises the one before it: 水里, 想想. */
const hidesThirdTone = (
  sound: Sounded,
  previous: Sounded | undefined,
): boolean =>
  toneOf(sound.syllable) === NEUTRAL_TONE &&
  (/[里起]/.test(sound.character) ||
    (sound.character === previous?.character &&
      sound.word.tag.startsWith('v')));

/** A phrase in dictionary and in spoken tones. A corrected 一 or 不 is spoken as written. */
export function pronounce(
  phrase: readonly PlacedWord[],
  corrections: MarkedText['corrections'],
): { syllables: Syllable[]; spoken: Syllable[] } {
  const sounds = soundsOf(phrase);
  const raised = applyThirdToneSandhi(
    sounds.map((sound, index) =>
      hidesThirdTone(sound, sounds[index - 1])
        ? withTone(sound.syllable, 3)
        : sound.syllable,
    ),
  );
  const spoken = sounds.map((sound, index) => {
    if (toneOf(sound.syllable) === 3) return raised[index] ?? sound.syllable;
    const written =
      sound.character in UNCHANGED
        ? corrections.get(sound.position)
        : undefined;
    return written
      ? withTone(sound.syllable, toneOf(written))
      : yiBuTone(sound, index, sounds);
  });
  return { syllables: sounds.map(({ syllable }) => syllable), spoken };
}
