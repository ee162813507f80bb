const light = {
  page: '#F0F0F0',
  card: '#FFFFFF',
  track: '#F0F0F0',
  outline: '#E0E0E0',
  text: '#272755',
  muted: '#5C5C78',
  brand: '#0063F8',
  brandPressed: '#004FC6',
  onBrand: '#FFFFFF',
  link: '#1D4ED8',
  scrim: '#12121F99',
  blueInk: '#1D4ED8',
  blueSoft: '#E1EEFF',
  greenInk: '#047857',
  greenSoft: '#E1F9EF',
  amberInk: '#B45309',
  amberSoft: '#FFF1E7',
  pinkInk: '#BE185D',
  pinkSoft: '#FFEAF1',
  chartNew: '#0063F8',
  chartPlanned: '#A9CBFF',
  chartReview: '#34C08B',
  terminalBar: '#14489C',
  terminalInk: '#111111',
};

export type ColorToken = keyof typeof light;
export type Palette = Record<ColorToken, string>;

const dark: Palette = {
  ...light,
  page: '#12121F',
  card: '#1B1B2E',
  track: '#2A2A42',
  outline: '#3A3A57',
  text: '#F5F5FA',
  muted: '#9393AA',
  link: '#8FB4FF',
  scrim: '#000000B3',
  blueInk: '#8FB4FF',
  blueSoft: '#1A2747',
  greenInk: '#6EE7B7',
  greenSoft: '#112E28',
  amberInk: '#FCC27A',
  amberSoft: '#35261A',
  pinkInk: '#F9A8D4',
  pinkSoft: '#3A1C30',
  chartNew: '#4C8DFF',
  chartPlanned: '#2C4680',
  chartReview: '#2FA97B',
  terminalBar: '#16305E',
  terminalInk: '#F5F5FA',
};

export const PALETTES = { light, dark };

/** Sets a panel off from the cards that scroll under it: a hairline for dark, a shadow for light. */
export const PANEL_EDGE = '0 -1px 0 #9393AA33, 0 -2px 12px #12121F14';

export const TINTS = ['blue', 'green', 'amber', 'pink'] as const;
export type Tint = (typeof TINTS)[number];

export const inkOf = (tint: Tint): ColorToken => `${tint}Ink`;
export const groundOf = (tint: Tint): ColorToken => `${tint}Soft`;
