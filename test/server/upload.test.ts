import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { loadBank } from 'core/bank/load';
import { MAX_FILES_PER_SECTION } from 'core/exam/sections';
import { makePaper } from 'core/paper/makePaper';
import { checkPaper } from 'functions/paperCheck';
import { Refused } from 'functions/refusal';
import { readUpload } from 'functions/upload';
import { paper } from './support/paper';
import { encode, formOf, newExam } from './support/requests';

const exam = newExam(paper);

test('the papers that the app composes are taken', () => {
  const bank = loadBank();
  for (let number = 0; number < 100; number++)
    assert.doesNotThrow(() => checkPaper(makePaper(bank, 1, number)));
});

test('an exam paused as often as it can be arrives whole, with its files in order', async () => {
  const recordings = [1, 2, 3, 4].map(section =>
    Array.from({ length: MAX_FILES_PER_SECTION }, (_, file) =>
      Buffer.alloc([100_000, 0, 10][file % 3]!, `${section}.${file}`),
    ),
  );
  const { headers, rawBody } = await encode(formOf(exam, recordings));
  assert.deepEqual(await readUpload(headers, rawBody), { ...exam, recordings });
});

test('a damaged form is read or refused, and never crashes or hangs the call', async () => {
  const { headers, rawBody } = await encode(
    formOf(exam, Array(4).fill([Buffer.from('audio')])),
  );
  const placeInFiles = fc.integer({
    min: rawBody.indexOf('section1'),
    max: rawBody.length,
  });
  await fc.assert(
    fc.asyncProperty(
      placeInFiles,
      fc.nat(255),
      fc.option(placeInFiles),
      async (place, byte, end) => {
        const damaged = Buffer.from(rawBody.subarray(0, end ?? undefined));
        damaged[place] = byte;
        await readUpload(headers, damaged).catch(error =>
          assert.ok(error instanceof Refused),
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
