import { createPhoneDatabase } from '@core/database/phone-database';
import { phoneFileStore } from '@core/files/phone-file-store';
import { phoneReminderScheduler } from '@core/reminders/phone-reminder-scheduler';
import type { AppServices } from '@core/services';
import { secureTokenStore } from '@core/token-store/secure-token-store';
import { Platform } from 'react-native';

import { createAdjustableClock } from './adjustable-clock';
import { getDevApiBaseUrl } from './api-base-url';
import { createFakeBilling } from './billing-fake';
import { createBrowserFileStore } from './browser-file-store';
import { createControlledAudio } from './controlled-audio';
import { persistState } from './persist-state';
import { createFakeReminderScheduler } from './reminder-scheduler-fake';
import { loadSampleData } from './sample-data';
import { fakeTokenStore } from './token-store-fake';

const isBrowser = Platform.OS === 'web';
const clock = createAdjustableClock();
const database = createPhoneDatabase();

/** The fakes that the dev panel and the browser tests operate. */
export const devControls = {
  clock,
  audio: createControlledAudio(),
  billing: createFakeBilling(clock),
  database,
  fileStore: createBrowserFileStore(),
  loadSampleData: () => loadSampleData(database, clock),
  reminderScheduler: createFakeReminderScheduler(),
};

export const devServices: AppServices = {
  apiBaseUrl: getDevApiBaseUrl(),
  billing: devControls.billing,
  clock,
  crashReporter: { recordError: (category, error) => console.warn(`[${category}]`, error) },
  createAudioPlayer: devControls.audio.createAudioPlayer,
  database,
  fileStore: isBrowser ? devControls.fileStore : phoneFileStore,
  reminderScheduler: isBrowser ? devControls.reminderScheduler : phoneReminderScheduler,
  tokenStore: isBrowser ? fakeTokenStore : secureTokenStore,
};

export async function restoreDevState(): Promise<void> {
  await Promise.all([
    persistState('billing', devControls.billing.state),
    persistState('clock', clock.state),
    persistState('reminders', devControls.reminderScheduler.state),
  ]);
}
