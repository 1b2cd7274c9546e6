import { expect, type Page, test } from '@playwright/test';

import { getButton, getVisibleText, openApp, pressButton, restartApp } from '../support/app';
import { startSession } from '../support/session';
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

function listVoiceFiles(page: Page) {
  return page.evaluate(() =>
    [...roundcallDev.fileStore.files.keys()].filter((path) => path.includes('voice-')),
  );
}

async function expectAudioToPlay(page: Page) {
  await expect
    .poll(() => page.evaluate(() => roundcallDev.audio.getStatus()?.positionMs ?? 0))
    .toBeGreaterThan(0);
}

test.beforeEach(({ page }) => openApp(page));

test('a sample plays from the server before the voice is downloaded', async ({ page }) => {
  await openVoicePicker(page);

  await pressButton(page, 'Play sample of Fraser');

  await expectAudioToPlay(page);
  await expect(getButton(page, 'Play sample of Fraser')).toBeVisible();
});

test('a downloaded voice stays selected after a restart with the server down', async ({ page }) => {
  await openVoicePicker(page);
  await downloadVoice(page, 'Nina');

  await page.route(CATALOG_URL, (route) => route.abort('connectionrefused'));
  await restartApp(page);
  await openVoicePicker(page);

  await expect(getVisibleText(page, 'Can’t get more voices right now')).toBeVisible();
  await expect(getVoiceOption(page, 'Nina')).toBeChecked();
});

test('a voice can be updated and then removed', async ({ page }) => {
  await openVoicePicker(page);
  await downloadVoice(page, 'Fraser');
  await downgradeInstalledVoices(page);
  await restartApp(page);
  await openVoicePicker(page);

  await pressButton(page, 'Update Fraser');
  await expect(getVisibleText(page, 'On this phone')).toBeVisible();
  await pressButton(page, 'Remove Fraser');
  await pressButton(page, 'Remove voice');

  await expect(getButton(page, 'Download Fraser')).toBeVisible();
  await expect(getVoiceOption(page, 'Marcus')).toBeChecked();
  expect(await listVoiceFiles(page)).toEqual([]);
});

test('a slow download shows progress, and cancelling it leaves no file', async ({ page }) => {
  await openVoicePicker(page);
  await expect(getButton(page, 'Download Nina')).toBeVisible();
  await throttleNetwork(page, 200_000);
  await pressButton(page, 'Download Nina');
  await expect(page.getByRole('progressbar', { name: 'Downloading Nina' })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]\d?$/,
  );

  await pressButton(page, 'Cancel downloading Nina');

  await expect(getButton(page, 'Download Nina')).toBeVisible();
  expect(await listVoiceFiles(page)).toEqual([]);
});

test('a truncated download is refused and leaves no file', async ({ page }) => {
  await page.route(PACK_URL, async (route) => {
    const packBytes = await (await route.fetch()).body();
    await route.fulfill({ body: packBytes.subarray(0, 100_000) });
  });
  await openVoicePicker(page);

  await pressButton(page, 'Download Nina');

  await expect(getVisibleText(page, /The download arrived damaged/)).toBeVisible();
  expect(await listVoiceFiles(page)).toEqual([]);
});

test('a session starts with the default voice and a notice when the pack is missing', async ({
  page,
}) => {
  await openVoicePicker(page);
  await downloadVoice(page, 'Nina');
  await deletePackFiles(page);
  await restartApp(page);

  await pressButton(page, 'Start Starter Workout');
  await expect(getVisibleText(page, 'Using the default voice')).toBeVisible();
  await startSession(page);

  await expectAudioToPlay(page);
});
