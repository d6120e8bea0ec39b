import { metersBetween } from "#rules";

const MOST_IN_A_ROW = 5;
/** A stray fix is at least this far out, and this many usual steps. */
const STRAY = { meters: 1000, steps: 20 };
/** At an end there is no return to tell it from a long straight, so it must be farther. */
const STRAY_END = { meters: 5000, steps: 100 };
const RETURN_SHARE = 0.25;

/** A receiver with no fix yet writes this. */
const isUnset = ({ lat, lng }) => lat === 0 && lng === 0;

const stepsOf = (line) =>
  line.slice(1).map((point, i) => metersBetween(line[i], point));

function withoutSpikes(line, leapMeters) {
  const kept = [line[0]];
  for (let i = 1; i < line.length; i++) {
    const away = (point) => metersBetween(kept.at(-1), point);
    const step = away(line[i]);
    if (step > leapMeters) {
      const next = line.slice(i, i + MOST_IN_A_ROW + 1);
      i += Math.max(
        0,
        next.findIndex((point) => away(point) < step * RETURN_SHARE),
      );
    }
    kept.push(line[i]);
  }
  return kept;
}

function withoutFalseStart(line, leapMeters) {
  const steps = stepsOf(line.slice(0, MOST_IN_A_ROW + 1));
  return line.slice(steps.findLastIndex((step) => step > leapMeters) + 1);
}

/** A recorded line without the fixes that leap far away and straight back, or lie far from an end. */
export default function withoutStrays(given) {
  const line = given.filter((point) => !isUnset(point));
  if (line.length < 4 * MOST_IN_A_ROW) return line;
  const usual = Float64Array.from(stepsOf(line)).sort()[line.length >> 1];
  const [leap, endLeap] = [STRAY, STRAY_END].map(({ meters, steps }) =>
    Math.max(meters, steps * usual),
  );
  const started = withoutFalseStart(withoutSpikes(line, leap), endLeap);
  return withoutFalseStart(started.reverse(), endLeap).reverse();
}
