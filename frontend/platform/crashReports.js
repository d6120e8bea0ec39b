import Constants from "expo-constants";

// Firebase throws at import unless the build linked it.
const firebase = Constants.expoConfig.extra.crashReports
  ? require("@react-native-firebase/crashlytics")
  : null;

// Making the instance installs Firebase's handlers for unhandled errors.
const crashlytics = firebase?.getCrashlytics();

export function reportError(error) {
  firebase?.recordError(crashlytics, error);
}
