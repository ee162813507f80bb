import { addDays, daysFrom, type Day } from 'core/calendar/day';
import { CONTRASTS, type Contrast } from 'core/pinyin/contrasts';
import { todayOf, type Context } from 'core/plan/learner';
import { addTallies, type Tallies } from 'core/plan/tallies';

/** A contrast is weak once its misses pass what slips explain: two, and one look in eight. */
const SLIPS = { atFirst: 2, perLook: 1 / 8 };

/** A week with fewer looks at a contrast than this says nothing about it. */
const LEAST_SEEN_IN_WEEK = 3;

export interface WeakSound {
  contrast: Contrast;
  /** From 0 to 1, at the first look at a card. */
  missRate: number;
}

/** The contrasts that first ratings or a mock exam have shown to be weak, the weakest first. */
export const weakSounds = (tallies: Tallies): WeakSound[] =>
  CONTRASTS.flatMap(contrast => {
    const { seen, missed } = tallies[contrast] ?? { seen: 0, missed: 0 };
    return missed >= SLIPS.atFirst + SLIPS.perLook * seen
      ? { contrast, missRate: missed / seen }
      : [];
  }).sort((first, second) => second.missRate - first.missRate);

export interface WeakSoundTrend extends WeakSound {
  /** Oldest first, the last ending today. The rate covers reviews too, so it falls as the sound is learnt. */
  weeks: { lastDay: Day; missRate: number | null }[];
}

export function weakSoundTrends(
  context: Context,
  weekCount: number,
): WeakSoundTrend[] {
  const { days, contrasts } = context.learner;
  const weeks = Array.from({ length: weekCount }, (_, index) => {
    const lastDay = addDays(todayOf(context), 7 * (index + 1 - weekCount));
    const dayTallies = daysFrom(addDays(lastDay, -6), 7).map(
      date => days.get(date)?.contrasts ?? {},
    );
    return { lastDay, tallies: dayTallies.reduce(addTallies) };
  });
  return weakSounds(contrasts).map(sound => ({
    ...sound,
    weeks: weeks.map(({ lastDay, tallies }) => {
      const tally = tallies[sound.contrast];
      return {
        lastDay,
        missRate:
          tally && tally.seen >= LEAST_SEEN_IN_WEEK
            ? tally.missed / tally.seen
            : null,
      };
    }),
  }));
}
