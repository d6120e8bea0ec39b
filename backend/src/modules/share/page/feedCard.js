import { isAndroidPlatform, isApplePlatform } from "#rules";
import { markup } from "../../../utils/markup.js";
import { icon } from "./icons.js";
import inAppHint from "./inAppHint.js";

/** The ways to subscribe that work on a platform, the likeliest first. */
function linksOf(feedUrl, platform) {
  const webcal = feedUrl.replace(/^https?/, "webcal");
  const google = {
    label: "Subscribe in Google Calendar",
    url: `https://calendar.google.com/calendar/render?cid=${encodeURIComponent(webcal)}`,
  };
  // Nothing on Android opens a webcal: address.
  if (isAndroidPlatform(platform)) return [google];
  return isApplePlatform(platform)
    ? [{ label: "Subscribe in Apple Calendar", url: webcal }, google]
    : [google, { label: "Subscribe in a calendar app", url: webcal }];
}

export default function feedCard(feedUrl, reader) {
  const buttons = linksOf(feedUrl, reader.platform).map(
    ({ label, url }, i) =>
      markup`<a class="button${i > 0 && " quiet"}" href="${url}">${label}</a>`,
  );
  return markup`<section class="card feed">
    <h2>Get these rides in your calendar</h2>
    <p>New and changed rides follow by themselves, and a canceled one is marked or disappears. A calendar can be a day or more behind, so check here before you set off.</p>
    ${inAppHint(reader, "Subscribing")}
    ${buttons}
    <p><small>Or give your calendar this address. In Google Calendar, that is Other calendars, From URL, on a computer.</small>
    <span class="address">${feedUrl}</span></p>
    <button type="button" class="button quiet copy">${icon("copy")}<span aria-live="polite">Copy the address</span></button>
    </section>`;
}
