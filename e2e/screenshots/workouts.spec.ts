import { BUNDLED_COMBINATIONS } from '@features/combinations/domain';
import { FINISH_ADAPTATIONS } from '@features/finishes/domain';
import { expect, type Page } from '@playwright/test';
import { buildCombination, buildWorkout } from '@tests/factories';

import {
  expectHeading,
  getButton,
  getVisibleText,
  openApp,
  pressButton,
  scrollToHeading,
  selectOption,
} from '../support/app';
import { captureState, test } from '../support/screenshots';
import {
  openMyWorkouts,
  seedWorkouts,
  selectWorkoutAction,
  submitTiming,
} from '../support/workouts';

const LONG_NAME = 'Wednesday Morning Heavy Bag Championship';
const LONG_COMBINATION = buildCombination({
  name: 'The Longest Combination Anyone Ever Made',
  discipline: 'muay_thai',
  strikes: [
    'rear_roundhouse',
    'lead_roundhouse',
    'question_mark_kick',
    'spinning_elbow',
    'lead_uppercut',
    'rear_body_hook',
    'inside_low_kick',
    'spinning_backfist',
  ],
});
const ADAPTATION = FINISH_ADAPTATIONS.find(({ discipline }) => discipline === 'muay_thai')!;
const BOXING_IDS = BUNDLED_COMBINATIONS.slice(0, 20).map(({ id }) => id);
const WORKOUTS = [
  buildWorkout(
    [
      [ADAPTATION.id, 'muay-thai-jab-teep', LONG_COMBINATION.id],
      ['muay-thai-hook-kick'],
      ['muay-thai-jab-teep', 'muay-thai-jab-kick'],
    ],
    {
      id: 'long',
      name: LONG_NAME,
      discipline: 'muay_thai',
      focus: 'conditioning',
      workSec: 180,
    },
  ),
  buildWorkout([['boxing-one-two-three'], []], {
    id: 'emptied',
    name: 'Hooks 100% 🥊',
    focus: 'power',
  }),
  buildWorkout(Array<string[]>(15).fill(BOXING_IDS), {
    id: 'largest',
    name: 'Fifteen Rounder',
    workSec: 30,
    tempo: 1.25,
  }),
];

async function openSeededWorkouts(page: Page) {
  await openApp(page, { isPremium: true });
  await seedWorkouts(page, WORKOUTS, [LONG_COMBINATION]);
  await openMyWorkouts(page);
}

test('new workout', async ({ page }) => {
  await openApp(page, { isPremium: true });
  await openMyWorkouts(page);
  await captureState(page, 'my-workouts-empty');
  await pressButton(page, 'Build');
  await captureState(page, 'editor-new');
  await pressButton(page, /^Work:/);
  await expect(page.getByRole('slider').getByText('2:00')).toBeInViewport();
  await captureState(page, 'editor-timing-wheel');
  await pressButton(page, 'Close');
  await submitTiming(page, 'Rounds', '0');
  await captureState(page, 'editor-timing-error');
  await pressButton(page, 'Close');
  await pressButton(page, 'Save workout');
  await captureState(page, 'editor-name-error');
  await page.getByRole('textbox', { name: 'Name' }).fill('Tuesday bag work');
  await pressButton(page, 'Save workout');
  await captureState(page, 'editor-round-error');
  await pressButton(page, 'Back');
  await captureState(page, 'editor-discard');
});

test('saved workouts', async ({ page }) => {
  await openSeededWorkouts(page);
  await captureState(page, 'my-workouts');
  await pressButton(page, `Options for ${LONG_NAME}`);
  await captureState(page, 'my-workouts-options');
  await pressButton(page, 'Delete');
  await expect(getButton(page, 'Delete workout')).toBeVisible();
  await captureState(page, 'my-workouts-delete');
  await pressButton(page, 'Cancel');
  await page.evaluate(() => roundcallDev.billing.expirePremium());
  await expect(getVisibleText(page, 'Your workouts are still here')).toBeVisible();
  await captureState(page, 'my-workouts-premium-ended');
});

test('edited workouts', async ({ page }) => {
  await openSeededWorkouts(page);
  await selectWorkoutAction(page, LONG_NAME, 'Edit');
  await expectHeading(page, 'Edit workout');
  await captureState(page, 'editor');
  await selectOption(page, 'Karate');
  await captureState(page, 'editor-discipline-change');
  await pressButton(page, 'Cancel');
  await scrollToHeading(page, 'Round by round');
  await captureState(page, 'editor-round');
  await pressButton(page, 'Back');
  await selectWorkoutAction(page, 'Fifteen Rounder', 'Edit');
  await scrollToHeading(page, 'Round by round');
  await captureState(page, 'editor-largest');
  await getVisibleText(page, 'A round holds up to 20 combinations.').scrollIntoViewIfNeeded();
  await captureState(page, 'editor-full-round');
});

test('copy of a structured workout', async ({ page }) => {
  await openApp(page, { isPremium: true });
  await pressButton(page, /^Straight Talk/);
  await pressButton(page, /^Edit/);
  await expectHeading(page, 'Edit workout');
  await captureState(page, 'editor-structured-copy');
});
