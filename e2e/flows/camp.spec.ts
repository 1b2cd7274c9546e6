import { expect, test } from '@playwright/test';

import {
  expectHeading,
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
} from '../support/app';
import { completeNextCampSession } from '../support/camp';
import { scrollToRound } from '../support/workouts';

test('completing camp session 1 unlocks session 2 and leaves session 3 locked', async ({
  page,
}) => {
  await openApp(page, { isPremium: true });
  await openTab(page, 'Camp');

  await completeNextCampSession(page);

  await expect(getButton(page, 'Session 1, Stance and Straights, completed')).toBeVisible();
  await expect(getButton(page, 'Session 2, Hooks and Hips, available')).toBeVisible();
  await expect(getButton(page, 'Session 3, Guard Up, locked')).toBeVisible();
});

test('a guest reads a camp session, and starting it opens the Paywall', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Camp');
  await pressButton(page, /^Session 1,/);
  await expect(getVisibleText(page, 'Find the jab')).toBeVisible();

  await pressButton(page, 'Start session');

  await expectHeading(page, 'Roundcall Premium');
});

test('a guest scrolls to the last round of a locked session', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Camp');
  await pressButton(page, 'Session 9, Fight Night, locked');

  await scrollToRound(page, 6);

  const lastRound = page.getByRole('group', { name: 'Round 6' });
  await expect(lastRound).toContainText('Close the show');
  await expect(lastRound).toContainText('Steal the Round');
});
