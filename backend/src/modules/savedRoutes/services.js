import {
  LIMITS,
  MESSAGES,
  decodePolyline,
  heldPlanOf,
  placesOfPlan,
  planOf,
  roadsKeyOf,
  toIso,
} from "#rules";
import lockActiveUser from "../../lib/database/activeUser.js";
import { transact } from "../../lib/database/index.js";
import gpxOf from "../../lib/gpx.js";
import { fileStemOf } from "../../utils/fileName.js";
import { isId, newId } from "../../utils/ids.js";
import { refuse } from "../../utils/refusals.js";
import { figuresIn, heldPlanIn, lineColumnsOf } from "./storedLine.js";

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
const STALE = {
  status: 409,
  code: "staleRoute",
  message: "This saved route was changed somewhere else",
};
const NO_LINE = { status: 422, code: "noRoute", message: MESSAGES.noRoute };

const LISTED = [
  "id",
  "name",
  "plan",
  "summary",
  "revision",
  "createdAt",
  "updatedAt",
];

const viewOf = (row) => ({
  id: row.id,
  name: row.name,
  plan: planOf(JSON.parse(row.plan)),
  ...figuresIn(row),
  revision: row.revision,
  createdAt: toIso(row.createdAt),
  updatedAt: toIso(row.updatedAt),
});

const contentOf = (row) =>
  JSON.stringify([row.name, viewOf(row).plan, row.polyline]);

export const USES = ["db", "clock", "routing"];

export default function createSavedRoutesService({ db, clock, routing }) {
  const theirs = (from, userId) => from("savedRoutes").where({ userId });

  const find = async (from, userId, id) =>
    (isId(id) && (await theirs(from, userId).where({ id }).first())) ||
    refuse(NOT_FOUND);

  /** A plan that has no road yet is still worth keeping, so it is kept with no line. */
  async function routed(plan, accountId) {
    const route = await routing.route(plan, { accountId }).catch((error) => {
      if (error.status !== 422) throw error;
    });
    return lineColumnsOf(route);
  }

  /** The columns for a new plan, which keeps to the saved roads unless it holds others. */
  async function planColumnsAfter(before, asked) {
    const saved = heldPlanIn(before);
    const plan = heldPlanOf({ heldLines: saved.heldLines, ...asked });
    const isSameRoute =
      before.polyline &&
      plan.pace === saved.pace &&
      roadsKeyOf(plan) === roadsKeyOf(saved);
    // The line is written with its plan, so that two saves at once can't mix them.
    const { summary, polyline } = isSameRoute
      ? before
      : await routed(plan, before.userId);
    return { plan: JSON.stringify(planOf(plan)), summary, polyline };
  }

  return {
    /** The latest first. */
    async list(userId) {
      const rows = await theirs(db, userId)
        .select(LISTED)
        .orderBy([{ column: "updatedAt", order: "desc" }, "id"]);
      return rows.map(viewOf);
    },

    async open(userId, id) {
      const row = await find(db, userId, id);
      return { ...viewOf(row), plan: heldPlanIn(row), polyline: row.polyline };
    },

    /** `{route, isNew}`: a repeated `requestId` gives the route that it saved before. */
    async add(userId, { name, requestId = null, ...body }) {
      const line = await routed(heldPlanOf(body.plan), userId);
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
          plan: JSON.stringify(planOf(body.plan)),
          ...line,
          revision: 1,
          createdAt: now,
          updatedAt: now,
        };
        await trx("savedRoutes").insert(row);
        return { route: viewOf(row), isNew: true };
      });
    },

    /** An update that changes nothing, as the repeat of one whose reply was lost, is never stale. */
    async update(userId, id, { name, plan, revision }) {
      const changes = {
        ...(name && { name }),
        ...(plan && (await planColumnsAfter(await find(db, userId, id), plan))),
      };
      return transact(db, async (trx) => {
        await lockActiveUser(trx, userId);
        const present = await find(trx, userId, id);
        if (contentOf({ ...present, ...changes }) === contentOf(present))
          return viewOf(present);
        if ((revision ?? present.revision) !== present.revision) refuse(STALE);
        const stamp = {
          revision: present.revision + 1,
          updatedAt: clock.now(),
        };
        await theirs(trx, userId)
          .where({ id })
          .update({ ...changes, ...stamp });
        return viewOf({ ...present, ...changes, ...stamp });
      });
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
