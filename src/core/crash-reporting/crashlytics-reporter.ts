import type { CrashReporter } from '.';

// SCAFFOLD
export function createCrashlyticsReporter(): CrashReporter {
  throw new Error('createCrashlyticsReporter is not implemented');
}
