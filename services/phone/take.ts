import { Platform } from 'react-native';
import { createSound, type AudioSet } from 'react-native-nitro-sound';
import type { RecordingListener } from 'services/recorder';
import { deleteRecording, pathForNewRecording } from './files';
import { createWatchdog } from './watchdog';

/** AAC at the scorer's own rate. A key left out would keep its default, of 48 kHz stereo at 192 kbit/s. */
const SPEECH_FORMAT: AudioSet = {
  AudioSamplingRate: 16_000,
  AudioChannels: 1,
  AudioEncodingBitRate: 32_000,
};
const LEVEL_PERIOD_SEC = 0.1;
const NO_SIGNAL_DB = -160;
const SILENT_AVERAGE_DB = -60;
const SILENT_PEAK_DB = -48;

export interface Take {
  /** Resolves once the file is whole. If it cannot be, rejects and leaves no file. */
  finish(): Promise<void>;
}

/** iOS meters the average power, and Android the peak. */
function levelOf(decibels: number): number {
  const silence = Platform.OS === 'ios' ? SILENT_AVERAGE_DB : SILENT_PEAK_DB;
  return Math.min(1, Math.max(0, 1 - decibels / silence));
}

/** Resolves once sound is being taken. */
export async function beginTake(
  fileName: string,
  { onLevel, onInterrupted }: RecordingListener,
): Promise<Take> {
  const sound = createSound();
  const watchdog = createWatchdog(onInterrupted);

  function close(): Promise<string> {
    watchdog.dismiss();
    sound.removeRecordBackListener();
    return sound.stopRecorder();
  }

  // After a failed start iOS keeps its recorder, and after a failed stop Android keeps its meter running.
  async function abandon(error: unknown): Promise<never> {
    await close();
    deleteRecording(fileName);
    throw error;
  }

  sound.setSubscriptionDuration(LEVEL_PERIOD_SEC);
  await sound
    .startRecorder(pathForNewRecording(fileName), SPEECH_FORMAT, true)
    .catch(abandon);

  // When a call takes the microphone, iOS stops reporting and Android reports no signal.
  const stopsReporting = Platform.OS === 'ios';
  if (stopsReporting) watchdog.feed();
  sound.addRecordBackListener(({ currentMetering = NO_SIGNAL_DB }) => {
    if (stopsReporting || currentMetering > NO_SIGNAL_DB) watchdog.feed();
    onLevel(levelOf(currentMetering));
  });

  return {
    async finish() {
      await close().catch(abandon);
    },
  };
}
