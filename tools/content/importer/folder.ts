import { existsSync } from 'node:fs';
import {
  mkdir,
  readFile,
  readdir,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import type { ImportedContent } from 'core/passage/types';
import { clipPath, clipsIn } from 'tools/voice/audioFolder';
import { fingerprint } from 'tools/voice/fingerprint';

export const PROOFREADING_FILE = 'proofread.tsv';
const CONTENT_FILE = 'content.json';
const STAGING_FOLDER = '.staging';

/** Android merges this folder's clips with the bundled ones, none of which starts so. */
const CLIP_PREFIX = 'imported_';

/** A name changes with what the clip is made from, so an import never overwrites a clip in use. */
export const importedClipName = (
  replaced: string,
  madeFrom: string | Buffer,
): string => `${CLIP_PREFIX}${replaced}_${fingerprint(madeFrom)}`;

export type AddClip = (name: string, mp3: Buffer) => Promise<void>;

interface Import {
  content: ImportedContent;
  proofreading: string;
}

export async function readImport(
  folder: string,
): Promise<ImportedContent | undefined> {
  const file = path.join(folder, CONTENT_FILE);
  return existsSync(file)
    ? (JSON.parse(await readFile(file, 'utf8')) as ImportedContent)
    : undefined;
}

const clipsOf = ({
  passages,
  recordings,
  practiceRecordings,
}: ImportedContent): Set<string> =>
  new Set([
    ...passages.map(({ audio }) => audio.clip.name),
    ...Object.values(practiceRecordings).map(({ clip }) => clip.name),
    ...Object.values(recordings),
  ]);

async function removeClips(
  folder: string,
  kept = new Set<string>(),
): Promise<void> {
  for (const name of clipsIn(folder))
    if (name.startsWith(CLIP_PREFIX) && !kept.has(name))
      await rm(clipPath(name, folder));
}

/** Builds an import beside the last one, which stays whole until one rename replaces it. */
export async function replaceImport(
  folder: string,
  build: (addClip: AddClip) => Promise<Import>,
): Promise<ImportedContent> {
  const staging = path.join(folder, STAGING_FOLDER);
  const moveIn = (...file: string[]): Promise<void> =>
    rename(path.join(staging, ...file), path.join(folder, ...file));
  for (const each of [folder, staging])
    await mkdir(path.join(each, 'raw'), { recursive: true });
  try {
    const { content, proofreading } = await build((name, mp3) =>
      writeFile(clipPath(name, staging), mp3),
    );
    await writeFile(path.join(staging, CONTENT_FILE), JSON.stringify(content));
    await writeFile(path.join(staging, PROOFREADING_FILE), proofreading);
    for (const file of await readdir(path.join(staging, 'raw')))
      await moveIn('raw', file);
    await moveIn(CONTENT_FILE);
    await moveIn(PROOFREADING_FILE);
    await removeClips(folder, clipsOf(content));
    return content;
  } finally {
    await rm(staging, { recursive: true, force: true });
  }
}

export async function removeImport(folder: string): Promise<void> {
  for (const file of [CONTENT_FILE, PROOFREADING_FILE, STAGING_FOLDER])
    await rm(path.join(folder, file), { recursive: true, force: true });
  await removeClips(folder);
}
