import { DeviceEventEmitter, NativeModules } from 'react-native';
import type { Network } from 'services/network';
import { pass } from './support/platform';

let state: object;
let network: Network;

// NetInfo's own JavaScript runs, over this native side.
NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: async () => state,
};

function announce(next: object): void {
  state = next;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', next);
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn(() => new Promise<never>(() => {}));
  state = { type: 'wifi', isConnected: true };
  network = require('services/phone/network').createPhoneNetwork();
});

it('is online where Google is out of reach, and never asks it', async () => {
  expect(await network.isOnline()).toBe(true);
  announce({ type: 'wifi', isConnected: true, isInternetReachable: false });
  expect(await network.isOnline()).toBe(true);
  await pass(120_000);
  expect(fetch).not.toHaveBeenCalled();
});

it('notices a change that came unannounced', async () => {
  await network.isOnline();
  state = { type: 'none', isConnected: false };
  expect(await network.isOnline()).toBe(false);
});

it('reports changes alone, until told to stop', async () => {
  const listener = jest.fn();
  const stop = network.onChange(listener);
  await pass(0);
  await network.isOnline();
  announce({ type: 'none', isConnected: false });
  announce({ type: 'cellular', isConnected: true });
  announce({ type: 'wifi', isConnected: true });
  stop();
  announce({ type: 'none', isConnected: false });
  expect(listener.mock.calls.flat()).toEqual([false, true]);
});
