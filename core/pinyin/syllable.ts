import { SPELLINGS } from './inventory';
import type { Final, Initial, Tone } from './sounds';

/** Numbered pinyin: `v` for ü, 5 for the neutral tone, erhua as in `nar3`. */
export type Syllable = string;

export interface SyllableParts {
  initial: Initial;
  final: Final;
  tone: Tone;
  erhua: boolean;
}

type Sounds = Pick<SyllableParts, 'initial' | 'final'>;

const UNABBREVIATED: Record<string, string> = {
  iu: 'iou',
  ui: 'uei',
  un: 'uen',
};

/** Undoes pinyin's spelling conventions: y and w, the dropped dots of ü, and iu, ui, un. */
function soundsOf(spelling: string): Sounds {
  const initial = /^([zcs]h|[^aoeyw])?/.exec(spelling)?.[0] ?? '';
  const rest = spelling
    .replace(/^([jqxy])u/, '$1v')
    .replace(/^([zcs])i$/, '$1-iz')
    .replace(/^([zcs]h|r)i$/, '$1-izh')
    .slice(initial.length)
    .replace(/^y(?=[iv])|^w(?=u)/, '')
    .replace(/^y/, 'i')
    .replace(/^w/, 'u');
  return { initial, final: UNABBREVIATED[rest] ?? rest } as Sounds;
}

/** The vowels of zi and zhi follow from the initial, so either stands for the other. */
const soundKey = ({ initial, final }: Sounds): string =>
  `${initial}+${final === '-izh' ? '-iz' : final}`;

const SOUNDS_BY_SPELLING = new Map(
  SPELLINGS.map(spelling => [spelling, soundsOf(spelling)]),
);
const SPELLING_BY_SOUNDS = new Map(
  [...SOUNDS_BY_SPELLING].map(([spelling, sounds]) => [
    soundKey(sounds),
    spelling,
  ]),
);

export const isErhua = (syllable: Syllable): boolean =>
  syllable[syllable.length - 2] === 'r' && syllable.slice(0, -1) !== 'er';

/** The syllable without its tone and its erhua. */
export const spellingOf = (syllable: Syllable): string =>
  syllable.slice(0, isErhua(syllable) ? -2 : -1);

function partsOf(text: string): SyllableParts | undefined {
  const sounds = SOUNDS_BY_SPELLING.get(spellingOf(text));
  const tone = Number(text.slice(-1));
  if (!sounds || !(tone >= 1 && tone <= 5)) return undefined;
  return {
    initial: sounds.initial,
    final: sounds.final,
    tone: tone as Tone,
    erhua: isErhua(text),
  };
}

export const isSyllable = (text: string): boolean =>
  partsOf(text) !== undefined;

export function parseSyllable(syllable: Syllable): SyllableParts {
  const parts = partsOf(syllable);
  if (!parts)
    throw new Error(
      `"${syllable}" is not a Mandarin syllable in numbered pinyin`,
    );
  return parts;
}

/** The syllable made of these parts, or undefined where Mandarin has none. */
export function spellSyllable(parts: SyllableParts): Syllable | undefined {
  const spelling = SPELLING_BY_SOUNDS.get(soundKey(parts));
  return spelling && `${spelling}${parts.erhua ? 'r' : ''}${parts.tone}`;
}

export const toneOf = (syllable: Syllable): Tone =>
  Number(syllable.slice(-1)) as Tone;

export const withTone = (syllable: Syllable, tone: Tone): Syllable =>
  `${syllable.slice(0, -1)}${tone}`;
