import { listWorkouts, upsertWorkouts } from '@features/workouts';
import type { Workout } from '@features/workouts/domain';

import { createTestServices, type TestServices } from './create-test-services';
import { pressControl, renderRoute } from './render-app';

export async function createPremiumServices(...workouts: Workout[]) {
  const services = await createTestServices({ isPremium: true });
  await upsertWorkouts(services.database, workouts);
  return services;
}

export async function openImportSheet(services: TestServices, finishId: string) {
  await renderRoute(services, 'FinishDetail', { finishId });
  await pressControl('Import to workout');
}

/** Adds to one round of the workout that is selected in the open sheet. */
export async function addToRound(roundNumber: number) {
  await pressControl(`Round ${roundNumber}`, 'checkbox');
  await pressControl(/add to 1 round$/i);
}

/** Returns the combination ids by round of each saved workout. */
export async function listSavedRounds({ database }: TestServices) {
  const workouts = await listWorkouts(database, 'saved');
  return workouts.map(({ roundPlans }) => roundPlans.map(({ combinationIds }) => combinationIds));
}
