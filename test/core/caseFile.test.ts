import { outcomeOf, readCases } from './cases/caseFile';

const timeDone = {
  id: 'A',
  kind: 'timeDone',
  input: { doneSec: 5, cards: [] },
  expected: { doneSec: 5 },
};
const fileOf = (...cases: object[]) => JSON.stringify({ cases });

test.each([
  ['', /Invalid JSON/],
  [fileOf(), /no cases/],
  [fileOf({ ...timeDone, kind: 'guess' }), /Unknown kind "guess"/],
  [fileOf({ ...timeDone, expected: {} }), /expects nothing/],
])('a file that would check nothing is refused: %s', (text, message) => {
  expect(() => readCases(text)).toThrow(message);
});

test('a file saved with a byte-order mark reads the same', () => {
  expect(readCases(`\uFEFF${fileOf(timeDone)}\r\n`)).toEqual(
    readCases(fileOf(timeDone)),
  );
});

test('the outcome comes from the rules, not from what the case expects', () => {
  const [wrong] = readCases(
    fileOf({ ...timeDone, expected: { doneSec: 6, unheardOf: 1 } }),
  );
  expect(outcomeOf(wrong!)).toEqual({ doneSec: 5, unheardOf: undefined });
});
