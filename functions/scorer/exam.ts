import { totalOf } from 'core/exam/marking';
import { SECTION_INDEXES } from 'core/exam/sections';
import type {
  ExamResult,
  Mistake,
  Paper,
  PaperItem,
  SectionIndex,
} from 'core/exam/types';
import type { Contrast } from 'core/pinyin/contrasts';
import { decodeSection } from './decode';
import { follow, type Reading } from './follow';
import { listen } from './listen';
import { mistakesIn } from './mistakes';
import type { Model } from './model';
import { sum } from './numbers';
import { findHabits, weakContrasts } from './patterns';
import { readingScore } from './readingScore';
import { RecordingError } from './recordingError';
import type { Thresholds } from './rivals';
import { measureSpeech } from './speech';
import { talkScore, type Pronunciation } from './talkScore';

interface Marks {
  scores: number[];
  mistakes: Mistake[];
  weakContrasts: Contrast[];
  pronunciation: Pronunciation;
}

/** Marks one speaker's readings together, since a habit seen in one bears on the others. */
export function markReadings(
  readings: readonly Reading[],
  thresholds: Thresholds,
): Marks {
  const habits = findHabits(readings);
  const weak = weakContrasts(habits);
  const mistakes = readings.flatMap(reading =>
    mistakesIn(reading, { thresholds, habits }),
  );
  const misread = mistakes.filter(
    ({ kind, heard }) => kind === 'wrong' && heard !== null,
  );
  const syllablesRead = sum(readings.map(({ attempts }) => attempts.length));
  return {
    scores: readings.map(reading => readingScore(reading, mistakes, weak)),
    mistakes,
    weakContrasts: weak,
    pronunciation: {
      errorRate: syllablesRead > 0 ? misread.length / syllablesRead : 1,
      weakContrasts: weak.length,
    },
  };
}

/** Scores an exam from each section's files. Rejects with a RecordingError if they are unfit. */
export async function scoreRecordings(
  model: Model,
  paper: Paper,
  recordings: readonly (readonly Uint8Array[])[],
): Promise<ExamResult> {
  const audio: Partial<Record<SectionIndex, Float32Array[]>> = {};
  for (const section of SECTION_INDEXES)
    audio[section] = await decodeSection(
      section,
      recordings[section - 1] ?? [],
    );

  const texts = [
    [1, paper.characters],
    [2, paper.words],
    [3, paper.passage.clauses],
  ] as const;
  const readings: Reading[] = [];
  let hasSpoken = false;
  for (const [section, items] of texts) {
    const hearing = await listen(model, audio[section] ?? []);
    const reading = await follow(section, items, hearing);
    hasSpoken ||=
      reading.attempts.length > 0 ||
      (await measureSpeech(hearing)).syllables > 0;
    readings.push(reading);
  }
  if (!hasSpoken)
    throw new RecordingError(
      'no-speech',
      'We could not hear you in sections 1 to 3.',
    );

  const { scores, pronunciation, ...findings } = markReadings(
    readings,
    model.thresholds,
  );
  const talk = await measureSpeech(await listen(model, audio[4] ?? []));
  const sections = [
    ...scores,
    talkScore(talk, pronunciation),
  ] as ExamResult['sections'];
  return {
    sections,
    total: totalOf(sections),
    ...findings,
    notJudged: ['vocabulary', 'grammar', 'topic', 'intonation'],
  };
}

/** Scores one recording by itself. A talk then loses nothing for pronunciation. */
export async function scoreSection(
  model: Model,
  section: SectionIndex,
  items: readonly PaperItem[],
  files: readonly Uint8Array[],
): Promise<{ score: number; mistakes: Mistake[] }> {
  const hearing = await listen(model, await decodeSection(section, files));
  if (section === 4) {
    const score = talkScore(await measureSpeech(hearing), {
      errorRate: 0,
      weakContrasts: 0,
    });
    return { score, mistakes: [] };
  }
  const { scores, mistakes } = markReadings(
    [await follow(section, items, hearing)],
    model.thresholds,
  );
  return { score: sum(scores), mistakes };
}
