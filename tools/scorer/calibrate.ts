import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Reading } from 'functions/scorer/follow';
import { leadOf } from 'functions/scorer/mistakes';
import { loadModel } from 'functions/scorer/model';
import { findHabits, slipKey } from 'functions/scorer/patterns';
import type { RivalKind, Thresholds } from 'functions/scorer/rivals';
import { runCommand } from 'tools/shared/command';
import { MODEL_FOLDER, speechFolderArgument } from './folders';
import { readManifest, takesOf } from './speechFolder';
import { hearTake, thresholdFor } from './trials';

/** Target false alarm rate for each rival kind, as a fraction of all correctly read syllables. */
const FALSE_ALARM_RATES = {
  tone: 0.008,
  nasal: 0.003,
  accent: 0.004,
  other: 0.003,
};
const LONG_SYLLABLE_MS = 300;
/** The dev split has no erhua and no neutral-tone word to calibrate on, so these are set high. */
const UNCALIBRATED = { neutral: 7, erhua: 7 };
const CLEAR_WIN = 1.5;
/** Gives back the share of frequency that fit/loss.py keeps out of the model. */
const FREQUENCY = { weight: 0.7, smoothing: 4 };

const rounded = (value: number): number => Number(value.toFixed(1));

function headStartsFrom(folder: string): Thresholds['headStarts'] {
  const counts = new Map<string, number>();
  for (const { split, kind, pinyin } of readManifest(folder))
    if (split === 'train' && kind === 'sentence')
      for (const syllable of pinyin)
        counts.set(syllable, (counts.get(syllable) ?? 0) + 1);
  if (counts.size === 0)
    throw new Error(
      'Calibrate on the training corpus: this folder has no train split.',
    );
  return Object.fromEntries(
    [...counts].map(([syllable, count]) => [
      syllable,
      rounded(FREQUENCY.weight * Math.log1p(count / FREQUENCY.smoothing)),
    ]),
  );
}

/** Excludes each speaker's habits, which are true errors that the labels omit. */
function calibrateThresholds(
  readings: readonly Reading[],
  headStarts: Thresholds['headStarts'],
  minDurationMs: number,
): Record<RivalKind, number> {
  const zeros = { ...UNCALIBRATED, tone: 0, nasal: 0, accent: 0, other: 0 };
  const thresholds = { lists: zeros, passage: zeros, clearWin: 0, headStarts };
  const calibrateKind = (kind: keyof typeof FALSE_ALARM_RATES): number => {
    const leads = readings.flatMap(reading => {
      const habits = findHabits([reading]);
      const attempts = reading.attempts.filter(
        ({ span }) => span.endMs - span.startMs >= minDurationMs,
      );
      return attempts.map(attempt => {
        const rivals = attempt.rivals.filter(
          rival =>
            rival.kind === kind && !habits.has(slipKey(attempt.meant, rival)),
        );
        return Math.max(
          ...rivals.map(rival =>
            leadOf(attempt, rival, { thresholds, habits }),
          ),
        );
      });
    });
    return rounded(thresholdFor(leads, FALSE_ALARM_RATES[kind]));
  };
  return {
    tone: calibrateKind('tone'),
    nasal: calibrateKind('nasal'),
    accent: calibrateKind('accent'),
    other: calibrateKind('other'),
    ...UNCALIBRATED,
  };
}

runCommand(async () => {
  const folder = speechFolderArgument('score:calibrate');
  const headStarts = headStartsFrom(folder);
  const model = await loadModel(MODEL_FOLDER);
  const readings: Record<'lists' | 'passage', Reading[]> = {
    lists: [],
    passage: [],
  };
  for (const take of takesOf(folder)) {
    const readAgainst = await hearTake(model, take);
    readings[take.section === 3 ? 'passage' : 'lists'].push(
      await readAgainst(),
    );
  }
  // One voice reads the lists, which is too few, so the sentences' long syllables join it.
  const lists = calibrateThresholds(
    [...readings.lists, ...readings.passage],
    {},
    LONG_SYLLABLE_MS,
  );
  const passage = calibrateThresholds(readings.passage, headStarts, 0);
  const thresholds: Thresholds = {
    lists,
    passage,
    clearWin: CLEAR_WIN,
    headStarts,
  };
  await writeFile(
    path.join(MODEL_FOLDER, 'thresholds.json'),
    `${JSON.stringify(thresholds)}\n`,
  );
  console.table({ lists, passage });
});
