import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { runCommand } from 'tools/shared/command';
import { projectPath, typedPath } from 'tools/shared/paths';
import { chooseCharacters } from './characters';
import { readLexicon } from './lexicon';
import { characterRow, rowsFile, wordRow } from './rows';
import { readCommonCharacters } from './unihan';
import { chooseWords } from './words';

/** Where Debian's unicode-data puts Unihan. */
const UNIHAN_FOLDER = '/usr/share/unicode';

runCommand(async () => {
  const { values } = parseArgs({
    options: { unihan: { type: 'string', default: UNIHAN_FOLDER } },
  });
  const common = readCommonCharacters(typedPath(values.unihan));
  const lexicon = await readLexicon();
  const files = {
    characters: chooseCharacters(common, lexicon).map(characterRow),
    words: chooseWords(new Set(common.keys()), lexicon).map(wordRow),
  };
  for (const [name, rows] of Object.entries(files)) {
    const file = `assets/bank/${name}.json`;
    writeFileSync(projectPath(file), rowsFile(rows));
    console.log(`${file}: ${rows.length} cards`);
  }
});
