import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseSyllable } from 'core/pinyin/syllable';
import fc from 'fast-check';
import { markReadings } from 'functions/scorer/exam';
import type { Reading } from 'functions/scorer/follow';
import type { Likelihood } from 'functions/scorer/model';
import { weighRivals } from 'functions/scorer/rivals';
import { scriptOf, type ReadSection } from 'functions/scorer/script';
import { talkScore } from 'functions/scorer/talkScore';
import { parsePaper } from 'tools/scorer/paperFile';

const KIND_THRESHOLDS = {
  tone: 3,
  neutral: 3,
  erhua: 3,
  nasal: 2,
  accent: 3,
  other: 6,
};
const THRESHOLDS = {
  lists: KIND_THRESHOLDS,
  passage: KIND_THRESHOLDS,
  clearWin: 2,
  headStarts: { shi4: 2 },
};

/** An ear that favours each part of one syllable by the same gain. */
function earFor(syllable: string, gain: number): Likelihood {
  const said = parseSyllable(syllable);
  const PARTS = ['initial', 'final', 'tone', 'erhua'] as const;
  return parts =>
    gain * PARTS.filter(part => parts[part] === said[part]).length;
}

/** A reading in which syllables start `stepMs` apart. */
function reading(
  section: ReadSection,
  paper: string,
  said: string,
  gain = 9,
  stepMs = 250,
): Reading {
  const script = scriptOf(section, parsePaper(paper));
  const attempts = said
    .trim()
    .split(/\s+/)
    .map((syllable, index) => ({
      place: script[index]!,
      span: { file: 0, startMs: index * stepMs, endMs: index * stepMs + 200 },
      ...weighRivals(script[index]!, earFor(syllable, gain)),
    }));
  return {
    section,
    script,
    attempts,
    addedSyllables: 0,
    timesBack: 0,
    seconds: 60,
  };
}

const mark = (...readings: Reading[]) => markReadings(readings, THRESHOLDS);
const faults = (...readings: Reading[]) =>
  mark(...readings).mistakes.map(({ heard, kind }) => `${heard} ${kind}`);

describe('one syllable', () => {
  it('passes, is flawed or is wrong by how far its rival wins', () => {
    const scores = [2, 4, 6].map(
      gain => mark(reading(1, 'zha1', 'za1', gain)).scores[0],
    );
    assert.deepEqual(scores, [10, 9.95, 9.9]);
  });

  it('needs more proof of an unusual slip than of a regional one', () => {
    assert.deepEqual(faults(reading(2, 'na4 na4', 'la4 ka4', 5)), [
      'la4 flawed',
    ]);
  });

  it('uses the nasal threshold for -n against -ng, and not for other contrasts', () => {
    const expected = 'xing1 fen1 shan1 zha1';
    const spoken = 'xin1 feng1 shang1 za1';
    assert.deepEqual(faults(reading(2, expected, spoken, 2.5)), [
      'xin1 flawed',
      'feng1 flawed',
      'shang1 flawed',
    ]);
  });

  it('gets more doubt in the passage if it is a common one', () => {
    assert.deepEqual(faults(reading(1, 'shi4', 'shi1', 4)), ['shi1 flawed']);
    assert.deepEqual(faults(reading(3, 'shi4', 'shi1', 4)), []);
  });

  it('loses marks once, though both its initial and its tone are wrong', () => {
    assert.deepEqual(faults(reading(1, 'zha1', 'za3')), ['za3 wrong']);
  });

  it('must keep its erhua and its neutral tone', () => {
    assert.deepEqual(faults(reading(2, 'huar1 zi5', 'hua1 zi3')), [
      'hua1 wrong',
      'zi3 wrong',
    ]);
  });

  it('may rise before another third tone inside a clause, and nowhere else', () => {
    assert.deepEqual(faults(reading(3, 'wo3 ye3', 'wo2 ye3')), []);
    assert.deepEqual(faults(reading(3, 'wo3\nye3', 'wo2 ye3')), ['wo2 wrong']);
  });
});

describe('patterns', () => {
  const faintly = (section: ReadSection, count: number) =>
    reading(section, 'zha1\n'.repeat(count), 'za1 '.repeat(count), 1.5);

  it('pools slips too faint to flag across the sections, and then flags them', () => {
    assert.deepEqual(faults(faintly(1, 3)), []);
    const { weakContrasts, mistakes } = mark(
      faintly(1, 3),
      faintly(2, 3),
      faintly(3, 6),
    );
    assert.deepEqual(weakContrasts, ['z/zh']);
    assert.equal(mistakes.length, 12);
  });

  it('takes a few clear slips among many right readings for chance', () => {
    const said = 'za1 '.repeat(3) + 'zha1 '.repeat(27);
    assert.deepEqual(
      mark(reading(1, 'zha1\n'.repeat(30), said)).weakContrasts,
      [],
    );
  });

  it('does not hold zh said as z against her z', () => {
    assert.equal(
      faults(faintly(1, 12), reading(2, 'zu1', 'zhu1', 1.5)).length,
      12,
    );
  });
});

describe('the passage', () => {
  const CLAUSE = 'ta1 men5 dou1 lai2 le5';
  const clean = reading(3, CLAUSE, CLAUSE);
  const scoreOf = (passage: Reading) => mark(passage).scores[0];

  it('loses marks for pauses inside a clause, not between clauses', () => {
    assert.equal(scoreOf(reading(3, CLAUSE, CLAUSE, 9, 1500)), 29);
    assert.equal(
      scoreOf(reading(3, CLAUSE.replaceAll(' ', '\n'), CLAUSE, 9, 1500)),
      30,
    );
  });

  it('loses more the more often the reader goes back', () => {
    assert.deepEqual(
      [1, 4, 7].map(timesBack => scoreOf({ ...clean, timesBack })),
      [29.5, 29, 28],
    );
  });

  it('loses a mark if time runs out before the end', () => {
    assert.equal(scoreOf({ ...clean, seconds: 240 }), 30);
    assert.equal(
      scoreOf({ ...reading(3, CLAUSE, 'ta1 men5'), seconds: 240 }),
      28.7,
    );
  });

  it('loses marks for flaws only once they are systematic', () => {
    assert.equal(scoreOf(reading(3, 'zha1', 'za1', 4)), 30);
    assert.equal(
      scoreOf(reading(3, 'zha1 '.repeat(12), 'za1 '.repeat(12), 1.5)),
      29.5,
    );
  });
});

describe('the talk', () => {
  const STANDARD = { errorRate: 0, weakContrasts: 0 };
  const fluent = (seconds: number) => ({
    seconds,
    syllables: 3.5 * seconds,
    hesitations: 0,
  });

  it('follows the ladder of missing time', () => {
    const scores = [180, 165, 164, 149, 134, 119, 89, 59, 31, 30].map(seconds =>
      talkScore(fluent(seconds), STANDARD),
    );
    assert.deepEqual(scores, [40, 40, 39, 38, 37, 36, 35, 34, 34, 0]);
  });

  it('loses marks for the worse of a slow pace and hesitation', () => {
    assert.equal(
      talkScore({ seconds: 180, syllables: 340, hesitations: 4 }, STANDARD),
      39,
    );
    assert.equal(
      talkScore({ seconds: 180, syllables: 340, hesitations: 20 }, STANDARD),
      37,
    );
  });

  it('loses at least five marks for a clear accent, and at most fourteen', () => {
    assert.equal(
      talkScore(fluent(180), { errorRate: 0, weakContrasts: 2 }),
      35,
    );
    assert.equal(
      talkScore(fluent(180), { errorRate: 1, weakContrasts: 9 }),
      26,
    );
  });

  it('never gains from more errors', () => {
    const rate = fc.nat(200).map(thousandths => thousandths / 1000);
    fc.assert(
      fc.property(
        rate,
        rate,
        fc.nat(4),
        (errorRate, more, weakContrasts) =>
          talkScore(fluent(180), {
            errorRate: errorRate + more,
            weakContrasts,
          }) <= talkScore(fluent(180), { errorRate, weakContrasts }),
      ),
      { seed: 1 },
    );
  });
});
