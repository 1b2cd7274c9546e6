import { expect, test } from '@playwright/test';

import { openApp, openTab, pressButton } from '../support/app';

test('denied notification permission turns reminders off and links to settings', async ({
  page,
}) => {
  await openApp(page);
  await page.keyboard.press('F2');
  await page.getByRole('switch', { name: 'Notification permission' }).click();
  await pressButton(page, 'Close');
  await openTab(page, 'Me');
  await pressButton(page, /^Reminders/);
  const toggle = page.getByRole('switch', { name: 'Remind me to train' });

  await toggle.click();

  await expect(page.getByRole('link', { name: 'Open settings' })).toBeVisible();
  await expect(toggle).not.toBeChecked();
});
