import { expect } from '@playwright/test';

import {
  executeSql,
  expectHeading,
  getVisibleText,
  openApp,
  pressButton,
  restartApp,
  selectOption,
} from '../support/app';
import { captureState, test } from '../support/screenshots';
import { setTiming } from '../support/workouts';

test('generator and preview', async ({ page }) => {
  await openApp(page, { isPremium: true });
  await pressButton(page, /^Generate/);
  await selectOption(page, 'Muay Thai');
  await selectOption(page, 'Intermediate');
  await captureState(page, 'generator');
  await pressButton(page, 'Generate');
  await expectHeading(page, 'Muay Thai Power');
  await captureState(page, 'generator-preview');
  await pressButton(page, 'Save');
  await captureState(page, 'generator-save');
  await pressButton(page, 'Save workout');
  await expect(getVisibleText(page, 'Saved')).toBeVisible();
  await captureState(page, 'generator-saved');
});

test('longest generated workout', async ({ page }) => {
  await openApp(page, { isPremium: true });
  await pressButton(page, /^Generate/);
  for (const option of ['Kickboxing', 'Advanced', 'Conditioning']) await selectOption(page, option);
  await setTiming(page, 'Rounds', '15');
  await setTiming(page, 'Work', '5:00');
  await setTiming(page, 'Tempo', '1,25');
  await captureState(page, 'generator-longest');
  await pressButton(page, 'Generate');
  await expectHeading(page, 'Kickboxing Conditioning');
  await captureState(page, 'generator-preview-longest');
});

test('no matching combinations', async ({ page }) => {
  await openApp(page, { isPremium: true });
  await executeSql(page, `DELETE FROM combinations WHERE discipline = 'karate'`);
  await restartApp(page);
  await pressButton(page, /^Generate/);
  await selectOption(page, 'Karate');
  await expect(getVisibleText(page, 'Not enough combinations for this filter')).toBeVisible();
  await captureState(page, 'generator-no-match');
});
