import { createAuthHeaders } from '@core/api/api-client';
import { expect, type Page, test } from '@playwright/test';
import noop from 'lodash/noop';

import {
  enterCode,
  exhaustCodeRequests,
  getWrongCode,
  openSignIn,
  requestCode,
  SIGN_IN_ROW_NAME,
  signIn,
  signOut,
  submitEmail,
} from '../support/account';
import { API_URL, createApiToken, createTestEmail } from '../support/api-server';
import {
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  restartApp,
} from '../support/app';
import { startSession } from '../support/session';

function readStoredToken(page: Page) {
  return page.evaluate(() => localStorage.getItem('dev.sessionToken')!);
}

async function getEntitlementStatus(token: string) {
  const response = await fetch(`${API_URL}/entitlement`, { headers: createAuthHeaders(token) });
  return response.status;
}

test.beforeEach(({ page }) => openApp(page));

test('a wrong code asks again, and the mailed code signs in across a restart', async ({ page }) => {
  const email = createTestEmail();
  await openSignIn(page);
  const code = await requestCode(page, email);

  await enterCode(page, getWrongCode(code));
  await expect(getVisibleText(page, /That code is wrong or has expired/)).toBeVisible();
  await enterCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(getButton(page, 'Sign out')).toBeVisible();

  await restartApp(page);
  await openTab(page, 'Me');
  await expect(getVisibleText(page, email)).toBeVisible();
});

test('signing out revokes the token', async ({ page }) => {
  await signIn(page, createTestEmail());
  const token = await readStoredToken(page);
  expect(await getEntitlementStatus(token)).toBe(200);

  await signOut(page);

  await expect.poll(() => getEntitlementStatus(token)).toBe(401);
});

test('deleting the account revokes the token and leaves a guest', async ({ page }) => {
  await signIn(page, createTestEmail());
  const token = await readStoredToken(page);

  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');

  await expect(getVisibleText(page, 'Account deleted')).toBeVisible();
  await expect(getButton(page, SIGN_IN_ROW_NAME)).toBeVisible();
  expect(await getEntitlementStatus(token)).toBe(401);
});

test('an account deleted from another device is signed out', async ({ page }) => {
  const email = createTestEmail();
  await signIn(page, email);

  await fetch(`${API_URL}/account`, {
    method: 'DELETE',
    headers: createAuthHeaders(await createApiToken(email)),
  });

  await expect(getVisibleText(page, 'You’ve been signed out')).toBeVisible();
  await expect(getButton(page, SIGN_IN_ROW_NAME)).toBeVisible();
});

test('a fourth code in a minute is refused with the time to wait', async ({ page }) => {
  const email = createTestEmail();
  await openSignIn(page);
  await exhaustCodeRequests(email);

  await submitEmail(page, email);

  await expect(getVisibleText(page, /^Try again in [01]:\d\d$/)).toBeVisible();
  await expect(getButton(page, 'Send code')).toBeDisabled();
});

test('sign-in times out when the server is slow', async ({ page }) => {
  await page.route('**/auth/request-code', noop);
  await openSignIn(page);

  await submitEmail(page, createTestEmail());

  await expect(getVisibleText(page, /took too long to answer/)).toBeVisible();
});

test('a guest can still train when the server is down', async ({ page }) => {
  await page.route('**/auth/request-code', (route) => route.abort('connectionrefused'));
  await openSignIn(page);

  await submitEmail(page, createTestEmail());
  await expect(getVisibleText(page, /Roundcall can’t be reached/)).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Train');
  await pressButton(page, 'Start Starter Workout');
  await startSession(page);

  await expect(getButton(page, 'Pause')).toBeVisible();
});
