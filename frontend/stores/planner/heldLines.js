import { isSamePosition, reversedLine } from "#rules";

// A held line is found by its ends and options, so most edits need do nothing
// about it. These are the two that change those and mean to keep the roads.

/** The ids of the points that a line ran between. Where a place comes twice, they are the closest pair. */
function endIdsOf({ from, to }, points) {
  let [start, best] = [-1, null];
  points.forEach((point, i) => {
    if (!point) return;
    if (start >= 0 && isSamePosition(point, to) && !(best?.gap <= i - start))
      best = { gap: i - start, ids: [points[start].id, point.id] };
    if (isSamePosition(point, from)) start = i;
  });
  return best?.ids ?? [];
}

const avoidedCountOf = ({ options }) => options.avoidRoads.length;

/** A plan's lines, with each turned round whose ends come in the other order among `points`. */
export function turnedWith({ heldLines, points: before }, points) {
  const ids = points.map((point) => point?.id);
  function isTurned(line) {
    const [from, to] = endIdsOf(line, before).map((id) => ids.indexOf(id));
    return to >= 0 && from > to;
  }
  // The oldest comes first, so that a second reversal finds the original line and
  // not its way round one-way streets. A way round an avoided road still wins.
  const turned = heldLines
    .filter(isTurned)
    .map(reversedLine)
    .reverse()
    .sort((a, b) => avoidedCountOf(b) - avoidedCountOf(a));
  return [...turned, ...heldLines.filter((line) => !isTurned(line))];
}

/** Some lines, as if they had been made for other options. */
export const asMadeFor = (heldLines, options) =>
  heldLines.map((line) => ({
    ...line,
    options: { ...line.options, ...options },
  }));
