import type { Workout } from '@features/workouts/domain';

/** Changes that apply to one run and are not saved. */
export type TimingOverrides = Partial<Pick<Workout, 'workSec' | 'restSec' | 'pace' | 'tempo'>>;

export function hasFixedTiming(workout: Workout): boolean {
  return workout.kind === 'starter' || workout.kind === 'camp';
}

export function requiresPremium(workout: Workout, starterUsed: boolean): boolean {
  return workout.kind === 'starter' ? starterUsed : workout.premium;
}
