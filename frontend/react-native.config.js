const { hasFirebase } = require("./config/firebase");

// Firebase's pods fail the build and the launch without the operator's file.
const unlinked = { platforms: { ios: null } };

module.exports = {
  dependencies: hasFirebase
    ? {}
    : {
        "@react-native-firebase/app": unlinked,
        "@react-native-firebase/crashlytics": unlinked,
      },
};
