import { strFromU8, Unzip } from 'fflate';
import { z } from 'zod/v3';

import { BYTES_PER_MS, isCanonicalWav, WAV_HEADER_BYTES } from './wav';

export const MANIFEST_FILE_NAME = 'manifest.json';

export const voiceMetadataSchema = z.object({
  id: z.string().regex(/^[\w-]+$/),
  name: z.string().min(1),
  description: z.string(),
  version: z.number().int().positive(),
});
export type VoiceMetadata = z.infer<typeof voiceMetadataSchema>;

const manifestSchema = voiceMetadataSchema.extend({
  /** The transcript of each clip by clip id. A signal's transcript is empty. */
  clips: z.record(z.string()),
});
export type VoiceManifest = z.infer<typeof manifestSchema>;

export interface VoiceClip {
  /** The samples, as a view into the pack's bytes. */
  pcm: Uint8Array;
  /** An integer, so a timeline in whole milliseconds is sample-accurate. */
  durationMs: number;
}

export interface VoicePack extends VoiceMetadata {
  clips: ReadonlyMap<string, VoiceClip>;
}

export function getClipFileName(clipId: string): string {
  return `${clipId}.wav`;
}

/** Unlike `unzipSync`, the streaming reader returns stored entries as views instead of copies. */
function readStoredEntries(zip: Uint8Array): Map<string, Uint8Array> {
  const entries = new Map<string, Uint8Array>();
  const reader = new Unzip((entry) => {
    entry.ondata = (error, bytes) => {
      if (error) throw error;
      entries.set(entry.name, bytes);
    };
    entry.start();
  });
  reader.push(zip, true);
  return entries;
}

function getEntry(entries: Map<string, Uint8Array>, fileName: string): Uint8Array {
  const entry = entries.get(fileName);
  if (!entry) throw new Error(`Voice pack has no entry "${fileName}"`);
  return entry;
}

export function parseClip(clipId: string, wav: Uint8Array): VoiceClip {
  const pcm = wav.subarray(WAV_HEADER_BYTES);
  const durationMs = pcm.length / BYTES_PER_MS;
  if (!isCanonicalWav(wav) || !Number.isInteger(durationMs)) {
    throw new Error(`Clip "${clipId}" is not whole milliseconds of 24 kHz mono 16-bit PCM`);
  }
  return { pcm, durationMs };
}

/** Throws if `bytes` is malformed or lacks one of `requiredClipIds`. Reads no sample. */
export function parseVoicePack(bytes: Uint8Array, requiredClipIds: string[] = []): VoicePack {
  const entries = readStoredEntries(bytes);
  const manifest = manifestSchema.parse(
    JSON.parse(strFromU8(getEntry(entries, MANIFEST_FILE_NAME))),
  );
  const clipIds = new Set([...Object.keys(manifest.clips), ...requiredClipIds]);
  const clips = new Map<string, VoiceClip>();
  for (const clipId of clipIds) {
    clips.set(clipId, parseClip(clipId, getEntry(entries, getClipFileName(clipId))));
  }
  return { ...manifest, clips };
}

export function getClip(pack: VoicePack, clipId: string): VoiceClip {
  const clip = pack.clips.get(clipId);
  if (!clip) throw new RangeError(`Voice pack "${pack.id}" has no clip "${clipId}"`);
  return clip;
}
