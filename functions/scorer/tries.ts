import type { Utterance } from './align';
import { mean } from './numbers';

/** Past this misfit an utterance is no attempt at its syllable. */
const UNLIKE = 0.55;
/** Below this share of the usual length, an unlike utterance is only a trace of its neighbours. */
const SLIVER = 0.35;
const RUN_SYLLABLES = 10;
/** The most that a reading of the right text misfits on average. */
const ON_TEXT = { recording: 0.42, betterHalf: 0.1, run: 0.25 };

export interface Stumbles {
  addedSyllables: number;
  timesBack: number;
}

const meanOfBetterHalf = (misfits: readonly number[]): number =>
  mean(
    misfits
      .toSorted((first, second) => first - second)
      .slice(0, Math.ceil(misfits.length / 2)),
  );

/**
 * Alignment always finds some path, and can pick chance likenesses out of any speech by jumping about.
 * So a syllable counts only as part of a run that fits, where a jump is as bad as a misreading.
 */
function onText(utterances: readonly Utterance[]): Utterance[] {
  const strain = utterances.map(({ place, misfit }, index) => {
    const previous = utterances[index - 1];
    const due = previous ? previous.place + Number(!previous.isAdded) : 0;
    return misfit + (place === due ? 0 : UNLIKE);
  });
  const isOnText =
    mean(strain) < ON_TEXT.recording ||
    meanOfBetterHalf(strain) < ON_TEXT.betterHalf;
  // A run may be half misread, unless the recording as a whole is of something else.
  const average = isOnText ? meanOfBetterHalf : mean;
  const run = Math.min(RUN_SYLLABLES, utterances.length);
  const fitsFrom = (first: number): boolean => {
    const start = Math.max(0, Math.min(first, utterances.length - run));
    return average(strain.slice(start, start + run)) < ON_TEXT.run;
  };
  return utterances.filter(
    (_, index) => fitsFrom(index) || fitsFrom(index - run + 1),
  );
}

/** A second reading leads back to where the reader broke off. Any other echo of the text is an aside. */
function markAsides(utterances: readonly Utterance[]): Utterance[] {
  const read = new Set<number>();
  let echoes: Utterance[] = [];
  let brokeOffAt = -1;
  const counted = new Set<Utterance>();
  for (const utterance of utterances.filter(({ isAdded }) => !isAdded)) {
    const { place } = utterance;
    if (!read.has(place)) {
      read.add(place);
      counted.add(utterance);
      [echoes, brokeOffAt] = [[], place];
      continue;
    }
    echoes =
      echoes.at(-1)?.place === place - 1 ? [...echoes, utterance] : [utterance];
    if (
      place === brokeOffAt &&
      mean(echoes.map(({ misfit }) => misfit)) < UNLIKE
    )
      for (const echo of echoes) counted.add(echo);
  }
  return utterances.map(utterance => ({
    ...utterance,
    isAdded: !counted.has(utterance),
  }));
}

/** The last try at each syllable of the text. */
export function triesThatCount(
  utterances: readonly Utterance[],
  syllableSteps: number,
): Stumbles & { tries: Utterance[] } {
  const whole = utterances.filter(
    ({ start, end, misfit }) =>
      misfit < UNLIKE || end - start > SLIVER * syllableSteps,
  );
  const spoken = markAsides(onText(whole));
  const isRead = ({ isAdded }: Utterance): boolean => !isAdded;
  const read = spoken.filter(isRead);
  // Words before the first syllable and after the last, such as a title, are free.
  const within = spoken.slice(
    spoken.findIndex(isRead),
    spoken.findLastIndex(isRead) + 1,
  );
  return {
    tries: [
      ...new Map(read.map(utterance => [utterance.place, utterance])).values(),
    ],
    addedSyllables: within.length - read.length,
    timesBack: read.filter(
      ({ place }, index) => place <= (read[index - 1]?.place ?? -1),
    ).length,
  };
}
