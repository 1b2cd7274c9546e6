import { expect, type Page } from '@playwright/test';
import { buildCombination, buildWorkout } from '@tests/factories';
import { EIGHT_LONG_STRIKES } from '@tests/timeline-factories';

import { getVisibleText, openApp, pressButton } from './app';
import { openMyWorkouts, seedWorkouts } from './workouts';

const LONG_NAME = 'Wednesday Morning Heavy Bag Power Rounds';
const COMBINATIONS = [
  buildCombination({ id: 'long', strikes: EIGHT_LONG_STRIKES }),
  buildCombination({ id: 'finish', strikes: ['jab', 'lead_hook', 'low_kick'], finishId: 'finish' }),
  buildCombination({ id: 'four', strikes: ['jab', 'cross', 'lead_hook', 'rear_roundhouse'] }),
  buildCombination({ id: 'three', strikes: ['teep', 'cross', 'rear_knee'] }),
];
export const COMBINATION_IDS = COMBINATIONS.map(({ id }) => id);

/** Opens Pre-session for a workout with a 40-character name, 60 s rounds and 30 s rests. */
export async function openSavedWorkout(page: Page, combinationIdsByRound: string[][]) {
  await openApp(page, { isPremium: true });
  const workout = buildWorkout(combinationIdsByRound, {
    name: LONG_NAME,
    discipline: 'muay_thai',
    tempo: 0.5,
  });
  await seedWorkouts(page, [workout], COMBINATIONS);
  await openMyWorkouts(page);
  await pressButton(page, new RegExp(`^${LONG_NAME}`));
  await expect(getVisibleText(page, 'Volume check')).toBeVisible();
}
