const { readBuildSettings } = require("./config/buildSettings");
const { FIREBASE_FILE, hasFirebase } = require("./config/firebase");

const { server, bundleId, isPaidAccount } = readBuildSettings(process.env);
const claimsLinks = isPaidAccount && server?.protocol === "https:";

const firebasePlugins = [
  ["@react-native-firebase/app", { ios: { disableSPM: true } }],
  "@react-native-firebase/crashlytics",
];

module.exports = {
  name: "Ride Organizer",
  slug: "ride-organizer",
  scheme: "rideorganizer",
  version: require("./package.json").version,
  platforms: ["ios", "web"],
  icon: "./assets/icon.png",
  orientation: "portrait",
  userInterfaceStyle: "light",
  ios: {
    bundleIdentifier: bundleId,
    usesAppleSignIn: isPaidAccount,
    associatedDomains: claimsLinks ? [`applinks:${server.host}`] : undefined,
    googleServicesFile: hasFirebase ? FIREBASE_FILE : undefined,
    infoPlist: {
      // Without one of our own, a release build strips the development client's.
      NSLocalNetworkUsageDescription:
        "The app needs this to reach a ride server on your own network.",
    },
  },
  web: { output: "single" },
  // A base path also moves native asset paths, so only the web export sets it.
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  extra: {
    apiUrl: server?.origin,
    appleSignIn: isPaidAccount,
    crashReports: hasFirebase,
  },
  plugins: [
    isPaidAccount
      ? "expo-apple-authentication"
      : "./plugins/withoutAppleSignIn",
    "expo-background-task",
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Your position, rounded to about a kilometre, finds rides near you and centres the planner's map.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The library links CoreMotion, so an upload without this is refused.
        motionUsagePermission:
          "The app never reads your motion or fitness activity. Its location library can, so Apple requires this note.",
      },
    ],
    ...(hasFirebase ? firebasePlugins : []),
    [
      "expo-build-properties",
      {
        ios: {
          // An app built with Xcode 27 is stopped at launch without a scene.
          enableSceneSupport: true,
          ...(hasFirebase && { useFrameworks: "static" }),
        },
      },
    ],
  ],
};
