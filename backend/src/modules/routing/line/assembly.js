import { encodePolyline, pointAlong } from "#rules";
import { totalAt } from "../../../region/ridingTime.js";
import { secondsAtPace } from "./describe.js";
import legRoadsOf from "./legRoads.js";
import { labeledLengthsOf } from "./roadLines.js";

const FERRY_BOARDING_SECONDS = 15 * 60;
/** Slowing to park, and getting a group moving again. */
const SECONDS_PER_LEG = 20;

/**
 * A plan's segments as one line.
 *
 * @typedef {object} Assembly
 * @property {import("./describe.js").Segment[]} segments Each starts where the one before it ends.
 * @property {import("#rules").Position[]} line Only built when it is asked for.
 * @property {number[]} along Metres to each point of the line.
 * @property {string} polyline
 * @property {number} distanceMeters
 * @property {number} durationSeconds At the plan's pace, as all its times are.
 * @property {number} bendShare
 * @property {import("#rules").Leg[]} legs
 * @property {import("#rules").Mark[]} marks
 * @property {object[]} stretches Where and when it is on roads worth a warning.
 * @property {(meters: number) => number} secondsAt The riding time to any distance.
 */

function wholeLineOf(segments) {
  const [line, along] = [[segments[0].line[0]], [0]];
  for (const segment of segments) {
    const meters = along.at(-1);
    for (let index = 1; index < segment.line.length; index++) {
      line.push(segment.line[index]);
      along.push(meters + segment.along[index]);
    }
  }
  return { line, along };
}

/** Riding seconds to any distance, from the `clocks` set at each segment's start and on each ferry. */
const timerOf = (clocks) => (meters) => {
  const clock = clocks.findLast((each) => each.meters <= meters) ?? clocks[0];
  const [then, now] = [0, meters - clock.meters].map((since) =>
    totalAt(clock.totals, clock.offset + since),
  );
  return clock.seconds + now - then;
};

/** @returns {Assembly} */
export default function assemble(segments, { points, pace }) {
  const [legs, stretches, clocks] = [[], [], []];
  const marks = [{ lineIndex: 0, meters: 0 }];
  let whole;
  let polyline = encodePolyline([segments[0].line[0]]);
  let [lineIndex, meters, seconds, bendMeters] = [0, 0, 0, 0];
  let legStart = { meters, seconds, segment: 0 };

  segments.forEach((segment, i) => {
    const { line, along } = segment;
    const totals = secondsAtPace(segment, pace);
    const secondsTo = (index) => seconds + totalAt(totals, along[index]);
    const setClock = (index) =>
      clocks.push({
        meters: meters + along[index],
        seconds: secondsTo(index),
        totals,
        offset: along[index],
      });
    setClock(0);

    for (const { kind, closure, at, from, to } of segment.stretches) {
      if (from === to) continue;
      const isSameCrossing =
        stretches.findLast((other) => other.kind === "ferry")?.toIndex ===
        lineIndex + from;
      if (kind === "ferry" && !isSameCrossing) {
        seconds += FERRY_BOARDING_SECONDS;
        setClock(from);
      }
      const { lat, lng } =
        line[at] ?? pointAlong(line, (along[from] + along[to]) / 2, along);
      stretches.push({
        kind,
        closure,
        lat,
        lng,
        leg: legs.length,
        fromIndex: lineIndex + from,
        toIndex: lineIndex + to,
        fromMeters: meters + along[from],
        distanceMeters: along[to] - along[from],
        fromSeconds: secondsTo(from),
        toSeconds: secondsTo(to),
      });
    }

    polyline += segment.encodedTail;
    lineIndex += line.length - 1;
    meters += along.at(-1);
    seconds = secondsTo(line.length - 1);
    bendMeters += totalAt(segment.bendMeters, along.at(-1));
    marks.push({ lineIndex, meters: Math.round(meters) });
    if (points[i + 1].shaping) return;
    seconds += SECONDS_PER_LEG;
    legs.push({
      distanceMeters: Math.round(meters) - Math.round(legStart.meters),
      durationSeconds: Math.round(seconds) - Math.round(legStart.seconds),
      roads: legRoadsOf(
        segments.slice(legStart.segment, i + 1).flatMap(labeledLengthsOf),
      ),
    });
    legStart = { meters, seconds, segment: i + 1 };
  });

  return {
    segments,
    get line() {
      return (whole ??= wholeLineOf(segments)).line;
    },
    get along() {
      return (whole ??= wholeLineOf(segments)).along;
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
