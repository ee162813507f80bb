import { existsSync } from 'node:fs';
import { loadBank } from 'core/bank/load';
import type { PassageAudio, Reading } from 'core/bank/types';
import { passageClipName, PRACTICE_RECORDS } from 'core/passage/load';
import type {
  ImportedContent,
  PassageRecord,
  RecordedPassage,
} from 'core/passage/types';
import type { AnnotatedPassage } from 'tools/content/annotate';
import { phrasesOf } from 'tools/content/phrases';
import { clipPath } from 'tools/voice/audioFolder';
import { addRecording, addSyntheticReading } from './audio';
import {
  importedClipName,
  readImport,
  replaceImport,
  type AddClip,
} from './folder';
import { proofreadingList } from './proofreading';
import { findRecordings } from './recordings';

interface ImportRequest {
  passages: readonly AnnotatedPassage[];
  folder: string;
  recordingsFolder?: string;
  /** The synthetic voice's fingerprint: a new one renders every passage again. */
  voice: string;
  /** Told of progress, and of anything that the publisher should look at. */
  report: (message: string) => void;
}

const RECORDINGS_PER_REPORT = 25;
const UNMATCHED_SHOWN = 5;

function bankReadings(): Reading[] {
  const { initial, final, tone, mono, multi } = loadBank().items;
  return [
    ...mono,
    ...multi,
    ...[...initial, ...final, ...tone].flatMap(({ examples }) => examples),
  ];
}

/** The human audio for each clip that has a recording. */
async function addRecordings(
  { passages, recordingsFolder, report }: ImportRequest,
  addClip: AddClip,
): Promise<Map<string, PassageAudio>> {
  const added = new Map<string, PassageAudio>();
  if (recordingsFolder === undefined) return added;
  const records = new Map<string, PassageRecord>([
    ...passages.map(
      ({ record }) =>
        [passageClipName('official', record.number), record] as const,
    ),
    ...PRACTICE_RECORDS.map(
      record => [passageClipName('practice', record.number), record] as const,
    ),
  ]);
  const { files, unmatched } = await findRecordings(
    recordingsFolder,
    [...records.keys()],
    bankReadings(),
  );
  if (unmatched.length > 0)
    report(
      `Skipping ${unmatched.length} recordings that name no passage, word or syllable of the app: ${unmatched.slice(0, UNMATCHED_SHOWN).join(', ')}`,
    );
  for (const [clip, file] of files) {
    if (added.size % RECORDINGS_PER_REPORT === 0 || records.has(clip))
      report(`Recording ${added.size + 1} of ${files.size}`);
    added.set(clip, await addRecording(addClip, clip, file, records.get(clip)));
  }
  return added;
}

/** Progress is saved under a passage's number, so a title that moves would inherit another's. */
function reportRenumbering(
  { passages, report }: ImportRequest,
  last: readonly PassageRecord[],
): void {
  const moved = passages.find(({ record }) => {
    const namesakes = last.filter(({ title }) => title === record.title);
    return (
      namesakes.length > 0 &&
      namesakes.every(({ number }) => number !== record.number)
    );
  });
  if (moved)
    report(
      `Warning: "${moved.record.title}" becomes passage ${moved.record.number}, and had another number in the last import. Learners' progress stays with the number.`,
    );
}

/** Gives each passage its human recording, else its last synthetic one if that still fits, else a new one. */
async function addPassages(
  { passages, folder, voice, report }: ImportRequest,
  addClip: AddClip,
  human: ReadonlyMap<string, PassageAudio>,
  last: readonly RecordedPassage[],
): Promise<RecordedPassage[]> {
  const recorded: RecordedPassage[] = [];
  for (const { record } of passages) {
    report(
      `Passage ${recorded.length + 1} of ${passages.length}: ${record.title}`,
    );
    const clip = passageClipName('official', record.number);
    const name = importedClipName(
      clip,
      JSON.stringify([voice, phrasesOf(record)]),
    );
    const unchanged = last.find(
      ({ audio }) =>
        audio.clip.name === name && existsSync(clipPath(name, folder)),
    );
    const audio =
      human.get(clip) ??
      unchanged?.audio ??
      (await addSyntheticReading(addClip, name, record));
    recorded.push({ ...record, audio });
  }
  return recorded;
}

export async function importContent(
  request: ImportRequest,
): Promise<ImportedContent> {
  const last = (await readImport(request.folder))?.passages ?? [];
  const content = await replaceImport(request.folder, async addClip => {
    const human = await addRecordings(request, addClip);
    const words = [...human].filter(
      ([, audio]) => audio.sentenceStartsMs.length === 0,
    );
    const practiceClips = PRACTICE_RECORDS.map(({ number }) =>
      passageClipName('practice', number),
    );
    return {
      content: {
        passages: await addPassages(request, addClip, human, last),
        recordings: Object.fromEntries(
          words.map(([replaced, { clip }]) => [replaced, clip.name]),
        ),
        practiceRecordings: Object.fromEntries(
          [...human].filter(([clip]) => practiceClips.includes(clip)),
        ),
      },
      proofreading: proofreadingList(request.passages),
    };
  });
  reportRenumbering(request, last);
  return content;
}
