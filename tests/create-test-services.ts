import { createPhoneAudioPlayer } from '@core/audio/phone-audio-player';
import type { AppServices } from '@core/services';
import { createAdjustableClock } from '@dev/adjustable-clock';
import { createFakeBilling } from '@dev/billing-fake';
import { createFakeReminderScheduler } from '@dev/reminder-scheduler-fake';
import { fakeTokenStore } from '@dev/token-store-fake';

import { installBundledContent } from '../src/startup/install-bundled-content';
import { createTestDatabase } from './create-test-database';
import { createTestFileStore } from './create-test-file-store';

/** Returns fake services over a real SQLite database that holds the bundled content. */
export async function createTestServices({ isPremium = false } = {}) {
  const clock = createAdjustableClock();
  const billing = createFakeBilling(clock);
  if (isPremium) billing.grantPremium();
  const database = await createTestDatabase();
  await installBundledContent(database);

  return {
    apiBaseUrl: 'http://localhost',
    billing,
    clock,
    crashReporter: { recordError: jest.fn() },
    createAudioPlayer: createPhoneAudioPlayer,
    database,
    fileStore: createTestFileStore(),
    reminderScheduler: createFakeReminderScheduler(),
    tokenStore: fakeTokenStore,
  } satisfies AppServices;
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;
