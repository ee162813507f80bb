import { CONTRASTS, type Contrast } from 'core/pinyin/contrasts';
import { parseSyllable, type Syllable } from 'core/pinyin/syllable';
import type { Reading } from './follow';
import { best, sum } from './numbers';
import type { Rival } from './rivals';

/** How often a standard speaker seems to slip, through the model's errors and her own. */
const CHANCE_RATE = 0.06;
const HABIT_RATES = [0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9];
/** No one syllable can weigh more than this, so a habit takes several. */
const MAX_GAIN = 3;
/** The log odds by which a habit must explain the exam better than chance does. */
const PROOF = 4.5;
const THIN_DATA_DISCOUNT = 5;

/** One direction of a contrast that a speaker keeps losing, such as zh said as z. */
interface Habit {
  contrast: Contrast;
  evidence: number;
}

export type Habits = ReadonlyMap<string, Habit>;

/** Names a contrast and its direction, since most who say z for zh never say zh for z. */
export function slipKey(
  meant: Syllable,
  { syllable, contrast }: Rival,
): string {
  const sounds = (text: Syllable): string =>
    Object.values(parseSyllable(text)).join(' ');
  return `${contrast ?? ''} ${sounds(meant) < sounds(syllable) ? '<' : '>'}`;
}

/** The corpus has little erhua and doubtful neutral tones, so their gains are discounted. */
export const habitGain = ({ kind, gain }: Rival): number =>
  kind === 'erhua' || kind === 'neutral' ? gain - THIN_DATA_DISCOUNT : gain;

function evidenceOfHabit(gains: readonly number[]): number {
  const ratios = gains.map(gain => Math.exp(Math.min(gain, MAX_GAIN)));
  const fit = (rate: number): number =>
    sum(ratios.map(ratio => Math.log(1 - rate + rate * ratio)));
  return fit(best(HABIT_RATES, fit) ?? CHANCE_RATE) - fit(CHANCE_RATE);
}

/** Pools every syllable that tests a contrast, flagged or not. */
export function findHabits(readings: readonly Reading[]): Habits {
  const slips = new Map<string, { contrast: Contrast; gains: number[] }>();
  for (const { meant, rivals } of readings.flatMap(({ attempts }) => attempts))
    for (const rival of rivals) {
      if (!rival.contrast) continue;
      const key = slipKey(meant, rival);
      const slip = slips.get(key) ?? { contrast: rival.contrast, gains: [] };
      slip.gains.push(habitGain(rival));
      slips.set(key, slip);
    }
  const habits = new Map<string, Habit>();
  for (const [key, { contrast, gains }] of slips) {
    const evidence = evidenceOfHabit(gains);
    if (evidence > PROOF) habits.set(key, { contrast, evidence });
  }
  return habits;
}

export const weakContrasts = (habits: Habits): Contrast[] =>
  CONTRASTS.filter(contrast =>
    [...habits.values()].some(habit => habit.contrast === contrast),
  );
