import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { MARKED_SYLLABLES } from 'core/passage/layout';
import { isHanzi } from 'core/pinyin/align';
import { runCommand } from 'tools/shared/command';
import { typedPath } from 'tools/shared/paths';
import {
  compareReadings,
  DIFFERENCES,
  References,
  type Reference,
} from './accuracy';
import { loadClauseReader } from './pinyin/clauses';
import { plainReadings } from './pinyin/readings';
import { withoutMarkup } from './text/markup';

function ratesOf(
  references: readonly Reference[],
  read: typeof plainReadings,
): Record<string, number> {
  const results = references.map(each =>
    compareReadings(each, read(withoutMarkup(each.text))),
  );
  const syllables = results.reduce(
    (sum, { syllableCount }) => sum + syllableCount,
    0,
  );
  const differences = results.flatMap(result => result.differences);
  const rates = DIFFERENCES.map(kind => {
    const count = differences.filter(each => each === kind).length;
    return [
      kind,
      Number(((count * MARKED_SYLLABLES) / syllables).toFixed(2)),
    ] as const;
  });
  return { syllables, ...Object.fromEntries(rates) };
}

runCommand(async () => {
  const [file] = parseArgs({ allowPositionals: true }).positionals;
  if (!file) throw new Error('Usage: npm run content:report -- FILE.json');
  const references = v.parse(
    References,
    JSON.parse(await readFile(typedPath(file), 'utf8')),
  );
  const odd = references.filter(({ number }) => number % 2 === 1);
  const even = references.filter(({ number }) => number % 2 === 0);

  const readClauses = await loadClauseReader();
  const ours = (body: string): string[] =>
    readClauses({ body, corrections: new Map(), pauses: new Set() })
      .flat()
      .flatMap(({ readings }) => readings);
  const plain: typeof plainReadings = body => {
    const characters = Array.from(body);
    return plainReadings(body).filter((_, index) =>
      isHanzi(characters[index] ?? ''),
    );
  };

  console.log(
    `Readings that differ from the reference, per ${MARKED_SYLLABLES} syllables:`,
  );
  console.table({
    'odd passages, annotator': ratesOf(odd, ours),
    'odd passages, pinyin-pro': ratesOf(odd, plain),
    'even passages, annotator': ratesOf(even, ours),
    'even passages, pinyin-pro': ratesOf(even, plain),
  });
});
