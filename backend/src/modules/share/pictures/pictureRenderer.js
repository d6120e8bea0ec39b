import { setImmediate as nextTurn } from "node:timers/promises";
import { LRUCache } from "lru-cache";
import { MINUTE, decodePolyline } from "#rules";
import createFairQueue from "../../../lib/fairQueue.js";
import { createHelper } from "../../../lib/helperProcess.js";
import { MAX_TILE_ZOOM } from "../../../region/tiles.js";
import { BASE_LAYERS, ICONS } from "../../map/services.js";
import { fingerprintOf } from "../packed.js";
import { frameAround, tilesOf } from "./frame.js";
import { PICTURES } from "./kinds.js";
import { subjectOf } from "./subjects.js";

const CACHE_BYTES = 4 * 2 ** 20;
/** A new ride asks for its pictures within moments, and then the memory can go. */
const HELPER = { idleMs: MINUTE / 2, timeLimitMs: MINUTE };
const QUEUE = {
  atOnce: 1,
  mostEach: 25,
  busyMessage: "The server is busy drawing maps. Try again in a moment",
};

function positionsOf({ points, polyline, around }) {
  if (!around) return [...points, ...decodePolyline(polyline)];
  const [west, south, east, north] = around;
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

/** Draws ride pictures in a helper process: one at a time, and each only once. */
export default function createPictureRenderer({ map }) {
  const finished = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: (bytes) => bytes.length,
  });
  const underWay = new Map();
  const known = new WeakMap();
  const turnsOf = createFairQueue(QUEUE);
  const look = fingerprintOf(JSON.stringify([BASE_LAYERS, ICONS, PICTURES]));
  const helper = createHelper(
    new URL("pictureProcess.js", import.meta.url),
    HELPER,
  );

  async function mapUnder({ kind, route }) {
    const { width, height, panelWidth = 0 } = PICTURES[kind];
    const frame = frameAround(positionsOf(route), {
      width: width - panelWidth,
      height,
    });
    const tiles = [];
    for (const tile of tilesOf(frame, MAX_TILE_ZOOM)) {
      await nextTurn();
      const bytes = map.tile(tile.z, tile.x, tile.y);
      if (bytes) tiles.push({ ...tile, bytes });
    }
    return { frame, tiles, sampleMap: map.info.sample };
  }

  async function drawInHelper(subject) {
    const base = subject.route && (await mapUnder(subject));
    return Buffer.from(await helper.ask({ ...subject, ...base }));
  }

  async function drawAndKeep(version, subject) {
    try {
      const bytes = await turnsOf()(() => drawInHelper(subject));
      finished.set(version, bytes);
      return bytes;
    } finally {
      underWay.delete(version);
    }
  }

  function pictureOf(subject) {
    const { kind } = subject;
    const version = fingerprintOf(JSON.stringify([subject, look, map.info.id]));
    return {
      version,
      file: `${kind}.${version}.${PICTURES[kind].extension}`,
      async draw() {
        if (finished.has(version)) return finished.get(version);
        if (!underWay.has(version)) {
          underWay.set(version, drawAndKeep(version, subject));
        }
        return underWay.get(version);
      },
    };
  }

  return {
    /** A view's pictures by kind. `version` and `file` change with what they show. */
    picturesOf(view) {
      if (!known.has(view)) {
        const kinds = Object.keys(PICTURES);
        known.set(
          view,
          Object.fromEntries(
            kinds.map((kind) => [kind, pictureOf(subjectOf(kind, view))]),
          ),
        );
      }
      return known.get(view);
    },

    /** The preview of an organizer's page, as one of those. */
    pagePictureOf: ({ title }) =>
      pictureOf({ kind: "preview", page: { title } }),

    async close() {
      await Promise.allSettled(underWay.values());
      await helper.close();
    },
  };
}
