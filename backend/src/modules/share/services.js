import { LRUCache } from "lru-cache";
import {
  MINUTE,
  isErasedRide,
  rideStatus,
  toLocalText,
  toMillis,
} from "#rules";
import { GPX_TYPE } from "../../lib/gpx.js";
import { fileStemOf } from "../../utils/fileName.js";
import HttpError from "../../utils/HttpError.js";
import { NOT_FOUND, refuse } from "../../utils/refusals.js";
import calendarOf from "./downloads/calendar.js";
import { garminGpxOf, routeGpxOf } from "./downloads/gpx.js";
import { pack } from "./packed.js";
import liveDrawingOf from "./page/liveDrawing.js";
import ridePage from "./page/ridePage.js";
import createPictureRenderer from "./pictures/pictureRenderer.js";
import createRideCache from "./rideCache.js";

const CACHE_BYTES = 32 * 2 ** 20;

const DOWNLOADS = {
  route: { make: routeGpxOf, type: GPX_TYPE, ending: ".gpx" },
  garmin: { make: garminGpxOf, type: GPX_TYPE, ending: "-garmin.gpx" },
  calendar: {
    make: calendarOf,
    type: "text/calendar; charset=utf-8",
    ending: ".ics",
  },
};

export const USES = [
  "clock",
  "config",
  "logger",
  "rides",
  "pages",
  "map",
  "fitting",
];

export default function createShareService({
  rides,
  map,
  config,
  clock,
  logger,
}) {
  const currentRide = createRideCache(rides);
  const pictureRenderer = createPictureRenderer({ map });
  const documents = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ plain, gzipped }) => plain.length + gzipped.length,
    memoMethod: (_key, _stale, { context: make }) => pack(make()),
  });
  const document = (ride, variant, make) =>
    documents.memo(`${ride.edition} ${variant}`, { context: make });

  return {
    /** `reader` is a `Reader` with its `platform`. */
    async page(slug, reader) {
      const ride = await currentRide(slug);
      const { view } = ride;
      const now = clock.now();
      // Nothing on a page moves faster than the ride's own minutes.
      const minute = Math.floor((now - toMillis(view.kickoffAt)) / MINUTE);
      return document(ride, `${minute} ${Object.values(reader)}`, () =>
        ridePage({
          reader,
          platform: reader.platform,
          view,
          now,
          pictures: pictureRenderer.picturesOf(view),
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
      const { view } = ride;
      if (type === GPX_TYPE && isErasedRide(view)) refuse(NOT_FOUND);
      const day = toLocalText(view.kickoffAt, view.zone).slice(0, 10);
      return {
        packed: document(ride, kind, () => make(view)),
        type,
        fileName: `${day}-${fileStemOf(view.title)}${ending}`,
      };
    },

    /** The ride's present picture of one kind: `{version, bytes}`. */
    async picture(slug, kind) {
      const { view } = await currentRide(slug);
      const { version, draw } = pictureRenderer.picturesOf(view)[kind];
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

    close: pictureRenderer.close,
  };
}
