import { getStrike, type Strike, type StrikeCode } from '@features/strikes/domain';

import { BUNDLED_COMBINATIONS } from '../domain';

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

const ADJACENT_PAIRS = BUNDLED_COMBINATIONS.flatMap(({ id, strikes: strikeCodes }) => {
  const strikes = strikeCodes.map(getStrike);
  return strikes
    .slice(1)
    .map((second, index) => ({ id, previous: strikes[index - 1], first: strikes[index]!, second }));
});

function listPairs(isMatch: (first: Strike, second: Strike) => boolean) {
  return ADJACENT_PAIRS.filter(({ first, second }) => isMatch(first, second)).map(
    ({ id, first, second }) => `${id}: ${first.code}, ${second.code}`,
  );
}

const isAttack = ({ movement }: Strike) => movement !== 'defense';
const isClinchRange = ({ movement, code }: Strike) =>
  movement === 'elbow' || code === 'clinch_knee';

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

  it('exits a roll on the side of the strike before it', () => {
    const violations = ADJACENT_PAIRS.filter(
      ({ previous, first, second }) =>
        first.code === 'roll' && previous && isAttack(previous) && previous.side !== second.side,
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
