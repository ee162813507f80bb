import { twinOf, type Contrast } from 'core/pinyin/contrasts';
import { SPELLINGS } from 'core/pinyin/inventory';
import { toneOf, type Syllable } from 'core/pinyin/syllable';
import { TONED_SYLLABLES } from 'tools/voice/tonedSyllables';
import { knows, listenTo, type Recogniser } from './recogniser';
import type { Utterance } from './utterances';

/**
 * One trial for each syllable that bears a contrast: is the true reading preferred to the one
 * with that syllable's twin? Trials go both ways (r → l and l → r), so that a bias wins nothing.
 */
export function contrastTrials(
  recogniser: Recogniser,
  utterances: readonly Utterance[],
  contrast: Contrast,
): boolean[] {
  const backwards = new Map(
    TONED_SYLLABLES.map(syllable => [twinOf(syllable, contrast), syllable]),
  );
  return utterances.flatMap(utterance => {
    const { spoken } = utterance;
    const match = listenTo(recogniser, utterance);
    return spoken.flatMap((syllable, index) => {
      const twin = twinOf(syllable, contrast) ?? backwards.get(syllable);
      if (!twin) return [];
      const rival = spoken.with(index, twin);
      if (!knows(recogniser, spoken) || !knows(recogniser, rival)) return [];
      return match(spoken).score > match(rival).score;
    });
  });
}

/** Which of all the language's syllables, in the right tone, a lone syllable is taken for. */
export function identify(
  recogniser: Recogniser,
  utterance: Utterance,
): Syllable {
  const match = listenTo(recogniser, utterance);
  const tone = toneOf(utterance.spoken.join());
  return SPELLINGS.map(spelling => `${spelling}${tone}`)
    .map(syllable => ({ syllable, score: match([syllable]).score }))
    .reduce((best, next) => (next.score > best.score ? next : best)).syllable;
}
