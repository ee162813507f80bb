import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { loadBank } from 'core/bank/load';
import { PRACTICE_RECORDS } from 'core/passage/load';
import type { AnnotatedPassage } from 'tools/content/annotate';
import { readImport, removeImport } from 'tools/content/importer/folder';
import { importContent } from 'tools/content/importer/importContent';
import { findRecordings } from 'tools/content/importer/recordings';
import { findSentenceStarts } from 'tools/content/importer/sentenceStarts';
import { phrasesOf } from 'tools/content/phrases';
import { projectPath } from 'tools/shared/paths';
import { clipPath, clipsIn } from 'tools/voice/audioFolder';
import { SAMPLE_RATE } from 'tools/voice/format';
import { encodeMp3 } from 'tools/voice/mp3';
import { speakPassage } from 'tools/voice/passage';
import { speakWord } from 'tools/voice/speak';

const scratch = mkdtempSync(path.join(tmpdir(), 'import-'));
after(() => rmSync(scratch, { recursive: true }));

function folderWith(files: Record<string, string | Buffer> = {}): string {
  const folder = mkdtempSync(path.join(scratch, 'folder-'));
  for (const [name, data] of Object.entries(files))
    writeFileSync(path.join(folder, name), data);
  return folder;
}

const passage = (
  number: number,
  title: string,
  syllables: string,
): AnnotatedPassage => ({
  record: {
    number,
    title,
    body: `${title}。好。`,
    syllables,
    spoken: syllables,
    phraseStarts: [0, 1],
    charCount: 2,
    contrasts: [],
  },
  doubts: [],
});

const SPRING = passage(1, '春', 'chun1 hao3');
const LONG = passage(2, '长', 'zhang3 hao3');

async function runImport(
  folder: string,
  passages: AnnotatedPassage[],
  recordings?: Record<string, string | Buffer>,
) {
  const messages: string[] = [];
  const content = await importContent({
    passages,
    folder,
    recordingsFolder: recordings && folderWith(recordings),
    voice: 'one voice',
    report: message => messages.push(message),
  });
  return {
    content,
    messages,
    clips: content.passages.map(({ audio }) => audio.clip.name),
  };
}

/** Every file under a folder, with the time that it was written. */
const snapshot = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' }).map(name => {
    const stats = statSync(path.join(folder, name));
    return [name, stats.isFile() && stats.mtimeMs];
  });

test('an import, a correction, a failure, a renumbering and a removal', async t => {
  const folder = folderWith();
  const first = await runImport(folder, [SPRING, LONG]);

  await t.test(
    'the app lists the import first, each passage with its reading',
    async () => {
      const [listed] = loadBank(await readImport(folder)).items.passage;
      assert.equal(listed?.id, 'passage:official-1');
      assert.equal(listed.audio.sentenceStartsMs.length, 2);
      assert.match(listed.audio.clip.name, /^imported_[a-z0-9_]+$/);
      assert.deepEqual(clipsIn(folder), first.clips);
      assert.deepEqual(first.messages, [
        'Passage 1 of 2: 春',
        'Passage 2 of 2: 长',
      ]);
    },
  );

  await t.test(
    'a correction renders only its passage, and drops the old clip',
    async () => {
      const writtenAt = () =>
        statSync(clipPath(first.clips[0]!, folder)).mtimeMs;
      const before = writtenAt();
      const { clips } = await runImport(folder, [
        SPRING,
        passage(2, '长', 'chang2 hao3'),
      ]);
      assert.equal(writtenAt(), before);
      assert.notEqual(clips[1], first.clips[1]);
      assert.deepEqual(clipsIn(folder), clips);
    },
  );

  await t.test(
    'a failure part of the way leaves the last import whole',
    async () => {
      const before = snapshot(folder);
      const recordings = {
        'a1.mp3': await encodeMp3(speakWord(['a1'])),
        'ma1.mp3': await encodeMp3(new Float32Array(SAMPLE_RATE)),
      };
      await assert.rejects(
        runImport(folder, [SPRING], recordings),
        /ma1\.mp3: It is silent/,
      );
      assert.deepEqual(snapshot(folder), before);
    },
  );

  await t.test(
    'a passage that changes its number brings a warning',
    async () => {
      const { messages } = await runImport(folder, [
        passage(1, '长', 'chang2 hao3'),
      ]);
      assert.match(messages.join(), /Warning: "长" becomes passage 1/);
    },
  );

  await t.test(
    'removal leaves only what the import did not write',
    async () => {
      writeFileSync(clipPath('mine', folder), '');
      await removeImport(folder);
      assert.deepEqual(readdirSync(folder), ['raw']);
      assert.deepEqual(clipsIn(folder), ['mine']);
    },
  );
});

test('human recordings replace the clips of a passage, a word and a syllable', async () => {
  const folder = folderWith();
  const word = await encodeMp3(speakWord(['peng2', 'you5']));
  const { content, messages } = await runImport(folder, [SPRING, LONG], {
    '作品1号.mp3': await encodeMp3(
      speakPassage(phrasesOf(SPRING.record)).samples,
    ),
    '朋友.mp3': word,
    'lǜ.MP3': word,
    'intro.mp3': word,
  });
  const bank = loadBank(content);
  const clips = [
    bank.items.passage[0]!.audio.clip,
    bank.clipFor(['peng2', 'you5']),
    bank.clipFor(['lv4']),
  ];
  for (const { name, synthetic } of clips)
    assert.ok(!synthetic && existsSync(clipPath(name, folder)), name);
  assert.equal(bank.items.passage[0]?.audio.sentenceStartsMs.length, 2);
  assert.equal(bank.items.passage[1]?.audio.clip.synthetic, true);
  assert.match(messages.join(), /Skipping 1 .*intro\.mp3/);
});

test('recordings are matched by number, text or pinyin, and never by a guess', async () => {
  const readings = [
    { text: '雨伞', syllables: ['yu3', 'san3'], spoken: ['yu2', 'san3'] },
    { text: '薄', syllables: ['bao2'], spoken: ['bao2'] },
    { text: '薄', syllables: ['bo2'], spoken: ['bo2'] },
  ];
  const clipsFor = async (...names: string[]) => {
    const folder = folderWith(
      Object.fromEntries(names.map(name => [name, ''])),
    );
    return [
      ...(
        await findRecordings(folder, ['official_7', 'practice_7'], readings)
      ).files.keys(),
    ];
  };
  for (const name of ['雨伞.wav', 'yu3_san3.mp3', 'yu2san3.mp3', 'yǔ sǎn.m4a'])
    assert.deepEqual(await clipsFor(name, `._${name}`, 'notes.txt'), [
      'yu2_san3',
    ]);
  assert.deepEqual(await clipsFor('07 春.mp3', 'practice-7.mp3'), [
    'official_7',
    'practice_7',
  ]);
  await assert.rejects(clipsFor('薄.mp3'), /could be bao2 or bo2/);
  await assert.rejects(
    clipsFor('7.mp3', '作品7号.mp3'),
    /second recording of official_7/,
  );
  await assert.rejects(clipsFor('8.mp3'), /has no recording named/);
});

test('the sentences of a recording are found from its pauses', () => {
  const sentences = phrasesOf(PRACTICE_RECORDS[0]!).slice(0, 6);
  const { samples, sentenceStartsMs } = speakPassage(sentences);
  const sound = { samples, sampleRate: SAMPLE_RATE };
  const counts = sentences.map(
    phrases => phrases.flatMap(({ spoken }) => spoken).length,
  );
  const found = findSentenceStarts(sound, counts);
  sentenceStartsMs.forEach((start, index) =>
    assert.ok(Math.abs(found[index]! - start) < 200),
  );
  assert.throws(
    () => findSentenceStarts({ ...sound, samples: speakWord(['a1']) }, counts),
    /fewer pauses/,
  );
});

test('--check prints the passages as JSON and writes nothing', () => {
  const folder = folderWith({ 'passages.md': '作品3号 雨\n那儿有2把雨伞。' });
  const { stdout } = spawnSync(
    process.execPath,
    [
      '--import',
      'tsx',
      'tools/content/import.ts',
      'passages.md',
      '--check',
      '--out',
      '.',
    ],
    {
      cwd: projectPath(),
      env: { ...process.env, INIT_CWD: folder },
      encoding: 'utf8',
    },
  );
  assert.deepEqual(JSON.parse(stdout), [
    {
      number: 3,
      title: '雨',
      body: '那儿有两把雨伞。',
      syllables: 'nar4 you3 liang3 ba3 yu3 san3',
    },
  ]);
  assert.deepEqual(readdirSync(folder), ['passages.md']);
});
