import { NEUTRAL_TONE } from './sounds';
import {
  parseSyllable,
  spellSyllable,
  type Syllable,
  type SyllableParts,
} from './syllable';

/** The distinctions that candidates lose marks on. These names are saved with progress. */
export const CONTRASTS = [
  'n/l',
  'f/h',
  'z/zh',
  'c/ch',
  's/sh',
  'r/l',
  'in/ing',
  'en/eng',
  'an/ang',
  'ü/i',
  'o/e',
  'aspiration',
  'tone2/3',
  'tone1/4',
  'sandhi',
  'neutral',
  'erhua',
] as const;

export type Contrast = (typeof CONTRASTS)[number];

/** What a syllable turns into when a contrast is lost, or undefined if it does not test it. */
type Slip = (parts: SyllableParts) => SyllableParts | undefined;

type Pairs<Part extends keyof SyllableParts> = readonly (readonly [
  SyllableParts[Part],
  SyllableParts[Part],
])[];

function oneWay<Part extends keyof SyllableParts>(
  part: Part,
  ...pairs: Pairs<Part>
): Slip {
  const slips = new Map(pairs);
  return parts =>
    slips.has(parts[part])
      ? { ...parts, [part]: slips.get(parts[part]) }
      : undefined;
}

function bothWays<Part extends keyof SyllableParts>(
  part: Part,
  ...pairs: Pairs<Part>
): Slip {
  return oneWay(
    part,
    ...pairs,
    ...pairs.map(([first, second]) => [second, first] as const),
  );
}

// prettier-ignore
const FINALS_OF_F_AND_H: Pairs<'final'> = [
  ['u', 'u'], ['a', 'ua'], ['o', 'uo'], ['ei', 'uei'],
  ['an', 'uan'], ['en', 'uen'], ['ang', 'uang'], ['eng', 'ong'],
];

/** f trades places with hu-, so the final changes with the initial: fā and huā. */
const slipFH: Slip = parts => {
  if (parts.initial !== 'f' && parts.initial !== 'h') return undefined;
  const fromF = parts.initial === 'f';
  const pair = FINALS_OF_F_AND_H.find(
    finals => finals[fromF ? 0 : 1] === parts.final,
  );
  return (
    pair && { ...parts, initial: fromF ? 'h' : 'f', final: pair[fromF ? 1 : 0] }
  );
};

// prettier-ignore
const SLIPS: Record<Exclude<Contrast, 'sandhi' | 'neutral'>, Slip> = {
  'n/l': bothWays('initial', ['n', 'l']),
  'f/h': slipFH,
  'z/zh': bothWays('initial', ['z', 'zh']),
  'c/ch': bothWays('initial', ['c', 'ch']),
  's/sh': bothWays('initial', ['s', 'sh']),
  'r/l': oneWay('initial', ['r', 'l']),
  'in/ing': bothWays('final', ['in', 'ing']),
  'en/eng': bothWays('final', ['en', 'eng']),
  'an/ang': bothWays('final', ['an', 'ang'], ['ian', 'iang'], ['uan', 'uang']),
  'ü/i': oneWay('final', ['v', 'i'], ['ve', 'ie'], ['van', 'ian'], ['vn', 'in']),
  'o/e': oneWay('final', ['o', 'e']),
  aspiration: oneWay('initial', ['p', 'b'], ['t', 'd'], ['k', 'g'], ['q', 'j'], ['c', 'z'], ['ch', 'zh']),
  'tone2/3': bothWays('tone', [2, 3]),
  'tone1/4': bothWays('tone', [1, 4]),
  erhua: oneWay('erhua', [true, false]),
};

/** The syllable that this one is mistaken for (nǎo → lǎo), if Mandarin has it. */
export function twinOf(
  syllable: Syllable,
  contrast: Contrast,
): Syllable | undefined {
  if (contrast === 'sandhi' || contrast === 'neutral') return undefined;
  const slipped = SLIPS[contrast](parseSyllable(syllable));
  return slipped && spellSyllable(slipped);
}

/** The contrasts that a reading tests, given its dictionary and its spoken tones. */
export function contrastsOf(
  syllables: readonly Syllable[],
  spoken: readonly Syllable[] = syllables,
): Contrast[] {
  const parts = spoken.map(parseSyllable);
  return CONTRASTS.filter(contrast => {
    if (contrast === 'sandhi')
      return spoken.some((syllable, index) => syllable !== syllables[index]);
    if (contrast === 'neutral')
      return parts.some(({ tone }) => tone === NEUTRAL_TONE);
    return parts.some(SLIPS[contrast]);
  });
}

/** The contrast that was lost when one syllable was heard for another, over-correction included. */
export function contrastBetween(
  expected: Syllable,
  heard: Syllable,
): Contrast | undefined {
  return CONTRASTS.find(
    contrast =>
      twinOf(expected, contrast) === heard ||
      twinOf(heard, contrast) === expected,
  );
}
