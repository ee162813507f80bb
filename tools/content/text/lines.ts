import { cardinal } from './numbers';

export interface Heading {
  kind: 'heading';
  /** How it is marked: its run of #, `label` for 作品1号, or `bare` for a title alone on a line. */
  style: string;
  number: number | undefined;
  title: string;
}

type Content =
  | Heading
  | { kind: 'rule' }
  | { kind: 'credit'; text: string }
  | { kind: 'text'; text: string; indented: boolean };

export type Line = Content & { lineNumber: number };

export type TextLine = Extract<Line, { kind: 'text' }>;

/** Full-width letters and digits, and the look-alike radicals that text copied from a PDF has. */
const COMPATIBILITY_FORMS = /[０-９Ａ-Ｚａ-ｚ％／＃｜．\u2f00-\u2fdf]/g;
const INVISIBLE = /\p{Cf}/gu;

/** A rule or a credit may run on from the text before it, and a heading from a rule. */
const RUN_ON =
  /(?<!-)(-{3,}(?=\s*(?:#|作品|$))|(?<=[。！？”…])\s*(?:[—─]{2}|--|[（(])\s*[节摘]?选自.*?(?=-{3}|$))/;
const RULE = /^(?:[-*_=]\s*){3,}$|^[—─]{3,}$/;
const CREDIT = /^(?:[—─（(-]+\s*[节摘]?选自|节选自)/;
const LABEL =
  /^[【[]?(?:朗读)?作品\s*第?(\d+|[一二三四五六七八九十]+)\s*号[】\]]?[\s:：.、—-]*([^。]*)$/;
const NUMBERED = /^第?(\d{1,3})(?:[篇.、:：)）]|\s)\s*(.*)$/;

const CHINESE_NUMBERS = Array.from({ length: 100 }, (_, value) =>
  cardinal(value),
);

const unbracket = (title: string): string =>
  title.trim().replace(/^《([^《》]*)》$/, '$1');

export function headingOf(text: string, style: string): Heading {
  const [, written, title = text] =
    LABEL.exec(text) ?? NUMBERED.exec(text) ?? [];
  const number =
    written === undefined
      ? undefined
      : Number(written) || CHINESE_NUMBERS.indexOf(written);
  return { kind: 'heading', style, number, title: unbracket(title) };
}

function classify(piece: string): Content {
  if (RULE.test(piece.trim())) return { kind: 'rule' };
  const text = piece.replace(/[*_]|^\s*>/g, '').trim();
  const hashes = /^#+/.exec(text)?.[0];
  if (hashes) return headingOf(text.replaceAll('#', '').trim(), hashes);
  if (LABEL.test(text)) return headingOf(text, 'label');
  if (CREDIT.test(text)) return { kind: 'credit', text };
  return { kind: 'text', text, indented: piece.startsWith('\u3000') };
}

/** What each line of a file of passages is. Blank lines mean nothing, and are left out. */
export function readLines(source: string): Line[] {
  return source
    .normalize('NFC')
    .replace(COMPATIBILITY_FORMS, form => form.normalize('NFKC'))
    .replace(INVISIBLE, '')
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .flatMap((line, index) =>
      line
        .split(RUN_ON)
        .filter(piece => piece.trim())
        .map(piece => ({ ...classify(piece), lineNumber: index + 1 })),
    );
}
