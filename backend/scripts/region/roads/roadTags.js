// What OpenStreetMap's tags mean for a motorcycle.
import { valuesOf } from "../osm/tagValues.js";
import {
  MODES,
  PASSAGE_KEY,
  accessOf,
  closuresOf,
  flowOf,
  hoursOf,
  isNeverOpen,
  readAccess,
} from "./accessTags.js";
import { isImpassable, isUnpaved, needsFourWheelDrive } from "./surfaceTags.js";

/** A group's km/h on each class of road: in the open, and the most a limit can lift it to. */
const CLASS_SPEEDS = new Map([
  ["motorway", [105, 115]],
  ["trunk", [85, 100]],
  ["primary", [80, 88]],
  ["secondary", [72, 80]],
  ["tertiary", [62, 70]],
  ["unclassified", [48, 55]],
  ["road", [40, 50]],
  ["residential", [30, 40]],
  ["living_street", [12, 12]],
  ["service", [18, 25]],
  ["track", [25, 25]],
]);
const LINK_SPEED = 55;
const TOWN_SPEED = 48;
const NARROW_SPEED = 38;
const UNPAVED_SPEED = 30;
const FERRY_SPEED = 20;
const KM_PER_MILE = 1.609344;

const METERS_PER_FOOT = 0.3048;
/** Two cars can't pass on less. */
const SINGLE_TRACK_METERS = 4;

const DIRECTIONS = ["forward", "backward"];
const OPEN_ROADS = /^(trunk|primary|secondary|tertiary|unclassified)$/;

function speedLimitOf({ maxspeed = "" }) {
  if (/:(urban|zone)/.test(maxspeed)) return 50;
  const number = parseFloat(maxspeed);
  if (!(number > 0)) return null;
  return maxspeed.includes("mph") ? number * KM_PER_MILE : number;
}

/** Hours in `1:55`, `45` (minutes) or `PT1H30M`; NaN for anything else. */
function durationOf(duration = "") {
  const [, hours = 0, minutes = 0] =
    /^(?:(\d+):)?(\d+)(?::\d+)?$/.exec(duration) ??
    /^PT(?:(\d+)H)?(?:(\d+)M)?$/.exec(duration) ??
    [];
  return Number(hours) + minutes / 60 || NaN;
}

export const ferrySpeedOf = (tags, meters) =>
  Math.min(80, meters / 1000 / durationOf(tags.duration)) || FERRY_SPEED;

/** "motorway" to "track", or null for what is no motor road. */
export function roadClassOf(tags) {
  const name = tags.highway?.replace(/_link$/, "");
  return CLASS_SPEEDS.has(name) && tags.area !== "yes" ? name : null;
}

const TOLL_KEYS = [...MODES.map((mode) => `toll:${mode}`), "toll"];
const LORRY_TOLL_KEYS = ["toll:hgv", "toll:N2", "toll:N3"];

/** Whether a motorcycle pays on a way or at a booth. Undefined where the map doesn't say. */
export function tollOf(tags) {
  const key = TOLL_KEYS.find((each) => /^(yes|no)$/.test(tags[each]));
  if (key) return tags[key] === "yes";
  const isForLorries =
    !tags["toll:motorcar"] &&
    LORRY_TOLL_KEYS.some((each) => tags[each] === "yes");
  return isForLorries ? false : undefined;
}

export const isFord = (tags) =>
  (tags.ford ?? "no") !== "no" || tags.highway === "ford";

const isNoRoadInSummer = (tags) =>
  tags.ice_road === "yes" ||
  tags.winter_road === "yes" ||
  tags.seasonal === "winter";

function isSingleTrack(tags) {
  const width = tags.width ?? tags.est_width ?? "";
  const meters =
    parseFloat(width.replace(",", ".")) *
    (/'|ft/.test(width) ? METERS_PER_FOOT : 1);
  const lanes = valuesOf(tags.lanes).filter((count) => count > 0);
  return lanes.length > 0
    ? Math.min(...lanes) < 1.5
    : meters < SINGLE_TRACK_METERS ||
        tags.narrow === "yes" ||
        tags.passing_places === "yes";
}

const isForPeopleOnly = (ferry) =>
  ferry.motorcar
    ? readAccess(ferry.motorcar) === "closed"
    : Boolean(ferry.foot || ferry.bicycle);

/** Each direction that can ever be ridden, as `{direction, localOnly, closures}`. */
function directionsOf(tags, usual) {
  return DIRECTIONS.flatMap((direction) => {
    const { access = usual, rules } = accessOf(tags, direction);
    const passages = [
      { access, rules },
      flowOf(tags, direction),
      ...hoursOf(tags),
    ];
    if (passages.some(isNeverOpen)) return [];
    const closures = closuresOf(passages);
    return [{ direction, localOnly: access === "local", closures }];
  });
}

const knownDirections = new Map();

/** Few ways differ in the tags that say who may pass, so each set of them is read once. */
function knownDirectionsOf(tags, usual) {
  const deciding = {};
  for (const key in tags) if (PASSAGE_KEY.test(key)) deciding[key] = tags[key];
  const key = usual + JSON.stringify(deciding);
  if (!knownDirections.has(key))
    knownDirections.set(key, directionsOf(deciding, usual));
  return knownDirections.get(key);
}

function onewayOf([{ direction }, other]) {
  if (other) return "no";
  return direction === "forward" ? "yes" : "-1";
}

/** What a way is to a motorcycle, or null when it may never use it. */
export function roadOf(tags, { hasTollBooth = false } = {}) {
  const ferry = tags.route === "ferry" || tags.route === "shuttle_train";
  const roadClass = ferry ? "ferry" : roadClassOf(tags);
  if (!roadClass || isImpassable(tags)) return null;
  if (tags.service === "emergency_access" || isNoRoadInSummer(tags))
    return null;
  const directions = knownDirectionsOf(
    tags,
    ferry && isForPeopleOnly(tags) ? "closed" : "open",
  );
  if (directions.length === 0) return null;

  const limit = speedLimitOf(tags);
  const unpaved = !ferry && isUnpaved(tags);
  const [usual, most] = CLASS_SPEEDS.get(roadClass) ?? [0, 0];
  const isFast = roadClass === "motorway" || roadClass === "trunk";
  const inTown = limit ? limit <= 50 : tags.lit === "yes" && !isFast;
  const link = Boolean(tags.highway?.endsWith("_link"));
  const oneway = onewayOf(directions);
  const narrow =
    OPEN_ROADS.test(roadClass) &&
    oneway === "no" &&
    !link &&
    isSingleTrack(tags);
  return {
    roadClass,
    link,
    roundabout: /^(roundabout|circular)$/.test(tags.junction),
    motorway: roadClass === "motorway" || tags.motorroad === "yes",
    ferry,
    ford: isFord(tags),
    unpaved,
    narrow,
    inTown,
    localOnly: directions.some(({ localOnly }) => localOnly),
    lastResort: needsFourWheelDrive(tags) || tags.oneway === "reversible",
    toll: tollOf(tags) ?? hasTollBooth,
    oneway,
    closures: directions.flatMap(({ direction, closures }) =>
      closures.map((closure) => ({ direction, closure })),
    ),
    speed: Math.min(
      limit ? Math.min(limit * 0.95, most) : usual,
      inTown ? TOWN_SPEED : Infinity,
      link ? LINK_SPEED : Infinity,
      narrow ? NARROW_SPEED : Infinity,
      unpaved ? UNPAVED_SPEED : Infinity,
    ),
  };
}

/** Whether a road's bends count: never in a town, an estate or a junction. */
export const isGoodToRide = (road) =>
  OPEN_ROADS.test(road.roadClass) &&
  !(
    road.unpaved ||
    road.inTown ||
    road.link ||
    road.roundabout ||
    road.motorway ||
    road.localOnly ||
    road.lastResort
  );

/** What a sign calls a road: its number, or else its name. */
export const labelOf = (tags) =>
  valuesOf(tags.ref)[0] ?? tags.name?.trim() ?? "";
