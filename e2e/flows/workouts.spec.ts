import { expect, type Page, test } from '@playwright/test';
import { buildCombination, buildWorkout } from '@tests/factories';

import {
  expectHeading,
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  restartApp,
} from '../support/app';
import {
  buildSavedWorkout,
  openMyWorkouts,
  seedWorkouts,
  selectWorkoutAction,
  submitTiming,
} from '../support/workouts';

const WHEEL_ITEM_HEIGHT = 44;

const DRAG_ACTIVATION_MS = 400;

test.beforeEach(({ page }) => openApp(page, { isPremium: true }));

async function getHandleY(page: Page, combinationName: string) {
  return (await getButton(page, `Reorder ${combinationName}`).boundingBox())!.y;
}

test('a built workout survives a restart', async ({ page }) => {
  const name = `100% "Ali's" 🥊 มวยไทย`;
  await buildSavedWorkout(page, {
    name,
    discipline: 'Muay Thai',
    work: '1:30',
    combinationNamesByRound: [['Keep Out', 'The Dutch Classic'], ['Keep Out']],
  });

  await restartApp(page);
  await openMyWorkouts(page);

  await expect(getVisibleText(page, name)).toBeVisible();
  await expect(getVisibleText(page, 'Muay Thai · Power · 4:10')).toBeVisible();
});

test('saving 0 rounds is blocked with an error on the field', async ({ page }) => {
  await openMyWorkouts(page);
  await pressButton(page, 'Build');

  await submitTiming(page, 'Rounds', '0');

  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(
    'Enter a number of rounds from 1 to 15',
  );
  await pressButton(page, 'Close');
  await expect(getButton(page, 'Rounds: 3')).toBeVisible();
});

test('the wheel scrolls in Pre-session, whose list contains it', async ({ page }) => {
  await pressButton(page, /^Straight Talk/);
  await pressButton(page, /^Work:/);
  await expect(getButton(page, 'Done')).toBeInViewport({ ratio: 1 });
  await page.getByRole('slider').hover();

  await page.mouse.wheel(0, 2 * WHEEL_ITEM_HEIGHT);

  await expect(page.getByLabel('Work value')).toHaveValue('2:10');
});

test('the wheel sets a timing field', async ({ page }) => {
  await openMyWorkouts(page);
  await pressButton(page, 'Build');
  await pressButton(page, /^Rounds:/);

  await page.getByRole('slider').getByText('4', { exact: true }).click();
  await expect(page.getByLabel('Rounds value')).toHaveValue('4');
  await pressButton(page, 'Save');

  await expect(page.getByLabel('Total: 11:10')).toBeVisible();
});

test('dragging reorders the combinations of a round', async ({ page }) => {
  await seedWorkouts(page, [buildWorkout([['boxing-one-two', 'boxing-double-jab']])]);
  await openMyWorkouts(page);
  await selectWorkoutAction(page, 'Test Workout', 'Edit');
  await expectHeading(page, 'Edit workout');
  await page.getByRole('heading', { name: 'Pace' }).scrollIntoViewIfNeeded();

  await getButton(page, 'Reorder The One-Two').hover();
  const startY = await getHandleY(page, 'Double Jab');
  await page.mouse.down();
  await page.waitForTimeout(DRAG_ACTIVATION_MS);
  await page.mouse.move(40, startY + 70, { steps: 10 });
  await expect.poll(() => getHandleY(page, 'Double Jab')).toBeLessThan(startY);
  await page.mouse.up();

  await expect(getButton(page, /^Reorder/).first()).toHaveAccessibleName('Reorder Double Jab');
});

test('deleting the only combination of a round disables Start', async ({ page }) => {
  const combination = buildCombination();
  await seedWorkouts(page, [buildWorkout([['boxing-one-two'], [combination.id]])], [combination]);

  await openTab(page, 'Library');
  await pressButton(page, /^Test Combination/);
  await pressButton(page, 'Delete combination');
  await pressButton(page, 'Delete');

  await openMyWorkouts(page);
  await expect(getButton(page, /^Test Workout/)).toContainText('Needs edits');
  await pressButton(page, /^Test Workout/);
  await expect(getButton(page, 'Start')).toBeDisabled();
});
