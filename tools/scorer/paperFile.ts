import type { PaperItem } from 'core/exam/types';
import { isSyllable, type Syllable } from 'core/pinyin/syllable';

const MAX_SYLLABLES = 1000;

function readSyllables(text: string, lineNumber: number): Syllable[] {
  const words =
    text.replace(/ü|u:/g, 'v').match(/[\p{Script=Latin}\p{M}]+\d*|\d+/gu) ?? [];
  return words.map(word => {
    const syllable = word
      .replace(/^([jqxy])v/, '$1u')
      .replace(/^([nl])ue/, '$1ve')
      .replace(/0$/, '5');
    if (isSyllable(syllable)) return syllable;
    throw new Error(
      `Line ${lineNumber} of the paper: "${word}" is not numbered pinyin, such as lv4, de5 or nar3.`,
    );
  });
}

function readItem(line: string, lineNumber: number): PaperItem {
  const [spoken = [], ...alternatives] = line
    .split('/')
    .map(reading => readSyllables(reading, lineNumber));
  if (spoken.length === 0)
    throw new Error(`Line ${lineNumber} of the paper has no numbered pinyin.`);
  if (alternatives.some(({ length }) => length !== spoken.length))
    throw new Error(
      `Line ${lineNumber} of the paper: each reading after a "/" must spell out the whole item.`,
    );
  return { text: line, spoken, alternatives };
}

/** One item a line, in numbered pinyin. Its characters may stand beside it, and other readings after a slash. */
export function parsePaper(text: string): PaperItem[] {
  if (/[\0\uFFFD]/.test(text))
    throw new Error('The paper is not UTF-8 text. Save it as UTF-8.');
  const items = text
    .normalize('NFKC')
    .toLowerCase()
    .split(/\r\n?|\n/)
    .flatMap((line, index) =>
      /[\p{L}\d]/u.test(line) ? readItem(line, index + 1) : [],
    );
  const { length } = items.flatMap(({ spoken }) => spoken);
  if (length === 0 || length > MAX_SYLLABLES)
    throw new Error(
      `The paper has ${length} syllables, and needs 1 to ${MAX_SYLLABLES}.`,
    );
  return items;
}
