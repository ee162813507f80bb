import { alignText } from 'core/pinyin/align';
import {
  contrastBetween,
  contrastsOf,
  twinOf,
  type Contrast,
} from 'core/pinyin/contrasts';
import { SPELLINGS } from 'core/pinyin/inventory';
import { readSyllable, toMarked, toMarkedText } from 'core/pinyin/marks';
import { spokenSyllables } from 'core/pinyin/sandhi';
import { FINALS, INITIALS } from 'core/pinyin/sounds';
import { parseSyllable, spellSyllable } from 'core/pinyin/syllable';

const SYLLABLES = SPELLINGS.flatMap(spelling =>
  ['1', '2', '3', '4', '5', ...(spelling === 'e' ? [] : ['r3'])].map(
    ending => spelling + ending,
  ),
);

describe('syllables', () => {
  test.each([
    ['ju1', 'j', 'v'],
    ['yu2', '', 'v'],
    ['lu4', 'l', 'u'],
    ['lv4', 'l', 'v'],
    ['yi1', '', 'i'],
    ['zi4', 'z', '-iz'],
    ['zhi1', 'zh', '-izh'],
    ['ri4', 'r', '-izh'],
    ['liu2', 'l', 'iou'],
    ['wei4', '', 'uei'],
    ['qun2', 'q', 'vn'],
    ['lun2', 'l', 'uen'],
    ['weng1', '', 'ueng'],
    ['yong3', '', 'iong'],
    ['er2', '', 'er'],
  ])('%s is %j + %s', (syllable, initial, final) => {
    expect(parseSyllable(syllable)).toMatchObject({
      initial,
      final,
      erhua: false,
    });
  });

  test('are made of the test’s initials and finals, and spell back as they were', () => {
    const parts = SYLLABLES.map(parseSyllable);
    expect(parts.map(spellSyllable)).toEqual(SYLLABLES);
    expect(new Set(parts.map(({ initial }) => initial))).toEqual(
      new Set([...INITIALS, '']),
    );
    expect(new Set([...parts.map(({ final }) => final), 'ê'])).toEqual(
      new Set([...FINALS, 'io']),
    );
  });

  test.each(['', 'ma', 'ma6', 'r5', 'fi1', 'lü4'])(
    '%j is refused by name',
    text => {
      expect(() => parseSyllable(text)).toThrow(
        `"${text}" is not a Mandarin syllable`,
      );
    },
  );
});

describe('tone marks', () => {
  test('stand on the right vowel, precomposed', () => {
    expect(
      toMarkedText('lve4 liu2 gui4 dou1 xiong2 nar3 zi5 nv3'.split(' ')),
    ).toBe('lüè liú guì dōu xióng nǎr zi nǚ');
  });

  test('read back for every syllable', () => {
    expect(SYLLABLES.map(toMarked).map(readSyllable)).toEqual(SYLLABLES);
  });

  test.each(['lve4', 'lüe4', 'lu:e4', 'lue4', 'LÜÈ', 'luè', ' ｌｖｅ４ '])(
    '%s is lüè',
    typed => {
      expect(readSyllable(typed)).toBe('lve4');
    },
  );

  test.each([
    ['lu4', 'lu4'],
    ['jü1', 'ju1'],
    ['de0', 'de5'],
    ['ɡɑ̄nɡ', 'gang1'],
  ])('%s is %s', (typed, syllable) => {
    expect(readSyllable(typed)).toBe(syllable);
  });

  test.each(['', 'xi an', 'mǎ4', 'ma12', 'ma7', '注de', 'OK'])(
    '%j is no syllable',
    typed => {
      expect(readSyllable(typed)).toBeUndefined();
    },
  );
});

test.each([
  ['一百', 'yi1 bai3', 'yi4 bai3'],
  ['一心一意', 'yi1 xin1 yi1 yi4', 'yi4 xin1 yi2 yi4'],
  ['第一次', 'di4 yi1 ci4', 'di4 yi1 ci4'],
  ['看一看', 'kan4 yi1 kan4', 'kan4 yi5 kan4'],
  ['一步一步', 'yi1 bu4 yi1 bu4', 'yi2 bu4 yi2 bu4'],
  ['一个', 'yi1 ge5', 'yi2 ge5'],
  ['一月一号', 'yi1 yue4 yi1 hao4', 'yi1 yue4 yi1 hao4'],
  ['三万一千', 'san1 wan4 yi1 qian1', 'san1 wan4 yi4 qian1'],
  ['万一下雨', 'wan4 yi1 xia4 yu3', 'wan4 yi1 xia4 yu3'],
  ['医院', 'yi1 yuan4', 'yi1 yuan4'],
  ['不要', 'bu4 yao4', 'bu2 yao4'],
  ['不好', 'bu4 hao3', 'bu4 hao3'],
  ['是不是', 'shi4 bu4 shi4', 'shi4 bu5 shi4'],
  ['一动不动', 'yi1 dong4 bu4 dong4', 'yi2 dong4 bu2 dong4'],
  ['部队', 'bu4 dui4', 'bu4 dui4'],
  ['展览馆', 'zhan3 lan3 guan3', 'zhan2 lan2 guan3'],
  ['姐姐', 'jie3 jie5', 'jie3 jie5'],
])('%s, %s, is said %s', (text, dictionary, spoken) => {
  expect(spokenSyllables(text, dictionary.split(' ')).join(' ')).toBe(spoken);
});

test('the 儿 of erhua takes no syllable, and that of 女儿 does', () => {
  const aligned = alignText('女儿在这儿玩。', [
    'nv3',
    'er2',
    'zai4',
    'zher4',
    'wan2',
  ]);
  expect(aligned.map(({ syllableIndex }) => syllableIndex)).toEqual([
    0,
    1,
    2,
    3,
    null,
    4,
    null,
  ]);
});

describe('contrasts', () => {
  test.each<[string, Contrast, string]>([
    ['nao3', 'n/l', 'lao3'],
    ['fa1', 'f/h', 'hua1'],
    ['hu2', 'f/h', 'fu2'],
    ['zi4', 'z/zh', 'zhi4'],
    ['shi1', 's/sh', 'si1'],
    ['rou4', 'r/l', 'lou4'],
    ['ying1', 'in/ing', 'yin1'],
    ['xian1', 'an/ang', 'xiang1'],
    ['yu2', 'ü/i', 'yi2'],
    ['cha2', 'aspiration', 'zha2'],
    ['ma2', 'tone2/3', 'ma3'],
    ['huar1', 'erhua', 'hua1'],
  ])(
    '%s without %s is %s, and the slip is named either way round',
    (syllable, contrast, twin) => {
      expect(contrastsOf([syllable])).toContain(contrast);
      expect(twinOf(syllable, contrast)).toBe(twin);
      expect([
        contrastBetween(syllable, twin),
        contrastBetween(twin, syllable),
      ]).toEqual([contrast, contrast]);
    },
  );

  test('a slip that Mandarin has no syllable for has no twin', () => {
    expect(twinOf('zhuang1', 'z/zh')).toBeUndefined();
    expect(twinOf('ri4', 'r/l')).toBeUndefined();
  });

  test('a word is tagged by how it is said', () => {
    expect(contrastsOf(['bu4', 'yao4'], ['bu2', 'yao4'])).toEqual([
      'tone2/3',
      'tone1/4',
      'sandhi',
    ]);
    expect(contrastsOf(['ma1', 'ma5'])).toEqual(['tone1/4', 'neutral']);
  });
});
