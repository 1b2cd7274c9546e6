import type { Discipline } from '@core/training';
import { ENCOURAGEMENT_LINES, getClip, type VoicePack } from '@features/voices/domain';

import { createCue, type Cue, type TimeRange } from './timeline';

const SILENCE_MARGIN_MS = 300;
const MIN_ROUND_OFFSET_MS = 10_000;
const MIN_LINE_INTERVAL_MS = 20_000;

interface EncouragementOptions {
  voicePack: VoicePack;
  discipline: Discipline;
  /** A non-negative integer that selects the first line. */
  seed: number;
}

function listClipIds({ discipline, seed }: EncouragementOptions): string[] {
  const clipIds = ENCOURAGEMENT_LINES.filter((line) => line.disciplines.includes(discipline)).map(
    (line) => line.clipId,
  );
  const firstIndex = seed % clipIds.length;
  return [...clipIds.slice(firstIndex), ...clipIds.slice(0, firstIndex)];
}

/** Fills the rounds' silent gaps, each with the least recently used line that fits. */
export function scheduleEncouragement(
  rounds: readonly { startMs: number; gaps: TimeRange[] }[],
  options: EncouragementOptions,
): Cue[] {
  const { voicePack } = options;
  const cues: Cue[] = [];
  let clipIdsByLastUse = listClipIds(options);
  let nextAllowedMs = 0;

  for (const round of rounds) {
    nextAllowedMs = Math.max(nextAllowedMs, round.startMs + MIN_ROUND_OFFSET_MS);
    for (const gap of round.gaps) {
      // A line starts early in its gap: the end of one would fit only the shortest lines.
      const startMs = gap.startMs + SILENCE_MARGIN_MS;
      if (startMs < nextAllowedMs) continue;
      const availableMs = gap.endMs - SILENCE_MARGIN_MS - startMs;
      const clipId = clipIdsByLastUse.find(
        (candidateId) => getClip(voicePack, candidateId).durationMs <= availableMs,
      );
      if (!clipId) continue;
      const cue = createCue(voicePack, 'encouragement', clipId, startMs);
      cues.push(cue);
      nextAllowedMs = cue.endMs + MIN_LINE_INTERVAL_MS;
      clipIdsByLastUse = [...clipIdsByLastUse.filter((otherId) => otherId !== clipId), clipId];
    }
  }
  return cues;
}
