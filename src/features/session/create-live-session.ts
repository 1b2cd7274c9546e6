import type { AppServices } from '@core/services';
import { createPlayback } from '@features/playback';
import { COUNTDOWN_MS, type PlaybackState } from '@features/playback/domain';
import type { VoicePack } from '@features/voices/domain';
import type { QueryClient } from '@tanstack/react-query';
import once from 'lodash/once';
import { createStore } from 'zustand';

import { saveCheckpoint } from './checkpoint-repository';
import { getSessionDisplayState } from './domain/display-state';
import type { SessionCheckpoint } from './domain/session-checkpoint';
import { getSessionProgress } from './domain/session-progress';
import { buildSessionTimeline } from './domain/session-snapshot';
import type { LiveSession, LiveSessionState } from './live-session-store';
import { recordSession } from './record-session';
import { playHaptics } from './session-haptics';

/** Updates are at most 1 s apart, so the saved position is at most 5 s old. */
const CHECKPOINT_INTERVAL_MS = 4000;

interface LiveSessionOptions {
  services: AppServices;
  queryClient: QueryClient;
  voicePack: VoicePack;
  checkpoint: Omit<SessionCheckpoint, 'savedAt'>;
}

/** Returns a session that is paused at `checkpoint`. It runs and ends independently of React. */
export function createLiveSession({
  services,
  queryClient,
  voicePack,
  checkpoint: { snapshot, progress },
}: LiveSessionOptions): LiveSession {
  const { clock, crashReporter, database } = services;
  const timeline = buildSessionTimeline(snapshot, voicePack);
  const playback = createPlayback(services, {
    timeline,
    voicePack,
    startPositionMs: progress.elapsedMs,
    notificationTitle: snapshot.workout.name,
    onChange: handlePlaybackChange,
  });
  const store = createStore<LiveSessionState>(() => ({
    playback: playback.getState(),
    display: getSessionDisplayState(timeline, progress.elapsedMs),
    hasAudio: true,
    recordStatus: null,
  }));
  store.subscribe(playHaptics);
  let { skippedMs, elapsedMs: checkpointElapsedMs } = progress;

  // A full disk fails every checkpoint, and one report is enough.
  const reportCheckpointError = once((error) => crashReporter.recordError('database', error));

  function createCheckpoint(): SessionCheckpoint {
    const { elapsedMs } = store.getState().playback;
    const currentProgress = getSessionProgress(timeline, elapsedMs, skippedMs);
    return { snapshot, progress: currentProgress, savedAt: clock.getEpochMs() };
  }

  async function saveRecord(): Promise<void> {
    const { recordStatus } = store.getState();
    if (recordStatus === 'saving' || recordStatus === 'saved') return;
    store.setState({ recordStatus: 'saving' });
    try {
      await recordSession(database, queryClient, createCheckpoint());
      store.setState({ recordStatus: 'saved' });
    } catch (error) {
      crashReporter.recordError('database', error);
      store.setState({ recordStatus: 'failed' });
    }
  }

  function handlePlaybackChange(state: PlaybackState): void {
    const previousState = store.getState();
    if (previousState.recordStatus) return;
    const display = getSessionDisplayState(timeline, state.elapsedMs);
    store.setState({ playback: state, display });

    const isCheckpointDue =
      state.status !== previousState.playback.status ||
      display.phase !== previousState.display.phase ||
      state.elapsedMs - checkpointElapsedMs >= CHECKPOINT_INTERVAL_MS;
    if (isCheckpointDue) {
      checkpointElapsedMs = state.elapsedMs;
      saveCheckpoint(database, createCheckpoint()).catch(reportCheckpointError);
    }
    if (state.status === 'completed') void saveRecord();
  }

  return {
    snapshot,
    store,
    play() {
      if (!store.getState().recordStatus) playback.play();
    },
    playWithoutAudio() {
      store.setState({ hasAudio: false });
      playback.playWithoutAudio();
    },
    pause: playback.pause,
    skipRest() {
      const { phase, canSkipRest } = store.getState().display;
      if (!canSkipRest) return;
      const countdownStartMs = phase.endMs - COUNTDOWN_MS;
      skippedMs += countdownStartMs - playback.getState().elapsedMs;
      playback.skipTo(countdownStartMs);
    },
    end() {
      playback.release();
      void saveRecord();
    },
    release: playback.release,
  };
}
