import assert from 'node:assert/strict';
import { it } from 'node:test';
import { seededRandom } from 'core/random';
import fc from 'fast-check';
import { labelledErrors, plantErrors } from 'tools/scorer/planting';
import { detectionTable } from 'tools/scorer/tables';
import { CHARACTERS, CLAUSES } from './support/texts';

it('plants as many errors in tones as in accent pairs, and each is a real change', () => {
  const said = [...CHARACTERS, ...CLAUSES].flatMap(({ spoken }) => spoken);
  fc.assert(
    fc.property(fc.nat(), seed => {
      const errors = [...plantErrors(said, seededRandom(seed))];
      const count = (kind: string) =>
        errors.filter(([, error]) => error.kind === kind).length;
      assert.ok(
        count('accent') > 0 && Math.abs(count('tone') - count('accent')) <= 1,
      );
      assert.ok(
        errors.every(([index, { expected }]) => expected !== said[index]),
      );
    }),
    { seed: 1, numRuns: 30 },
  );
});

it('takes a merged initial or ending for a labelled error, and sandhi for none', () => {
  const errors = labelledErrors(
    ['zi1', 'ni2', 'hao3', 'xin4'],
    ['zhi1', 'ni3', 'hao3', 'xing4'],
  );
  assert.deepEqual(
    [...errors].map(([index, { expected, contrast }]) => [
      index,
      expected,
      contrast,
    ]),
    [
      [0, 'zhi1', 'z/zh'],
      [3, 'xing4', 'in/ing'],
    ],
  );
});

it('reports errors found at 2% false alarms and at the shipped thresholds', () => {
  const outcome = (lead: number) => ({ lead, isFlagged: lead > 0 });
  const rightlyRead = Array.from({ length: 100 }, (_, index) =>
    outcome(5 - index),
  );
  const errors = [-1, 1, 3, 3.5].map(lead => ({
    kind: 'tone' as const,
    expected: 'ma1',
    ...outcome(lead),
  }));
  const table = detectionTable([
    {
      speaker: 'one',
      section: 2,
      rightlyRead,
      errors,
      score: 20,
      weakContrasts: [],
    },
  ]);
  assert.equal(
    table.split('\n').at(-1),
    '| **Words** | 4 | 25.0% at 2% | 75.0% at 5.0% |',
  );
});
