import type { Mistake, PaperItem } from 'core/exam/types';
import { syllableCharacters } from 'core/pinyin/align';
import { toneOf, withTone, type Syllable } from 'core/pinyin/syllable';

export type ReadSection = Mistake['section'];

/** One syllable that the paper asks for. */
export interface Place extends Pick<
  Mistake,
  'section' | 'index' | 'syllable' | 'expected'
> {
  /** Every reading that passes, the expected one first. */
  accepted: Syllable[];
  startsItem: boolean;
}

/** In a clause, whether a third tone rises before another depends on how the reader groups the words. */
function withOptionalSandhi(
  readings: Syllable[],
  next: Syllable[] = [],
): Syllable[] {
  const isThird = (syllable: Syllable): boolean => toneOf(syllable) === 3;
  if (!next.some(isThird)) return readings;
  return [
    ...readings,
    ...readings.filter(isThird).map(syllable => withTone(syllable, 2)),
  ];
}

/** Spells a section out syllable by syllable. Without characters, the pinyin stands for them. */
export function scriptOf(
  section: ReadSection,
  items: readonly PaperItem[],
): Place[] {
  return items
    .flatMap(({ text, spoken, alternatives }) => {
      const characters = syllableCharacters(text, spoken);
      const versions = [spoken, ...alternatives].filter(
        ({ length }) => length === spoken.length,
      );
      const readingsAt = (position: number): Syllable[] =>
        versions.flatMap(version => version[position] ?? []);
      return spoken.map((expected, position) => {
        const readings = readingsAt(position);
        const accepted =
          section === 3
            ? withOptionalSandhi(readings, readingsAt(position + 1))
            : readings;
        return {
          syllable: characters[position] ?? expected,
          expected,
          accepted: [...new Set(accepted)],
          startsItem: position === 0,
        };
      });
    })
    .map((place, index) => ({ section, index, ...place }));
}
