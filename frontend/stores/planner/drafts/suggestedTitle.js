import { LIMITS, clipText } from "#rules";
import { isLoop, lastOf } from "../points";

/** "Market Street, Peel" and "A1, near Peel" are both Peel. Coordinates name no town. */
function townIn(address = "") {
  const town = lastOf(address.split(", ")).replace(/^near /i, "");
  return /\p{L}/u.test(town) ? town : null;
}

/**
 * Where a point is, in a word or two, or null. A name that the rider typed says
 * where to stand, such as "by the pumps", so only the map's words are used.
 */
function whereOf({ name, ownName, detail }) {
  const named = ownName ? null : townIn(name);
  // A hamlet or a pass is better known than the town that it is near.
  return detail?.startsWith("near ")
    ? (named ?? townIn(detail))
    : (townIn(detail) ?? named);
}

function titleFor(points) {
  const [from, to] = [points[0], lastOf(points)].map(whereOf);
  if (!from) return to ? `Ride to ${to}` : "Group ride";
  if (isLoop(points)) return `Loop from ${from}`;
  return to && to !== from ? `${from} to ${to}` : `Ride from ${from}`;
}

/** A title for a plan that has both its ends. */
export default function suggestedTitle(points) {
  return clipText(titleFor(points), LIMITS.title.max);
}
