import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import fc from 'fast-check';
import { layOutPassage } from 'core/passage/layout';
import { PRACTICE_RECORDS } from 'core/passage/load';
import { syllableCharacters } from 'core/pinyin/align';
import { compareReadings } from 'tools/content/accuracy';
import { annotate } from 'tools/content/annotate';
import { proofreadingList } from 'tools/content/importer/proofreading';
import { phrasesOf } from 'tools/content/phrases';
import {
  loadClauseReader,
  type ClauseReader,
} from 'tools/content/pinyin/clauses';
import { parsePassages, readPassages } from 'tools/content/text/parse';
import { projectPath } from 'tools/shared/paths';

let readClauses: ClauseReader;
before(async () => {
  readClauses = await loadClauseReader();
});

const annotated = (text: string) =>
  annotate(readClauses, parsePassages(`## 题\n${text}`)[0]!);

function testReadings(
  tones: 'syllables' | 'spoken',
  cases: Record<string, string>,
) {
  for (const [text, pinyin] of Object.entries(cases))
    test(text, () => assert.equal(annotated(text).record[tones], pinyin));
}

describe('dictionary tones', () =>
  testReadings('syllables', {
    银行行长: 'yin2 hang2 hang2 zhang3',
    女儿在这儿玩: 'nv3 er2 zai4 zher4 wan2',
    小草儿高高地长着: 'xiao3 caor3 gao1 gao1 de5 zhang3 zhe5',
    这块地种了两种瓜: 'zhe4 kuai4 di4 zhong4 le5 liang3 zhong3 gua1',
    你得跑得快: 'ni3 dei3 pao3 de5 kuai4',
    我只养了三只猫: 'wo3 zhi3 yang3 le5 san1 zhi1 mao1',
    '以船为家，为他高兴': 'yi3 chuan2 wei2 jia1 wei4 ta1 gao1 xing4',
    他穿着一双草鞋: 'ta1 chuan1 zhe5 yi1 shuang1 cao3 xie2',
    朋友打算看看桌子上的月饼:
      'peng2 you5 da3 suan5 kan4 kan5 zhuo1 zi5 shang5 de5 yue4 bing5',
    清清楚楚: 'qing1 qing1 chu3 chu3',
    不要一百: 'bu4 yao4 yi1 bai3',
    '薄(bó)雾里的花儿(ér)': 'bo2 wu4 li5 de5 hua1 er2',
    '一(yí)': 'yi1',
  }));

describe('spoken tones', () =>
  testReadings('spoken', {
    一百: 'yi4 bai3',
    一心一意: 'yi4 xin1 yi2 yi4',
    第一次: 'di4 yi1 ci4',
    看一看: 'kan4 yi5 kan4',
    闻一闻: 'wen2 yi5 wen2',
    不要: 'bu2 yao4',
    一盏一盏: 'yi4 zhan3 yi4 zhan3',
    '21个': 'er4 shi2 yi1 ge4',
    '1100米': 'yi4 qian1 yi4 bai2 mi3',
    '1911年1月1日': 'yi1 jiu3 yi1 yi1 nian2 yi1 yue4 yi1 ri4',
    原因之一是: 'yuan2 yin1 zhi1 yi1 shi4',
    '一(yī)楼': 'yi1 lou2',
    '很好，好': 'hen2 hao3 hao3',
    '我|很好': 'wo3 hen2 hao3',
    水里: 'shui2 li5',
    姐姐想想: 'jie3 jie5 xiang2 xiang5',
  }));

test('the voice gets phrases, with a pause of the right length after each', () => {
  const { record } = annotated(
    '天亮了，提着篮子的老太太沿着台阶走下去。鸡、鸭“醒”了。\n好。',
  );
  assert.deepEqual(
    phrasesOf(record).map(phrases =>
      phrases.map(({ spoken, pause }) => `${spoken.length} ${pause}`),
    ),
    [
      ['3 comma', '8 phrase', '7 sentence'],
      ['1 phrase', '3 paragraph'],
      ['1 paragraph'],
    ],
  );
});

test('any text keeps its characters, syllables, sentences and phrases in step', () => {
  const pieces = fc.constantFrom(
    ...Array.from('花儿儿一不地得好好里二2，。“”…|\n'),
    '儿(ér)',
    '花儿(r)',
    '𫫇(è)',
  );
  fc.assert(
    fc.property(
      fc.string({ unit: pieces, maxLength: 30, size: 'max' }),
      text => {
        const { record } = annotated(`${text}好`);
        const syllables = record.spoken.split(' ');
        const sentences = phrasesOf(record);
        assert.equal(
          syllableCharacters(record.body, syllables).length,
          syllables.length,
        );
        assert.deepEqual(
          sentences.map(phrases => phrases.flatMap(({ spoken }) => spoken)),
          layOutPassage({ text: record.body, syllables })
            .flat()
            .map(({ characters }) =>
              characters.flatMap(
                ({ syllableIndex }) => syllables[syllableIndex ?? -1] ?? [],
              ),
            ),
        );
        assert.ok(sentences.every(phrases => phrases.length > 0));
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('doubtful readings are listed until they are corrected', () => {
  const header = 'passage\tcontext\tread as\tcould be\n';
  assert.equal(
    proofreadingList([annotated('他背了一首诗。')]),
    `${header}1\t他【背】了一首诗。\tbèi\tbēi\n`,
  );
  assert.equal(proofreadingList([annotated('他背(bèi)了一首诗。')]), header);
});

test('a character that no dictionary has asks for a correction', () => {
  assert.throws(() => annotated('好\u{2a6d0}'), /No reading is known/);
});

test('the bundled practice passages are what their source builds', async () => {
  const sources = await readPassages(projectPath('tools/content/practice.md'));
  assert.deepEqual(
    sources.map(source => annotate(readClauses, source).record),
    PRACTICE_RECORDS,
  );
});

test('differences from a reference are counted by kind', () => {
  const reference = {
    number: 1,
    text: '一行，花儿长得上',
    pinyin: 'yì háng huār - zhǎng de shang',
  };
  assert.deepEqual(
    compareReadings(reference, [
      'yi1',
      'xing2',
      'hua1',
      'er2',
      'zhang3',
      'de2',
      'shang4',
    ]),
    {
      syllableCount: 6,
      differences: ['polyphone', 'erhua', 'light particle', 'neutral tone'],
    },
  );
});
