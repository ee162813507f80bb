/** Renders the bundled model audio. */
import { parseArgs } from 'node:util';
import { runCommand } from 'tools/shared/command';
import { AUDIO_FOLDER, updateAudio } from './audioFolder';
import { appScript } from './script';

const PROGRESS_EVERY = 250;

runCommand(async () => {
  parseArgs();
  const { rendered, removed } = await updateAudio(
    AUDIO_FOLDER,
    appScript(),
    (done, total) => {
      if (done % PROGRESS_EVERY === 0)
        console.error(`${done} of ${total} clips`);
    },
  );
  console.log(
    `Rendered ${rendered.length} clips and removed ${removed.length}.`,
  );
});
