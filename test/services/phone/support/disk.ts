// Stands for expo-modules-core, so that expo-file-system's own JavaScript runs on a fake disk.
import { URL as ReactNativeUrl } from 'react-native/Libraries/Blob/URL';

export const BUNDLE = '/Applications/My Apps/Zizheng.app';

export const disk = {
  home: '',
  /** Files and folders, as plain paths. */
  paths: new Set<string>(),

  reset() {
    disk.home = '/Containers/First Install/Documents';
    disk.paths = new Set([disk.home]);
  },

  /** As an iOS update does. */
  moveHome(home: string) {
    disk.paths = new Set(
      [...disk.paths].map(path => path.replace(disk.home, home)),
    );
    disk.home = home;
  },
};

export const pathOf = (uri: string) =>
  decodeURIComponent(uri.replace(/^file:\/\//, '').replace(/\/$/, ''));

class Entry {
  uri: string;

  constructor(address: string) {
    this.uri = `file://${encodeURI(pathOf(address))}`;
  }

  validatePath() {}

  get exists() {
    return disk.paths.has(pathOf(this.uri));
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error('It already exists');
    disk.paths.add(pathOf(this.uri));
  }

  delete() {
    if (!disk.paths.delete(pathOf(this.uri)))
      throw new Error('It does not exist');
  }
}

export const requireNativeModule = () => ({
  FileSystemFile: Entry,
  FileSystemDirectory: Entry,
  bundleDirectory: BUNDLE,
  get documentDirectory() {
    return `file://${encodeURI(disk.home)}/`;
  },
});

/** Swaps Node's URL for a phone's, as it is once the entry's first import has run. */
export function loadPhoneGlobals(): void {
  Object.assign(globalThis, { URL: ReactNativeUrl });
  require('services/phone/polyfills');
}
