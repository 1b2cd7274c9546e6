import type { Combination } from '@features/combinations/domain';
import type { SessionRecord } from '@features/history/domain';
import type { Workout } from '@features/workouts/domain';

export function buildCombination(overrides: Partial<Combination> = {}): Combination {
  return {
    id: 'test-combination',
    name: 'Test Combination',
    discipline: 'boxing',
    level: 'beginner',
    strikes: ['jab', 'cross'],
    focusTags: ['speed'],
    coachingNote: null,
    source: 'user',
    finishId: null,
    createdAt: 1,
    ...overrides,
  };
}

export function buildWorkout(
  combinationIdsByRound: string[][],
  overrides: Partial<Workout> = {},
): Workout {
  return {
    id: 'test-workout',
    name: 'Test Workout',
    kind: 'saved',
    discipline: 'boxing',
    level: 'beginner',
    focus: 'speed',
    pace: 'medium',
    rounds: combinationIdsByRound.length,
    workSec: 60,
    restSec: 30,
    tempo: 1,
    roundPlans: combinationIdsByRound.map((combinationIds) => ({ combinationIds, theme: null })),
    premium: true,
    purpose: null,
    updatedAt: 1,
    ...overrides,
  };
}

/** Returns the rounds in the form that `buildWorkout` takes. */
export function getCombinationIdsByRound({ roundPlans }: Workout) {
  return roundPlans.map(({ combinationIds }) => combinationIds);
}

export function buildSessionRecord(overrides: Partial<SessionRecord> = {}): SessionRecord {
  const startedAt = overrides.startedAt ?? Date.now();
  return {
    id: `session-${startedAt}`,
    workoutId: 'starter',
    workoutName: 'Starter Workout',
    discipline: 'boxing',
    startedAt,
    endedAt: startedAt + 430_000,
    durationSec: 430,
    roundsPlanned: 3,
    roundsFinished: 3,
    workSecDone: 360,
    strikeCounts: { punch: 120, defense: 8 },
    status: 'completed',
    campSessionId: null,
    ...overrides,
  };
}
