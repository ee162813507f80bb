import finals from 'assets/bank/finals.json';
import initials from 'assets/bank/initials.json';
import tones from 'assets/bank/tones.json';
import type { Contrast } from 'core/pinyin/contrasts';
import { spokenSyllables } from 'core/pinyin/sandhi';
import type { Sound, Word } from './types';

const CHARTS = { initial: initials, final: finals, tone: tones };

/** The bank holds each of these as a word. */
export const EXAMPLE_WORDS: ReadonlySet<string> = new Set(
  [...initials, ...finals, ...tones].flatMap(({ sounds }) =>
    sounds.flatMap(({ examples }) => examples),
  ),
);

export function loadChart(
  category: Sound['category'],
  examples: ReadonlyMap<string, Word>,
): Sound[] {
  let order = 0;
  return CHARTS[category].flatMap(({ group, sounds }) =>
    sounds.map(sound => {
      const syllables = sound.pinyin.split(' ');
      return {
        id: `${category}:${sound.key}`,
        category,
        order: ++order,
        text: sound.text,
        syllables,
        spoken:
          category === 'tone'
            ? spokenSyllables(sound.text, syllables)
            : syllables,
        contrasts: sound.contrasts as Contrast[],
        group,
        tip: sound.tip,
        examples: sound.examples.flatMap(text => examples.get(text) ?? []),
      };
    }),
  );
}
