import { type Crashlytics, getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashlyticsReporter } from '../crashlytics-reporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const crashlytics = {} as Crashlytics;
const crashlyticsHandler = jest.fn();

jest.mocked(getCrashlytics).mockImplementation(() => {
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  return crashlytics;
});

it('records a caught error under its category, without its message', () => {
  createCrashlyticsReporter().recordError('database', new RangeError('Tuesday Bag Work'));

  expect(recordError).toHaveBeenCalledWith(crashlytics, new Error('RangeError'), 'database');
});

it('passes an uncaught error to Crashlytics as fatal, without its message', () => {
  createCrashlyticsReporter();

  ErrorUtils.getGlobalHandler()(new TypeError('sam@example.com'), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
});
