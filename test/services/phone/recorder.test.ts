import './support/audio';
import { check, request } from 'react-native-permissions';
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { createPhoneRecorder } from 'services/phone/recorder';
import type { Recorder } from 'services/recorder';
import { disk } from './support/disk';
import { pass, runOn, SYSTEMS, watch } from './support/platform';
import { hardware, START_MS, STOP_MS } from './support/sound';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const listener = { onLevel: jest.fn(), onInterrupted: jest.fn() };
const isOnDisk = (name: string) =>
  disk.paths.has(`${disk.home}/recordings/${name}`);
let recorder: Recorder;

async function recordFor(ms: number, id = 'take') {
  const start = watch(recorder.start(id, listener));
  await pass(START_MS + ms);
  return start.outcome;
}

async function stop() {
  const stopping = watch(recorder.stop());
  await pass(2 * STOP_MS);
  return stopping.outcome;
}

beforeEach(() => {
  jest.clearAllMocks();
  recorder = createPhoneRecorder();
});

describe.each(SYSTEMS)('the recorder on %s', system => {
  beforeEach(() => runOn(system));

  it('records 16 kHz mono under a relative name, and leaves nothing running', async () => {
    expect(await recordFor(1000)).toBe('take.m4a');
    expect(hardware.recording()).toMatchObject([
      {
        format: {
          AudioSamplingRate: 16000,
          AudioChannels: 1,
          AudioEncodingBitRate: 32000,
        },
      },
    ]);
    expect(listener.onLevel).toHaveBeenCalledTimes(10);
    expect(await stop()).toBeUndefined();
    expect(isOnDisk('take.m4a')).toBe(true);
    expect(jest.getTimerCount()).toBe(0);
  });

  it.each([
    { ios: -160, android: -160, level: 0 },
    { ios: -30, android: -24, level: 0.5 },
    { ios: 2, android: 0, level: 1 },
  ])('reads a level of $level', async reading => {
    hardware.decibels = reading[system];
    await recordFor(100);
    expect(listener.onLevel).toHaveBeenLastCalledWith(reading.level);
  });

  it.each([-START_MS / 2, 1000])(
    'refuses a second take %d ms into one, and leaves that one alone',
    async ms => {
      await recordFor(ms);
      expect(await recordFor(500, 'other')).toEqual(
        new Error('A recording is already running'),
      );
      expect(hardware.recording()).toMatchObject([
        { path: expect.stringContaining('take.m4a') },
      ]);
      await stop();
      expect(hardware.recording()).toEqual([]);
    },
  );

  it('stops a take that is still starting', async () => {
    await recordFor(-START_MS / 2);
    await stop();
    await pass(START_MS);
    expect(hardware.recording()).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('makes a second stop, and the next take, wait for the file', async () => {
    await recordFor(1000);
    const stops = [watch(recorder.stop()), watch(recorder.stop())];
    const next = watch(recorder.start('next', listener));
    await pass(STOP_MS - 1);
    expect(stops).toEqual([{ outcome: 'pending' }, { outcome: 'pending' }]);
    await pass(START_MS);
    expect(next.outcome).toBe('pending');
    await pass(1);
    expect(next.outcome).toBe('next.m4a');
  });

  it('reports a call once, and keeps what came before it', async () => {
    await recordFor(10_000);
    expect(listener.onInterrupted).not.toHaveBeenCalled();
    hardware.inCall = true;
    await pass(5000);
    expect(listener.onInterrupted).toHaveBeenCalledTimes(1);
    await stop();
    expect(isOnDisk('take.m4a')).toBe(true);
  });

  it('does not take a muted microphone for a call', async () => {
    hardware.decibels = -160;
    await recordFor(5000);
    expect(listener.onInterrupted).not.toHaveBeenCalled();
  });

  it('leaves no file after a failed start, and can start again', async () => {
    hardware.inCall = true;
    expect(await recordFor(STOP_MS)).toEqual(
      new Error('Failed to start recording'),
    );
    expect(isOnDisk('take.m4a')).toBe(false);
    hardware.inCall = false;
    expect(await recordFor(0)).toBe('take.m4a');
  });

  it('uploads and removes a recording after the app has moved', async () => {
    await recordFor(1000);
    await stop();
    disk.moveHome('/Updated');
    const form = new PhoneFormData();
    await recorder.attach(form, 'section1', 'take.m4a');
    expect(form.getParts()).toMatchObject([
      {
        uri: 'file:///Updated/recordings/take.m4a',
        headers: {
          'content-disposition': expect.stringContaining(
            'name="section1"; filename="take.m4a"',
          ),
          'content-type': 'audio/mp4',
        },
      },
    ]);
    await recorder.remove('take.m4a');
    await recorder.remove('take.m4a');
    await expect(recorder.attach(form, 'section1', 'take.m4a')).rejects.toThrow(
      'No recording is named take.m4a',
    );
  });

  it('tells a refusal from a question not yet asked, until Settings allow it', async () => {
    jest.mocked(check).mockResolvedValue('denied');
    expect(await recorder.access()).toBe('unasked');

    jest.mocked(request).mockResolvedValue('blocked');
    if (system === 'ios') jest.mocked(check).mockResolvedValue('blocked');
    expect(await recorder.requestAccess()).toBe('denied');
    expect(await recorder.access()).toBe('denied');
    expect(request).toHaveBeenCalledWith(
      {
        ios: 'ios.permission.MICROPHONE',
        android: 'android.permission.RECORD_AUDIO',
      }[system],
    );

    jest.mocked(check).mockResolvedValue('granted');
    expect(await recorder.access()).toBe('granted');
  });
});

it('does nothing when stopped while idle', async () => {
  expect(await stop()).toBeUndefined();
  expect(hardware.sounds).toEqual([]);
});

it('rejects, and leaves no broken file, when Android is stopped before it has any audio', async () => {
  runOn('android');
  await recordFor(0);
  expect(await stop()).toEqual(new Error('stop failed.'));
  expect(isOnDisk('take.m4a')).toBe(false);
  expect(await stop()).toBeUndefined();
  expect(await recordFor(0)).toBe('take.m4a');
});
