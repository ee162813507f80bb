import type { Bank } from 'core/bank/types';
import type { Services } from 'services/services';
import { countedBank, type Counts } from 'test/core/support/countedBank';
import { ManualClock } from './clock';
import { FakeNetwork } from './network';
import { FakeRecorder } from './recorder';
import { FakeReminders } from './reminders';
import { MemoryStorage } from './storage';

export interface FakeServices extends Services {
  clock: ManualClock;
  network: FakeNetwork;
  recorder: FakeRecorder;
  reminders: FakeReminders;
  storage: MemoryStorage;
}

/** Enough of a bank to plan and study from. */
export const stubBank = (counts: Counts): Bank => countedBank(counts) as Bank;

const ignore = (): void => undefined;

export const fakeServices = (
  overrides: Partial<FakeServices> = {},
): FakeServices => ({
  clock: new ManualClock(),
  device: {
    languages: () => ['en'],
    openSettings: ignore,
    keepAwake: () => ignore,
    hideSplash: ignore,
    DatePicker: () => null,
  },
  network: new FakeNetwork(),
  player: { play: () => Promise.resolve('ended'), stop: ignore },
  recorder: new FakeRecorder(),
  reminders: new FakeReminders(),
  storage: new MemoryStorage(),
  billing: null,
  scoring: null,
  ...overrides,
  bank: overrides.bank ?? stubBank({ mono: 45, multi: 45 }),
});
