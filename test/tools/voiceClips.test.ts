/** Checks the audio files that ship. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import NodeID3 from 'node-id3';
import { clipName, modelClip } from 'core/bank/clips';
import { loadBank } from 'core/bank/load';
import { toneOf } from 'core/pinyin/syllable';
import { AUDIO_FOLDER, clipPath, clipsIn } from 'tools/voice/audioFolder';
import { loudness } from 'tools/voice/loudness';
import { pitchTrack } from 'tools/voice/measure/pitchTrack';
import { toneShape } from 'tools/voice/measure/toneShape';
import { decodeMp3, mp3Decoder } from 'tools/voice/mp3';
import { sum } from 'tools/voice/numbers';
import { appScript } from 'tools/voice/script';
import { TONED_SYLLABLES } from 'tools/voice/tonedSyllables';

const bank = loadBank();
const files = new Map(
  clipsIn(AUDIO_FOLDER).map(name => [name, readFileSync(clipPath(name))]),
);

test('every item has a clip', () => {
  const items = Object.values(bank.items).flat();
  assert.ok(items.length > 6000);
  assert.deepEqual(
    items
      .filter(item => !files.has(modelClip(bank, item).name))
      .map(({ id }) => id),
    [],
  );
});

test('the clips are those that `npm run voice:build` would leave', () => {
  const { words, passages } = appScript();
  const wanted = new Set([
    'beep',
    ...words.map(clipName),
    ...passages.map(({ clip }) => clip),
  ]);
  assert.deepEqual(
    [...wanted].filter(name => !files.has(name)),
    [],
  );
  assert.deepEqual(
    [...files.keys()].filter(name => !wanted.has(name)),
    [],
  );
});

test('every name is an Android resource name, and needs no escaping or case on iOS', () => {
  // A digit also keeps a name from being a Java keyword, as `long` is.
  const valid = /^(beep|[a-z][a-z0-9_]*\d)\.mp3$/;
  assert.deepEqual(
    readdirSync(path.join(AUDIO_FOLDER, 'raw')).filter(
      file => !valid.test(file),
    ),
    [],
  );
});

test('every clip decodes, is not silent and is tagged as synthetic', async () => {
  const decode = await mp3Decoder();
  for (const [name, bytes] of files) {
    const { samples, sampleRate } = decode(bytes);
    assert.ok(samples.length > 0.2 * sampleRate, `${name} is cut short`);
    assert.ok(loudness(samples) > 0.05, `${name} is silent`);
    assert.match(
      NodeID3.read(bytes).userDefinedText?.[0]?.value ?? '',
      /合成.*synthetic/,
      name,
    );
  }
});

test('the clips take under 40 MB', () => {
  assert.ok(sum([...files.values()].map(bytes => bytes.length)) < 40e6);
});

test('at least 99% of single syllables have the shape of their tone', async () => {
  const decode = await mp3Decoder();
  const wrong = TONED_SYLLABLES.filter(
    syllable =>
      toneShape(pitchTrack(decode(files.get(syllable)!).samples)) !==
      toneOf(syllable),
  );
  assert.ok(wrong.length <= 0.01 * TONED_SYLLABLES.length, wrong.join(' '));
});

test('a passage’s timings match its clip', async () => {
  for (const { audio } of bank.items.passage) {
    const { samples, sampleRate } = await decodeMp3(
      files.get(audio.clip.name)!,
    );
    const after = (ms: number) =>
      loudness(
        samples
          .subarray((ms * sampleRate) / 1000)
          .subarray(0, 0.4 * sampleRate),
      );
    assert.ok(
      Math.abs((1000 * samples.length) / sampleRate - audio.durationMs) < 150,
    );
    assert.ok(audio.sentenceStartsMs.length > 1);
    for (const start of audio.sentenceStartsMs.slice(1))
      assert.ok(
        after(start - 400) < 0.001 && after(start) > 0.02,
        `${audio.clip.name} at ${start} ms`,
      );
  }
});
