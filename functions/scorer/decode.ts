import { SECTIONS } from 'core/exam/sections';
import type { SectionIndex } from 'core/exam/types';
import {
  ADTS,
  BufferSource,
  Input,
  MATROSKA,
  MP4,
  OGG,
  WAVE,
  WEBM,
} from 'mediabunny';
import { chunksOf, type AudioChunk } from './codecs';
import { RecordingError } from './recordingError';
import { concatenate, SAMPLE_RATE, toModelRate } from './samples';

const FORMATS = [MP4, WEBM, MATROSKA, WAVE, OGG, ADTS];
/** A recorder takes a moment to stop. */
const SPARE_SECONDS = 5;
const LOWEST_RATE = 8000;
const HIGHEST_RATE = 96_000;

function toMono({ channelData }: AudioChunk): Float32Array {
  const mono = new Float32Array(channelData[0]?.length ?? 0);
  for (const channel of channelData)
    for (let index = 0; index < mono.length; index++) {
      // Floating-point audio can hold any number, NaN included.
      const sample = Math.max(-1, Math.min(1, channel[index] || 0));
      mono[index] = (mono[index] ?? 0) + sample / channelData.length;
    }
  return mono;
}

/** Counts what is decoded, since a header can understate the length. Throws on anything unreadable. */
async function decodeFile(
  bytes: Uint8Array,
  maxSeconds: number,
): Promise<Float32Array | 'too-long'> {
  const input = new Input({
    source: new BufferSource(bytes),
    formats: FORMATS,
  });
  const track = await input.getPrimaryAudioTrack();
  if (!track) throw new Error('No audio track');
  const parts: Float32Array[] = [];
  let rate = SAMPLE_RATE;
  let length = 0;
  for await (const chunk of await chunksOf(track)) {
    const mono = toMono(chunk);
    if (mono.length === 0) continue;
    rate = chunk.sampleRate;
    if (rate < LOWEST_RATE || rate > HIGHEST_RATE)
      throw new Error('Unusable sample rate');
    length += mono.length;
    if (length > maxSeconds * rate) return 'too-long';
    parts.push(mono);
  }
  return toModelRate(concatenate(parts), rate);
}

/** A section's files as mono samples at the model's rate. */
export async function decodeSection(
  section: SectionIndex,
  files: readonly Uint8Array[],
): Promise<Float32Array[]> {
  const { limitSec } = SECTIONS[section];
  const decoded: Float32Array[] = [];
  let secondsLeft = limitSec + SPARE_SECONDS;
  for (const bytes of files) {
    const samples = await decodeFile(bytes, secondsLeft).catch(() => {
      throw new RecordingError(
        'bad-audio',
        `A recording of section ${section} is damaged, or is not AAC, Opus or WAV at 8 to 96 kHz.`,
      );
    });
    if (samples === 'too-long')
      throw new RecordingError(
        'audio-too-long',
        `The audio of section ${section} is longer than its ${limitSec} seconds.`,
      );
    secondsLeft -= samples.length / SAMPLE_RATE;
    decoded.push(samples);
  }
  return decoded;
}
