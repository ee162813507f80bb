import { parseArgs } from 'node:util';
import { loadBank } from 'core/bank/load';
import type { Bank } from 'core/bank/types';
import { makePaper } from 'core/paper/makePaper';
import { runCommand } from 'tools/shared/command';
import { typedPath } from 'tools/shared/paths';
import { characterFrequencies, rankedWords, readLexicon } from './lexicon';
import { measureBank, rankQuartiles } from './measure';
import { readSyllabus, type Syllabus } from './syllabus';

const MIN_SHARE = 0.95;
const PAPERS = 1000;

const percent = (share: number): string => `${(100 * share).toFixed(1)}%`;

async function printDifficulty(bank: Bank, syllabus: Syllabus): Promise<void> {
  const lexicon = await readLexicon();
  const papers = Array.from({ length: PAPERS }, (_, seed) =>
    makePaper(bank, seed, 1),
  );
  const print = (
    section: 'characters' | 'words',
    samples: readonly string[],
    ranking: string[],
  ): void => {
    const drawn = papers.flatMap(paper =>
      paper[section].map(({ text }) => text),
    );
    const quartiles = (texts: readonly string[]): string =>
      rankQuartiles(texts, ranking).join(' / ');
    console.log(
      `Rank quartiles of ${section}: ${quartiles(drawn)} in ${PAPERS} papers, ${quartiles(samples)} in the samples`,
    );
  };
  print(
    'characters',
    syllabus.sampleCharacters,
    [...characterFrequencies(lexicon)]
      .sort((first, second) => second[1] - first[1])
      .map(([text]) => text),
  );
  print(
    'words',
    syllabus.sampleWords,
    rankedWords(lexicon).map(({ text }) => text),
  );
}

runCommand(async () => {
  const [folder, extra] = parseArgs({ allowPositionals: true }).positionals;
  if (folder === undefined || extra !== undefined)
    throw new Error('Usage: npm run bank:check -- SYLLABUS_FOLDER');
  const syllabus = readSyllabus(typedPath(folder));
  const bank = loadBank();
  const { disagreements, wordsInTables, sampleCharactersHeld } = measureBank(
    bank.items,
    syllabus,
  );
  console.log(
    [
      `Readings that disagree with the tables: ${disagreements.length}`,
      ...disagreements,
    ].join('\n  '),
  );
  console.log(`Words that are in the tables: ${percent(wordsInTables)}`);
  console.log(
    `Sample papers' characters in the bank: ${percent(sampleCharactersHeld)}`,
  );
  if (
    disagreements.length > 0 ||
    !(Math.min(wordsInTables, sampleCharactersHeld) >= MIN_SHARE)
  )
    throw new Error(
      `The bank needs no disagreement, and ${percent(MIN_SHARE)} of each.`,
    );
  await printDifficulty(bank, syllabus);
});
