import {
  LIMITS,
  MESSAGES,
  boundsOf,
  decodePolyline,
  encodePolyline,
  lineKeyOf,
  metersBetween,
  placesOfPlan,
  planOf,
  simplifyLine,
  toIso,
} from "#rules";
import lockActiveUser from "../../lib/database/activeUser.js";
import { transact } from "../../lib/database/index.js";
import gpxOf from "../../lib/gpx.js";
import { fileStemOf } from "../../utils/fileName.js";
import { isId, newId } from "../../utils/ids.js";
import { refuse } from "../../utils/refusals.js";

const NOT_FOUND = {
  status: 404,
  code: "routeNotFound",
  message: "That saved route is gone",
};
const TOO_MANY = {
  status: 409,
  code: "tooManySavedRoutes",
  message: MESSAGES.tooManySavedRoutes,
};
const NO_LINE = { status: 422, code: "noRoute", message: MESSAGES.noRoute };

const LISTED = ["id", "name", "plan", "summary", "createdAt", "updatedAt"];
const SKETCH_STEPS = 100;

const viewOf = ({ id, name, plan, summary, createdAt, updatedAt }) => ({
  id,
  name,
  plan: planOf(JSON.parse(plan)),
  ...JSON.parse(summary),
  createdAt: toIso(createdAt),
  updatedAt: toIso(updatedAt),
});

/** The line with as few points as a thumbnail needs. */
function sketchOf(polyline) {
  const line = decodePolyline(polyline);
  const [west, south, east, north] = boundsOf(line);
  const across = metersBetween(
    { lat: south, lng: west },
    { lat: north, lng: east },
  );
  return encodePolyline(simplifyLine(line, across / SKETCH_STEPS));
}

export const USES = ["db", "clock", "routing"];

export default function createSavedRoutesService({ db, clock, routing }) {
  const theirs = (from, userId) => from("savedRoutes").where({ userId });

  const find = async (from, userId, id) =>
    (isId(id) && (await theirs(from, userId).where({ id }).first())) ||
    refuse(NOT_FOUND);

  /** A plan that has no road yet is still worth keeping, so it is kept with no line. */
  async function lineColumnsOf(plan, accountId) {
    const route = await routing.route(plan, { accountId }).catch((error) => {
      if (error.status !== 422) throw error;
    });
    const summary = route && {
      distanceMeters: route.distanceMeters,
      durationSeconds: route.durationSeconds,
      bendShare: route.bendShare,
      sketch: sketchOf(route.polyline),
    };
    return {
      summary: JSON.stringify(summary ?? {}),
      polyline: route?.polyline ?? null,
    };
  }

  return {
    /** The latest first. */
    async list(userId) {
      const rows = await theirs(db, userId)
        .select(LISTED)
        .orderBy([{ column: "updatedAt", order: "desc" }, "id"]);
      return rows.map(viewOf);
    },

    /** `{route, isNew}`: a repeated `requestId` gives the route that it saved before. */
    async add(userId, { name, requestId = null, ...body }) {
      const plan = planOf(body.plan);
      const line = await lineColumnsOf(plan, userId);
      return transact(db, async (trx) => {
        await lockActiveUser(trx, userId);
        const earlier =
          requestId && (await theirs(trx, userId).where({ requestId }).first());
        if (earlier) return { route: viewOf(earlier), isNew: false };
        const [{ count }] = await theirs(trx, userId).count({ count: "*" });
        if (count >= LIMITS.savedRoutes) refuse(TOO_MANY);
        const now = clock.now();
        const row = {
          id: newId(),
          userId,
          requestId,
          name,
          plan: JSON.stringify(plan),
          ...line,
          createdAt: now,
          updatedAt: now,
        };
        await trx("savedRoutes").insert(row);
        return { route: viewOf(row), isNew: true };
      });
    },

    async update(userId, id, body) {
      const before = await find(db, userId, id);
      const changed = { updatedAt: clock.now() };
      if (body.name) changed.name = body.name;
      if (body.plan) {
        const plan = planOf(body.plan);
        const isSameLine =
          before.polyline &&
          lineKeyOf(plan) === lineKeyOf(JSON.parse(before.plan));
        // The line is written with its plan, so that two saves at once can't mix them.
        const { summary, polyline } = isSameLine
          ? before
          : await lineColumnsOf(plan, userId);
        Object.assign(changed, {
          plan: JSON.stringify(plan),
          summary,
          polyline,
        });
      }
      const [row] = await theirs(db, userId)
        .where({ id })
        .update(changed)
        .returning(LISTED);
      return viewOf(row ?? refuse(NOT_FOUND));
    },

    async remove(userId, id) {
      const removed =
        isId(id) && (await theirs(db, userId).where({ id }).delete());
      if (!removed) refuse(NOT_FOUND);
    },

    /** `{fileName, text}` */
    async gpx(userId, id) {
      const { name, plan, polyline, updatedAt } = await find(db, userId, id);
      if (!polyline) refuse(NO_LINE);
      const text = gpxOf({
        name,
        time: updatedAt,
        waypoints: placesOfPlan(JSON.parse(plan)),
        line: decodePolyline(polyline),
      });
      return { fileName: `${fileStemOf(name)}.gpx`, text };
    },

    forgetUser: (trx, userId) => theirs(trx, userId).delete(),
  };
}
