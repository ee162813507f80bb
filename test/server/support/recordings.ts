import type { Paper, PaperItem } from 'core/exam/types';
import { concatenate } from 'functions/scorer/samples';
import { SAMPLE_RATE } from 'tools/voice/format';
import { speakWord } from 'tools/voice/speak';
import { encodeWav } from './wav';

const ITEMS_READ = 6;
const LOWEST_RATE = 8000;

function readAloud(items: PaperItem[]): Uint8Array {
  const pause = new Float32Array(SAMPLE_RATE / 2);
  const parts = items
    .slice(0, ITEMS_READ)
    .flatMap(({ spoken }) => [speakWord(spoken), pause]);
  return encodeWav(concatenate([pause, ...parts]), SAMPLE_RATE);
}

/** The four recordings of a candidate who stops after a few items of each section. */
export const shortReading = ({
  characters,
  words,
  passage,
}: Paper): Uint8Array[][] =>
  [characters, words, passage.clauses, passage.clauses].map(items => [
    readAloud(items),
  ]);

export const silence = (seconds: number): Uint8Array =>
  encodeWav(new Float32Array(seconds * LOWEST_RATE), LOWEST_RATE);
