import { expect, type Page } from '@playwright/test';

import {
  executeSql,
  expectHeading,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  restartApp,
} from '../support/app';
import { captureState, test } from '../support/screenshots';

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
