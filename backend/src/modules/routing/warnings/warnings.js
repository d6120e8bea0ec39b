import { WARNING_LABELS } from "#rules";

const KIND_ORDER = Object.keys(WARNING_LABELS);
const SHORTEST_METERS = { unpaved: 15, narrow: 200 };
/** Stretches of one kind with less than this between them are one warning. Riders need to know of each ford. */
const joinMetersOf = ({ kind }) => (kind === "ford" ? 50 : 1000);

const endOf = ({ fromMeters, distanceMeters }) => fromMeters + distanceMeters;

function warningOf(group) {
  const { kind, lat, lng, rule } = group.reduce((a, b) =>
    b.distanceMeters > a.distanceMeters ? b : a,
  );
  // A gate may stand on a road that is shut too, and is not counted twice.
  let [meters, end] = [0, 0];
  for (const stretch of group) {
    meters += Math.max(0, endOf(stretch) - Math.max(end, stretch.fromMeters));
    end = Math.max(end, endOf(stretch));
  }
  return {
    kind,
    distanceMeters: Math.round(meters),
    lat,
    lng,
    fromIndex: group[0].fromIndex,
    toIndex: Math.max(...group.map(({ toIndex }) => toIndex)),
    ...(rule && { rule }),
  };
}

/** Stretches, in riding order, as the API's warnings: the gravest kind first. */
export function warningsOf(stretches) {
  const groups = [];
  const latest = new Map();
  for (const stretch of stretches) {
    const key = `${stretch.kind} ${stretch.rule}`;
    const group = latest.get(key);
    if (
      group &&
      stretch.fromMeters - endOf(group.at(-1)) < joinMetersOf(stretch)
    ) {
      group.push(stretch);
    } else groups.push(latest.set(key, [stretch]).get(key));
  }
  return groups
    .map(warningOf)
    .filter(
      ({ kind, distanceMeters }) =>
        distanceMeters >= (SHORTEST_METERS[kind] ?? 0),
    )
    .sort((a, b) => KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind));
}
