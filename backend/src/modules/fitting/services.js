import createGpxImports from "./gpx/imports.js";

export const USES = ["region", "places", "routing"];

/** Finds the few points that make our router follow a given line. */
export default function createFittingService({ region, places, routing }) {
  const imports = createGpxImports(region.dir);
  return {
    async importFile(bytes) {
      const found = await imports.run(bytes);
      return {
        ...found,
        points: found.points.map(routing.named),
        departures: found.departures.map((spot) => ({
          ...spot,
          place: places.townAt(spot),
        })),
      };
    },
    close: imports.close,
  };
}
