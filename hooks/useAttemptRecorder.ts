import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { recordAttempt } from 'store/recordings/take';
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
  const take = useRef<AbortController | null>(null);

  const stop = useCallback(() => take.current?.abort(), []);
  useFocusEffect(useCallback(() => stop, [stop]));
  // The permission dialog also takes the app from the front, before the take has begun.
  useForeground(inFront => !inFront && status === 'recording' && stop());

  const record = async (): Promise<void> => {
    const { signal } = (take.current = new AbortController());
    try {
      if (!(await microphone.request())) return;
      setStatus('recording');
      await dispatch(recordAttempt(itemId, signal));
      setStatus('idle');
    } catch {
      setStatus('failed');
    } finally {
      take.current = null;
    }
  };

  return {
    status: microphone.denied ? 'denied' : status,
    toggle: () => (take.current ? stop() : void record()),
  };
}
