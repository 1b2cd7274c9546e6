import { expect } from '@playwright/test';
import { buildCombination, buildWorkout } from '@tests/factories';
import range from 'lodash/range';

import { getButton, openApp, openTab, pressButton, selectOption } from '../support/app';
import { getLibraryRows, searchLibrary } from '../support/library';
import { captureState, test } from '../support/screenshots';
import { openMyWorkouts, seedWorkouts, selectWorkoutAction } from '../support/workouts';

const WORKOUT_NAME = 'Tuesday Bag Work';

test('picking combinations for a round that is nearly full', async ({ page }) => {
  const combinations = range(1, 19).map((drillNumber) =>
    buildCombination({
      id: `drill-${drillNumber}`,
      name: `Drill ${drillNumber}`,
      discipline: 'muay_thai',
      strikes: drillNumber === 1 ? ['teep', 'rear_knee'] : ['jab', 'cross'],
    }),
  );
  const workout = buildWorkout([combinations.map(({ id }) => id)], {
    name: WORKOUT_NAME,
    discipline: 'muay_thai',
  });
  await openApp(page, { isPremium: true });
  await seedWorkouts(page, [workout], combinations);
  await openMyWorkouts(page);
  await selectWorkoutAction(page, WORKOUT_NAME, 'Edit');
  await pressButton(page, 'Add combinations');
  await searchLibrary(page, 'teep');
  const rows = page.getByRole('checkbox', { name: /teep/i, disabled: false });

  await rows.nth(0).click();
  await page.getByRole('searchbox').scrollIntoViewIfNeeded();
  await captureState(page, 'combination-picker');

  await rows.nth(1).click();
  await rows.nth(2).click();
  await captureState(page, 'combination-picker-limit');
});

test('changing a combination that a workout uses', async ({ page }) => {
  const combination = buildCombination({ name: 'My Opener' });
  await openApp(page, { isPremium: true });
  await seedWorkouts(
    page,
    [buildWorkout([[combination.id]], { name: WORKOUT_NAME })],
    [combination],
  );
  await openTab(page, 'Library');
  await getLibraryRows(page).first().click();

  await pressButton(page, 'Delete combination');
  await expect(getButton(page, 'Cancel')).toBeInViewport({ ratio: 1 });
  await captureState(page, 'combination-delete-used');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Edit');
  await selectOption(page, 'Kickboxing');
  await captureState(page, 'builder-edit');

  await pressButton(page, 'Name and save');
  await pressButton(page, 'Save combination');
  await expect(getButton(page, 'Cancel')).toBeInViewport({ ratio: 1 });
  await captureState(page, 'builder-incompatible');
});
