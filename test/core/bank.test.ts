import { EXAMPLE_WORDS } from 'core/bank/charts';
import { modelClip } from 'core/bank/clips';
import { loadBank } from 'core/bank/load';
import { CATEGORIES, type Bilingual, type Item } from 'core/bank/types';
import { syllableCharacters } from 'core/pinyin/align';
import { CONTRASTS, contrastsOf } from 'core/pinyin/contrasts';
import { FINALS, INITIALS } from 'core/pinyin/sounds';
import { isErhua, parseSyllable } from 'core/pinyin/syllable';

const bank = loadBank();
const { initial, final, tone, mono, multi } = bank.items;
const sounds = [...initial, ...final, ...tone];

/** The ids of the items that break a rule, so that a failure names them. */
const breaking = <Kind extends Item>(
  items: readonly Kind[],
  rule: (item: Kind, index: number) => unknown,
) => items.filter((item, index) => !rule(item, index)).map(({ id }) => id);

const isBilingual = ({ zh, en }: Bilingual) =>
  /\p{Script=Han}/u.test(zh) && /[a-z]{3}/.test(en);

describe('ids', () => {
  test('find their items, which are numbered from 1', () => {
    const lost = CATEGORIES.flatMap(category =>
      breaking<Item>(
        bank.items[category],
        (item, index) => bank.get(item.id) === item && item.order === index + 1,
      ),
    );
    expect(lost).toEqual([]);
    expect(bank.get('constructor')).toBeUndefined();
  });

  test.each([
    ['initial:zh', 'zh'],
    ['final:van', 'üan'],
    ['tone:3-3', '理想'],
    ['c:行hang2', '行'],
    ['w:朋友', '朋友'],
  ])('keep the form that progress is saved under: %s', (id, text) => {
    expect(bank.get(id)?.text).toBe(text);
  });
});

describe('the charts', () => {
  test('hold every initial and final, and 26 tone items', () => {
    expect(initial.map(({ text }) => text)).toEqual(INITIALS);
    expect(final.map(({ id }) => id).sort()).toEqual(
      FINALS.map(sound => `final:${sound}`).sort(),
    );
    expect(tone).toHaveLength(26);
  });

  test('give each sound and each contrast a tip in both languages', () => {
    expect(
      breaking(
        sounds,
        ({ tip, group }) => isBilingual(tip) && isBilingual(group),
      ),
    ).toEqual([]);
    expect(
      CONTRASTS.filter(contrast => isBilingual(bank.contrastTips[contrast])),
    ).toEqual(CONTRASTS);
    expect(
      breaking(sounds, ({ contrasts }) =>
        contrasts.every(contrast => CONTRASTS.includes(contrast)),
      ),
    ).toEqual([]);
  });

  test('give examples that are in the bank and have the sound', () => {
    expect([...EXAMPLE_WORDS].filter(text => !bank.get(`w:${text}`))).toEqual(
      [],
    );
    const wrong = breaking([...initial, ...final], ({ id, examples }) => {
      const wanted = id === 'final:ê' ? ['final:ie', 'final:ve'] : [id];
      return (
        examples.length >= 3 &&
        examples.every(({ syllables }) =>
          syllables
            .map(parseSyllable)
            .some(
              parts =>
                wanted.includes(`initial:${parts.initial}`) ||
                wanted.includes(`final:${parts.final}`),
            ),
        )
      );
    });
    expect(wrong).toEqual([]);
  });

  test('show each tone pair with words of that pair', () => {
    const pairs = tone.filter(({ id }) => /:\d-\d$/.test(id));
    const wrong = breaking(pairs, pair =>
      [pair, ...pair.examples].every(
        ({ syllables }) =>
          `tone:${syllables.map(syllable => syllable.slice(-1)).join('-')}` ===
          pair.id,
      ),
    );
    expect(pairs).toHaveLength(16);
    expect(wrong).toEqual([]);
  });
});

describe('characters', () => {
  test('are 3,500, with a card for each reading of a polyphone', () => {
    expect(new Set(mono.map(({ text }) => text)).size).toBe(3500);
    expect(
      mono
        .filter(({ text }) => text === '薄')
        .map(({ hint }) => hint)
        .sort(),
    ).toEqual(['薄弱', '薄荷', '薄饼']);
  });

  test('play the card’s own reading, and know the others', () => {
    const card = bank.get('c:薄bao2')!;
    expect(card).toMatchObject({ readings: ['bao2', 'bo2', 'bo4'] });
    expect(modelClip(bank, card)).toEqual({ name: 'bao2', synthetic: true });
  });

  test('have a hint if they are polyphones, and a different one for each reading', () => {
    const unclear = breaking(mono, ({ text, readings, hint }) =>
      readings.length > 1
        ? hint?.includes(text) && hint !== text
        : hint === undefined,
    );
    expect(unclear).toEqual([]);
    const faces = mono.map(({ text, hint }) => `${text}${hint}`);
    expect(
      faces.filter((face, index) => faces.indexOf(face) !== index),
    ).toEqual([]);
  });
});

describe('words', () => {
  test('are 3,000, with 300 or more in a neutral tone and 150 or more with erhua', () => {
    expect(multi).toHaveLength(3000);
    expect(
      multi.filter(({ syllables }) => syllables.join().includes('5')).length,
    ).toBeGreaterThanOrEqual(300);
    expect(
      multi.filter(({ syllables }) => syllables.some(isErhua)).length,
    ).toBeGreaterThanOrEqual(150);
  });

  test('have a syllable for each character but the 儿 of erhua', () => {
    const misaligned = breaking(
      multi,
      ({ text, syllables, spoken }) =>
        spoken.length === syllables.length &&
        syllableCharacters(text, syllables).length === syllables.length &&
        text.length === syllables.length + syllables.filter(isErhua).length,
    );
    expect(misaligned).toEqual([]);
  });

  test.each([
    ['银行', 'yin2 hang2', 'yin2 hang2'],
    ['打算', 'da3 suan5', 'da3 suan5'],
    ['一点儿', 'yi1 dianr3', 'yi4 dianr3'],
    ['雨点儿', 'yu3 dianr3', 'yu2 dianr3'],
    ['馅儿饼', 'xianr4 bing3', 'xianr4 bing3'],
    ['不锈钢', 'bu4 xiu4 gang1', 'bu2 xiu4 gang1'],
    ['此起彼伏', 'ci3 qi3 bi3 fu2', 'ci2 qi3 bi3 fu2'],
  ])('%s is listed as %s and said as %s', (text, listed, spoken) => {
    expect(bank.get(`w:${text}`)).toMatchObject({
      syllables: listed.split(' '),
      spoken: spoken.split(' '),
    });
  });
});

test('the saved contrasts are those that the rules give today', () => {
  const stale = breaking(
    [...mono, ...multi],
    ({ syllables, spoken, contrasts }) =>
      contrastsOf(syllables, spoken).join() === contrasts.join(),
  );
  expect(stale).toEqual([]);
});

test('an imported recording replaces its synthetic clip, and no other', () => {
  const imported = loadBank({
    passages: [],
    recordings: { ma1: 'imported_ma1' },
    practiceRecordings: {},
  });
  expect(imported.clipFor(['ma1'])).toEqual({
    name: 'imported_ma1',
    synthetic: false,
  });
  expect(imported.clipFor(['ma1', 'ma5'])).toEqual({
    name: 'ma1_ma5',
    synthetic: true,
  });
});
