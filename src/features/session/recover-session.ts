import type { AppServices } from '@core/services';
import { deleteTrackFile } from '@features/playback';
import { fetchVoice } from '@features/voices';
import type { QueryClient } from '@tanstack/react-query';

import { listCheckpoints } from './checkpoint-repository';
import { createLiveSession } from './create-live-session';
import { isResumable } from './domain/session-checkpoint';
import type { LiveSession } from './live-session-store';
import { recordSession } from './record-session';

/** Returns the paused session that the last process left, and records any that cannot resume. */
export async function recoverSession(
  services: AppServices,
  queryClient: QueryClient,
): Promise<LiveSession | null> {
  const { clock, database, fileStore } = services;
  deleteTrackFile(fileStore);

  const checkpoints = await listCheckpoints(database);
  const checkpoint = checkpoints.find((candidate) => isResumable(candidate, clock.getEpochMs()));
  for (const candidate of checkpoints) {
    if (candidate !== checkpoint) await recordSession(database, queryClient, candidate);
  }
  if (!checkpoint) return null;

  const { pack } = await fetchVoice(queryClient, services, checkpoint.snapshot.voiceId);
  return createLiveSession({ services, queryClient, voicePack: pack, checkpoint });
}
