import { runCommand } from 'tools/shared/command';
import { projectPath } from 'tools/shared/paths';
import { EMULATOR_LOG, startEmulators } from './emulators/run';

async function serveScreens(): Promise<void> {
  const { createServer } = await import('vite');
  const server = await createServer({
    configFile: projectPath('dev/vite.config.mts'),
    clearScreen: false,
  });
  await server.listen();
  server.printUrls();
}

async function serveScoring(): Promise<void> {
  console.log('Starting the Firebase emulators. Study works meanwhile.');
  try {
    await startEmulators();
    console.log(
      `Mock exams can be scored now. The emulators log to ${EMULATOR_LOG}`,
    );
  } catch (error) {
    console.warn((error as Error).message);
    console.warn('Study works, but mock exams cannot be scored.');
  }
}

runCommand(async () => {
  await serveScreens();
  await serveScoring();
});
