import { Platform } from 'react-native';
import { createSound } from 'react-native-nitro-sound';
import type { AudioSource, Player, PlayOptions } from 'services/player';
import { clipUri, recordingFile } from './files';
import { createWatchdog, type Watchdog } from './watchdog';

const POSITION_PERIOD_SEC = 0.05;
/** iOS announces the end this long before it, and a tone's last stretch tells which tone it is. */
const IOS_TAIL_MS = 100;

const uriOf = ({ kind, name }: AudioSource): string =>
  kind === 'clip' ? clipUri(name) : recordingFile(name).uri;

/** Each sound has its own native player, so that a late event of one is never taken for the next one's. */
async function playOnce(
  source: AudioSource,
  { rate = 1, fromMs = 0, toMs = Infinity, onPosition }: PlayOptions,
  signal: AbortSignal,
): Promise<void> {
  const sound = createSound();
  let positioned = false;
  let starting: Promise<void> | undefined;
  let watchdog: Watchdog | undefined;

  // Neither system can seek before it has started, nor can Android change speed.
  async function start(): Promise<void> {
    await sound.startPlayer(uriOf(source));
    if (signal.aborted) return;
    if (fromMs > 0) await sound.seekToPlayer(fromMs);
    if (rate !== 1) await sound.setPlaybackSpeed(rate);
    positioned = true;
    watchdog?.feed();
  }

  try {
    await new Promise<void>((end, reject) => {
      watchdog = createWatchdog(() =>
        reject(new Error(`${source.name} broke off`)),
      );
      signal.addEventListener('abort', () => end());
      sound.setSubscriptionDuration(POSITION_PERIOD_SEC);
      sound.addPlayBackListener(({ currentPosition }) => {
        if (!positioned || signal.aborted) return;
        watchdog?.feed();
        onPosition?.(currentPosition);
        if (currentPosition >= toMs) end();
      });
      sound.addPlaybackEndListener(() => {
        if (Platform.OS === 'ios') setTimeout(end, IOS_TAIL_MS / rate);
        else end();
      });
      starting = start().catch(reject);
    });
  } finally {
    watchdog?.dismiss();
    // On iOS, a stop that overtakes the start stops nothing.
    await starting;
    sound.removePlayBackListener();
    sound.removePlaybackEndListener();
    await sound.stopPlayer();
  }
}

export function createPhonePlayer(): Player {
  let current: AbortController | undefined;
  return {
    stop: () => current?.abort(),
    async play(source, options = {}) {
      current?.abort();
      const { signal } = (current = new AbortController());
      await playOnce(source, options, signal);
      return signal.aborted ? 'stopped' : 'ended';
    },
  };
}
