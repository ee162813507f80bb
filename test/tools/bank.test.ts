import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { loadBank } from 'core/bank/load';
import { readCharacterRow, readWordRow } from 'core/bank/rows';
import { chooseCharacters } from 'tools/bank/characters';
import { enlargeBank } from 'tools/bank/enlarge';
import { readLexicon, type Lexicon } from 'tools/bank/lexicon';
import { measureBank, rankQuartiles } from 'tools/bank/measure';
import { characterRow, rowsFile, wordRow } from 'tools/bank/rows';
import { readSyllabus } from 'tools/bank/syllabus';
import { readCommonCharacters } from 'tools/bank/unihan';
import { chooseWords } from 'tools/bank/words';
import { projectPath } from 'tools/shared/paths';

const bank = loadBank();
const characters = bank.items.mono.map(({ text }) => text);
const scratch = mkdtempSync(path.join(tmpdir(), 'bank-'));
after(() => rmSync(scratch, { recursive: true }));

describe('the build', () => {
  let lexicon: Lexicon;
  before(async () => {
    lexicon = await readLexicon();
  });
  const wordsWith = (pattern: RegExp) =>
    new Map([...lexicon].filter(([text]) => pattern.test(text)));

  test('gives the committed words from the packages alone', () => {
    const built = rowsFile(
      chooseWords(new Set(characters), lexicon).map(wordRow),
    );
    assert.deepEqual(
      JSON.parse(built),
      JSON.parse(readFileSync(projectPath('assets/bank/words.json'), 'utf8')),
    );
  });

  test('keeps every id on its card when the bank grows and the cards change places', () => {
    const few = new Map([
      ['薄', ['bo4', 'bao2']],
      ['妈', ['ma1']],
    ]);
    const smaller = [
      ...chooseCharacters(few, wordsWith(/[薄妈]/))
        .map(characterRow)
        .map(readCharacterRow),
      ...chooseWords(new Set(characters.slice(0, 300)), lexicon)
        .map(wordRow)
        .map(readWordRow),
    ];
    const kept = smaller.filter(
      ({ text }) =>
        text.length === 1 || bank.items.multi.some(word => word.text === text),
    );
    assert.ok(
      kept.filter(({ id, order }) => bank.get(id)?.order !== order).length >
        300,
    );
    for (const { id, text, syllables } of kept)
      assert.deepEqual(
        [bank.get(id)?.text, bank.get(id)?.syllables],
        [text, syllables],
      );
  });

  test('stops at a reading that it has no hint for', () => {
    assert.throws(
      () =>
        chooseCharacters(new Map([['妈', ['ma1', 'mo2']]]), wordsWith(/妈/)),
      /hints.txt needs a word for 妈mo2/,
    );
  });

  test('says where Unihan comes from when it is missing', () => {
    assert.throws(
      () => readCommonCharacters(scratch),
      /is missing.*unicode-data/,
    );
  });
});

describe('the check', () => {
  const write = (name: string, ...lines: string[]) =>
    writeFileSync(path.join(scratch, name), `\ufeff${lines.join('\r\n')}\r\n`);

  test('names each reading that the tables do not list, and measures what is held', () => {
    write(
      'words-2021.tsv',
      'table\tword\tnumbered',
      '1\t薄\tbao2/bo2',
      '1\t朋友\tpeng2 you3',
      '2\t妈妈\tma1 ma1',
    );
    write('neutral-tone-2021.tsv', 'word\tnumbered', '妈妈\tma1 ma5');
    write('erhua-2021.tsv', 'word\tnumbered', '小孩儿\txiao3 hai2 r5');
    write(
      'sample-paper-items.tsv',
      'section\titem',
      '1\t哲',
      '1\t滕',
      '2\t国王',
    );
    assert.deepEqual(measureBank(bank.items, readSyllabus(scratch)), {
      disagreements: [
        '薄 bo4, listed as bao2 or bo2',
        '朋友 peng2 you5, listed as peng2 you3',
      ],
      wordsInTables: 3 / 3000,
      sampleCharactersHeld: 0.5,
    });
  });

  test('names a missing table, and one of another form', () => {
    assert.throws(
      () => readSyllabus(path.join(scratch, 'none')),
      /words-2021.tsv is missing/,
    );
    write('words-2021.tsv', 'word,numbered', '薄,bao2');
    assert.throws(() => readSyllabus(scratch), /columns word and numbered/);
  });

  test('ranks an unknown text last', () => {
    assert.deepEqual(
      rankQuartiles(['c', '?', 'a', 'b'], ['a', 'b', 'c', 'd']),
      [2, 3, 5],
    );
  });
});

test('the export is one row of four fields for each item', () => {
  const { stdout } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'tools/bank/export.ts'],
    {
      cwd: projectPath(),
      encoding: 'utf8',
    },
  );
  const [header, ...rows] = stdout.trimEnd().split('\n');
  assert.equal(header, 'id\tcategory\ttext\tpinyin');
  assert.equal(rows.length, Object.values(bank.items).flat().length);
  assert.deepEqual(
    rows.filter(row => !/^\S+\t[a-z]+\t[^\t]+\t([a-z]+[1-5] ?)+$/.test(row)),
    [],
  );
  assert.ok(rows.includes('w:一点儿\tmulti\t一点儿\tyi1 dianr3'));
});

test('an enlarged bank has ten times the cards, each under an id and a place of its own', () => {
  const large = enlargeBank(bank);
  assert.equal(large.items.multi.length, 30_000);
  assert.ok(
    large.items.multi.every(
      (word, index) => large.get(word.id) === word && word.order === index + 1,
    ),
  );
  assert.equal(large.bySyllable.mono.get('weng1')?.length, 20);
});
