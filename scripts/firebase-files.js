const fs = require('node:fs');
const path = require('node:path');

const firebaseFiles = {
  android: process.env.GOOGLE_SERVICES_JSON || './google-services.json',
  ios: process.env.GOOGLE_SERVICES_PLIST || './GoogleService-Info.plist',
};

const missingFirebaseFiles = Object.values(firebaseFiles).filter(
  (filePath) => !fs.existsSync(path.resolve(__dirname, '..', filePath)),
);

module.exports = { firebaseFiles, missingFirebaseFiles };
