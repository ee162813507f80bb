import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { startEmulators } from 'dev/emulators/run';
import { runCommand } from 'tools/shared/command';
import { projectPath } from 'tools/shared/paths';

async function runSuite(name: string, command: string[]): Promise<void> {
  const child = spawn('npx', ['--no', '--', ...command], {
    cwd: projectPath(),
    stdio: 'inherit',
  });
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`The ${name} tests failed.`);
}

const serverTests = readdirSync(projectPath('test/server'))
  .filter(file => file.endsWith('.test.ts'))
  .map(file => `test/server/${file}`);

/** `server` or `browser` as the first argument runs that suite alone. The other arguments go to Playwright. */
runCommand(async () => {
  const args = process.argv.slice(2);
  const only = ['server', 'browser'].includes(args[0]!) ? args.shift() : null;
  const emulators = await startEmulators();
  try {
    if (only !== 'browser')
      await runSuite('server', [
        'tsx',
        '--test',
        '--test-reporter=spec',
        ...serverTests,
      ]);
    if (only !== 'server')
      await runSuite('browser', ['playwright', 'test', ...args]);
  } finally {
    await emulators.stop();
  }
});
