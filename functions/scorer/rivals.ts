import { CONTRASTS, twinOf, type Contrast } from 'core/pinyin/contrasts';
import { SPELLINGS } from 'core/pinyin/inventory';
import { FULL_TONES, NEUTRAL_TONE } from 'core/pinyin/sounds';
import {
  parseSyllable,
  spellSyllable,
  toneOf,
  withTone,
  type Syllable,
} from 'core/pinyin/syllable';
import type { Likelihood } from './model';
import { best } from './numbers';
import type { Place } from './script';

/**
 * Selects a rival's threshold. `nasal` is -n against -ng, whose gains are smaller than those of
 * the remaining regional contrasts (`accent`). `other` is any other initial or final.
 */
export type RivalKind =
  'tone' | 'neutral' | 'erhua' | 'nasal' | 'accent' | 'other';

/** A contrast that is not listed has the kind `accent`. */
const RIVAL_KIND_BY_CONTRAST: Partial<Record<Contrast, RivalKind>> = {
  'in/ing': 'nasal',
  'en/eng': 'nasal',
  'an/ang': 'nasal',
  'tone2/3': 'tone',
  'tone1/4': 'tone',
  erhua: 'erhua',
};

export interface Thresholds {
  /** The gain from which a rival is heard, in sections 1 and 2 and in section 3. */
  lists: Record<RivalKind, number>;
  passage: Record<RivalKind, number>;
  /** The further gain that makes a flaw an error. */
  clearWin: number;
  /** In the passage, what each syllable gains by being common. The rarest are not listed. */
  headStarts: Record<Syllable, number>;
}

/** A syllable that may have been said in place of the right one. */
export interface Rival {
  syllable: Syllable;
  kind: RivalKind;
  contrast?: Contrast;
  /** The log of how much better it fits than the right reading. */
  gain: number;
}

type Candidate = Omit<Rival, 'gain'>;

/** Every initial and final that go together. */
export const BASES = SPELLINGS.map(spelling => parseSyllable(`${spelling}1`));

/** Returns the syllables that differ from `expected` by one contrast. */
export function getContrastRivals(expected: Syllable): Candidate[] {
  return CONTRASTS.flatMap(contrast => {
    const syllable = twinOf(expected, contrast);
    const kind = RIVAL_KIND_BY_CONTRAST[contrast] ?? 'accent';
    return syllable ? { syllable, contrast, kind } : [];
  });
}

/** Said lightly, a full tone is too near the neutral one for that to count against it. */
function otherTones(
  meant: Syllable,
  fit: (syllable: Syllable) => number,
): Candidate[] {
  const others = FULL_TONES.map(tone => withTone(meant, tone));
  if (toneOf(meant) !== NEUTRAL_TONE)
    return others.map(syllable => ({ syllable, kind: 'tone' }));
  return [
    {
      syllable: best(others, fit) ?? meant,
      kind: 'neutral',
      contrast: 'neutral',
    },
  ];
}

function likeliestStranger(meant: Syllable, likelihood: Likelihood): Candidate {
  const { tone, erhua, final } = parseSyllable(meant);
  const base = best(
    erhua ? BASES.filter(other => other.final === final) : BASES,
    likelihood,
  );
  return {
    syllable: (base && spellSyllable({ ...base, tone, erhua })) ?? meant,
    kind: 'other',
  };
}

/** Erhua wears finals down until many sound alike, so there only the rest is judged. */
function differsOnlyUnderErhua(meant: Syllable, rival: Syllable): boolean {
  const [first, second] = [parseSyllable(meant), parseSyllable(rival)];
  return (
    second.erhua &&
    first.initial === second.initial &&
    first.final !== second.final
  );
}

/** Picks the accepted reading that fits best, and weighs against it whatever else may have been said. */
export function weighRivals(
  { accepted, expected, section }: Place,
  likelihood: Likelihood,
): { meant: Syllable; rivals: Rival[] } {
  const fit = (syllable: Syllable): number =>
    likelihood(parseSyllable(syllable));
  const meant = best(accepted, fit) ?? expected;
  const rivals = [
    ...getContrastRivals(meant),
    ...otherTones(meant, fit),
    likeliestStranger(meant, likelihood),
  ]
    .filter(
      ({ syllable }, index, all) =>
        all.findIndex(other => other.syllable === syllable) === index &&
        !accepted.includes(syllable) &&
        !differsOnlyUnderErhua(meant, syllable),
    )
    // A word of the passage may be stressed, so only section 2 holds her to a neutral tone.
    .filter(({ kind }) => kind !== 'neutral' || section === 2)
    .map(rival => ({ ...rival, gain: fit(rival.syllable) - fit(meant) }));
  return { meant, rivals };
}
