import type { SqlExecutor } from '@core/database';
import { expect, type Page } from '@playwright/test';

import { API_PORT } from './api-server';

/** Longer than a double tap, so that the next press counts. */
export const TAP_INTERVAL_MS = 450;

/** Opens a fresh install, on the safety notice. */
export async function launchApp(page: Page) {
  await page.goto(`/?apiPort=${API_PORT}`);
  await page.waitForFunction(() => 'roundcallDev' in globalThis);
}

/** Opens a fresh install and accepts the safety notice. */
export async function openApp(page: Page, { isPremium = false } = {}) {
  await launchApp(page);
  await pressButton(page, 'I understand');
  await expect(getButton(page, /^Generate/)).toBeVisible();
  if (!isPremium) return;
  await page.evaluate(() => roundcallDev.billing.grantPremium());
  await expect(page.getByRole('img', { name: 'Premium' })).toHaveCount(0);
}

export async function restartApp(page: Page) {
  await page.reload();
  await expect(page.getByText('Train', { exact: true }).first()).toBeVisible();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Ignores the screens that the navigator keeps mounted under the current one. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function selectOption(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function expectHeading(page: Page, name: string | RegExp) {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

/** Opens the app as a subscriber in their third month. */
export async function openAppWithSampleData(page: Page) {
  await openApp(page, { isPremium: true });
  await page.evaluate(() => roundcallDev.loadSampleData());
  await restartApp(page);
}

export async function executeSql(page: Page, sql: string) {
  await page.evaluate((statement) => roundcallDev.database.execAsync(statement), sql);
}

/** Lets a repository's write functions run against the database in `page`. */
export function createPageExecutor(page: Page) {
  return {
    runAsync: (...query) =>
      page.evaluate((query) => roundcallDev.database.runAsync(...query), query),
  } as SqlExecutor;
}

export async function scrollToHeading(page: Page, name: string) {
  await page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

export async function waitForToastDismissal(page: Page, title: string) {
  await expect(getVisibleText(page, title)).toBeVisible();
  await expect(getVisibleText(page, title)).toBeHidden();
}
