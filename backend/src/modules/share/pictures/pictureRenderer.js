import { setImmediate as nextTurn } from "node:timers/promises";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import { Piscina } from "piscina";
import { MINUTE, decodePolyline } from "#rules";
import { MAX_TILE_ZOOM } from "../../../region/tiles.js";
import HttpError from "../../../utils/HttpError.js";
import { BASE_LAYERS } from "../../map/services.js";
import { fingerprintOf } from "../packed.js";
import { frameAround, tilesOf } from "./frame.js";
import { PICTURES } from "./kinds.js";
import { subjectOf } from "./subjects.js";

const CACHE_BYTES = 32 * 2 ** 20;
const MAX_WAITING = 24;

const BUSY = {
  status: 503,
  code: "busy",
  message: "The server is busy drawing maps. Try again in a moment",
};

/** Draws ride pictures in a worker thread: one at a time, and each only once. */
export default function createPictureRenderer({ map }) {
  const finished = new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: (bytes) => bytes.length,
  });
  const underWay = new Map();
  const known = new WeakMap();
  const inTurn = pLimit(1);
  const look = fingerprintOf(JSON.stringify([BASE_LAYERS, PICTURES]));
  let workers;

  async function drawInWorker(subject) {
    const { width, height, panelWidth = 0 } = PICTURES[subject.kind];
    const { points, polyline } = subject.route;
    const frame = frameAround([...points, ...decodePolyline(polyline)], {
      width: width - panelWidth,
      height,
    });
    const tiles = [];
    for (const tile of tilesOf(frame, MAX_TILE_ZOOM)) {
      await nextTurn();
      const bytes = map.tile(tile.z, tile.x, tile.y);
      if (bytes) tiles.push({ ...tile, bytes });
    }
    workers ??= new Piscina({
      filename: new URL("worker.js", import.meta.url).href,
      minThreads: 0,
      maxThreads: 1,
      idleTimeout: 30 * MINUTE,
    });
    const sampleMap = map.info.sample;
    const job = { ...subject, frame, tiles, sampleMap, layers: BASE_LAYERS };
    return Buffer.from(await workers.run(job));
  }

  async function drawAndKeep(version, subject) {
    try {
      const bytes = await inTurn(() => drawInWorker(subject));
      finished.set(version, bytes);
      return bytes;
    } finally {
      underWay.delete(version);
    }
  }

  function pictureOf(kind, view) {
    const subject = subjectOf(kind, view);
    const version = fingerprintOf(JSON.stringify([subject, look, map.info.id]));
    return {
      version,
      file: `${kind}.${version}.${PICTURES[kind].extension}`,
      async draw() {
        if (finished.has(version)) return finished.get(version);
        if (!underWay.has(version)) {
          if (underWay.size > MAX_WAITING) throw new HttpError(BUSY);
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
            kinds.map((kind) => [kind, pictureOf(kind, view)]),
          ),
        );
      }
      return known.get(view);
    },

    async close() {
      await Promise.allSettled(underWay.values());
      await workers?.destroy();
    },
  };
}
