// Links that open the reader's own maps app. They follow Google's "Maps URLs"
// and Apple's "Adopting unified Maps URLs".

const position = ({ lat, lng }) => `${lat.toFixed(5)},${lng.toFixed(5)}`;

const GOOGLE_DIRECTIONS = "https://www.google.com/maps/dir/?api=1";

const NAVIGATE = {
  // The older form, which every version of iOS opens.
  apple: (to) => `https://maps.apple.com/?daddr=${to}&dirflg=d`,
  android: (to) => `geo:${to}?q=${to}`,
  web: (to) => `${GOOGLE_DIRECTIONS}&destination=${to}`,
};

const SHOW = {
  apple: (at, name) =>
    `https://maps.apple.com/?ll=${at}&q=${encodeURIComponent(name)}`,
  android: NAVIGATE.android,
  web: (at) => `https://www.google.com/maps/search/?api=1&query=${at}`,
};

/**
 * Which kind of link opens a browser's own maps app. Android offers a `geo:`
 * link to every installed one, but a web view inside a chat app may refuse it.
 *
 * @returns {"apple" | "android" | "web"}
 */
export function platformOf(userAgent = "") {
  if (/iPhone|iPad|Macintosh/.test(userAgent)) return "apple";
  return userAgent.includes("Android") && !userAgent.includes("; wv)")
    ? "android"
    : "web";
}

/** Directions from wherever the reader is to a place. */
export const navigateUrlOf = (place, platform = "web") =>
  NAVIGATE[platform](position(place));

/** A pin on a place. */
export const placeUrlOf = (place, platform = "web") =>
  SHOW[platform](position(place), place.name);

/** Driving directions through some points: `url` for Google Maps, and `appleUrl`. */
export function directionsUrlsOf(points) {
  const [from, ...via] = points.map(position).map(encodeURIComponent);
  const to = via.pop();
  const forGoogle = via.length > 0 ? `&waypoints=${via.join("%7C")}` : "";
  const forApple = via.map((point) => `&waypoint=${point}`).join("");
  return {
    url: `${GOOGLE_DIRECTIONS}&origin=${from}&destination=${to}${forGoogle}&travelmode=driving`,
    appleUrl: `https://maps.apple.com/directions?source=${from}&destination=${to}${forApple}&mode=driving`,
  };
}
