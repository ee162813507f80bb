import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getLocales } from 'react-native-localize';
import { v4 as uuid } from 'uuid';
import type { Device } from 'services/device';
import { DatePicker } from './DatePicker';

/** Both calls reject on Android when the app has no window, and then there is no screen to keep on. */
function keepAwake(): () => void {
  const tag = uuid();
  const held = activateKeepAwakeAsync(tag).catch(() => undefined);
  return () =>
    void held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
}

export const phoneDevice: Device = {
  languages: () => getLocales().map(({ languageTag }) => languageTag),
  openSettings: () => void Linking.openSettings(),
  keepAwake,
  hideSplash: () => void BootSplash.hide({ fade: true }),
  DatePicker,
};
