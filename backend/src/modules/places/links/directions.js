import { LIMITS, clipText, whyNotPlan } from "#rules";
import { tidyName } from "../../../region/placeNames.js";
import { roundedOf } from "../../../utils/positions.js";
import { refuse } from "../../../utils/refusals.js";
import { isGiven } from "./mentions.js";

/** Each may cost a search. */
export const MOST_PLACES = 25;
/** The answer that takes a place out of the directions. */
export const LEAVE_OUT = "skip";
const MOST_CHOICES = 4;
/** Maps apps' labels for the sender's own addresses, whatever else goes by them. */
const PRIVATE_LABEL = /^(home|work)$/i;

export const unreadableLink = (message, details) =>
  refuse({ status: 400, code: "unreadableLink", message, ...details });

function routeThrough(places) {
  let room = LIMITS.stops;
  const points = places.map((place, i) => {
    const { lat, lng, name, address: detail, purpose, shaping } = place;
    if (i === 0 || i === places.length - 1) return { lat, lng, name, detail };
    return !shaping && room-- > 0
      ? { lat, lng, name, detail, purpose }
      : { lat, lng, shaping: true };
  });
  const tooMany = whyNotPlan({ points });
  if (tooMany) unreadableLink(tooMany);
  const stops = LIMITS.stops - room;
  const detail =
    room < 0
      ? `${LIMITS.stops} of its ${stops} stops, and by way of the rest`
      : `${stops || "no"} ${stops === 1 ? "stop" : "stops"}`;
  return {
    ...roundedOf(points[0]),
    name: tidyName(`${points[0].name} to ${points.at(-1).name}`),
    kind: "route",
    detail: `Route · ${detail}`,
    address: "",
    points,
  };
}

/**
 * Returns `resultOf(mentions, {near, answers})`: some directions as one search
 * result, which is a route, or a place where they give only one. At the first
 * name that is in doubt and has no answer yet, it refuses with the `choices`.
 */
export default function createDirections({ pinAt, match, regionName }) {
  /** The place that the rider chose for a name, or null if they left it out. */
  function chosenFor(text, found, { answer, canLeaveOut }) {
    const choices = found.slice(0, MOST_CHOICES);
    if (answer === LEAVE_OUT && canLeaveOut) return null;
    const name = clipText(tidyName(text), LIMITS.title.max);
    return (
      choices[answer] ??
      unreadableLink(
        choices.length > 0
          ? `These directions name “${name}”. Which place in ${regionName} is that?`
          : `Couldn't find “${name}”, which these directions name, in ${regionName}`,
        { choices, canLeaveOut },
      )
    );
  }

  return function resultOf(mentions, { near, answers }) {
    const given = mentions.filter(isGiven);
    const isPlace = (mention) =>
      !mention.shaping || [mentions[0], mentions.at(-1)].includes(mention);
    const named = given.filter(isPlace);
    if (named.length > MOST_PLACES)
      unreadableLink(`Directions can have up to ${MOST_PLACES} places`);

    // A round trip names its start twice, and is asked about it once.
    const known = new Map();
    const unused = [...answers];
    function placeOf({ point, text }) {
      if (point) return pinAt(point, { text });
      if (!known.has(text)) {
        const { sure, found } = match(text, near);
        const canLeaveOut = named.some(
          (other) =>
            other.point ||
            (other.text !== text && known.get(other.text) !== null),
        );
        known.set(
          text,
          sure && !PRIVATE_LABEL.test(text)
            ? sure
            : chosenFor(text, found, { answer: unused.shift(), canLeaveOut }),
        );
      }
      return known.get(text);
    }

    const kept = named.filter(placeOf);
    if (kept.length === 1) {
      const isFinish = kept[0] !== mentions[0];
      return { ...placeOf(kept[0]), ...(isFinish && { role: "finish" }) };
    }
    return routeThrough(
      given
        .slice(given.indexOf(kept[0]), given.indexOf(kept.at(-1)) + 1)
        .map((mention) =>
          isPlace(mention)
            ? placeOf(mention)
            : { ...roundedOf(mention.point), shaping: true },
        )
        .filter(Boolean),
    );
  };
}
