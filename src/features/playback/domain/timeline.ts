import type { StrikeCode } from '@features/strikes/domain';
import { getClip, type VoicePack } from '@features/voices/domain';

/** A half-open range of whole milliseconds. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export type PhaseKind = 'ready' | 'work' | 'rest';

export interface Phase extends TimeRange {
  kind: PhaseKind;
  /** A rest has the index of the round before it. */
  roundIndex: number;
}

/** One clip in the track. */
export interface Cue extends TimeRange {
  kind: 'strike' | 'announcement' | 'encouragement' | 'signal';
  clipId: string;
}

/** The time to call and throw one strike. It starts with the strike's clip and outlasts it. */
export interface StrikeSlot extends TimeRange {
  strikeCode: StrikeCode;
  clipId: string;
}

/** One call of a combination. */
export interface Callout extends TimeRange {
  roundIndex: number;
  /** The index in the round's list of combinations. */
  combinationIndex: number;
  /** When the screen switches to this combination, so that it can be read before it is called. */
  displayStartMs: number;
  slots: StrikeSlot[];
}

/** Each list is ordered by `startMs`. */
export interface Timeline {
  durationMs: number;
  /** `durationMs` plus the tail in which the last sounds play. */
  trackDurationMs: number;
  phases: Phase[];
  callouts: Callout[];
  cues: Cue[];
}

export function createCue(
  voicePack: VoicePack,
  kind: Cue['kind'],
  clipId: string,
  startMs: number,
): Cue {
  return { kind, clipId, startMs, endMs: startMs + getClip(voicePack, clipId).durationMs };
}

export function createStrikeCues(voicePack: VoicePack, callouts: readonly Callout[]): Cue[] {
  return callouts
    .flatMap((callout) => callout.slots)
    .map((slot) => createCue(voicePack, 'strike', slot.clipId, slot.startMs));
}

/** Returns the index of the strike that is being called, or `null` outside the callout. */
export function findActiveStrikeIndex(callout: Callout, elapsedMs: number): number | null {
  const strikeIndex = callout.slots.findIndex(
    (slot) => slot.startMs <= elapsedMs && elapsedMs < slot.endMs,
  );
  return strikeIndex === -1 ? null : strikeIndex;
}

/** Returns, in order, the times at which the displayed combination or its active strike changes. */
export function listDisplayChangeTimesMs(timeline: Timeline): number[] {
  return timeline.callouts.flatMap((callout) => [
    callout.displayStartMs,
    ...callout.slots.map((slot) => slot.startMs),
    callout.endMs,
  ]);
}
