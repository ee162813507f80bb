import { useEffect, useEffectEvent } from 'react';

/** Calls back every `periodMs`; null pauses it. */
export function useInterval(
  callback: () => void,
  periodMs: number | null,
): void {
  const onTick = useEffectEvent(callback);
  useEffect(() => {
    if (periodMs === null) return undefined;
    const timer = setInterval(() => onTick(), periodMs);
    return () => clearInterval(timer);
  }, [periodMs]);
}
