import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { projectPath } from 'tools/shared/paths';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Runs a program from node_modules in the project's root, and gives what it printed. */
export async function run(program: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(
    projectPath('node_modules', program),
    args,
    {
      cwd: projectPath(),
    },
  );
  return stdout;
}
