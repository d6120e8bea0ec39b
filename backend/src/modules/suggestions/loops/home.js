import { distancesAlong, metersBetween, nearestOnLine } from "#rules";
import { LINK_SUMS } from "../../../region/network.js";
import { totalAt } from "../../../region/ridingTime.js";
import { keyOfSpot } from "../measures.js";
import RoadGraph from "./RoadGraph.js";

// A ride may start in a car park or on an estate, which the network lacks. Its
// loop then begins at "home", where the way out first meets a through road.

/**
 * @typedef {object} Ground What a search runs on.
 * @property {RoadGraph} graph
 * @property {(link: object) => import("#rules").Position[]} lineOf
 * @property {number} home A junction of the graph.
 * @property {{meters: number, seconds: number, out: object[], back: object[]}} lead The lines from the start to home and back, and their figures together.
 */

const ON_LINK_METERS = 15;
const HOMES_TRIED = 6;
const FARTHEST_SECOND_TRY_METERS = 5000;
/** Of a loop's length, between two waypoints. */
const LONGEST_HOP_SHARE = 0.5;
const HOME_ID = -1;
const NO_LEAD = { meters: 0, seconds: 0, out: [], back: [] };

/** The links that may come within `meters` of a spot, the likeliest first, each with the `least` that it can be off. */
const linksNear = (spot, links, meters) =>
  links
    .map((link) => ({
      link,
      least:
        (metersBetween(spot, { lat: link.aLat, lng: link.aLng }) +
          metersBetween(spot, { lat: link.bLat, lng: link.bLng }) -
          link.meters) /
        2,
    }))
    .filter(({ least }) => least <= meters)
    .sort((a, b) => a.least - b.least);

/** The nearest spot of any link, as `{lat, lng, link, index, offMeters}`, or null. */
function nearestOn(links, spot, meters, lineOf) {
  let best = null;
  for (const { link, least } of linksNear(spot, links, meters)) {
    if (least > best?.offMeters) break;
    const found = nearestOnLine(spot, lineOf(link));
    if (found.offMeters < (best?.offMeters ?? meters))
      best = { ...found, link };
  }
  return best;
}

/** Where a segment first meets a link, with the segment's own index there as `step`. */
function firstMeeting({ line, along }, links, lineOf) {
  const steps = new Map(line.map((point, step) => [keyOfSpot(point), step]));
  let first = null;
  for (const { link, least } of linksNear(line[0], links, along.at(-1))) {
    if (first && least > along[first.step]) break;
    lineOf(link).forEach((point, index) => {
      const step = steps.get(keyOfSpot(point));
      if (step < (first?.step ?? Infinity))
        first = { ...point, link, index, step };
    });
  }
  return first;
}

/** A link as two that meet at a spot on it. */
function halvesOf({ link, index, lat, lng }, lineOf) {
  const line = lineOf(link);
  const next = Math.min(index + 1, line.length - 1);
  const lines = [
    [...line.slice(0, next), { lat, lng }],
    [{ lat, lng }, ...line.slice(next)],
  ];
  const lengths = lines.map((half) => distancesAlong(half).at(-1));
  const ends = [
    { b: HOME_ID, bLat: lat, bLng: lng },
    { a: HOME_ID, aLat: lat, aLng: lng },
  ];
  return lines.map((half, i) => {
    const share = lengths[i] / (lengths[0] + lengths[1] || 1);
    const sums = LINK_SUMS.map((name) => [name, link[name] * share]);
    return { ...link, ...Object.fromEntries(sums), ...ends[i], line: half };
  });
}

/** The links that can be ridden to from home, and back. */
function linksJoinedTo(graph, home) {
  const [out, back] = [0, 1].map((inward) =>
    graph.treeOf(home, inward, Infinity),
  );
  const isJoined = (node) => out.costTo[node] + back.costTo[node] < Infinity;
  return graph.links.filter(
    (_, i) => isJoined(graph.head[2 * i]) && isJoined(graph.head[2 * i + 1]),
  );
}

const metersOf = (links) => links.reduce((sum, link) => sum + link.meters, 0);

/**
 * The nearest through road may be a scrap that leads nowhere, so a few are tried.
 *
 * @returns {Promise<?Ground>} Null where the start reaches no through road.
 */
export default async function groundOf(spot, links, wish, tools) {
  const { router, lineOf, pause } = tools;
  const between = (from, to) => router.segmentBetween(from, to, wish.options);

  /** `{gate, lead}`. There is no lead where only a ferry, or with `isFussy` any road worth a warning, gets there. */
  async function wayTo(nearest, among, isFussy) {
    if (nearest.offMeters <= ON_LINK_METERS)
      return { gate: nearest, lead: NO_LEAD };
    const out = await between(spot, nearest);
    if (!out || out.stretches.some(({ kind }) => isFussy || kind === "ferry"))
      return { gate: nearest };
    const gate = firstMeeting(out, among, lineOf) ?? {
      ...nearest,
      step: out.line.length - 1,
    };
    const back = await between(gate, spot);
    const [there, home] = [out.along[gate.step], back?.along.at(-1)];
    const lead = back && {
      meters: there + home,
      seconds: totalAt(out.seconds, there) + totalAt(back.seconds, home),
      out: out.line.slice(0, gate.step),
      back: back.line.slice(1),
    };
    return { gate, lead };
  }

  const enough = Math.min(wish.aboutMeters, metersOf(links) / 2);
  const costKey = wish.options.style === "twisty" ? "twisty" : "direct";
  let best = { ground: null, worth: -Infinity };
  for (let tries = 0, left = links; tries < HOMES_TRIED; tries++) {
    const reach = best.ground ? FARTHEST_SECOND_TRY_METERS : wish.aboutMeters;
    const nearest = nearestOn(left, spot, reach, lineOf);
    if (!nearest) break;
    const { gate, lead } = await wayTo(nearest, left, Boolean(best.ground));
    await pause();
    const others = left.filter((link) => link !== gate.link);
    const graph = new RoadGraph([...halvesOf(gate, lineOf), ...others], {
      costKey,
      origin: spot,
      reach: LONGEST_HOP_SHARE * wish.aboutMeters,
    });
    await pause();
    const home = graph.head[0];
    const joined = new Set(linksJoinedTo(graph, home));
    const meters = metersOf([...joined]);
    const worth = Math.min(meters, enough) - lead?.meters;
    if (worth > best.worth)
      best = { ground: { graph, home, lead, lineOf }, worth };
    if (lead && meters >= enough) break;
    left = others.filter((link) => !joined.has(link));
    await pause();
  }
  return best.ground;
}
