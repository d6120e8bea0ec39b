import { LRUCache } from "lru-cache";
import { MINUTE, rideStatus, toMillis } from "#rules";
import HttpError from "../../utils/HttpError.js";
import calendarOf from "./downloads/calendar.js";
import fileStemOf from "./downloads/fileName.js";
import { garminGpxOf, routeGpxOf } from "./downloads/gpx.js";
import { pack } from "./packed.js";
import liveDrawingOf from "./page/liveDrawing.js";
import ridePage from "./page/ridePage.js";
import createStudio from "./pictures/studio.js";
import createRideCache from "./rideCache.js";

const CACHE_BYTES = 32 * 2 ** 20;

const GPX = "application/gpx+xml; charset=utf-8";
const DOWNLOADS = {
  route: { make: routeGpxOf, type: GPX, ending: ".gpx" },
  garmin: { make: garminGpxOf, type: GPX, ending: "-garmin.gpx" },
  calendar: {
    make: calendarOf,
    type: "text/calendar; charset=utf-8",
    ending: ".ics",
  },
};

export default function createShareService({
  rides,
  map,
  config,
  clock,
  logger,
}) {
  const currentRide = createRideCache(rides);
  const studio = createStudio({ map });
  const documents = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ plain, gzipped }) => plain.length + gzipped.length,
    memoMethod: (_key, _stale, { context: make }) => pack(make()),
  });
  const document = (ride, variant, make) =>
    documents.memo(`${ride.edition} ${variant}`, { context: make });

  return {
    /** `reader` is `{units, platform}`. */
    async page(slug, reader) {
      const ride = await currentRide(slug);
      const { view } = ride;
      const now = clock.now();
      // Nothing on a page moves faster than the ride's own minutes.
      const minute = Math.floor((now - toMillis(view.kickoffAt)) / MINUTE);
      return document(
        ride,
        `${minute} ${reader.units} ${reader.platform}`,
        () =>
          ridePage({
            ...reader,
            view,
            now,
            pictures: studio.picturesOf(view),
            libraryUrl: map.libraryUrl,
          }),
      );
    },

    async publicRide(slug) {
      const ride = await currentRide(slug);
      const status = rideStatus(ride.view, clock.now());
      return document(ride, status, () =>
        JSON.stringify({ ...ride.view, status }),
      );
    },

    async drawing(slug) {
      const ride = await currentRide(slug);
      return document(ride, "drawing", () =>
        JSON.stringify(liveDrawingOf(ride.view)),
      );
    },

    async download(slug, kind) {
      const ride = await currentRide(slug);
      const { make, type, ending } = DOWNLOADS[kind];
      return {
        packed: document(ride, kind, () => make(ride.view)),
        type,
        fileName: fileStemOf(ride.view) + ending,
      };
    },

    /** The ride's present picture of one kind: `{version, bytes}`. */
    async picture(slug, kind) {
      const { view } = await currentRide(slug);
      const { version, draw } = studio.picturesOf(view)[kind];
      return { version, bytes: await draw() };
    },

    /** What tells iOS to open ride links in the app, or null with no app id. */
    appLinks() {
      if (!config.appleAppId) return null;
      // Downloads and pictures lie under a ride's link, and stay in the browser.
      const components = [{ "/": "/r/*/?*", exclude: true }, { "/": "/r/*" }];
      return {
        applinks: { details: [{ appIDs: [config.appleAppId], components }] },
      };
    },

    /** The status of a problem page. A fault of ours is never "not found". */
    statusOf(error) {
      if (error instanceof HttpError) return error.status;
      logger.error("A ride link failed", { error: error.stack });
      return 503;
    },

    close: studio.close,
  };
}
