import type { SqlExecutor } from '@core/database';
import { QUERY_KEYS } from '@core/query';
import { useServices } from '@core/services';
import { listCombinations } from '@features/combinations';
import { type Combination, isCompatible } from '@features/combinations/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

import { createDrillWorkout, type Workout } from '../domain';
import { listWorkouts } from '../workout-repository';

/** The workouts that a combination can be added to. */
export interface AdditionOptions {
  combination: Combination;
  library: Combination[];
  savedWorkouts: Workout[];
  /** The number of saved workouts that are left out because of their discipline. */
  incompatibleCount: number;
  structuredWorkouts: Workout[];
  drillWorkout: Workout;
}

async function loadAdditionOptions(
  executor: SqlExecutor,
  combinationId: string,
): Promise<AdditionOptions | null> {
  const library = await listCombinations(executor);
  const combination = library.find(({ id }) => id === combinationId);
  if (!combination) return null;

  const acceptsCombination = (workout: Workout): boolean =>
    isCompatible(combination.discipline, workout.discipline);
  const [savedWorkouts, incompatibleWorkouts] = partition(
    await listWorkouts(executor, 'saved'),
    acceptsCombination,
  );
  const structuredWorkouts = sortBy(
    (await listWorkouts(executor, 'structured')).filter(acceptsCombination),
    (workout) => workout.discipline !== combination.discipline,
  );

  return {
    combination,
    library,
    savedWorkouts,
    incompatibleCount: incompatibleWorkouts.length,
    structuredWorkouts,
    drillWorkout: createDrillWorkout(combination, library),
  };
}

/** The data is `null` when the combination does not exist. */
export function useAdditionOptions(combinationId: string): UseQueryResult<AdditionOptions | null> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...QUERY_KEYS.workouts, 'additionOptions', combinationId],
    queryFn: () => loadAdditionOptions(database, combinationId),
    // The sheet takes its initial selection from the first result, which must not be stale.
    gcTime: 0,
  });
}
