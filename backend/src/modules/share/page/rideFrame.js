import { isErasedRide } from "#rules";
import { WIDE_MAP_MEDIA } from "./mapCard.js";

/** What a ride's page and its roadbook both give `livePage`. A visit to either keeps a copy of both. */
export default function rideFrameOf({ view, pictures }) {
  const link = `/r/${view.shareSlug}`;
  if (isErasedRide(view)) return { copy: { link, pages: [] } };
  return {
    reportSlug: view.shareSlug,
    copy: {
      link,
      pages: [link, `${link}/roadbook`],
      maps: ["map", "large-map"].map(
        (kind) => `${link}/${pictures[kind].file}`,
      ),
      wideMedia: WIDE_MAP_MEDIA,
    },
  };
}
