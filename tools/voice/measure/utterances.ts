import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Syllable } from 'core/pinyin/syllable';
import type { Recording } from 'tools/voice/corpus';
import { SAMPLE_RATE } from 'tools/voice/format';
import { loudness } from 'tools/voice/loudness';
import { mp3Decoder, type Sound } from 'tools/voice/mp3';
import { cepstraOf } from './cepstra';
import { pitchTrack } from './pitchTrack';

export interface Utterance {
  spoken: readonly Syllable[];
  cepstra: Float32Array[];
  pitch: number[];
}

/** Every recording is cut to its sound, and then given the same silence to align to. */
const SILENT_SHARE = 0.02;
const PADDING = Math.round(0.05 * SAMPLE_RATE);

function readSamples(
  file: string,
  decodeMp3: (bytes: Uint8Array) => Sound,
): Float32Array {
  if (file.endsWith('.mp3')) {
    const { samples, sampleRate } = decodeMp3(readFileSync(file));
    if (sampleRate === SAMPLE_RATE) return samples;
  }
  // prettier-ignore
  const options = ['-v', 'error', '-i', file, '-ac', '1', '-ar', `${SAMPLE_RATE}`, '-f', 'f32le', '-'];
  const bytes = execFileSync('ffmpeg', options, { maxBuffer: Infinity });
  return new Float32Array(new Uint8Array(bytes).buffer);
}

function trimmed(samples: Float32Array): Float32Array {
  const quietest = SILENT_SHARE * loudness(samples);
  const isHeard = (sample: number): boolean => sample > quietest;
  return samples.subarray(
    samples.findIndex(isHeard),
    samples.findLastIndex(isHeard),
  );
}

function utteranceOf(
  { spoken, span }: Recording,
  whole: Float32Array,
): Utterance {
  const samples = trimmed(
    span
      ? whole.subarray(
          span.start * SAMPLE_RATE,
          (span.start + span.duration) * SAMPLE_RATE,
        )
      : whole,
  );
  const padded = new Float32Array(samples.length + 2 * PADDING);
  padded.set(samples, PADDING);
  return { spoken, cepstra: cepstraOf(padded), pitch: pitchTrack(padded) };
}

export async function readUtterances(
  folder: string,
  recordings: readonly Recording[],
): Promise<Utterance[]> {
  const utterances: Utterance[] = [];
  const decodeMp3 = await mp3Decoder();
  let whole: Float32Array = new Float32Array();
  for (const [index, recording] of recordings.entries()) {
    if (recording.file !== recordings[index - 1]?.file)
      whole = readSamples(path.join(folder, recording.file), decodeMp3);
    utterances.push(utteranceOf(recording, whole));
  }
  return utterances;
}
