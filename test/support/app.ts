import { createStore } from 'store/createStore';
import { launch } from 'store/lifecycle';
import type { AppDispatch, RootState } from 'store/types';
import { fakeServices, type FakeServices } from './services';
import { MemoryStorage } from './storage';

export interface App {
  services: FakeServices;
  dispatch: AppDispatch;
  getState: () => RootState;
  subscribe: (listener: () => void) => void;
}

/** Lets every pending promise run. The fakes wait on no timer, so saving is then over. */
export const settle = (): Promise<void> =>
  new Promise(resolve => setImmediate(resolve));

export async function openApp(
  overrides: Partial<FakeServices> = {},
): Promise<App> {
  const services = fakeServices(overrides);
  const store = createStore(services);
  await store.dispatch(launch());
  return { ...store, services };
}

/** Kills the app this instant and opens it again. What the old one still writes is lost. */
export const killAndOpen = (
  { services }: App,
  overrides: Partial<FakeServices> = {},
): Promise<App> =>
  openApp({
    ...services,
    storage: new MemoryStorage(services.storage.rows),
    ...overrides,
  });

/** Opens the app again once it has gone quiet. */
export async function relaunch(
  app: App,
  overrides: Partial<FakeServices> = {},
): Promise<App> {
  await settle();
  return killAndOpen(app, overrides);
}
