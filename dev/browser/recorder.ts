import type { MicrophoneAccess, Recorder } from 'services/recorder';
import { recordings } from './recordings';

/** The scorer needs the voice as it is. */
const UNPROCESSED = {
  audio: {
    channelCount: 1,
    echoCancellation: false,
    noiseSuppression: false,
    autoGainControl: false,
  },
};
const ACCESS: Record<PermissionState, MicrophoneAccess> = {
  granted: 'granted',
  denied: 'denied',
  prompt: 'unasked',
};
const LEVEL_PERIOD_MS = 100;
const SILENCE_DB = -60;

function release(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

/** Reports the stream's level until the returned function is called. */
function watchLevel(
  stream: MediaStream,
  onLevel: (level: number) => void,
): () => void {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 4096 });
  const samples = new Float32Array(analyser.fftSize);
  context.createMediaStreamSource(stream).connect(analyser);
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    const power =
      samples.reduce((sum, sample) => sum + sample * sample, 0) /
      samples.length;
    onLevel(Math.max(0, 1 - (10 * Math.log10(power)) / SILENCE_DB));
  }, LEVEL_PERIOD_MS);
  return () => {
    clearInterval(timer);
    void context.close();
  };
}

export function createBrowserRecorder(): Recorder {
  let finish: (() => Promise<void>) | undefined;
  return {
    access: async () =>
      ACCESS[(await navigator.permissions.query({ name: 'microphone' })).state],

    requestAccess: () =>
      navigator.mediaDevices
        .getUserMedia(UNPROCESSED)
        .then(release)
        .then(
          () => 'granted',
          () => 'denied',
        ),

    async start(id, { onLevel, onInterrupted }) {
      const fileName = `${id}.webm`;
      const stream = await navigator.mediaDevices.getUserMedia(UNPROCESSED);
      const recorder = new MediaRecorder(stream, {
        mimeType: 'audio/webm;codecs=opus',
        audioBitsPerSecond: 32_000,
      });
      const audio = new Promise<Blob>(
        resolve => (recorder.ondataavailable = ({ data }) => resolve(data)),
      );
      const stopWatching = watchLevel(stream, onLevel);
      for (const track of stream.getTracks()) track.onended = onInterrupted;
      finish = async () => {
        stopWatching();
        recorder.stop();
        release(stream);
        await recordings.write(fileName, await audio);
      };
      recorder.start();
      return fileName;
    },

    async stop() {
      const finishing = finish?.();
      finish = undefined;
      await finishing;
    },

    remove: fileName => recordings.remove(fileName),

    attach: async (form, field, fileName) =>
      form.append(field, await recordings.read(fileName), fileName),
  };
}
