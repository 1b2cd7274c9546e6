import type { ApiSchemas } from '@core/api';
import { DEFAULT_VOICE_ID } from '@features/settings/domain';
import sortBy from 'lodash/sortBy';

import type { VoiceMetadata, VoicePack } from './voice-pack';

export type CatalogVoice = ApiSchemas['Voice'];

export interface InstalledVoice extends VoiceMetadata {
  /** The pack's size in bytes. */
  size: number;
  /** The pack's file name in the document directory. */
  localPath: string;
}

/** A usable pack on the device. The bundled pack has no size, since it cannot be removed. */
export interface LocalVoice {
  pack: VoicePack;
  size?: number;
}

export interface VoiceOption extends Pick<VoiceMetadata, 'id' | 'name' | 'description'> {
  /** Absent until the voice is downloaded. */
  pack?: VoicePack;
  /** The size in bytes of `download` if there is one, and otherwise of `pack`. */
  size?: number;
  /** Present if the server has a version that the device lacks. */
  download?: CatalogVoice;
}

export function isBundledVoice({ id }: { id: string }): boolean {
  return id === DEFAULT_VOICE_ID;
}

/** Lists the bundled voice first and the rest by name, so that a download never moves a row. */
export function listVoiceOptions(
  localVoices: LocalVoice[],
  catalog: CatalogVoice[],
): VoiceOption[] {
  const downloads = catalog.filter((voice) => !isBundledVoice(voice));
  const localOptions = localVoices.map(({ pack, size }): VoiceOption => {
    const { id, name, description, version } = pack;
    const download = downloads.find((voice) => voice.id === id && voice.version > version);
    return { id, name, description, pack, download, size: download?.size ?? size };
  });
  const remoteOptions = downloads
    .filter((voice) => !localOptions.some(({ id }) => id === voice.id))
    .map((voice): VoiceOption => ({ ...voice, download: voice }));

  return sortBy([...localOptions, ...remoteOptions], [(option) => !isBundledVoice(option), 'name']);
}
