import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { isDeepStrictEqual } from "node:util";
import express from "express";
import * as rules from "#rules";
import { kickoffOf, zoneOf } from "../../src/lib/timeZones.js";
import { newReport } from "../../src/modules/reports/validators.js";
import { newSlug } from "../../src/utils/ids.js";
import { SIGN_IN_NEEDED, refuse } from "../../src/utils/refusals.js";
import { clientOf, signInHelper } from "./client.js";
import { createTestClock } from "./clock.js";
import { createStraightLineRouting } from "./straightLineRouting.js";

const CODE = "123456";
const routing = createStraightLineRouting();

const fail = (status, code, message = rules.MESSAGES[code]) =>
  refuse({ status, code, message });

function valid(schema, input) {
  const { value, message } = rules.check(schema, input ?? {});
  return message ? fail(400, "badInput", message) : value;
}

const NOT_ON_A_CARD = [
  ...[
    "routePolyline",
    "shapingPoints",
    "marks",
    "cues",
    "departures",
    "warnings",
  ],
  ...["fuelGaps", "changes", "attendees", "host"],
  ...rules.rideFieldKeys(rules.isLongField),
];

const without = (object, keys) =>
  Object.fromEntries(
    Object.entries(object).filter(([key]) => !keys.includes(key)),
  );

function accountCalls({ users, deletedIds, sessions, iso, url }) {
  return {
    "post /auth/code": (_req, res) => {
      res.status(202);
      return { success: true };
    },
    "post /auth/verify": ({ body: { email, code } }) => {
      if (code !== CODE) fail(400, "wrongCode", "That code is wrong");
      const toggles = rules.NOTICE_TOGGLES.map((toggle) => [toggle, true]);
      const user = users.get(email) ?? {
        id: randomUUID(),
        displayName: null,
        page: null,
        pushEnabled: Object.fromEntries(toggles),
        createdAt: iso(),
      };
      const token = randomUUID();
      users.set(email, user);
      sessions.set(token, email);
      return { token, user };
    },
    "post /auth/sign-out": ({ me, token }) => ({
      success: me() && sessions.delete(token),
    }),
    "get /accounts/:id": ({ params }) => ({
      deleted: deletedIds.has(params.id),
    }),
    "get /me": ({ me }) => me(),
    "patch /me": ({ me, body: { displayName, pushEnabled } }) => {
      if (displayName !== undefined) {
        me().displayName = valid(rules.FIELDS.displayName, displayName);
      }
      Object.assign(me().pushEnabled, pushEnabled);
      return me();
    },
    "put /me/page": ({ me, body }) => {
      const page = me().page ?? { url: `${url}/p/${newSlug()}` };
      me().page = { ...page, title: valid(rules.FIELDS.title, body.title) };
      return me().page;
    },
    "delete /me/page": ({ me }) => {
      me().page = null;
      return { success: true };
    },
    "put /me/device": ({ me }) => ({ success: Boolean(me()) }),
    "get /me/notices": ({ me }) => me() && { notices: [], reminders: [] },
    "post /me/notices/ack": ({ me }) => ({ success: Boolean(me()) }),
  };
}

function rideCalls({ rides, users, deletedIds, sessions, clock, iso, url }) {
  const nameOf = ({ id, displayName }) => ({ id, displayName });
  const viewOf = (ride) => ({
    ...without(ride, ["requestId", "lastEdit", "toldMinutes"]),
    host: ride.organizer.page?.title ?? null,
    status: rules.rideStatus(ride, clock.now()),
    organizer: nameOf(ride.organizer),
    attendees: [...ride.attendees].map(nameOf),
    goingCount: ride.attendees.size,
  });
  const cardOf = (ride) => without(viewOf(ride), NOT_ON_A_CARD);
  const find = (key, value) =>
    rides.find((ride) => ride[key] === value) ?? fail(404, "rideNotFound");
  const upcoming = (list) =>
    list
      .filter((ride) => rules.isUpcoming(ride, clock.now()))
      .sort((a, b) => a.kickoffAt.localeCompare(b.kickoffAt));
  const postedBy = (user) => rides.filter((ride) => ride.organizer === user);
  const joinedBy = (user) =>
    rides.filter((ride) => ride.attendees.has(user) && !ride.canceledAt);

  function allowed({ me, params }, whyNot) {
    const [user, ride] = [me(), find("id", params.id)];
    refuse(whyNot(ride, user.id, clock.now()));
    return ride;
  }

  async function save(ride, { revision, kickoffLocal, kickoffAt, ...fields }) {
    if ((revision ?? ride.revision) !== ride.revision) fail(409, "staleEdit");
    const plan = rules.planOfRide({ ...ride, ...fields });
    const next = { ...ride, ...fields, ...rules.rideFieldsOfPlan(plan) };
    const { points } = plan;
    const { polyline, closures, ...route } = await routing.route(plan);
    const kickoff = kickoffOf({ kickoffAt, kickoffLocal }, route.timezone);
    if (kickoff !== undefined && iso(kickoff) !== ride.kickoffAt) {
      refuse(rules.whyNotKickoff(kickoff, clock.now()));
      next.kickoffAt = iso(kickoff);
    }
    if (
      next.kickoffAt !== ride.kickoffAt ||
      next.meetMinutes !== ride.meetMinutes
    ) {
      refuse(rules.whyNotMeeting(next, clock.now()));
    }
    return Object.assign(ride, next, route, {
      routePolyline: polyline,
      character: route.character ?? null,
      departures: route.departures ?? [],
      startGeo: { lat: points[0].lat, lng: points[0].lng },
      zone: zoneOf(route.timezone, ride.createdAt, next.kickoffAt),
      revision: ride.revision + 1,
      updatedAt: iso(),
    });
  }

  async function edit(ride, body) {
    const { message, requestId, ...fields } = body;
    const lastEdit = requestId && JSON.stringify(body);
    if (lastEdit && lastEdit === ride.lastEdit) return ride;
    const after = await save({ ...ride }, fields);
    const toldMinutes = ride.toldMinutes ?? rules.minutesOutOf(ride);
    const change = rules.changeOf(ride, after, {
      at: clock.now(),
      message,
      toldMinutes,
    });
    const contentOf = (each) =>
      without(viewOf(each), ["revision", "updatedAt"]);
    if (!change && isDeepStrictEqual(contentOf(ride), contentOf(after)))
      return ride;
    return Object.assign(ride, after, {
      lastEdit,
      toldMinutes: change?.finishWas ? rules.minutesOutOf(after) : toldMinutes,
      changes: change
        ? rules.withChange(ride.changes, change, after.notes)
        : ride.changes,
    });
  }

  const cancel = (ride, reason = null) =>
    Object.assign(ride, {
      canceledAt: iso(),
      cancelReason: reason,
      revision: ride.revision + 1,
    });

  function blankRide(organizer) {
    const shareSlug = newSlug();
    return {
      ...{ id: randomUUID(), organizer, organizerId: organizer.id, shareSlug },
      ...{ shareUrl: `${url}/r/${shareSlug}`, revision: 0, createdAt: iso() },
      ...rules.ownFieldsOf({}),
      ...{ stops: [], requestId: null },
      ...{ changes: [], attendees: new Set(), sample: false },
      ...{ canceledAt: null, cancelReason: null },
    };
  }

  return {
    "post /route": ({ me, body }) =>
      me() && routing.preview(valid(rules.routeSchema, body)),
    "get /rides": ({
      query: { lat, lng, radiusKm = rules.DEFAULT_RADIUS_KM, except = "" },
    }) => ({
      rides: upcoming(rides)
        .filter((ride) => ride.audience === "nearby")
        .filter((ride) => !except.includes(ride.organizerId))
        .map((ride) => ({
          ...cardOf(ride),
          distanceFromMeters: Math.round(
            rules.metersBetween({ lat, lng }, ride.startGeo),
          ),
        }))
        .filter((card) => card.distanceFromMeters <= radiusKm * 1000),
      next: null,
    }),
    "post /rides": async ({ me, body }, res) => {
      const [user, fields] = [me(), valid(rules.newRideSchema, body)];
      const isRepeat = ({ requestId }) =>
        requestId && requestId === fields.requestId;
      const earlier = postedBy(user).find(isRepeat);
      if (earlier) return viewOf(earlier);
      rides.push(await save(blankRide(user), fields));
      res.status(201);
      return viewOf(rides.at(-1));
    },
    "get /rides/:id": ({ params }) => viewOf(find("id", params.id)),
    "get /rides/by-slug/:slug": ({ params }) =>
      viewOf(find("shareSlug", params.slug)),
    "patch /rides/:id": async (req) => {
      const ride = allowed(req, rules.ruleForEdit(req.body ?? {}));
      return viewOf(await edit(ride, valid(rules.rideEditSchema, req.body)));
    },
    "post /rides/:id/cancel": (req) =>
      viewOf(cancel(allowed(req, rules.whyNotCancel), req.body?.reason)),
    "post /rides/:id/report": ({ params, body }, res) => {
      valid(newReport.body, body);
      find("id", params.id);
      res.status(202);
      return { success: true, isMailed: false };
    },
    "put /rides/:id/rsvp": (req) => {
      const ride = allowed(req, rules.whyNotRsvp);
      ride.attendees[req.body.state === "going" ? "add" : "delete"](req.me());
      const { goingCount, attendees } = viewOf(ride);
      return { goingCount, attendees };
    },
    "get /public/rides/:slug": ({ params }) => {
      const ride = viewOf(find("shareSlug", params.slug));
      const { id, organizer, organizerId, attendees, ...view } = ride;
      const points = rules.placesOfRide(ride).slice(0, 5);
      const part = {
        fromMeters: 0,
        toMeters: ride.distanceMeters,
        endsAt: ride.endPoint.name,
      };
      return {
        ...view,
        mapsLinks: [{ ...rules.directionsUrlsOf(points), ...part }],
      };
    },
    "get /me/rides": ({ me }) => {
      const posted = postedBy(me());
      return {
        posted: [...new Set([...upcoming(posted), ...posted])].map((ride) => ({
          ...cardOf(ride),
          requestId: ride.requestId,
        })),
        going: upcoming(joinedBy(me())).map(cardOf),
        underWay: joinedBy(me())
          .filter(
            (ride) => rules.progressOf(ride, clock.now()).phase === "underWay",
          )
          .map(cardOf),
      };
    },
    "get /me/stats": ({ me }) => {
      const [joined, posted] = [joinedBy(me()), postedBy(me())];
      const ahead = upcoming([...joined, ...posted]);
      return {
        joined: joined.length,
        upcoming: ahead.length,
        posted: posted.length,
      };
    },
    "delete /me": ({ me, token }) => {
      upcoming(postedBy(me())).forEach((ride) => cancel(ride));
      rides.forEach((ride) => ride.attendees.delete(me()));
      me().page = null;
      deletedIds.add(me().id);
      me().displayName = rules.MESSAGES.formerRider;
      return { success: users.delete(sessions.get(token)) };
    },
  };
}

/**
 * The ride and account calls in memory, on the shared rules, with no database,
 * region, mail or notices. Every sign-in code is 123456. The contract suite
 * holds it to the real server.
 */
export async function startFakeApi({ clock = createTestClock() } = {}) {
  const app = express().use(express.json());
  const server = app.listen(0, "127.0.0.1");
  await once(server, "listening");
  const url = `http://127.0.0.1:${server.address().port}`;
  const iso = (time = clock.now()) => rules.toIso(time);
  const state = {
    users: new Map(),
    sessions: new Map(),
    deletedIds: new Set(),
    rides: [],
    clock,
    iso,
    url,
  };

  const calls = { ...accountCalls(state), ...rideCalls(state) };
  for (const [call, answer] of Object.entries(calls)) {
    const [method, path] = call.split(" ");
    app[method](path, async (req, res) => {
      req.token = req.headers.authorization?.replace("Bearer ", "");
      req.me = () =>
        state.users.get(state.sessions.get(req.token)) ??
        refuse(SIGN_IN_NEEDED);
      res.json(await answer(req, res));
    });
  }
  app.use(({ status = 500, code, message, details }, _req, res, _next) => {
    res.status(status).json({ success: false, code, message, ...details });
  });

  const codeFor = () => CODE;
  return {
    url,
    clock,
    codeFor,
    guest: clientOf(url),
    signIn: signInHelper({ url, clock, codeFor }),
    close: () => once(server.close(), "close"),
  };
}
