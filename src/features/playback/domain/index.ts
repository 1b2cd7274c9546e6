export { buildPreviewTimeline } from './build-preview-timeline';
export { buildTimeline, type TimelineOptions } from './build-timeline';
export { isAudioError, type PauseReason, type PlaybackState } from './playback-state';
export { getTrackByteCount, renderTrack } from './render-track';
export { getCalledNumber } from './schedule-callouts';
export {
  type Callout,
  findActiveStrikeIndex,
  type Phase,
  type PhaseKind,
  type Timeline,
} from './timeline';
export { COUNTDOWN_MS, getCalloutIntervalMs, getTotalDurationSec } from './timing';
export { createUncalledCounter, type UncalledCounter } from './uncalled-counter';
