// A rider who has the cues and no map. They see the extract's roads as
// SHARED_DIR's tools/flow.mjs reads them, and use none of the product's own code.

const DRIVE_RANK = 7;
const SMALL_RING_METERS = 90;
const TANGLE_METERS = 25;
const ROUNDING = [-2e-8, 2e-8];
/** What each word makes a rider look for, in degrees to the right. */
const WORDS = {
  straight: 0,
  slightRight: 40,
  right: 90,
  sharpRight: 145,
  slightLeft: -40,
  left: -90,
  sharpLeft: -145,
};
/** A smaller road or a slip road must be this much straighter to seem the way on. */
const LESSER_DEGREES = 35;

const between = (a, b) => ((b - a + 900) % 360) - 180;
const leastBy = (items, lossOf) =>
  items.toSorted((a, b) => lossOf(a) - lossOf(b))[0];

const isDrive = ({ way }) => way.rank >= DRIVE_RANK;
const isRing = ({ way }) => /roundabout|circular/.test(way.tags.junction);
const isSlipRoad = ({ tags }) => tags.highway.endsWith("_link");
const isPrivate = ({ way: { tags } }) =>
  /^(private|no)$/.test(tags.motor_vehicle ?? tags.vehicle ?? tags.access);

function leadsAway(arm) {
  const { oneway = isRing(arm) ? "yes" : "no" } = arm.way.tags;
  return oneway !== (arm.step > 0 ? "-1" : "yes");
}

/** With no cue, a rider takes the straightest road, and leans to the bigger. */
function naturalWay({ from, choices }) {
  const roads = choices.filter((arm) => isDrive(from) || !isDrive(arm));
  return leastBy(
    roads.length > 0 ? roads : choices,
    ({ angle, way }) =>
      Math.abs(angle) +
      (way.rank > from.way.rank || (isSlipRoad(way) && !isSlipRoad(from.way))
        ? LESSER_DEGREES
        : 0),
  );
}

/** By the word alone, where that picks a road. At a fork "bear left" is its left prong. */
function wayByWord(turn, roads) {
  const ahead = roads.filter(({ angle }) => Math.abs(angle) < 45);
  return turn.startsWith("slight") && ahead.length > 1
    ? leastBy(ahead, ({ angle }) => -angle * WORDS[turn])
    : leastBy(roads, ({ angle }) => Math.abs(angle - WORDS[turn]));
}

/** Returns `strayingOn(line, cues)`: the spots at which that rider would leave a line of `[lat, lng]`. */
export default function riderOf(flow, extractFile) {
  const { ways, arms } = flow.readRoads(extractFile);
  // From the saddle, a small one-way ring is a roundabout.
  for (const { ids, points, tags, rank } of ways) {
    if (ids[0] !== ids.at(-1) || tags.oneway !== "yes" || rank >= DRIVE_RANK)
      continue;
    const steps = points
      .slice(1)
      .map((point, i) => flow.metres(points[i], point));
    if (steps.reduce((a, b) => a + b) < SMALL_RING_METERS)
      tags.junction = "roundabout";
  }
  const keyOf = (point) =>
    String(
      point.map((degrees) =>
        Math.round((Math.round(degrees * 1e6) / 1e6) * 1e5),
      ),
    );
  // A node exactly between two points of the grid that lines are stored on may land on either.
  const keysOf = ([lat, lng]) =>
    ROUNDING.flatMap((north) =>
      ROUNDING.map((east) => keyOf([lat + north, lng + east])),
    );
  const armsAt = new Map();
  const isRoad = ({ way }) => way.tags.area !== "yes";
  for (const arm of [...arms.values()].flat().filter(isRoad))
    for (const key of new Set(keysOf(arm.way.points[arm.index])))
      armsAt.set(key, [...(armsAt.get(key) ?? []), arm]);
  const leadsTo = ({ way, index, step }, point) =>
    keysOf(way.points[index + step]).includes(keyOf(point));
  const bearingOf = ({ way, index, step }) =>
    flow.bearingOut(way.points, index, step);

  /** Each junction of a line, with the arm that it comes `from`, its `choices`, and the one that it goes `to`. */
  function* junctionsOn(line) {
    for (let i = 1, meters = 0; i < line.length - 1; i++) {
      meters += flow.metres(line[i - 1], line[i]);
      const all = (armsAt.get(keyOf(line[i])) ?? []).filter(
        (arm) => !leadsTo(arm, line[i]),
      );
      const [from, to] = [i - 1, i + 1].map((j) =>
        all.find((arm) => leadsTo(arm, line[j])),
      );
      const seen = all.filter(
        (arm) => arm === to || !(isDrive(arm) && isPrivate(arm)),
      );
      const isJoined = seen.some(
        ({ way, index }) => arms.get(way.ids[index]).length > 2,
      );
      if (!from || !to || from === to || seen.length < 3 || !isJoined) continue;
      const heading = bearingOf(from) + 180;
      const choices = seen
        .filter((arm) => arm !== from && leadsAway(arm))
        .map((arm) => ({ ...arm, angle: between(heading, bearingOf(arm)) }));
      const lineAngle = between(
        flow.bearingOut(line, i, -1) + 180,
        flow.bearingOut(line, i, 1),
      );
      yield { point: line[i], meters, heading, lineAngle, from, to, choices };
    }
  }

  return function strayingOn(line, cues) {
    // What is still to do of the last cue: exits to count, or turns of its sketch.
    let [exitsLeft, bearingsLeft, cue] = [0, [], null];

    function wayRound({ choices }) {
      const side = cue.sketch.circle === "clockwise" ? 1 : -1;
      const ring = choices.find(isRing);
      const exits = choices
        .filter((arm) => !isRing(arm) && !(ring && isDrive(arm)))
        .sort((a, b) => side * (a.angle - b.angle));
      const exit = exits[exitsLeft - 1];
      exitsLeft = Math.max(0, exitsLeft - exits.length);
      return exit ?? ring;
    }

    function wayAt(junction) {
      const { heading, choices } = junction;
      if (exitsLeft > 0) return wayRound(junction);
      if (bearingsLeft.length === 0) return naturalWay(junction);
      const bearing = bearingsLeft.shift();
      const drawn = leastBy(choices, ({ angle }) =>
        Math.abs(between(bearing, heading + angle)),
      );
      return isDrive(drawn) || cue.sketch.nodes.length > 1
        ? drawn
        : wayByWord(
            cue.turn,
            choices.filter((arm) => !isDrive(arm)),
          );
    }

    const strays = [];
    let tangleEnd = 0;
    for (const junction of junctionsOn(line)) {
      const { point, meters, heading, lineAngle, to } = junction;
      const here = cues.find(
        ({ lat, lng, atMeters }) =>
          keyOf([lat, lng]) === keyOf(point) &&
          Math.abs(atMeters - meters) < 20,
      );
      // A roundabout with no exit is where the ride ends.
      if (here?.turn === "roundabout" && !here.exit) break;
      // A tangle too small to draw is crossed by the word alone.
      if (here && !here.sketch)
        [tangleEnd, bearingsLeft] = [meters + TANGLE_METERS, []];
      if (meters < tangleEnd) {
        if (here && Math.abs(between(WORDS[here.turn], lineAngle)) > 50)
          strays.push(point);
        continue;
      }
      if (here) {
        cue = here;
        exitsLeft = cue.exit ?? 0;
        bearingsLeft = cue.exit
          ? []
          : cue.sketch.nodes.map(({ angle }) => heading + angle);
      }
      // The two sides of a small island lead to one spot, so either will do.
      const taken = wayAt(junction);
      if (taken && (taken.to === to.to || bearingOf(taken) === bearingOf(to)))
        continue;
      strays.push(point);
      [exitsLeft, bearingsLeft] = [0, []];
    }
    return strays;
  };
}
