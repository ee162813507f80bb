import fc from 'fast-check';
import { loadBank } from 'core/bank/load';
import type { Paper, PaperItem } from 'core/exam/types';
import { toClauses } from 'core/paper/clauses';
import { makePaper } from 'core/paper/makePaper';
import { markedPart } from 'core/passage/layout';
import { FINALS, FULL_TONES, INITIALS } from 'core/pinyin/sounds';
import { parseSyllable, type SyllableParts } from 'core/pinyin/syllable';

const bank = loadBank();
const seeds = fc.integer({ min: 0, max: 2 ** 32 - 1 });
const numbers = fc.integer({ min: 1, max: 200 });

const listed = ({ text }: PaperItem) =>
  bank.get(`w:${text}`)!.syllables.map(parseSyllable);
const itemTexts = ({ characters, words }: Paper) =>
  [...characters, ...words].map(({ text }) => text);

/** What a section lacks of the quotas that both sections have. */
function soundFaults(
  items: SyllableParts[][],
  fewestOfTone: number,
  mostOfTone: number,
) {
  const syllables = items.flat();
  const count = (fits: (parts: SyllableParts) => boolean) =>
    syllables.filter(fits).length;
  return [
    ...(syllables.length === 100 ? [] : ['size']),
    ...[...INITIALS, ''].filter(
      sound => count(({ initial }) => initial === sound) < 3,
    ),
    // ê is a syllable only as an interjection.
    ...FINALS.filter(
      sound =>
        sound !== 'ê' &&
        count(({ final, erhua }) => final === sound && !erhua) < 2,
    ),
    ...FULL_TONES.filter(wanted => {
      const uses = count(({ tone }) => tone === wanted);
      return uses < fewestOfTone || uses > mostOfTone;
    }),
    ...items.filter(([first], index) => {
      const last = items[index - 1]?.slice(-1)[0];
      return last?.initial === first!.initial || last?.final === first!.final;
    }),
  ];
}

test('every paper meets the quotas, over 1,000 seeds', () => {
  fc.assert(
    fc.property(fc.noBias(seeds), numbers, (seed, number) => {
      const paper = makePaper(bank, seed, number);
      const characters = paper.characters.map(({ spoken }) =>
        spoken.map(parseSyllable),
      );
      const words = paper.words.map(listed);
      const tonePairs = words.map(word =>
        word.map(({ tone }) => tone).join(''),
      );
      const pairsLike = (pattern: RegExp) =>
        tonePairs.filter(pair => pattern.test(pair)).length;
      const erhuaFinals = words
        .flat()
        .filter(({ erhua }) => erhua)
        .map(({ final }) => final);

      expect(new Set(itemTexts(paper)).size).toBe(150);
      expect(soundFaults(characters, 23, 27)).toEqual([]);
      expect(
        characters.flat().filter(({ tone, erhua }) => tone === 5 || erhua),
      ).toEqual([]);
      expect(soundFaults(words, 15, 32)).toEqual([]);
      expect(pairsLike(/^\d\d$/)).toBe(50);
      expect(pairsLike(/33/)).toBeGreaterThanOrEqual(3);
      expect(pairsLike(/3[124]/)).toBeGreaterThanOrEqual(4);
      expect(pairsLike(/5/)).toBeGreaterThanOrEqual(3);
      expect(new Set(erhuaFinals).size).toBe(4);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('five mocks in a row repeat no passage, no topic and under 5% of items', () => {
  fc.assert(
    fc.property(seeds, numbers, (seed, first) => {
      const papers = [0, 1, 2, 3, 4].map(later =>
        makePaper(bank, seed, first + later),
      );
      expect(new Set(papers.map(({ passage }) => passage.id)).size).toBe(5);
      expect(new Set(papers.flatMap(({ topics }) => topics)).size).toBe(10);
      expect(new Set(papers.flatMap(itemTexts)).size).toBeGreaterThan(
        0.95 * 750,
      );
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('a seed and a number fix the paper, and the sixth is not the first again', () => {
  const first = makePaper(bank, 7, 1);
  const sharedWithFirst = (paper: Paper) =>
    itemTexts(paper).filter(text => itemTexts(first).includes(text)).length;
  expect(makePaper(bank, 7, 1)).toEqual(first);
  expect(sharedWithFirst(makePaper(bank, 8, 1))).toBeLessThan(15);
  expect(sharedWithFirst(makePaper(bank, 7, 6))).toBeLessThan(75);
});

test('any reading of a polyphone passes, and either ending of a word that has two', () => {
  const items = Array.from({ length: 20 }, (_, seed) =>
    makePaper(bank, seed, 1),
  ).flatMap(({ characters, words }) => [...characters, ...words]);
  const open = items.filter(({ alternatives }) => alternatives.length > 0);
  expect(new Set(open.map(({ text }) => text.length))).toEqual(new Set([1, 2]));
  for (const { text, spoken, alternatives } of open) {
    const [usual, ...others] = bank.items.mono
      .filter(card => card.text === text)
      .map(card => card.spoken);
    if (usual) expect(spoken).toEqual(usual);
    expect(alternatives).toEqual(
      usual
        ? expect.arrayContaining(others)
        : [[spoken[0], spoken[1]!.replace(/\d/, '5')]],
    );
  }
});

test('official passages take over once there are five', () => {
  const sourcesSet = (count: number) => {
    const passage = bank.items.passage.map((item, index) =>
      index < count
        ? { ...item, id: `official-${index}`, source: 'official' as const }
        : item,
    );
    const imported = { ...bank, items: { ...bank.items, passage } };
    return new Set(
      [1, 2, 3, 4, 5].map(number =>
        makePaper(imported, 1, number).passage.id.startsWith('official'),
      ),
    );
  };
  expect(sourcesSet(5)).toEqual(new Set([true]));
  expect(sourcesSet(4)).toContain(false);
});

describe('clauses', () => {
  test('are the first 400 syllables of each passage, with nothing lost', () => {
    for (const marked of bank.items.passage.map(markedPart)) {
      const clauses = toClauses(marked);
      expect(marked.spoken).toHaveLength(400);
      expect(clauses.flatMap(({ spoken }) => spoken)).toEqual(marked.spoken);
      expect(clauses.map(({ text }) => text).join('')).toBe(marked.text);
    }
  });

  const cut = (text: string, spoken: string[]) =>
    toClauses({ text, syllables: spoken, spoken }).map(clause => clause.text);

  test('keep quotation marks and the 儿 of erhua with their words', () => {
    expect(
      cut('他说：“在这儿！”\n好。', ['ta1', 'shuo1', 'zai4', 'zher4', 'hao3']),
    ).toEqual(['他说：', '“在这儿！”\n', '好。']);
  });

  test('stay short where a text has no punctuation', () => {
    expect(
      cut('天'.repeat(120), Array(120).fill('tian1')).map(
        ({ length }) => length,
      ),
    ).toEqual([50, 50, 20]);
  });
});
