export const FONTS = {
  interface: 'Plus Jakarta Sans',
  /** For what is read aloud, and for all pinyin: the interface font lacks the third-tone letters. */
  study: 'LXGW WenKai',
} as const;

export const TYPE_SCALE = {
  display: { fontSize: 34, lineHeight: 42, fontWeight: '700' },
  title: { fontSize: 26, lineHeight: 34, fontWeight: '700' },
  figure: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 25, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 23, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 21, fontWeight: '400' },
  note: { fontSize: 13, lineHeight: 19, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  fine: { fontSize: 12, lineHeight: 17, fontWeight: '400' },
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;
