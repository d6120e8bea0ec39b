import { encodePolyline, metersBetween, pointAlong } from "#rules";
import { totalAt } from "../../../region/ridingTime.js";
import legRoadsOf from "./legRoads.js";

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

const runsOf = ({ segment: { ways, along }, from, to }) =>
  ways.map((run) => ({
    label: run.way.label,
    meters: Math.max(
      0,
      along[Math.min(run.to, to)] - along[Math.max(run.from, from)],
    ),
  }));

function wholeLineOf(pieces, starts) {
  const [line, along] = [[], []];
  pieces.forEach(({ segment, from, to }, i) => {
    const { joins, meters } = starts[i];
    for (let index = joins ? from + 1 : from; index <= to; index++) {
      line.push(segment.line[index]);
      along.push(meters + segment.along[index] - segment.along[from]);
    }
  });
  return { line, along };
}

/** Riding seconds to any distance, from the `clocks` set at each piece's start and on each ferry. */
const timerOf = (clocks) => (meters) => {
  const clock = clocks.findLast((each) => each.meters <= meters) ?? clocks[0];
  const [then, now] = [0, meters - clock.meters].map((since) =>
    totalAt(clock.totals, clock.offset + since),
  );
  return clock.seconds + now - then;
};

/**
 * Joins the pieces between a route's points into one `line`, with the metres
 * `along` it. `marks` says where each point falls on it, and `stretches` where
 * the roads worth a warning do. The line is only built when it is asked for.
 */
export default function assemble(pieces, points) {
  const legs = [];
  const stretches = [];
  const marks = [{ lineIndex: 0, meters: 0 }];
  const [clocks, starts] = [[], []];
  let whole;
  let polyline = "";
  let legRuns = [];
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
    const setClock = (index) =>
      clocks.push({
        meters: meters + along[index] - along[from],
        seconds: seconds + between(segment.seconds, index),
        totals: segment.seconds,
        offset: along[index],
      });
    setClock(from);
    starts.push({ joins, meters });

    for (const { kind, closure, at, ...range } of segment.stretches) {
      const [start, end] = [Math.max(range.from, from), Math.min(range.to, to)];
      if (start >= end || at < from || at > to) continue;
      const isSameCrossing =
        stretches.findLast((other) => other.kind === "ferry")?.toIndex ===
        lineIndex + start - from;
      if (kind === "ferry" && !isSameCrossing) {
        seconds += FERRY_BOARDING_SECONDS;
        setClock(start);
      }
      const { lat, lng } =
        line[at] ?? pointAlong(line, (along[start] + along[end]) / 2, along);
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

    legRuns.push(...runsOf(piece));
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
      roads: legRoadsOf(legRuns),
    });
    legRuns = [];
    legStart = { meters, seconds };
  });

  return {
    get line() {
      return (whole ??= wholeLineOf(pieces, starts)).line;
    },
    get along() {
      return (whole ??= wholeLineOf(pieces, starts)).along;
    },
    polyline,
    distanceMeters: Math.round(meters),
    durationSeconds: Math.round(seconds),
    legs,
    bendShare: Math.round((1000 * bendMeters) / meters) / 1000,
    marks,
    stretches,
    secondsAt: timerOf(clocks),
  };
}
