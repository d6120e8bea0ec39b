import { WARNING_LABELS } from "#rules";

const KIND_ORDER = Object.keys(WARNING_LABELS);
const SHORTEST_METERS = 15;
/** Stretches of one kind with less than this between them are one warning. */
const JOIN_METERS = 1000;

/** Stretches, in riding order, as the API's warnings: the gravest kind first. */
export function warningsOf(stretches) {
  const groups = [];
  const latest = {};
  for (const stretch of stretches) {
    const last = latest[stretch.kind]?.at(-1);
    if (
      last &&
      stretch.fromMeters - last.fromMeters - last.distanceMeters < JOIN_METERS
    ) {
      latest[stretch.kind].push(stretch);
    } else groups.push((latest[stretch.kind] = [stretch]));
  }
  return groups
    .map((group) => {
      const { kind, lat, lng } = group.reduce((a, b) =>
        b.distanceMeters > a.distanceMeters ? b : a,
      );
      const distanceMeters = Math.round(
        group.reduce((sum, each) => sum + each.distanceMeters, 0),
      );
      return {
        kind,
        distanceMeters,
        lat,
        lng,
        fromIndex: group[0].fromIndex,
        toIndex: group.at(-1).toIndex,
      };
    })
    .filter(
      ({ kind, distanceMeters }) =>
        kind !== "unpaved" || distanceMeters >= SHORTEST_METERS,
    )
    .sort((a, b) => KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind));
}
