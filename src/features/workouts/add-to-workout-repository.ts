import type { SqlExecutor } from '@core/database';
import type { Combination } from '@features/combinations/domain';

import { addToRounds, createSavedCopy, findRoundIndexes, type Workout } from './domain';
import { createCopyName } from './domain/saved-copy';
import {
  deleteSavedWorkout,
  findWorkout,
  listWorkouts,
  upsertWorkouts,
} from './workout-repository';

interface AdditionRequest {
  combination: Combination;
  workoutId: string;
  roundIndexes: number[];
}

/** `id` is used only if the addition creates a workout. */
type WriteFields = Pick<Workout, 'id' | 'updatedAt'>;

/** The outcome of adding a combination to a workout, with what is needed to undo it. */
export interface Addition {
  workout: Workout;
  roundIndexes: number[];
  /** `null` when the addition created `workout`. */
  previousWorkout: Workout | null;
}

/** Keeps the name of `source` unless a saved workout already has it. */
async function insertSavedCopy(
  executor: SqlExecutor,
  source: Workout,
  writeFields: WriteFields,
): Promise<Workout> {
  const savedNames = (await listWorkouts(executor, 'saved')).map(({ name }) => name);
  const name = savedNames.includes(source.name)
    ? createCopyName(source.name, savedNames)
    : source.name;
  const workout = createSavedCopy(source, { ...writeFields, name });
  await upsertWorkouts(executor, [workout]);
  return workout;
}

/**
 * Adds to a saved workout, or to a new copy of a structured one. The request is validated against
 * the stored workout, so `executor` must belong to a transaction.
 */
export async function addToWorkout(
  executor: SqlExecutor,
  { combination, workoutId, roundIndexes }: AdditionRequest,
  writeFields: WriteFields,
): Promise<Addition> {
  if (roundIndexes.length === 0) throw new RangeError('roundIndexes is empty');
  const storedWorkout = await findWorkout(executor, workoutId);
  if (storedWorkout?.kind !== 'saved' && storedWorkout?.kind !== 'structured') {
    throw new RangeError(`workoutId "${workoutId}" is not a saved or structured workout`);
  }

  const changedWorkout = addToRounds(storedWorkout, combination, roundIndexes);
  if (storedWorkout.kind === 'structured') {
    const workout = await insertSavedCopy(executor, changedWorkout, writeFields);
    return { workout, roundIndexes, previousWorkout: null };
  }

  const workout = { ...changedWorkout, updatedAt: writeFields.updatedAt };
  await upsertWorkouts(executor, [workout]);
  return { workout, roundIndexes, previousWorkout: storedWorkout };
}

/** Saves a workout from `createDrillWorkout`. `executor` must belong to a transaction. */
export async function addDrillWorkout(
  executor: SqlExecutor,
  { combination, drillWorkout }: { combination: Combination; drillWorkout: Workout },
  writeFields: WriteFields,
): Promise<Addition> {
  const workout = await insertSavedCopy(executor, drillWorkout, writeFields);
  const roundIndexes = findRoundIndexes(workout, combination.id, 'included');
  return { workout, roundIndexes, previousWorkout: null };
}

export async function undoAddition(
  executor: SqlExecutor,
  { workout, previousWorkout }: Addition,
): Promise<void> {
  if (previousWorkout) await upsertWorkouts(executor, [previousWorkout]);
  else await deleteSavedWorkout(executor, workout.id);
}
