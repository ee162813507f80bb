import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';
import { readLines } from './lines';
import { countHanzi, readMarkup, type MarkedText } from './markup';
import { joinLines, wrapWidth } from './paragraphs';
import { readSections, type Section } from './sections';

export interface SourcePassage extends MarkedText {
  number: number;
  title: string;
}

const MAX_FILE_MB = 2;
/** The syllabus's passages have about 500 characters. */
const MAX_PASSAGE_LENGTH = 5000;

function toPassage(
  section: Section,
  number: number,
  width: number | undefined,
): SourcePassage {
  const title =
    section.title ||
    (/《([^《》]+)》[^《]*$/.exec(section.credit)?.[1] ?? `作品${number}号`);
  try {
    const text = joinLines(section.lines, width);
    if (number < 1) throw new Error('passages are numbered from 1.');
    if (text.length > MAX_PASSAGE_LENGTH)
      throw new Error(
        `it has over ${MAX_PASSAGE_LENGTH} characters. Is a heading missing?`,
      );
    if (countHanzi(text) === 0) throw new Error('it has no Chinese text.');
    return { number, title, ...readMarkup(text) };
  } catch (error) {
    throw new Error(
      `Line ${section.lineNumber}, passage "${title}": ${(error as Error).message}`,
    );
  }
}

/** The passages of a text or Markdown file, by number. One without a number follows the one before. */
export function parsePassages(source: string): SourcePassage[] {
  const sections = readSections(readLines(source));
  const width = wrapWidth(sections.flatMap(({ lines }) => lines));
  const passages = new Map<number, SourcePassage>();
  let number = 0;
  for (const section of sections) {
    number = section.number ?? number + 1;
    if (passages.has(number))
      throw new Error(
        `Line ${section.lineNumber}: two passages have the number ${number}.`,
      );
    passages.set(number, toPassage(section, number, width));
  }
  return [...passages.values()].sort(
    (first, second) => first.number - second.number,
  );
}

export async function readPassages(file: string): Promise<SourcePassage[]> {
  const stats = await stat(file);
  if (!stats.isFile()) throw new Error(`${file} is not a file.`);
  if (stats.size > MAX_FILE_MB * 1024 * 1024)
    throw new Error(
      `${file} is over ${MAX_FILE_MB} MB. Fifty passages take about 0.1 MB.`,
    );
  const bytes = await readFile(file);
  if (!isUtf8(bytes))
    throw new Error(
      `${file} is not UTF-8 text. Save it as plain text in UTF-8.`,
    );
  return parsePassages(bytes.toString());
}
