// What OpenStreetMap's tags mean for a motorcycle.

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
const UNPAVED_SPEED = 30;
const FERRY_SPEED = 20;
const KM_PER_MILE = 1.609344;

const MODES = ["motorcycle", "motor_vehicle", "vehicle", "access"];
const OPEN = /^(yes|designated|permissive|public|official|unknown)$/;
const LOCAL_ONLY = /^(destination|customers|discouraged)$/;
const CLOSED =
  /^(no|private|agricultural|forestry|delivery|permits?|emergency|military|psv|bus|residents|restricted|disabled)$/;
const LOOSE_SURFACE =
  /^(unpaved|gravel|fine_gravel|compacted|dirt|earth|ground|grass|mud|sand|pebblestone|rock|clay|woodchips|salt|snow|ice)/;
const WALLS =
  /^(bollard|block|jersey_barrier|cycle_barrier|motorcycle_barrier|stile|kissing_gate|turnstile|debris|log|wall|fence|chain|planter)$/;

/** "open", "local", "closed", or undefined for a value that says nothing. */
function readAccess(value = "") {
  const words = value.split(";").map((word) => word.trim());
  if (words.some((word) => OPEN.test(word))) return "open";
  if (words.some((word) => LOCAL_ONLY.test(word))) return "local";
  return words.some((word) => CLOSED.test(word)) ? "closed" : undefined;
}

/**
 * `{access, rules}`, from the most specific mode that speaks. `rules` are the
 * dated exceptions, as `{open, when}`; the last one that holds wins.
 */
function accessOf(tags) {
  const rules = [];
  for (const mode of MODES) {
    const conditional = tags[`${mode}:conditional`];
    if (conditional) {
      const parts = conditional.matchAll(/([\w;]+)\s*@\s*(\([^)]*\)|[^;]*);?/g);
      rules.unshift(
        ...Array.from(parts, ([, value, when]) => ({
          open: readAccess(value) === "open",
          when: when.replace(/[()]/g, "").trim(),
        })),
      );
    }
    const access = readAccess(tags[mode]);
    if (access) return { access, rules };
  }
  return { access: undefined, rules };
}

function speedLimitOf({ maxspeed = "" }) {
  if (/:(urban|zone)/.test(maxspeed)) return 50;
  const number = parseFloat(maxspeed);
  if (!(number > 0)) return null;
  return maxspeed.includes("mph") ? number * KM_PER_MILE : number;
}

/** Hours in `1:55`, `45` (minutes) or `PT1H30M`; NaN for anything else. */
function hoursOf(duration = "") {
  const [, hours = 0, minutes = 0] =
    /^(?:(\d+):)?(\d+)(?::\d+)?$/.exec(duration) ??
    /^PT(?:(\d+)H)?(?:(\d+)M)?$/.exec(duration) ??
    [];
  return Number(hours) + minutes / 60 || NaN;
}

export const ferrySpeedOf = (tags, meters) =>
  Math.min(80, meters / 1000 / hoursOf(tags.duration)) || FERRY_SPEED;

/** "motorway" to "track", or null for what is no motor road. */
export function roadClassOf(tags) {
  const name = tags.highway?.replace(/_link$/, "");
  return CLASS_SPEEDS.has(name) && tags.area !== "yes" ? name : null;
}

export const isUnpaved = (tags) =>
  tags.surface
    ? LOOSE_SURFACE.test(tags.surface)
    : /^grade[2-5]/.test(tags.tracktype) ||
      (tags.highway === "track" && tags.tracktype !== "grade1");

function ferryAccess(tags, access) {
  if (access) return access;
  const forPeopleOnly = tags.motorcar
    ? readAccess(tags.motorcar) === "closed"
    : Boolean(tags.foot || tags.bicycle);
  return forPeopleOnly ? "closed" : "open";
}

function directionOf(tags) {
  const oneway = tags["oneway:motorcycle"] ?? tags.oneway;
  if (oneway) return oneway;
  const implied =
    tags.highway === "motorway" || /roundabout|circular/.test(tags.junction);
  return implied ? "yes" : "no";
}

/** What a way is to a motorcycle, or null when it may never use it. */
export function roadOf(tags) {
  const ferry = tags.route === "ferry" || tags.route === "shuttle_train";
  const roadClass = ferry ? "ferry" : roadClassOf(tags);
  if (!roadClass || tags.smoothness === "impassable") return null;
  if (tags.service === "emergency_access") return null;

  const { access: tagged, rules } = accessOf(tags);
  const access = ferry ? ferryAccess(tags, tagged) : (tagged ?? "open");
  const closed = access === "closed";
  if (closed && !rules.some((rule) => rule.open)) return null;
  const dated = closed || rules.some((rule) => !rule.open);

  const limit = speedLimitOf(tags);
  const unpaved = !ferry && isUnpaved(tags);
  const [usual, most] = CLASS_SPEEDS.get(roadClass) ?? [0, 0];
  const isFast = roadClass === "motorway" || roadClass === "trunk";
  const inTown = limit ? limit <= 50 : tags.lit === "yes" && !isFast;
  const link = Boolean(tags.highway?.endsWith("_link"));
  return {
    roadClass,
    link,
    roundabout: /roundabout|circular/.test(tags.junction),
    ferry,
    unpaved,
    inTown,
    localOnly: access === "local",
    toll: (tags["toll:motorcycle"] ?? tags.toll) === "yes",
    oneway: directionOf(tags),
    closure: dated ? { closed, rules } : null,
    speed: Math.min(
      limit ? Math.min(limit * 0.95, most) : usual,
      inTown ? TOWN_SPEED : Infinity,
      link ? LINK_SPEED : Infinity,
      unpaved ? UNPAVED_SPEED : Infinity,
    ),
  };
}

const OPEN_ROADS = /^(trunk|primary|secondary|tertiary|unclassified)$/;

/** Whether a road's bends count: never in a town, an estate or a junction. */
export const isGoodToRide = (road) =>
  OPEN_ROADS.test(road.roadClass) &&
  !(
    road.unpaved ||
    road.inTown ||
    road.link ||
    road.roundabout ||
    road.localOnly
  );

/** The tags that the engine needs on a node, or null. */
export function nodeTagsForEngine(tags) {
  if (tags.highway === "traffic_signals") return { highway: tags.highway };
  if (!tags.barrier) return null;
  const { access, rules } = accessOf(tags);
  const blocked = access ? access === "closed" : WALLS.test(tags.barrier);
  if (blocked && rules.length === 0) return { barrier: "gate", access: "no" };
  if (tags.barrier === "toll_booth") return { barrier: "toll_booth" };
  return /gate$/.test(tags.barrier) ? { barrier: "gate", access: "yes" } : null;
}

/** The turn restriction that a relation puts on motorcycles, or null. */
export function restrictionOf(tags) {
  if (!tags.type?.startsWith("restriction")) return null;
  if (/motorcycle|motor_vehicle/.test(tags.except)) return null;
  const general = /^restriction(:motorcycle)?$/.test(tags.type);
  return (
    tags["restriction:motorcycle"] ?? ((general && tags.restriction) || null)
  );
}
