import { execFile } from 'node:child_process';
import { readFile, readdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { clipName } from 'core/bank/clips';
import type { Reading } from 'core/bank/types';
import { passageClipName } from 'core/passage/load';
import { readSyllable } from 'core/pinyin/marks';
import { loudness } from 'tools/voice/loudness';
import { decodeMp3, type Sound } from 'tools/voice/mp3';

const AUDIO_FILE = /^[^.].*\.(?:mp3|wav|m4a|aac|flac|ogg|opus|aiff?)$/i;
const PASSAGE_FILE =
  /^(?:(practice)|official|作品)?[\s_-]*(\d+)(?:$|[号\s._、-])/i;
const SILENT_LOUDNESS = 0.001;

/** For each way to name a word or character (its text, or its pinyin before or after sandhi), its clips. */
function clipsByName(readings: readonly Reading[]): Map<string, Set<string>> {
  const clips = new Map<string, Set<string>>();
  for (const { text, syllables, spoken } of readings)
    for (const name of [text, clipName(syllables)])
      clips.set(
        name,
        (clips.get(name) ?? new Set<string>()).add(clipName(spoken)),
      );
  for (const { spoken } of readings)
    clips.set(clipName(spoken), new Set([clipName(spoken)]));
  return clips;
}

function candidateClips(
  name: string,
  known: ReadonlyMap<string, Set<string>>,
): string[] {
  const [, practice, number] = PASSAGE_FILE.exec(name) ?? [];
  if (number)
    return [
      ...(known.get(
        passageClipName(practice ? 'practice' : 'official', Number(number)),
      ) ?? []),
    ];
  const typed = name.split(/[\s_-]+|(?<=\d)(?=\p{L})/u);
  const syllables = typed.flatMap(part => readSyllable(part) ?? []);
  if (syllables.length < typed.length) return [...(known.get(name) ?? [])];
  return syllables.length === 1
    ? syllables
    : [...(known.get(clipName(syllables)) ?? [])];
}

interface Recordings {
  /** The file that replaces each clip. */
  files: Map<string, string>;
  /** Audio files whose names match nothing. */
  unmatched: string[];
}

/** Matches the audio files of a folder, by name, with the clips of passages, words and syllables. */
export async function findRecordings(
  folder: string,
  passageClips: readonly string[],
  readings: readonly Reading[],
): Promise<Recordings> {
  const known = clipsByName(readings);
  for (const clip of passageClips) known.set(clip, new Set([clip]));
  const files = new Map<string, string>();
  const unmatched: string[] = [];
  for (const file of (await readdir(folder)).filter(name =>
    AUDIO_FILE.test(name),
  )) {
    const [clip, ...others] = candidateClips(
      path.parse(file).name.normalize('NFKC').trim(),
      known,
    );
    if (!clip) unmatched.push(file);
    else if (others.length > 0)
      throw new Error(
        `${file} could be ${[clip, ...others].join(' or ')}. Name it by its pinyin.`,
      );
    else if (files.has(clip))
      throw new Error(
        `${file} is a second recording of ${clip}. Keep one of them.`,
      );
    else files.set(clip, path.join(folder, file));
  }
  if (files.size === 0)
    throw new Error(
      `${folder} has no recording named as in 1.mp3, practice_1.mp3, 朋友.mp3 or ma1.mp3.`,
    );
  return { files, unmatched };
}

async function convertToMp3(file: string): Promise<Buffer> {
  const { stdout } = await promisify(execFile)(
    'ffmpeg',
    [
      '-nostdin',
      '-v',
      'error',
      '-i',
      file,
      '-vn',
      '-ac',
      '1',
      '-b:a',
      '64k',
      '-f',
      'mp3',
      '-',
    ],
    { encoding: 'buffer', maxBuffer: Infinity },
  ).catch(() => {
    throw new Error('ffmpeg is missing or cannot read it. Save it as MP3');
  });
  return stdout;
}

/** A recording as the MP3 that ships, and its sound. */
export async function loadRecording(
  file: string,
): Promise<{ mp3: Buffer; sound: Sound }> {
  const mp3 = await (/\.mp3$/i.test(file)
    ? readFile(file)
    : convertToMp3(file));
  const sound = await decodeMp3(mp3);
  if (loudness(sound.samples) < SILENT_LOUDNESS)
    throw new Error('It is silent');
  return { mp3, sound };
}
