import type { FileLocation } from '@core/files';
import type { AppServices } from '@core/services';

import { parseVoicePack, type VoicePack } from './domain';
import { findInstalledVoice } from './voice-pack-repository';

export type VoiceServices = Pick<
  AppServices,
  'apiBaseUrl' | 'crashReporter' | 'database' | 'fileStore'
>;

export function getPackLocation(localPath: string): FileLocation {
  return { directory: 'document', name: localPath };
}

/** The bundled pack defines the clips that this version of the app requires. */
export function parseDownloadedPack(bytes: Uint8Array, bundledPack: VoicePack): VoicePack {
  return parseVoicePack(bytes, [...bundledPack.clips.keys()]);
}

/** Returns null if the voice is not installed, or its file is missing, corrupt or incomplete. */
export async function loadInstalledPack(
  { crashReporter, database, fileStore }: VoiceServices,
  voiceId: string,
  bundledPack: VoicePack,
): Promise<VoicePack | null> {
  try {
    const voice = await findInstalledVoice(database, voiceId);
    if (!voice) return null;
    const bytes = await fileStore.readFile(getPackLocation(voice.localPath));
    // The catalog's metadata takes precedence over the manifest's, because staff can edit it.
    return { ...voice, clips: parseDownloadedPack(bytes, bundledPack).clips };
  } catch (error) {
    crashReporter.recordError('download', error);
    return null;
  }
}
