import type { Bank } from 'core/bank/types';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Device } from './device';
import type { Network } from './network';
import type { Player } from './player';
import type { Recorder } from './recorder';
import type { Reminders } from './reminders';
import type { Scoring } from './scoring';
import type { Storage } from './storage';

/** All that the app needs from outside. An entry point builds it and hands it to `App`. */
export interface Services {
  bank: Bank;
  clock: Clock;
  device: Device;
  network: Network;
  player: Player;
  recorder: Recorder;
  reminders: Reminders;
  storage: Storage;
  /** Null in a build with no store billing: nothing is sold or granted. */
  billing: Billing | null;
  /** Null in a build with no Firebase project: everything but scoring works. */
  scoring: Scoring | null;
}
