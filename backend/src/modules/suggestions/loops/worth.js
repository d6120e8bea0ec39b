import { RADIANS } from "#rules";
import { LINK_FLAGS } from "../../../region/network.js";
import seededRandom from "../../../utils/seededRandom.js";

/** What each of a link's figures adds to a ride in each style, in metres of open bend. */
const FLOWING = {
  bendMeters: 1,
  laneMeters: -0.07,
  dullMeters: -0.12,
  turns: -170,
};
const DIRECT = { ...FLOWING, bendMeters: 0.2, laneMeters: -0.1 };
export const TASTES = {
  fastest: DIRECT,
  noMotorways: DIRECT,
  twisty: FLOWING,
  extraTwisty: { ...FLOWING, laneMeters: 0, turns: -30 },
};

/** What a metre gains or loses, on top of that. */
const A_METER = { onCourse: 0.15, favoured: 0.09, dated: -0.05, unwanted: -1 };
/** However short it is, a link that is shut or avoided loses this much more. */
const UNWANTED_METERS = 1000;

/** A random liking for some parts of the map over others, from -1 to 1. */
function favourOf(random, rideMeters) {
  const waves = [1, 2, 4].map((count) => {
    const [angle, phase] = [random(), random()].map((n) => 2 * Math.PI * n);
    const pitch = (4 * Math.PI * count) / rideMeters;
    return [pitch * Math.sin(angle), pitch * Math.cos(angle), phase];
  });
  return (east, north) =>
    waves.reduce(
      (sum, [x, y, phase]) => sum + Math.sin(x * east + y * north + phase),
      0,
    ) / waves.length;
}

/** What riding each of a graph's links is worth. So that each seed gives other rides, all but 0 favour some parts of the map. */
export default function worthsOf(
  { links, head, east, north },
  wish,
  { shunned, shut },
) {
  const { options, heading, seed, aboutMeters } = wish;
  const taste = TASTES[options.style];
  const favourAt = favourOf(seededRandom(~seed), aboutMeters);
  return Float64Array.from(links, (link, i) => {
    const [a, b] = [head[2 * i + 1], head[2 * i]];
    const [x, y] = [(east[a] + east[b]) / 2, (north[a] + north[b]) / 2];
    const isUnwanted = shunned.has(link.id) || shut.has(link.id);
    let aMeter = isUnwanted ? A_METER.unwanted : 0;
    if (heading !== undefined)
      aMeter +=
        A_METER.onCourse * Math.cos(Math.atan2(x, y) - heading * RADIANS);
    if (seed > 0) aMeter += A_METER.favoured * favourAt(x, y);
    if (link.flags & LINK_FLAGS.dated) aMeter += A_METER.dated;
    let worth = aMeter * link.meters - (isUnwanted ? UNWANTED_METERS : 0);
    for (const name in taste) worth += taste[name] * link[name];
    return worth;
  });
}
