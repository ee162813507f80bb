import type { Word } from './words';

/**
 * A word's surroundings in its clause, with `_` in the word's place. For 得 in 他跑得很快,
 * `text` is `他跑_很快`, and `tags` is `v1_d2`: each neighbour's part of speech and length.
 */
interface Context {
  text: string;
  tags: string;
}

/** A reading, and the patterns that the context's text and tags must both match. */
export type Rule = readonly [reading: string, text?: RegExp, tags?: RegExp];

/** The rules for each word. The first that fits wins. */
export type Rules = Readonly<Record<string, readonly Rule[]>>;

export const ANYWHERE = /_/;

/** How many words a rule sees on each side. */
const REACH = 12;

const joined = (words: readonly Word[]): string =>
  words.map(({ text }) => text).join('');

const describe = (word: Word | undefined): string =>
  word ? `${word.tag.charAt(0)}${word.text.length}` : '';

export const contextOf = (words: readonly Word[], index: number): Context => ({
  text: `${joined(words.slice(Math.max(0, index - REACH), index))}_${joined(words.slice(index + 1, index + 1 + REACH))}`,
  tags: `${describe(words[index - 1])}_${describe(words[index + 1])}`,
});

export const firstFit = (
  rules: readonly Rule[],
  context: Context,
): Rule | undefined =>
  rules.find(
    ([, text = ANYWHERE, tags = ANYWHERE]) =>
      text.test(context.text) && tags.test(context.tags),
  );
