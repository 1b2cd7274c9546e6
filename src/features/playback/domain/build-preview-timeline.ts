import type { StrikeCode } from '@features/strikes/domain';
import { SIGNAL_CLIP_IDS } from '@features/voices/domain';

import { type CalloutOptions, scheduleStrikes } from './schedule-callouts';
import { type Callout, createCue, createStrikeCues, type Timeline } from './timeline';

/** Gives other audio time to duck before the first strike. */
const PADDING_MS = 250;

/** Returns the timeline of one callout, followed by the bell if `hasBell`. */
export function buildPreviewTimeline(
  strikeCodes: readonly StrikeCode[],
  { hasBell, ...options }: CalloutOptions & { hasBell: boolean },
): Timeline & { callouts: [Callout] } {
  const { voicePack } = options;
  const strikes = scheduleStrikes(strikeCodes, PADDING_MS, options);
  const callout = { roundIndex: 0, combinationIndex: 0, displayStartMs: 0, ...strikes };
  const bellStartMs = callout.endMs + PADDING_MS;
  const bell = createCue(voicePack, 'signal', SIGNAL_CLIP_IDS.bellSingle, bellStartMs);
  const durationMs = hasBell ? bell.endMs : callout.endMs;

  return {
    durationMs,
    trackDurationMs: durationMs + PADDING_MS,
    phases: [],
    callouts: [callout],
    cues: [...createStrikeCues(voicePack, [callout]), ...(hasBell ? [bell] : [])],
  };
}
