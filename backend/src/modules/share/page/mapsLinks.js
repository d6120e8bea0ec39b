const position = ({ lat, lng }) => `${lat.toFixed(5)},${lng.toFixed(5)}`;

const LINKS = {
  apple: (place) => `https://maps.apple.com/?daddr=${position(place)}&dirflg=d`,
  android: (place) => `geo:${position(place)}?q=${position(place)}`,
  web: (place) =>
    `https://www.google.com/maps/dir/?api=1&destination=${position(place)}`,
};

/**
 * Which kind of link opens this reader's own maps app. Android offers a `geo:`
 * link to every installed one, but a web view inside a chat app may refuse it.
 */
export function platformOf(userAgent = "") {
  if (/iPhone|iPad|Macintosh/.test(userAgent)) return "apple";
  return userAgent.includes("Android") && !userAgent.includes("; wv)")
    ? "android"
    : "web";
}

export const mapsLink = (place, platform) => LINKS[platform](place);
