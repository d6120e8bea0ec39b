const { FIREBASE_FILE, hasFirebase } = require("./config/firebase");

const server = process.env.API_URL ? new URL(process.env.API_URL) : null;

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
  icon: "./assets/icon.png",
  orientation: "portrait",
  userInterfaceStyle: "light",
  ios: {
    bundleIdentifier: process.env.IOS_BUNDLE_ID ?? "org.example.rideorganizer",
    usesAppleSignIn: true,
    associatedDomains:
      server?.protocol === "https:" ? [`applinks:${server.host}`] : undefined,
    googleServicesFile: hasFirebase ? FIREBASE_FILE : undefined,
  },
  web: { output: "single" },
  // A base path also moves native asset paths, so only the web export sets it.
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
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
