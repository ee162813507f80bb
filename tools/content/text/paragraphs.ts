import type { TextLine } from './lines';
import { countHanzi, withoutMarkup } from './markup';

const CLOSES_SENTENCE = /(?:[。！？：…!?:]|\.\.\.)[”’」』）"]*$/;

/** A file is hard-wrapped when at least this share of its lines stop in mid-sentence. */
const WRAPPED_SHARE = 0.25;
/** Punctuation makes full lines differ by a few characters. */
const WIDTH_SLACK = 2;

/** The length at which a file's lines were wrapped, or undefined if each is a paragraph. */
export function wrapWidth(lines: readonly TextLine[]): number | undefined {
  const lengths = lines
    .map(({ text }) => withoutMarkup(text))
    .filter(text => !CLOSES_SENTENCE.test(text))
    .map(text => text.length)
    .sort((first, second) => first - second);
  return lengths.length >= lines.length * WRAPPED_SHARE
    ? lengths[Math.floor(lengths.length / 2)]
    : undefined;
}

function endsParagraph(
  line: TextLine,
  next: TextLine,
  width: number | undefined,
): boolean {
  const text = withoutMarkup(line.text);
  const isFull =
    width !== undefined && Math.abs(text.length - width) <= WIDTH_SLACK;
  return (
    CLOSES_SENTENCE.test(text) &&
    !/^[”’」』）]/.test(next.text) &&
    (next.indented || !isFull)
  );
}

/** Undoes hard wrapping, leaving one paragraph a line. Each has something to read. */
export function joinLines(
  lines: readonly TextLine[],
  width: number | undefined,
): string {
  const first = lines.findIndex(({ text }) => countHanzi(text) > 0);
  return lines
    .map((line, index) => {
      const next = lines[index + 1];
      const breaks =
        next &&
        index >= first &&
        countHanzi(next.text) > 0 &&
        endsParagraph(line, next, width);
      return breaks ? `${line.text}\n` : line.text;
    })
    .join('');
}
