import type { Network } from 'services/network';
import { readSimulation } from './simulation';

export const isOnline = (): boolean =>
  navigator.onLine && !readSimulation().offline;

export const browserNetwork: Network = {
  isOnline: () => Promise.resolve(isOnline()),
  onChange(listener) {
    const listening = new AbortController();
    for (const event of ['online', 'offline', 'storage']) {
      addEventListener(event, () => listener(isOnline()), {
        signal: listening.signal,
      });
    }
    return () => listening.abort();
  },
};
