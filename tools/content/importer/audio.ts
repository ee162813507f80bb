import type { PassageAudio } from 'core/bank/types';
import type { PassageRecord } from 'core/passage/types';
import { phrasesOf } from 'tools/content/phrases';
import { encodeMp3 } from 'tools/voice/mp3';
import { speakPassage } from 'tools/voice/passage';
import { importedClipName, type AddClip } from './folder';
import { loadRecording } from './recordings';
import { findSentenceStarts } from './sentenceStarts';

export async function addSyntheticReading(
  addClip: AddClip,
  name: string,
  passage: PassageRecord,
): Promise<PassageAudio> {
  const { samples, ...timing } = speakPassage(phrasesOf(passage));
  await addClip(name, await encodeMp3(samples));
  return { clip: { name, synthetic: true }, ...timing };
}

const syllableCounts = (passage: PassageRecord): number[] =>
  phrasesOf(passage).map(
    phrases => phrases.flatMap(({ spoken }) => spoken).length,
  );

/** Takes in the human recording of a clip. Only a passage's has sentences. */
export async function addRecording(
  addClip: AddClip,
  replaced: string,
  file: string,
  passage: PassageRecord | undefined,
): Promise<PassageAudio> {
  try {
    const { mp3, sound } = await loadRecording(file);
    const name = importedClipName(replaced, mp3);
    await addClip(name, mp3);
    return {
      clip: { name, synthetic: false },
      durationMs: Math.round((1000 * sound.samples.length) / sound.sampleRate),
      sentenceStartsMs: passage
        ? findSentenceStarts(sound, syllableCounts(passage))
        : [],
    };
  } catch (error) {
    throw new Error(`${file}: ${(error as Error).message}.`);
  }
}
