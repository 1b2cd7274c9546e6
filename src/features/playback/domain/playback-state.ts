import type { AudioPlayerStatus } from '@core/audio';

/** After a seek, `isPlaying` can be true before playback starts, so the position must move too. */
const START_ADVANCE_MS = 50;
const START_TIMEOUT_MS = 5000;
const MAX_PLAYER_LAG_MS = 1500;
const MISSED_INTERRUPTION_REWIND_MS = 2000;

export type AudioErrorReason = 'playerError' | 'storageFull';
export type PauseReason = 'notStarted' | 'user' | 'interruption' | AudioErrorReason;

export interface PlaybackState {
  /** `loading` covers rendering and seeking; `starting` lasts from `play` until the player moves. */
  status: 'paused' | 'loading' | 'starting' | 'running' | 'completed';
  /** `null` unless paused. */
  pauseReason: PauseReason | null;
  /** The position at `anchorTimeMs`. Playback resumes from here. */
  anchorPositionMs: number;
  /** A monotonic timestamp. */
  anchorTimeMs: number;
  /** The time to display. It never decreases, even when the anchor moves back. */
  elapsedMs: number;
}

interface PlaybackObservation {
  /** `null` when playing without audio. */
  player: (AudioPlayerStatus & { didJustFinish: boolean }) | null;
  nowMs: number;
  durationMs: number;
}

export function isAudioError(reason: PauseReason | null): reason is AudioErrorReason {
  return reason === 'playerError' || reason === 'storageFull';
}

export function createInitialState(positionMs: number): PlaybackState {
  return {
    status: 'paused',
    pauseReason: 'notStarted',
    anchorPositionMs: positionMs,
    anchorTimeMs: 0,
    elapsedMs: positionMs,
  };
}

export function getClockPositionMs(state: PlaybackState, nowMs: number): number {
  return state.anchorPositionMs + (state.status === 'running' ? nowMs - state.anchorTimeMs : 0);
}

export function enterStatus(
  state: PlaybackState,
  status: 'loading' | 'starting' | 'running',
  nowMs: number,
  positionMs = state.anchorPositionMs,
): PlaybackState {
  const elapsedMs = Math.max(state.elapsedMs, positionMs);
  return {
    status,
    pauseReason: null,
    anchorPositionMs: positionMs,
    anchorTimeMs: nowMs,
    elapsedMs,
  };
}

export function enterPause(
  state: PlaybackState,
  pauseReason: PauseReason,
  positionMs = state.anchorPositionMs,
): PlaybackState {
  const elapsedMs = Math.max(state.elapsedMs, positionMs);
  return { ...state, status: 'paused', pauseReason, anchorPositionMs: positionMs, elapsedMs };
}

function reconcileRunning(
  state: PlaybackState,
  { positionMs, isPlaying, isBuffering }: AudioPlayerStatus,
  nowMs: number,
): PlaybackState {
  if (!isPlaying && !isBuffering) return enterPause(state, 'interruption', positionMs);

  if (getClockPositionMs(state, nowMs) - positionMs > MAX_PLAYER_LAG_MS) {
    // The player stopped while JS was suspended, and the OS may have resumed it since.
    const rewoundMs = Math.max(state.anchorPositionMs, positionMs - MISSED_INTERRUPTION_REWIND_MS);
    return enterPause(state, 'interruption', rewoundMs);
  }
  // Anchoring to an unchanged position would hide a frozen player from the check above.
  if (positionMs === state.anchorPositionMs) return state;
  return enterStatus(state, 'running', nowMs, positionMs);
}

function reconcileStarting(
  state: PlaybackState,
  { positionMs, isPlaying, isBuffering }: AudioPlayerStatus,
  nowMs: number,
): PlaybackState {
  if (positionMs >= state.anchorPositionMs + START_ADVANCE_MS) {
    if (isPlaying) return enterStatus(state, 'running', nowMs, positionMs);
    if (!isBuffering) return enterPause(state, 'interruption', positionMs);
  }
  return nowMs - state.anchorTimeMs > START_TIMEOUT_MS ? enterPause(state, 'playerError') : state;
}

/** Returns the state that follows from a fresh reading of the player and the clock. */
export function reconcileState(
  state: PlaybackState,
  { player, nowMs, durationMs }: PlaybackObservation,
): PlaybackState {
  if (state.status !== 'starting' && state.status !== 'running') return state;

  const completedState: PlaybackState = { ...state, status: 'completed', elapsedMs: durationMs };
  if (player && (player.didJustFinish || player.positionMs >= durationMs)) return completedState;

  const reconcilePlayer = state.status === 'starting' ? reconcileStarting : reconcileRunning;
  const nextState = player ? reconcilePlayer(state, player, nowMs) : state;
  const elapsedMs = Math.max(nextState.elapsedMs, getClockPositionMs(nextState, nowMs));
  return elapsedMs >= durationMs ? completedState : { ...nextState, elapsedMs };
}
