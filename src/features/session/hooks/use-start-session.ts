import { useAppNavigation } from '@core/routes';
import { useServices } from '@core/services';
import { assertCampSessionUnlocked } from '@features/camp';
import { getSettings, useSettings } from '@features/settings';
import { usePremiumMutation } from '@features/subscription';
import { fetchVoice } from '@features/voices';
import type { VoicePack } from '@features/voices/domain';
import { type NoticeProps, useShowToast } from '@shared/components';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import random from 'lodash/random';

import { createLiveSession } from '../create-live-session';
import { INITIAL_PROGRESS } from '../domain/session-progress';
import type { SessionSnapshot } from '../domain/session-snapshot';
import { requiresPremium } from '../domain/start-rules';
import { liveSessionStore } from '../live-session-store';

const MAX_SEED = 0xffff;
const START_FAILED_NOTICE: NoticeProps = {
  tone: 'error',
  title: 'The workout couldn’t start',
  message: 'Try again. If it keeps happening, close and reopen Roundcall.',
};

export type SessionRequest = Pick<
  SessionSnapshot,
  'workout' | 'combinationsByRound' | 'encouragement'
>;

/** The only way to start a session, so the Premium gate and the camp order are enforced here. */
export function useStartSession(request: SessionRequest): {
  startSession: () => void;
  isStarting: boolean;
} {
  const services = useServices();
  const queryClient = useQueryClient();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const { voiceId, calloutStyle, getReadySec } = useSettings();

  const mutation = usePremiumMutation({
    async isExempt() {
      const { starterUsed } = await getSettings(services.database);
      return !requiresPremium(request.workout, starterUsed);
    },
    async mutationFn() {
      await assertCampSessionUnlocked(services.database, request.workout.id);
      return (await fetchVoice(queryClient, services, voiceId)).pack;
    },
    onError: () => showToast(START_FAILED_NOTICE),
  });

  function openSession(voicePack: VoicePack): void {
    const snapshot: SessionSnapshot = {
      ...request,
      id: randomUUID(),
      startedAt: services.clock.getEpochMs(),
      seed: random(MAX_SEED),
      voiceId: voicePack.id,
      calloutStyle,
      getReadySec,
    };
    const checkpoint = { snapshot, progress: INITIAL_PROGRESS };
    const session = createLiveSession({ services, queryClient, voicePack, checkpoint });
    session.play();
    liveSessionStore.setState({ session });
    navigation.replace('Session');
  }

  return {
    // This `onSuccess` runs only for the last call, and only while the screen is mounted, so a
    // double tap starts one session.
    startSession: () => mutation.mutate(undefined, { onSuccess: openSession }),
    isStarting: mutation.isPending || mutation.isSuccess,
  };
}
