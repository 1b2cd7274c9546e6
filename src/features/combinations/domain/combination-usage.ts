import { type Discipline, DISCIPLINE_LABELS } from '@core/training';
import { formatCount, formatList } from '@shared/format';
import compact from 'lodash/compact';

const MAX_NAMED_WORKOUT_COUNT = 2;

/** One saved workout that contains a combination. */
export interface CombinationUsage {
  workoutName: string;
  workoutDiscipline: Discipline;
  /** Whether the workout has a round that holds no other combination. */
  isAloneInRound: boolean;
}

function formatEmptyRoundWarning(usages: readonly CombinationUsage[]): string | null {
  const names = usages
    .filter(({ isAloneInRound }) => isAloneInRound)
    .map(({ workoutName }) => `“${workoutName}”`);
  if (names.length === 0) return null;

  const subject =
    names.length > MAX_NAMED_WORKOUT_COUNT ? `${names.length} of them` : formatList(names);
  return `${subject} will have an empty round and need edits.`;
}

export function formatDeletionWarning(name: string, usages: readonly CombinationUsage[]): string {
  return compact([
    usages.length === 0
      ? `“${name}” isn’t used in any workout.`
      : `“${name}” is used in ${formatCount(usages.length, 'workout')} and will be removed there too.`,
    formatEmptyRoundWarning(usages),
    'Your history is kept.',
  ]).join(' ');
}

export function formatIncompatibilityWarning(
  discipline: Discipline,
  incompatibleUsages: readonly CombinationUsage[],
): string {
  const workoutCount = formatCount(incompatibleUsages.length, 'workout');
  return compact([
    `As a ${DISCIPLINE_LABELS[discipline]} combination it no longer fits ${workoutCount} and will be removed there.`,
    formatEmptyRoundWarning(incompatibleUsages),
  ]).join(' ');
}
