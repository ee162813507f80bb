import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { MicrophoneAccess } from 'services/recorder';
import { useForeground } from './useForeground';
import { useServices } from './useServices';

interface Microphone {
  denied: boolean;
  /** Asks if need be, and resolves with whether recording is allowed. */
  request: () => Promise<boolean>;
}

/** The microphone permission, read again on return from the system's settings. */
export function useMicrophone(): Microphone {
  const { recorder } = useServices();
  const [access, setAccess] = useState<MicrophoneAccess>('unasked');

  const refresh = useCallback(
    () => void recorder.access().then(setAccess),
    [recorder],
  );
  useFocusEffect(refresh);
  useForeground(inFront => inFront && refresh());

  const request = useCallback(async () => {
    const answer = await recorder.requestAccess();
    setAccess(answer);
    return answer === 'granted';
  }, [recorder]);

  return { denied: access === 'denied', request };
}
