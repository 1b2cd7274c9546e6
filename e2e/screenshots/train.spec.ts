import {
  executeSql,
  openApp,
  openAppWithSampleData,
  restartApp,
  selectOption,
} from '../support/app';
import { captureState, test } from '../support/screenshots';

test('Train as a guest', async ({ page }) => {
  await openApp(page);
  await captureState(page, 'train-guest');

  await selectOption(page, 'Kickboxing');
  await captureState(page, 'train-kickboxing');

  await executeSql(page, `INSERT INTO settings VALUES ('starterUsed', 'true')`);
  await restartApp(page);
  await captureState(page, 'train-starter-used');
});

test('Train as a subscriber', async ({ page }) => {
  await openAppWithSampleData(page);
  await captureState(page, 'train-subscriber');

  await executeSql(
    page,
    `UPDATE workouts SET name = 'Sunday Morning Garage Conditioning Block' WHERE kind = 'saved'`,
  );
  await restartApp(page);
  await captureState(page, 'train-long-name');

  await executeSql(page, `UPDATE workouts SET name = 'The Counterpuncher' WHERE kind = 'saved'`);
  await restartApp(page);
  await captureState(page, 'train-long-word');
});
