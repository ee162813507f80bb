import { useReducer } from 'react';
import type { Instant } from 'core/exam/roomTypes';
import { useInterval } from 'hooks/useInterval';
import { useServices } from 'hooks/useServices';
import { instantOf } from 'store/exam/room';

const REFRESH_MS = 250;

/** The time, for a part small enough to render four times a second. */
export function useNow(): Instant {
  const [, refresh] = useReducer((count: number) => count + 1, 0);
  useInterval(refresh, REFRESH_MS);
  return instantOf(useServices().clock);
}
