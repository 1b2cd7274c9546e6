import { FOCUSES, LEVELS, MOVEMENTS } from '@core/training';
import { BUNDLED_COMBINATIONS } from '@features/combinations/domain';
import { getStrike } from '@features/strikes/domain';
import { createDrillWorkout, findRoundIndexes } from '@features/workouts/domain';
import { nameSchema } from '@shared/name-schema';
import { z } from 'zod/v3';

import { type Finish, FINISH_ADAPTATIONS, FINISH_DISCIPLINES, FINISHES } from '../domain';

const LIBRARY = [...BUNDLED_COMBINATIONS, ...FINISH_ADAPTATIONS];

const textSchema = z.string().trim().min(1);
const finishSchema = z.object({
  id: z.string().regex(/^[a-z-]+-\d{4}$/),
  title: nameSchema,
  matchup: textSchema.includes(' vs '),
  winner: textSchema,
  opponent: textSchema,
  event: textSchema,
  year: z.number().int().min(1900),
  round: z.number().int().min(1).max(15),
  source: z.object({ name: textSchema, language: textSchema, url: z.string().url() }),
  observedText: textSchema,
  observedStrikes: z.array(z.object({ label: textSchema, movement: z.enum(MOVEMENTS) })).min(1),
  caveat: textSchema.nullable(),
  whyItWorks: textSchema,
  adaptation: z.object({
    level: z.enum(LEVELS),
    strikes: z.array(textSchema).min(2).max(8),
    focusTags: z.array(z.enum(FOCUSES)).min(1),
    coachingNote: textSchema,
  }),
  whatChanged: textSchema,
  drillSteps: z.array(textSchema).length(3),
});

function listMatchingIds(predicate: (finish: Finish) => boolean) {
  return FINISHES.filter(predicate).map(({ id }) => id);
}

it('bundles at least 30 finishes', () => {
  expect(FINISHES.length).toBeGreaterThanOrEqual(30);
});

it.each(FINISH_DISCIPLINES)('bundles at least 9 %s finishes', (discipline) => {
  const finishIds = listMatchingIds((finish) => finish.discipline === discipline);

  expect(finishIds.length).toBeGreaterThanOrEqual(9);
});

it('has a valid value in every field', () => {
  expect(z.array(finishSchema).safeParse(FINISHES).error).toBeUndefined();
});

describe('the observation', () => {
  it('uses no word that assumes a stance', () => {
    const finishIds = listMatchingIds(({ observedText, observedStrikes }) =>
      [observedText, ...observedStrikes.map(({ label }) => label)].some((text) =>
        /\b(lead|rear|cross|switch)\b/i.test(text),
      ),
    );

    expect(finishIds).toEqual([]);
  });

  it.each([/\bleft\b/i, /\bright\b/i])('has %s on a chip only if the text has it', (side) => {
    const finishIds = listMatchingIds(
      ({ observedText, observedStrikes }) =>
        !side.test(observedText) && observedStrikes.some(({ label }) => side.test(label)),
    );

    expect(finishIds).toEqual([]);
  });
});

describe('the adaptation', () => {
  it('uses only strikes of its discipline', () => {
    const finishIds = listMatchingIds(({ adaptation, discipline }) =>
      adaptation.strikes.some((code) => !getStrike(code).disciplines.includes(discipline)),
    );

    expect(finishIds).toEqual([]);
  });

  it('of a kickboxing finish uses only strikes that Muay Thai also has', () => {
    const finishIds = listMatchingIds(
      ({ adaptation, discipline }) =>
        discipline === 'kickboxing' &&
        adaptation.strikes.some((code) => !getStrike(code).disciplines.includes('muay_thai')),
    );

    expect(finishIds).toEqual([]);
  });

  it.each(['id', 'name', 'strikes'] as const)('shares its %s with no other combination', (key) => {
    const finishIds = listMatchingIds(({ adaptation }) =>
      LIBRARY.some(
        (other) => other !== adaptation && String(other[key]) === String(adaptation[key]),
      ),
    );

    expect(finishIds).toEqual([]);
  });

  it('follows at least two rounds of drills in its new workout', () => {
    const finishIds = listMatchingIds(({ adaptation }) => {
      const workout = createDrillWorkout(adaptation, LIBRARY);
      return findRoundIndexes(workout, adaptation.id, 'included')[0]! < 2;
    });

    expect(finishIds).toEqual([]);
  });
});
