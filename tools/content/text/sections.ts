import { headingOf, type Heading, type Line, type TextLine } from './lines';
import { countHanzi } from './markup';

/** A heading and what stands under it. */
export interface Section extends Omit<Heading, 'kind'> {
  lineNumber: number;
  lines: TextLine[];
  credit: string;
}

const SHORT_TITLE = 12;
const LONGEST_TITLE = 24;
/** More Chinese than this above the first heading is a passage that lost its own. */
const LONGEST_PREFACE = 150;
const NO_HEADING = 'none';
const HEADING_ADVICE =
  'Start each passage with a line such as "## 标题" or "作品1号 标题".';

/** A long title differs from a wrapped first line in that the line after it is much longer. */
const looksLikeTitle = (text: string, next: Line | undefined): boolean =>
  countHanzi(text) > 0 &&
  !/[。；]|[，、：！？]$/.test(text) &&
  (text.length <= SHORT_TITLE ||
    (text.length <= LONGEST_TITLE &&
      next?.kind === 'text' &&
      next.text.length > text.length * 1.5));

/** In a file that marks no heading, a title is a short line that opens it or follows a passage's end. */
function withBareHeadings(lines: readonly Line[]): Line[] {
  return lines.map((line, index) => {
    if (line.kind !== 'text' || !looksLikeTitle(line.text, lines[index + 1]))
      return line;
    const heading = headingOf(line.text, 'bare');
    const standsOut = heading.title !== line.text;
    return standsOut || lines[index - 1]?.kind !== 'text'
      ? { ...heading, lineNumber: line.lineNumber }
      : line;
  });
}

/** 作品1号 and its title may each have a line, in either order. */
const completes = (section: Section, heading: Heading): boolean =>
  section.lines.length === 0 &&
  (section.title
    ? section.number === undefined && !heading.title && section.style !== '#'
    : section.number !== undefined && heading.number === undefined);

function addText(
  section: Section,
  line: TextLine,
  next: Line | undefined,
): void {
  const creditIsWrapped =
    section.credit.lastIndexOf('《') > section.credit.lastIndexOf('》');
  const awaitsTitle =
    section.number !== undefined &&
    !section.title &&
    section.lines.length === 0;
  if (creditIsWrapped) section.credit += line.text;
  else if (section.credit)
    throw new Error(
      `Line ${line.lineNumber}: text follows the source line of a passage. Delete it, or give it a heading.`,
    );
  else if (awaitsTitle && looksLikeTitle(line.text, next))
    section.title = headingOf(line.text, 'bare').title;
  else section.lines.push(line);
}

/** The file's own title and foreword are short, and marked unlike the passage after them. */
function isFrontMatter(section: Section, next: Section | undefined): boolean {
  if (section.number !== undefined || section.credit || !next) return false;
  const length = countHanzi(section.lines.map(({ text }) => text).join(''));
  const standsApart = section.style !== next.style || next.number !== undefined;
  const mayHaveText = section.style === NO_HEADING || section.style === '#';
  return standsApart && length <= (mayHaveText ? LONGEST_PREFACE : 0);
}

/** Cuts a file's lines into one section for each passage. */
export function readSections(lines: readonly Line[]): Section[] {
  const marksHeadings = lines.some(({ kind }) => kind === 'heading');
  let section: Section = {
    style: NO_HEADING,
    number: undefined,
    title: '',
    lineNumber: 1,
    lines: [],
    credit: '',
  };
  const sections = [section];
  const marked = marksHeadings ? lines : withBareHeadings(lines);
  for (const [index, line] of marked.entries()) {
    if (line.kind === 'text') addText(section, line, marked[index + 1]);
    if (line.kind === 'credit') section.credit = line.text;
    if (line.kind !== 'heading') continue;
    if (completes(section, line)) {
      section.number ??= line.number;
      section.title ||= line.title;
    } else {
      section = { ...line, lines: [], credit: '' };
      sections.push(section);
    }
  }
  if (sections.length === 1)
    throw new Error(`No passage found. ${HEADING_ADVICE}`);
  const first = sections.findIndex(
    (each, index) => !isFrontMatter(each, sections[index + 1]),
  );
  if (first === 0)
    throw new Error(`The first passage has no heading. ${HEADING_ADVICE}`);
  return sections.slice(first);
}
