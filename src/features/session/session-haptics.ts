import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { LiveSessionState } from './live-session-store';

/** Updates are at most 1 s apart, so a longer step means that JS was suspended. */
const MAX_UPDATE_INTERVAL_MS = 1200;

/** Marks a round's start and end and, without audio, each strike. A late haptic is dropped. */
export function playHaptics(state: LiveSessionState, previousState: LiveSessionState): void {
  const { playback, display } = state;
  if (playback.elapsedMs - previousState.playback.elapsedMs > MAX_UPDATE_INTERVAL_MS) return;

  const isNewPhase = display.phase !== previousState.display.phase;
  const hasJustCompleted =
    playback.status === 'completed' && previousState.playback.status !== 'completed';
  const isNewStrike =
    display.activeStrikeIndex !== null &&
    display.activeStrikeIndex !== previousState.display.activeStrikeIndex;

  if (isNewPhase && display.phase.kind === 'work') void impactAsync(ImpactFeedbackStyle.Heavy);
  else if (isNewPhase || hasJustCompleted) void notificationAsync(NotificationFeedbackType.Success);
  else if (isNewStrike && !state.hasAudio) void impactAsync(ImpactFeedbackStyle.Medium);
}
