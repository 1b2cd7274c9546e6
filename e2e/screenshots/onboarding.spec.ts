import { expectHeading, launchApp } from '../support/app';
import { captureState, test } from '../support/screenshots';

test('first launch', async ({ page }) => {
  await launchApp(page);
  await expectHeading(page, 'Roundcall');
  await captureState(page, 'welcome');
});
