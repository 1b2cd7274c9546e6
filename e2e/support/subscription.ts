import type { Page } from '@playwright/test';
import { millisecondsInDay } from 'date-fns/constants';

import { expectHeading, openTab, pressButton, restartApp } from './app';

type BillingState = ReturnType<typeof roundcallDev.billing.state.getState>;

export async function setBillingState(page: Page, changes: Partial<BillingState>) {
  await page.evaluate((state) => roundcallDev.billing.state.setState(state), changes);
}

export async function openPaywall(page: Page) {
  await openTab(page, 'Me');
  await pressButton(page, 'Get Premium');
  await expectHeading(page, 'Roundcall Premium');
}

/** Subscribes on the Paywall, and ends on Me. */
export async function purchasePremium(page: Page) {
  await openPaywall(page);
  await pressButton(page, 'Subscribe');
  await expectHeading(page, 'Premium');
}

/** Moves the date by `dayCount`, which may be negative, and restarts with the store unreachable. */
export async function restartOffline(page: Page, dayCount: number) {
  await setBillingState(page, { isOffline: true });
  await page.evaluate(
    (deltaMs) => roundcallDev.clock.shiftDate(deltaMs),
    dayCount * millisecondsInDay,
  );
  await restartApp(page);
}
