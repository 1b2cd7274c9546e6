import type { FileLocation } from '@core/files';
import noop from 'lodash/noop';
import uniqueId from 'lodash/uniqueId';

import { createWavHeader, getClip, SAMPLE_CLIP_ID } from './domain';
import type { VoiceOption } from './domain/voice-options';
import { parseClip, type VoiceClip } from './domain/voice-pack';
import { downloadWithStallTimeout } from './download-with-stall-timeout';
import type { VoiceServices } from './load-voice-pack';

const SAMPLE_LOCATION: FileLocation = { directory: 'cache', name: 'voice-sample.wav' };

async function downloadSample(
  { apiBaseUrl, fileStore }: VoiceServices,
  voiceId: string,
  signal: AbortSignal,
): Promise<VoiceClip> {
  // The name is unique because an aborted download can settle after the next one has started.
  const location: FileLocation = { directory: 'cache', name: `${uniqueId('voice-sample-')}.part` };
  const url = `${apiBaseUrl}/voices/${voiceId}/sample`;
  try {
    await downloadWithStallTimeout(fileStore, url, location, { signal, onProgress: noop });
    return parseClip(SAMPLE_CLIP_ID, await fileStore.readFile(location));
  } finally {
    fileStore.deleteFile(location);
  }
}

/** Needs the network only for a voice that is not on the device. */
export async function loadSample(
  services: VoiceServices,
  voice: VoiceOption,
  signal: AbortSignal,
): Promise<VoiceClip> {
  return voice.pack
    ? getClip(voice.pack, SAMPLE_CLIP_ID)
    : downloadSample(services, voice.id, signal);
}

/** Returns the file's URI. */
export function writeSampleFile({ fileStore }: VoiceServices, { pcm }: VoiceClip): string {
  const writer = fileStore.createFile(SAMPLE_LOCATION);
  writer.append(createWavHeader(pcm.length));
  writer.append(pcm);
  return writer.close();
}
