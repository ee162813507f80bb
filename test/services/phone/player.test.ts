import './support/audio';
import { createPhonePlayer } from 'services/phone/player';
import type { AudioSource, Player } from 'services/player';
import { BUNDLE, disk } from './support/disk';
import { pass, runOn, SYSTEMS, watch } from './support/platform';
import { CLIP_MS, hardware, START_MS } from './support/sound';

const CLIP: AudioSource = { kind: 'clip', name: 'nv3' };
const RECORDING: AudioSource = { kind: 'recording', name: 'mine.m4a' };
const BUNDLED = {
  ios: `${BUNDLE}/raw/nv3.mp3`,
  android: 'android.resource://app.zizheng.putonghua/raw/nv3',
};

describe.each(SYSTEMS)('the player on %s', system => {
  let player: Player;

  beforeEach(() => {
    runOn(system);
    disk.paths.add(BUNDLED[system]).add(`${disk.home}/recordings/mine.m4a`);
    player = createPhonePlayer();
  });

  it.each([0.75, 1, 1.25])(
    'plays a clip to its very end at speed %d',
    async rate => {
      const playback = watch(player.play(CLIP, { rate }));
      await pass(CLIP_MS / rate);
      expect(playback.outcome).toBe('pending');
      await pass(2 * START_MS);
      expect(playback.outcome).toBe('ended');
      expect(hardware.sounds).toMatchObject([
        { speed: rate, positionMs: CLIP_MS },
      ]);
      expect(jest.getTimerCount()).toBe(0);
    },
  );

  it('plays a stretch of a recording after the app has moved, and reports positions within it', async () => {
    disk.moveHome('/Containers/Updated/Documents');
    const onPosition = jest.fn();
    const playback = watch(
      player.play(RECORDING, { fromMs: 1000, toMs: 1150, onPosition }),
    );
    await pass(1000);
    expect(onPosition.mock.calls.flat()).toEqual([1050, 1100, 1150]);
    expect(playback.outcome).toBe('ended');
    expect(hardware.playing()).toEqual([]);
  });

  it.each([START_MS / 2, 1000])(
    'falls silent when stopped after %d ms',
    async ms => {
      const playback = watch(player.play(CLIP, { rate: 0.75 }));
      await pass(ms);
      player.stop();
      await pass(START_MS);
      expect(playback.outcome).toBe('stopped');
      expect(hardware.playing()).toEqual([]);
    },
  );

  it.each([START_MS / 2, START_MS + CLIP_MS - 25])(
    'lets a second tap after %d ms take over',
    async ms => {
      const first = watch(player.play(CLIP));
      await pass(ms);
      const second = watch(player.play(RECORDING));
      await pass(1000);
      expect([first.outcome, second.outcome]).toEqual(['stopped', 'pending']);
      expect(hardware.playing()).toMatchObject([
        { uri: expect.stringContaining('mine.m4a') },
      ]);
    },
  );

  it('rejects a sound that is missing', async () => {
    const playback = watch(player.play({ kind: 'clip', name: 'absent1' }));
    await pass(START_MS);
    expect(playback.outcome).toEqual(new Error('Audio file does not exist'));
  });

  it('rejects a sound that breaks off unannounced', async () => {
    const playback = watch(player.play(CLIP));
    await pass(1000);
    await hardware.playing()[0]!.stopPlayer();
    await pass(2000);
    expect(playback.outcome).toEqual(new Error('nv3 broke off'));
  });
});
