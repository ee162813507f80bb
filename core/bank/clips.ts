import type { Syllable } from 'core/pinyin/syllable';
import type { Bank, Clip, Item } from './types';

/** Homophones share a clip. A name ends in a digit, so it is never a Java keyword. */
export const clipName = (spoken: readonly Syllable[]): string =>
  spoken.join('_');

export const modelClip = (bank: Bank, item: Item): Clip =>
  item.category === 'passage' ? item.audio.clip : bank.clipFor(item.spoken);
