import { readFileSync } from 'node:fs';
import { projectPath, typedPath } from 'tools/shared/paths';
import { outcomeOf, readCases } from './caseFile';

const file = process.env.CASES
  ? typedPath(process.env.CASES)
  : projectPath('test/core/cases/vectors.json');

test.each(readCases(readFileSync(file, 'utf8')))(
  '$id $kind: $name',
  workedCase => {
    expect(outcomeOf(workedCase)).toEqual(workedCase.expected);
  },
);
