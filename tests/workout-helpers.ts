import type { Workout } from '@features/workouts/domain';
import { upsertWorkouts } from '@features/workouts/workout-repository';

import { createTestServices } from './create-test-services';
import { enterText, pressControl } from './render-app';

export async function createServicesWithWorkouts(workouts: Workout[], { isPremium = true } = {}) {
  const services = await createTestServices({ isPremium });
  await upsertWorkouts(services.database, workouts);
  return services;
}

/** Types into the sheet of a timing tile and confirms it. */
export async function submitTiming(label: 'Rounds' | 'Work' | 'Rest' | 'Tempo', text: string) {
  await pressControl(new RegExp(`^${label}:`));
  await enterText(`${label} value`, text);
  await pressControl(/^(Save|Done)$/);
}
