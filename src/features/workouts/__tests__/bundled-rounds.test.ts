import { FOCUSES, LEVELS, PACES } from '@core/training';
import { CAMP_WORKOUTS } from '@features/camp/domain';
import { BUNDLED_COMBINATIONS } from '@features/combinations/domain';
import { createUncalledCounter } from '@features/playback/domain';
import { nameSchema } from '@shared/name-schema';
import { defaultVoicePack } from '@tests/timeline-factories';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { BUNDLED_WORKOUTS, getCombinationsByRound, timingSchema } from '../domain';

const MAX_THEME_LENGTH = 32;

const WORKOUTS = [...BUNDLED_WORKOUTS, ...CAMP_WORKOUTS];
const ROUNDS = WORKOUTS.flatMap((workout) =>
  getCombinationsByRound(workout.roundPlans, BUNDLED_COMBINATIONS).map(
    (combinations, roundIndex) => ({
      ...workout.roundPlans[roundIndex]!,
      label: `${workout.id}, round ${roundIndex + 1}`,
      previousIds: workout.roundPlans[roundIndex - 1]?.combinationIds,
      combinations,
      workout,
    }),
  ),
);

function listInvalidRounds(isValid: (round: (typeof ROUNDS)[number]) => boolean) {
  return ROUNDS.filter((round) => !isValid(round)).map(({ label }) => label);
}

describe('every Starter, structured and camp workout', () => {
  it('has a unique id', () => {
    expect(difference(WORKOUTS, uniqBy(WORKOUTS, 'id'))).toEqual([]);
  });

  it('has a valid name', () => {
    expect(WORKOUTS.filter(({ name }) => !nameSchema.safeParse(name).success)).toEqual([]);
  });

  it('states its purpose', () => {
    expect(WORKOUTS.filter(({ purpose }) => !purpose)).toEqual([]);
  });

  it('has timing within the limits of the editor', () => {
    expect(WORKOUTS.filter((workout) => !timingSchema.safeParse(workout).success)).toEqual([]);
  });

  it.each([
    ['level', LEVELS],
    ['focus', FOCUSES],
    ['pace', PACES],
  ] as const)('has a known %s', (field, knownValues) => {
    const values = WORKOUTS.map((workout) => workout[field]);

    expect(difference(values, knownValues)).toEqual([]);
  });
});

describe('every bundled round', () => {
  it('has a short theme', () => {
    expect(
      listInvalidRounds(({ theme }) => Boolean(theme && theme.length <= MAX_THEME_LENGTH)),
    ).toEqual([]);
  });

  it('refers only to bundled combinations', () => {
    expect(
      listInvalidRounds((round) => round.combinations.length === round.combinationIds.length),
    ).toEqual([]);
  });

  it('has at least two combinations', () => {
    expect(listInvalidRounds(({ combinations }) => combinations.length >= 2)).toEqual([]);
  });

  it('repeats no combination', () => {
    expect(
      listInvalidRounds(({ combinations }) => uniq(combinations).length === combinations.length),
    ).toEqual([]);
  });

  it('stays in the discipline of its workout', () => {
    const invalidRounds = listInvalidRounds(({ combinations, workout }) =>
      combinations.every(({ discipline }) => discipline === workout.discipline),
    );

    expect(invalidRounds).toEqual([]);
  });

  it('stays at or below the level of its workout', () => {
    const invalidRounds = listInvalidRounds(({ combinations, workout }) =>
      combinations.every(({ level }) => LEVELS.indexOf(level) <= LEVELS.indexOf(workout.level)),
    );

    expect(invalidRounds).toEqual([]);
  });

  it('opens with a combination of the previous round', () => {
    const invalidRounds = listInvalidRounds(
      ({ combinationIds, previousIds }) => !previousIds || previousIds.includes(combinationIds[0]!),
    );

    expect(invalidRounds).toEqual([]);
  });

  it('adds a combination that the previous round lacks', () => {
    const invalidRounds = listInvalidRounds(
      ({ combinationIds, previousIds = [] }) => difference(combinationIds, previousIds).length > 0,
    );

    expect(invalidRounds).toEqual([]);
  });

  it.each(['names', 'numbers'] as const)('calls each combination, by %s', (calloutStyle) => {
    const countUncalled = createUncalledCounter(defaultVoicePack, calloutStyle);

    const invalidRounds = listInvalidRounds(
      ({ combinations, workout }) => countUncalled(combinations, workout) === 0,
    );

    expect(invalidRounds).toEqual([]);
  });
});
