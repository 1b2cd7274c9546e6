import type { AudioPlayer, AudioPlayerEvent } from '@core/audio';
import type { AppServices } from '@core/services';
import type { VoicePack } from '@features/voices/domain';

import type { Timeline } from './domain';
import {
  createInitialState,
  enterPause,
  enterStatus,
  type PlaybackState,
  reconcileState,
} from './domain/playback-state';
import { openTrack, StorageFullError } from './open-track';
import { createReconcileScheduler } from './reconcile-scheduler';

// The notification's Play button is indistinguishable from an auto-resume, which is cancelled.
const PAUSED_NOTIFICATION_TITLE = 'Paused. Open the app to resume.';

type PlaybackServices = Pick<
  AppServices,
  'clock' | 'crashReporter' | 'createAudioPlayer' | 'fileStore'
>;

interface PlaybackOptions {
  timeline: Timeline;
  voicePack: VoicePack;
  startPositionMs?: number;
  /** Required for playback that must continue in the background on Android. */
  notificationTitle?: string;
  onChange: (state: PlaybackState) => void;
}

interface Playback {
  getState: () => PlaybackState;
  /** Starts or resumes. A failure pauses with its reason. */
  play: () => void;
  /** Runs the clock with no player from now on. */
  playWithoutAudio: () => void;
  pause: () => void;
  /** Continues from `positionMs`, unless playback is already past it. */
  skipTo: (positionMs: number) => void;
  /** Pauses and frees the player and its file. A completed track frees itself after its tail. */
  release: () => void;
}

/** Stops the playback that holds the app's one player. */
let stopActivePlayback: (() => void) | undefined;

/** Returns a paused playback of `timeline`. docs/session-timing.md explains its rules. */
export function createPlayback(services: PlaybackServices, options: PlaybackOptions): Playback {
  const { clock, crashReporter } = services;
  const { timeline, voicePack, startPositionMs = 0, notificationTitle, onChange } = options;
  const scheduler = createReconcileScheduler(timeline, clock, () => reconcile());
  let state = createInitialState(startPositionMs);
  let trackController: AbortController | null = null;
  let player: AudioPlayer | null = null;
  let hasAudio = true;
  let wasBuffering = false;

  function setState(nextState: PlaybackState): void {
    const isPausing = nextState.status === 'paused' && state.status !== 'paused';
    state = nextState;
    if (isPausing) {
      player?.pause();
      if (notificationTitle) player?.showNotification(PAUSED_NOTIFICATION_TITLE);
    }
    if (player || state.status === 'running') scheduler.schedule(state);
    else scheduler.cancel();
    onChange(state);
  }

  function closeTrack(): void {
    trackController?.abort();
    trackController = null;
    player = null;
    scheduler.cancel();
    if (stopActivePlayback === stop) stopActivePlayback = undefined;
  }

  function pauseOnError(error: unknown): void {
    crashReporter.recordError('audio', error);
    if (state.status === 'completed') return;
    setState(enterPause(state, error instanceof StorageFullError ? 'storageFull' : 'playerError'));
  }

  function startPlayer(): void {
    try {
      player?.play();
    } catch (error) {
      pauseOnError(error);
    }
  }

  function reconcile(didJustFinish = false): void {
    const status = player && { ...player.getStatus(), didJustFinish };
    const wasStopped = state.status === 'paused' || state.status === 'loading';
    const nowMs = clock.getMonotonicMs();
    setState(reconcileState(state, { player: status, nowMs, durationMs: timeline.durationMs }));
    if (!status) return;

    if (!wasStopped && state.pauseReason === 'playerError') {
      crashReporter.recordError('audio', new Error('Playback did not start before the timeout'));
    }
    // Cancels the auto-resume that follows a call.
    if (wasStopped && status.isPlaying) player?.pause();
    // Android releases audio focus while buffering, and only `play` requests it again.
    if (state.status === 'running' && wasBuffering && !status.isBuffering) startPlayer();
    wasBuffering = state.status === 'running' && status.isBuffering;

    const hasStopped = didJustFinish || (!status.isPlaying && !status.isBuffering);
    if (state.status === 'completed' && hasStopped) closeTrack();
  }

  function handlePlayerEvent({ didJustFinish, error }: AudioPlayerEvent): void {
    if (!player) return;
    if (!error) return reconcile(didJustFinish);
    closeTrack();
    pauseOnError(new Error(error));
  }

  function loadPlayer(): Promise<AudioPlayer> {
    stopActivePlayback?.();
    stopActivePlayback = stop;
    trackController = new AbortController();
    const { signal } = trackController;
    return openTrack(services, { timeline, voicePack, onEvent: handlePlayerEvent, signal });
  }

  async function startAudio(positionMs: number): Promise<void> {
    const loadingState = enterStatus(state, 'loading', clock.getMonotonicMs(), positionMs);
    setState(loadingState);
    // A pause during either await replaces `loadingState`, which cancels this start.
    try {
      const loadedPlayer = player ?? (await loadPlayer());
      if (state !== loadingState) return;
      player = loadedPlayer;
      if (notificationTitle) player.showNotification(notificationTitle);
      await player.seekTo(positionMs);
      if (state !== loadingState) return;
      setState(enterStatus(state, 'starting', clock.getMonotonicMs()));
      startPlayer();
    } catch (error) {
      if (state !== loadingState) return;
      closeTrack();
      pauseOnError(error);
    }
  }

  function playFrom(positionMs: number): void {
    if (state.status !== 'paused') return;
    if (hasAudio) void startAudio(positionMs);
    else setState(enterStatus(state, 'running', clock.getMonotonicMs(), positionMs));
  }

  function pause(): void {
    reconcile();
    if (state.status === 'paused' || state.status === 'completed') return;
    // Cancels a render in progress.
    if (!player) closeTrack();
    setState(enterPause(state, 'user', hasAudio ? state.anchorPositionMs : state.elapsedMs));
  }

  function stop(): void {
    pause();
    closeTrack();
  }

  return {
    getState: () => state,
    play: () => playFrom(state.anchorPositionMs),
    playWithoutAudio() {
      stop();
      hasAudio = false;
      playFrom(state.elapsedMs);
    },
    pause,
    skipTo(positionMs) {
      pause();
      playFrom(Math.max(positionMs, state.anchorPositionMs));
    },
    release() {
      if (state.status !== 'completed') stop();
    },
  };
}
