import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, it } from 'node:test';
import { parsePaper } from 'tools/scorer/paperFile';
import { projectPath } from 'tools/shared/paths';
import { say, wav } from './support/audio';

describe('the paper file', () => {
  const readings = (text: string) =>
    parsePaper(text).map(({ spoken }) => spoken);

  for (const [name, text] of Object.entries({
    'a byte order mark and Windows line ends':
      '\uFEFFlv4 se4\r\n\r\nju2 zi5\r\n',
    'capitals, ü and 0 for the neutral tone': 'LÜ4 Se4\njü2 zi0',
    'joined syllables and u:': 'lu:4se4\nju2-zi5',
    'full-width letters': 'ｌｖ４\u3000ｓｅ４\nju2 zi5。',
    'spreadsheet cells with characters': '绿色,"lv4 se4"\n,\n橘子\tju2 zi5',
  }))
    it(`may have ${name}`, () => {
      assert.deepEqual(readings(text), [
        ['lv4', 'se4'],
        ['ju2', 'zi5'],
      ]);
    });

  for (const [text, message] of [
    ['ma1\nmā', /Line 2.*"mā" is not numbered pinyin/],
    ['ma1\n\n妈', /Line 3.*no numbered pinyin/],
    ['yin2 hang2/xing2', /Line 1.*whole item/],
    ['m\0a\x001\0', /UTF-8/],
    ['\n', /0 syllables/],
    ['ma1\n'.repeat(1001), /1001 syllables/],
  ] as const)
    it(`is refused with ${message}`, () => {
      assert.throws(() => parsePaper(text), message);
    });
});

describe('npm run score', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'score-'));
  after(() => rmSync(folder, { recursive: true }));
  writeFileSync(path.join(folder, 'paper.txt'), '山 shan1\nda4\nhe2\n');

  const score = (...parameters: string[]) =>
    spawnSync(
      process.execPath,
      ['--import=tsx', projectPath('tools/scorer/score.ts'), ...parameters],
      {
        encoding: 'utf8',
        env: { ...process.env, INIT_CWD: folder },
      },
    );

  it('prints the score and the mistakes as JSON', () => {
    writeFileSync(
      path.join(folder, 'take.wav'),
      wav(['shan4', 'da4'].map(say)),
    );
    assert.deepEqual(JSON.parse(score('1', 'take.wav', 'paper.txt').stdout), {
      score: 9.8,
      mistakes: [
        {
          index: 0,
          syllable: '山',
          expected: 'shan1',
          heard: 'shan4',
          kind: 'wrong',
        },
        {
          index: 2,
          syllable: 'he2',
          expected: 'he2',
          heard: null,
          kind: 'wrong',
        },
      ],
    });
  });

  it('fails with one line when the audio is not audio', () => {
    const { status, stderr } = score('1', 'paper.txt', 'paper.txt');
    assert.equal(status, 1);
    assert.match(stderr, /^A recording of section 1 is damaged.*\n$/);
  });
});
