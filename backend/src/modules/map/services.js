import { LIBRARY_VERSION } from "./library.js";
import styleOf from "./style.js";
import { BLANK_TILE, tileId } from "../../region/tiles.js";

export { ICONS } from "./icons.js";
export { BASE_LAYERS, GLOW_BLUR } from "./layers.js";

export const USES = ["region"];

export default function createMapService({ region }) {
  const { id, name, bounds, center, sample } = region.info;
  const readTile = region.mapDb
    .prepare("SELECT data FROM tiles WHERE id = ?")
    .pluck();
  const blank = readTile.get(BLANK_TILE);
  const libraryUrl = `/map/lib/${LIBRARY_VERSION}/`;
  return {
    info: { id, name, bounds, center, sample },
    libraryUrl,
    style: styleOf({ regionId: id, libraryUrl }),
    /** A gzipped vector tile. */
    tile: (z, x, y) => readTile.get(tileId(z, x, y)) ?? blank,
  };
}
