// Stands for react-native-nitro-sound, after its Sound.swift and Sound.kt.
import { dirname } from 'node:path';
import { Platform } from 'react-native';
import type { AudioSet } from 'react-native-nitro-sound';
import { disk, pathOf } from './disk';

export const START_MS = 100;
export const STOP_MS = 20;
export const CLIP_MS = 5000;
const IOS_EARLY_END_MS = 100;
/** MediaRecorder cannot stop before it has been given any audio. */
const ANDROID_FIRST_AUDIO_MS = 200;

const isIos = () => Platform.OS === 'ios';
const delay = (ms: number) => new Promise(resolve => setTimeout(resolve, ms));

export const hardware = {
  sounds: [] as FakeSound[],
  decibels: -20,
  inCall: false,

  reset: () =>
    void Object.assign(hardware, { sounds: [], decibels: -20, inCall: false }),
  playing: () => hardware.sounds.filter(({ uri }) => uri),
  recording: () => hardware.sounds.filter(({ path }) => path),
};

class FakeSound {
  uri?: string;
  positionMs = 0;
  speed = 1;
  path?: string;
  format?: AudioSet;
  private periodMs = 60;
  private startedAt = 0;
  private advancedAt = 0;
  private timer?: ReturnType<typeof setInterval>;
  private onPosition?: (event: object) => void;
  private onEnd?: () => void;
  private onMeter?: (event: object) => void;

  setSubscriptionDuration = (seconds: number) =>
    (this.periodMs = seconds * 1000);
  addPlayBackListener = (listener: () => void) => (this.onPosition = listener);
  addPlaybackEndListener = (listener: () => void) => (this.onEnd = listener);
  addRecordBackListener = (listener: () => void) => (this.onMeter = listener);
  removePlayBackListener = () => (this.onPosition = undefined);
  removePlaybackEndListener = () => (this.onEnd = undefined);
  removeRecordBackListener = () => (this.onMeter = undefined);

  private advance() {
    const playedMs = (Date.now() - this.advancedAt) * this.speed;
    this.positionMs = Math.min(CLIP_MS, this.positionMs + playedMs);
    this.advancedAt = Date.now();
  }

  async startPlayer(uri: string) {
    await delay(START_MS);
    if (!disk.paths.has(pathOf(uri)))
      throw new Error('Audio file does not exist');
    this.uri = uri;
    this.advancedAt = Date.now();
    const endsAtMs = CLIP_MS - (isIos() ? IOS_EARLY_END_MS : 0);
    this.timer = setInterval(() => {
      const announced = this.positionMs >= endsAtMs;
      this.advance();
      if (announced) return;
      this.onPosition?.({ currentPosition: this.positionMs });
      if (this.positionMs >= endsAtMs) this.onEnd?.();
    }, this.periodMs);
  }

  async seekToPlayer(positionMs: number) {
    if (!this.uri) throw new Error('No player instance');
    this.positionMs = positionMs;
  }

  async setPlaybackSpeed(speed: number) {
    if (!this.uri && !isIos()) throw new Error('No player instance');
    this.speed = speed;
  }

  /** Android also does this by itself on an error, and tells no listener. */
  async stopPlayer() {
    if (this.uri) this.advance();
    clearInterval(this.timer);
    this.uri = undefined;
  }

  async startRecorder(path: string, format: AudioSet, metering: boolean) {
    await delay(START_MS);
    if (!disk.paths.has(dirname(path)))
      throw new Error("Directory doesn't exist");
    disk.paths.add(path);
    if (hardware.inCall) throw new Error('Failed to start recording');
    Object.assign(this, { path, format, startedAt: Date.now() });
    this.timer = setInterval(() => {
      if (hardware.inCall && isIos()) return clearInterval(this.timer);
      const decibels = hardware.inCall ? -160 : hardware.decibels;
      this.onMeter?.({
        isRecording: true,
        currentMetering: metering ? decibels : 0,
      });
    }, this.periodMs);
  }

  async stopRecorder() {
    await delay(STOP_MS);
    const tooSoon =
      this.path && Date.now() - this.startedAt < ANDROID_FIRST_AUDIO_MS;
    this.path = undefined;
    if (tooSoon && !isIos()) throw new Error('stop failed.');
    clearInterval(this.timer);
  }
}

export function createSound(): FakeSound {
  const sound = new FakeSound();
  hardware.sounds.push(sound);
  return sound;
}
