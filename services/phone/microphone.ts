import { Platform } from 'react-native';
import {
  check,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { MicrophoneAccess, Recorder } from 'services/recorder';

const permission = (): Permission =>
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.MICROPHONE
    : PERMISSIONS.ANDROID.RECORD_AUDIO;

export function createMicrophoneAccess(): Pick<
  Recorder,
  'access' | 'requestAccess'
> {
  // The library's "denied" means "may be asked", and Android's check says so even after a refusal.
  let asked = false;

  function accessOf(status: PermissionStatus): MicrophoneAccess {
    if (status === 'granted') return 'granted';
    return status === 'denied' && !asked ? 'unasked' : 'denied';
  }

  return {
    access: async () => accessOf(await check(permission())),
    async requestAccess() {
      const status = await request(permission());
      asked = true;
      return accessOf(status);
    },
  };
}
