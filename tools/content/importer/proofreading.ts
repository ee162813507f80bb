import { toMarkedText } from 'core/pinyin/marks';
import type { AnnotatedPassage } from 'tools/content/annotate';

const HEADER = ['passage', 'context', 'read as', 'could be'];
/** Characters shown on each side. */
const CONTEXT_LENGTH = 8;

function rowsOf({ record, doubts }: AnnotatedPassage): string[][] {
  const characters = Array.from(record.body.replaceAll('\n', ' '));
  return doubts.map(({ text, position, readings, alternatives }) => {
    const end = position + readings.length;
    const before = characters.slice(
      Math.max(0, position - CONTEXT_LENGTH),
      position,
    );
    const after = characters.slice(end, end + CONTEXT_LENGTH);
    return [
      String(record.number),
      `${before.join('')}【${text}】${after.join('')}`,
      toMarkedText(readings),
      alternatives.map(toMarkedText).join(', '),
    ];
  });
}

/** The doubtful readings, as TSV. */
export const proofreadingList = (
  passages: readonly AnnotatedPassage[],
): string =>
  [HEADER, ...passages.flatMap(rowsOf)]
    .map(row => `${row.join('\t')}\n`)
    .join('');
