import { LRUCache } from "lru-cache";
import { directionsUrlsOf, placesOfRide } from "#rules";
import createFairQueue from "../../lib/fairQueue.js";
import { pinsByShape } from "../fitting/services.js";
import { fingerprintOf } from "./packed.js";

/**
 * The fitting service's pins for a line, with its parts made into links.
 *
 * @typedef {object} RidePins
 * @property {{lat: number, lng: number, name: string, via: boolean}[]} garminPoints
 * @property {import("#rules").MapsLink[]} mapsLinks
 * @property {"roads" | "shape" | "busy"} basis "busy" is "shape" only because the engine was busy, and is not kept.
 */

const MOST_LINES = 200;
const PREPARE_AFTER_MS = 1000;
// The app gives up after 10 seconds, and the work itself can take a few.
const QUEUE = {
  atOnce: 1,
  mostEach: 10,
  waitMs: 6000,
  busyMessage: "Too many rides are being pinned",
};

const inputOf = (view) => ({
  polyline: view.routePolyline,
  places: placesOfRide(view).map(({ name, lat, lng }, i) => ({
    name,
    lat,
    lng,
    lineIndex: view.placeMarks[i].lineIndex,
  })),
  legAvoids: view.legAvoids,
  // A closure belongs to a date, and a new date should cost nothing.
  warnings: view.warnings.filter(({ kind }) => kind !== "closed"),
});

/** Pins cost the routing engine time, so they are kept by the line, through every other edit. */
export default function createPinCache({ fitting, places, logger, guestWork }) {
  const turnsOf = createFairQueue(QUEUE);

  async function pinsOf(view) {
    const ride = { ...inputOf(view), settlementAt: places.settlementAt };
    try {
      return await turnsOf()(() => fitting.pinsOf(ride));
    } catch (error) {
      if (error.code !== "busy") throw error;
      const pins = await guestWork("pins", () => pinsByShape(inputOf(view)));
      return { ...pins, basis: "busy" };
    }
  }

  function mapsLinkOf({ fromMeters, toMeters, points, avoid }) {
    const end = points.at(-1);
    return {
      ...directionsUrlsOf(points, avoid),
      fromMeters,
      toMeters,
      ...(end.name
        ? { endsAt: end.name }
        : { endsNear: places.settlementAt(end)?.name }),
    };
  }

  const cache = new LRUCache({
    max: MOST_LINES,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: view }) {
      const { mapsParts, ...pins } = await pinsOf(view);
      return { ...pins, mapsLinks: mapsParts.map(mapsLinkOf) };
    },
  });

  const keys = new WeakMap();
  function keyOf(view) {
    if (!keys.has(view)) {
      keys.set(view, fingerprintOf(JSON.stringify(inputOf(view))));
    }
    return keys.get(view);
  }

  /** @returns {Promise<RidePins>} */
  async function find(view) {
    const pins = await cache.fetch(keyOf(view), { context: view });
    if (pins.basis === "busy") cache.delete(keyOf(view));
    return pins;
  }

  let timer = null;
  let preparing = null;
  const prepare = (view) =>
    find(view)
      .catch(({ stack }) => logger.error("Pins failed", { error: stack }))
      .finally(() => (timer = null));

  return {
    find,

    /** The pins if they are at hand. If not, they are worked out soon, one ride at a time. */
    peek(view) {
      const pins = cache.get(keyOf(view));
      if (!pins) {
        timer ??= setTimeout(
          () => (preparing = prepare(view)),
          PREPARE_AFTER_MS,
        );
      }
      return pins;
    },

    async close() {
      clearTimeout(timer);
      await preparing;
    },
  };
}
