// Firebase's native code fails to build without a county's files, so it is linked only where they are set.
const platforms = {
  ...(process.env.GOOGLE_SERVICES_JSON ? {} : { android: null }),
  ...(process.env.GOOGLE_SERVICES_PLIST ? {} : { ios: null }),
};

module.exports = {
  dependencies: {
    "@react-native-firebase/app": { platforms },
    "@react-native-firebase/crashlytics": { platforms },
  },
};
