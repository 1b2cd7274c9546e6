import { expect } from '@playwright/test';
import noop from 'lodash/noop';

import {
  executeSql,
  getButton,
  getVisibleText,
  openApp,
  pressButton,
  restartApp,
} from '../support/app';
import { captureState, test } from '../support/screenshots';
import {
  CATALOG_URL,
  deletePackFiles,
  downgradeInstalledVoices,
  downloadVoice,
  getVoiceOption,
  openVoicePicker,
  PACK_URL,
  throttleNetwork,
} from '../support/voices';

test.beforeEach(({ page }) => openApp(page));

test('voice download', async ({ page }) => {
  await openVoicePicker(page);
  await expect(getButton(page, 'Download Fraser')).toBeVisible();
  await captureState(page, 'voices-list');

  await page.route(PACK_URL, (route) => route.abort(), { times: 1 });
  await pressButton(page, 'Download Fraser');
  await getVisibleText(page, /The download didn’t finish/).scrollIntoViewIfNeeded();
  await captureState(page, 'voices-download-failed');

  const removeThrottle = await throttleNetwork(page, 200_000);
  await pressButton(page, 'Download Fraser');
  await pressButton(page, 'Play sample of Marcus');
  await captureState(page, 'voices-downloading');

  await removeThrottle();
  await expect(getVoiceOption(page, 'Fraser')).toBeChecked();
  await captureState(page, 'voices-downloaded');

  await pressButton(page, 'Remove Fraser');
  await captureState(page, 'voices-remove');
});

test('voice update and missing pack', async ({ page }) => {
  await openVoicePicker(page);
  await downloadVoice(page, 'Fraser');
  await downgradeInstalledVoices(page);
  await executeSql(
    page,
    `UPDATE voice_packs SET name = 'Fraser Montgomery-Abernethy of Inverness'`,
  );
  await restartApp(page);
  await openVoicePicker(page);
  await getButton(page, /^Update Fraser/).scrollIntoViewIfNeeded();
  await captureState(page, 'voices-update');

  await deletePackFiles(page);
  await restartApp(page);
  await openVoicePicker(page);
  await expect(getButton(page, 'Download Fraser')).toBeVisible();
  await captureState(page, 'voices-fallback');
});

test('voice sample slow and down', async ({ page }) => {
  await page.route(/\/sample$/, noop);
  await openVoicePicker(page);
  await pressButton(page, 'Play sample of Fraser');
  await captureState(page, 'voices-sample-loading');

  await expect(getVisibleText(page, 'Couldn’t play the sample')).toBeVisible();
  await captureState(page, 'voices-sample-failed');
});

test('voice catalog slow and down', async ({ page }) => {
  await page.route(CATALOG_URL, noop);
  await openVoicePicker(page);
  await captureState(page, 'voices-loading');

  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState(page, 'voices-offline');
});
