import type { Contrast } from 'core/pinyin/contrasts';

/** Where a learner grew up. These names are saved with the plan. */
export const REGIONS = [
  'hunan',
  'sichuanChongqing',
  'hubeiJiangxi',
  'jiangsuZhejiang',
  'fujian',
  'guangdong',
  'guangxi',
  'northeast',
  'shandong',
  'northwestShanxi',
] as const;

export type Region = (typeof REGIONS)[number];

const RETROFLEXES = ['z/zh', 'c/ch', 's/sh'] as const;
const NASAL_ENDINGS = ['in/ing', 'en/eng'] as const;

/** The contrasts that speakers from each region typically lose. */
export const TYPICAL_CONTRASTS: Record<Region, readonly Contrast[]> = {
  hunan: ['n/l', 'f/h', ...RETROFLEXES, 'r/l', ...NASAL_ENDINGS],
  sichuanChongqing: ['n/l', 'f/h', ...RETROFLEXES, 'erhua'],
  hubeiJiangxi: ['r/l', ...RETROFLEXES, ...NASAL_ENDINGS],
  jiangsuZhejiang: [...NASAL_ENDINGS, ...RETROFLEXES, 'r/l'],
  fujian: ['f/h', 'n/l', 'ü/i'],
  guangdong: ['n/l', ...RETROFLEXES, ...NASAL_ENDINGS, 'erhua'],
  guangxi: ['aspiration', 'r/l'],
  northeast: [...RETROFLEXES, 'r/l', 'o/e', 'tone1/4'],
  shandong: ['o/e'],
  northwestShanxi: [...NASAL_ENDINGS, 'an/ang'],
};
