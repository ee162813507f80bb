import type { Category } from 'core/bank/types';
import type { Level, Result } from 'core/schedule/reviewState';
import type { Tint } from './theme/palette';

/** Each category shows a sample of what it holds in place of an icon. */
export const CATEGORY_LOOKS: Record<Category, { sample: string; tint: Tint }> =
  {
    initial: { sample: 'zh', tint: 'blue' },
    final: { sample: 'ün', tint: 'green' },
    tone: { sample: 'ǎ', tint: 'amber' },
    mono: { sample: '字', tint: 'pink' },
    multi: { sample: '词', tint: 'green' },
    passage: { sample: '文', tint: 'blue' },
  };

export const RESULT_TINTS: Record<Result, Tint> = {
  knew: 'green',
  unsure: 'amber',
  forgot: 'pink',
  exam_miss: 'pink',
};

export const LEVEL_TINTS: Record<Level, Tint> = {
  learning: 'amber',
  solid: 'blue',
  mastered: 'green',
};

export const LEVELS = Object.keys(LEVEL_TINTS) as Level[];
