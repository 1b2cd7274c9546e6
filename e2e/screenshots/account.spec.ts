import { expect } from '@playwright/test';
import noop from 'lodash/noop';

import {
  enterCode,
  exhaustCodeRequests,
  getWrongCode,
  openSignIn,
  requestCode,
  signIn,
  submitEmail,
} from '../support/account';
import { createTestEmail } from '../support/api-server';
import { getButton, getVisibleText, openApp, pressButton } from '../support/app';
import { captureState, test } from '../support/screenshots';

const createLongEmail = () => `southpaw.sam.${createTestEmail()}`;

test.beforeEach(({ page }) => openApp(page));

test('sign-in email', async ({ page }) => {
  await openSignIn(page);
  await captureState(page, 'account-email');

  await submitEmail(page, 'sam@example');
  await captureState(page, 'account-email-invalid');

  const email = createTestEmail();
  await exhaustCodeRequests(email);
  await submitEmail(page, email);
  await expect(getVisibleText(page, /^Try again in/)).toBeVisible();
  await captureState(page, 'account-email-rate-limited');

  await page.route('**/auth/request-code', noop);
  await submitEmail(page, createLongEmail());
  await captureState(page, 'account-email-sending');
  await expect(getVisibleText(page, /took too long/)).toBeVisible();
  await captureState(page, 'account-email-timeout');
});

test('sign-in code', async ({ page }) => {
  await openSignIn(page);
  const code = await requestCode(page, createLongEmail());
  await enterCode(page, '482');
  await captureState(page, 'account-code');

  await enterCode(page, getWrongCode(code));
  await expect(getVisibleText(page, /That code is wrong/)).toBeVisible();
  await captureState(page, 'account-code-wrong');

  await page.route('**/auth/verify', (route) => route.abort());
  await enterCode(page, code);
  await captureState(page, 'account-code-offline');

  await getButton(page, 'Resend code').click({ timeout: 40_000 });
  await expect(getVisibleText(page, 'New code sent')).toBeVisible();
  await captureState(page, 'account-code-resent');
});

test('signed-in account', async ({ page }) => {
  await signIn(page, createLongEmail());
  await getButton(page, 'Sign out').evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await captureState(page, 'account-signed-in');

  await pressButton(page, 'Sign out');
  await captureState(page, 'account-sign-out');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Delete account');
  await captureState(page, 'account-delete');

  await page.route('**/account', noop);
  await pressButton(page, 'Delete my account');
  await captureState(page, 'account-deleting');

  await expect(getVisibleText(page, 'Couldn’t delete your account')).toBeVisible();
  await captureState(page, 'account-delete-failed');

  await page.unroute('**/account');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await expect(getVisibleText(page, 'Account deleted')).toBeVisible();
  await captureState(page, 'account-deleted');
});
