import { expect, type Page } from '@playwright/test';

import { executeSql, getButton, openTab, pressButton } from './app';

export const CATALOG_URL = /:\d+\/voices$/;
export const PACK_URL = /\/voices\/[\w-]+\/pack$/;

export function getVoiceOption(page: Page, voiceName: string) {
  return page.getByRole('radio', { name: voiceName });
}

export async function openVoicePicker(page: Page) {
  await openTab(page, 'Me');
  await pressButton(page, /^Trainer voice/);
}

export async function downloadVoice(page: Page, voiceName: string) {
  await pressButton(page, `Download ${voiceName}`);
  await expect(getButton(page, `Remove ${voiceName}`)).toBeVisible();
  await expect(getVoiceOption(page, voiceName)).toBeChecked();
}

/** Limits the download rate, and returns a function that removes the limit. */
export async function throttleNetwork(page: Page, bytesPerSec: number) {
  const devtools = await page.context().newCDPSession(page);
  const setThroughput = (downloadThroughput: number) =>
    devtools.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 0,
      downloadThroughput,
      uploadThroughput: -1,
    });
  await devtools.send('Network.enable');
  await setThroughput(bytesPerSec);
  return () => setThroughput(-1);
}

/** Makes the server's version of each installed voice an update, from the next launch. */
export async function downgradeInstalledVoices(page: Page) {
  await executeSql(page, 'UPDATE voice_packs SET version = 0');
}

/** Deletes the pack files but not their rows, with effect from the next launch. */
export async function deletePackFiles(page: Page) {
  await page.evaluate(() => caches.delete('dev.files'));
}
