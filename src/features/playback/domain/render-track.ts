import {
  BYTES_PER_MS,
  createWavHeader,
  getClip,
  SIGNAL_CLIP_IDS,
  type VoicePack,
  WAV_HEADER_BYTES,
} from '@features/voices/domain';

import type { Timeline } from './timeline';

const SILENCE_CHUNK_MS = 4000;

interface TrackOutput {
  append: (bytes: Uint8Array) => void;
  /** Awaited between rounds, so that a long render does not block the JS thread. */
  yieldThread?: () => Promise<void>;
}

export function getTrackByteCount(timeline: Timeline): number {
  return WAV_HEADER_BYTES + timeline.trackDurationMs * BYTES_PER_MS;
}

/** Streams the track as a WAV file: whole clips and silence, in order, with no copy in memory. */
export async function renderTrack(
  timeline: Timeline,
  voicePack: VoicePack,
  { append, yieldThread }: TrackOutput,
): Promise<void> {
  const silence = new Uint8Array(SILENCE_CHUNK_MS * BYTES_PER_MS);

  function appendSilence(durationMs: number): void {
    for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= SILENCE_CHUNK_MS) {
      append(silence.subarray(0, remainingMs * BYTES_PER_MS));
    }
  }

  append(createWavHeader(timeline.trackDurationMs * BYTES_PER_MS));
  let positionMs = 0;
  for (const cue of timeline.cues) {
    appendSilence(cue.startMs - positionMs);
    append(getClip(voicePack, cue.clipId).pcm);
    positionMs = cue.endMs;
    const startsRest =
      cue.clipId === SIGNAL_CLIP_IDS.bellTriple && positionMs < timeline.durationMs;
    if (startsRest) await yieldThread?.();
  }
  appendSilence(timeline.trackDurationMs - positionMs);
}
