import type { PaperItem } from 'core/exam/types';
import { parseSyllable, type Syllable } from 'core/pinyin/syllable';
import { align, type Utterance } from './align';
import type { FileSpan, Hearing } from './listen';
import { mean } from './numbers';
import { getContrastRivals, weighRivals, type Rival } from './rivals';
import { scriptOf, type Place, type ReadSection } from './script';
import { triesThatCount, type Stumbles } from './tries';

/** Bounds the search, however many readings a paper lists. */
const MAX_CHAINS = 6;
/** A syllable's ending dies away into the pause after it, so this much of the pause is judged too. */
const TAIL_STEPS = 5;
/** A beep can resemble one of a section's syllables by chance, so a reading takes this many. */
const FEWEST_SYLLABLES = 3;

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

/** Regional slips align as well as the right reading, so a heavy accent is still on the text. */
function chainsOf(
  { accepted, expected }: Place,
  { inventory }: Hearing,
): number[][] {
  const rivals = getContrastRivals(expected).map(({ syllable }) => syllable);
  const chains = [...accepted, ...rivals].map(syllable =>
    inventory.statesOf(parseSyllable(syllable)),
  );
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
  if (tries.length < Math.min(FEWEST_SYLLABLES, script.length / 2))
    return { section, script, attempts: [], seconds, ...counts };
  const withTail = (utterance: Utterance): Utterance => {
    const next = utterances.find(({ start }) => start >= utterance.end);
    return {
      ...utterance,
      end: Math.min(
        utterance.end + TAIL_STEPS,
        next?.start ?? misfit.steps.length,
      ),
    };
  };
  const judged = new Map(
    (await hearing.judge(tries.map(withTail))).map(spoken => [
      spoken.place,
      spoken,
    ]),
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
