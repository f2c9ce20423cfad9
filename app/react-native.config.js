const firebaseFiles = require('./firebaseFiles');

const withoutFirebase = Object.keys(firebaseFiles).filter((platform) => !firebaseFiles[platform]);
const unlinked = { platforms: Object.fromEntries(withoutFirebase.map((platform) => [platform, null])) };

module.exports = {
  dependencies: { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
