// Import this before the adapter under test.
import { disk, loadPhoneGlobals } from './disk';
import { hardware } from './sound';

jest.mock('expo-modules-core', () => require('./disk'));
jest.mock('react-native-nitro-sound', () => require('./sound'));
jest.useFakeTimers();
loadPhoneGlobals();

beforeEach(() => {
  jest.clearAllTimers();
  disk.reset();
  hardware.reset();
});
