import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { SECTION_INDEXES } from 'core/exam/sections';
import { scoreSection } from 'functions/scorer/exam';
import { loadModel } from 'functions/scorer/model';
import { runCommand } from 'tools/shared/command';
import { typedPath } from 'tools/shared/paths';
import { MODEL_FOLDER } from './folders';
import { parsePaper } from './paperFile';

const USAGE =
  'Usage: npm run -s score -- SECTION AUDIO PAPER (SECTION is 1 to 4; section 4 needs no PAPER)';

runCommand(async () => {
  const [typed, audio, paper, ...extra] = parseArgs({
    allowPositionals: true,
  }).positionals;
  const section = SECTION_INDEXES.find(index => String(index) === typed);
  if (!section || !audio || (!paper && section !== 4) || extra.length > 0)
    throw new Error(USAGE);
  const items =
    paper && section !== 4
      ? parsePaper(await readFile(typedPath(paper), 'utf8'))
      : [];
  const recording = await readFile(typedPath(audio));
  const model = await loadModel(MODEL_FOLDER);
  const { score, mistakes } = await scoreSection(model, section, items, [
    recording,
  ]);
  const fields = [
    'score',
    'mistakes',
    'index',
    'syllable',
    'expected',
    'heard',
    'kind',
  ];
  console.log(JSON.stringify({ score, mistakes }, fields, 2));
});
