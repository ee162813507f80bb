import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { SECTIONS } from 'core/exam/sections';
import { isSyllable, type Syllable } from 'core/pinyin/syllable';
import { seededRandom, shuffled, type Random } from 'core/random';
import { concatenate, SAMPLE_RATE } from 'functions/scorer/samples';
import type { ReadSection } from 'functions/scorer/script';
import * as v from 'valibot';

const SECTION_OF_KIND = { syllable: 1, word: 2, sentence: 3 } as const;
const SYLLABLES_PER_TAKE = { 1: 100, 2: 100, 3: 400 };
const PAUSE_SECONDS = { least: 0.25, most: 0.6 };
/** White noise about 45 dB below the speech, whose clips are normalised. */
const NOISE_PEAK = 0.002;
const RAW_AUDIO = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '1'];
const PHONE_AAC = [
  '-c:a',
  'aac',
  '-b:a',
  '32k',
  '-f',
  'mp4',
  '-movflags',
  'empty_moov',
];

const seconds = v.pipe(v.string(), v.decimal(), v.transform(Number));
const syllables = v.pipe(
  v.string(),
  v.transform(text => text.split(' ')),
);
const clipSchema = v.object({
  file: v.string(),
  start: seconds,
  duration: seconds,
  speaker: v.string(),
  split: v.string(),
  pinyin: syllables,
  pinyin_dictionary: syllables,
  kind: v.picklist(['syllable', 'word', 'sentence']),
});

type Clip = v.InferOutput<typeof clipSchema>;

/** One speaker's clips, joined into a recording the size of a section. */
export interface Take {
  speaker: string;
  section: ReadSection;
  /** For each clip, what was said and what the dictionary gives. */
  items: { said: Syllable[]; dictionary: Syllable[] }[];
  aac: Uint8Array;
}

function ffmpeg(parameters: string[], input?: Uint8Array): Buffer {
  try {
    return execFileSync('ffmpeg', ['-v', 'error', ...parameters, '-'], {
      input,
      maxBuffer: Infinity,
      stdio: 'pipe',
    });
  } catch (error) {
    const { stderr } = error as { stderr?: Buffer };
    throw new Error(
      stderr?.toString().trim() ?? 'This command needs ffmpeg on the PATH.',
    );
  }
}

export function readManifest(folder: string): Clip[] {
  const text = readFileSync(path.join(folder, 'manifest.tsv'), 'utf8');
  const [columns = [], ...rows] = text
    .trim()
    .split(/\r?\n/)
    .map(line => line.split('\t'));
  return rows.map((cells, index) => {
    const row = Object.fromEntries(
      columns.map((column, at) => [column, cells[at]]),
    );
    const { success, output, issues } = v.safeParse(clipSchema, row);
    if (success) return output;
    throw new Error(
      `Line ${index + 2} of manifest.tsv has no valid ${v.getDotPath(issues[0]) ?? 'row'}.`,
    );
  });
}

/** Deals clips into takes that keep to the section's syllables and time. */
function dealClips(clips: readonly Clip[], section: ReadSection): Clip[][] {
  const takes: Clip[][] = [];
  let room = { syllables: 0, seconds: 0 };
  for (const clip of clips) {
    const length = clip.duration + PAUSE_SECONDS.most;
    if (clip.pinyin.length > room.syllables || length > room.seconds) {
      takes.push([]);
      room = {
        syllables: SYLLABLES_PER_TAKE[section],
        seconds: SECTIONS[section].limitSec,
      };
    }
    takes.at(-1)?.push(clip);
    room.syllables -= clip.pinyin.length;
    room.seconds -= length;
  }
  return takes;
}

function clipReader(folder: string): (clip: Clip) => Float32Array {
  const decoded: Record<string, Float32Array> = {};
  return ({ file, start, duration }) => {
    const samples = (decoded[file] ??= new Float32Array(
      new Uint8Array(ffmpeg(['-i', path.join(folder, file), ...RAW_AUDIO]))
        .buffer,
    ));
    return samples.subarray(
      start * SAMPLE_RATE,
      (start + duration) * SAMPLE_RATE,
    );
  };
}

export function recordOnPhone(
  clips: readonly Float32Array[],
  random: Random,
): Uint8Array {
  const { least, most } = PAUSE_SECONDS;
  const pause = (): Float32Array =>
    new Float32Array((least + random() * (most - least)) * SAMPLE_RATE);
  const samples = concatenate(
    clips.flatMap(clip => [pause(), clip]).concat(pause()),
  ).map(sample => sample + (2 * random() - 1) * NOISE_PEAK);
  return ffmpeg(
    [...RAW_AUDIO, '-i', '-', ...PHONE_AAC],
    new Uint8Array(samples.buffer),
  );
}

/** Every clip of a speech folder that the model was not trained on, as a phone would send it. */
export function* takesOf(folder: string): Generator<Take> {
  const clips = readManifest(folder).filter(
    ({ split, pinyin }) => split !== 'train' && pinyin.every(isSyllable),
  );
  if (clips.length === 0)
    throw new Error('manifest.tsv has no clips outside the train split.');
  const random = seededRandom(1);
  for (const speaker of new Set(clips.map(clip => clip.speaker))) {
    const readClip = clipReader(folder);
    for (const [kind, section] of Object.entries(SECTION_OF_KIND)) {
      const own = clips.filter(
        clip => clip.speaker === speaker && clip.kind === kind,
      );
      for (const take of dealClips(shuffled(own, random), section))
        yield {
          speaker,
          section,
          items: take.map(clip => ({
            said: clip.pinyin,
            dictionary: clip.pinyin_dictionary,
          })),
          aac: recordOnPhone(take.map(readClip), random),
        };
    }
  }
}
