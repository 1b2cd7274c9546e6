import { DISCIPLINES, FOCUSES, LEVELS, PACES } from '@core/training';
import { MAX_COMBINATIONS_PER_ROUND, ROUND_LIMIT_MESSAGE } from '@features/combinations/domain';
import { nameSchema } from '@shared/name-schema';
import { z } from 'zod/v3';

import { timingSchema } from './timing';

const roundPlanSchema = z.object({
  theme: z.string().nullable(),
  combinationIds: z
    .array(z.string())
    .min(1, 'Every round needs at least one combination')
    .max(MAX_COMBINATIONS_PER_ROUND, ROUND_LIMIT_MESSAGE),
});

/** The fields of a workout that the editor holds, and the rules for saving them. */
export const workoutDraftSchema = timingSchema.extend({
  name: nameSchema,
  discipline: z.enum(DISCIPLINES),
  level: z.enum(LEVELS),
  focus: z.enum(FOCUSES),
  pace: z.enum(PACES),
  purpose: z.string().nullable(),
  roundPlans: z.array(roundPlanSchema),
});

export type WorkoutDraft = z.infer<typeof workoutDraftSchema>;

/** Returns -1 when every round can be saved. */
export function findInvalidRoundIndex(roundPlans: WorkoutDraft['roundPlans']): number {
  return roundPlans.findIndex((roundPlan) => !roundPlanSchema.safeParse(roundPlan).success);
}
