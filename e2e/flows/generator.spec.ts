import { expect, test } from '@playwright/test';

import { expectHeading, openApp, pressButton } from '../support/app';
import { setTiming } from '../support/workouts';

test('Generate opens the Paywall for a guest', async ({ page }) => {
  await openApp(page);

  await pressButton(page, /^Generate/);

  await expectHeading(page, 'Roundcall Premium');
});

test('3 rounds of 120 s with 60 s of rest preview as 8:10', async ({ page }) => {
  await openApp(page, { isPremium: true });
  await pressButton(page, /^Generate/);
  await setTiming(page, 'Rounds', '3');
  await setTiming(page, 'Work', '120');
  await setTiming(page, 'Rest', '60');

  await pressButton(page, 'Generate');

  await expect(page.getByRole('heading', { name: /^Round \d+$/ })).toHaveCount(3);
  await expect(page.getByRole('group', { name: 'Total: 8:10' })).toBeVisible();
});
