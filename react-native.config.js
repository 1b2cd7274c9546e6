const { missingFirebaseFiles } = require('./scripts/firebase-files');

const UNLINKED = { platforms: { android: null, ios: null } };

// Firebase's native build steps fail without its files, so a development client omits it.
module.exports = {
  dependencies:
    missingFirebaseFiles.length > 0
      ? { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED }
      : {},
};
