/** Finals that the recordings hardly have are put together from two that they have often. */
import type { Final } from 'core/pinyin/sounds';
import type { SyllableParts } from 'core/pinyin/syllable';
import { rimeOf } from './rime';

/** A stretch of the final of another syllable, which is this one with some parts changed. */
export interface Donor extends Partial<SyllableParts> {
  stretch: readonly [from: number, to: number];
}

export interface Splice {
  head: Donor;
  tail: Donor;
  /** How far through the final the tail takes over. */
  join: number;
  /** The share of the head that stays to the end. */
  residue?: number;
}

const END_OF_WO: Donor = { initial: '', final: 'uo', stretch: [0.35, 0.9] };
const END_OF_ENG: Donor = { initial: 'g', final: 'eng', stretch: [0.1, 1] };
const END_OF_AR: Donor = {
  initial: '',
  final: 'ua',
  erhua: true,
  stretch: [0.5, 1],
};
const END_OF_ER: Donor = {
  initial: '',
  final: 'en',
  erhua: true,
  stretch: [0.25, 1],
};

// prettier-ignore
const WITHOUT_INITIAL: Partial<Record<Final, Splice>> = {
  o: { head: { final: 'ou', stretch: [0.3, 0.5] }, tail: END_OF_WO, join: 0.05 },
  io: { head: { final: 'iou', stretch: [0, 0.5] }, tail: END_OF_WO, join: 0.45 },
  ei: {
    head: { final: 'en', stretch: [0, 0.3] },
    tail: { initial: 'h', stretch: [0, 1] },
    join: 0.1,
  },
  er: { head: { final: 'en', stretch: [0, 0.35] }, tail: { ...END_OF_AR, tone: 2 }, join: 0.35 },
  eng: { head: { final: 'e', stretch: [0, 0.5] }, tail: END_OF_ENG, join: 0.3 },
  ueng: { head: { final: 'uen', stretch: [0, 0.3] }, tail: END_OF_ENG, join: 0.3 },
};

/** Erhua begins as the plain vowel and ends as ar or er. Rounded lips and the nasality of -ng stay. */
function erhuaSplice(syllable: SyllableParts): Splice {
  const { nucleus, coda } = rimeOf(syllable);
  const plain = rimeOf({ ...syllable, erhua: false });
  const rounded = nucleus === 'u' || nucleus === 'o' || coda === 'u';
  const losesCoda = plain.coda !== '' && plain.coda !== 'u';
  const becomesGlide = nucleus === 'ə' && plain.nucleus !== 'ə';
  return {
    head: { erhua: false, stretch: [0, losesCoda ? 0.4 : 0.65] },
    // Hardly any recorded erhua has the first tone.
    tail: {
      ...(nucleus === 'a' && !rounded ? END_OF_AR : END_OF_ER),
      tone: syllable.tone === 1 ? 2 : syllable.tone,
    },
    join: becomesGlide ? 0.28 : 0.4,
    residue: rounded ? 0.4 : coda === 'ng' ? 0.3 : 0,
  };
}

export function spliceFor(syllable: SyllableParts): Splice | undefined {
  if (syllable.erhua) return erhuaSplice(syllable);
  const { initial, final } = syllable;
  const isLo = initial === 'l' && final === 'o';
  return initial === '' || isLo ? WITHOUT_INITIAL[final] : undefined;
}
