import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { loadBank } from 'core/bank/load';
import type { Billing } from 'services/billing';
import { systemClock } from 'services/clock';
import type { FirebaseConnection } from 'services/firebase/connection';
import { createFirebaseScoring } from 'services/firebase/scoring';
import type { Services } from 'services/services';
import { phoneDevice } from './device';
import { importedContent } from './importedContent';
import { createPhoneNetwork } from './network';
import { createPhonePlayer } from './player';
import { createPhoneRecorder } from './recorder';
import { createPhoneReminders } from './reminders';

export const storage = createAsyncStorage('zizheng');

interface Dependencies {
  billing: Billing | null;
  connection: FirebaseConnection | null;
}

export function createPhoneServices({
  billing,
  connection,
}: Dependencies): Services {
  const network = createPhoneNetwork();
  const recorder = createPhoneRecorder();
  return {
    bank: loadBank(importedContent()),
    billing,
    clock: systemClock,
    device: phoneDevice,
    network,
    player: createPhonePlayer(),
    recorder,
    reminders: createPhoneReminders(),
    scoring:
      connection && createFirebaseScoring({ connection, network, recorder }),
    storage,
  };
}
