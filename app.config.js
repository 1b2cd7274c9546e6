const { withEntitlementsPlist } = require('expo/config-plugins');

const { firebaseFiles, missingFirebaseFiles } = require('./scripts/firebase-files');

const FIREBASE_PLUGINS = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  // Firebase comes through Swift Package Manager, which needs dynamic frameworks.
  ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
];

function assertProductionSettings() {
  if (missingFirebaseFiles.length > 0) {
    throw new Error(`APP_ENV=production requires ${missingFirebaseFiles.join(' and ')}`);
  }
  if (!process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error('APP_ENV=production requires an https:// address in EXPO_PUBLIC_API_URL');
  }
}

/** expo-notifications always adds this entitlement, which local reminders do not need. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

function withCrashReporting(config) {
  if (missingFirebaseFiles.length > 0) return config;

  return {
    ...config,
    android: { ...config.android, googleServicesFile: firebaseFiles.android },
    extra: { ...config.extra, isCrashReportingEnabled: true },
    ios: { ...config.ios, googleServicesFile: firebaseFiles.ios },
    plugins: [...config.plugins, ...FIREBASE_PLUGINS],
  };
}

/** Extends app.json with the settings that need code or depend on the environment. */
module.exports = ({ config }) => {
  if (process.env.APP_ENV === 'production') assertProductionSettings();
  return withoutPushEntitlement(withCrashReporting(config));
};
