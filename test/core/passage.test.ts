import fc from 'fast-check';
import { layOutPassage, markedPart, sentenceAt } from 'core/passage/layout';
import { loadPassages } from 'core/passage/load';
import type { ImportedContent, RecordedPassage } from 'core/passage/types';
import { isHanzi, syllableCharacters } from 'core/pinyin/align';

const audio = (name: string, synthetic = true) => ({
  clip: { name, synthetic },
  durationMs: 900,
  sentenceStartsMs: [0],
});

const official = (number: number, body = '春天。'): RecordedPassage => ({
  number,
  title: '春',
  body,
  syllables: 'chun1 tian1',
  spoken: 'chun1 tian1',
  phraseStarts: [0],
  charCount: 2,
  contrasts: [],
  audio: audio(`imported_official_${number}`),
});

const importOf = (...passages: RecordedPassage[]): ImportedContent => ({
  passages,
  recordings: {},
  practiceRecordings: {},
});

const sentencesOf = (text: string) =>
  layOutPassage({
    text,
    syllables: Array.from(text).filter(isHanzi).fill('ma1'),
  }).map(paragraph =>
    paragraph.map(({ characters }) =>
      characters.map(({ character }) => character).join(''),
    ),
  );

describe('the practice passages', () => {
  const passages = loadPassages();

  test('keep their ids', () => {
    const titles =
      '小城的早晨 修伞的老人 种子的旅行 谈慢功夫 外婆包的饺子 梯田 不用钉子的房屋 听雪 第一次登台 月亮为什么跟着人走 乡音 沙漠里的胡杨 李时珍问药 学会倾听 赶海';
    expect(
      passages.map(({ id, title, source }) => [id, title, source]),
    ).toEqual(
      titles
        .split(' ')
        .map((title, index) => [
          `passage:practice-${index + 1}`,
          title,
          'practice',
        ]),
    );
  });

  test.each(passages)(
    '$title has 420–550 characters, each with its syllable',
    passage => {
      const hanzi = Array.from(passage.text).filter(isHanzi);
      const erhua = passage.syllables.filter(syllable =>
        /(?<!^e)r\d/.test(syllable),
      );
      expect(passage.charCount).toBe(hanzi.length);
      expect(hanzi.length).toBeGreaterThanOrEqual(420);
      expect(passage.text.length).toBeLessThanOrEqual(550);
      expect(passage.spoken).toHaveLength(hanzi.length - erhua.length);
      expect(syllableCharacters(passage.text, passage.syllables)).toHaveLength(
        passage.spoken.length,
      );
    },
  );
});

describe('an import', () => {
  test('lists the official passages first and moves no id', () => {
    const passages = loadPassages(importOf(official(1), official(2)));
    expect(passages.map(({ id }) => id)).toEqual([
      'passage:official-1',
      'passage:official-2',
      ...loadPassages().map(({ id }) => id),
    ]);
    expect(passages.map(({ order }) => order)).toEqual(
      passages.map((_, index) => index + 1),
    );
  });

  test('keeps an id when the text is corrected or another passage is left out', () => {
    expect(loadPassages(importOf(official(2, '春天！')))[0]).toMatchObject({
      id: 'passage:official-2',
      order: 2,
      text: '春天！',
    });
  });

  test('may give a practice passage a human reading', () => {
    const human = audio('imported_practice_2', false);
    const [first, second] = loadPassages({
      ...importOf(),
      practiceRecordings: { practice_2: human },
    });
    expect(first?.audio.clip).toEqual({ name: 'practice_1', synthetic: true });
    expect(second?.audio).toEqual(human);
  });
});

describe('layout', () => {
  test('puts wán above 玩 in 女儿在这儿玩', () => {
    const syllables = ['nv3', 'er2', 'zai4', 'zher4', 'wan2'];
    const [sentence] = layOutPassage({
      text: '女儿在这儿玩',
      syllables,
    }).flat();
    expect(
      sentence?.characters.map(({ syllableIndex }) => syllableIndex),
    ).toEqual([0, 1, 2, 3, null, 4]);
  });

  test('keeps closing marks and stray punctuation with their sentence', () => {
    expect(sentencesOf('他问：“好吗？！”我笑了。——\n！走吧；天黑了')).toEqual([
      ['他问：“好吗？！”', '我笑了。——'],
      ['！走吧；', '天黑了'],
    ]);
  });

  test('loses and moves no character', () => {
    const texts = fc.string({
      unit: fc.constantFrom(...Array.from('妈儿𫫇，。！”…\n')),
    });
    fc.assert(
      fc.property(texts, text => {
        expect(
          sentencesOf(text)
            .map(paragraph => paragraph.join(''))
            .join('\n'),
        ).toBe(text);
      }),
      { seed: 1 },
    );
  });

  test('marks the 400th syllable, after its erhua', () => {
    const text = `${'妈，'.repeat(399)}\n花儿开了。`;
    const syllables = [
      ...Array<string>(399).fill('ma1'),
      'huar1',
      'kai1',
      'le5',
    ];
    const characters = layOutPassage({ text, syllables })
      .flat()
      .flatMap(each => each.characters);
    expect(characters.filter(each => each.endsMarkedPart)).toMatchObject([
      { character: '儿' },
    ]);
    const part = markedPart({ text, syllables, spoken: syllables });
    expect(part.text).toBe(text.slice(0, -3));
    expect(part.spoken).toHaveLength(400);
  });

  test('takes a short passage whole', () => {
    const reading = { text: '好。', syllables: ['hao3'], spoken: ['hao3'] };
    expect(markedPart(reading)).toEqual(reading);
  });

  test('finds the sentence being read', () => {
    expect(
      [0, 300, 1999, 2000, 9000].map(at => sentenceAt([300, 2000, 5000], at)),
    ).toEqual([0, 0, 0, 1, 2]);
  });
});
