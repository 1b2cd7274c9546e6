import { expect, type Page, test } from '@playwright/test';

import { getButton } from '../support/app';
import { getCountdown, seekSession, startSession } from '../support/session';
import { openSavedWorkout } from '../support/session-workout';

test.use({ viewport: { width: 320, height: 568 } });

async function measureTopEdges(page: Page) {
  const locators = [
    getCountdown(page),
    page.getByRole('list', { name: 'Current combination' }),
    page.getByText(/^Next · /),
    getButton(page, 'Pause'),
  ];
  return Promise.all(locators.map(async (locator) => (await locator.boundingBox())!.y));
}

test('eight long strikes fit the smallest screen without moving anything', async ({ page }) => {
  await openSavedWorkout(page, [['three', 'long']]);
  await startSession(page);
  const chips = page.getByRole('listitem');
  await seekSession(page, 10);
  await expect(chips).toHaveCount(3);
  const expectedTopEdges = await measureTopEdges(page);

  await seekSession(page, 26);
  await expect(chips).toHaveCount(8);

  const truncatedLabels = await chips
    .locator('div')
    .evaluateAll((labels) => labels.filter((label) => label.scrollWidth > label.clientWidth));
  expect(truncatedLabels).toHaveLength(0);
  expect(await measureTopEdges(page)).toEqual(expectedTopEdges);
});
