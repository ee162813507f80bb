import type { PaperItem } from 'core/exam/types';
import { parseSyllable, type Syllable } from 'core/pinyin/syllable';
import { align, type Utterance } from './align';
import type { FileSpan, Hearing } from './listen';
import { mean } from './numbers';
import { weighRivals, type Rival } from './rivals';
import { scriptOf, type Place, type ReadSection } from './script';

/** Past this misfit an utterance is no attempt at its syllable. */
const UNLIKE = 0.55;
/** A run of this many syllables that misfits this much on average is some other text. */
const OFF_TEXT = { run: 8, misfit: 0.42 };
/** No character has more readings that differ beyond the tone. It bounds the search. */
const MAX_CHAINS = 6;

/** The reading of one syllable that counts. */
export interface Attempt {
  place: Place;
  span: FileSpan;
  /** The accepted reading that it comes nearest to. */
  meant: Syllable;
  rivals: Rival[];
}

/** How a section was read. */
export interface Reading {
  section: ReadSection;
  script: readonly Place[];
  /** In the script's order. A syllable that was skipped has none. */
  attempts: Attempt[];
  addedSyllables: number;
  timesBack: number;
  seconds: number;
}

function chainsOf({ accepted }: Place, { inventory }: Hearing): number[][] {
  const chains = accepted
    .map(parseSyllable)
    .flatMap(parts => [parts, { ...parts, erhua: false }])
    .map(parts => inventory.statesOf(parts));
  return [
    ...new Map(chains.map(chain => [chain.join(), chain])).values(),
  ].slice(0, MAX_CHAINS);
}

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
  const run = Math.min(OFF_TEXT.run, utterances.length);
  const fitsFrom = (first: number): boolean => {
    const start = Math.max(0, Math.min(first, utterances.length - run));
    return mean(strain.slice(start, start + run)) < OFF_TEXT.misfit;
  };
  return utterances.filter(
    (_, index) => fitsFrom(index) || fitsFrom(index - run + 1),
  );
}

/** The last try at each syllable counts. An aside that was lined up with one already read does not. */
function lastTries(utterances: readonly Utterance[]): Pick<
  Reading,
  'addedSyllables' | 'timesBack'
> & {
  tries: Utterance[];
} {
  const tries = new Map<number, Utterance>();
  const counts = { addedSyllables: 0, timesBack: 0 };
  let lastPlace = -1;
  let asides = 0;
  for (const utterance of utterances) {
    const { place, isAdded, misfit } = utterance;
    if (isAdded || (tries.has(place) && misfit > UNLIKE)) {
      asides++;
      continue;
    }
    // Words before the first syllable and after the last, such as a title, are free.
    if (tries.size > 0) counts.addedSyllables += asides;
    if (place <= lastPlace) counts.timesBack++;
    tries.set(place, utterance);
    [lastPlace, asides] = [place, 0];
  }
  return { ...counts, tries: [...tries.values()] };
}

/** Finds where each syllable of a section was read, and what it sounded like. */
export async function follow(
  section: ReadSection,
  items: readonly PaperItem[],
  hearing: Hearing,
): Promise<Reading> {
  const script = scriptOf(section, items);
  const { syllables, misfit, seconds } = hearing;
  const text = script.map(place => chainsOf(place, hearing));
  const syllableSteps = mean(syllables.map(({ start, end }) => end - start));
  const utterances =
    syllables.length > 0 ? align(text, misfit, syllableSteps) : [];
  const { tries, ...counts } = lastTries(onText(utterances));
  const judged = new Map(
    (await hearing.judge(tries)).map(spoken => [spoken.place, spoken]),
  );
  const attempts = script.flatMap(place => {
    const spoken = judged.get(place.index);
    return spoken
      ? {
          place,
          span: hearing.locate(spoken),
          ...weighRivals(place, spoken.likelihood),
        }
      : [];
  });
  return { section, script, attempts, seconds, ...counts };
}
