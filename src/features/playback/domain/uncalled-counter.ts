import type { CalloutStyle } from '@features/settings/domain';
import type { StrikeCode } from '@features/strikes/domain';
import type { VoicePack } from '@features/voices/domain';

import { type RoundOptions, scheduleCallouts } from './schedule-callouts';

/** Returns how many of a round's `combinations` do not fit in its work time. */
export type UncalledCounter = (
  combinations: readonly { strikes: readonly StrikeCode[] }[],
  timing: Pick<RoundOptions, 'workSec' | 'pace' | 'tempo'>,
) => number;

export function createUncalledCounter(
  voicePack: VoicePack,
  calloutStyle: CalloutStyle,
): UncalledCounter {
  return (combinations, { workSec, pace, tempo }) => {
    const callouts = scheduleCallouts({
      combinations: combinations.map(({ strikes }) => strikes),
      workSec,
      pace,
      tempo,
      voicePack,
      calloutStyle,
    });
    const calledIndexes = new Set<number>();
    for (const { combinationIndex } of callouts) {
      // A combination that does not fit in the first cycle cannot fit in a later one.
      if (calledIndexes.has(combinationIndex)) break;
      calledIndexes.add(combinationIndex);
    }
    return combinations.length - calledIndexes.size;
  };
}
