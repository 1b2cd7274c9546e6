import type { Movement, Pace } from '@core/training';
import type { CalloutStyle } from '@features/settings/domain';
import { getStrike, type Strike, type StrikeCode } from '@features/strikes/domain';
import { getClip, getNumberClipId, SIGNAL_CLIP_IDS, type VoicePack } from '@features/voices/domain';

import type { Callout, StrikeSlot } from './timeline';
import { getCalloutIntervalMs } from './timing';

const CLIP_GAP_MS = 80;
const EXECUTION_TIME_MS: Record<Movement, number> = {
  punch: 400,
  defense: 500,
  knee: 700,
  elbow: 700,
  kick: 1000,
};

export interface CalloutOptions {
  voicePack: VoicePack;
  calloutStyle: CalloutStyle;
  tempo: number;
}

export interface RoundOptions extends CalloutOptions {
  combinations: readonly (readonly StrikeCode[])[];
  workSec: number;
  pace: Pace;
}

/** Returns the number that `strike` is called by, or `undefined` if it is called by name. */
export function getCalledNumber(strike: Strike, calloutStyle: CalloutStyle): number | undefined {
  return calloutStyle === 'numbers' ? strike.number : undefined;
}

/** Lays the strikes of one combination end to end from `startMs`. */
export function scheduleStrikes(
  strikeCodes: readonly StrikeCode[],
  startMs: number,
  { voicePack, calloutStyle, tempo }: CalloutOptions,
): Pick<Callout, 'startMs' | 'endMs' | 'slots'> {
  const slots: StrikeSlot[] = [];
  let endMs = startMs;
  for (const strikeCode of strikeCodes) {
    const strike = getStrike(strikeCode);
    const calledNumber = getCalledNumber(strike, calloutStyle);
    const clipId = calledNumber ? getNumberClipId(calledNumber) : strike.clipId;
    const durationMs = Math.max(
      getClip(voicePack, clipId).durationMs + CLIP_GAP_MS,
      Math.round(EXECUTION_TIME_MS[strike.movement] / tempo),
    );
    slots.push({ strikeCode, clipId, startMs: endMs, endMs: endMs + durationMs });
    endMs += durationMs;
  }
  return { startMs, endMs, slots };
}

/** Yields a round's callouts. They cycle through `combinations`, skipping any that cannot fit. */
export function* scheduleCallouts(
  options: RoundOptions,
  roundIndex = 0,
  roundStartMs = 0,
): Generator<Callout> {
  const { combinations, workSec, pace, tempo, voicePack } = options;
  const intervalMs = Math.round(getCalloutIntervalMs(pace, tempo));
  const roundEndMs = roundStartMs + workSec * 1000;
  let startMs = roundStartMs + getClip(voicePack, SIGNAL_CLIP_IDS.bellSingle).durationMs;
  let displayStartMs = roundStartMs;
  let hasCalledInCycle = true;

  while (hasCalledInCycle) {
    hasCalledInCycle = false;
    for (const [combinationIndex, strikeCodes] of combinations.entries()) {
      const strikes = scheduleStrikes(strikeCodes, startMs, options);
      if (strikes.endMs > roundEndMs) continue;
      yield { roundIndex, combinationIndex, displayStartMs, ...strikes };
      hasCalledInCycle = true;
      startMs = strikes.endMs + intervalMs;
      displayStartMs = strikes.endMs + Math.round(intervalMs / 2);
    }
  }
}
