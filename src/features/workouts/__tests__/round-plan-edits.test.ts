import { buildCombination, buildWorkout } from '@tests/factories';

import {
  copyRoundToOthers,
  countRemovedCombinations,
  mergeStoredChanges,
  removeIncompatibleCombinations,
  resizeRoundPlans,
  setRoundCombinations,
} from '../domain/round-plan-edits';

const buildRounds = (...idsByRound: string[][]) => buildWorkout(idsByRound).roundPlans;
const THEMED_ROUNDS = [{ theme: 'Hooks', combinationIds: ['a', 'b'] }];

it('keeps a theme while one of its combinations remains', () => {
  expect(setRoundCombinations(THEMED_ROUNDS, 0, ['b', 'c'])[0]?.theme).toBe('Hooks');
});

it('drops the theme of an emptied round', () => {
  expect(setRoundCombinations(THEMED_ROUNDS, 0, [])[0]?.theme).toBeNull();
});

it('appends empty rounds when the round count rises', () => {
  expect(resizeRoundPlans(buildRounds(['a']), 3)).toEqual(buildRounds(['a'], [], []));
});

it('drops the last rounds when the round count falls', () => {
  expect(resizeRoundPlans(buildRounds(['a'], ['b']), 1)).toEqual(buildRounds(['a']));
});

it('copies a round to earlier and later rounds', () => {
  expect(copyRoundToOthers(buildRounds(['a'], ['b'], []), 1)).toEqual(
    buildRounds(['b'], ['b'], ['b']),
  );
});

it.each([
  ['muay_thai', ['kickboxing', 'muay_thai']],
  ['kickboxing', ['kickboxing']],
  ['boxing', []],
] as const)('keeps only what a %s workout can use', (discipline, expectedIds) => {
  const library = (['kickboxing', 'muay_thai'] as const).map((id) =>
    buildCombination({ id, discipline: id }),
  );

  const roundPlans = removeIncompatibleCombinations(
    buildRounds(['kickboxing', 'muay_thai']),
    discipline,
    library,
  );

  expect(roundPlans).toEqual(buildRounds([...expectedIds]));
});

it('counts a removed combination once per round', () => {
  expect(countRemovedCombinations(buildRounds(['a', 'b'], ['a']), buildRounds(['b', 'c']))).toBe(2);
});

describe('mergeStoredChanges', () => {
  it('puts a stored addition before the edited combinations', () => {
    const merged = mergeStoredChanges(
      buildRounds(['b']),
      buildRounds(['a']),
      buildRounds(['finish', 'a']),
    );

    expect(merged).toEqual(buildRounds(['finish', 'b']));
  });

  it('does not repeat an addition that the draft already holds', () => {
    const draft = buildRounds(['a', 'finish']);

    expect(mergeStoredChanges(draft, buildRounds(['a']), buildRounds(['finish', 'a']))).toEqual(
      draft,
    );
  });

  it('applies a stored removal', () => {
    const merged = mergeStoredChanges(
      buildRounds(['finish', 'b']),
      buildRounds(['finish', 'a']),
      buildRounds(['a']),
    );

    expect(merged).toEqual(buildRounds(['b']));
  });
});
