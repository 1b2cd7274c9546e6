import type * as ReporterModule from '../phone-crash-reporter';

function createReporter(extra: object | undefined, importCrashlytics: () => object) {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: { extra } }));
  jest.doMock('@react-native-firebase/crashlytics', importCrashlytics);
  return jest
    .requireActual<typeof ReporterModule>('../phone-crash-reporter')
    .createPhoneCrashReporter();
}

it('never imports Firebase in a build without crash reporting', () => {
  const importCrashlytics = jest.fn();

  createReporter(undefined, importCrashlytics).recordError('audio', new Error('Failed'));

  expect(importCrashlytics).not.toHaveBeenCalled();
});

it('reports to Crashlytics in a build with crash reporting', () => {
  const recordError = jest.fn();
  const reporter = createReporter({ isCrashReportingEnabled: true }, () => ({
    getCrashlytics: () => ({}),
    recordError,
  }));

  reporter.recordError('audio', new Error('Failed'));

  expect(recordError).toHaveBeenCalledWith({}, expect.any(Error), 'audio');
});
