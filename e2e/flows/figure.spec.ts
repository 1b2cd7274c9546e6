import { expect, type Page, test } from '@playwright/test';

import { getButton, pressButton } from '../support/app';
import { getLibraryRows, openLibrary, searchLibrary } from '../support/library';

const RECORDING_DURATION_MS = 1500;

/** Repeats the jab and returns how many different shapes the figure took. */
async function countReplayFrames(page: Page) {
  await openLibrary(page);
  await searchLibrary(page, '1-2');
  await getLibraryRows(page).first().click();
  await pressButton(page, 'Jab');
  const figureButton = getButton(page, 'Replay the movement');
  await figureButton.hover();

  const frames = await figureButton.evaluateHandle((button) => {
    const figure = button.querySelector('svg')!;
    const markups = new Set([figure.innerHTML]);
    const observer = new MutationObserver(() => markups.add(figure.innerHTML));
    observer.observe(figure, { subtree: true, attributeFilter: ['d'] });
    return markups;
  });
  await figureButton.click();
  await page.waitForTimeout(RECORDING_DURATION_MS);
  return frames.evaluate((markups) => markups.size);
}

test('the figure moves again for a repeated strike', async ({ page }) => {
  expect(await countReplayFrames(page)).toBeGreaterThan(1);
});

test('the figure stays still with Reduce Motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });

  expect(await countReplayFrames(page)).toBe(1);
});
