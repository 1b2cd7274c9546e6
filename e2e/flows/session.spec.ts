import { expect, test } from '@playwright/test';

import {
  executeSql,
  expectHeading,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  restartApp,
} from '../support/app';
import {
  abandonSession,
  completeSession,
  getCountdown,
  pressSessionControl,
  seekSession,
  startSession,
} from '../support/session';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Start Starter Workout');
  await startSession(page);
});

test('a first workout is called strike by strike, and its record survives a restart', async ({
  page,
}) => {
  await seekSession(page, 11);
  await page.waitForFunction(() => document.querySelector('[aria-label="Jab, active"]'));
  await completeSession(page);
  await expect(page.getByRole('group', { name: 'Rounds: 3/3' })).toBeVisible();

  await restartApp(page);
  await openTab(page, 'Me');
  await pressButton(page, /^History/);

  await expect(getVisibleText(page, '3/3 rounds · 7:10')).toBeVisible();
});

test('a guest who starts the Starter Workout again gets the Paywall', async ({ page }) => {
  await completeSession(page);
  await expect(getVisibleText(page, 'Starter Workout')).toBeVisible();
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');

  await pressButton(page, /^Starter Workout/);

  await expectHeading(page, 'Roundcall Premium');
});

test('the countdown continues from the same second after a 20 s pause', async ({ page }) => {
  await seekSession(page, 35);
  await pressSessionControl(page, 'Pause');
  const pausedCountdown = await getCountdown(page).innerText();

  await page.waitForTimeout(20_000);
  // Read in the page, so that a slow test runner cannot let the next second start.
  const resumedCountdown = page.waitForFunction(
    () =>
      roundcallDev.audio.getStatus()!.isPlaying &&
      document.querySelector('[role="timer"]')!.textContent,
  );
  await pressButton(page, 'Resume');

  expect(await (await resumedCountdown).jsonValue()).toBe(pausedCountdown);
  await expect(getCountdown(page)).not.toHaveText(pausedCountdown);
});

test('ending after one of three rounds shows 1/3, abandoned, in history', async ({ page }) => {
  await seekSession(page, 170);

  await abandonSession(page);
  await pressButton(page, 'Done');

  await expect(getVisibleText(page, /^1\/3 rounds/)).toBeVisible();
  await expect(getVisibleText(page, 'Abandoned')).toBeVisible();
});

test('a session that was killed resumes with audio in the same round', async ({ page }) => {
  await seekSession(page, 200);
  await expectHeading(page, 'Round 2/3');
  await executeSql(page, 'SELECT 1 -- drains the write queue');

  await page.reload();
  await expect(getVisibleText(page, 'Roundcall closed mid-workout')).toBeVisible();
  await pressSessionControl(page, 'Resume');

  await expect(getVisibleText(page, 'Work')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => roundcallDev.audio.getStatus()?.positionMs))
    .toBeGreaterThan(200_000);
});
