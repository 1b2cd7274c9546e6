import { type Discipline, DISCIPLINES } from '@core/training';
import {
  type Combination,
  isCompatible,
  MAX_COMBINATIONS_PER_ROUND,
} from '@features/combinations/domain';
import { formatDisciplineList, formatList } from '@shared/format';
import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';

import type { RoundPlan, Workout } from './workout';

/** Whether a round can take a combination, already includes it, or has no room for it. */
export type RoundStatus = 'available' | 'included' | 'full';

export function getRoundStatus({ combinationIds }: RoundPlan, combinationId: string): RoundStatus {
  if (combinationIds.includes(combinationId)) return 'included';
  return combinationIds.length < MAX_COMBINATIONS_PER_ROUND ? 'available' : 'full';
}

export function findRoundIndexes(
  workout: Workout,
  combinationId: string,
  status: RoundStatus,
): number[] {
  return workout.roundPlans.flatMap((roundPlan, roundIndex) =>
    getRoundStatus(roundPlan, combinationId) === status ? roundIndex : [],
  );
}

/** An adaptation goes first in each round, so that even the shortest round calls it. */
export function addToRounds(
  workout: Workout,
  combination: Combination,
  roundIndexes: readonly number[],
): Workout {
  const { id, discipline, finishId } = combination;
  if (!isCompatible(discipline, workout.discipline)) {
    throw new RangeError(`A ${discipline} combination is incompatible with ${workout.discipline}`);
  }
  const [unavailableIndex] = difference(roundIndexes, findRoundIndexes(workout, id, 'available'));
  if (unavailableIndex !== undefined) {
    throw new RangeError(`roundIndex ${unavailableIndex} is not available for the combination`);
  }

  const roundPlans = workout.roundPlans.map((roundPlan, roundIndex) => {
    if (!roundIndexes.includes(roundIndex)) return roundPlan;
    const currentIds = roundPlan.combinationIds;
    return { ...roundPlan, combinationIds: finishId ? [id, ...currentIds] : [...currentIds, id] };
  });
  return { ...workout, roundPlans };
}

/** Formats round indexes for use in a sentence: `round 2`, `rounds 1, 2 and 4`. */
export function formatRoundList(roundIndexes: readonly number[]): string {
  const roundNumbers = sortBy(roundIndexes).map((roundIndex) => roundIndex + 1);
  return `${roundNumbers.length === 1 ? 'round' : 'rounds'} ${formatList(roundNumbers)}`;
}

/** Formats the workout disciplines that accept a combination: `Muay Thai and Kickboxing`. */
export function formatCompatibleDisciplines(combinationDiscipline: Discipline): string {
  return formatDisciplineList(
    DISCIPLINES.filter((discipline) => isCompatible(combinationDiscipline, discipline)),
  );
}
