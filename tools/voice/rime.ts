import type { Final } from 'core/pinyin/sounds';
import type { SyllableParts } from 'core/pinyin/syllable';

export const MEDIALS = ['', 'i', 'u', 'v'] as const;
// prettier-ignore
export const NUCLEI = ['a', 'o', 'e', 'ê', 'ə', 'i', 'u', 'v', '-iz', '-izh'] as const;
export const CODAS = ['', 'i', 'u', 'n', 'ng'] as const;

type Medial = (typeof MEDIALS)[number];
type Nucleus = (typeof NUCLEI)[number];
type Coda = (typeof CODAS)[number];

/** A final as it is said. Finals share these parts, so a rare one is learnt from common ones. */
interface Rime {
  medial: Medial;
  nucleus: Nucleus;
  coda: Coda;
  rhotic: boolean;
}

// prettier-ignore
const PARTS: Record<Final, readonly [Medial, Nucleus, Coda]> = {
  a: ['', 'a', ''], ia: ['i', 'a', ''], ua: ['u', 'a', ''],
  o: ['', 'o', ''], io: ['i', 'o', ''], uo: ['u', 'o', ''],
  ê: ['', 'ê', ''], ie: ['i', 'ê', ''], ve: ['v', 'ê', ''],
  e: ['', 'e', ''], er: ['', 'ə', ''],
  i: ['', 'i', ''], u: ['', 'u', ''], v: ['', 'v', ''],
  '-iz': ['', '-iz', ''], '-izh': ['', '-izh', ''],
  ai: ['', 'a', 'i'], uai: ['u', 'a', 'i'], ei: ['', 'ə', 'i'], uei: ['u', 'ə', 'i'],
  ao: ['', 'a', 'u'], iao: ['i', 'a', 'u'], ou: ['', 'ə', 'u'], iou: ['i', 'ə', 'u'],
  an: ['', 'a', 'n'], ian: ['i', 'ê', 'n'], uan: ['u', 'a', 'n'], van: ['v', 'ê', 'n'],
  en: ['', 'ə', 'n'], in: ['', 'i', 'n'], uen: ['u', 'ə', 'n'], vn: ['', 'v', 'n'],
  ang: ['', 'a', 'ng'], iang: ['i', 'a', 'ng'], uang: ['u', 'a', 'ng'],
  eng: ['', 'ə', 'ng'], ing: ['i', 'ə', 'ng'], ueng: ['u', 'ə', 'ng'],
  ong: ['', 'u', 'ng'], iong: ['i', 'u', 'ng'],
};

/** Erhua drops -i and -n, opens ian and üan, and gives i, ü and the vowels of zi and zhi a schwa. */
function withErhua(rime: Rime): Rime {
  const { nucleus, coda } = rime;
  const curled: Rime = {
    ...rime,
    coda: coda === 'i' || coda === 'n' ? '' : coda,
    rhotic: true,
  };
  if (nucleus === 'i' || nucleus === 'v')
    return { ...curled, medial: nucleus, nucleus: 'ə' };
  if (nucleus === '-iz' || nucleus === '-izh')
    return { ...curled, nucleus: 'ə' };
  if (nucleus === 'ê' && coda === 'n') return { ...curled, nucleus: 'a' };
  return curled;
}

export function rimeOf({ initial, final, tone, erhua }: SyllableParts): Rime {
  // bo, po, mo and fo have the glide of uo; èr is more open than ér and ěr.
  const glided = final === 'o' && /^[bpmf]$/.test(initial);
  const open = final === 'er' && tone === 4;
  const [medial, nucleus, coda] = PARTS[glided ? 'uo' : open ? 'a' : final];
  const rime = { medial, nucleus, coda, rhotic: final === 'er' };
  return erhua ? withErhua(rime) : rime;
}

export const firstSound = (rime: Rime): Nucleus => rime.medial || rime.nucleus;

export const LAST_SOUNDS = [...NUCLEI, 'n', 'ng', 'r'] as const;

export const lastSound = (rime: Rime): (typeof LAST_SOUNDS)[number] =>
  rime.rhotic ? 'r' : rime.coda || rime.nucleus;
