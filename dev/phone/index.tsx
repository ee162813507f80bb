import 'services/phone/polyfills';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry, DevSettings } from 'react-native';
import { BILLING_MODES, createLocalBilling } from 'dev/billing/localBilling';
import { LOCAL_HOST } from 'dev/emulators/addresses';
import { connectToEmulators } from 'dev/emulators/connect';
import { systemClock } from 'services/clock';
import { signInPersistence } from 'services/phone/firebase';
import { createPhoneServices, storage } from 'services/phone/services';
import { App } from '../../App';
import { name } from '../../app.json';

const installation = createAsyncStorage('local-billing');
const billing = createLocalBilling({
  account: createAsyncStorage('local-billing-account'),
  installation,
  clock: systemClock,
});
const connection = connectToEmulators(LOCAL_HOST, signInPersistence());
const services = createPhoneServices({ billing, connection });

/** Really deleting the app would take the stand-in store account with it. */
async function pretendToReinstall(): Promise<void> {
  await connection.auth.signOut();
  await Promise.all([installation.clear(), storage.clear()]);
  DevSettings.reload();
}

for (const mode of BILLING_MODES) {
  DevSettings.addMenuItem(`Billing: ${mode}`, () => (billing.mode = mode));
}
DevSettings.addMenuItem('Reinstall', pretendToReinstall);

AppRegistry.registerComponent(name, () => () => <App services={services} />);
