import path from 'node:path';

export const projectPath = (...segments: string[]): string =>
  path.resolve(__dirname, '../..', ...segments);

/** A path as the user typed it: npm runs scripts from the project's root, not from where they stand. */
export const typedPath = (typed: string): string =>
  path.resolve(process.env.INIT_CWD ?? '.', typed);
