import { pinyin } from 'pinyin-pro';
import type { Syllable } from 'core/pinyin/syllable';
import { readNumbered } from './cedict';

/** A text's likeliest reading, in dictionary tones. */
export const usualReading = (text: string): Syllable[] =>
  readNumbered(pinyin(text, { toneType: 'num', toneSandhi: false }));
