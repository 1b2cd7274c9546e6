/** Starts the server, the Celery worker if `REDIS_URL` is set, and Metro. Arguments go to Expo. */
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import concurrently from 'concurrently';

const SERVER_ENV_PATH = 'server/.env';

const serverEnv = {
  ...(existsSync(SERVER_ENV_PATH) ? parseEnv(readFileSync(SERVER_ENV_PATH, 'utf8')) : {}),
  ...process.env,
};
const pythonEnv = { DJANGO_SETTINGS_MODULE: 'config.settings.development', PYTHONUNBUFFERED: '1' };

const server = {
  name: 'server',
  command: 'poetry -C server run python -m dev.run_server',
  env: pythonEnv,
};
const worker = {
  name: 'worker',
  command: 'poetry -C server run celery --app config --quiet worker --beat --concurrency 1',
  env: pythonEnv,
};
const app = {
  name: 'app',
  command: 'expo start dev --dev-client {@}',
  // The project uses no Expo account, and without this Expo CLI needs the internet to start.
  env: { EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1' },
  // Expo's QR code and key commands need the terminal itself.
  raw: true,
};

const { commands, result } = concurrently([server, ...(serverEnv.REDIS_URL ? [worker] : []), app], {
  additionalArguments: process.argv.slice(2),
  prefixColors: ['auto'],
  successCondition: 'command-app',
});

let isStopping = false;
process.once('SIGINT', () => (isStopping = true));
process.once('SIGTERM', () => (isStopping = true));

commands.at(0)?.close.subscribe(() => {
  if (isStopping) return;
  console.error(
    'The server is not running (its packages come from "poetry -C server install").\n' +
      'The app still runs, without sign-in and voice downloads.',
  );
});

// Expo reads Ctrl+C as a key press, so the other processes receive no signal from the terminal.
commands.at(-1)?.close.subscribe(() => {
  isStopping = true;
  for (const command of commands) command.kill();
});

result.catch(() => (process.exitCode = 1));
