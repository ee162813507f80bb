import type { PaperItem } from 'core/exam/types';
import { parseSyllable, type Syllable } from 'core/pinyin/syllable';
import { align } from './align';
import type { FileSpan, Hearing } from './listen';
import { mean } from './numbers';
import { weighRivals, type Rival } from './rivals';
import { scriptOf, type Place, type ReadSection } from './script';
import { triesThatCount, type Stumbles } from './tries';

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
export interface Reading extends Stumbles {
  section: ReadSection;
  script: readonly Place[];
  /** In the script's order. A syllable that was skipped has none. */
  attempts: Attempt[];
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
  const { tries, ...counts } = triesThatCount(utterances, syllableSteps);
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
