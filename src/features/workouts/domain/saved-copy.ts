import type { Workout } from './workout';

type CopyFields = Pick<Workout, 'id' | 'updatedAt'> & Partial<Pick<Workout, 'name'>>;

/** Returns a copy of any workout that belongs to the athlete and appears in My Workouts. */
export function createSavedCopy(workout: Workout, copyFields: CopyFields): Workout {
  return { ...workout, ...copyFields, kind: 'saved', premium: true };
}
