import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, type ReactElement } from 'react';
import { create } from 'react-test-renderer';
import { phoneDevice } from 'services/phone/device';
import { pass, runOn } from './support/platform';

const mockAwakeTags = new Set<string>();

jest.mock('expo-modules-core', () => ({
  requireNativeModule: () => ({
    activate: (tag: string) =>
      Promise.resolve().then(() => mockAwakeTags.add(tag)),
    deactivate: async (tag: string) => mockAwakeTags.delete(tag),
  }),
}));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'zh-Hans-CN' }, { languageTag: 'en-CN' }],
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: {
    open: jest.fn(),
    dismiss: jest.fn(async () => true),
  },
}));
jest.useFakeTimers();

const SHOWN = new Date('2027-03-01T20:00');
const PICKED = new Date('2027-03-01T07:30');
const EVENT = { nativeEvent: { timestamp: PICKED.getTime(), utcOffset: 480 } };
const onPick = jest.fn();
const onClose = jest.fn();

const picker = (): ReactElement => (
  <phoneDevice.DatePicker
    mode="time"
    label="Time"
    locale="zh-CN"
    value={new Date(SHOWN)}
    onPick={value => onPick(value)}
    onClose={() => onClose()}
  />
);

const openedDialog = () =>
  jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];

beforeEach(() => jest.clearAllMocks());

it('gives the languages in order of preference', () => {
  expect(phoneDevice.languages()).toEqual(['zh-Hans-CN', 'en-CN']);
});

it('keeps the screen on until its last holder lets go, however quickly one does', async () => {
  const release = phoneDevice.keepAwake();
  phoneDevice.keepAwake()();
  await pass(0);
  expect(mockAwakeTags.size).toBe(1);
  release();
  await pass(0);
  expect(mockAwakeTags.size).toBe(0);
});

it("opens Android's dialog once, however often its row renders", async () => {
  runOn('android');
  const view = await act(async () => create(picker()));
  await act(async () => view.update(picker()));
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  expect(openedDialog()).toMatchObject({ mode: 'time', value: SHOWN });

  openedDialog().onValueChange!(EVENT, PICKED);
  expect(onPick).toHaveBeenCalledWith(PICKED);
  expect(onClose).toHaveBeenCalledTimes(1);
  await act(async () => view.unmount());
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});

it("picks nothing when Android's dialog is cancelled", async () => {
  runOn('android');
  await act(async () => create(picker()));
  openedDialog().onDismiss!();
  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onPick).not.toHaveBeenCalled();
});

it("keeps iOS's wheels open as they turn, in the app's language", async () => {
  runOn('ios');
  const view = await act(async () => create(picker()));
  const { locale, onValueChange } = view.root.findByType(DateTimePicker).props;
  onValueChange(EVENT, PICKED);
  expect(locale).toBe('zh-CN');
  expect(onPick).toHaveBeenCalledWith(PICKED);
  expect(onClose).not.toHaveBeenCalled();
});
