import { expect } from '@playwright/test';

import { API_URL, createTestEmail, readLoginCode } from '../support/api-server';
import { expectHeading, pressButton } from '../support/app';
import { captureState, test } from '../support/screenshots';

for (const pageName of ['privacy', 'terms']) {
  test(`${pageName} page`, async ({ page }) => {
    await page.goto(`${API_URL}/${pageName}`);
    await captureState(page, `web-${pageName}`);

    await page.getByRole('navigation').scrollIntoViewIfNeeded();
    await captureState(page, `web-${pageName}-end`);
  });
}

test('account deletion page', async ({ page }) => {
  const email = createTestEmail();
  await page.goto(`${API_URL}/account/delete`);
  await captureState(page, 'web-deletion-email');

  await page.getByLabel('Email').fill(email);
  await pressButton(page, 'Email me a code');
  await page.getByLabel('6-digit code').fill('123');
  await pressButton(page, 'Delete my account');
  await expect(page.getByRole('alert')).toHaveText('Enter the 6 digits from the email.');
  await captureState(page, 'web-deletion-code-error');

  await page.getByLabel('6-digit code').fill(await readLoginCode(email));
  await pressButton(page, 'Delete my account');
  await expectHeading(page, 'Account deleted');
  await captureState(page, 'web-deletion-done');
});
