// Reads OpenStreetMap's notation for times, by which roads shut and cafés open.
import { LRUCache } from "lru-cache";
import { getTimes } from "suncalc";
import { DAY, MINUTE, toLocalText } from "#rules";
import { zoneOf } from "./timeZones.js";

/** Each season's sure months and its widest span: north of the equator, then south. */
const SEASONS = {
  winter: [
    ["Dec-Feb", "Oct 15-May 15"],
    ["Jun-Aug", "Apr 15-Nov 15"],
  ],
  spring: [
    ["Apr-May", "Mar 01-Jun 20"],
    ["Oct-Nov", "Sep 01-Dec 20"],
  ],
  summer: [
    ["Jun-Aug", "Apr 01-Oct 31"],
    ["Dec-Feb", "Oct 01-Apr 30"],
  ],
  autumn: [
    ["Oct-Nov", "Sep 01-Dec 20"],
    ["Apr-May", "Mar 01-Jun 20"],
  ],
};

const SEASON = /\b(winter|spring|summer|autumn)\b/gi;
const HOLIDAY = /\b[PS]H\b/g;
const SUN =
  /\((dawn|sunrise|sunset|dusk)\s*([+-])\s*(\d\d?):(\d\d)\)|\b(dawn|sunrise|sunset|dusk)\b/gi;
const WEEKDAYS = ["Su", "Mo", "Tu", "We", "Th", "Fr", "Sa"];

const schedules = new LRUCache({ max: 200 });

/** Null where the library throws. It would also print a bug report into our log. */
function attempt(call) {
  const { error } = console;
  console.error = () => {};
  try {
    return call();
  } catch {
    return null;
  } finally {
    console.error = error;
  }
}

/** The library's reading of a text, or null. It is large, so it loads on demand. */
async function scheduleOf(text, address) {
  const { default: OpeningHours } = await import("opening_hours");
  const key = JSON.stringify([text, address]);
  if (!schedules.has(key)) {
    const schedule = attempt(
      () => new OpeningHours(text, address ? { address } : null),
    );
    schedules.set(key, { schedule });
  }
  return schedules.get(key).schedule;
}

async function stateOf({ text, address }, wallClock) {
  const schedule = await scheduleOf(text, address);
  // It throws for a year beyond its school calendars.
  return attempt(() =>
    !schedule || schedule.getUnknown(wallClock)
      ? null
      : schedule.getState(wallClock),
  );
}

/** The calendars that could hold at a point: its nation's, or those of the states around. */
async function addressesAt({ lat, lng, states = [] }) {
  const { feature, iso1A2Code } = await import("@rapideditor/country-coder");
  const at = [lng, lat];
  const country_code = iso1A2Code(at, { level: "territory" })?.toLowerCase();
  const nation = feature(at, { level: "subterritory" })?.properties.nameEn;
  const names = country_code === "gb" ? [nation] : states;
  return (names.length > 0 ? names : [undefined]).map((state) => ({
    country_code,
    state,
  }));
}

/** A text's readings with each calendar, and both with and without a holiday where there is none. */
async function holidayReadingsOf(text, place, wallClock) {
  const kinds = new Set(text.match(HOLIDAY));
  if (kinds.size === 0) return [{ text }];
  const days = [0, 3].map((on) => WEEKDAYS[(wallClock.getDay() + on) % 7]);
  const readings = [];
  for (const address of await addressesAt(place)) {
    let texts = [text];
    for (const kind of kinds) {
      if (await scheduleOf(kind, address)) continue;
      texts = texts.flatMap((each) =>
        days.map((day) => each.replaceAll(kind, day)),
      );
    }
    readings.push(...texts.map((each) => ({ text: each, address })));
  }
  return readings;
}

function seasonReadingsOf(text, { lat }) {
  const spanOf = (name) => SEASONS[name.toLowerCase()][lat < 0 ? 1 : 0];
  return new Set(
    [0, 1].map((wide) => text.replace(SEASON, (name) => spanOf(name)[wide])),
  );
}

// The library would give the sun's times by the server's clock.
function withSunTimes(text, { lat, lng }, localTextOf, noon) {
  return text.replace(SUN, (_, shifted, sign, hours, minutes, plain) => {
    const time = getTimes(noon, lat, lng)[(shifted ?? plain).toLowerCase()];
    const shift = shifted ? `${sign}1` * (60 * hours + +minutes) * MINUTE : 0;
    return time ? localTextOf(+time + shift).slice(11, 16) : "never";
  });
}

/**
 * Whether a text such as `Sa,Su,PH 10:00-sunset` holds at a `time` (epoch ms) and
 * place. Null when it can't be read, or hangs on something unknown: the edge of a
 * season, or a holiday that has no calendar here or that only some of the
 * `states` keep.
 *
 * @returns {Promise<?boolean>}
 */
export async function holdsAt(text, { time, timezone, ...place }) {
  const zone = zoneOf(timezone, time - 2 * DAY, time + 2 * DAY);
  const localTextOf = (at) => toLocalText(at, zone);
  // The library reads a Date's local fields, so these are set to the place's wall clock.
  const wallClock = new Date(localTextOf(time));
  const noon = new Date(time + (12 - wallClock.getHours()) * 60 * MINUTE);
  const states = new Set();
  const timed = withSunTimes(text, place, localTextOf, noon);
  for (const dated of seasonReadingsOf(timed, place)) {
    for (const reading of await holidayReadingsOf(dated, place, wallClock))
      states.add(await stateOf(reading, wallClock));
  }
  return states.size === 1 ? [...states][0] : null;
}

/** Whether `holdsAt` could ever give an answer for a text. */
export async function isReadable(text) {
  const plain = text.replace(HOLIDAY, "Su").replace(SEASON, "Jan");
  return !text.includes('"') && Boolean(await scheduleOf(plain));
}
