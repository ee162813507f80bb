import { mkdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { projectPath } from 'tools/shared/paths';
import { run, type Platform } from './run';

const OUTPUT = projectPath('build/release');
const HERMES_COMPILER = `hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
/** Both release builds ask for a source map, which moves the debug tables out of the bytecode. */
const HERMES_FLAGS = ['-O', '-w', '-emit-binary', '-output-source-map'];

export interface Bundle {
  /** Every file in it, from the project's root. */
  sources: string[];
  bytecodeBytes: number;
}

/** Bundles and compiles as the release builds do. */
export async function buildBundle(
  platform: Platform,
  metroArgs: string[],
): Promise<Bundle> {
  const script = path.join(OUTPUT, `${platform}.js`);
  const bytecode = path.join(OUTPUT, `${platform}.hbc`);
  await mkdir(OUTPUT, { recursive: true });
  await run('.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
    ...metroArgs,
  ]);
  await run(HERMES_COMPILER, [...HERMES_FLAGS, `-out=${bytecode}`, script]);
  const map = JSON.parse(await readFile(`${script}.map`, 'utf8')) as {
    sources: string[];
  };
  return {
    sources: map.sources.map(source => path.relative(projectPath(), source)),
    bytecodeBytes: (await stat(bytecode)).size,
  };
}
