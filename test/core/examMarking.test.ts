import fc from 'fast-check';
import { loadBank } from 'core/bank/load';
import { DAY_MS } from 'core/calendar/day';
import { isHonoured } from 'core/entitlement/grace';
import {
  causeOf,
  findingsOf,
  listedFindings,
  lossesOf,
} from 'core/exam/findings';
import type { Report } from 'core/exam/life';
import {
  deductionFor,
  gradeOf,
  nextGrade,
  sectionScore,
  shownScore,
  totalOf,
} from 'core/exam/marking';
import type { Mistake } from 'core/exam/types';

test.each([
  [97, '1A', '1B'],
  [92, '1B', '2A'],
  [87, '2A', '2B'],
  [80, '2B', '3A'],
  [70, '3A', '3B'],
  [60, '3B', null],
])('%d earns %s, and a hundredth less earns %s', (total, grade, below) => {
  expect([gradeOf(total), gradeOf(total - 0.01)]).toEqual([grade, below]);
});

test('totals are exact in hundredths, and the number shown has the grade earned', () => {
  const hundredths = [1000, 2000, 3000, 4000].map(max =>
    fc.integer({ min: max / 2, max }),
  );
  const property = fc.property(fc.tuple(...hundredths), parts => {
    const total = totalOf(
      parts.map(part => part / 100) as [number, number, number, number],
    );
    expect(total).toBe(parts.reduce((sum, part) => sum + part) / 100);
    expect(gradeOf(Number(shownScore(total)))).toBe(gradeOf(total));
  });
  fc.assert(property, { seed: 3, numRuns: 500 });
});

test('a section stays between 0 and its maximum', () => {
  expect([sectionScore(3, 41.5), sectionScore(4, -2)]).toEqual([0, 40]);
  expect(
    sectionScore(
      1,
      deductionFor(Array(29).fill({ section: 1, kind: 'wrong' })),
    ),
  ).toBe(7.1);
});

test.each([
  [87.4, { grade: '1B', marksShort: 4.6 }],
  [86.95, { grade: '2A', marksShort: 0.1 }],
  [12, { grade: '3B', marksShort: 48 }],
  [97, null],
])('the grade above %d is %j', (total, next) => {
  expect(nextGrade(total)).toEqual(next);
});

test('a membership is honoured for seven days past its end', () => {
  expect([isHonoured(0, 7 * DAY_MS), isHonoured(0, 7 * DAY_MS + 1)]).toEqual([
    true,
    false,
  ]);
});

test.each([
  ['nao3', 'lao3', 'n/l'],
  ['zhi1', 'zi1', 'z/zh'],
  ['hua1', 'fa1', 'f/h'],
  ['nar3', 'na3', 'erhua'],
  ['you5', 'you3', 'neutral'],
  ['ma1', 'ma2', 'tone'],
  ['ma1', 'ba1', 'initial'],
  ['duan1', 'dan1', 'final'],
  ['ma1', 'xie4', 'misread'],
  ['ma1', 'ma1', 'unclear'],
  ['ma1', null, 'skipped'],
])('%s heard as %s is put down to %s', (expected, heard, cause) => {
  expect(causeOf({ expected, heard })).toBe(cause);
});

describe('a report', () => {
  const item = (text: string, spoken: string) => ({
    text,
    spoken: spoken.split(' '),
    alternatives: [],
  });
  const mistake = (
    section,
    index,
    syllable,
    expected,
    heard,
    rest = {},
  ): Mistake => ({
    section,
    index,
    syllable,
    expected,
    heard,
    kind: 'wrong',
    span: null,
    ...rest,
  });
  const report: Report = {
    topic: 0,
    paper: {
      characters: [item('山', 'shan1'), item('牛', 'niu2')],
      words: [item('一点儿', 'yi4 dianr3'), item('努力', 'nu3 li4')],
      passage: {
        id: 'a',
        title: '南',
        clauses: [
          item('在这儿，', 'zai4 zher4'),
          item('向南走。\n', 'xiang4 nan2 zou3'),
        ],
      },
      topics: ['朋友', '家乡'],
    },
    takes: [
      { section: 2, file: 'words', ms: 9000 },
      { section: 3, file: 'before the call', ms: 9000 },
      { section: 3, file: 'after the call', ms: 9000 },
    ],
    result: {
      sections: [9.85, 19.8, 29.8, 40],
      total: 99.45,
      weakContrasts: [],
      notJudged: [],
      mistakes: [
        mistake(1, 0, '山', 'shan1', 'san1'),
        mistake(1, 1, '牛', 'niu2', 'liu2', { kind: 'flawed' }),
        mistake(2, 2, '努', 'nu3', 'lu3'),
        mistake(3, 3, '南', 'nan2', 'lan2', {
          span: { file: 1, startMs: 100, endMs: 400 },
        }),
        mistake(3, 4, '走', 'zou3', null),
      ],
    },
  };
  const bank = loadBank();
  const findings = findingsOf(report, bank);

  test('gives the marks lost by sound, the dearest first', () => {
    expect(lossesOf(findings)).toEqual([
      { cause: 'n/l', count: 3, marks: 0.35 },
      { cause: 's/sh', count: 1, marks: 0.1 },
      { cause: 'skipped', count: 1, marks: 0.1 },
    ]);
  });

  test("sends a word's mistake to the word, and any other to the character", () => {
    expect(findings.map(({ itemId }) => bank.get(itemId!)?.text)).toEqual([
      '山',
      '牛',
      '努力',
      '南',
      '走',
    ]);
    expect(findings[2]).toMatchObject({
      context: '努力',
      clip: { name: 'nu3_li4' },
    });
  });

  test('finds her audio in the right file of a paused section', () => {
    expect(findings[3]).toMatchObject({
      context: '向南走。',
      recording: { name: 'after the call', fromMs: 0, toMs: 600 },
    });
  });

  test('lists skipped syllables only when asked', () => {
    expect(listedFindings(findings, null)).toEqual(findings.slice(0, 4));
    expect(listedFindings(findings, 'skipped')).toEqual(findings.slice(4));
  });
});
