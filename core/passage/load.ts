import timings from 'assets/audio/timings.json';
import practice from 'assets/bank/passages.json';
import type { Passage, PassageAudio } from 'core/bank/types';
import type { Syllable } from 'core/pinyin/syllable';
import type { ImportedContent, PassageRecord, RecordedPassage } from './types';

export const PRACTICE_RECORDS = practice as readonly PassageRecord[];

const TIMINGS: Readonly<Record<string, Omit<PassageAudio, 'clip'>>> = timings;

/** A passage's timing between `content:build` and `voice:build`, which loads the bank. */
const UNRENDERED = { durationMs: 0, sentenceStartsMs: [] };

export const passageClipName = (
  source: Passage['source'],
  number: number,
): string => `${source}_${number}`;

function practiceAudio(
  number: number,
  imported: ImportedContent | undefined,
): PassageAudio {
  const name = passageClipName('practice', number);
  return (
    imported?.practiceRecordings[name] ?? {
      clip: { name, synthetic: true },
      ...(TIMINGS[name] ?? UNRENDERED),
    }
  );
}

/** Syllables are split on first use, so that app start pays for none of them. */
function toPassage(
  record: RecordedPassage,
  source: Passage['source'],
  order: number,
): Passage {
  let syllables: Syllable[] | undefined;
  let spoken: Syllable[] | undefined;
  return {
    id: `passage:${source}-${record.number}`,
    category: 'passage',
    source,
    order,
    title: record.title,
    text: record.body,
    charCount: record.charCount,
    contrasts: record.contrasts,
    audio: record.audio,
    get syllables() {
      return (syllables ??= record.syllables.split(' '));
    },
    get spoken() {
      return (spoken ??= record.spoken.split(' '));
    },
  };
}

/** The official passages under the syllabus's numbers, then the practice ones. */
export function loadPassages(imported?: ImportedContent): Passage[] {
  const official = imported?.passages ?? [];
  const lastNumber = official[official.length - 1]?.number ?? 0;
  return [
    ...official.map(record => toPassage(record, 'official', record.number)),
    ...PRACTICE_RECORDS.map(record =>
      toPassage(
        { ...record, audio: practiceAudio(record.number, imported) },
        'practice',
        lastNumber + record.number,
      ),
    ),
  ];
}
