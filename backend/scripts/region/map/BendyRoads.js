import { distancesAlong, fromMercator, indexAtMost } from "#rules";
import { rideProfile, totalAt } from "../../../src/region/ridingTime.js";
import { FIRST_ZOOM, bendClassOf } from "../../../src/region/tiles.js";
import { twistinessOf } from "../roads/twistiness.js";
import FeatureSpool, { BANDS } from "./FeatureSpool.js";
import { joinLines } from "./shapes.js";

const PART_METERS = 1000;
/** One corner does not make a good road. */
const SHORTEST_METERS = 400;
/** From afar, a road shorter than this would be a speck. */
const SPECK = { meters: 2000, untilZoom: 10 };
/** The least twistiness of each grade. */
const GRADES = [0.4, 0.7, 0.98];

const sumOf = (parts, key) => parts.reduce((sum, part) => sum + part[key], 0);

/** A line cut into parts of about equal length, each with its `meters` and how many of them are `bent`. */
function partsOf(shape, speed) {
  const line = shape.map(([x, y]) => fromMercator({ x, y }));
  const along = distancesAlong(line);
  const meters = along.at(-1);
  if (meters < SHORTEST_METERS) return [];
  const { bendMeters } = rideProfile(line, along, () => speed);
  const count = Math.max(1, Math.round(meters / PART_METERS));
  const parts = [];
  for (let i = 1, first = 0; i <= count; i++) {
    const last =
      i === count ? line.length - 1 : indexAtMost(along, (meters * i) / count);
    if (last === first) continue;
    const [from, to] = [along[first], along[last]];
    const bent = totalAt(bendMeters, to) - totalAt(bendMeters, from);
    parts.push({
      shape: shape.slice(first, last + 1),
      bent,
      meters: to - from,
    });
    first = last;
  }
  return parts;
}

/**
 * Grades the open roads by the measure that a twisty route uses. An extract cuts
 * a road at every bridge, so they are set aside until they can be joined again.
 */
export default class BendyRoads {
  #spool = new FeatureSpool(BANDS.slice(-1));
  /** One road for each worth that a road can have, to stand for the others. */
  #roads = new Map();

  /** `style` is the way's `lineStyleOf`, and `road` its `roadOf`. */
  add({ tags, minZoom }, road, shape) {
    const worth = twistinessOf(road, 1);
    if (worth === 0 || tags.class === "tunnel") return;
    if (!this.#roads.has(worth)) this.#roads.set(worth, road);
    const kind = { worth, isMain: tags.class !== "minor", ref: tags.ref };
    this.#spool.add({ minZoom, ...kind }, "line", [shape]);
  }

  drawOn(spool) {
    for (const { z, x, y, features } of this.#spool.buckets()) {
      const toWorld = (point) => [
        (x + point[0]) / 2 ** z,
        (y + point[1]) / 2 ** z,
      ];
      const groups = new Map();
      for (const { style, lines } of features) {
        const key = JSON.stringify(style);
        if (!groups.has(key)) groups.set(key, { ...style, lines: [] });
        groups.get(key).lines.push(...lines);
      }
      for (const { lines, ...kind } of groups.values()) {
        // Joined through a fork, a turn at the junction would pass for a bend.
        for (const line of joinLines(lines, { turnable: true, forks: false }))
          this.#draw(spool, kind, line.map(toWorld));
      }
    }
  }

  #draw(spool, { worth, isMain, minZoom }, line) {
    const road = this.#roads.get(worth);
    const parts = partsOf(line, road.speed);
    const meters = sumOf(parts, "meters");
    // A few corners round a green are no match for a kilometre of them.
    const weight = Math.min(1, meters / PART_METERS);
    const stretches = [];
    parts.forEach((part, i) => {
      // A part counts twice and its neighbours once, so that a road reads in stretches.
      const near = [part, ...parts.slice(Math.max(0, i - 1), i + 2)];
      const bendShare = sumOf(near, "bent") / sumOf(near, "meters");
      const twistiness = twistinessOf(road, bendShare * weight);
      const grade = GRADES.filter((least) => twistiness >= least).length;
      const last = stretches.at(-1);
      if (last?.grade === grade) last.shape.push(...part.shape.slice(1));
      else stretches.push({ grade, shape: part.shape });
    });
    const isSpeck = meters < SPECK.meters;
    const first = Math.max(
      minZoom,
      isSpeck ? SPECK.untilZoom : FIRST_ZOOM.primary,
    );
    for (const { grade, shape } of stretches) {
      if (grade === 0) continue;
      const tags = { class: bendClassOf(isMain, grade) };
      spool.add({ layer: "bends", minZoom: first, tags }, "line", [shape]);
    }
  }
}
