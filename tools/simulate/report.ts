import type { StudyBank } from 'core/plan/learner';
import type { Random } from 'core/random';
import { drawCandidates, type Population } from './candidates';
import { AMBITIONS, extendAfterWeek } from './deadlines';
import {
  learningTrial,
  perMinuteRatio,
  type Trial,
  type Yield,
} from './learning';
import { meanOf, sumOf } from './sums';

/**
 * The plan reaches five passages in a month and the listed order only one, and a passage counts as one item for ten
 * minutes' work. Leaving them out on both sides compares like with like.
 */
const withoutPassages = (bank: StudyBank): StudyBank => ({
  ...bank,
  items: { ...bank.items, passage: [] },
});

const ATTENTIVE: Population = {
  pattern: 'regional',
  noticing: [1, 0.5],
  skipsDays: true,
};
const DAILY: Population = {
  pattern: 'regional',
  noticing: [1, 0.5, 0.2],
  skipsDays: false,
};

/** The headline figure gets this many groups of candidates. */
const HEADLINE_GROUPS = 3;

/** Finding the least target that holds lives a course several times over, so only one candidate in this many does. */
const SEARCH_EVERY = 5;

interface Breaches {
  capBreaches: number;
}

interface Headline extends Breaches {
  perMinuteVsFsrs: number;
  perMinuteVsSm2: number;
  perMinuteVsFsrsGivenOurItems: number;
  yields: Record<'ours' | 'fsrs' | 'sm2', Yield>;
  weakSounds: Trial['weakSounds'];
}

function headline(bank: StudyBank, group: number, random: Random): Headline {
  const trial = learningTrial(
    withoutPassages(bank),
    drawCandidates(bank, ATTENTIVE, HEADLINE_GROUPS * group, random),
  );
  const yields = { ours: trial.ours, fsrs: trial.fsrs(), sm2: trial.sm2() };
  return {
    perMinuteVsFsrs: perMinuteRatio(yields.ours, yields.fsrs),
    perMinuteVsSm2: perMinuteRatio(yields.ours, yields.sm2),
    perMinuteVsFsrsGivenOurItems: perMinuteRatio(
      yields.ours,
      trial.fsrsGivenOurItems(),
    ),
    yields,
    weakSounds: trial.weakSounds,
    capBreaches: trial.capBreaches,
  };
}

interface Variations extends Breaches {
  perMinuteVsFsrsWhen: Record<
    | 'fifthNoticed'
    | 'anyContrast'
    | 'noPattern'
    | 'passages'
    | 'passagesAndNoPattern',
    number
  >;
}

function variations(
  bank: StudyBank,
  group: number,
  random: Random,
): Variations {
  let capBreaches = 0;
  const versusFsrs = (
    studied: StudyBank,
    traits: Partial<Population>,
  ): number => {
    const trial = learningTrial(
      studied,
      drawCandidates(bank, { ...ATTENTIVE, ...traits }, group, random),
    );
    capBreaches += trial.capBreaches;
    return perMinuteRatio(trial.ours, trial.fsrs());
  };
  const cards = withoutPassages(bank);
  const perMinuteVsFsrsWhen = {
    fifthNoticed: versusFsrs(cards, { noticing: [0.2] }),
    anyContrast: versusFsrs(cards, { pattern: 'anyContrast' }),
    noPattern: versusFsrs(cards, { pattern: 'none' }),
    passages: versusFsrs(bank, {}),
    passagesAndNoPattern: versusFsrs(bank, { pattern: 'none' }),
  };
  return { perMinuteVsFsrsWhen, capBreaches };
}

interface Deadlines extends Breaches {
  deadlineHoldRate: number;
  /** The mean distance of Extend's target from the least that would hold, as a share of that least. */
  deadlineExcess: number;
}

function deadlines(bank: StudyBank, group: number, random: Random): Deadlines {
  const extensions = AMBITIONS.flatMap(ambition =>
    drawCandidates(bank, DAILY, group, random).map(candidate =>
      extendAfterWeek(bank, candidate, ambition),
    ),
  );
  const searched = extensions.filter((_, index) => index % SEARCH_EVERY === 0);
  return {
    deadlineHoldRate: meanOf(extensions, ({ held }) => Number(held)),
    deadlineExcess: meanOf(searched, extension =>
      Math.abs(extension.target / extension.leastTarget() - 1),
    ),
    capBreaches: sumOf(extensions, ({ capBreaches }) => capBreaches),
  };
}

/** The parts take about equally long, and each runs in a thread of its own. */
export const PARTS = { headline, variations, deadlines };

export type PartName = keyof typeof PARTS;

export interface Run {
  seed: number;
  /** The number of candidates in a group. */
  group: number;
}

export type Report = Headline & Variations & Deadlines;
