import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Tells when the app leaves the front and when it returns. */
export function useForeground(listener: (inFront: boolean) => void): void {
  const onChange = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      onChange(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
