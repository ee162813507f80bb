import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdir, open, readFile, writeFile } from 'node:fs/promises';
import { constants } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { READY_STATUS } from 'core/exam/wire';
import { projectPath } from 'tools/shared/paths';
import { LOCAL_HOST, PORTS, PROJECT_ID, scoringUrl } from './addresses';

const START_LIMIT_MS = 180_000;
const POLL_MS = 500;
const LOG_LINES_SHOWN = 8;
const NEEDS =
  'The Firebase emulators need Java 17 or later and the Firebase CLI (npm install -g firebase-tools@14).';

export const EMULATOR_LOG = projectPath('build/emulators/output.log');

/** Keeps Google's libraries from looking for a cloud host or for updates. */
export const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
};

interface Emulators {
  /** Resolves once the ports are free. Leaves alone emulators that were already running. */
  stop(): Promise<void>;
}

const run = promisify(execFile);

const isReady = (): Promise<boolean> =>
  fetch(scoringUrl(LOCAL_HOST), {
    signal: AbortSignal.timeout(START_LIMIT_MS),
  }).then(
    ({ status }) => status === READY_STATUS,
    () => false,
  );

/** A running emulator restarts the function when its file is written, so the same code is not written twice. */
async function bundleFunction(): Promise<void> {
  const entry = projectPath('dev/functions/index.ts');
  const target = projectPath('build/functions/index.mjs');
  const { stdout: code } = await run(
    'npm',
    ['run', '-s', 'bundle', '--', entry],
    {
      cwd: projectPath('functions'),
      maxBuffer: Infinity,
    },
  );
  if (code === (await readFile(target, 'utf8').catch(() => null))) return;
  await cp(
    projectPath('dev/functions/package.json'),
    projectPath('build/functions/package.json'),
  );
  await writeFile(target, code);
}

/**
 * The CLI keeps the emulators up for as long as `cat` reads our pipe, so they shut down cleanly
 * however this process ends. It is detached because a second signal makes it abandon Java.
 */
async function launch(): Promise<Emulators & { isRunning: () => boolean }> {
  await mkdir(path.dirname(EMULATOR_LOG), { recursive: true });
  const log = await open(EMULATOR_LOG, 'w');
  const config = projectPath('test/firebase.json');
  const cli = spawn(
    'firebase',
    [
      'emulators:exec',
      `--config=${config}`,
      `--project=${PROJECT_ID}`,
      `--only=${Object.keys(PORTS).join()}`,
      'cat',
    ],
    {
      cwd: path.dirname(EMULATOR_LOG),
      env: {
        ...process.env,
        ...OFFLINE_ENVIRONMENT,
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      },
      stdio: ['pipe', log.fd, log.fd],
      detached: true,
    },
  );
  await once(cli, 'spawn')
    .catch(() => {
      throw new Error(`The firebase command is missing. ${NEEDS}`);
    })
    .finally(() => log.close());
  const isRunning = (): boolean => (cli.exitCode ?? cli.signalCode) === null;
  return {
    isRunning,
    async stop() {
      cli.stdin?.destroy();
      if (isRunning()) await once(cli, 'exit');
    },
  };
}

/** Holds the prompt back until the ports are free. */
function stopOnSignal(emulators: Emulators): void {
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => {
      void emulators
        .stop()
        .then(() => process.exit(128 + constants.signals[signal]));
    });
  }
}

async function startFailure(): Promise<Error> {
  const lines = (await readFile(EMULATOR_LOG, 'utf8')).trim().split('\n');
  const ending = lines.slice(-LOG_LINES_SHOWN).join('\n');
  return new Error(
    `The emulators did not start. ${EMULATOR_LOG} ends:\n${ending}`,
  );
}

/** Starts Auth, Firestore and Functions, or reuses running ones, and resolves once `scoreExam` answers. */
export async function startEmulators(): Promise<Emulators> {
  await bundleFunction();
  if (await isReady()) return { stop: () => Promise.resolve() };
  await run('java', ['-version']).catch(() => {
    throw new Error(`Java is missing. ${NEEDS}`);
  });
  const emulators = await launch();
  stopOnSignal(emulators);
  const deadline = performance.now() + START_LIMIT_MS;
  while (emulators.isRunning() && performance.now() < deadline) {
    if (await isReady()) return emulators;
    await sleep(POLL_MS);
  }
  const failure = await startFailure();
  await emulators.stop();
  throw failure;
}
