import {
  MINUTE,
  isErasedRide,
  rideStatus,
  toLocalText,
  toMillis,
} from "#rules";
import { GPX_TYPE } from "../../lib/gpx.js";
import { fileStemOf } from "../../utils/fileName.js";
import { refuse } from "../../utils/refusals.js";
import { CALENDAR_TYPE, rideCalendarOf } from "./downloads/calendar.js";
import { garminGpxOf, routeGpxOf, trackGpxOf } from "./downloads/gpx.js";
import liveDrawingOf from "./page/liveDrawing.js";
import ridePage from "./page/ridePage.js";
import roadbookPage from "./page/roadbookPage.js";
import createPinCache from "./pinCache.js";
import { notUnderRide } from "./refusals.js";
import createRideCache from "./rideCache.js";

const DOWNLOADS = {
  route: { make: routeGpxOf, type: GPX_TYPE, ending: ".gpx" },
  track: { make: trackGpxOf, type: GPX_TYPE, ending: "-track.gpx" },
  garmin: { make: garminGpxOf, type: GPX_TYPE, ending: "-garmin.gpx" },
  calendar: { make: rideCalendarOf, type: CALENDAR_TYPE, ending: ".ics" },
};

const NO_PINS = { basis: "none", mapsLinks: [] };

/**
 * A reader, with what their browser says of itself.
 *
 * @typedef {import("#rules").Reader & {platform: import("#rules").MapsPlatform, isInApp: boolean}} PageReader
 */

/** All that is served under a ride's link. An `asker` is as guestWork.js takes it. */
export default function createRideLink(deps) {
  const { map, clock, documents, pictureRenderer } = deps;
  const currentRide = createRideCache(deps);
  const pinCache = createPinCache(deps);
  const document = ({ edition, asker }, variant, make) =>
    documents.find(asker, `${edition} ${variant}`, make);

  async function rideWithLine(slug, asker) {
    const ride = await currentRide(slug, asker);
    return isErasedRide(ride.view) ? refuse(notUnderRide(slug)) : ride;
  }

  function pageOf(ride, variant, reader, draw) {
    const { view } = ride;
    const now = clock.now();
    // Nothing on a page moves faster than the ride's own minutes.
    const minute = Math.floor((now - toMillis(view.kickoffAt)) / MINUTE);
    return document(ride, [...variant, minute, Object.values(reader)], () =>
      draw({
        view,
        now,
        reader,
        pictures: pictureRenderer.picturesOf(view),
      }),
    );
  }

  return {
    /** The page waits for the links to a maps app only when `openWay` names one. */
    async page(slug, reader, openWay, asker) {
      const ride = await currentRide(slug, asker);
      let pins = NO_PINS;
      if (!isErasedRide(ride.view)) {
        pins = openWay
          ? await pinCache.find(ride.view)
          : pinCache.peek(ride.view);
      }
      return pageOf(ride, ["page", openWay, pins?.basis], reader, (input) =>
        ridePage({
          ...input,
          openWay,
          mapsLinks: pins?.mapsLinks,
          libraryUrl: map.libraryUrl,
        }),
      );
    },

    roadbook: async (slug, reader, asker) =>
      pageOf(
        await rideWithLine(slug, asker),
        ["roadbook"],
        reader,
        roadbookPage,
      ),

    async publicRide(slug, asker) {
      const ride = await currentRide(slug, asker);
      const { view } = ride;
      const { basis, mapsLinks } = isErasedRide(view)
        ? NO_PINS
        : await pinCache.find(view);
      const status = rideStatus(view, clock.now());
      return document(ride, ["json", status, basis], () => {
        const { placeMarks, legAvoids, ...fields } = view;
        return JSON.stringify({ ...fields, status, mapsLinks });
      });
    },

    async drawing(slug, asker) {
      const ride = await rideWithLine(slug, asker);
      return document(ride, ["drawing"], () =>
        JSON.stringify(liveDrawingOf(ride.view)),
      );
    },

    /** Without a `reader`, a file is worded for anyone. */
    async download(slug, kind, asker, reader) {
      const { make, type, ending } = DOWNLOADS[kind];
      const find = type === GPX_TYPE ? rideWithLine : currentRide;
      const ride = await find(slug, asker);
      const { view } = ride;
      const pins = kind === "garmin" ? await pinCache.find(view) : NO_PINS;
      const day = toLocalText(view.kickoffAt, view.zone).slice(0, 10);
      const variant = [kind, pins.basis, Object.values(reader ?? {})];
      return {
        packed: await document(ride, variant, () =>
          make(view, { ...pins, reader }),
        ),
        type,
        fileName: `${day}-${fileStemOf(view.title)}${ending}`,
      };
    },

    /** The ride's present picture of one kind: `{version, bytes}`. */
    async picture(slug, kind, asker) {
      const { view } = await currentRide(slug, asker);
      const { version, draw } = pictureRenderer.picturesOf(view)[kind];
      return { version, bytes: await draw() };
    },

    async refuseUnder(slug, asker) {
      await currentRide(slug, asker);
      refuse(notUnderRide(slug));
    },

    close: pinCache.close,
  };
}
