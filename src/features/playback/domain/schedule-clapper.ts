import { getClip, SIGNAL_CLIP_IDS, type VoicePack } from '@features/voices/domain';
import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';

import { createCue, type Cue, type TimeRange } from './timeline';

const CLAPPER_LEAD_MS = 10_000;

/** Places the clapper in one of `gaps`, as near as possible to 10 s before `roundEndMs`. */
export function scheduleClapper(
  voicePack: VoicePack,
  gaps: readonly TimeRange[],
  roundEndMs: number,
): Cue | undefined {
  const { durationMs } = getClip(voicePack, SIGNAL_CLIP_IDS.clapper);
  const targetMs = roundEndMs - CLAPPER_LEAD_MS;
  const candidates = gaps
    .filter((gap) => gap.endMs - gap.startMs >= durationMs)
    .map((gap) => clamp(targetMs, gap.startMs, gap.endMs - durationMs))
    .map((startMs) => createCue(voicePack, 'signal', SIGNAL_CLIP_IDS.clapper, startMs));
  return minBy(candidates, (cue) => Math.abs(cue.startMs - targetMs));
}
