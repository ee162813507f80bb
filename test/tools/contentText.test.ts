import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { spellNumbers } from 'tools/content/text/numbers';
import { parsePassages, readPassages } from 'tools/content/text/parse';

const FILE = `## 小河
村前有一条小河，河水一年到头静静地流
着，从来也没有干过，夏天更是凉快得很。
孩子们都爱它。
河上有一座桥，桥边的柳树已经//很老很
老了。
——节选自某人《小河》
---
## 山“路”
山路弯弯曲曲，一直通到白云深处的那户
人家。
——节选自《山“路”》
`;

const PASSAGES = [
  {
    number: 1,
    title: '小河',
    body: '村前有一条小河，河水一年到头静静地流着，从来也没有干过，夏天更是凉快得很。孩子们都爱它。\n河上有一座桥，桥边的柳树已经很老很老了。',
  },
  {
    number: 2,
    title: '山“路”',
    body: '山路弯弯曲曲，一直通到白云深处的那户人家。',
  },
];

const parsed = (source: string) =>
  parsePassages(source).map(({ number, title, body }) => ({
    number,
    title,
    body,
  }));

const bodyOf = (text: string) => parsed(`## 题\n${text}`)[0]?.body;

function withHeadings(
  write: (number: number, title: string) => string,
): string {
  let number = 0;
  return FILE.replace(/## (.*)/g, (_, title: string) => write(++number, title));
}

describe('a file gives the same passages', () => {
  const forms = {
    'as it is': FILE,
    'with CRLF and a byte-order mark': `\ufeff${FILE.replaceAll('\n', '\r\n')}`,
    'with blank lines and trailing spaces': FILE.replaceAll('\n', ' \n\n'),
    'with a heading that runs on from a rule': FILE.replace('---\n', '---'),
    'with its text, source, rule and heading on one line': FILE.replace(
      /\n(——.*)\n---\n/,
      '$1---',
    ),
    'with a wrapped source line': FILE.replace('《小河', '《小\n河'),
    'with its own title and a foreword': `# 朗读作品\n共两篇。\n\n${FILE}`,
    'with radicals that a PDF put for characters': FILE.replaceAll('山', '⼭'),
    'with a correction on a full line': FILE.replace(
      '凉快得',
      '凉快(kuai)得(de)',
    ),
    'with "## 作品1号 小河"': withHeadings(
      (number, title) => `## 作品${number}号 ${title}`,
    ),
    'with "作品1号《小河》"': withHeadings(
      (number, title) => `作品${number}号《${title}》`,
    ),
    'with "**作品一号：小河**"': withHeadings(
      (number, title) => `**作品${'〇一二'[number]}号：${title}**`,
    ),
    'with the title under 作品1号': withHeadings(
      (number, title) => `作品 ${number} 号\n${title}`,
    ),
    'with 作品1号 under the title': withHeadings(
      (number, title) => `## ${title}\n作品${number}号`,
    ),
    'with 作品1号 above the heading': withHeadings(
      (number, title) => `作品${number}号\n## ${title}`,
    ),
    'with the title only in the source line': withHeadings(
      number => `# 作品${number}号`,
    ),
    'with "1. 小河"': withHeadings((number, title) => `${number}. ${title}`),
    'with "1. 小河" under its own title': `朗读作品\n${withHeadings((number, title) => `${number}. ${title}`)}`,
    'with bare titles': withHeadings((_, title) => title),
  };
  for (const [name, source] of Object.entries(forms))
    test(name, () => assert.deepEqual(parsed(source), PASSAGES));
});

test('passages keep the numbers that the file gives them', () => {
  const passages = parsed(
    '作品7号 乙\n好。\n作品3号 甲\n好。\n## 2008年的雪\n好。',
  );
  assert.deepEqual(
    passages.map(({ number, title }) => `${number} ${title}`),
    ['3 甲', '4 2008年的雪', '7 乙'],
  );
});

test('punctuation is written the Chinese way, and what is not read is dropped', () => {
  assert.equal(
    bodyOf('他说:"好, 走吧!"记.者①**笑**了...[1]。'),
    '他说：“好，走吧！”记者笑了……。',
  );
  assert.equal(bodyOf('天亮了.他走了.'), '天亮了。他走了。');
  assert.equal(bodyOf('天亮了。\n...\n他走了。'), '天亮了。……\n他走了。');
});

test('digits are read as Chinese numbers', () => {
  const cases = `0 零, 10 十, 15个 十五个, 110 一百一十, 1005 一千零五, 20010 两万零一十, 100000 十万,
    1,200,000 一百二十万, 300000050 三亿零五十, 3.14 三点一四, 12.5% 百分之十二点五, 1/3 三分之一,
    2008年 二〇〇八年, 2000年前 两千年前, 5000年 五千年, 1937-1945年 一九三七到一九四五年,
    2个 两个, 第2个 第二个, 12个 十二个, 2月 二月, 2年级 二年级, 3~5天 三到五天, 007 零零七,
    8:05 八点零五分, 3:2 三比二, -5℃ 零下五摄氏度, 2021-03-05 二〇二一年三月五日`;
  for (const pair of cases.split(/,\s+/)) {
    const [written = '', read] = pair.split(' ');
    assert.equal(spellNumbers(written), read);
  }
});

test('corrections and pauses are taken out of the body, however they are typed', () => {
  const [passage] = parsePassages(
    '## 题\n12块地（DI4），大意(dà yi)|花儿(huār)绿(lv4)。',
  );
  assert.equal(passage?.body, '十二块地，大意花儿绿。');
  assert.deepEqual(Object.fromEntries(passage.corrections), {
    3: 'di4',
    5: 'da4',
    6: 'yi5',
    7: 'hua1',
    8: 'r5',
    9: 'lv4',
  });
  assert.deepEqual([...passage.pauses], [7]);
});

describe('a file is refused, with the cause,', () => {
  const faults: [string, string, RegExp][] = [
    ['when empty', '', /No passage found/],
    [
      'when the first heading is missing',
      `${'好。'.repeat(200)}\n## 乙\n好。`,
      /first passage has no heading/,
    ],
    [
      'when a later heading is missing',
      FILE.replace('## 山', '山'),
      /Line 9: text follows the source line/,
    ],
    [
      'when a passage is empty',
      '## 甲\n## 乙\n好。',
      /Line 1, passage "甲": it has no Chinese text/,
    ],
    [
      'when a number repeats',
      '作品1号\n好。\n作品1号\n好。',
      /Line 3: two passages have the number 1/,
    ],
    [
      'when a passage is far too long',
      `## 甲\n${'好。'.repeat(2501)}`,
      /over 5000 characters/,
    ],
    [
      'for letters',
      '## 甲\n他研究DNA。',
      /"D" after "他研究" cannot be read aloud/,
    ],
    [
      'for a correction that is no syllable',
      '## 甲\n慢慢地(dee)走。',
      /"dee" after "慢慢地" is not a pinyin/,
    ],
    ['for a correction of nothing', '## 甲\n好，(de)走。', /does not fit/],
    ['for erhua without a syllable', '## 甲\n儿(r)。', /does not fit/],
  ];
  for (const [name, source, message] of faults)
    test(name, () => assert.throws(() => parsePassages(source), message));

  const folder = mkdtempSync(path.join(tmpdir(), 'passages-'));
  const file = path.join(folder, 'passages.txt');
  after(() => rmSync(folder, { recursive: true }));

  test('when over 2 MB', async () => {
    writeFileSync(file, Buffer.alloc(2 * 1024 * 1024 + 1));
    await assert.rejects(readPassages(file), /over 2 MB/);
  });

  test('when saved as GBK', async () => {
    writeFileSync(file, Buffer.from('232320b4ba0ab4baccec', 'hex'));
    await assert.rejects(readPassages(file), /not UTF-8/);
  });
});
