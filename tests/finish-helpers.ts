import { listWorkouts } from '@features/workouts';

import type { TestServices } from './create-test-services';
import { getCombinationIdsByRound } from './factories';
import { pressControl, renderRoute } from './render-app';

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
  return workouts.map(getCombinationIdsByRound);
}
