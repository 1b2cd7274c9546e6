import { executeSql, expectHeading, launchApp } from '../support/app';
import { captureState, test } from '../support/screenshots';

test('first launch and startup errors', async ({ page }) => {
  await launchApp(page);
  await expectHeading(page, 'Roundcall');
  await captureState(page, 'welcome');

  await executeSql(page, 'PRAGMA user_version = 1000');
  await page.reload();
  await expectHeading(page, 'Update Roundcall');
  await captureState(page, 'startup-newer-schema');

  await executeSql(page, 'PRAGMA user_version = 0');
  await page.reload();
  await expectHeading(page, 'Couldn’t open your training');
  await captureState(page, 'startup-migration-failed');
});
