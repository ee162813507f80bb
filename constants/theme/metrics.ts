export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export type Space = keyof typeof SPACE;

export const RADIUS = {
  input: 12,
  card: 14,
  button: 20,
  sheet: 24,
  pill: 999,
} as const;

/** The least width and height of anything that can be tapped. */
export const TARGET = 44;
export const MAIN_BUTTON_HEIGHT = 52;
