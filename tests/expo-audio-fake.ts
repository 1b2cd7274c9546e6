/** Replaces expo-audio in iOS and Android tests. Its behavior follows the 57.0.5 native source. */
import { BYTES_PER_MS, WAV_HEADER_BYTES } from '@features/voices/domain';
import type { AudioMetadata, AudioMode, AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

type StatusListener = (status: Partial<AudioStatus>) => void;

class FakeAudioPlayer {
  playing = false;
  isBuffering = false;
  muted = false;
  volume = 1;
  isReleased = false;
  notificationTitle: string | undefined;

  private readonly listeners = new Set<StatusListener>();
  private anchorPositionMs = 0;
  private anchorTimeMs = 0;
  private shouldAutoResume = false;
  private intervalId: ReturnType<typeof setInterval> | undefined;

  constructor(
    readonly durationMs: number,
    readonly updateIntervalMs: number,
  ) {}

  get currentTime() {
    if (this.isReleased) throw new Error('Cannot use shared object that was already released');
    const advanceMs = this.playing ? performance.now() - this.anchorTimeMs : 0;
    return Math.min(this.anchorPositionMs + advanceMs, this.durationMs) / 1000;
  }

  get isAudible() {
    return this.playing && !this.muted;
  }

  addListener(_eventName: string, listener: StatusListener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  play = jest.fn(() => {
    if (Platform.OS === 'ios' && fakeDevice.isInCall) throw new Error('Session activation failed');
    if (fakeDevice.isRingerOff && !fakeDevice.audioModes.at(-1)?.playsInSilentMode) return;
    this.setPlaying(true);
  });

  /** Leaves `shouldAutoResume` set, as both native modules do. */
  pause = jest.fn(() => this.setPlaying(false));

  seekTo = jest.fn(async (positionSec: number) => {
    await Promise.resolve();
    this.setPosition(positionSec * 1000);
    this.emitStatus();
  });

  setActiveForLockScreen = jest.fn((_isActive: boolean, metadata: AudioMetadata) => {
    this.notificationTitle = metadata.title;
  });

  updateLockScreenMetadata = jest.fn((metadata: AudioMetadata) => {
    this.notificationTitle &&= metadata.title;
  });

  clearLockScreenControls = jest.fn(() => {
    this.notificationTitle = undefined;
  });

  remove = jest.fn(() => {
    this.shouldAutoResume = false;
  });

  release = jest.fn(() => {
    this.setPlaying(false);
    this.isReleased = true;
  });

  /** Emits one status event. Native code does this without a JS timer. */
  emitStatus(error: string | null = null) {
    const didJustFinish = this.playing && this.currentTime >= this.durationMs / 1000;
    if (didJustFinish || error) this.setPlaying(false, { shouldEmit: false });
    const status = { didJustFinish, error, playing: this.playing, currentTime: this.currentTime };
    void Promise.resolve().then(() => this.listeners.forEach((listener) => listener(status)));
  }

  /** JS gets no reason, only a change in `playing`, and iOS may suspend it before even that. */
  startCall({ shouldEmit = true } = {}) {
    fakeDevice.isInCall = true;
    this.shouldAutoResume = this.playing;
    if (Platform.OS === 'ios') this.volume /= 2;
    this.setPlaying(false, { shouldEmit });
  }

  endCall() {
    fakeDevice.isInCall = false;
    if (this.shouldAutoResume) this.setPlaying(true);
    this.shouldAutoResume = false;
  }

  setBuffering(isBuffering: boolean) {
    this.isBuffering = isBuffering;
    this.setPlaying(!isBuffering);
  }

  private setPosition(positionMs: number) {
    this.anchorPositionMs = positionMs;
    this.anchorTimeMs = performance.now();
  }

  private setPlaying(playing: boolean, { shouldEmit = true } = {}) {
    this.setPosition(this.currentTime * 1000);
    if (playing === this.playing) return;
    this.playing = playing;
    clearInterval(this.intervalId);
    if (playing) this.intervalId = setInterval(() => this.emitStatus(), this.updateIntervalMs);
    if (shouldEmit) this.emitStatus();
  }
}

export const fakeDevice = {
  /** Every mode set in this process. Like the native mode, the list outlives a test. */
  audioModes: [] as AudioMode[],
  players: [] as FakeAudioPlayer[],
  isInCall: false,
  isRingerOff: false,
};

/** Returns the most recently created player. */
export function getFakePlayer() {
  const player = fakeDevice.players.at(-1);
  if (!player) throw new Error('No audio player was created');
  return player;
}

export function resetFakeDevice() {
  Object.assign(fakeDevice, { players: [], isInCall: false, isRingerOff: false });
}

export function setAudioModeAsync(mode: AudioMode) {
  fakeDevice.audioModes.push(mode);
  return Promise.resolve();
}

/** The test file store appends the file's byte count to `uri` as `?size=`. */
export function createAudioPlayer({ uri }: { uri: string }, options: { updateInterval: number }) {
  const durationMs = (Number(uri.split('?size=')[1]) - WAV_HEADER_BYTES) / BYTES_PER_MS;
  const player = new FakeAudioPlayer(durationMs, options.updateInterval);
  fakeDevice.players.push(player);
  return player;
}
