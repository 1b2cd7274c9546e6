import {
  BYTES_PER_MS,
  createWavHeader,
  getClipFileName,
  MANIFEST_FILE_NAME,
  type VoiceManifest,
  type VoiceMetadata,
} from '@features/voices/domain';
import { strToU8, type Zippable, zipSync } from 'fflate';

interface RenderedClip {
  clipId: string;
  text: string;
  pcm: Uint8Array;
}

/** A constant local time keeps the archive identical between builds and time zones. */
const ENTRY_MODIFIED_AT = new Date(2000, 0, 1);

/** Pads `pcm` with silence to a whole number of milliseconds. */
function encodeWav(pcm: Uint8Array): Uint8Array {
  const pcmByteCount = Math.ceil(pcm.length / BYTES_PER_MS) * BYTES_PER_MS;
  return Buffer.concat([
    createWavHeader(pcmByteCount),
    pcm,
    Buffer.alloc(pcmByteCount - pcm.length),
  ]);
}

export function createPack(metadata: VoiceMetadata, clips: RenderedClip[]): Uint8Array {
  const manifest: VoiceManifest = {
    ...metadata,
    clips: Object.fromEntries(clips.map(({ clipId, text }) => [clipId, text])),
  };
  const entries: Zippable = { [MANIFEST_FILE_NAME]: strToU8(JSON.stringify(manifest)) };
  for (const { clipId, pcm } of clips) entries[getClipFileName(clipId)] = encodeWav(pcm);
  return zipSync(entries, { level: 0, mtime: ENTRY_MODIFIED_AT });
}
