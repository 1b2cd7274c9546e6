import { BUNDLED_COMBINATIONS } from '@features/combinations/domain';
import { FINISH_ADAPTATIONS } from '@features/finishes/domain';
import { expect, type Page, test } from '@playwright/test';

import {
  getButton,
  getVisibleText,
  openTab,
  pressButton,
  restartApp,
  selectOption,
} from '../support/app';
import {
  addStrikes,
  getLibraryRows,
  openLibrary,
  saveCombination,
  searchLibrary,
  toggleOption,
} from '../support/library';

const LONG_PRESS_DURATION_MS = 700;

function getSequenceChip(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

async function dragSequenceChip(page: Page, sourceName: string, targetName: string) {
  await getSequenceChip(page, sourceName).hover();
  const targetBox = (await getSequenceChip(page, targetName).boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_DURATION_MS);
  await page.mouse.move(targetBox.x, targetBox.y + targetBox.height / 2, { steps: 20 });
  await page.mouse.up();
}

test('searching "teep" in Muay Thai lists only combinations with a teep', async ({ page }) => {
  const expectedCount = [...BUNDLED_COMBINATIONS, ...FINISH_ADAPTATIONS].filter(
    ({ discipline, strikes }) =>
      discipline === 'muay_thai' && strikes.some((code) => code.endsWith('teep')),
  ).length;
  await openLibrary(page);

  await searchLibrary(page, 'teep');
  await selectOption(page, 'Muay Thai');

  // The list is virtualized, so only its count covers the rows that are not mounted.
  await expect(getVisibleText(page, `${expectedCount} combinations`)).toBeVisible();
  const rows = getLibraryRows(page);
  await expect(rows.first()).toBeVisible();
  await expect(rows.filter({ hasNotText: 'Muay Thai' })).toHaveCount(0);
  await expect(rows.filter({ hasNot: page.getByText(/^(Teep|Rear teep)$/) })).toHaveCount(0);
});

test('a combination with one strike is refused', async ({ page }) => {
  await openLibrary(page, { isPremium: true });
  await pressButton(page, 'Create');

  await addStrikes(page, ['Jab']);
  await pressButton(page, 'Name and save');

  await expect(getVisibleText(page, 'A combination needs 2–8 strikes')).toBeInViewport();
  await expect(getButton(page, 'Save combination')).toBeHidden();
});

test('a combination keeps its dragged order after a restart', async ({ page }) => {
  await openLibrary(page, { isPremium: true });
  await pressButton(page, 'Create');
  await addStrikes(page, ['Jab', 'Cross', 'Slip']);

  await dragSequenceChip(page, 'Strike 3: Slip', 'Strike 1: Jab');
  await expect(getSequenceChip(page, 'Strike 1: Slip')).toBeVisible();
  await saveCombination(page, 'Ali’s "100%" 🥊');
  await restartApp(page);
  await openTab(page, 'Library');
  await toggleOption(page, 'Mine');

  await expect(getLibraryRows(page)).toHaveText([/Ali’s "100%" 🥊.*Slip.*Jab.*Cross/]);
});
