import { loadBank } from 'core/bank/load';
import { CONTRASTS, twinOf } from 'core/pinyin/contrasts';
import { practiceReadings } from 'tools/content/phrases';
import type { Script } from './audioFolder';
import { TONED_SYLLABLES } from './tonedSyllables';

/** Everything that the app can ask the voice to say. */
export function appScript(): Script {
  const { initial, final, tone, mono, multi, passage } = loadBank().items;
  const sounds = [...initial, ...final, ...tone];
  const examples = sounds.flatMap(sound => sound.examples);
  const words = [...sounds, ...examples, ...mono, ...multi].map(
    ({ spoken }) => spoken,
  );

  // A syllable of a word or a passage is also played alone, beside its twin.
  const inUse = new Set([
    ...words.flat(),
    ...mono.flatMap(({ readings }) => readings),
    ...passage.flatMap(({ spoken }) => spoken),
  ]);
  const twins = [...inUse].flatMap(syllable =>
    CONTRASTS.flatMap(contrast => twinOf(syllable, contrast) ?? []),
  );
  const alone = new Set([...TONED_SYLLABLES, ...inUse, ...twins]);
  return {
    words: [...words, ...[...alone].map(syllable => [syllable])],
    passages: practiceReadings(),
  };
}
