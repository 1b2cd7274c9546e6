import { type Discipline, DISCIPLINES, FOCUSES, LEVELS } from '@core/training';
import { getStrike, type StrikeCode } from '@features/strikes/domain';
import { nameSchema } from '@shared/name-schema';
import uniqueId from 'lodash/uniqueId';
import { z } from 'zod/v3';

import type { Combination } from './combination';

const MIN_STRIKE_COUNT = 2;
export const MAX_STRIKE_COUNT = 8;
export const STRIKE_COUNT_RANGE = `${MIN_STRIKE_COUNT}–${MAX_STRIKE_COUNT}`;
export const STRIKE_COUNT_MESSAGE = `A combination needs ${STRIKE_COUNT_RANGE} strikes`;

export const combinationFormSchema = z.object({
  discipline: z.enum(DISCIPLINES),
  // A strike can repeat, so each item has its own key for reordering.
  sequence: z
    .array(z.object({ key: z.string(), code: z.string() }))
    .min(MIN_STRIKE_COUNT, STRIKE_COUNT_MESSAGE)
    .max(MAX_STRIKE_COUNT, STRIKE_COUNT_MESSAGE),
  name: nameSchema,
  level: z.enum(LEVELS),
  focusTags: z.array(z.enum(FOCUSES)),
});

export type CombinationFormValues = z.infer<typeof combinationFormSchema>;
export type SequenceItem = CombinationFormValues['sequence'][number];

export function createSequenceItem(code: StrikeCode): SequenceItem {
  return { key: uniqueId(), code };
}

export function getEmptyFormValues(discipline: Discipline): CombinationFormValues {
  return { discipline, sequence: [], name: '', level: 'beginner', focusTags: [] };
}

export function getFormValues(combination: Combination): CombinationFormValues {
  const { discipline, strikes, name, level, focusTags } = combination;
  return { discipline, sequence: strikes.map(createSequenceItem), name, level, focusTags };
}

export function createUserCombination(
  { sequence, ...values }: CombinationFormValues,
  identity: Pick<Combination, 'id' | 'createdAt'>,
): Combination {
  return {
    ...values,
    ...identity,
    strikes: sequence.map(({ code }) => code),
    coachingNote: null,
    source: 'user',
    finishId: null,
  };
}

export function listDisallowedItems(
  sequence: readonly SequenceItem[],
  discipline: Discipline,
): SequenceItem[] {
  return sequence.filter(({ code }) => !getStrike(code).disciplines.includes(discipline));
}
