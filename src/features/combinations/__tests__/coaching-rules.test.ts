import type { Discipline, Focus } from '@core/training';
import { getStrike, type Strike, type StrikeCode } from '@features/strikes/domain';
import filter from 'lodash/filter';
import intersection from 'lodash/intersection';

import { BUNDLED_COMBINATIONS, type Combination, getMovements } from '../domain';

/** Established same-side sequences: doubled strikes, level changes and disguised kicks. */
const SAME_SIDE_FOLLOW_UPS: Record<StrikeCode, StrikeCode[]> = {
  jab: ['jab', 'body_jab', 'lead_hook', 'check_hook', 'lead_elbow', 'teep', 'foot_sweep'],
  body_jab: ['jab'],
  cross: ['cross', 'rear_high_kick'],
  lead_body_hook: ['lead_hook', 'lead_uppercut'],
  rear_body_hook: ['rear_uppercut'],
  lead_uppercut: ['lead_hook'],
  body_reverse_punch: ['reverse_punch'],
  backfist: ['side_kick'],
  teep: ['teep', 'jab'],
  rear_teep: ['question_mark_kick'],
  lead_front_kick: ['jab'],
  lead_roundhouse: ['lead_high_kick', 'hook_kick'],
  rear_roundhouse: ['rear_roundhouse'],
  switch_kick: ['switch_kick'],
  low_kick: ['superman_punch'],
  foot_sweep: ['hook_kick'],
  rear_elbow: ['clinch_knee'],
  clinch_knee: ['clinch_knee'],
};

/** The side that each one-sided defense leaves ready to counter. */
const COUNTER_SIDES: Record<StrikeCode, Strike['side']> = {
  slip: 'rear',
  slip_inside: 'lead',
  lean_back: 'rear',
  check: 'rear',
  rear_check: 'lead',
  long_guard: 'rear',
  rising_block: 'rear',
  inside_block: 'rear',
  down_block: 'rear',
};
/** These need no weight transfer, so they can follow any defense. */
const NEUTRAL_COUNTERS = ['jab', 'teep'];

const SHORT_PUNCHES = [
  'lead_uppercut',
  'rear_uppercut',
  'lead_body_hook',
  'rear_body_hook',
  'shovel_hook',
];
const DEFENSIVE_ATTACKS = ['teep', 'check_hook'];
const FOOTWORK_STRIKES = [
  'step_in',
  'step_back',
  'side_step',
  'pivot',
  'check_hook',
  'lunge_punch',
];

const ADJACENT_PAIRS = BUNDLED_COMBINATIONS.flatMap(({ id, strikes }) =>
  strikes
    .slice(1)
    .map((code, index) => ({ id, first: getStrike(strikes[index]!), second: getStrike(code) })),
);

function listPairs(isMatch: (first: Strike, second: Strike) => boolean) {
  return ADJACENT_PAIRS.filter(({ first, second }) => isMatch(first, second)).map(
    ({ id, first, second }) => `${id}: ${first.code}, ${second.code}`,
  );
}

function listByDiscipline(discipline: Discipline) {
  return filter(BUNDLED_COMBINATIONS, { discipline });
}

function listByFocus(focus: Focus) {
  return filter(BUNDLED_COMBINATIONS, { focusTags: [focus] });
}

function listStrikeCodes(combinations: Combination[]) {
  return combinations.flatMap(({ strikes }) => strikes);
}

const isAttack = ({ movement }: Strike) => movement !== 'defense';
const isClinchRange = ({ movement, code }: Strike) =>
  movement === 'elbow' || code === 'clinch_knee';
const countAttacks = ({ strikes }: Combination) => strikes.map(getStrike).filter(isAttack).length;

describe('strike order', () => {
  it('alternates sides, except in an established same-side sequence', () => {
    const violations = listPairs(
      (first, second) =>
        isAttack(first) &&
        isAttack(second) &&
        first.side === second.side &&
        !SAME_SIDE_FOLLOW_UPS[first.code]?.includes(second.code),
    );

    expect(violations).toEqual([]);
  });

  it('counters from the side that the defense loads', () => {
    const violations = listPairs(
      (defense, counter) =>
        defense.code in COUNTER_SIDES &&
        isAttack(counter) &&
        counter.side !== COUNTER_SIDES[defense.code] &&
        !NEUTRAL_COUNTERS.includes(counter.code),
    );

    expect(violations).toEqual([]);
  });

  it('never goes from a kick directly to a close-range strike', () => {
    const violations = listPairs(
      (first, second) =>
        first.movement === 'kick' && (isClinchRange(second) || SHORT_PUNCHES.includes(second.code)),
    );

    expect(violations).toEqual([]);
  });

  it('never goes from clinch range directly to a kick', () => {
    const violations = listPairs(
      (first, second) => isClinchRange(first) && second.movement === 'kick',
    );

    expect(violations).toEqual([]);
  });
});

describe('disciplines', () => {
  it.each([
    ['boxing', ['defense', 'punch']],
    ['muay_thai', ['defense', 'elbow', 'kick', 'knee', 'punch']],
    ['kickboxing', ['defense', 'kick', 'knee', 'punch']],
    ['karate', ['defense', 'kick', 'punch']],
  ] as const)('%s uses exactly the movements %j', (discipline, expectedMovements) => {
    const strikeCodes = listStrikeCodes(listByDiscipline(discipline));

    expect(getMovements(strikeCodes).sort()).toEqual(expectedMovements);
  });

  it('Muay Thai includes teeps and checks', () => {
    expect(listStrikeCodes(listByDiscipline('muay_thai'))).toEqual(
      expect.arrayContaining(['teep', 'rear_teep', 'check', 'rear_check']),
    );
  });

  it('Muay Thai keeps 90% of its combinations within four attacks', () => {
    const combinations = listByDiscipline('muay_thai');
    const shortCombinations = combinations.filter((combination) => countAttacks(combination) <= 4);

    expect(shortCombinations.length / combinations.length).toBeGreaterThanOrEqual(0.9);
  });

  it('karate has at most three attacks in a combination', () => {
    const violations = listByDiscipline('karate').filter(
      (combination) => countAttacks(combination) > 3,
    );

    expect(violations).toEqual([]);
  });

  it('karate above beginner level never ends in punching range', () => {
    const violations = listByDiscipline('karate').filter(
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
    const violations = listByFocus('footwork').filter(
      ({ strikes }) => intersection(strikes, FOOTWORK_STRIKES).length === 0,
    );

    expect(violations).toEqual([]);
  });

  it('tags defense only where a strike evades, blocks or stops an attack', () => {
    const violations = listByFocus('defense').filter(
      ({ strikes }) =>
        !getMovements(strikes).includes('defense') &&
        intersection(strikes, DEFENSIVE_ATTACKS).length === 0,
    );

    expect(violations).toEqual([]);
  });
});
