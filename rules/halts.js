// Where a group should halt for coffee or a meal, given the hour.
import { placesOfPlan } from "./plan.js";
import { wallClock } from "./zone.js";

// A halt's drawbacks are added up in one unit: its distance from the middle of
// the riding that it breaks, as a share of that riding.

/**
 * For each kind of place: the hours in which it is likely to be open where the
 * map gives none, and its drawback for each purpose.
 */
const KINDS = {
  cafe: { usualHours: [8, 17], coffee: 0, food: 0.03 },
  food: { usualHours: [12, 21.5], coffee: 0.22, food: 0.03 },
  pub: { usualHours: [12, 22.5], coffee: 0.18, food: 0 },
};
const DRAWBACKS = { noMeal: 0.15, hoursUnknown: 0.05, kilometerOffLine: 0.1 };

/** A place may have no road to it, as on a summit, so it must be within a walk of the line. */
const MOST_OFF_METERS = 400;

export const HALT_KINDS = Object.keys(KINDS);

const MEAL_HOURS = [
  [11.75, 14.25],
  [17.5, 20.5],
];
/** Whatever a stop says it is for, a pause this long is a rest, or a meal. */
const REST_MINUTES = 20;
const MEAL_MINUTES = 45;
/** A halt leaves at least this share of the longest unbroken riding on each side. */
const LEAST_SHARE = 0.2;
/** Nobody wants coffee this soon before or after lunch, however short the ride. */
const LEAST_SECONDS_BETWEEN_RESTS = 40 * 60;

const isWithin = (hour, [from, to]) => hour >= from && hour < to;

const isMeal = ({ purpose, pauseMinutes }) =>
  purpose ? purpose === "food" : pauseMinutes >= MEAL_MINUTES;

const isRest = (stop) =>
  isMeal(stop) ||
  stop.purpose === "coffee" ||
  stop.pauseMinutes >= REST_MINUTES;

/** The riding time to the start, to each stop where the group rests, and to the finish. */
function restSecondsOf({ points, legs }) {
  let seconds = 0;
  return placesOfPlan({ points }).flatMap((place, i) => {
    seconds += legs[i - 1]?.durationSeconds ?? 0;
    return i === 0 || i === legs.length || isRest(place) ? [seconds] : [];
  });
}

/** The longest time in the saddle between two rests, in seconds. */
export const longestUnbrokenSeconds = (ride) =>
  Math.max(...restSecondsOf(ride).map((at, i, all) => at - (all[i - 1] ?? 0)));

/** The local hour of an arrival, as in 12.5, or null when the ride has no kickoff. */
function hourOf({ arriveAt }, zone) {
  if (!arriveAt) return null;
  const clock = wallClock(arriveAt, zone);
  return clock.hour() + clock.minute() / 60;
}

const isLikelyOpen = ({ kind, shut }, hour) =>
  shut === undefined
    ? hour === null || isWithin(hour, KINDS[kind].usualHours)
    : !shut;

/**
 * The places to eat and drink that suit a ride, the best first, each with the
 * `purpose` that fits the hour: "food" at a mealtime, unless the plan has a
 * meal already, and otherwise "coffee". It leaves out those that are shut, and
 * those just before or after another rest.
 *
 * @param {object[]} places As `POST /route/places` gives them.
 * @param {object} ride The plan's `points`, with its route's `legs` and `zone`.
 */
export function haltsThatSuit(places, ride) {
  const rests = restSecondsOf(ride);
  const longest = longestUnbrokenSeconds(ride);
  const hasMeal = placesOfPlan(ride).slice(1, -1).some(isMeal);

  function judge(place) {
    const hour = hourOf(place, ride.zone);
    const gaps = rests.map((at) => Math.abs(at - place.ridingSeconds));
    if (Math.min(...gaps.slice(1, -1)) < LEAST_SECONDS_BETWEEN_RESTS) return [];
    const share = Math.min(...gaps) / longest;
    if (!(share >= LEAST_SHARE && isLikelyOpen(place, hour))) return [];
    const isMealtime =
      !hasMeal && MEAL_HOURS.some((hours) => isWithin(hour, hours));
    const purpose = isMealtime ? "food" : "coffee";
    const drawback =
      Math.abs(0.5 - share) +
      KINDS[place.kind][purpose] +
      (isMealtime ? 0 : DRAWBACKS.noMeal) +
      (place.shut === false ? 0 : DRAWBACKS.hoursUnknown) +
      (place.offMeters / 1000) * DRAWBACKS.kilometerOffLine;
    // With no hour to go by, a restaurant is still for a meal.
    const halt = hour === null && !hasMeal ? place : { ...place, purpose };
    return [{ halt, drawback }];
  }

  return places
    .filter(({ kind }) => HALT_KINDS.includes(kind))
    .filter(({ offMeters }) => offMeters <= MOST_OFF_METERS)
    .flatMap(judge)
    .sort((a, b) => a.drawback - b.drawback)
    .map(({ halt }) => halt);
}
