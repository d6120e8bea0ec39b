import { createRequire } from "node:module";
import dayjs from "dayjs";
import timezone from "dayjs/plugin/timezone.js";
import utc from "dayjs/plugin/utc.js";
import { LRUCache } from "lru-cache";
import { DAY, MINUTE, fromLocalText, toMillis } from "#rules";

dayjs.extend(utc);
dayjs.extend(timezone);

// Each English locale abbreviates only the zones near it.
const LOCALES = "US GB AU NZ CA IN ZA SG HK IE".split(" ");
const UNLISTED_LABELS = {
  "China Standard Time": "CST",
  "Taipei Standard Time": "CST",
  "Japan Standard Time": "JST",
  "Korean Standard Time": "KST",
  "Moscow Standard Time": "MSK",
  "Israel Standard Time": "IST",
  "Israel Daylight Time": "IDT",
  "Pakistan Standard Time": "PKT",
  "Philippine Standard Time": "PHT",
  "Western Indonesia Time": "WIB",
  "Central Indonesia Time": "WITA",
  "Eastern Indonesia Time": "WIT",
};
const CROWN_DEPENDENCIES = /^Europe\/(Isle_of_Man|Jersey|Guernsey)$/;

function labelAt(name, time) {
  const timeZone = CROWN_DEPENDENCIES.test(name) ? "Europe/London" : name;
  const nameIn = (country, timeZoneName) =>
    new Intl.DateTimeFormat(`en-${country}`, { timeZone, timeZoneName })
      .formatToParts(time)
      .find((part) => part.type === "timeZoneName").value;
  for (const country of LOCALES) {
    const label = nameIn(country, "short");
    if (/^[A-Za-z]+$/.test(label)) return label;
  }
  return UNLISTED_LABELS[nameIn("US", "long")] ?? nameIn("US", "short");
}

function spansOfYear(name, year) {
  const offsetAt = (time) => dayjs(time).tz(name).utcOffset();
  const spanFrom = (from) => ({
    from,
    offsetMinutes: offsetAt(from),
    label: labelAt(name, from),
  });
  const spans = [spanFrom(Date.UTC(year, 0))];
  const end = Date.UTC(year + 1, 0);
  for (let before = spans[0].from; before < end;) {
    let after = Math.min(before + 20 * DAY, end);
    const offset = spans.at(-1).offsetMinutes;
    if (offsetAt(after) !== offset) {
      while (after - before > MINUTE) {
        const half = Math.floor((after - before) / 2 / MINUTE) * MINUTE;
        if (offsetAt(before + half) === offset) before += half;
        else after = before + half;
      }
      spans.push(spanFrom(after));
    }
    before = after;
  }
  return spans;
}

const years = new LRUCache({
  max: 2000,
  memoMethod: (_key, _stale, { context }) => spansOfYear(...context),
});

let zoneMap;

/** The zones' map loads on demand, and keeps only the last few of its squares. */
export function timezoneAt({ lat, lng }) {
  if (!zoneMap) {
    zoneMap = createRequire(import.meta.url)("geo-tz/all");
    zoneMap.setCache({ store: new LRUCache({ max: 100 }) });
  }
  return zoneMap.find(lat, lng)[0];
}

/** A zone as `rules/zone.js` reads it, right for any time from `from` to `to`. */
export function zoneOf(name, from, to) {
  const [first, last] = [toMillis(from), toMillis(to)];
  let spans = [];
  const yearOf = (time) => new Date(time).getUTCFullYear();
  for (let year = yearOf(first); year <= yearOf(last); year++) {
    for (const span of years.memo(`${name} ${year}`, {
      context: [name, year],
    })) {
      if (span.from <= first) spans = [span];
      else if (span.from > last) break;
      else if (span.offsetMinutes !== spans.at(-1).offsetMinutes) {
        spans.push(span);
      }
    }
  }
  return { name, spans };
}

/**
 * Epoch milliseconds of a request's `kickoffAt` or `kickoffLocal`: undefined
 * with neither, and null in a skipped clock hour.
 */
export function kickoffOf({ kickoffAt, kickoffLocal }, name) {
  if (!kickoffLocal) return kickoffAt && toMillis(kickoffAt);
  const about = toMillis(`${kickoffLocal}Z`);
  return fromLocalText(kickoffLocal, zoneOf(name, about - DAY, about + DAY));
}
