import { createPhoneAudioPlayer } from '@core/audio/phone-audio-player';
import { systemClock } from '@core/clock';
import { createTestFileStore } from '@tests/create-test-file-store';
import { fakeDevice, getFakePlayer } from '@tests/expo-audio-fake';
import { stallJs } from '@tests/stall-js';
import { buildTestTimeline, defaultVoicePack } from '@tests/timeline-factories';
import { AppState, Platform } from 'react-native';

import { createPlayback } from '../create-playback';

const timeline = buildTestTimeline({ roundCount: 2, workSec: 30, restSec: 15 });
const isAndroid = Platform.OS === 'android';
const advanceTime = jest.advanceTimersByTimeAsync;

function createTestPlayback() {
  const services = {
    clock: systemClock,
    crashReporter: { recordError: jest.fn() },
    createAudioPlayer: createPhoneAudioPlayer,
    fileStore: createTestFileStore(),
  };
  const playback = createPlayback(services, {
    timeline,
    voicePack: defaultVoicePack,
    notificationTitle: 'Test Workout',
    onChange: jest.fn(),
  });
  return { ...services, playback };
}

async function startPlayback(durationMs = 5000) {
  const context = createTestPlayback();
  context.playback.play();
  await advanceTime(durationMs);
  return { ...context, player: getFakePlayer() };
}

function emitAppState(appState: 'active' | 'background') {
  jest.mocked(AppState.addEventListener).mock.lastCall![1](appState);
}

describe('audio mode', () => {
  it('ducks other audio, and is set once with every field', async () => {
    await startPlayback();
    await startPlayback();

    expect(fakeDevice.audioModes).toEqual([
      {
        interruptionMode: 'duckOthers',
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        allowsRecording: false,
        allowsBackgroundRecording: false,
        shouldRouteThroughEarpiece: false,
      },
    ]);
  });

  it('plays with the ringer off', async () => {
    fakeDevice.isRingerOff = true;

    const { player } = await startPlayback();

    expect(player.isAudible).toBe(true);
  });
});

describe('foreground service', () => {
  it('starts once on Android and never on iOS', async () => {
    const { playback, player } = await startPlayback();

    playback.skipTo(20_000);
    await advanceTime(1000);

    expect(player.setActiveForLockScreen).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });

  it('says how to resume while paused', async () => {
    const { playback, player } = await startPlayback();

    playback.pause();

    expect(player.notificationTitle).toBe(
      isAndroid ? 'Paused. Open the app to resume.' : undefined,
    );
  });
});

describe('interruptions', () => {
  it('keeps playing when the app leaves the foreground', async () => {
    const { playback } = await startPlayback();

    emitAppState('background');
    stallJs(30_000);
    emitAppState('active');

    expect(playback.getState()).toMatchObject({ status: 'running', elapsedMs: 35_000 });
  });

  it('pauses for a call', async () => {
    const { playback, player } = await startPlayback();

    player.startCall();
    await advanceTime(60_000);

    expect(playback.getState()).toMatchObject({ pauseReason: 'interruption', elapsedMs: 5000 });
  });

  it('stays paused and silent when the OS resumes the player', async () => {
    const { playback, player } = await startPlayback();
    player.startCall();
    await advanceTime(1000);

    player.endCall();
    expect(player.isAudible).toBe(false);
    await advanceTime(0);

    expect(player.playing).toBe(false);
    expect(playback.getState().status).toBe('paused');
  });

  it('detects a call that began and ended while JS was suspended', async () => {
    const { playback, player } = await startPlayback();

    player.startCall({ shouldEmit: false });
    stallJs(60_000);
    player.endCall();
    stallJs(500);
    await advanceTime(0);

    expect(playback.getState()).toMatchObject({ pauseReason: 'interruption', elapsedMs: 5000 });
  });

  it('resumes from the saved position at full volume', async () => {
    const { playback, player } = await startPlayback();
    player.startCall();
    await advanceTime(1000);
    player.endCall();
    stallJs(10_000);
    await advanceTime(0);

    playback.play();
    await advanceTime(1000);

    expect(player.seekTo).toHaveBeenLastCalledWith(5, 0, 0);
    expect(player).toMatchObject({ isAudible: true, volume: 1, currentTime: 6 });
  });

  it('pauses when the player stops advancing', async () => {
    const { playback, player } = await startPlayback();

    player.setBuffering(true);
    await advanceTime(3000);

    expect(playback.getState()).toMatchObject({ status: 'paused', anchorPositionMs: 5000 });
  });

  it('requests audio focus once after brief buffering', async () => {
    const { playback, player } = await startPlayback();
    player.play.mockClear();

    player.setBuffering(true);
    await advanceTime(300);
    player.setBuffering(false);
    await advanceTime(2000);

    expect(player.play).toHaveBeenCalledTimes(1);
    expect(playback.getState().status).toBe('running');
  });
});

describe('failures', () => {
  it.each([
    [
      'throws',
      () => {
        throw new Error('Session activation failed');
      },
    ],
    ['has no effect', () => undefined],
  ])('returns to paused and reports it when play %s', async (_description, play) => {
    const { playback, player, crashReporter } = await startPlayback();
    playback.pause();
    player.play.mockImplementationOnce(play);

    playback.play();
    await advanceTime(10_000);

    expect(playback.getState()).toMatchObject({ pauseReason: 'playerError', elapsedMs: 5000 });
    expect(crashReporter.recordError.mock.calls).toEqual([['audio', expect.any(Error)]]);
  });

  it('resumes on a new player after a player error', async () => {
    const { playback, player } = await startPlayback();
    player.emitStatus('Decoder failed');
    await advanceTime(1000);

    playback.play();
    await advanceTime(1000);

    expect(player.isReleased).toBe(true);
    expect(getFakePlayer().currentTime).toBe(6);
  });

  it('writes no file when storage is too small', async () => {
    const { playback, fileStore } = createTestPlayback();
    fileStore.availableBytes = 1000;

    playback.play();
    await advanceTime(1000);

    expect(playback.getState().pauseReason).toBe('storageFull');
    expect(fileStore.files.size).toBe(0);
  });
});

describe('teardown', () => {
  it('completes at the total and lets the last bell ring', async () => {
    const { playback, player } = await startPlayback(timeline.durationMs);

    playback.release();

    expect(playback.getState().status).toBe('completed');
    expect(player.isAudible).toBe(true);
  });

  it('frees the player and the file at the end of the track', async () => {
    const { player, fileStore } = await startPlayback(timeline.trackDurationMs + 250);

    const callOrder = [
      player.pause,
      player.clearLockScreenControls,
      player.remove,
      player.release,
    ].flatMap((method) => method.mock.invocationCallOrder);

    expect(callOrder).toHaveLength(4);
    expect(callOrder).toEqual([...callOrder].sort((first, second) => first - second));
    expect(fileStore.files.size).toBe(0);
  });

  it('frees the previous player when another playback starts', async () => {
    const first = await startPlayback();

    const second = await startPlayback();

    expect(first.player.isReleased).toBe(true);
    expect(second.player.isAudible).toBe(true);
  });

  it('stops writing when paused during a slow render', async () => {
    const { playback, fileStore } = createTestPlayback();
    const writer = { append: jest.fn(() => stallJs(10)), close: jest.fn() };
    jest.spyOn(fileStore, 'createFile').mockReturnValue(writer);
    playback.play();
    writer.append.mockClear();

    playback.pause();
    await advanceTime(1000);

    expect(writer.append).not.toHaveBeenCalled();
    expect(writer.close).toHaveBeenCalledTimes(1);
  });

  it('creates no player when paused during the render', async () => {
    const { playback } = createTestPlayback();

    playback.play();
    playback.pause();
    await advanceTime(1000);

    expect(fakeDevice.players).toEqual([]);
  });
});
