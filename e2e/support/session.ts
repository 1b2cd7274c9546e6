import { expect, type Page } from '@playwright/test';

import { TAP_INTERVAL_MS } from './app';
import { expectHeading, pressButton } from './app';

export function getCountdown(page: Page) {
  return page.getByRole('timer');
}

/** Presses Start, Pause or Resume. */
export async function pressSessionControl(page: Page, name: string) {
  await pressButton(page, name);
  await expect(getCountdown(page)).toBeVisible();
  await page.waitForTimeout(TAP_INTERVAL_MS);
}

/** Starts the workout that Pre-session shows, and waits until its audio plays. */
export async function startSession(page: Page) {
  await pressSessionControl(page, 'Start');
  await page.waitForFunction(() => (roundcallDev.audio.getStatus()?.positionMs ?? 0) > 100);
}

/** Moves the playing track forward to `positionSec`. */
export async function seekSession(page: Page, positionSec: number) {
  await page.evaluate(
    (positionMs) =>
      roundcallDev.audio.seekForward(positionMs - roundcallDev.audio.getStatus()!.positionMs),
    positionSec * 1000,
  );
}

export async function completeSession(page: Page) {
  await seekSession(page, 24 * 3600);
  await expectHeading(page, 'Workout complete');
}

export async function abandonSession(page: Page) {
  await pressButton(page, 'End');
  await pressButton(page, 'End workout');
  await expectHeading(page, 'Session ended');
}
