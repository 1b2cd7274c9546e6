import type { AudioPlayer, AudioPlayerEvent } from '@core/audio';
import type { FileLocation, FileStore } from '@core/files';
import type { AppServices } from '@core/services';
import type { VoicePack } from '@features/voices/domain';

import { getTrackByteCount, renderTrack, type Timeline } from './domain';

/** One name is enough, because only one track is open at a time. */
const TRACK_FILE: FileLocation = { directory: 'cache', name: 'track.wav' };

/** A shorter render awaits no timer, so it ends even if Android stops timers after Start. */
const YIELD_INTERVAL_MS = 100;

type TrackServices = Pick<AppServices, 'clock' | 'createAudioPlayer' | 'fileStore'>;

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
  { clock, fileStore }: TrackServices,
  { timeline, voicePack, signal }: OpenTrackOptions,
): Promise<string> {
  const byteCount = getTrackByteCount(timeline);
  if (byteCount > fileStore.getAvailableBytes()) {
    throw new StorageFullError(`The track needs ${byteCount} bytes of free storage`);
  }
  const writer = fileStore.createFile(TRACK_FILE);
  let lastYieldMs = clock.getMonotonicMs();
  try {
    await renderTrack(timeline, voicePack, {
      append: writer.append,
      async yieldThread() {
        if (clock.getMonotonicMs() - lastYieldMs < YIELD_INTERVAL_MS) return;
        await new Promise((resolve) => setTimeout(resolve, 0));
        lastYieldMs = clock.getMonotonicMs();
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
  services: TrackServices,
  options: OpenTrackOptions,
): Promise<AudioPlayer> {
  const { signal, onEvent } = options;
  let player: AudioPlayer | null = null;
  signal.addEventListener('abort', () => {
    player?.release();
    deleteTrackFile(services.fileStore);
  });

  const uri = await writeTrackFile(services, options);
  throwIfAborted(signal);
  player = await services.createAudioPlayer(uri, onEvent);
  if (signal.aborted) player.release();
  throwIfAborted(signal);
  return player;
}
