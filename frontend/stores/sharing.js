import { setStringAsync } from "expo-clipboard";
import { shareText } from "#rules";
import { fetchGpx } from "@/api/rides";
import { READER } from "@/config/reader";
import { shareGpx, shareMessage } from "@/platform/share";
import { isOnline } from "./network";
import { isWholeRide, loadRide, withWholeRide } from "./rides";
import { showFailure, showToast } from "./toast";

async function copy(text, confirmation) {
  if (await setStringAsync(text))
    showToast({ text: confirmation, tone: "success" });
  else
    showFailure({
      message: "Couldn't copy. Select the link, and copy it yourself",
    });
}

async function share(text) {
  if (!(await shareMessage(text)))
    await copy(text, "Copied. Paste it into your chat");
}

export const copyLink = (url) => copy(url, "Link copied");

export const sharePage = ({ title, url }) => share(`${title}\n${url}`);

/** A card lacks the organizer's messages, but will do when the ride can't be loaded. */
export async function shareRide(ride) {
  const best =
    isWholeRide(ride) || !isOnline()
      ? ride
      : await loadRide(ride).catch(() => ride);
  await share(shareText(best, { reader: READER }));
}

/** Says what changed, which only the whole ride can. Its link gets a fresh preview. */
export const shareUpdate = (ride) =>
  withWholeRide(ride, (whole) =>
    share(shareText(whole, { update: true, reader: READER })),
  );

/** `url` is one of the ride's GPX links. */
export const sendGpx = (ride, url) =>
  fetchGpx(ride.shareSlug, url.split("/").pop())
    .then(shareGpx)
    .catch(showFailure);
