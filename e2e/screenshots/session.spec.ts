import { expect, type Page } from '@playwright/test';

import {
  executeSql,
  expectHeading,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  selectOption,
} from '../support/app';
import { captureState, test } from '../support/screenshots';
import {
  abandonSession,
  completeSession,
  pressSessionControl,
  seekSession,
  startSession,
} from '../support/session';
import { COMBINATION_IDS, openSavedWorkout } from '../support/session-workout';

async function openStarter(page: Page) {
  await openApp(page);
  await pressButton(page, 'Start Starter Workout');
  await expect(getVisibleText(page, 'Volume check')).toBeVisible();
}

test('the Starter Workout', async ({ page }) => {
  await openStarter(page);
  await captureState(page, 'pre-session');
  await selectOption(page, '60 s');
  await page.getByRole('group', { name: 'Round 2' }).scrollIntoViewIfNeeded();
  await captureState(page, 'pre-session-rounds');

  await startSession(page);
  await captureState(page, 'session-ready');
  await seekSession(page, 62);
  await captureState(page, 'session-work-starter');
  await completeSession(page);
  await captureState(page, 'summary-completed');
});

test('long combinations and a finish', async ({ page }) => {
  await openSavedWorkout(page, [['four', 'three'], ['finish'], COMBINATION_IDS]);
  await captureState(page, 'pre-session-saved');

  await pressButton(page, /^Work:/);
  await expect(page.getByRole('slider').getByText('1:00')).toBeInViewport();
  await captureState(page, 'pre-session-timing');
  await pressButton(page, 'Close');
  await startSession(page);

  await seekSession(page, 13);
  await captureState(page, 'session-work');
  await seekSession(page, 103);
  await captureState(page, 'session-work-finish');
  await seekSession(page, 161);
  await captureState(page, 'session-rest');
  await seekSession(page, 195);
  await captureState(page, 'session-work-long');
});

test('a southpaw with callouts by number', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Me');
  await selectOption(page, 'Numbers');
  await selectOption(page, 'Southpaw');
  await openTab(page, 'Train');
  await pressButton(page, 'Start Starter Workout');

  await startSession(page);
  await seekSession(page, 312);
  await captureState(page, 'session-work-numbers');
});

test('pauses and an early end', async ({ page }) => {
  await openStarter(page);
  await startSession(page);
  await seekSession(page, 185);
  await pressSessionControl(page, 'Pause');
  await captureState(page, 'session-paused');

  await pressSessionControl(page, 'Resume');
  await seekSession(page, 190);
  await page.evaluate(() => roundcallDev.audio.raiseInterruption());
  await expect(getVisibleText(page, 'Another sound interrupted us')).toBeVisible();
  await captureState(page, 'session-interrupted');

  await page.reload();
  await expect(getVisibleText(page, 'Roundcall closed mid-workout')).toBeVisible();
  await captureState(page, 'session-recovered');

  await pressButton(page, 'End');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureState(page, 'session-end-confirmation');
  await pressButton(page, 'End workout');
  await expectHeading(page, 'Session ended');
  await captureState(page, 'summary-abandoned');
});

test('audio and storage failures', async ({ page }) => {
  await openStarter(page);
  await page.evaluate(() => roundcallDev.audio.state.setState({ isFailing: true }));
  await pressSessionControl(page, 'Start');
  await captureState(page, 'session-audio-error');

  await page.evaluate(() => (roundcallDev.fileStore.availableBytes = 0));
  await pressSessionControl(page, 'Resume');
  await captureState(page, 'session-storage-full');

  await pressButton(page, 'Train without sound');
  await captureState(page, 'session-without-sound');

  await executeSql(page, 'PRAGMA query_only = ON');
  await pressButton(page, 'End');
  await pressButton(page, 'End workout');
  await expect(getVisibleText(page, 'Try again')).toBeVisible();
  await captureState(page, 'session-save-failed');
});

test('a slow player', async ({ page }) => {
  await openStarter(page);
  await page.evaluate(() => roundcallDev.audio.state.setState({ latencyMs: 60_000 }));
  await pressButton(page, 'Start');
  await expect(getVisibleText(page, 'Preparing your trainer…')).toBeVisible();
  await captureState(page, 'session-preparing');
});

test('an end before the first bell', async ({ page }) => {
  await openStarter(page);
  await selectOption(page, '60 s');
  await startSession(page);
  await abandonSession(page);
  await captureState(page, 'summary-before-first-bell');
});

test('a workout that needs edits', async ({ page }) => {
  await openSavedWorkout(page, [['four'], []]);
  await captureState(page, 'pre-session-needs-edits');
});

test('a deleted workout', async ({ page }) => {
  await openApp(page);
  await expect(page.getByRole('button', { name: 'Start Starter Workout' })).toBeVisible();
  await executeSql(page, 'DELETE FROM workouts');
  await pressButton(page, 'Start Starter Workout');
  await expectHeading(page, 'This workout is gone');
  await captureState(page, 'pre-session-deleted');
});
