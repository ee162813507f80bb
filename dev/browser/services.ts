import { browserLocalPersistence } from 'firebase/auth';
import { loadBank } from 'core/bank/load';
import type { ImportedContent } from 'core/passage/types';
import { createLocalBilling } from 'dev/billing/localBilling';
import { connectToEmulators } from 'dev/emulators/connect';
import type { Billing } from 'services/billing';
import { systemClock, type Clock } from 'services/clock';
import { createFirebaseScoring } from 'services/firebase/scoring';
import type { Services } from 'services/services';
import { enlargeBank } from 'tools/bank/enlarge';
import { browserDevice } from './device';
import { billingStorage, storage } from './installation';
import { browserNetwork, isOnline } from './network';
import { createBrowserPlayer } from './player';
import { createBrowserRecorder } from './recorder';
import { createBrowserReminders } from './reminders';
import { readSimulation, simulatedNow } from './simulation';

const [imported] = Object.values(
  import.meta.glob<ImportedContent>('../../assets/imported/content.json', {
    eager: true,
    import: 'default',
  }),
);

const clock: Clock = { ...systemClock, now: simulatedNow };

function createSimulatedBilling(): Billing {
  const billing = createLocalBilling({
    account: localStorage,
    installation: billingStorage,
    clock,
  });
  const followPanel = (): void => {
    billing.mode = isOnline() ? readSimulation().billingMode : 'offline';
  };
  followPanel();
  browserNetwork.onChange(followPanel);
  return billing;
}

export function createBrowserServices(): Services {
  const bank = loadBank(imported);
  const { bankTimes } = readSimulation();
  const recorder = createBrowserRecorder();
  const connection = connectToEmulators(
    location.hostname,
    browserLocalPersistence,
  );
  return {
    bank: bankTimes > 1 ? enlargeBank(bank, bankTimes) : bank,
    billing: createSimulatedBilling(),
    clock,
    device: browserDevice,
    network: browserNetwork,
    player: createBrowserPlayer(),
    recorder,
    reminders: createBrowserReminders(clock),
    scoring: createFirebaseScoring({
      connection,
      network: browserNetwork,
      recorder,
    }),
    storage,
  };
}
