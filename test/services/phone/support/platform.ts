import { Platform } from 'react-native';

export const SYSTEMS = ['ios', 'android'] as const;

export function runOn(system: (typeof SYSTEMS)[number]): void {
  Platform.OS = system;
}

export const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

/** Shows how a promise stands without waiting for it. */
export function watch(promise: Promise<unknown>) {
  const watched: { outcome: unknown } = { outcome: 'pending' };
  const settle = (outcome: unknown) => (watched.outcome = outcome);
  promise.then(settle, settle);
  return watched;
}
