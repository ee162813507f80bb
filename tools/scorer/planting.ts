import { loadBank } from 'core/bank/load';
import { CONTRASTS, twinOf, type Contrast } from 'core/pinyin/contrasts';
import { FINALS, FULL_TONES, INITIALS, NEUTRAL_TONE } from 'core/pinyin/sounds';
import {
  isSyllable,
  parseSyllable,
  spellSyllable,
  toneOf,
  withTone,
  type Syllable,
} from 'core/pinyin/syllable';
import type { Random } from 'core/random';

/** `accent` is a regional slip in an initial or final; `other` is any other initial or final. */
const ERROR_KINDS = ['tone', 'accent', 'other'] as const;
/** Syllables from one planted error to the next, at the least. */
const SPACING = 6;
const LABELLED_MERGERS: readonly string[] = [
  'z/zh',
  'c/ch',
  's/sh',
  'n/l',
  'f/h',
  'in/ing',
  'en/eng',
  'an/ang',
] satisfies Contrast[];

/** Papers ask only for syllables that some character has. */
const ASKABLE = new Set(
  loadBank().items.mono.flatMap(({ readings }) => readings),
);

/** The paper asks for `expected` where the speaker said something else. */
export interface KnownError {
  kind: (typeof ERROR_KINDS)[number] | 'real';
  expected: Syllable;
  contrast?: string;
}

function errorsFor(said: Syllable, kind: KnownError['kind']): KnownError[] {
  const parts = parseSyllable(said);
  if (parts.erhua || parts.tone === NEUTRAL_TONE) return [];
  const slips = CONTRASTS.flatMap(contrast => {
    const expected = twinOf(said, contrast);
    const isMutual = expected && twinOf(expected, contrast) === said;
    return isMutual && toneOf(expected) === parts.tone
      ? { kind, expected, contrast }
      : [];
  });
  if (kind === 'accent') return slips;
  const changes =
    kind === 'tone'
      ? FULL_TONES.map(tone => ({ tone }))
      : [
          ...INITIALS.map(initial => ({ initial })),
          ...FINALS.map(final => ({ final })),
        ];
  return changes
    .flatMap(change => spellSyllable({ ...parts, ...change }) ?? [])
    .filter(
      expected =>
        expected !== said && !slips.some(slip => slip.expected === expected),
    )
    .map(expected => ({ kind, expected }));
}

/** Plants each kind of error in turn, by changing the text and not the audio. */
export function plantErrors(
  said: readonly Syllable[],
  random: Random,
): Map<number, KnownError> {
  const errors = new Map<number, KnownError>();
  let due = Math.floor(random() * SPACING);
  said.forEach((syllable, index) => {
    if (index < due) return;
    const choices = errorsFor(
      syllable,
      ERROR_KINDS[errors.size % ERROR_KINDS.length] ?? 'tone',
    ).filter(({ expected }) => ASKABLE.has(expected));
    const error = choices[Math.floor(random() * choices.length)];
    if (!error) return;
    errors.set(index, error);
    due = index + SPACING + Math.floor(random() * 3);
  });
  return errors;
}

/** The accent errors that a corpus's annotators wrote down: its label merges what the dictionary parts. */
export function labelledErrors(
  said: readonly Syllable[],
  dictionary: readonly Syllable[],
): Map<number, KnownError> {
  const errors = new Map<number, KnownError>();
  said.forEach((syllable, index) => {
    const proper = dictionary[index] ?? '';
    if (!isSyllable(proper)) return;
    const [heard, meant] = [parseSyllable(syllable), parseSyllable(proper)];
    const contrast = (['initial', 'final'] as const)
      .flatMap(part => [
        `${heard[part]}/${meant[part]}`,
        `${meant[part]}/${heard[part]}`,
      ])
      .find(pair => LABELLED_MERGERS.includes(pair));
    if (contrast)
      errors.set(index, {
        kind: 'real',
        expected: withTone(proper, heard.tone),
        contrast,
      });
  });
  return errors;
}
