import { nameSchema } from '@shared/name-schema';

import type { Workout } from './workout';
import type { WorkoutDraft } from './workout-draft';

type CopyFields = Pick<Workout, 'id' | 'updatedAt'> & Partial<Pick<Workout, 'name'>>;

/** Returns the athlete's own copy of a draft or of any workout. It appears in My Workouts. */
export function createSavedCopy(source: WorkoutDraft, copyFields: CopyFields): Workout {
  return { ...source, ...copyFields, kind: 'saved', premium: true };
}

/** Shortens `name` by whole code points until the result is within the length limit. */
function appendSuffix(name: string, suffix: string): string {
  const codePoints = [...name];
  while (!nameSchema.safeParse(codePoints.join('') + suffix).success) codePoints.pop();
  return codePoints.join('').trimEnd() + suffix;
}

/** Returns the first unused name of `Name copy`, `Name copy 2` and so on. */
export function createCopyName(name: string, existingNames: readonly string[]): string {
  const baseName = name.replace(/ copy( \d+)?$/, '');

  for (let copyNumber = 1; ; copyNumber++) {
    const copyName = appendSuffix(baseName, copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`);
    if (!existingNames.includes(copyName)) return copyName;
  }
}
