import type { Page } from '@playwright/test';

import { expectHeading, openApp, openTab, pressButton } from './app';

export async function openLibrary(page: Page, { isPremium = false } = {}) {
  await openApp(page, { isPremium });
  await openTab(page, 'Library');
  await expectHeading(page, 'Library');
}

export async function searchLibrary(page: Page, query: string) {
  await page.getByRole('searchbox', { name: 'Search combinations' }).fill(query);
}

export function getLibraryRows(page: Page) {
  return page.getByRole('button', { name: /· (Beginner|Intermediate|Advanced)/ });
}

export async function toggleOption(page: Page, name: string) {
  await page.getByRole('checkbox', { name, exact: true }).click();
}

export async function addStrikes(page: Page, labels: string[]) {
  for (const label of labels) await pressButton(page, `Add ${label}`);
}

export async function enterCombinationName(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
}

/** Saves the builder's sequence, which opens the combination's detail. */
export async function saveCombination(page: Page, name: string) {
  await pressButton(page, 'Name and save');
  await enterCombinationName(page, name);
  await pressButton(page, 'Save combination');
  await expectHeading(page, name);
}
