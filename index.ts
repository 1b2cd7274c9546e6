import { createPhoneAudioPlayer } from '@core/audio/phone-audio-player';
import { createStoreBilling } from '@core/billing/store-billing';
import { systemClock } from '@core/clock';
import { createPhoneCrashReporter } from '@core/crash-reporting/phone-crash-reporter';
import { createPhoneDatabase } from '@core/database/phone-database';
import { phoneFileStore } from '@core/files/phone-file-store';
import { phoneReminderScheduler } from '@core/reminders/phone-reminder-scheduler';
import type { AppServices } from '@core/services';
import { secureTokenStore } from '@core/token-store/secure-token-store';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';

const crashReporter = createPhoneCrashReporter();

const services: AppServices = {
  apiBaseUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  billing: createStoreBilling(crashReporter),
  clock: systemClock,
  crashReporter,
  createAudioPlayer: createPhoneAudioPlayer,
  database: createPhoneDatabase(),
  fileStore: phoneFileStore,
  reminderScheduler: phoneReminderScheduler,
  tokenStore: secureTokenStore,
};

registerRootComponent(() => createElement(App, { services }));
