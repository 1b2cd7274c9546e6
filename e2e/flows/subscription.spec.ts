import { createApiClient, createAuthHeaders, readResponse } from '@core/api/api-client';
import { expect, test } from '@playwright/test';

import { signIn, signOut } from '../support/account';
import { API_URL, createApiToken, createTestEmail } from '../support/api-server';
import {
  expectHeading,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  restartApp,
} from '../support/app';
import { completeSession, getCountdown, startSession } from '../support/session';
import { purchasePremium, restartOffline } from '../support/subscription';

const PREMIUM_WORKOUT_NAME = /^Straight Talk/;

for (const [description, dayCount] of [
  ['on day 3', 3],
  ['at the end of day 7', 6.99],
] as const) {
  test(`a cached subscriber starts a Premium workout offline ${description}`, async ({ page }) => {
    await openApp(page);
    await purchasePremium(page);

    await restartOffline(page, dayCount);
    await pressButton(page, PREMIUM_WORKOUT_NAME);
    await startSession(page);

    await expect(getCountdown(page)).toBeVisible();
  });
}

for (const [description, dayCount] of [
  ['on day 8', 8],
  ['with the clock set back two days', -2],
] as const) {
  test(`Premium locks offline ${description}`, async ({ page }) => {
    await openApp(page);
    await purchasePremium(page);

    await restartOffline(page, dayCount);
    await pressButton(page, PREMIUM_WORKOUT_NAME);

    await expect(getVisibleText(page, 'Go online to confirm Premium')).toBeVisible();
  });
}

test('a session outlasts a lapse, and the next one opens the Paywall', async ({ page }) => {
  await openApp(page);
  await purchasePremium(page);
  await openTab(page, 'Train');
  await pressButton(page, PREMIUM_WORKOUT_NAME);
  await startSession(page);

  await page.evaluate(() => roundcallDev.billing.expirePremium());
  await completeSession(page);
  await restartApp(page);
  await pressButton(page, PREMIUM_WORKOUT_NAME);

  await expectHeading(page, 'Roundcall Premium');
});

test('Premium follows the account to a new phone, until it signs out', async ({
  page,
  browser,
}) => {
  const email = createTestEmail();
  await openApp(page);
  await purchasePremium(page);
  await signIn(page, email);

  const newPhone = await browser.newPage();
  await openApp(newPhone);
  await signIn(newPhone, email);
  await expectHeading(newPhone, 'Premium');

  await signOut(newPhone);
  await expectHeading(newPhone, 'Free plan');
  await newPhone.close();
});

test('a purchase and its refund reach a running app without a restart', async ({ page }) => {
  const email = createTestEmail();
  const headers = createAuthHeaders(await createApiToken(email));
  function submitPurchase(expiresAt: string) {
    const proof = JSON.stringify({ purchaseId: email, expiresAt });
    const body = { store: 'play_store', proof } as const;
    return readResponse(createApiClient(API_URL).POST('/purchases', { headers, body }));
  }
  await openApp(page);
  await signIn(page, email);

  await submitPurchase('2999-01-01T00:00:00Z');
  await expectHeading(page, 'Premium');

  await submitPurchase('2000-01-01T00:00:00Z');
  await expectHeading(page, 'Free plan');
});
