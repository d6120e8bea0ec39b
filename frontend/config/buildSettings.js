// Read at build time. Expo fills the environment from frontend/.env, which is
// all that a build started in Xcode sees.

function readServer({ API_URL, CONFIGURATION }) {
  if (!API_URL) {
    // Xcode names its configuration to each build phase.
    if (!CONFIGURATION?.includes("Release")) return null;
    throw new Error(
      "A release build needs a server. Set API_URL in frontend/.env, like API_URL=https://rides.example.org",
    );
  }
  if (/^https?:\/\//i.test(API_URL) && URL.canParse(API_URL))
    return new URL(API_URL);
  throw new Error(
    `Set API_URL to an address that starts with https:// or http://, not "${API_URL}".`,
  );
}

function readIsPaidAccount({ IOS_ACCOUNT }) {
  if (!IOS_ACCOUNT || IOS_ACCOUNT === "paid") return true;
  if (IOS_ACCOUNT === "free") return false;
  throw new Error(`Set IOS_ACCOUNT to paid or free, not "${IOS_ACCOUNT}".`);
}

/** Throws, saying what to set, when a setting is wrong. */
const readBuildSettings = (env) => ({
  server: readServer(env),
  bundleId: env.IOS_BUNDLE_ID || "org.example.rideorganizer",
  // A free Apple ID can sign neither Apple sign-in nor links that open the app.
  isPaidAccount: readIsPaidAccount(env),
});

module.exports = { readBuildSettings };
