import { BUNDLED_COMBINATIONS } from '@features/combinations/domain';
import { findFinish } from '@features/finishes/domain';
import { expect } from '@playwright/test';
import { buildCombination, buildWorkout } from '@tests/factories';
import times from 'lodash/times';

import {
  executeSql,
  expectHeading,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  scrollToHeading,
} from '../support/app';
import { openStudy, toggleRound } from '../support/finishes';
import { captureState, test } from '../support/screenshots';
import { seekSession, startSession } from '../support/session';
import { seedWorkouts } from '../support/workouts';

const FINISH = findFinish('panpayak-michael-2022')!;
const LONGEST_FINISH = findFinish('allazov-superbon-2023')!;
const MUAY_THAI_IDS = BUNDLED_COMBINATIONS.filter(
  ({ discipline }) => discipline === 'muay_thai',
).map(({ id }) => id);

const BAG_WORKOUT = buildWorkout(
  [
    MUAY_THAI_IDS.slice(0, 3),
    [FINISH.adaptation.id],
    MUAY_THAI_IDS.slice(3, 6),
    MUAY_THAI_IDS.slice(6, 9),
    MUAY_THAI_IDS.slice(9, 12),
  ],
  { name: 'Tuesday Bag Work', discipline: 'muay_thai', workSec: 180, restSec: 60, updatedAt: 2 },
);
const LONGEST_WORKOUT = buildWorkout(
  [19, 0, 20, ...times(12, () => 3)].map((count) => MUAY_THAI_IDS.slice(0, count)),
  {
    id: 'longest-workout',
    name: 'Wednesday Morning Championship Rounds XV',
    discipline: 'muay_thai',
    workSec: 30,
  },
);
const REST_START_SEC = 40;
const ROUND_2_START_SEC = 70;

test('finish studies for a guest', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Finishes');
  await captureState(page, 'finishes');

  await openStudy(page, LONGEST_FINISH);
  await captureState(page, 'finish-locked');
  await scrollToHeading(page, 'Why it works');
  await captureState(page, 'finish-coaching');
  await scrollToHeading(page, 'In your workouts');
  await captureState(page, 'finish-source');
});

test('importing into a saved workout', async ({ page }) => {
  await openApp(page, { isPremium: true });
  await seedWorkouts(page, [BAG_WORKOUT, LONGEST_WORKOUT]);
  await openStudy(page, FINISH);
  await captureState(page, 'finish');

  await pressButton(page, 'Import to workout');
  await toggleRound(page, 4);
  await toggleRound(page, 5);
  await captureState(page, 'import');

  await pressButton(page, 'Add to 2 rounds');
  await expectHeading(page, 'Added to your workout');
  await captureState(page, 'import-done');

  await pressButton(page, 'Undo');
  await expect(getVisibleText(page, 'Undone')).toBeVisible();
  await captureState(page, 'import-undone');

  await pressButton(page, 'Close');
  await scrollToHeading(page, 'In your workouts');
  await captureState(page, 'finish-workouts');
  await pressButton(page, 'Back');
  await captureState(page, 'finishes-imported');
});

test('importing into a crowded round, then training it', async ({ page }) => {
  await openApp(page, { isPremium: true });
  await seedWorkouts(page, [LONGEST_WORKOUT]);
  await openStudy(page, LONGEST_FINISH);
  await pressButton(page, 'Import to workout');
  await toggleRound(page, 1);
  await toggleRound(page, 2);
  await captureState(page, 'import-limits');

  await pressButton(page, 'Add to 2 rounds');
  await pressButton(page, 'Open workout');
  await scrollToHeading(page, 'Round by round');
  await captureState(page, 'imported-pre-session');

  await startSession(page);
  await seekSession(page, REST_START_SEC);
  await captureState(page, 'imported-rest');
  await seekSession(page, ROUND_2_START_SEC);
  await captureState(page, 'imported-work');
});

test('importing without a compatible workout', async ({ page }) => {
  await openApp(page, { isPremium: true });
  await seedWorkouts(page, [buildWorkout([['boxing-one-two']])]);
  await openStudy(page, LONGEST_FINISH);
  await pressButton(page, 'Import to workout');
  await expect(getVisibleText(page, 'None of your workouts fit')).toBeVisible();
  await captureState(page, 'import-incompatible');

  await page.getByRole('radio').nth(1).click();
  await captureState(page, 'import-structured');
  await toggleRound(page, 1);

  await executeSql(page, 'PRAGMA query_only = ON');
  await pressButton(page, 'Copy and add to 1 round');
  await expect(getVisibleText(page, 'That didn’t save')).toBeVisible();
  await captureState(page, 'import-error');
});

test('adding a combination with no saved workouts', async ({ page }) => {
  const combination = buildCombination({
    name: 'Whirlwind Roundhouse Marathon Until Dawn',
    discipline: 'kickboxing',
    level: 'advanced',
    strikes: times(4, () => ['question_mark_kick', 'spinning_back_kick']).flat(),
  });
  await openApp(page, { isPremium: true });
  await seedWorkouts(page, [], [combination]);
  await openTab(page, 'Library');
  await pressButton(page, new RegExp(combination.name));
  await pressButton(page, 'Add to workout');
  await expect(getVisibleText(page, 'No saved workouts yet')).toBeVisible();
  await captureState(page, 'add-to-workout-empty');

  await pressButton(page, 'Create workout');
  await expectHeading(page, 'Saved to My Workouts');
  await captureState(page, 'add-to-workout-created');
});
