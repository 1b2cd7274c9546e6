import { buildWorkout } from '@tests/factories';
import times from 'lodash/times';

import { type Workout, workoutDraftSchema } from '../domain';
import { createCopyName } from '../domain/saved-copy';

function listErrorMessages(workout: Workout) {
  return workoutDraftSchema.safeParse(workout).error?.issues.map(({ message }) => message) ?? [];
}

describe('workoutDraftSchema', () => {
  it('accepts 20 combinations in a round', () => {
    expect(listErrorMessages(buildWorkout([times(20, String)]))).toEqual([]);
  });

  it('rejects 21 combinations in a round', () => {
    expect(listErrorMessages(buildWorkout([times(21, String)]))).toEqual([
      'A round holds up to 20 combinations',
    ]);
  });

  it('rejects an empty round', () => {
    expect(listErrorMessages(buildWorkout([['a'], []]))).toEqual([
      'Every round needs at least one combination',
    ]);
  });

  it('rejects 0 rounds', () => {
    expect(listErrorMessages(buildWorkout([]))).toEqual(['Enter a number of rounds from 1 to 15']);
  });
});

describe('createCopyName', () => {
  it('appends "copy"', () => {
    expect(createCopyName('Bag work', ['Bag work'])).toBe('Bag work copy');
  });

  it('numbers the copy of a copy', () => {
    expect(createCopyName('Bag work copy', ['Bag work', 'Bag work copy'])).toBe('Bag work copy 2');
  });

  it('shortens a name at the limit by whole code points', () => {
    expect(createCopyName('🥊'.repeat(40), [])).toBe(`${'🥊'.repeat(35)} copy`);
  });
});
