import { expect } from '@playwright/test';

import { waitForToastDismissal } from '../support/app';
import { expectHeading, getButton, pressButton, selectOption } from '../support/app';
import {
  addStrikes,
  enterCombinationName,
  getLibraryRows,
  openLibrary,
  searchLibrary,
  toggleOption,
} from '../support/library';
import { captureState, test } from '../support/screenshots';

const LONG_NAME = 'Wednesday Morning Championship Whirlwind';
const LONG_STRIKE_LABELS = [
  'Spinning backfist',
  'Lead roundhouse',
  'Question mark kick',
  'Superman punch',
  'Inside low kick',
  'Rear roundhouse',
  'Lead body hook',
  'Spinning back kick',
];

test('browsing the Library as a guest', async ({ page }) => {
  await openLibrary(page);
  await expect(getLibraryRows(page).first()).toBeVisible();
  await captureState(page, 'library');

  await searchLibrary(page, 'teep');
  await selectOption(page, 'Muay Thai');
  await expect(getLibraryRows(page).first()).toContainText(/teep/i);
  await captureState(page, 'library-search');

  await selectOption(page, 'Boxing');
  await expectHeading(page, 'No matches');
  await captureState(page, 'library-no-results');

  await pressButton(page, 'Show all');
  await toggleOption(page, 'Mine');
  await expectHeading(page, 'None of yours yet');
  await captureState(page, 'library-mine-empty');
});

test('combination detail', async ({ page }) => {
  await openLibrary(page);
  await searchLibrary(page, 'gyaku-zuki, mawashi-geri');
  await getLibraryRows(page)
    .filter({ hasText: /Reverse punch.*roundhouse/ })
    .first()
    .click();
  await expectHeading(page, 'Technique');
  await captureState(page, 'combination-karate');

  await getButton(page, 'Reverse punch').first().click();
  await expect(getButton(page, 'Replay the movement')).toBeInViewport({ ratio: 1 });
  await captureState(page, 'strike-sheet');

  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await searchLibrary(page, 'Hook hides');
  await getLibraryRows(page)
    .filter({ has: page.getByText('Finish', { exact: true }) })
    .first()
    .click();
  await expectHeading(page, 'Technique');
  await captureState(page, 'combination-finish');
});

test('building a combination', async ({ page }) => {
  await openLibrary(page, { isPremium: true });
  await pressButton(page, 'Create');
  await expectHeading(page, 'New combination');
  await captureState(page, 'builder-empty');

  await selectOption(page, 'Karate');
  await addStrikes(page, ['Reverse punch']);
  await pressButton(page, 'Name and save');
  await captureState(page, 'builder-too-short');

  await selectOption(page, 'Boxing');
  await expect(getButton(page, 'Cancel')).toBeInViewport({ ratio: 1 });
  await captureState(page, 'builder-switch-discipline');

  await pressButton(page, 'Switch and remove');
  await addStrikes(page, ['Lead hook', 'Cross', 'Lead hook']);
  await captureState(page, 'builder');
});

test('a combination with the longest name and strikes', async ({ page }) => {
  await openLibrary(page, { isPremium: true });
  await toggleOption(page, 'Mine');
  await pressButton(page, 'Create');
  await selectOption(page, 'Kickboxing');
  await addStrikes(page, [...LONG_STRIKE_LABELS, 'Axe kick']);
  await captureState(page, 'builder-full');

  await pressButton(page, 'Preview');
  await captureState(page, 'builder-preview');

  await pressButton(page, 'Name and save');
  await pressButton(page, 'Save combination');
  await captureState(page, 'builder-name-error');

  await enterCombinationName(page, LONG_NAME);
  await selectOption(page, 'Intermediate');
  await toggleOption(page, 'Conditioning');
  await pressButton(page, 'Save combination');
  await expectHeading(page, LONG_NAME);
  await waitForToastDismissal(page, 'Combination saved');
  await captureState(page, 'combination-long');

  await pressButton(page, 'Delete combination');
  await expect(getButton(page, 'Cancel')).toBeInViewport({ ratio: 1 });
  await captureState(page, 'combination-delete');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await captureState(page, 'library-mine');
});
