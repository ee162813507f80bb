import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import type { Mistake, Paper, PaperItem, SectionIndex } from 'core/exam/types';
import { scoreRecordings, scoreSection } from 'functions/scorer/exam';
import { loadModel, type Model } from 'functions/scorer/model';
import { concatenate } from 'functions/scorer/samples';
import { MODEL_FOLDER } from 'tools/scorer/folders';
import { parsePaper } from 'tools/scorer/paperFile';
import { SAMPLE_RATE } from 'tools/voice/format';
import {
  cough,
  humming,
  noise,
  read,
  say,
  silence,
  tone,
  wav,
} from './support/audio';
import { CHARACTERS, CLAUSES, WORDS } from './support/texts';

const ROW = CHARACTERS.slice(0, 10);

let model: Model;
before(async () => {
  model = await loadModel(MODEL_FOLDER);
});

const described = ({ index, expected, heard }: Mistake) =>
  `${index} ${expected} as ${heard}`;

async function mark(
  section: SectionIndex,
  items: PaperItem[],
  parts: Float32Array[],
) {
  const { score, mistakes } = await scoreSection(model, section, items, [
    wav(parts),
  ]);
  return { score, mistakes: mistakes.map(described) };
}

describe('section 1', () => {
  const FULL_MARKS = { score: 10, mistakes: [] };

  it('gives a clean reading full marks', async () => {
    assert.deepEqual(await mark(1, CHARACTERS, read(CHARACTERS)), FULL_MARKS);
  });

  it('names a wrong initial, a wrong tone and a wholly wrong syllable', async () => {
    const parts = read(ROW)
      .with(0, say('san1'))
      .with(4, say('jia4'))
      .with(7, say('bai2'));
    assert.deepEqual(await mark(1, ROW, parts), {
      score: 9.7,
      mistakes: ['0 shan1 as san1', '4 jia1 as jia4', '7 lu4 as bai2'],
    });
  });

  it('charges a skipped character and a skipped row, and nothing after them', async () => {
    const parts = read(CHARACTERS).toSpliced(10, 10).toSpliced(3, 1);
    const skipped = [3, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19];
    assert.deepEqual(await mark(1, CHARACTERS, parts), {
      score: 8.9,
      mistakes: skipped.map(
        index => `${index} ${CHARACTERS[index]!.spoken[0]} as null`,
      ),
    });
  });

  it('charges only what is left after an early stop', async () => {
    assert.equal(
      (await mark(1, CHARACTERS, read(CHARACTERS.slice(0, 4)))).score,
      7.4,
    );
  });

  it('counts the second of two readings, for better or worse', async () => {
    const parts = read(ROW)
      .toSpliced(5, 0, say('jia4'))
      .toSpliced(0, 0, say('san1'));
    assert.deepEqual((await mark(1, ROW, parts)).mistakes, ['4 jia1 as jia4']);
  });

  it('ignores a cough, a long pause and words after the end', async () => {
    const parts = read(ROW)
      .toSpliced(7, 0, silence(6))
      .toSpliced(2, 0, cough());
    assert.deepEqual(
      await mark(1, ROW, [...parts, say('nian4 wan2 le5')]),
      FULL_MARKS,
    );
  });

  it('hears a quiet reading after a knock on the microphone', async () => {
    const quietly = read(CHARACTERS).map(part =>
      part.map(sample => sample / 30),
    );
    assert.deepEqual(
      await mark(1, CHARACTERS, [noise(0.5), silence(0.5), ...quietly]),
      FULL_MARKS,
    );
  });

  it('hears tones through mains hum', async () => {
    const reading = concatenate(
      read(ROW).flatMap(part => [part, silence(0.8)]),
    );
    const hum = tone(20, 60);
    const spoilt = reading.map((sample, index) => sample + hum[index]! / 6);
    assert.deepEqual(await mark(1, ROW, [spoilt]), FULL_MARKS);
  });

  it('passes any reading of a polyphone, and no other', async () => {
    const paper = parsePaper(
      '行 xing2 / hang2\n好 hao3 / hao4\n乐 le4 / yue4\n大 da4 / dai4',
    );
    const { mistakes } = await mark(
      1,
      paper,
      ['hang2', 'hao4', 'le4', 'da1'].map(say),
    );
    assert.deepEqual(mistakes, ['3 da4 as da1']);
  });

  for (const [name, parts] of Object.entries({
    silence: () => [silence(5)],
    noise: () => [noise(5)],
    'a beep': () => [tone(0.3, 880), silence(2)],
    humming: () => [humming(5)],
    'other characters': () => read(CHARACTERS.slice(10, 20)),
    'some other text': () => read(CLAUSES.slice(0, 2)),
  }))
    it(`gives ${name} no marks`, async () => {
      assert.equal((await mark(1, ROW, parts())).score, 0);
    });
});

describe('section 2', () => {
  it('charges each wrong syllable, and lets a word be read again', async () => {
    const parts = read(WORDS)
      .with(8, say('dian4 hua2'))
      .toSpliced(2, 0, say('lao3 si1'));
    assert.deepEqual(await mark(2, WORDS, parts), {
      score: 19.8,
      mistakes: ['17 hua4 as hua2'],
    });
  });
});

describe('section 3', () => {
  it('gives a clean reading full marks', async () => {
    assert.equal((await mark(3, CLAUSES, read(CLAUSES))).score, 30);
  });

  it('charges each syllable of a skipped clause', async () => {
    assert.equal(
      (await mark(3, CLAUSES, read(CLAUSES).toSpliced(2, 1))).score,
      29.3,
    );
  });

  it('charges added syllables and going back', async () => {
    const parts = read(CLAUSES);
    const stumbling = parts
      .toSpliced(4, 0, say('ju4 shuo1'))
      .toSpliced(1, 0, parts[1]!);
    assert.equal((await mark(3, CLAUSES, stumbling)).score, 29.3);
  });
});

describe('section 4', () => {
  for (const [name, parts] of Object.entries({
    humming: () => [humming(33)],
    'a tone': () => [tone(33, 220)],
    'one repeated syllable': () =>
      Array.from({ length: 45 }, (_, index) => say(`la${1 + (index % 4)}`)),
    'a few sentences with a long silence between': () =>
      read(CLAUSES).toSpliced(3, 0, silence(20)),
  }))
    it(`gives ${name} no marks`, async () => {
      assert.equal((await mark(4, [], parts())).score, 0);
    });
});

describe('a whole exam', () => {
  const paper: Paper = {
    characters: CHARACTERS,
    words: WORDS,
    passage: { id: 'home', title: '家乡', clauses: CLAUSES },
    topics: ['朋友', '家乡'],
  };
  const talk = () => [
    wav([...read(CLAUSES), ...read(CLAUSES), ...read(CLAUSES)]),
  ];

  it('adds up the sections, and says where in which file a mistake lies', async () => {
    const characters = read(CHARACTERS);
    const slip = say('mi4');
    const { mistakes, ...result } = await scoreRecordings(model, paper, [
      [
        wav(characters.slice(0, 10)),
        wav([silence(2), slip, ...characters.slice(11)]),
      ],
      [wav(read(WORDS))],
      [wav(read(CLAUSES))],
      talk(),
    ]);
    assert.deepEqual(result, {
      sections: [9.9, 20, 30, 34],
      total: 93.9,
      weakContrasts: [],
      notJudged: ['vocabulary', 'grammar', 'topic', 'intonation'],
    });
    const { span, ...mistake } = mistakes[0]!;
    assert.deepEqual(mistake, {
      section: 1,
      index: 10,
      syllable: '米',
      expected: 'mi3',
      heard: 'mi4',
      kind: 'wrong',
    });
    assert.equal(span?.file, 1);
    assert.ok(
      span.startMs > 1950 &&
        span.endMs < 2000 + (1000 * slip.length) / SAMPLE_RATE,
    );
    assert.ok(span.endMs - span.startMs > 200);
  });

  it('names the contrast that a speaker merges, and marks her talk down for it', async () => {
    const withAccent = (items: PaperItem[]) => [
      wav(
        items.map(({ spoken }) => say(spoken.join(' ').replaceAll('sh', 's'))),
      ),
    ];
    const recordings = [
      ...[CHARACTERS, WORDS, CLAUSES].map(withAccent),
      talk(),
    ];
    const { weakContrasts, sections } = await scoreRecordings(
      model,
      paper,
      recordings,
    );
    assert.deepEqual(weakContrasts, ['s/sh']);
    assert.ok(sections[3] > 0 && sections[3] < 30);
  });

  it('is refused when nobody speaks in sections 1 to 3', async () => {
    const recordings = [
      [wav([silence(4)])],
      [wav([noise(4)])],
      [wav([tone(0.3, 880), cough()])],
      talk(),
    ];
    await assert.rejects(scoreRecordings(model, paper, recordings), {
      reason: 'no-speech',
    });
  });
});
