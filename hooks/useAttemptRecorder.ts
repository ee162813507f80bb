import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { endTake, recordAttempt } from 'store/recordings/take';
import { useForeground } from './useForeground';
import { useMicrophone } from './useMicrophone';
import { useAppDispatch } from './useStore';

export interface AttemptRecorder {
  status: 'idle' | 'recording' | 'failed' | 'denied';
  toggle: () => void;
}

/** Records a reading of an item. Leaving the screen or the app ends the take and keeps it. */
export function useAttemptRecorder(itemId: string): AttemptRecorder {
  const dispatch = useAppDispatch();
  const microphone = useMicrophone();
  const [status, setStatus] = useState<AttemptRecorder['status']>('idle');
  const wanted = useRef(false);

  const stop = useCallback(() => {
    wanted.current = false;
    void dispatch(endTake());
  }, [dispatch]);
  useFocusEffect(useCallback(() => stop, [stop]));
  // The permission dialog also takes the app from the front, before the take has begun.
  useForeground(inFront => !inFront && status === 'recording' && stop());

  const record = async (): Promise<void> => {
    if (!(await microphone.request()) || !wanted.current) return;
    setStatus('recording');
    await dispatch(recordAttempt(itemId));
    setStatus('idle');
  };

  const toggle = (): void => {
    if (wanted.current) {
      stop();
      return;
    }
    wanted.current = true;
    record()
      .catch(() => setStatus('failed'))
      .finally(() => (wanted.current = false));
  };

  return { status: microphone.denied ? 'denied' : status, toggle };
}
