import { createAuthHeaders } from '@core/api/api-client';
import { expect, test } from '@playwright/test';

import { API_URL, createApiToken, createTestEmail, readLoginCode } from '../support/api-server';
import { expectHeading, pressButton } from '../support/app';

test('the web page deletes an account by emailed code', async ({ page, request }) => {
  const email = createTestEmail();
  const headers = createAuthHeaders(await createApiToken(email));

  await page.goto(`${API_URL}/account/delete`);
  await page.getByLabel('Email').fill(email);
  await pressButton(page, 'Email me a code');
  await expectHeading(page, 'Enter your code');
  await page.getByLabel('6-digit code').fill(await readLoginCode(email));
  await pressButton(page, 'Delete my account');

  await expectHeading(page, 'Account deleted');
  expect((await request.get(`${API_URL}/entitlement`, { headers })).status()).toBe(401);
});
