import { isHanzi } from 'core/pinyin/align';
import { readSyllable } from 'core/pinyin/marks';
import {
  ERHUA,
  splitErhua,
  type CharacterReading,
} from 'tools/content/pinyin/erhua';
import { spellNumbers } from './numbers';

/** A passage's body, and what its author marked in it. Positions count characters from 0. */
export interface MarkedText {
  body: string;
  corrections: ReadonlyMap<number, CharacterReading>;
  /** The characters before which a `|` asks for a pause. */
  pauses: ReadonlySet<number>;
}

const CORRECTION = /[(（]\s*(\p{Script=Latin}[\p{Script=Latin}\d:\s]*)[)）]/gu;
const PAUSE = '|';
const PUNCTUATION = /[\n，。、；：？！…—·“”‘’「」『』《》〈〉（）]/;
const EXCERPT_LENGTH = 8;

export const countHanzi = (text: string): number =>
  Array.from(text).filter(isHanzi).length;

/** A line as it was printed. */
export const withoutMarkup = (text: string): string =>
  text.replace(CORRECTION, '').replace(/\/\/|\|/g, '');

const toFullWidth = (mark: string): string =>
  String.fromCharCode(
    mark.charCodeAt(0) - '!'.charCodeAt(0) + '！'.charCodeAt(0),
  );

/** Drops what is not read (spaces, `//`, note numbers), and writes the rest the Chinese way. */
function tidy(text: string, fullStop: string): string {
  return spellNumbers(text.replace(/\/\/|[^\S\n]|[①-⑳]|\[\^?\d+\]/g, ''))
    .replace(/\.{3,}|[…⋯]+/g, '……')
    .replace(/[─―]{2}|-{2,}/g, '——')
    .replace(/[-–－]/g, '—')
    .replace(/[•・‧]/g, '·')
    .replace(/[,;:?!()]/g, toFullWidth)
    .replaceAll('.', fullStop);
}

const place = (before: readonly string[]): string =>
  before.length === 0
    ? 'at the start'
    : `after "${before.slice(-EXCERPT_LENGTH).join('').replaceAll('\n', '')}"`;

/** The readings that a correction gives to the characters before it. */
function readCorrection(
  typed: string,
  before: readonly string[],
): CharacterReading[] {
  const readings = typed
    .trim()
    .split(/\s+/)
    .flatMap(part => {
      if (/^r5?$/.test(part)) return [ERHUA];
      const syllable = readSyllable(part);
      if (syllable) return splitErhua([syllable]);
      throw new Error(
        `"${part}" ${place(before)} is not a pinyin syllable. Write a correction as 地(de) or 大意(dà yi).`,
      );
    });
  const start = before.length - readings.length;
  const fits = readings.every((reading, index) => {
    const [previous = '', character = ''] = [
      before[start + index - 1],
      before[start + index],
    ];
    return reading === ERHUA
      ? character === '儿' && isHanzi(previous)
      : isHanzi(character);
  });
  if (!fits)
    throw new Error(
      `the correction (${typed}) ${place(before)} does not fit the characters before it.`,
    );
  return readings;
}

export function readMarkup(text: string): MarkedText {
  const characters: string[] = [];
  const corrections = new Map<number, CharacterReading>();
  const pauses = new Set<number>();
  // Among Chinese full stops, a Western one is a speck from scanning.
  const fullStop = text.includes('。') ? '' : '。';

  const addText = (piece: string): void => {
    for (const character of tidy(piece, fullStop)) {
      if (character === PAUSE) pauses.add(characters.length);
      else if (isHanzi(character) || PUNCTUATION.test(character))
        characters.push(character);
      else
        throw new Error(
          `${JSON.stringify(character)} ${place(characters)} cannot be read aloud. Write it in Chinese characters, or delete it.`,
        );
    }
  };
  const addCorrection = (typed: string): void =>
    readCorrection(typed, characters).forEach((reading, index, { length }) =>
      corrections.set(characters.length - length + index, reading),
    );

  text
    .replace(/"([^"]*)"/g, '“$1”')
    .split(CORRECTION)
    .forEach((piece, index) =>
      index % 2 === 0 ? addText(piece) : addCorrection(piece),
    );
  return { body: characters.join(''), corrections, pauses };
}
