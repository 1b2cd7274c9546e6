import { createContext, use } from 'react';

import type { CreateAudioPlayer } from './audio';
import type { BillingService } from './billing';
import type { Clock } from './clock';
import type { CrashReporter } from './crash-reporting';
import type { Database } from './database';
import type { FileStore } from './files';
import type { ReminderScheduler } from './reminders';
import type { TokenStore } from './token-store';

/** The platform dependencies that an entry point hands to the app. */
export interface AppServices {
  apiBaseUrl: string;
  billing: BillingService;
  clock: Clock;
  crashReporter: CrashReporter;
  createAudioPlayer: CreateAudioPlayer;
  database: Database;
  fileStore: FileStore;
  reminderScheduler: ReminderScheduler;
  tokenStore: TokenStore;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
