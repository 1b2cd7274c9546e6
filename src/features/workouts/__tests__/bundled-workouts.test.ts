import { DISCIPLINES, FOCUSES, LEVELS } from '@core/training';
import { BUNDLED_COMBINATIONS } from '@features/combinations/domain';
import filter from 'lodash/filter';
import find from 'lodash/find';

import { BUNDLED_WORKOUTS, getCombinationsByRound, type Workout } from '../domain';

const STARTERS = filter(BUNDLED_WORKOUTS, { kind: 'starter' });
const STRUCTURED_WORKOUTS = filter(BUNDLED_WORKOUTS, { kind: 'structured' });

function listCombinations({ roundPlans }: Workout) {
  return getCombinationsByRound(roundPlans, BUNDLED_COMBINATIONS).flat();
}

describe('Starter Workout', () => {
  it.each(DISCIPLINES)('has one free beginner variant of 3 × 2:00 for %s', (discipline) => {
    expect(filter(STARTERS, { discipline })).toMatchObject([
      {
        name: 'Starter Workout',
        level: 'beginner',
        rounds: 3,
        workSec: 120,
        restSec: 30,
        premium: false,
      },
    ]);
  });

  it('opens with jab, cross in boxing', () => {
    const starter = find(STARTERS, { id: 'starter', discipline: 'boxing' })!;

    expect(listCombinations(starter)[0]?.strikes).toEqual(['jab', 'cross']);
  });
});

describe('structured workouts', () => {
  it('are all Premium', () => {
    expect(filter(STRUCTURED_WORKOUTS, { premium: false })).toEqual([]);
  });

  it.each(DISCIPLINES)('number at least three at each level of %s', (discipline) => {
    const sparseLevels = LEVELS.filter(
      (level) => filter(STRUCTURED_WORKOUTS, { discipline, level }).length < 3,
    );

    expect(sparseLevels).toEqual([]);
  });

  it.each(DISCIPLINES)('cover every focus in %s', (discipline) => {
    const focuses = filter(STRUCTURED_WORKOUTS, { discipline }).map(({ focus }) => focus);

    expect(new Set(focuses)).toEqual(new Set(FOCUSES));
  });

  it('take more than half of their combinations from their focus', () => {
    const violations = STRUCTURED_WORKOUTS.filter((workout) => {
      const combinations = listCombinations(workout);
      return filter(combinations, { focusTags: [workout.focus] }).length <= combinations.length / 2;
    });

    expect(violations).toEqual([]);
  });

  it('take more than half of their combinations from their level', () => {
    const violations = STRUCTURED_WORKOUTS.filter((workout) => {
      const combinations = listCombinations(workout);
      return filter(combinations, { level: workout.level }).length <= combinations.length / 2;
    });

    expect(violations).toEqual([]);
  });
});
