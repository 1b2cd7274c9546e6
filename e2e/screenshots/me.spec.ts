import {
  executeSql,
  getVisibleText,
  openApp,
  openAppWithSampleData,
  openTab,
  pressButton,
  selectOption,
} from '../support/app';
import { captureState, test } from '../support/screenshots';

test('Me and its pages', async ({ page }) => {
  await openAppWithSampleData(page);
  await openTab(page, 'Me');
  await captureState(page, 'me');
  await getVisibleText(page, 'Version').scrollIntoViewIfNeeded();
  await captureState(page, 'me-about');

  await pressButton(page, /^Safety notice/);
  await captureState(page, 'safety-notice');
  await pressButton(page, 'Back');
  await pressButton(page, 'Credits');
  await captureState(page, 'credits');
  await pressButton(page, 'Back');

  await executeSql(page, 'PRAGMA query_only = ON');
  await selectOption(page, 'Southpaw');
  await captureState(page, 'me-save-failed');
});

test('history with sessions', async ({ page }) => {
  await openAppWithSampleData(page);
  await openTab(page, 'Me');
  await pressButton(page, /^History/);
  await captureState(page, 'history');
  await pressButton(page, /Sunday Morning/);
  await captureState(page, 'history-detail');
});

test('history without sessions', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Me');
  await pressButton(page, /^History/);
  await captureState(page, 'history-empty');
});

test('reminders', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Me');
  await pressButton(page, /^Reminders/);
  const toggle = page.getByRole('switch', { name: 'Remind me to train' });
  await captureState(page, 'reminders-off');

  await toggle.click();
  await captureState(page, 'reminders-on');

  await toggle.click();
  await page.evaluate(() =>
    roundcallDev.reminderScheduler.state.setState({ isPermissionGranted: false }),
  );
  await toggle.click();
  await captureState(page, 'reminders-denied');
});
