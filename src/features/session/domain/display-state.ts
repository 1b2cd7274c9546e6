import {
  type Callout,
  COUNTDOWN_MS,
  findActiveStrikeIndex,
  type Phase,
  type Timeline,
} from '@features/playback/domain';
import findLast from 'lodash/findLast';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

import { countFinishedRounds, getWorkSecDone } from './session-progress';

export interface SessionDisplayState {
  phase: Phase;
  phaseRemainingSec: number;
  totalRemainingSec: number;
  roundsFinished: number;
  workSecDone: number;
  canSkipRest: boolean;
  /** The combination on screen. Defined only during work. */
  callout: Callout | undefined;
  /** `undefined` if `callout` is the last of its round. */
  nextCallout: Callout | undefined;
  activeStrikeIndex: number | null;
  doneStrikeCount: number;
}

export function getSessionDisplayState(timeline: Timeline, elapsedMs: number): SessionDisplayState {
  const phase = findLast(timeline.phases, ({ startMs }) => startMs <= elapsedMs);
  if (!phase) throw new RangeError(`elapsedMs ${elapsedMs} is before the first phase`);

  const nextCalloutIndex = sortedLastIndexBy<Pick<Callout, 'displayStartMs'>>(
    timeline.callouts,
    { displayStartMs: elapsedMs },
    'displayStartMs',
  );
  const callout = phase.kind === 'work' ? timeline.callouts[nextCalloutIndex - 1] : undefined;
  const nextCallout = timeline.callouts[nextCalloutIndex];

  return {
    phase,
    phaseRemainingSec: Math.ceil((phase.endMs - elapsedMs) / 1000),
    totalRemainingSec: Math.ceil((timeline.durationMs - elapsedMs) / 1000),
    roundsFinished: countFinishedRounds(timeline, elapsedMs),
    workSecDone: getWorkSecDone(timeline, elapsedMs),
    canSkipRest: phase.kind === 'rest' && elapsedMs < phase.endMs - COUNTDOWN_MS,
    callout,
    nextCallout: nextCallout?.roundIndex === callout?.roundIndex ? nextCallout : undefined,
    activeStrikeIndex: callout ? findActiveStrikeIndex(callout, elapsedMs) : null,
    doneStrikeCount: callout?.slots.filter((slot) => slot.endMs <= elapsedMs).length ?? 0,
  };
}
