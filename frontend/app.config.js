const { FIREBASE_FILE, hasFirebase } = require("./config/firebase");

const { API_URL, IOS_BUNDLE_ID, WEB_BASE_PATH } = process.env;

const server = API_URL ? new URL(API_URL) : null;

const firebasePlugins = [
  ["@react-native-firebase/app", { ios: { disableSPM: true } }],
  "@react-native-firebase/crashlytics",
  ["expo-build-properties", { ios: { useFrameworks: "static" } }],
];

module.exports = {
  name: "Ride Organizer",
  slug: "ride-organizer",
  scheme: "rideorganizer",
  version: require("./package.json").version,
  platforms: ["ios", "web"],
  orientation: "portrait",
  userInterfaceStyle: "light",
  ios: {
    bundleIdentifier: IOS_BUNDLE_ID ?? "org.example.rideorganizer",
    usesAppleSignIn: true,
    associatedDomains:
      server?.protocol === "https:" ? [`applinks:${server.host}`] : undefined,
    googleServicesFile: hasFirebase ? FIREBASE_FILE : undefined,
  },
  web: { output: "single" },
  // A base path also moves native asset paths, so only the web export sets it.
  experiments: { baseUrl: WEB_BASE_PATH },
  extra: { apiUrl: server?.origin, crashReports: hasFirebase },
  plugins: [
    "expo-apple-authentication",
    "expo-background-task",
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Your position, rounded to about a kilometre, finds rides near you.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ...(hasFirebase ? firebasePlugins : []),
  ],
};
