import { expect, type Page } from '@playwright/test';

import {
  expectHeading,
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
} from '../support/app';
import { captureState, test } from '../support/screenshots';
import {
  openPaywall,
  purchasePremium,
  restartOffline,
  setBillingState,
} from '../support/subscription';

const FIGURE_ANIMATION_MS = 2000;
const STALLED_LATENCY_MS = 600_000;

async function captureWithText(page: Page, name: string, text: string | RegExp) {
  await expect(getVisibleText(page, text)).toBeVisible();
  await captureState(page, name);
}

async function captureSection(page: Page, name: string) {
  await getButton(page, 'Manage subscription').evaluate((row) =>
    row.scrollIntoView({ block: 'center' }),
  );
  await captureState(page, name);
}

test('Paywall outcomes', async ({ page }) => {
  await openApp(page);
  await openPaywall(page);
  await page.waitForTimeout(FIGURE_ANIMATION_MS);
  await captureState(page, 'paywall');

  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await captureState(page, 'paywall-monthly');

  await pressButton(page, 'Restore');
  await captureWithText(page, 'paywall-nothing-to-restore', 'Nothing to restore');

  for (const [outcome, text] of [
    ['cancel', 'Purchase cancelled'],
    ['failure', 'Purchase failed'],
    ['pending', 'Purchase pending'],
  ] as const) {
    await setBillingState(page, { outcome });
    await pressButton(page, 'Subscribe');
    await captureWithText(page, `paywall-${outcome}`, text);
  }

  await page.evaluate(() => roundcallDev.billing.grantPremium());
  await captureWithText(page, 'paywall-subscribed', 'You have Premium');
});

test('Paywall with a slow or unreachable store', async ({ page }) => {
  await openApp(page);
  await setBillingState(page, { isOffline: true });
  await openPaywall(page);
  await captureWithText(page, 'paywall-store-unreachable', 'Can’t reach the store');

  await setBillingState(page, { isOffline: false });
  await pressButton(page, 'Try again');
  await expect(getButton(page, 'Subscribe')).toBeEnabled();
  await setBillingState(page, { latencyMs: STALLED_LATENCY_MS });
  await pressButton(page, 'Subscribe');
  await captureWithText(page, 'paywall-purchasing', 'Waiting for the store…');

  await pressButton(page, 'Close');
  await openPaywall(page);
  await captureWithText(page, 'paywall-loading', /^Getting prices/);
});

test('subscription status on Me', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Me');
  await captureSection(page, 'subscription-free');

  await purchasePremium(page);
  await captureSection(page, 'subscription-active');

  await restartOffline(page, 8);
  await openTab(page, 'Me');
  await captureSection(page, 'subscription-unconfirmed');

  await pressButton(page, 'Check now');
  await captureWithText(page, 'paywall-unconfirmed', 'Go online to confirm Premium');

  await pressButton(page, 'Close');
  await setBillingState(page, { latencyMs: STALLED_LATENCY_MS });
  await pressButton(page, 'Restore purchases');
  await captureSection(page, 'subscription-restoring');
});

test('recovery from a render error', async ({ page }) => {
  await openApp(page);
  await page.evaluate(async () => {
    const [plan] = await roundcallDev.billing.getPlans();
    // The plan picker cannot render a plan without its phases.
    Object.assign(plan!, { introPhases: null });
  });
  await pressButton(page, /^Generate/);
  await expectHeading(page, 'Roundcall took a hit');
  await captureState(page, 'crash-recovery');
});
