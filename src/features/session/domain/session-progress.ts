import type { SessionRecord } from '@features/history/domain';
import type { Phase, Timeline } from '@features/playback/domain';
import { getStrike } from '@features/strikes/domain';
import clamp from 'lodash/clamp';
import countBy from 'lodash/countBy';
import sumBy from 'lodash/sumBy';

export interface SessionProgress extends Pick<
  SessionRecord,
  'roundsFinished' | 'workSecDone' | 'strikeCounts'
> {
  elapsedMs: number;
  /** The part of `elapsedMs` that Skip rest jumped over. */
  skippedMs: number;
}

export const INITIAL_PROGRESS: SessionProgress = {
  elapsedMs: 0,
  skippedMs: 0,
  roundsFinished: 0,
  workSecDone: 0,
  strikeCounts: {},
};

function listWorkPhases(timeline: Timeline): Phase[] {
  return timeline.phases.filter((phase) => phase.kind === 'work');
}

/** A round is finished only once its full work time has elapsed. */
export function countFinishedRounds(timeline: Timeline, elapsedMs: number): number {
  return listWorkPhases(timeline).filter((phase) => phase.endMs <= elapsedMs).length;
}

export function getWorkSecDone(timeline: Timeline, elapsedMs: number): number {
  const workMs = sumBy(
    listWorkPhases(timeline),
    ({ startMs, endMs }) => clamp(elapsedMs, startMs, endMs) - startMs,
  );
  return Math.floor(workMs / 1000);
}

export function getSessionProgress(
  timeline: Timeline,
  elapsedMs: number,
  skippedMs: number,
): SessionProgress {
  const calledSlots = timeline.callouts
    .flatMap((callout) => callout.slots)
    .filter((slot) => slot.startMs <= elapsedMs);

  return {
    elapsedMs,
    skippedMs,
    roundsFinished: countFinishedRounds(timeline, elapsedMs),
    workSecDone: getWorkSecDone(timeline, elapsedMs),
    strikeCounts: countBy(calledSlots, (slot) => getStrike(slot.strikeCode).movement),
  };
}
