import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { decodeSection } from 'functions/scorer/decode';
import { RecordingError } from 'functions/scorer/recordingError';
import { SAMPLE_RATE, toModelRate } from 'functions/scorer/samples';
import { encodeWav } from 'test/server/support/wav';
import { projectPath } from 'tools/shared/paths';

/** Each holds half a second of 440 Hz at half of full scale. */
const FIXTURES = [
  'phone.m4a',
  'stereo-44k.m4a',
  'stream.aac',
  'browser.webm',
  'stereo-24-bit.wav',
];
const fixture = (name: string) =>
  readFileSync(projectPath('test/fixtures/tones', name));

const sine = (hertz: number, rate: number) =>
  Float32Array.from({ length: rate / 2 }, (_, index) =>
    Math.sin((2 * Math.PI * hertz * index) / rate),
  );

/** The amplitude of one frequency, from 0.2 to 0.4 s. */
function amplitudeAt(hertz: number, samples: Float32Array) {
  const middle = samples.subarray(0.2 * SAMPLE_RATE, 0.4 * SAMPLE_RATE);
  const along = (wave: (angle: number) => number) =>
    middle.reduce(
      (sum, sample, index) =>
        sum + sample * wave((2 * Math.PI * hertz * index) / SAMPLE_RATE),
      0,
    );
  return (2 * Math.hypot(along(Math.sin), along(Math.cos))) / middle.length;
}

const quiet = (seconds: number, rate = SAMPLE_RATE) =>
  encodeWav(new Float32Array(seconds * rate), rate);

describe('decoding', () => {
  for (const name of FIXTURES)
    it(`keeps the pitch, level and length of ${name}`, async () => {
      const [samples] = await decodeSection(1, [fixture(name)]);
      assert.ok(Math.abs(amplitudeAt(440, samples!) - 0.5) < 0.05);
      assert.ok(Math.abs(samples!.length / SAMPLE_RATE - 0.5) < 0.1);
    });

  for (const [name, bytes] of Object.entries({
    'an empty file': new Uint8Array(),
    text: Buffer.from('not audio '.repeat(100)),
    'an m4a that was never finished': fixture('phone.m4a').subarray(0, 1500),
    'a rate too low for speech': quiet(1, 100),
  }))
    it(`refuses ${name}`, () =>
      assert.rejects(decodeSection(2, [bytes]), {
        reason: 'bad-audio',
        message: /section 2/,
      }));

  it('allows five seconds past the limit, over all the files of a section', async () => {
    assert.equal((await decodeSection(2, [quiet(150), quiet(5)])).length, 2);
    await assert.rejects(decodeSection(2, [quiet(150), quiet(6)]), {
      reason: 'audio-too-long',
    });
  });

  it('gives finite samples or a refusal, whichever byte is damaged', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...FIXTURES),
        fc.nat(),
        fc.nat(255),
        async (name, position, value) => {
          const bytes = fixture(name);
          bytes[position % bytes.length] = value;
          return decodeSection(1, [bytes]).then(
            ([samples]) => samples!.every(Number.isFinite),
            (error: unknown) => error instanceof RecordingError,
          );
        },
      ),
      { seed: 1, numRuns: 60 },
    ));
});

describe('resampling', () => {
  for (const rate of [22_050, 44_100, 48_000])
    it(`from ${rate} Hz keeps a hiss at 6.5 kHz and lets nothing fold back from 10 kHz`, () => {
      assert.ok(amplitudeAt(6500, toModelRate(sine(6500, rate), rate)) > 0.97);
      assert.ok(
        amplitudeAt(6000, toModelRate(sine(10_000, rate), rate)) < 0.01,
      );
    });
});
