import { setStringAsync } from "expo-clipboard";
import { privateLinkWarning, shareText } from "#rules";
import { fetchGpx } from "@/api/rides";
import { READER } from "@/config/reader";
import { shareGpx, shareMessage } from "@/platform/share";
import { isOnline } from "./network";
import { isWholeRide, loadRide, withWholeRide } from "./rides";
import { showFailure, showToast } from "./toast";

/** Shows what was `done` with a link, if anything, and who can open it if not everyone. */
function tellOf(url, done) {
  const warning = privateLinkWarning(url);
  const lines = [done, warning && `${warning.title}. ${warning.text}`];
  const text = lines.filter(Boolean).join("\n");
  if (text) showToast({ text, tone: warning ? "info" : "success" });
}

async function copy(text, url, confirmation) {
  if (await setStringAsync(text)) tellOf(url, confirmation);
  else
    showFailure({
      message: "Couldn't copy. Select the link, and copy it yourself",
    });
}

/** `url` is the link that `text` holds. */
async function share(text, url) {
  if (await shareMessage(text)) tellOf(url);
  else await copy(text, url, "Copied. Paste it into your chat");
}

export const copyLink = (url) => copy(url, url, "Link copied");

export const sharePage = ({ title, url }) => share(`${title}\n${url}`, url);

/** A card lacks the organizer's messages, but will do when the ride can't be loaded. */
export async function shareRide(ride) {
  const best =
    isWholeRide(ride) || !isOnline()
      ? ride
      : await loadRide(ride).catch(() => ride);
  await share(shareText(best, { reader: READER }), best.shareUrl);
}

/** Says what changed, which only the whole ride can. Its link gets a fresh preview. */
export const shareUpdate = (ride) =>
  withWholeRide(ride, (whole) =>
    share(shareText(whole, { update: true, reader: READER }), whole.shareUrl),
  );

/** `url` is one of the ride's GPX links. */
export const sendGpx = (ride, url) =>
  fetchGpx(ride.shareSlug, url.split("/").pop())
    .then(shareGpx)
    .catch(showFailure);
