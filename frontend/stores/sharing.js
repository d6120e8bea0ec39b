import { setStringAsync } from "expo-clipboard";
import { shareText } from "#rules";
import { fetchGpx } from "@/api/rides";
import { READER } from "@/config/reader";
import { shareGpx, shareMessage } from "@/platform/share";
import { showFailure, showToast } from "./toast";

async function copy(text, confirmation) {
  if (await setStringAsync(text))
    showToast({ text: confirmation, tone: "success" });
  else
    showFailure({
      message: "Couldn't copy. Select the link under Public link",
    });
}

export const copyLink = (ride) => copy(ride.shareUrl, "Link copied");

/** With `update`, the text says what changed and its link gets a fresh preview. */
export async function shareRide(ride, { update = false } = {}) {
  const text = shareText(ride, { update, reader: READER });
  if (!(await shareMessage(text)))
    await copy(text, "Copied. Paste it into your chat");
}

export const sendGpx = (ride) =>
  fetchGpx(ride.shareSlug).then(shareGpx).catch(showFailure);
