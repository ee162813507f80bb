import { useEffect, useState } from 'react';
import type { Animated } from 'react-native';
import type { SoundVerdict } from 'core/exam/soundCheck';
import { useMicrophone } from 'hooks/useMicrophone';
import { useAppDispatch } from 'hooks/useStore';
import { checkSound } from 'store/exam/soundCheck';
import { emptyTrash } from 'store/recordings/thunks';
import { useLevel } from './LevelMeter';

interface Progress {
  status: 'idle' | 'listening' | 'failed' | SoundVerdict;
  /** The recording, once there is a verdict. */
  file?: string;
}

interface SoundCheck extends Progress {
  level: Animated.Value;
  denied: boolean;
  start: () => void;
}

export function useSoundCheck(): SoundCheck {
  const dispatch = useAppDispatch();
  const { denied, request } = useMicrophone();
  const level = useLevel();
  const [progress, setProgress] = useState<Progress>({ status: 'idle' });
  const isListening = progress.status === 'listening';

  useEffect(() => {
    if (!isListening) return undefined;
    const leaving = new AbortController();
    dispatch(checkSound(value => level.setValue(value), leaving.signal)).then(
      check =>
        setProgress({ status: check?.verdict ?? 'idle', file: check?.file }),
      () => setProgress({ status: 'failed' }),
    );
    return () => {
      leaving.abort();
      level.setValue(0);
    };
  }, [isListening, dispatch, level]);
  useEffect(() => () => void dispatch(emptyTrash()), [dispatch]);

  const start = (): void =>
    void request().then(granted => {
      if (granted) setProgress({ status: 'listening' });
    });
  return { ...progress, level, denied, start };
}
