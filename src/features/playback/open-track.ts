import type { AudioPlayer, AudioPlayerEvent } from '@core/audio';
import type { FileLocation, FileStore } from '@core/files';
import type { AppServices } from '@core/services';
import type { VoicePack } from '@features/voices/domain';

import { getTrackByteCount, renderTrack, type Timeline } from './domain';

/** One name is enough, because only one track is open at a time. */
const TRACK_FILE: FileLocation = { directory: 'cache', name: 'track.wav' };

export class StorageFullError extends Error {}

interface OpenTrackOptions {
  timeline: Timeline;
  voicePack: VoicePack;
  onEvent: (event: AudioPlayerEvent) => void;
  /** Aborting cancels the render, releases the player and deletes the file. */
  signal: AbortSignal;
}

/** Also runs at launch, for the file of a process that was killed. */
export function deleteTrackFile(fileStore: FileStore): void {
  fileStore.deleteFile(TRACK_FILE);
}

function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('openTrack was aborted');
}

async function writeTrackFile(
  fileStore: FileStore,
  { timeline, voicePack, signal }: OpenTrackOptions,
): Promise<string> {
  const byteCount = getTrackByteCount(timeline);
  if (byteCount > fileStore.getAvailableBytes()) {
    throw new StorageFullError(`The track needs ${byteCount} bytes of free storage`);
  }
  const writer = fileStore.createFile(TRACK_FILE);
  try {
    await renderTrack(timeline, voicePack, {
      append: writer.append,
      async yieldThread() {
        await new Promise((resolve) => setTimeout(resolve, 0));
        throwIfAborted(signal);
      },
    });
  } catch (error) {
    writer.close();
    throw error;
  }
  return writer.close();
}

/** Renders the track to a file and returns its player, which is valid until `signal` aborts. */
export async function openTrack(
  { fileStore, createAudioPlayer }: Pick<AppServices, 'fileStore' | 'createAudioPlayer'>,
  options: OpenTrackOptions,
): Promise<AudioPlayer> {
  const { signal, onEvent } = options;
  let player: AudioPlayer | null = null;
  signal.addEventListener('abort', () => {
    player?.release();
    deleteTrackFile(fileStore);
  });

  player = await createAudioPlayer(await writeTrackFile(fileStore, options), onEvent);
  if (signal.aborted) player.release();
  throwIfAborted(signal);
  return player;
}
