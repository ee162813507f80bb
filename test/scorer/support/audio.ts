import type { PaperItem } from 'core/exam/types';
import { seededRandom } from 'core/random';
import { concatenate } from 'functions/scorer/samples';
import { encodeWav } from 'test/server/support/wav';
import { SAMPLE_RATE } from 'tools/voice/format';
import { speakPassage } from 'tools/voice/passage';
import { speakWord } from 'tools/voice/speak';

const LONGEST_WORD = 4;
const spokenBefore: Record<string, Float32Array> = {};

const sound = (seconds: number, at: (time: number) => number) =>
  Float32Array.from({ length: seconds * SAMPLE_RATE }, (_, index) =>
    at(index / SAMPLE_RATE),
  );

export const silence = (seconds: number) =>
  new Float32Array(seconds * SAMPLE_RATE);

export const tone = (seconds: number, hertz: number) =>
  sound(seconds, time => 0.3 * Math.sin(2 * Math.PI * hertz * time));

export function noise(seconds: number, decay = 0) {
  const random = seededRandom(1);
  return sound(seconds, time => (random() - 0.5) * Math.exp(-decay * time));
}

export const cough = () =>
  concatenate([noise(0.3, 10), noise(0.4, 10), silence(0.3)]);

/** A tune through closed lips, three notes a second. */
export function humming(seconds: number) {
  let phase = 0;
  return sound(seconds, time => {
    phase +=
      (2 * Math.PI * (170 + 25 * ((Math.floor(3 * time) * 3) % 5))) /
      SAMPLE_RATE;
    const voice =
      Math.sin(phase) + Math.sin(2 * phase) / 3 + Math.sin(5 * phase) / 20;
    return 0.3 * voice * Math.abs(Math.sin(3 * Math.PI * time));
  });
}

/** Our own voice saying a syllable, a word or a clause, and a short pause. */
export function say(pinyin: string) {
  const spoken = pinyin.split(' ');
  return (spokenBefore[pinyin] ??= concatenate([
    spoken.length > LONGEST_WORD
      ? speakPassage([[{ spoken, pause: 'comma' }]]).samples
      : speakWord(spoken),
    silence(0.25),
  ]));
}

export const read = (items: readonly PaperItem[]) =>
  items.map(({ spoken }) => say(spoken.join(' ')));

export const wav = (parts: readonly Float32Array[]) =>
  encodeWav(concatenate(parts), SAMPLE_RATE);
