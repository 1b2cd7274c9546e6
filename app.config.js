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

/** Extends app.json with the settings that depend on the environment. */
module.exports = ({ config }) => {
  if (process.env.APP_ENV === 'production') assertProductionSettings();
  if (missingFirebaseFiles.length > 0) return config;

  return {
    ...config,
    android: { ...config.android, googleServicesFile: firebaseFiles.android },
    ios: { ...config.ios, googleServicesFile: firebaseFiles.ios },
    plugins: [...config.plugins, ...FIREBASE_PLUGINS],
  };
};
