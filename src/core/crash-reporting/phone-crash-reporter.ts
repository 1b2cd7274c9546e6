import Constants from 'expo-constants';
import noop from 'lodash/noop';

import type { CrashReporter } from '.';
import type * as CrashlyticsReporterModule from './crashlytics-reporter';

/** Reports to Crashlytics if app.config.js found the Firebase files, and otherwise nowhere. */
export function createPhoneCrashReporter(): CrashReporter {
  if (!Constants.expoConfig?.extra?.isCrashReportingEnabled) return { recordError: noop };

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Importing an unlinked Firebase throws.
  const reporterModule = require('./crashlytics-reporter') as typeof CrashlyticsReporterModule;
  return reporterModule.createCrashlyticsReporter();
}
