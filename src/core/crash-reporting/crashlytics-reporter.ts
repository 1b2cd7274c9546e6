import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '.';
import { redactError } from './redact-error';

export function createCrashlyticsReporter(): CrashReporter {
  const crashlytics = getCrashlytics();

  // getCrashlytics installs a global handler that would upload an uncaught error's message.
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => crashlyticsHandler(redactError(error), isFatal));

  return {
    recordError: (category, error) => recordError(crashlytics, redactError(error), category),
  };
}
