import type { Discipline, Focus } from '@core/training';
import { getStrike } from '@features/strikes/domain';
import filter from 'lodash/filter';
import intersection from 'lodash/intersection';

import { BUNDLED_COMBINATIONS, type Combination, getMovements } from '../domain';

const DEFENSIVE_ATTACKS = ['teep', 'check_hook'];
const FOOTWORK_STRIKES = [
  'step_in',
  'step_back',
  'side_step',
  'pivot',
  'check_hook',
  'lunge_punch',
];

function listDisciplineCombinations(discipline: Discipline) {
  return filter(BUNDLED_COMBINATIONS, { discipline });
}

function listFocusCombinations(focus: Focus) {
  return filter(BUNDLED_COMBINATIONS, { focusTags: [focus] });
}

function listStrikeCodes(combinations: Combination[]) {
  return combinations.flatMap(({ strikes }) => strikes);
}

function countAttacks({ strikes }: Combination) {
  return strikes.filter((code) => getStrike(code).movement !== 'defense').length;
}

describe('disciplines', () => {
  it.each([
    ['boxing', ['defense', 'punch']],
    ['muay_thai', ['defense', 'elbow', 'kick', 'knee', 'punch']],
    ['kickboxing', ['defense', 'kick', 'knee', 'punch']],
    ['karate', ['defense', 'kick', 'punch']],
  ] as const)('%s uses exactly the movements %j', (discipline, expectedMovements) => {
    const strikeCodes = listStrikeCodes(listDisciplineCombinations(discipline));

    expect(getMovements(strikeCodes).sort()).toEqual(expectedMovements);
  });

  it('Muay Thai keeps 90% of its combinations within four attacks', () => {
    const combinations = listDisciplineCombinations('muay_thai');
    const shortCombinations = combinations.filter((combination) => countAttacks(combination) <= 4);

    expect(shortCombinations.length / combinations.length).toBeGreaterThanOrEqual(0.9);
  });

  it('karate has at most three attacks in a combination', () => {
    const violations = listDisciplineCombinations('karate').filter(
      (combination) => countAttacks(combination) > 3,
    );

    expect(violations).toEqual([]);
  });

  it('karate above beginner level never ends in punching range', () => {
    const violations = listDisciplineCombinations('karate').filter(
      ({ level, strikes }) =>
        level !== 'beginner' && getStrike(strikes.at(-1)!).movement === 'punch',
    );

    expect(violations).toEqual([]);
  });
});

describe('levels and focus tags', () => {
  it('gives beginners no elbow, head kick, spin or jump', () => {
    const violations = listStrikeCodes(filter(BUNDLED_COMBINATIONS, { level: 'beginner' }))
      .map(getStrike)
      .filter(
        ({ code, movement, target }) =>
          movement === 'elbow' ||
          (movement === 'kick' && target === 'head') ||
          /^(spinning|jump|superman)_/.test(code),
      );

    expect(violations).toEqual([]);
  });

  it('tags footwork only where the feet move', () => {
    const violations = listFocusCombinations('footwork').filter(
      ({ strikes }) => intersection(strikes, FOOTWORK_STRIKES).length === 0,
    );

    expect(violations).toEqual([]);
  });

  it('tags defense only where a strike evades, blocks or stops an attack', () => {
    const violations = listFocusCombinations('defense').filter(
      ({ strikes }) =>
        !getMovements(strikes).includes('defense') &&
        intersection(strikes, DEFENSIVE_ATTACKS).length === 0,
    );

    expect(violations).toEqual([]);
  });
});
