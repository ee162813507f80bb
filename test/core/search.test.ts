import fc from 'fast-check';
import { loadBank } from 'core/bank/load';
import { MAX_RESULTS, searchBank } from 'core/bank/search';
import { toMarked } from 'core/pinyin/marks';

const bank = loadBank();
const texts = (typed: string) =>
  searchBank(bank, typed).map(({ text }) => text);

test.each([
  'lǜ',
  'lv4',
  'LV',
  'lu:',
  'lü4',
  'lù:',
  'ＬＶ４',
  '　ｌｕ：',
  'lǜ'.normalize('NFD'),
])('%j finds 虑 and not 路', typed => {
  expect(texts(typed)).toContain('虑');
  expect(texts(typed)).not.toContain('路');
});

test('u is not ü, and a typed tone must agree', () => {
  expect(texts('lu4')).toContain('路');
  expect(texts('lu4')).not.toContain('虑');
  expect(texts('lu4')).not.toContain('炉');
  expect(texts('peng3you')).toEqual([]);
});

test.each([
  [
    '朋友',
    [
      '朋友',
      ' 朋 友。',
      'pengyou',
      'Peng You',
      'péngyou',
      'peng2you0',
      'peng-you',
      'pengy',
    ],
  ],
  ['侵略', ['qinlue', 'qinlve', 'qīn lüè', 'qin1 lu:e4']],
  ['区域', ['quyu', 'qvyv', 'qüyü']],
  ['一定', ['yīdìng', 'yídìng']],
  ['偏爱', ["pian'ai", 'piān’ài', 'pianai']],
  [
    '小孩儿',
    [
      '小孩',
      'xiaohair',
      'xiǎoháir',
      'xiao3 hair2',
      'xiao3 hai2 r5',
      'xiao hai er',
      'xiaohai',
    ],
  ],
])('%s comes first however it is typed', (text, queries) => {
  expect(queries.map(typed => texts(typed)[0])).toEqual(
    queries.map(() => text),
  );
});

test('a space or an apostrophe ends a syllable', () => {
  expect(texts('jie')).toEqual(expect.arrayContaining(['街', '饥饿']));
  expect(texts("ji'e")).toEqual(['饥饿']);
  expect(texts('ji e')).toEqual(['饥饿']);
});

test('the item itself comes before words that start with it, and those before the rest', () => {
  const found = texts('银');
  expect(found.slice(0, 2)).toEqual(['银', '银行']);
  const inner = texts('hang2');
  expect(inner.indexOf('航')).toBeLessThan(inner.indexOf('行业'));
  expect(inner.indexOf('行业')).toBeLessThan(inner.indexOf('银行'));
});

test('a first letter gives its sound, then the commonest cards that start with it', () => {
  const [sound, ...cards] = searchBank(bank, 's');
  const expected = [...bank.items.mono, ...bank.items.multi]
    .filter(({ syllables }) => syllables[0]!.startsWith('s'))
    .map(({ order }) => order)
    .sort((first, second) => first - second);
  expect(sound?.id).toBe('initial:s');
  expect(cards.map(({ order }) => order)).toEqual(
    expected.slice(0, MAX_RESULTS - 1),
  );
});

test('finals are found by name, and passages by title', () => {
  const passage = bank.items.passage[0]!;
  expect(texts('van')).toEqual(['üan']);
  expect(searchBank(bank, passage.title)).toContain(passage);
});

test.each(
  ['', '  ', '.*', '4', '😀', 'qqq', 'a'.repeat(100_000)].map(typed => [
    typed.slice(0, 5),
    typed,
  ]),
)('%j finds nothing', (_, typed) => {
  expect(texts(typed)).toEqual([]);
});

test('any word is found by its pinyin in any style', () => {
  const styles = fc.constantFrom(
    toMarked,
    (syllable: string) => syllable.toUpperCase(),
    (syllable: string) => syllable.slice(0, -1).replace('v', 'u:'),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...bank.items.multi),
      styles,
      fc.constantFrom('', ' ', "'"),
      (word, style, gap) =>
        searchBank(bank, word.syllables.map(style).join(gap)).includes(word),
    ),
    { seed: 1, numRuns: 1000 },
  );
});
