import { getCalledNumber } from '@features/playback/domain';
import type { CalloutStyle } from '@features/settings/domain';
import { getStrike, type StrikeCode } from '@features/strikes/domain';

/** Returns each strike as the voice calls it: by name, or by number if it has one. */
export function listCalledLabels(
  strikeCodes: readonly StrikeCode[],
  calloutStyle: CalloutStyle,
): string[] {
  return strikeCodes
    .map(getStrike)
    .map((strike) => String(getCalledNumber(strike, calloutStyle) ?? strike.label));
}
