import { createApiClient, readResponse } from '@core/api/api-client';
import { expect, type Page } from '@playwright/test';

import { API_URL, readLoginCode } from './api-server';
import { expectHeading, getButton, openTab, pressButton } from './app';

export const SIGN_IN_ROW_NAME = /^Sign in Take Premium/;

export async function openSignIn(page: Page) {
  await openTab(page, 'Me');
  await pressButton(page, SIGN_IN_ROW_NAME);
}

export async function submitEmail(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Send code');
}

export async function enterCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);
}

/** Submits `email` on the sign-in screen, and returns the code that the server mails. */
export async function requestCode(page: Page, email: string) {
  await submitEmail(page, email);
  await expectHeading(page, 'Enter code');
  return readLoginCode(email);
}

export function getWrongCode(code: string) {
  return code === '111111' ? '222222' : '111111';
}

/** Starts on any tab, and ends on Me. */
export async function signIn(page: Page, email: string) {
  await openSignIn(page);
  await enterCode(page, await requestCode(page, email));
  await expect(getButton(page, 'Sign out')).toBeVisible();
}

export async function signOut(page: Page) {
  await openTab(page, 'Me');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out of this phone');
  await expect(getButton(page, SIGN_IN_ROW_NAME)).toBeVisible();
}

/** Reaches the server's limit of three codes a minute for `email`. */
export async function exhaustCodeRequests(email: string) {
  for (let requestIndex = 0; requestIndex < 3; requestIndex++) {
    await readResponse(createApiClient(API_URL).POST('/auth/request-code', { body: { email } }));
  }
}
