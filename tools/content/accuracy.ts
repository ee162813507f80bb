import * as v from 'valibot';
import { isHanzi } from 'core/pinyin/align';
import { readSyllable } from 'core/pinyin/marks';
import { NEUTRAL_TONE } from 'core/pinyin/sounds';
import { withTone } from 'core/pinyin/syllable';
import { ERHUA, splitErhua, type CharacterReading } from './pinyin/erhua';

/** Passages with someone else's pinyin: one token a character, and `-` for the 儿 of erhua. */
export const References = v.array(
  v.object({ number: v.number(), text: v.string(), pinyin: v.string() }),
);

export type Reference = v.InferOutput<typeof References>[number];

export const DIFFERENCES = [
  'polyphone',
  'light particle',
  'neutral tone',
  'erhua',
] as const;

type Difference = (typeof DIFFERENCES)[number];

/** A reference writes how these change with their neighbours, which dictionary tones do not. */
const CHANGING = /[一不啊]/;

/** With these, a light syllable may be another word, so they are counted apart: 得 de and dé. */
const PARTICLES = /[得着地的了]/;

function differenceOf(
  character: string,
  expected: CharacterReading,
  read: CharacterReading = '',
): Difference | undefined {
  if (expected === read || CHANGING.test(character)) return undefined;
  if (expected === ERHUA || read === ERHUA) return 'erhua';
  const isLightened =
    withTone(expected, NEUTRAL_TONE) === read ||
    withTone(read, NEUTRAL_TONE) === expected;
  if (!isLightened) return 'polyphone';
  return PARTICLES.test(character) ? 'light particle' : 'neutral tone';
}

function expectedReadings({ number, pinyin }: Reference): CharacterReading[] {
  return pinyin.split(' ').flatMap(token => {
    if (token === '-') return [ERHUA];
    const syllable = readSyllable(token);
    if (!syllable)
      throw new Error(
        `Passage ${number}: "${token}" is not a pinyin syllable.`,
      );
    return splitErhua([syllable]).slice(0, 1);
  });
}

/** How a reading of each character differs from the reference. */
export function compareReadings(
  reference: Reference,
  readings: readonly (CharacterReading | undefined)[],
): { syllableCount: number; differences: Difference[] } {
  const characters = Array.from(reference.text).filter(isHanzi);
  const expected = expectedReadings(reference);
  if (expected.length !== characters.length)
    throw new Error(
      `Passage ${reference.number} has ${characters.length} characters and ${expected.length} readings.`,
    );
  return {
    syllableCount: expected.filter(reading => reading !== ERHUA).length,
    differences: expected.flatMap(
      (reading, index) =>
        differenceOf(characters[index] ?? '', reading, readings[index]) ?? [],
    ),
  };
}
