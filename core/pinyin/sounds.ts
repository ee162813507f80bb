// prettier-ignore
export const INITIALS = [
  'b', 'p', 'm', 'f', 'd', 't', 'n', 'l', 'g', 'k', 'h',
  'j', 'q', 'x', 'zh', 'ch', 'sh', 'r', 'z', 'c', 's',
] as const;

/** The test's 39 finals in full form. `-iz` is the vowel of zi, `-izh` that of zhi. */
// prettier-ignore
export const FINALS = [
  'a', 'o', 'e', 'ê', 'i', 'u', 'v', '-iz', '-izh', 'er',
  'ai', 'ei', 'ao', 'ou', 'ia', 'ie', 'ua', 'uo', 've', 'iao', 'iou', 'uai', 'uei',
  'an', 'en', 'in', 'vn', 'ian', 'uan', 'uen', 'van',
  'ang', 'eng', 'ing', 'ong', 'iang', 'uang', 'ueng', 'iong',
] as const;

export const FULL_TONES = [1, 2, 3, 4] as const;
export const NEUTRAL_TONE = 5;

/** The empty string is the zero initial, as in yú and ān. */
export type Initial = (typeof INITIALS)[number] | '';
/** `io` stands outside the test's table and occurs only in yo. */
export type Final = (typeof FINALS)[number] | 'io';
export type Tone = (typeof FULL_TONES)[number] | typeof NEUTRAL_TONE;
