import type { WorkoutOptions } from '@core/training';
import type { Combination } from '@features/combinations/domain';
import { getTotalDurationSec } from '@features/playback/domain';
import { formatCount, formatDuration, joinMetadata } from '@shared/format';
import keyBy from 'lodash/keyBy';

export interface RoundPlan {
  combinationIds: string[];
  theme: string | null;
}

export interface Workout extends WorkoutOptions {
  id: string;
  name: string;
  /** A `generated` workout is unsaved: it can be started, and no list shows it. */
  kind: 'structured' | 'starter' | 'generated' | 'saved' | 'camp';
  /** One for each of `rounds`, ordered by round index. */
  roundPlans: RoundPlan[];
  premium: boolean;
  purpose: string | null;
  /** Epoch milliseconds; 0 for bundled workouts. */
  updatedAt: number;
}

export function needsEdits(workout: Workout): boolean {
  return workout.roundPlans.some((roundPlan) => roundPlan.combinationIds.length === 0);
}

export function getCombinationsByRound(
  roundPlans: readonly RoundPlan[],
  combinations: readonly Combination[],
): Combination[][] {
  const combinationsById = keyBy(combinations, 'id');
  return roundPlans.map((roundPlan) =>
    roundPlan.combinationIds.flatMap((id) => combinationsById[id] ?? []),
  );
}

/** Formats the round count and total duration: `3 rounds · 7:10`. */
export function formatWorkoutLength(workout: Workout): string {
  return joinMetadata(
    formatCount(workout.rounds, 'round'),
    formatDuration(getTotalDurationSec(workout)),
  );
}
