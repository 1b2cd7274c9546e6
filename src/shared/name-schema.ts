import { z } from 'zod/v3';

const MAX_NAME_LENGTH = 40;

/** The name of a workout or combination. Its length is counted in code points, after trimming. */
export const nameSchema = z
  .string()
  .trim()
  .refine(
    (name) => name.length > 0 && [...name].length <= MAX_NAME_LENGTH,
    `A name needs 1–${MAX_NAME_LENGTH} characters`,
  );
