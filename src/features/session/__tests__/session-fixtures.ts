import { upsertCombinations } from '@features/combinations';
import { upsertWorkouts } from '@features/workouts';
import type { Workout } from '@features/workouts/domain';
import { QueryClient } from '@tanstack/react-query';
import { createTestServices, type TestServices } from '@tests/create-test-services';
import { buildCombination, buildWorkout } from '@tests/factories';
import { defaultVoicePack } from '@tests/timeline-factories';

import { createLiveSession } from '../create-live-session';
import { INITIAL_PROGRESS } from '../domain/session-progress';
import type { SessionSnapshot } from '../domain/session-snapshot';

export const JAB_CROSS = buildCombination({ id: 'jab-cross' });

/** By default: three 60 s rounds of jab, cross with 30 s of rest. */
export function buildSnapshot({
  rounds = 3,
  ...overrides
}: Partial<Workout> = {}): SessionSnapshot {
  return {
    id: 'test-session',
    startedAt: Date.now(),
    seed: 0,
    workout: buildWorkout(Array<string[]>(rounds).fill([JAB_CROSS.id]), overrides),
    combinationsByRound: Array.from({ length: rounds }, () => [JAB_CROSS]),
    voiceId: 'default',
    calloutStyle: 'names',
    encouragement: true,
    getReadySec: 10,
  };
}

export function createTestSession(services: TestServices, snapshot = buildSnapshot()) {
  return createLiveSession({
    services,
    queryClient: new QueryClient(),
    voicePack: defaultVoicePack,
    checkpoint: { snapshot, progress: INITIAL_PROGRESS },
  });
}

/** Returns a subscriber's services with `workout` saved. */
export async function createSessionServices(workout: Workout = buildSnapshot().workout) {
  const services = await createTestServices({ isPremium: true });
  await upsertCombinations(services.database, [JAB_CROSS]);
  await upsertWorkouts(services.database, [workout]);
  return services;
}
