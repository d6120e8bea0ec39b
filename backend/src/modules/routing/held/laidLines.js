import { LRUCache } from "lru-cache";
import { polylineOf, sizeOfSegment } from "../line/describe.js";
import lay from "./laying.js";

/** About 70 bytes each, and most are shared with the kept segments. */
const KEPT_POINTS = 100_000;

/**
 * Keeps segments by their polylines. The line that one reply shows comes back
 * held in the next request, and is then known without being laid on the map.
 */
export default function createLaidLines() {
  const kept = new LRUCache({
    maxSize: KEPT_POINTS,
    sizeCalculation: (segment) => Math.ceil(sizeOfSegment(segment)),
  });
  return {
    remember: (segment) => kept.set(polylineOf(segment), segment),
    async lay(polyline, tools) {
      const segment = kept.get(polyline) ?? (await lay(polyline, tools));
      kept.set(polyline, segment);
      return segment;
    },
  };
}
