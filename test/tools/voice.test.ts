import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SPELLINGS } from 'core/pinyin/inventory';
import { FULL_TONES } from 'core/pinyin/sounds';
import { parseSyllable } from 'core/pinyin/syllable';
import { SAMPLE_RATE } from 'tools/voice/format';
import { loudness } from 'tools/voice/loudness';
import { contourIn, pitchTrack } from 'tools/voice/measure/pitchTrack';
import { toneShape } from 'tools/voice/measure/toneShape';
import { decodeMp3, encodeMp3 } from 'tools/voice/mp3';
import { median } from 'tools/voice/numbers';
import { speakPassage, type Phrase } from 'tools/voice/passage';
import { rimeOf } from 'tools/voice/rime';
import { speakWord } from 'tools/voice/speak';

const say = (pinyin: string) => speakWord(pinyin.split(' '));
const contour = (pinyin: string) => contourIn(pitchTrack(say(pinyin)));

const anySyllable = fc
  .tuple(
    fc.constantFrom(...SPELLINGS),
    fc.boolean(),
    fc.integer({ min: 1, max: 5 }),
  )
  .map(
    ([spelling, erhua, tone]) =>
      `${erhua ? spelling.replace(/r?$/, 'r') : spelling}${tone}`,
  );

test('any run of syllables is audible, unclipped and free of clicks at its ends', () => {
  fc.assert(
    fc.property(
      fc.array(anySyllable, { minLength: 1, maxLength: 3 }),
      spoken => {
        const samples = speakWord(spoken);
        assert.ok(samples.every(sample => Math.abs(sample) < 1));
        assert.ok(loudness(samples) > 0.1);
        assert.ok(samples[0] === 0 && samples.at(-1) === 0);
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});

test('a lone syllable has the shape of its tone', () => {
  for (const spelling of ['ma', 'shi', 'weng', 'o', 'huar'])
    assert.deepEqual(
      FULL_TONES.map(tone => toneShape(pitchTrack(say(`${spelling}${tone}`)))),
      FULL_TONES,
      spelling,
    );
});

test('a pitch that barely moves, or silence, passes for no contour tone', () => {
  const glide = (semitones: number) =>
    Array.from({ length: 30 }, (_, frame) => 90 + (semitones * frame) / 29);
  assert.equal(toneShape(glide(-4)), undefined);
  assert.equal(toneShape(glide(2.6)), undefined);
  assert.equal(toneShape([NaN, NaN]), undefined);
});

test('the first tone lies at least three semitones below the speaker’s 314 Hz', () => {
  assert.ok(12 * Math.log2(314) - median(contour('ma1')) > 3);
});

test('a neutral tone is short, and higher after a third tone than after a fourth', () => {
  assert.ok(say('dong1 xi5').length < 0.85 * say('dong1 xi1').length);
  assert.ok(contour('yi3 zi5').at(-1)! > contour('yi4 si5').at(-1)! + 4);
});

test('erhua merges the finals that standard speech merges, and keeps the others apart', () => {
  const rime = (syllable: string) => rimeOf(parseSyllable(syllable));
  for (const pair of [
    'par2 panr2',
    'pair2 panr2',
    'jir1 jinr1',
    'zir3 benr3',
    'xiar4 xianr4',
  ])
    assert.deepEqual(...(pair.split(' ').map(rime) as [object, object]), pair);
  for (const pair of ['ger1 genr1', 'ganr1 gangr1', 'jier1 jir1'])
    assert.notDeepEqual(
      ...(pair.split(' ').map(rime) as [object, object]),
      pair,
    );
});

test('a misspelt syllable is refused by name', () => {
  assert.throws(() => say('ni3 hau3'), /"hau3"/);
});

test('each sentence of a passage starts where a pause ends', () => {
  const phrase = (pinyin: string, pause: Phrase['pause']) => ({
    spoken: pinyin.split(' '),
    pause,
  });
  const { samples, durationMs, sentenceStartsMs } = speakPassage([
    [phrase('tian1 liang4 le5', 'comma'), phrase('yu3 ting2 le5', 'sentence')],
    [phrase('wo3 men5 zou3 ba5', 'paragraph')],
  ]);
  const between = (fromMs: number, toMs: number) =>
    loudness(
      samples.subarray(
        (fromMs * SAMPLE_RATE) / 1000,
        (toMs * SAMPLE_RATE) / 1000,
      ),
    );
  const [first, second = 0, ...more] = sentenceStartsMs;
  assert.deepEqual([first, more], [0, []]);
  assert.equal(between(second - 400, second - 1), 0);
  assert.ok(between(second, second + 250) > 0.03);
  assert.equal(durationMs, Math.round((1000 * samples.length) / SAMPLE_RATE));
});

test('an MP3 keeps the sound, and is the same whatever was encoded before it', async () => {
  const samples = say('pu3 tong1 hua4');
  const [first, , again] = await Promise.all(
    [samples, say('si1'), say('pu3 tong1 hua4')].map(encodeMp3),
  );
  assert.ok(first!.equals(again!));
  const decoded = await decodeMp3(first!);
  assert.equal(decoded.sampleRate, SAMPLE_RATE);
  assert.ok(
    Math.abs(decoded.samples.length - samples.length) < 0.1 * SAMPLE_RATE,
  );
  assert.ok(Math.abs(loudness(decoded.samples) / loudness(samples) - 1) < 0.1);
});

test('a file that is no MP3 is refused', async () => {
  await assert.rejects(
    decodeMp3(Buffer.from('<html>404</html>'.repeat(20_000))),
    /not a readable MP3/,
  );
});
