import { tidyName } from "../../../src/region/placeNames.js";
import { namedPlaceOf } from "../places/placeTags.js";

const FROM_SEARCH = /^(pass|viewpoint|fuel|cafe)$/;
const METERS_PER_FOOT = 0.3048;

/** Whole metres from an `ele` tag, or undefined. */
export function heightOf(ele = "") {
  const [, number, unit] =
    /^(-?\d+(?:[.,]\d{1,2}|\.\d+)?) ?(m|ft|')?$/.exec(ele.trim()) ?? [];
  const scale = unit && unit !== "m" ? METERS_PER_FOOT : 1;
  const meters = Math.round(Number(number?.replace(",", ".")) * scale);
  return meters < 9000 ? meters : undefined;
}

const isCarPark = (tags) =>
  /^(motorcycle_)?parking$/.test(tags.amenity) &&
  !/^(private|no|customers|permit|residents|employees)$/.test(tags.access) &&
  !/^(lane|street_side|on_kerb|half_on_kerb|garage_boxes|carports)$/.test(
    tags.parking,
  );

function classOf(tags, place) {
  if (FROM_SEARCH.test(place?.kind)) return place.kind;
  if (tags.name && /^(peak|volcano)$/.test(tags.natural)) return "peak";
  return isCarPark(tags) ? "parking" : null;
}

/**
 * What a rider steers by, or null: `{class, name, label?, height?}`. The `name`
 * is for a plan, and the `label` is written on the map.
 */
export function landmarkOf(tags) {
  if (!tags.amenity && !tags.name && !tags.tourism) return null;
  const place = namedPlaceOf(tags);
  const kind = classOf(tags, place);
  const name = kind && tidyName(place?.name ?? "Car park");
  if (!name) return null;
  const height = /^(pass|peak)$/.test(kind) ? heightOf(tags.ele) : undefined;
  const label = height === undefined ? name : `${name}\n${height} m`;
  return {
    class: kind,
    name,
    height,
    label: tags.name || tags.brand ? label : undefined,
  };
}
