import type { Discipline } from '@core/training';
import { type Combination, isCompatible } from '@features/combinations/domain';
import difference from 'lodash/difference';
import sum from 'lodash/sum';
import times from 'lodash/times';

import type { RoundPlan } from './workout';

type RoundPlans = readonly RoundPlan[];

function getCombinationIds(roundPlans: RoundPlans, roundIndex: number): string[] {
  return roundPlans[roundIndex]?.combinationIds ?? [];
}

/** A theme describes a round's combinations, so it is dropped once none of them remains. */
function replaceCombinationIds(roundPlan: RoundPlan, combinationIds: string[]): RoundPlan {
  const keepsTheme = combinationIds.some((id) => roundPlan.combinationIds.includes(id));
  return { combinationIds, theme: keepsTheme ? roundPlan.theme : null };
}

export function setRoundCombinations(
  roundPlans: RoundPlans,
  roundIndex: number,
  combinationIds: string[],
): RoundPlan[] {
  return roundPlans.map((roundPlan, index) =>
    index === roundIndex ? replaceCombinationIds(roundPlan, combinationIds) : roundPlan,
  );
}

/** Drops rounds from the end, or appends empty ones. */
export function resizeRoundPlans(roundPlans: RoundPlans, roundCount: number): RoundPlan[] {
  return times(roundCount, (index) => roundPlans[index] ?? { combinationIds: [], theme: null });
}

export function copyRoundToOthers(roundPlans: RoundPlans, roundIndex: number): RoundPlan[] {
  return roundPlans.map((roundPlan) => roundPlans[roundIndex] ?? roundPlan);
}

export function removeIncompatibleCombinations(
  roundPlans: RoundPlans,
  discipline: Discipline,
  combinations: readonly Combination[],
): RoundPlan[] {
  const incompatibleIds = combinations
    .filter((combination) => !isCompatible(combination.discipline, discipline))
    .map(({ id }) => id);
  return roundPlans.map((roundPlan) =>
    replaceCombinationIds(roundPlan, difference(roundPlan.combinationIds, incompatibleIds)),
  );
}

/** Counts a combination once for each round that loses it. */
export function countRemovedCombinations(before: RoundPlans, after: RoundPlans): number {
  return sum(
    before.map(
      ({ combinationIds }, index) =>
        difference(combinationIds, getCombinationIds(after, index)).length,
    ),
  );
}

/** Applies to a draft what was added to or removed from the stored rounds. Additions go first. */
export function mergeStoredChanges(
  draft: RoundPlans,
  storedBefore: RoundPlans,
  storedAfter: RoundPlans,
): RoundPlan[] {
  return draft.map((roundPlan, index) => {
    const idsBefore = getCombinationIds(storedBefore, index);
    const idsAfter = getCombinationIds(storedAfter, index);
    const addedIds = difference(idsAfter, idsBefore, roundPlan.combinationIds);
    const keptIds = difference(roundPlan.combinationIds, difference(idsBefore, idsAfter));
    return replaceCombinationIds(roundPlan, [...addedIds, ...keptIds]);
  });
}
