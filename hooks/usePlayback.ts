import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { AudioSource, PlayOptions } from 'services/player';
import { endTake } from 'store/recordings/take';
import { useForeground } from './useForeground';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

export type Track = AudioSource & PlayOptions;

export interface Playback {
  status: 'idle' | 'playing' | 'failed';
  /** Plays the tracks back to back. */
  play: (tracks: readonly Track[]) => void;
  stop: () => void;
}

/** One control's use of the player. Its sound stops when its screen or the app is left. */
export function usePlayback(): Playback {
  const { player } = useServices();
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<Playback['status']>('idle');
  const current = useRef<symbol | null>(null);

  const play = useCallback(
    (tracks: readonly Track[]) => {
      const run = Symbol();
      const playInTurn = async (): Promise<void> => {
        // On iOS, playing would cut off a recording.
        await dispatch(endTake());
        if (current.current !== run) return;
        for (const { kind, name, ...options } of tracks) {
          if ((await player.play({ kind, name }, options)) === 'stopped')
            return;
        }
      };
      const settle = (outcome: Playback['status']): void => {
        if (current.current !== run) return;
        current.current = null;
        setStatus(outcome);
      };
      current.current = run;
      setStatus('playing');
      playInTurn().then(
        () => settle('idle'),
        () => settle('failed'),
      );
    },
    [dispatch, player],
  );

  const stop = useCallback(() => {
    if (!current.current) return;
    current.current = null;
    setStatus('idle');
    player.stop();
  }, [player]);

  useFocusEffect(useCallback(() => stop, [stop]));
  useForeground(inFront => !inFront && stop());
  return { status, play, stop };
}
