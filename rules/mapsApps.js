// Links that open the reader's own maps app. They follow Google's "Maps URLs"
// and Apple's "Adopting unified Maps URLs".

/**
 * Which kind of link opens a device's own maps app. "oldApple" is a system from
 * before Apple's unified links, and "androidInApp" may refuse a `geo:` link.
 *
 * @typedef {"apple" | "oldApple" | "android" | "androidInApp" | "web"} MapsPlatform
 */

/**
 * @typedef {object} DirectionsUrls
 * @property {string} url For Google Maps.
 * @property {string} appleUrl
 */

const GOOGLE = "https://www.google.com/maps";
const APPLE = "https://maps.apple.com";

/** Each app's word for the kinds of road that it can be told to keep off. */
const GOOGLE_AVOIDS = {
  ferries: "ferries",
  motorways: "highways",
  tolls: "tolls",
};
const APPLE_AVOIDS = { motorways: "highways", tolls: "tolls" };

const position = ({ lat, lng }) => `${lat.toFixed(5)},${lng.toFixed(5)}`;

const NAVIGATE = {
  apple: (to) => `${APPLE}/directions?destination=${to}&mode=driving`,
  oldApple: (to) => `${APPLE}/?daddr=${to}&dirflg=d`,
  android: (to) => `geo:${to}?q=${to}`,
  web: (to) => `${GOOGLE}/dir/?api=1&destination=${to}`,
};

const SHOW = {
  apple: (at, name) => `${APPLE}/place?coordinate=${at}&name=${name}`,
  oldApple: (at, name) => `${APPLE}/?ll=${at}&q=${name}`,
  android: NAVIGATE.android,
  web: (at) => `${GOOGLE}/search/?api=1&query=${at}`,
};

/**
 * For a version of iOS or Safari, such as "17.5". One that can't be read is
 * taken for a present one.
 *
 * @returns {MapsPlatform}
 */
export function applePlatformOf(version) {
  const [major, minor = 0] = String(version).split(/[._]/).map(Number);
  return major < 18 || (major === 18 && minor < 4) ? "oldApple" : "apple";
}

export const isApplePlatform = (platform) =>
  platform === "apple" || platform === "oldApple";

export const isAndroidPlatform = (platform) =>
  platform === "android" || platform === "androidInApp";

// Android marks a web view with "wv", and on an iPhone one lacks Safari's name.
// The rest are chat apps that add their own to a full browser's.
const CHAT_APP =
  /; wv\)|\b(FBAN|FB_IAB|Instagram|Line|MicroMessenger|Snapchat|Telegram|WA4A|WAiOS)\b/;

/** Whether a page is open inside another app, which may drop downloads and `geo:` links. */
export const isInAppBrowser = (userAgent = "") =>
  CHAT_APP.test(userAgent) ||
  (/iPhone|iPad/.test(userAgent) &&
    userAgent.includes("AppleWebKit") &&
    !userAgent.includes("Safari/"));

/** A browser's. Android offers a `geo:` link to every maps app installed. @returns {MapsPlatform} */
export function platformOf(userAgent = "") {
  if (/iPhone|iPad|Macintosh/.test(userAgent)) {
    return applePlatformOf(/(?:OS |Version\/)([\d._]+)/.exec(userAgent)?.[1]);
  }
  if (!userAgent.includes("Android")) return "web";
  return isInAppBrowser(userAgent) ? "androidInApp" : "android";
}

/** Directions from wherever the reader is to a place. */
export const navigateUrlOf = (place, platform) =>
  (NAVIGATE[platform] ?? NAVIGATE.web)(position(place));

/** A pin on a place. */
export const placeUrlOf = (place, platform) =>
  (SHOW[platform] ?? SHOW.web)(position(place), encodeURIComponent(place.name));

/** A query of the `[name, value]` pairs that have a value. */
const queryOf = (pairs) =>
  pairs
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join("&");

/** With no `from`, they start wherever the reader is. @returns {DirectionsUrls} */
function urlsOf({ from, via, to, avoid }) {
  const avoidIn = (words) => avoid.flatMap((kind) => words[kind] ?? []).join();
  const forGoogle = queryOf([
    ["origin", from],
    ["destination", to],
    ["waypoints", via.join("|")],
    ["travelmode", "driving"],
    ["avoid", avoidIn(GOOGLE_AVOIDS)],
    ["dir_action", !from && "navigate"],
  ]);
  const forApple = queryOf([
    ["source", from],
    ["destination", to],
    ...via.map((point) => ["waypoint", point]),
    ["mode", "driving"],
    ["avoid", avoidIn(APPLE_AVOIDS)],
  ]);
  return {
    url: `${GOOGLE}/dir/?api=1&${forGoogle}`,
    appleUrl: `${APPLE}/directions?${forApple}`,
  };
}

/**
 * Driving directions through some points, off the kinds of road in `avoid`.
 * `fromHere` leaves out the first point: given an origin that the rider is not
 * at, Google offers only a preview.
 *
 * @returns {DirectionsUrls & {fromHere: DirectionsUrls}}
 */
export function directionsUrlsOf(points, avoid = []) {
  const [from, ...via] = points.map(position);
  const to = via.pop();
  return {
    ...urlsOf({ from, via, to, avoid }),
    fromHere: urlsOf({ via, to, avoid }),
  };
}
