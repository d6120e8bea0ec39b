import { isApplePlatform } from "#rules";
import { markup } from "../../../utils/markup.js";

/** In a chat app's own browser, how to get out of it. `what` is what may fail there. */
export default function inAppHint({ isInApp, platform }, what) {
  const steps = isApplePlatform(platform)
    ? markup`Tap its ••• or share button, then <b>Open in Safari</b> or <b>Open in browser</b>.`
    : markup`Tap its ⋮ menu, then <b>Open in browser</b> or <b>Open in Chrome</b>.`;
  return (
    isInApp &&
    markup`<p class="notice in-app">${what} may not work inside this app. ${steps}</p>`
  );
}
