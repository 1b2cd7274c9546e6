import { BUNDLED_COMBINATIONS, type Combination } from '@features/combinations/domain';
import { buildCombination } from '@tests/factories';

import { createDrillWorkout, getCombinationsByRound, workoutDraftSchema } from '../domain';

const TARGET = buildCombination({
  level: 'intermediate',
  strikes: ['jab', 'slip_inside', 'lead_body_hook', 'pivot'],
});

function listRounds(target: Combination) {
  const library = [...BUNDLED_COMBINATIONS, target];
  return getCombinationsByRound(createDrillWorkout(target, library).roundPlans, library);
}

it('opens with two-strike combinations', () => {
  expect(listRounds(TARGET)[0]!.map(({ strikes }) => strikes.length)).toEqual([2, 2, 2]);
});

it('has the finishing strike in every combination of round 3', () => {
  for (const { strikes } of listRounds(TARGET)[2]!) expect(strikes).toContain('lead_body_hook');
});

it('repeats no combination before the target appears', () => {
  const drills = listRounds(TARGET).slice(0, 3).flat();

  expect(new Set(drills).size).toBe(drills.length);
});

it('calls the target alone in round 4, then among earlier drills', () => {
  const rounds = listRounds(TARGET);

  expect(rounds.slice(3)).toEqual([
    [TARGET],
    [TARGET, rounds[0]![0], rounds[1]![0], rounds[2]![0]],
  ]);
});

it('uses no drill above the level of the target', () => {
  const drills = listRounds({ ...TARGET, level: 'beginner' }).flat();

  expect(new Set(drills.map(({ level }) => level))).toEqual(new Set(['beginner']));
});

it('omits the round for a finishing strike that no other combination has', () => {
  const library = BUNDLED_COMBINATIONS.filter(({ strikes }) => !strikes.includes('lead_body_hook'));

  expect(createDrillWorkout(TARGET, library).roundPlans.map(({ theme }) => theme)).toEqual([
    'Find your range',
    'Learn the set-up',
    'Put it together',
    'Hide it in the mix',
  ]);
});

it('builds a workout that passes validation for every bundled combination', () => {
  const invalidTargets = BUNDLED_COMBINATIONS.filter(
    (target) =>
      !workoutDraftSchema.safeParse(createDrillWorkout(target, BUNDLED_COMBINATIONS)).success,
  );

  expect(invalidTargets).toEqual([]);
});
