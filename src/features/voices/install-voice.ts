import type { DownloadOptions, FileLocation } from '@core/files';

import type { VoicePack } from './domain';
import type { CatalogVoice } from './domain/voice-options';
import { downloadWithStallTimeout } from './download-with-stall-timeout';
import { getPackLocation, parseDownloadedPack, type VoiceServices } from './load-voice-pack';
import {
  deleteInstalledVoice,
  findInstalledVoice,
  saveInstalledVoice,
} from './voice-pack-repository';

export type InstallFailure = 'network' | 'corrupt' | 'incompatible' | 'storage';

export class InstallError extends Error {
  override readonly name = 'InstallError';
  readonly failure: InstallFailure;

  constructor(failure: InstallFailure, cause?: unknown) {
    super(`Voice installation failed: ${failure}`, { cause });
    this.failure = failure;
  }
}

async function verifyPack(
  { fileStore }: VoiceServices,
  location: FileLocation,
  expectedChecksum: string,
  bundledPack: VoicePack,
): Promise<void> {
  if ((await fileStore.getChecksum(location)) !== expectedChecksum)
    throw new InstallError('corrupt');
  const bytes = await fileStore.readFile(location);
  try {
    parseDownloadedPack(bytes, bundledPack);
  } catch (error) {
    throw new InstallError('incompatible', error);
  }
}

/** Each version has its own file, so the previous one stays usable until the row is replaced. */
async function commitPack(
  { database, fileStore }: VoiceServices,
  location: FileLocation,
  voice: CatalogVoice,
): Promise<void> {
  const localPath = `voice-${voice.id}-${voice.checksum}.zip`;
  const previousPath = (await findInstalledVoice(database, voice.id))?.localPath;
  const isNewPath = localPath !== previousPath;

  await fileStore.moveFile(location, getPackLocation(localPath));
  try {
    await saveInstalledVoice(database, { ...voice, localPath });
  } catch (error) {
    if (isNewPath) fileStore.deleteFile(getPackLocation(localPath));
    throw error;
  }
  if (previousPath && isNewPath) fileStore.deleteFile(getPackLocation(previousPath));
}

/**
 * Installs or updates `voice`. After a failure or a cancellation it rejects, and the installed packs
 * are unchanged.
 */
export async function installVoice(
  services: VoiceServices,
  voice: CatalogVoice,
  bundledPack: VoicePack,
  options: DownloadOptions,
): Promise<void> {
  const { apiBaseUrl, fileStore } = services;
  if (fileStore.getAvailableBytes() < voice.size) throw new InstallError('storage');

  const url = `${apiBaseUrl}/voices/${voice.id}/pack`;
  const temporaryLocation: FileLocation = { directory: 'cache', name: `voice-${voice.id}.part` };
  try {
    await downloadWithStallTimeout(fileStore, url, temporaryLocation, options).catch((error) => {
      throw new InstallError('network', error);
    });
    await verifyPack(services, temporaryLocation, voice.checksum, bundledPack);
    // A cancellation after the last byte has the same result as an aborted download.
    if (options.signal.aborted) throw new InstallError('network');
    await commitPack(services, temporaryLocation, voice);
  } finally {
    fileStore.deleteFile(temporaryLocation);
  }
}

export async function uninstallVoice(
  { database, fileStore }: VoiceServices,
  voiceId: string,
): Promise<void> {
  const voice = await findInstalledVoice(database, voiceId);
  if (!voice) return;
  await deleteInstalledVoice(database, voiceId);
  fileStore.deleteFile(getPackLocation(voice.localPath));
}
