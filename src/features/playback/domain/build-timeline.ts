import type { Discipline } from '@core/training';
import {
  ANNOUNCEMENT_CLIP_IDS,
  getClip,
  getNumberClipId,
  getRoundClipId,
  SIGNAL_CLIP_IDS,
  type VoicePack,
} from '@features/voices/domain';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';

import { type RoundOptions, scheduleCallouts } from './schedule-callouts';
import { scheduleClapper } from './schedule-clapper';
import { scheduleEncouragement } from './schedule-encouragement';
import {
  type Callout,
  createCue,
  createStrikeCues,
  type Cue,
  type Phase,
  type Timeline,
  type TimeRange,
} from './timeline';
import { COUNTDOWN_MS, getTotalDurationSec } from './timing';

const ANNOUNCEMENT_GAP_MS = 150;
/** Keeps "Round two" apart from "three, two, one". */
const COUNTDOWN_GAP_MS = 1200;
/** The track continues past the total, so iOS still runs the app while the record is saved. */
const TAIL_MS = 4500;

export interface TimelineOptions extends Omit<RoundOptions, 'combinations'> {
  combinationsByRound: readonly RoundOptions['combinations'][];
  discipline: Discipline;
  getReadySec: number;
  restSec: number;
  encouragement: boolean;
  /** A non-negative integer. Equal options and seed give an equal timeline. */
  seed: number;
}

interface RoundSchedule {
  startMs: number;
  phases: Phase[];
  callouts: Callout[];
  cues: Cue[];
  /** The silent ranges of the work phase. */
  gaps: TimeRange[];
}

/** Returns the range after each of `busyRanges`, up to the next one or `endMs`. */
function listGaps(busyRanges: readonly TimeRange[], endMs: number): TimeRange[] {
  return sortBy(busyRanges, 'startMs').map((range, index, sortedRanges) => ({
    startMs: range.endMs,
    endMs: sortedRanges[index + 1]?.startMs ?? endMs,
  }));
}

/** Announces the round, then counts down the three seconds before `work`. */
function createLeadInCues(voicePack: VoicePack, work: Phase, isLastRound: boolean): Cue[] {
  const cues = [3, 2, 1].map((second) =>
    createCue(voicePack, 'announcement', getNumberClipId(second), work.startMs - second * 1000),
  );
  const clipIds = [getRoundClipId(work.roundIndex + 1)];
  if (isLastRound && work.roundIndex > 0) clipIds.push(ANNOUNCEMENT_CLIP_IDS.finalRound);

  let startMs = work.startMs - COUNTDOWN_MS - COUNTDOWN_GAP_MS;
  for (const clipId of clipIds.reverse()) {
    startMs -= getClip(voicePack, clipId).durationMs + ANNOUNCEMENT_GAP_MS;
    cues.push(createCue(voicePack, 'announcement', clipId, startMs));
  }
  return cues;
}

function createClosingCues(voicePack: VoicePack, work: Phase, isLastRound: boolean): Cue[] {
  const bell = createCue(voicePack, 'signal', SIGNAL_CLIP_IDS.bellTriple, work.endMs);
  const clipId = isLastRound ? ANNOUNCEMENT_CLIP_IDS.workoutComplete : ANNOUNCEMENT_CLIP_IDS.rest;
  return [bell, createCue(voicePack, 'announcement', clipId, bell.endMs + ANNOUNCEMENT_GAP_MS)];
}

function scheduleRound(
  options: TimelineOptions,
  combinations: RoundOptions['combinations'],
  roundIndex: number,
): RoundSchedule {
  const { voicePack, getReadySec, workSec, restSec, combinationsByRound } = options;
  const isLastRound = roundIndex === combinationsByRound.length - 1;
  const startMs = (getReadySec + roundIndex * (workSec + restSec)) * 1000;
  const endMs = startMs + workSec * 1000;
  const work: Phase = { kind: 'work', roundIndex, startMs, endMs };
  const rest: Phase = { kind: 'rest', roundIndex, startMs: endMs, endMs: endMs + restSec * 1000 };

  const openingBell = createCue(voicePack, 'signal', SIGNAL_CLIP_IDS.bellSingle, startMs);
  const callouts = [...scheduleCallouts({ ...options, combinations }, roundIndex, startMs)];
  const clapper = scheduleClapper(voicePack, listGaps([openingBell, ...callouts], endMs), endMs);
  const signals = compact([openingBell, clapper]);

  return {
    startMs,
    phases: isLastRound ? [work] : [work, rest],
    callouts,
    cues: [
      ...createLeadInCues(voicePack, work, isLastRound),
      ...signals,
      ...createStrikeCues(voicePack, callouts),
      ...createClosingCues(voicePack, work, isLastRound),
    ],
    gaps: listGaps([...signals, ...callouts], endMs),
  };
}

export function buildTimeline(options: TimelineOptions): Timeline {
  const { voicePack, getReadySec, combinationsByRound, encouragement } = options;
  const rounds = combinationsByRound.map((combinations, roundIndex) =>
    scheduleRound(options, combinations, roundIndex),
  );
  const ready: Phase = { kind: 'ready', roundIndex: 0, startMs: 0, endMs: getReadySec * 1000 };
  const cues = [
    createCue(voicePack, 'announcement', ANNOUNCEMENT_CLIP_IDS.getReady, ANNOUNCEMENT_GAP_MS),
    ...rounds.flatMap((round) => round.cues),
    ...(encouragement ? scheduleEncouragement(rounds, options) : []),
  ].sort((first, second) => first.startMs - second.startMs);
  const durationMs = getTotalDurationSec({ ...options, rounds: rounds.length }, getReadySec) * 1000;

  return {
    durationMs,
    // A slow voice can need more than the tail for the last bell and announcement.
    trackDurationMs: Math.max(durationMs + TAIL_MS, cues.at(-1)?.endMs ?? 0),
    phases: [ready, ...rounds.flatMap((round) => round.phases)],
    callouts: rounds.flatMap((round) => round.callouts),
    cues,
  };
}
