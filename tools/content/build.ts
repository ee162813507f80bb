import { writeFile } from 'node:fs/promises';
import { runCommand } from 'tools/shared/command';
import { projectPath } from 'tools/shared/paths';
import { annotate } from './annotate';
import { loadClauseReader } from './pinyin/clauses';
import { readPassages } from './text/parse';

runCommand(async () => {
  const passages = await readPassages(projectPath('tools/content/practice.md'));
  const readClauses = await loadClauseReader();
  const rows = passages.map(passage =>
    JSON.stringify(annotate(readClauses, passage).record),
  );
  await writeFile(
    projectPath('assets/bank/passages.json'),
    `[\n${rows.join(',\n')}\n]\n`,
  );
  console.log(
    `Built ${rows.length} practice passages. If one changed, run "npm run voice:build".`,
  );
});
