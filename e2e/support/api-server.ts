import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { createApiClient, readResponse } from '@core/api/api-client';
import { expect } from '@playwright/test';
import sortBy from 'lodash/sortBy';

export const API_PORT = Number(process.env.E2E_API_PORT ?? 8791);
export const API_URL = `http://127.0.0.1:${API_PORT}`;

const DATA_DIRECTORY = path.resolve(`artifacts/api-server/${API_PORT}`);
const MAIL_DIRECTORY = path.join(DATA_DIRECTORY, 'mail');
/** Django's file-based mail backend writes this line after each message. */
const MESSAGE_SEPARATOR = '-'.repeat(79);

export const API_SERVERS = [
  {
    command: 'poetry -C server run python -m dev.run_e2e_server',
    port: API_PORT,
    timeout: 120_000,
    env: { E2E_API_PORT: String(API_PORT), E2E_DATA_DIRECTORY: DATA_DIRECTORY },
  },
];

/** Returns an unused address, since tests share the server and its limits are per email. */
export function createTestEmail() {
  return `athlete-${randomUUID().slice(0, 8)}@example.com`;
}

function readMessagesNewestFirst() {
  const filePaths = readdirSync(MAIL_DIRECTORY).map((name) => path.join(MAIL_DIRECTORY, name));
  return sortBy(filePaths, (filePath) => statSync(filePath).mtimeMs)
    .flatMap((filePath) => readFileSync(filePath, 'utf8').split(MESSAGE_SEPARATOR))
    .reverse();
}

/** Waits for a message to `email` and returns the code in the newest one. */
export async function readLoginCode(email: string) {
  let code: string | undefined;
  await expect(() => {
    const message = readMessagesNewestFirst().find((text) => text.includes(`\nTo: ${email}\n`));
    code = message?.match(/code is (\d{6})/)?.[1];
    expect(code, `a code mailed to ${email}`).toBeDefined();
  }).toPass({ timeout: 15_000 });
  return code!;
}

/** Signs in over HTTP and returns the session token. */
export async function createApiToken(email: string) {
  const api = createApiClient(API_URL);
  await readResponse(api.POST('/auth/request-code', { body: { email } }));
  const code = await readLoginCode(email);
  const { token } = await readResponse(api.POST('/auth/verify', { body: { email, code } }));
  return token;
}
