import { type CombinationUsage, formatDeletionWarning } from '../domain';

function buildUsages(workoutNames: string[], isAloneInRound: boolean): CombinationUsage[] {
  return workoutNames.map((workoutName) => ({
    workoutName,
    workoutDiscipline: 'boxing',
    isAloneInRound,
  }));
}

it('states that no workout uses the combination', () => {
  expect(formatDeletionWarning('Opener', [])).toBe(
    '“Opener” isn’t used in any workout. Your history is kept.',
  );
});

it('states how many workouts use the combination', () => {
  expect(formatDeletionWarning('Opener', buildUsages(['Bag', 'Pads'], false))).toBe(
    '“Opener” is used in 2 workouts and will be removed there too. Your history is kept.',
  );
});

it('names the workouts that will need edits', () => {
  expect(formatDeletionWarning('Opener', buildUsages(['Bag', 'Pads'], true))).toContain(
    '“Bag” and “Pads” will have an empty round and need edits.',
  );
});

it('counts the workouts that will need edits when there are too many to name', () => {
  expect(formatDeletionWarning('Opener', buildUsages(['Bag', 'Pads', 'Shadow'], true))).toContain(
    '3 of them will have an empty round and need edits.',
  );
});
