import { parseArgs } from 'node:util';
import { projectPath, typedPath } from 'tools/shared/paths';

export const MODEL_FOLDER = projectPath('functions/model');

/** The one argument of a script that reads a speech folder. */
export function speechFolderArgument(script: string): string {
  const [folder, ...extra] = parseArgs({ allowPositionals: true }).positionals;
  if (!folder || extra.length > 0)
    throw new Error(`Usage: npm run -s ${script} -- SPEECH_FOLDER`);
  return typedPath(folder);
}
