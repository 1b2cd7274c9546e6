import type { ExpoConfig } from 'expo/config';

import { expo as staticConfig } from '../../app.json';

// Babel redirects each EXPO_PUBLIC_ variable to this ES module, which Node tests cannot load.
jest.mock('expo/virtual/env', () => ({ env: process.env }));

const FILES_PRESENT = { GOOGLE_SERVICES_JSON: __filename, GOOGLE_SERVICES_PLIST: __filename };
const FILE_MISSING = { ...FILES_PRESENT, GOOGLE_SERVICES_PLIST: 'missing.plist' };
const PRODUCTION = { APP_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://api.example.com' };

function loadConfigs(variables: Record<string, string>) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', { NODE_ENV: 'test', ...variables });
  const extendConfig = jest.requireActual<(context: object) => ExpoConfig>('../../app.config');
  const { dependencies } = jest.requireActual<{ dependencies: object }>(
    '../../react-native.config',
  );
  return {
    appConfig: extendConfig({ config: staticConfig }),
    unlinkedPackages: Object.keys(dependencies),
  };
}

afterEach(() => jest.restoreAllMocks());

it('links Firebase and enables crash reporting when both files exist', () => {
  const { appConfig, unlinkedPackages } = loadConfigs({ ...PRODUCTION, ...FILES_PRESENT });

  expect(appConfig.extra?.isCrashReportingEnabled).toBe(true);
  expect(unlinkedPackages).toEqual([]);
});

it('unlinks Firebase and leaves crash reporting off when a file is missing', () => {
  const { appConfig, unlinkedPackages } = loadConfigs(FILE_MISSING);

  expect(appConfig.extra?.isCrashReportingEnabled).toBeUndefined();
  expect(unlinkedPackages).toContain('@react-native-firebase/app');
});

it('rejects a production build without a Firebase file', () => {
  expect(() => loadConfigs({ ...PRODUCTION, ...FILE_MISSING })).toThrow('requires missing.plist');
});

it('rejects a production build with an unencrypted server address', () => {
  const variables = { ...PRODUCTION, ...FILES_PRESENT, EXPO_PUBLIC_API_URL: 'http://example.com' };

  expect(() => loadConfigs(variables)).toThrow('requires an https:// address');
});
