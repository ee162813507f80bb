/** Keeps a folder of clips in step with what the app needs, rendering only what changed. */
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';
import { clipName } from 'core/bank/clips';
import type { Syllable } from 'core/pinyin/syllable';
import { projectPath } from 'tools/shared/paths';
import { beep } from './beep';
import { fingerprint, voiceFingerprint } from './fingerprint';
import { encodeMp3 } from './mp3';
import { speakPassage, type Phrase } from './passage';
import { speakWord } from './speak';

export const AUDIO_FOLDER = projectPath('assets/audio');

export interface Script {
  words: readonly (readonly Syllable[])[];
  passages: readonly { clip: string; sentences: Phrase[][] }[];
}

interface Changes {
  rendered: string[];
  removed: string[];
}

interface Job {
  current: boolean;
  render: () => Float32Array;
}

/** Fingerprints of the voice and of each passage's phrases. A word's name already says all of it. */
const ManifestSchema = v.record(v.string(), v.string());
const TimingsSchema = v.record(
  v.string(),
  v.object({ durationMs: v.number(), sentenceStartsMs: v.array(v.number()) }),
);

export const clipPath = (name: string, folder = AUDIO_FOLDER): string =>
  path.join(folder, 'raw', `${name}.mp3`);

export const clipsIn = (folder: string): string[] =>
  readdirSync(path.join(folder, 'raw'))
    .filter(file => file.endsWith('.mp3'))
    .map(file => path.basename(file, '.mp3'));

const readTable = (file: string): unknown =>
  existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {};

function writeTable(file: string, table: object): void {
  const lines = Object.entries(table).map(
    ([key, value]) => `  "${key}": ${JSON.stringify(value)}`,
  );
  writeFileSync(file, `{\n${lines.join(',\n')}\n}\n`);
}

export async function updateAudio(
  folder: string,
  script: Script,
  onProgress?: (done: number, total: number) => void,
): Promise<Changes> {
  const manifestFile = path.join(folder, 'manifest.json');
  const timingsFile = path.join(folder, 'timings.json');
  const oldManifest = v.parse(ManifestSchema, readTable(manifestFile));
  const oldTimings = v.parse(TimingsSchema, readTable(timingsFile));
  const manifest: typeof oldManifest = { voice: await voiceFingerprint() };
  const timings: Partial<typeof oldTimings> = {};
  const sameVoice = manifest.voice === oldManifest.voice;

  const jobs = new Map<string, Job>([
    ['beep', { current: sameVoice, render: beep }],
  ]);
  for (const spoken of script.words)
    jobs.set(clipName(spoken), {
      current: sameVoice,
      render: () => speakWord(spoken),
    });
  for (const { clip, sentences } of script.passages) {
    manifest[clip] = fingerprint(JSON.stringify(sentences));
    timings[clip] = oldTimings[clip];
    jobs.set(clip, {
      current:
        sameVoice && clip in oldTimings && manifest[clip] === oldManifest[clip],
      render: () => {
        const { samples, ...timing } = speakPassage(sentences);
        timings[clip] = timing;
        return samples;
      },
    });
  }

  mkdirSync(path.join(folder, 'raw'), { recursive: true });
  const present = new Set(clipsIn(folder));
  const due = [...jobs].filter(
    ([name, { current }]) => !current || !present.has(name),
  );
  for (const [index, [name, { render }]] of due.entries()) {
    writeFileSync(clipPath(name, folder), await encodeMp3(render()));
    onProgress?.(index + 1, due.length);
  }
  const removed = [...present].filter(name => !jobs.has(name));
  for (const name of removed) rmSync(clipPath(name, folder));
  writeTable(timingsFile, timings);
  writeTable(manifestFile, manifest);
  return { rendered: due.map(([name]) => name), removed };
}
