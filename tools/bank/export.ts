import { parseArgs } from 'node:util';
import { loadBank } from 'core/bank/load';
import { CATEGORIES, type Item } from 'core/bank/types';
import { runCommand } from 'tools/shared/command';

const HEADER = ['id', 'category', 'text', 'pinyin'];

/** A passage's paragraphs run on, since a row is one line. */
const fieldsOf = ({ id, category, text, syllables }: Item): string[] => [
  id,
  category,
  text.replaceAll('\n', ''),
  syllables.join(' '),
];

runCommand(() => {
  parseArgs({});
  const { items } = loadBank();
  const rows = CATEGORIES.flatMap(category => items[category].map(fieldsOf));
  console.log([HEADER, ...rows].map(fields => fields.join('\t')).join('\n'));
});
