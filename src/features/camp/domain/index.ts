import type { Workout } from '@features/workouts/domain';

// SCAFFOLD
export const CAMP_WORKOUTS: Workout[] = [];
