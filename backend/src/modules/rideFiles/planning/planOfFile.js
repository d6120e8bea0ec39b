import { LIMITS, clipText, distancesAlong, pointAlong } from "#rules";
import badFile from "../reading/badFile.js";
import planOfLine from "./planOfLine.js";
import planOfPoints from "./planOfPoints.js";
import { evenly } from "./stops.js";

const LONGEST_KM = 3000;
const PROBES = 24;
/** A day with this share of it near the region's roads is as good a first choice as any. */
const AT_HOME_SHARE = 0.75;

/** What an import leaves out: how many things, and a sentence for each cause. */
class Losses {
  count = 0;
  notes = [];

  add(count, note) {
    if (count <= 0) return;
    this.count += count;
    this.notes.push(note);
  }
}

const isTooLong = (course) =>
  course.line && course.distanceMeters > LONGEST_KM * 1000;

function probesOf({ line, points }) {
  if (!line) return evenly(points, PROBES);
  const along = distancesAlong(line);
  return Array.from({ length: PROBES + 1 }, (_, i) =>
    pointAlong(line, (i * along.at(-1)) / PROBES, along),
  );
}

async function shareNearRoads(course, router) {
  const spots = await Promise.all(probesOf(course).map(router.snap));
  return spots.filter(Boolean).length / spots.length;
}

function firstChoice(courses, shares) {
  const merits = shares.map((share, i) =>
    isTooLong(courses[i]) ? -1 : Math.min(share, AT_HOME_SHARE),
  );
  return merits.indexOf(Math.max(...merits));
}

/** The region's bounds are only a box, so outside is wherever its map holds nothing. */
function noRoadsFor(course, { info, places }) {
  const probes = probesOf(course);
  const inside = probes.filter(places.isMapped);
  if (inside.length < probes.length / 2)
    return badFile(
      "gpxOutsideRegion",
      `This ride is outside the mapped region (${info.name})`,
      422,
    );
  return badFile(
    "gpxOffRoad",
    course.line
      ? "This file's line follows no road that a motorcycle may use"
      : "This file's points are not near roads of the mapped region",
    422,
  );
}

const dayNameOf = ({ name, partCount }, number) =>
  partCount > 1
    ? `${partCount} parts together${name && `, from ${name}`}`
    : name || `Part ${number}`;

/**
 * A file's ride as a plan for `POST /route`. Where it holds several, `day` is an
 * index of the reply's `days`, and by default the first that is in the region.
 */
export default async function planOfFile(file, day, context) {
  const { courses, total } = file;
  const { info, router } = context;
  if (day >= courses.length)
    throw badFile(
      "badInput",
      `day must be under ${courses.length} for this file`,
    );
  const shares = [];
  for (const course of courses)
    shares.push(await shareNearRoads(course, router));
  const chosen = day ?? firstChoice(courses, shares);
  const course = courses[chosen];
  if (isTooLong(course)) {
    throw badFile(
      "gpxTooLong",
      `This file's line is over ${LONGEST_KM} km, the limit for one ride`,
      422,
    );
  }

  const losses = new Losses();
  for (const { count, note } of file.losses) losses.add(count, note);
  const plan = await (course.line ? planOfLine : planOfPoints)(course, {
    router,
    bounds: info.bounds,
    losses,
  });
  if (!plan) throw noRoadsFor(course, context);
  const remarks = [
    course.strays > 0 &&
      `${course.strays} stray GPS ${course.strays === 1 ? "fix was" : "fixes were"} ignored`,
    total > courses.length &&
      `The file holds ${total} rides, and the first ${courses.length} are offered`,
  ];
  let parts = 0;
  return {
    ...plan,
    matchedShare: Math.floor(plan.matchedShare * 1000) / 1000,
    hasLine: Boolean(course.line),
    title: clipText(course.name, LIMITS.title.max).trim() || undefined,
    notes: [...losses.notes, ...remarks.filter(Boolean)],
    leftOut: losses.count,
    day: chosen,
    days: courses.map((each, i) => ({
      name: dayNameOf(each, each.partCount > 1 ? parts : ++parts),
      distanceMeters: each.distanceMeters,
      outside: shares[i] === 0 && i !== chosen,
    })),
  };
}
