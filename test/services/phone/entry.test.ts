import type { Services } from 'services/services';

jest.mock('../../../App', () => ({ App: () => null }));
jest.mock('core/bank/load', () => ({ loadBank: () => 'bank' }));
jest.mock('services/phone/device', () => ({}));
jest.mock('services/phone/network', () => ({ createPhoneNetwork: () => ({}) }));
jest.mock('services/phone/player', () => ({ createPhonePlayer: () => ({}) }));
jest.mock('services/phone/recorder', () => ({
  createPhoneRecorder: () => ({}),
}));
jest.mock('services/phone/reminders', () => ({
  createPhoneReminders: () => ({}),
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: (database: string) => ({ database }),
}));
jest.mock('firebase/app', () => ({ initializeApp: jest.fn() }));
jest.mock('firebase/auth', () => ({
  initializeAuth: jest.fn(),
  getReactNativePersistence: jest.fn(),
}));
jest.mock('firebase/firestore/lite', () => ({}));

const PROJECT = {
  apiKey: 'key',
  projectId: 'demo-zizheng',
  scoringUrl: 'https://scoring.test',
};

/** Runs the release entry, and gives the services that it hands to the app. */
function launchWith(config: typeof PROJECT): Services {
  jest.resetModules();
  jest.doMock('constants/config', () => ({ FIREBASE_CONFIG: config }));
  const register = jest.spyOn(
    require('react-native').AppRegistry,
    'registerComponent',
  );
  require('../../../index');
  const [name, provideRoot] = register.mock.lastCall!;
  expect(name).toBe('Zizheng');
  return provideRoot()().props.services;
}

it.each(Object.keys(PROJECT))(
  'sells nothing and leaves Firebase alone while %s is blank',
  setting => {
    expect(launchWith({ ...PROJECT, [setting]: '' })).toMatchObject({
      billing: null,
      scoring: null,
      storage: { database: 'zizheng' },
    });
    expect(require('firebase/app').initializeApp).not.toHaveBeenCalled();
  },
);

it("scores through the publisher's project once it is named", () => {
  expect(launchWith(PROJECT).scoring).not.toBeNull();
  expect(require('firebase/app').initializeApp).toHaveBeenCalledWith({
    apiKey: 'key',
    projectId: 'demo-zizheng',
  });
});
