import path from 'node:path';
import { parseArgs } from 'node:util';
import { runCommand } from 'tools/shared/command';
import { projectPath, typedPath } from 'tools/shared/paths';
import { voiceFingerprint } from 'tools/voice/fingerprint';
import { annotate, type AnnotatedPassage } from './annotate';
import { PROOFREADING_FILE, removeImport } from './importer/folder';
import { importContent } from './importer/importContent';
import { proofreadingList } from './importer/proofreading';
import { loadClauseReader } from './pinyin/clauses';
import { readPassages } from './text/parse';

const USAGE =
  'Usage: npm run content:import -- FILE [--check | --proofread] [--recordings DIR] [--out DIR], or -- --remove';

const OPTIONS = {
  check: { type: 'boolean' },
  proofread: { type: 'boolean' },
  recordings: { type: 'string' },
  out: { type: 'string', default: projectPath('assets/imported') },
  remove: { type: 'boolean' },
  help: { type: 'boolean' },
} as const;

function asJson(passages: readonly AnnotatedPassage[]): string {
  const records = passages.map(({ record }) => record);
  return `${JSON.stringify(records, ['number', 'title', 'body', 'syllables'], 2)}\n`;
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: OPTIONS,
    allowPositionals: true,
  });
  const folder = typedPath(values.out);
  const writesNothing = values.check ?? values.proofread;
  const [file, ...extra] = positionals;
  if (values.help) {
    console.log(USAGE);
    return;
  }
  if (values.remove && !file && !writesNothing) {
    await removeImport(folder);
    console.log('Removed the import.');
    return;
  }
  if (!file || extra.length > 0 || values.remove) throw new Error(USAGE);

  const sources = await readPassages(typedPath(file));
  const readClauses = await loadClauseReader();
  const passages = sources.map(source => annotate(readClauses, source));
  if (writesNothing) {
    process.stdout.write((values.check ? asJson : proofreadingList)(passages));
    return;
  }
  await importContent({
    passages,
    folder,
    recordingsFolder: values.recordings && typedPath(values.recordings),
    voice: await voiceFingerprint(),
    report: console.error,
  });
  console.log(
    `Imported ${passages.length} passages. Proofread the readings in ${path.join(folder, PROOFREADING_FILE)}.`,
  );
});
