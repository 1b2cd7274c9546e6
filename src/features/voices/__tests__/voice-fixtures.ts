import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { strToU8, unzipSync, zipSync } from 'fflate';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';

import { BYTES_PER_MS, createWavHeader, MANIFEST_FILE_NAME, parseVoicePack } from '../domain';
import type { CatalogVoice } from '../domain/voice-options';

export const BUNDLED_PACK_BYTES = new Uint8Array(readFileSync('assets/voices/default.zip'));
export const BUNDLED_PACK = parseVoicePack(BUNDLED_PACK_BYTES);

export function createSilentWav(durationMs: number) {
  const pcm = new Uint8Array(durationMs * BYTES_PER_MS);
  return new Uint8Array(Buffer.concat([createWavHeader(pcm.length), pcm]));
}

interface TestVoiceOptions {
  version?: number;
  omittedEntry?: string;
  replacedEntries?: Record<string, Uint8Array>;
}

/** Returns a pack of 10 ms clips with the bundled pack's clip ids, and its catalog entry. */
export function createTestVoice({
  version = 1,
  omittedEntry,
  replacedEntries,
}: TestVoiceOptions = {}) {
  const metadata = { id: 'nina', name: 'Nina', description: 'Bright', version };
  const entries = {
    ...mapValues(unzipSync(BUNDLED_PACK_BYTES), () => createSilentWav(10)),
    [MANIFEST_FILE_NAME]: strToU8(JSON.stringify({ ...metadata, clips: { strike_jab: 'Jab' } })),
    ...replacedEntries,
  };
  const bytes = new Uint8Array(zipSync(omit(entries, omittedEntry ?? []), { level: 0 }));
  const voice: CatalogVoice = { ...metadata, size: bytes.length, checksum: hash('md5', bytes) };
  return { bytes, voice };
}

/** Returns a response that sends `bytes` and then nothing, until `signal` aborts it. */
export function createStalledResponse(bytes: Uint8Array, signal: AbortSignal) {
  return new Response(
    new ReadableStream({
      start(controller) {
        controller.enqueue(bytes);
        signal.addEventListener('abort', () => controller.error(new Error('Aborted')));
      },
    }),
  );
}
