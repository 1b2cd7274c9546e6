import type { WorkoutOptions } from '@core/training';
import { DISCIPLINE_LABELS, FOCUS_LABELS, isAtOrBelowLevel } from '@core/training';
import type { Combination } from '@features/combinations/domain';
import type { WorkoutDraft } from '@features/workouts/domain';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import xor from 'lodash/xor';

import { type DrawContext, drawRound } from './draw-round';

/** Bounds the retries, because a small library may allow only one draw. */
const MAX_REDRAW_ATTEMPTS = 10;

/** Returns the combinations of the exact discipline at or below the level, shortest first. */
export function listCandidates(
  library: readonly Combination[],
  { discipline, level }: Pick<WorkoutOptions, 'discipline' | 'level'>,
): Combination[] {
  const candidates = library.filter(
    (combination) =>
      combination.discipline === discipline && isAtOrBelowLevel(combination.level, level),
  );
  return sortBy(candidates, ({ strikes }) => strikes.length);
}

export function generateWorkout(context: DrawContext): WorkoutDraft {
  const { options } = context;
  return {
    ...options,
    name: `${DISCIPLINE_LABELS[options.discipline]} ${FOCUS_LABELS[options.focus]}`,
    purpose: null,
    roundPlans: times(options.rounds, (roundIndex) => ({
      combinationIds: drawRound(context, roundIndex),
      theme: null,
    })),
  };
}

function drawDifferentRound(
  context: DrawContext,
  roundIndex: number,
  currentIds: string[],
): string[] {
  for (let attempt = 0; attempt < MAX_REDRAW_ATTEMPTS; attempt++) {
    const drawnIds = drawRound(context, roundIndex);
    if (xor(drawnIds, currentIds).length > 0) return drawnIds;
  }
  return currentIds;
}

export function redrawRounds(
  context: DrawContext,
  workout: WorkoutDraft,
  roundIndexes: readonly number[],
): WorkoutDraft {
  return {
    ...workout,
    roundPlans: workout.roundPlans.map((roundPlan, roundIndex) =>
      roundIndexes.includes(roundIndex)
        ? {
            ...roundPlan,
            combinationIds: drawDifferentRound(context, roundIndex, roundPlan.combinationIds),
          }
        : roundPlan,
    ),
  };
}
