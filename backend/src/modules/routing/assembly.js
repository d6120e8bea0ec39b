import { encodePolyline, metersBetween, pointAlong } from "#rules";
import { totalAt } from "../../region/ridingTime.js";

const FERRY_BOARDING_SECONDS = 15 * 60;
/** Slowing to park, and getting a group moving again. */
const SECONDS_PER_LEG = 20;

function encodePiece({ segment, from, to }, lastPoint) {
  const first = segment.line[from];
  const joins = lastPoint?.lat === first.lat && lastPoint.lng === first.lng;
  const isWhole = to - from === segment.line.length - 1;
  const tail = isWhole
    ? segment.encodedTail
    : encodePolyline(segment.line.slice(from + 1, to + 1), first);
  return {
    joins,
    text: (joins ? "" : encodePolyline([first], lastPoint)) + tail,
  };
}

/**
 * Joins the pieces between a route's points into one line. `marks` says where
 * each point falls on it, and `stretches` where the roads worth a warning do.
 */
export default function assemble(pieces, points) {
  const legs = [];
  const stretches = [];
  const marks = [{ lineIndex: 0, meters: 0 }];
  let polyline = "";
  let lastPoint;
  let [lineIndex, meters, seconds, bendMeters] = [-1, 0, 0, 0];
  let legStart = { meters, seconds };

  pieces.forEach((piece, i) => {
    const { segment, from, to } = piece;
    const { line, along } = segment;
    const between = (totals, end) =>
      totalAt(totals, along[end]) - totalAt(totals, along[from]);
    const { joins, text } = encodePiece(piece, lastPoint);
    polyline += text;
    if (!joins) lineIndex++;
    if (lastPoint) meters += metersBetween(lastPoint, line[from]);

    for (const { kind, closure, ...range } of segment.stretches) {
      const [start, end] = [Math.max(range.from, from), Math.min(range.to, to)];
      if (start >= end) continue;
      const isSameCrossing =
        stretches.findLast((other) => other.kind === "ferry")?.toIndex ===
        lineIndex + start - from;
      if (kind === "ferry" && !isSameCrossing)
        seconds += FERRY_BOARDING_SECONDS;
      const { lat, lng } = pointAlong(
        line,
        (along[start] + along[end]) / 2,
        along,
      );
      stretches.push({
        kind,
        closure,
        lat,
        lng,
        leg: legs.length,
        fromIndex: lineIndex + start - from,
        toIndex: lineIndex + end - from,
        fromMeters: meters + along[start] - along[from],
        distanceMeters: along[end] - along[start],
        fromSeconds: seconds + between(segment.seconds, start),
        toSeconds: seconds + between(segment.seconds, end),
      });
    }

    lineIndex += to - from;
    meters += along[to] - along[from];
    seconds += between(segment.seconds, to);
    bendMeters += between(segment.bendMeters, to);
    lastPoint = line[to];
    marks.push({ lineIndex, meters: Math.round(meters) });
    if (points[i + 1].shaping) return;
    seconds += SECONDS_PER_LEG;
    legs.push({
      distanceMeters: Math.round(meters) - Math.round(legStart.meters),
      durationSeconds: Math.round(seconds) - Math.round(legStart.seconds),
      roads: [],
    });
    legStart = { meters, seconds };
  });

  return {
    polyline,
    distanceMeters: Math.round(meters),
    durationSeconds: Math.round(seconds),
    legs,
    bendShare: Math.round((1000 * bendMeters) / meters) / 1000,
    marks,
    stretches,
  };
}
