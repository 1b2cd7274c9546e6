import { CAMP_WORKOUTS } from '@features/camp/domain';
import { insertSessionRecord } from '@features/history/history-repository';
import { expect, type Page } from '@playwright/test';
import { buildCombination, buildSessionRecord } from '@tests/factories';

import { waitForToastDismissal } from '../support/app';
import {
  createPageExecutor,
  executeSql,
  expectHeading,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  restartApp,
} from '../support/app';
import { addStrikes, enterCombinationName, openLibrary } from '../support/library';
import { captureState, test } from '../support/screenshots';
import { seedWorkouts } from '../support/workouts';

/** Opens the app with a table that no query can read. */
async function openAppWithoutTable(page: Page, tableName: string) {
  await openApp(page);
  await executeSql(page, `ALTER TABLE ${tableName} RENAME TO unreadable`);
  await restartApp(page);
}

const QUERY_SCREENS = [
  { name: 'train', tableName: 'workouts', tab: 'Train' },
  { name: 'library', tableName: 'combinations', tab: 'Library' },
  { name: 'camp', tableName: 'sessions', tab: 'Camp' },
  { name: 'history', tableName: 'sessions', tab: 'Me', row: /^History/ },
];

for (const { name, tableName, tab, row } of QUERY_SCREENS) {
  test(`${name} while its query fails and loads`, async ({ page }) => {
    await openAppWithoutTable(page, tableName);
    await openTab(page, tab);
    if (row) await pressButton(page, row);
    await expectHeading(page, 'That didn’t load');
    await captureState(page, `${name}-error`);

    // A transaction that never ends blocks every later query.
    await page.evaluate(
      () => void roundcallDev.database.runTransaction(() => new Promise(() => {})),
    );
    await pressButton(page, 'Try again');
    await captureState(page, `${name}-loading`);
  });
}

test('Pre-session without the selected voice', async ({ page }) => {
  await openApp(page);
  await executeSql(page, `INSERT INTO settings VALUES ('voiceId', '"missing"')`);
  await restartApp(page);
  await pressButton(page, 'Start Starter Workout');
  await expect(getVisibleText(page, 'Using the default voice')).toBeVisible();
  await getVisibleText(page, 'Using the default voice').scrollIntoViewIfNeeded();
  await captureState(page, 'pre-session-voice-fallback');
});

test('Add to workout while its query fails', async ({ page }) => {
  await openApp(page, { isPremium: true });
  await executeSql(page, 'ALTER TABLE workouts RENAME TO unreadable');
  await restartApp(page);
  await openTab(page, 'Library');
  await pressButton(page, /^The One-Two Boxing/);
  await pressButton(page, 'Add to workout');
  await expectHeading(page, 'That didn’t load');
  await captureState(page, 'add-to-workout-error');
});

test('Pre-session for a locked camp session', async ({ page }) => {
  const workout = CAMP_WORKOUTS[2]!;
  await openApp(page, { isPremium: true });
  await insertSessionRecord(
    createPageExecutor(page),
    buildSessionRecord({ workoutId: workout.id, workoutName: workout.name }),
  );
  await openTab(page, 'Me');
  await pressButton(page, /^History/);
  await pressButton(page, new RegExp(workout.name));

  await pressButton(page, 'Do it again');

  await expect(getVisibleText(page, 'This session is locked')).toBeVisible();
  await captureState(page, 'pre-session-camp-locked');
});

test('a study that an update removed', async ({ page }) => {
  await openApp(page);
  await seedWorkouts(page, [], [buildCombination({ finishId: 'removed' })]);
  await openTab(page, 'Library');
  await pressButton(page, /^Test Combination/);

  await page.getByRole('link', { name: 'Open the finish study' }).click();

  await expectHeading(page, 'Study not available');
  await captureState(page, 'finish-removed');
});

test('Add to workout for a deleted combination', async ({ page }) => {
  await openLibrary(page, { isPremium: true });
  await pressButton(page, /^The One-Two Boxing/);
  await executeSql(page, `DELETE FROM combinations WHERE id = 'boxing-one-two'`);

  await pressButton(page, 'Add to workout');

  await expectHeading(page, 'Nothing to add');
  await captureState(page, 'add-to-workout-deleted');
});

test('the detail of a deleted combination', async ({ page }) => {
  await openLibrary(page, { isPremium: true });
  await executeSql(
    page,
    `CREATE TRIGGER delete_on_insert AFTER INSERT ON combinations
     BEGIN DELETE FROM combinations WHERE id = NEW.id; END`,
  );
  await pressButton(page, 'Create');
  await addStrikes(page, ['Jab', 'Cross']);
  await pressButton(page, 'Name and save');
  await enterCombinationName(page, 'My Opener');

  await pressButton(page, 'Save combination');

  await expectHeading(page, 'No longer here');
  await waitForToastDismissal(page, 'Combination saved');
  await captureState(page, 'combination-deleted');
});
