import type { Recorder } from 'services/recorder';
import { deleteRecording, recordingFile } from './files';
import { createMicrophoneAccess } from './microphone';
import { beginTake, type Take } from './take';

/** React Native reads the file only while sending, and would report a missing one as a network failure. */
function attachRecording(
  form: FormData,
  field: string,
  fileName: string,
): void {
  const { exists, uri } = recordingFile(fileName);
  if (!exists) throw new Error(`No recording is named ${fileName}`);
  // The cast serves dev/, which is checked against the browser's FormData.
  const part = { uri, name: fileName, type: 'audio/mp4' } as unknown as Blob;
  form.append(field, part);
}

export function createPhoneRecorder(): Recorder {
  let running: Promise<Take> | undefined;
  let closing: Promise<void> | undefined;

  return {
    ...createMicrophoneAccess(),

    async start(id, listener) {
      if (running) throw new Error('A recording is already running');
      const fileName = `${id}.m4a`;
      // Closing a take ends iOS's audio session, so the next one waits for that.
      const take = Promise.allSettled([closing]).then(() =>
        beginTake(fileName, listener),
      );
      running = take;
      try {
        await take;
        return fileName;
      } catch (error) {
        if (running === take) running = undefined;
        throw error;
      }
    },

    async stop() {
      if (running) {
        closing = running.then(
          take => take.finish(),
          () => undefined,
        );
        running = undefined;
      }
      const awaited = closing;
      try {
        await awaited;
      } finally {
        if (closing === awaited) closing = undefined;
      }
    },

    remove: fileName => Promise.resolve(fileName).then(deleteRecording),

    attach: (...part) => Promise.resolve().then(() => attachRecording(...part)),
  };
}
