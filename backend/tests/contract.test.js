import { DAY, HOUR, MESSAGES, MINUTE, decodePolyline, toIso } from "#rules";
import { REPLIES } from "../src/apiDocs.js";
import { PLACES, rideBody } from "./support/client.js";
import { createTestClock } from "./support/clock.js";
import { startFakeApi } from "./support/fakeApi.js";
import { describeOnBoth } from "./support/postgres.js";
import { AT_SEA } from "./support/straightLineRouting.js";
import { startTestServer } from "./support/testServer.js";

const NOW = Date.parse("2027-03-01T12:00:00Z");

/** The reply's body, once it has the status and the published shape. */
async function expectReply(call, shape, status = 200) {
  const reply = await call;
  expect([reply.status, reply.body.message]).toEqual([status, undefined]);
  expect(REPLIES[shape].validate(reply.body).error).toBeUndefined();
  return reply.body;
}

async function expectRefusal(call, status, code) {
  const reply = await call;
  expect([reply.status, reply.body.code]).toEqual([status, code]);
  expect(REPLIES.Failure.validate(reply.body).error).toBeUndefined();
  return reply.body;
}

function contract(start) {
  let api, clock, a, b;
  beforeEach(async () => {
    clock = createTestClock(NOW);
    api = await start(clock);
    a = await api.signIn("Rider A");
    b = await api.signIn("Rider B");
  });
  afterEach(() => api.close());

  const show = (ride) =>
    expectReply(api.guest.get(`/rides/${ride.id}`), "Ride");
  const rsvp = (rider, ride, state) =>
    rider.put(`/rides/${ride.id}/rsvp`, { state });
  const titlesOf = (rides) => rides.map((ride) => ride.title);
  const kickoffIn = (millis) => ({ kickoffAt: toIso(clock.now() + millis) });
  const post = (fields) => a.post("/rides", rideBody(clock, fields));
  const discover = async (query = "") =>
    (
      await expectReply(
        api.guest.get(`/rides?lat=54.15&lng=-4.48${query}`),
        "Nearby",
      )
    ).rides;

  test("a code signs in a new rider with no name, and sign-out ends it", async () => {
    const email = "rider-c@example.test";
    await expectReply(api.guest.post("/auth/code", { email }), "Done", 202);
    const verify = (code) => api.guest.post("/auth/verify", { email, code });
    await expectRefusal(verify("1"), 400, "wrongCode");
    const { user } = await expectReply(verify(api.codeFor(email)), "Session");
    expect(user.displayName).toBeNull();

    await expectReply(a.post("/auth/sign-out"), "Done");
    await expectRefusal(a.get("/me"), 401, "signInNeeded");
  });

  test("a name has 2 to 30 characters, and toggles change one at a time", async () => {
    for (const displayName of [" x ", "x".repeat(31)]) {
      const { message } = await expectRefusal(
        a.patch("/me", { displayName }),
        400,
        "badInput",
      );
      expect(message).toBe("Name must be 2 to 30 characters");
    }
    await a.patch("/me", {
      displayName: " Åsa ",
      pushEnabled: { joins: false },
    });
    expect(await expectReply(a.get("/me"), "User")).toMatchObject({
      displayName: "Åsa",
      pushEnabled: {
        joins: false,
        changes: true,
        cancels: true,
        reminders: true,
      },
    });
  });

  test("a device registers and syncs", async () => {
    await expectReply(
      a.put("/me/device", { token: "device-1", platform: "ios" }),
      "Done",
    );
    await expectReply(a.get("/me/notices"), "Notices");
    const ack = { deviceToken: "device-1", noticeIds: [], reminderIds: [] };
    await expectReply(a.post("/me/notices/ack", ack), "Done");
  });

  test("a posted ride has the previewed line, and a guest can read it", async () => {
    const points = Object.values(PLACES);
    const route = await expectReply(a.post("/route", { points }), "Route");
    const stops = [{ ...PLACES.peel, pauseMinutes: 20 }];
    const ride = await expectReply(
      post({ stops, notes: "Full tanks" }),
      "Ride",
      201,
    );

    expect(decodePolyline(ride.routePolyline)).toHaveLength(3);
    expect(ride).toMatchObject({
      routePolyline: route.polyline,
      distanceMeters: route.distanceMeters,
      stops,
      notes: "Full tanks",
      status: "scheduled",
      timezone: "Europe/Isle_of_Man",
      organizer: { id: a.id, displayName: "Rider A" },
      goingCount: 0,
      shareUrl: `${api.url}/r/${ride.shareSlug}`,
    });
    expect(ride.shareSlug).toHaveLength(10);
    expect(await show(ride)).toEqual(ride);
    expect(
      (await api.guest.get(`/rides/by-slug/${ride.shareSlug}`)).body,
    ).toEqual(ride);
  });

  test("a guest can't write", async () => {
    const ride = await a.postRide();
    await expectRefusal(
      api.guest.post("/rides", rideBody(clock)),
      401,
      "signInNeeded",
    );
    await expectRefusal(rsvp(api.guest, ride, "going"), 401, "signInNeeded");
  });

  test("a ride needs a road, a title and a kickoff within the limits", async () => {
    const noRoute = await expectRefusal(
      post({ endPoint: AT_SEA }),
      422,
      "noRoute",
    );
    expect(noRoute).toMatchObject({ message: MESSAGES.noRoute, pointIndex: 1 });
    await expectRefusal(
      post({ endPoint: PLACES.douglas }),
      422,
      "loopNeedsStop",
    );
    await expectRefusal(post({ title: "ab" }), 400, "badInput");
    await expectRefusal(post({ goingCount: 9 }), 400, "badInput");
    await expectRefusal(
      post(kickoffIn(30 * MINUTE - 1)),
      400,
      "kickoffTooSoon",
    );
    await expectRefusal(post(kickoffIn(180 * DAY + 1)), 400, "kickoffTooFar");
    await expectRefusal(
      post({ kickoffLocal: "2027-03-28T01:30" }),
      400,
      "kickoffSkipped",
    );
    await expectReply(post(kickoffIn(30 * MINUTE)), "Ride", 201);
    await expectReply(post(kickoffIn(180 * DAY)), "Ride", 201);
  });

  test("a repeated requestId gives that rider's first ride", async () => {
    const first = await a.postRide({ requestId: "once" });
    expect((await a.postRide({ requestId: "once" })).id).toBe(first.id);
    expect((await b.postRide({ requestId: "once" })).id).not.toBe(first.id);
  });

  test("only the organizer edits, from fresh data, before kickoff", async () => {
    const { id, revision } = await a.postRide(kickoffIn(HOUR));
    const edit = (rider, body) => rider.patch(`/rides/${id}`, body);
    await expectRefusal(edit(b, { title: "Taken over" }), 403, "organizerOnly");
    clock.advance(50 * MINUTE);
    const edited = await expectReply(
      edit(a, { title: "Renamed", revision }),
      "Ride",
    );
    expect(edited).toMatchObject({ title: "Renamed", revision: revision + 1 });
    await expectRefusal(
      edit(a, { title: "Stale", revision }),
      409,
      "staleEdit",
    );
    await expectRefusal(edit(a, kickoffIn(20 * MINUTE)), 400, "kickoffTooSoon");
    clock.advance(10 * MINUTE);
    await expectRefusal(edit(a, { title: "Too late" }), 409, "rideStarted");
  });

  test("an edit that changes nothing keeps the revision", async () => {
    const ride = await a.postRide({ notes: "Full tanks" });
    const { title, notes, kickoffAt, startPoint, stops } = ride;
    clock.advance(MINUTE);
    const same = { title, notes, kickoffAt, startPoint, stops };
    expect(
      await expectReply(a.patch(`/rides/${ride.id}`, same), "Ride"),
    ).toEqual(ride);
  });

  test("anyone may report a ride that exists", async () => {
    const { id } = await a.postRide();
    const report = (rideId, body) =>
      api.guest.post(`/rides/${rideId}/report`, body);
    await expectReply(report(id, { reason: "An advert" }), "Done", 202);
    await expectReply(report(id), "Done", 202);
    await expectRefusal(report(a.id), 404, "rideNotFound");
    await expectRefusal(
      report(id, { reason: "x".repeat(501) }),
      400,
      "badInput",
    );
  });

  test("an RSVP sets a state, and the count follows", async () => {
    const ride = await a.postRide();
    const going = {
      goingCount: 1,
      attendees: [{ id: b.id, displayName: "Rider B" }],
    };
    expect(await expectReply(rsvp(b, ride, "going"), "Going")).toEqual(going);
    expect(await b.join(ride)).toEqual(going);
    expect(await show(ride)).toMatchObject({
      ...going,
      revision: ride.revision,
    });
    expect((await discover())[0].goingCount).toBe(1);
    expect(await b.leave(ride)).toEqual({ goingCount: 0, attendees: [] });
    expect((await discover())[0].goingCount).toBe(0);

    await expectRefusal(rsvp(a, ride, "going"), 403, "organizerRsvp");
    clock.set(ride.kickoffAt);
    await expectRefusal(rsvp(b, ride, "going"), 409, "rideStarted");
  });

  test("a cancel is final", async () => {
    const ride = await a.postRide();
    const cancel = (rider) =>
      rider.post(`/rides/${ride.id}/cancel`, { reason: "Ice" });
    await expectRefusal(cancel(b), 403, "organizerOnly");
    expect(await expectReply(cancel(a), "Ride")).toMatchObject({
      status: "canceled",
      canceledAt: toIso(NOW),
      cancelReason: "Ice",
      revision: ride.revision + 1,
    });
    expect(await discover()).toEqual([]);
    await expectRefusal(cancel(a), 409, "rideCanceled");
    await expectRefusal(rsvp(b, ride, "going"), 409, "rideCanceled");
    await expectRefusal(
      a.patch(`/rides/${ride.id}`, { notes: "On" }),
      409,
      "rideCanceled",
    );
    clock.advance(30 * DAY);
    expect((await show(ride)).status).toBe("canceled");
  });

  test("a ride completes two hours after its riding time, for good", async () => {
    const ride = await a.postRide();
    clock.set(
      Date.parse(ride.kickoffAt) + ride.durationSeconds * 1000 + 2 * HOUR - 1,
    );
    expect((await show(ride)).status).toBe("scheduled");
    clock.advance(1);
    expect((await show(ride)).status).toBe("completed");
    await expectRefusal(a.post(`/rides/${ride.id}/cancel`), 409, "rideStarted");
  });

  test("Discover lists upcoming rides within the radius, soonest first", async () => {
    const north = (km) => ({
      name: "North",
      lat: 54.15 + km / 111.195,
      lng: -4.48,
    });
    await a.postRide({
      title: "At 24.9",
      startPoint: north(24.9),
      ...kickoffIn(3 * DAY),
    });
    await a.postRide({
      title: "At 25.1",
      startPoint: north(25.1),
      ...kickoffIn(2 * DAY),
    });
    await a.postRide({
      title: "At 99.9",
      startPoint: north(99.9),
      ...kickoffIn(DAY),
    });
    await a.postRide({ title: "At 100.1", startPoint: north(100.1) });
    await a.postRide({ title: "Left", ...kickoffIn(HOUR) });
    clock.advance(HOUR);

    expect(titlesOf(await discover())).toEqual(["At 25.1", "At 24.9"]);
    expect(titlesOf(await discover("&radiusKm=100"))).toEqual([
      "At 99.9",
      "At 25.1",
      "At 24.9",
    ]);
    const [card, ...others] = await discover("&radiusKm=25");
    expect([card.distanceFromMeters, others]).toEqual([24_900, []]);
    expect(card).not.toHaveProperty("routePolyline");
  });

  test("My rides and the statistics follow their definitions", async () => {
    const joined = [];
    for (const [title, ahead] of [
      ["Past", HOUR],
      ["Later", 2 * DAY],
      ["Sooner", DAY],
      ["Off", DAY],
    ]) {
      joined.push(await a.postRide({ title, ...kickoffIn(ahead) }));
      await b.join(joined.at(-1));
    }
    const left = await a.postRide({ title: "Left", ...kickoffIn(3 * DAY) });
    await b.join(left);
    await b.leave(left);
    await b.postRide({ title: "Own" });
    await a.post(`/rides/${joined[3].id}/cancel`);
    clock.advance(10 * HOUR);

    const mine = await expectReply(b.get("/me/rides"), "MyRides");
    expect([titlesOf(mine.posted), titlesOf(mine.going)]).toEqual([
      ["Own"],
      ["Sooner", "Later"],
    ]);
    const posted = titlesOf((await a.get("/me/rides")).body.posted);
    expect(posted.slice(0, 3)).toEqual(["Sooner", "Later", "Left"]);
    expect(posted.slice(3).sort()).toEqual(["Off", "Past"]);
    expect(await expectReply(b.get("/me/stats"), "Stats")).toEqual({
      joined: 3,
      upcoming: 3,
      posted: 1,
    });
    expect((await a.get("/me/stats")).body).toEqual({
      joined: 0,
      upcoming: 3,
      posted: 5,
    });
  });

  test("the public view has a count and no names", async () => {
    const ride = await a.postRide();
    await b.join(ride);
    const view = await expectReply(
      api.guest.get(`/public/rides/${ride.shareSlug}`),
      "PublicRide",
    );
    expect(view.goingCount).toBe(1);
    expect(JSON.stringify(view)).not.toMatch(
      new RegExp(["Rider", ride.id, a.id, b.id].join("|")),
    );
    await expectRefusal(
      api.guest.get("/public/rides/0000000000"),
      404,
      "rideNotFound",
    );
    await expectRefusal(api.guest.get("/rides/unknown"), 404, "rideNotFound");
  });

  test("deleting an account cancels its rides and removes its RSVPs and name", async () => {
    const [own, joined] = [await a.postRide(), await b.postRide()];
    await a.join(joined);
    await expectReply(a.delete("/me"), "Done");
    expect(await show(own)).toMatchObject({
      status: "canceled",
      organizer: { displayName: "Former rider" },
    });
    expect(await show(joined)).toMatchObject({ goingCount: 0, attendees: [] });
    expect((await discover())[0].goingCount).toBe(0);
    await expectRefusal(a.get("/me"), 401, "signInNeeded");
    expect((await api.signIn("Rider A", a.email)).id).not.toBe(a.id);
  });
}

describe("The API's contract (in-memory fake)", () =>
  contract((clock) => startFakeApi({ clock })));

describeOnBoth("The API's contract", (database) =>
  contract(async (clock) => startTestServer({ clock, env: await database() })),
);
