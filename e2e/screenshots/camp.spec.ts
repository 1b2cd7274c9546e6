import {
  expectHeading,
  getButton,
  openApp,
  openAppWithSampleData,
  openTab,
  pressButton,
  selectOption,
} from '../support/app';
import { completeNextCampSession } from '../support/camp';
import { captureState, test } from '../support/screenshots';
import { scrollToRound } from '../support/workouts';

test('camp as a guest', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Camp');
  await expectHeading(page, 'Foundations');
  await captureState(page, 'camp-guest');

  await selectOption(page, 'Kickboxing');
  await captureState(page, 'camp-long-name');

  await pressButton(page, /^Session 1,/);
  await captureState(page, 'camp-session-guest');
  await pressButton(page, 'Close');

  await pressButton(page, /^Session 8,/);
  await captureState(page, 'camp-session-locked');

  await scrollToRound(page, 6);
  await captureState(page, 'camp-session-long-combinations');

  await getButton(page, 'Switch kick').last().click();
  await captureState(page, 'camp-session-strike');
});

test('camp from session 5 to its end', async ({ page }) => {
  test.slow();
  await openAppWithSampleData(page);
  await openTab(page, 'Camp');
  await expectHeading(page, 'Foundations');
  await captureState(page, 'camp-in-progress');

  await page.getByRole('group', { name: /^Pressure: locked/ }).scrollIntoViewIfNeeded();
  await captureState(page, 'camp-achievements');

  await pressButton(page, /^Session 4,/);
  await captureState(page, 'camp-session-completed');
  await pressButton(page, 'Close');

  for (let order = 5; order <= 9; order++) await completeNextCampSession(page);
  await expectHeading(page, 'Camp complete');
  await page.getByRole('heading', { name: 'Camp', exact: true }).scrollIntoViewIfNeeded();
  await captureState(page, 'camp-complete');
});
