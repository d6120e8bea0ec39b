import {
  changeOf,
  heldLinesOf,
  isSamePosition,
  minutesOutOf,
  ownFieldsOf,
  placesOfRide,
  planOfRide,
  rideFieldsOfPlan,
  roadsKeyOf,
  toLocalText,
  whyNotKickoff,
  whyNotMeeting,
  withChange,
} from "#rules";
import { kickoffOf, zoneOf } from "../../lib/timeZones.js";
import { newId, newSlug } from "../../utils/ids.js";
import { refuse } from "../../utils/refusals.js";

const NO_SUCH_LEG = {
  status: 400,
  code: "badInput",
  message: "A shaping point names a leg that this ride doesn't have",
};

const contentOf = (ride) =>
  JSON.stringify([
    ownFieldsOf(ride),
    { ...ride.plan, avoid: [...ride.plan.avoid].sort() },
  ]);

/** Among more or fewer stops, the shaping points of the legs that are still there, by their new numbers. */
function shapingOfKeptLegs(was, now) {
  if (was.shapingPoints.length === 0) return [];
  const [old, places] = [was, now].map(placesOfRide);
  return was.shapingPoints
    .map((point) => ({
      ...point,
      leg: places
        .slice(1)
        .findIndex(
          (to, leg) =>
            isSamePosition(places[leg], old[point.leg]) &&
            isSamePosition(to, old[point.leg + 1]),
        ),
    }))
    .filter(({ leg }) => leg >= 0);
}

function planAfter(before, body) {
  const was = before.plan
    ? rideFieldsOfPlan(before.plan)
    : { stops: [], shapingPoints: [] };
  const fields = { ...was, ...body };
  if (!body.shapingPoints && fields.stops.length !== was.stops.length) {
    fields.shapingPoints = shapingOfKeptLegs(was, fields);
  }
  if (fields.shapingPoints.some(({ leg }) => leg > fields.stops.length)) {
    refuse(NO_SUCH_LEG);
  }
  return planOfRide(fields);
}

function kickoffAfter(before, body, timezone) {
  const was = before.kickoffAt;
  // The same wall clock is the same kickoff, even in an hour that comes twice.
  const sameClock =
    was &&
    timezone === before.route.timezone &&
    body.kickoffLocal === toLocalText(was, zoneOf(timezone, was, was));
  const asked = sameClock ? was : kickoffOf(body, timezone);
  return asked === undefined ? was : asked;
}

/** Works out the record that a request asks for. It routes, but stores nothing. */
export default function createBuilding({ routing, clock, viewOf }) {
  /** A ride keeps to its stored roads unless the request holds others, and its line is untouched until its route is edited. */
  async function routeAfter(before, plan, heldLines) {
    const caller = { accountId: before.organizerId };
    if (!before.plan) return routing.route({ ...plan, heldLines }, caller);
    const stored = {
      ...before.plan,
      heldLines: heldLinesOf(before.plan, before.route),
    };
    const asked = { ...plan, heldLines: heldLines ?? stored.heldLines };
    if (roadsKeyOf(asked) !== roadsKeyOf(stored))
      return routing.route(asked, caller);
    return plan.pace === stored.pace
      ? before.route
      : routing.retimed(before.route, before.plan, plan.pace, caller);
  }

  async function apply(before, body) {
    const plan = planAfter(before, body);
    const route = await routeAfter(before, plan, body.heldLines);
    const kickoffAt = kickoffAfter(before, body, route.timezone);
    if (kickoffAt !== before.kickoffAt) {
      refuse(whyNotKickoff(kickoffAt, clock.now()));
    }
    const own = ownFieldsOf({ ...before, ...body });
    if (
      kickoffAt !== before.kickoffAt ||
      own.meetMinutes !== before.meetMinutes
    ) {
      refuse(whyNotMeeting({ ...own, kickoffAt }, clock.now()));
    }
    return {
      ...before,
      ...own,
      plan,
      route,
      kickoffAt,
      durationSeconds: route.durationSeconds,
      warnings: await routing.warningsOn(route, plan, kickoffAt),
      updatedAt: clock.now(),
    };
  }

  return {
    /** @returns {Promise<import("./store.js").RideRecord>} */
    async newRide(organizerId, body) {
      const blank = {
        id: newId(),
        organizerId,
        requestId: body.requestId ?? null,
        shareSlug: newSlug(),
        revision: 1,
        goingCount: 0,
        canceledAt: null,
        cancelReason: null,
        changes: [],
      };
      const ride = await apply(blank, body);
      return { ...ride, createdAt: ride.updatedAt };
    },

    /** `{ride, change}`, or null when the edit leaves everything as it was. */
    async editedRide(before, body) {
      const ride = await apply(before, body);
      const [was, is] = [viewOf(before), viewOf(ride)];
      const toldMinutes = before.toldMinutes ?? minutesOutOf(was);
      const change = changeOf(was, is, {
        at: ride.updatedAt,
        message: body.message,
        toldMinutes,
      });
      if (!change && contentOf(before) === contentOf(ride)) return null;
      ride.revision += 1;
      ride.toldMinutes = change?.finishWas ? minutesOutOf(is) : toldMinutes;
      if (change) ride.changes = withChange(ride.changes, change, ride.notes);
      return { ride, change };
    },
  };
}
