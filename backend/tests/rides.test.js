import fc from "fast-check";
import {
  DAY,
  HOUR,
  finishTimeOf,
  formatKickoff,
  metersBetween,
  newsOf,
  toIso,
  wrapLng,
} from "#rules";
import { cellOf, cellsAround } from "../src/modules/rides/grid.js";
import { PLACES, bodyOf, rideBody } from "./support/client.js";
import { createTestClock } from "./support/clock.js";
import { describeOnBoth } from "./support/postgres.js";
import { createStraightLineRouting } from "./support/straightLineRouting.js";
import { startTestServer } from "./support/testServer.js";

test("the cells around a point hold every point within the radius", () => {
  const within = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const edgy = (limit) =>
    fc.oneof(
      within(limit),
      within(2).map((d) => Math.sign(d) * limit - d),
    );
  fc.assert(
    fc.property(
      edgy(90),
      edgy(180),
      within(1),
      fc.oneof(within(2), within(180)),
      (lat, lng, dLat, dLng) => {
        const center = { lat, lng };
        const other = {
          lat: Math.max(-90, Math.min(90, lat + dLat)),
          lng: wrapLng(lng + dLng),
        };
        const cells = cellsAround(center, 100_000);
        expect(cells.length).toBeLessThan(40);
        if (metersBetween(center, other) <= 100_000)
          expect(cells).toContain(cellOf(other));
      },
    ),
    { seed: 1, numRuns: 5000 },
  );
});

describeOnBoth("Rides", (database) => {
  let server, clock, a, plans;
  beforeEach(async () => {
    clock = createTestClock("2027-03-01T12:00:00Z");
    plans = 0;
    const straight = createStraightLineRouting();
    const routing = {
      ...straight,
      route(plan) {
        plans += 1;
        return straight.route(plan);
      },
      warningsOn: async (_route, { points }, kickoffAt) => [
        { kind: "closed", kickoffAt, pause: points[1].pauseMinutes },
      ],
    };
    server = await startTestServer({
      clock,
      env: await database(),
      overrides: { routing },
    });
    a = await server.signIn();
  });
  afterEach(() => server.close());

  const edit = (ride, body) => bodyOf(a.patch(`/rides/${ride.id}`, body));
  const discover = (query) =>
    bodyOf(server.guest.get(`/rides?${new URLSearchParams(query)}`));

  test("the line is recomputed only when points or options change", async () => {
    const ride = await a.postRide({ stops: [PLACES.peel] });
    const stops = [{ ...PLACES.peel, name: "Lunch", pauseMinutes: 45 }];
    const kickoffAt = "2027-03-09T09:00:00.000Z";
    const edited = await edit(ride, {
      title: "Renamed",
      kickoffAt,
      stops,
      style: "fastest",
    });
    expect(plans).toBe(1);
    expect(edited).toMatchObject({ stops, routePolyline: ride.routePolyline });
    expect(edited.warnings).toEqual([
      { kind: "closed", kickoffAt: Date.parse(kickoffAt), pause: 45 },
    ]);

    await edit(ride, { avoid: ["tolls"] });
    const direct = await edit(ride, { stops: [] });
    expect(plans).toBe(3);
    expect(direct.distanceMeters).toBe(20_117);
  });

  test("changes record a new kickoff, route or notes, newest first, and keep what still stands", async () => {
    const ride = await a.postRide();
    const at = toIso(clock.now());
    const kickoffAt = "2027-03-09T09:00:00.000Z";
    await edit(ride, { title: "Renamed" });
    await edit(ride, { kickoffAt });
    expect(
      (await edit(ride, { stops: [PLACES.peel], notes: "New" })).changes,
    ).toEqual([
      {
        at,
        kickoffAt,
        route: true,
        finishWas: "2027-03-09T09:22:00.000Z",
        notes: true,
        newWords: ["New"],
      },
      { at, kickoffAt, kickoffWas: ride.kickoffAt },
    ]);
    for (let i = 0; i < 20; i++) await edit(ride, { notes: `Note ${i}` });
    const { changes } = await edit(ride, {});
    expect(changes).toHaveLength(12);
    expect(changes.at(-1).kickoffWas).toBe(ride.kickoffAt);
    expect(changes.flatMap((change) => change.newWords ?? [])).toEqual([
      "Note 19",
    ]);
  });

  test("every field of a plan is kept, and only those that move the line reroute", async () => {
    const fields = {
      startPoint: { ...PLACES.douglas, detail: "Glencrutchery Road, Douglas" },
      stops: [
        { ...PLACES.peel, purpose: "food", pauseMinutes: 0, style: "twisty" },
      ],
      avoidRoads: [{ lat: 54.2, lng: -4.5 }],
      noRetrace: true,
      meetMinutes: 15,
    };
    const ride = await a.postRide(fields);
    expect(await edit(ride, { title: "Renamed" })).toMatchObject(fields);
    await edit(ride, {
      stops: [{ ...fields.stops[0], purpose: "fuel", detail: "Quay" }],
    });
    await edit(ride, { endPoint: { ...PLACES.ramsey, style: "fastest" } });
    expect(plans).toBe(1);
    await edit(ride, { endPoint: { ...PLACES.ramsey, style: "twisty" } });
    await edit(ride, { avoidRoads: [] });
    await edit(ride, { noRetrace: false });
    expect(plans).toBe(4);
  });

  test("only a ride for anyone nearby is in Discover, and its audience is no news", async () => {
    const ride = await a.postRide({ audience: "link" });
    const listed = async () => (await discover(PLACES.douglas)).rides.length;
    expect(await listed()).toBe(0);
    await edit(ride, { audience: "page" });
    expect(await listed()).toBe(0);
    expect(await edit(ride, { audience: "nearby" })).toMatchObject({
      revision: 3,
      changes: [],
    });
    expect(await listed()).toBe(1);
  });

  test("a user's role in a ride follows their RSVP", async () => {
    const [ride, b] = [await a.postRide(), await server.signIn()];
    const roleOf = ({ id }, slug = ride.shareSlug) =>
      server.services.rides.roleOf(slug, id);
    await b.join(ride);
    expect([await roleOf(a), await roleOf(b), await roleOf(b, "?")]).toEqual([
      "organizer",
      "going",
      null,
    ]);
    await b.leave(ride);
    expect(await roleOf(b)).toBeNull();
  });

  test("saving with nothing changed is not an edit", async () => {
    const ride = await a.postRide();
    clock.advance(HOUR);
    const same = rideBody(clock, {
      kickoffAt: ride.kickoffAt,
      notes: "",
      stops: [],
    });
    expect(await edit(ride, same)).toEqual(ride);
  });

  test("a retried edit succeeds once, and another from the same data is stale", async () => {
    const ride = await a.postRide();
    const body = {
      notes: "Once",
      revision: ride.revision,
      requestId: "edit-1",
    };
    expect(await edit(ride, body)).toEqual(await edit(ride, body));
    expect(
      (await a.patch(`/rides/${ride.id}`, { ...body, notes: "Twice" })).status,
    ).toBe(409);
  });

  test("shaping points need their leg, and go when the number of stops changes", async () => {
    const shapingPoints = [{ lat: 54.3, lng: -4.6, leg: 1 }];
    expect(
      (await a.post("/rides", rideBody(clock, { shapingPoints }))).status,
    ).toBe(400);
    const ride = await a.postRide({ stops: [PLACES.peel], shapingPoints });
    expect(ride.legs).toHaveLength(2);
    expect((await edit(ride, { title: "Renamed" })).shapingPoints).toEqual(
      shapingPoints,
    );
    expect((await edit(ride, { stops: [] })).shapingPoints).toEqual([]);
  });

  test("a ride on a clock-change Sunday reads in its own zone", async () => {
    const man = await a.postRide({ kickoffLocal: "2027-03-28T09:00" });
    expect(man.kickoffAt).toBe("2027-03-28T08:00:00.000Z");
    expect(formatKickoff(man.kickoffAt, man.zone)).toBe(
      "Sun 28 Mar, 09:00 BST",
    );
    expect(formatKickoff(man.createdAt, man.zone)).toBe("Mon 1 Mar, 12:00 GMT");

    const moved = await edit(man, {
      startPoint: { name: "Harrisburg", lat: 40.27, lng: -76.88 },
      kickoffLocal: "2027-03-28T09:00",
    });
    expect(moved.kickoffAt).toBe("2027-03-28T13:00:00.000Z");
    expect(formatKickoff(moved.kickoffAt, moved.zone)).toBe(
      "Sun 28 Mar, 09:00 EDT",
    );
  });

  test("resending a kickoff in the hour that comes twice does not move it", async () => {
    clock.set("2027-08-01T12:00:00Z");
    const ride = await a.postRide({ kickoffAt: "2027-10-31T01:30:00Z" });
    const edited = await edit(ride, {
      title: "Renamed",
      kickoffLocal: "2027-10-31T01:30",
    });
    expect(edited).toMatchObject({ kickoffAt: ride.kickoffAt, changes: [] });
  });

  test("Discover is right across the date line", async () => {
    const at = (lng) => ({ name: `At ${lng}`, lat: -16.8, lng });
    for (const lng of [179.9, 180, -179.9, -179.5]) {
      await a.postRide({
        title: `At ${lng}`,
        startPoint: at(lng),
        endPoint: at(179),
      });
    }
    for (const lng of [179.95, -179.95]) {
      const { rides } = await discover({ lat: -16.8, lng, radiusKm: 25 });
      expect(rides.map((ride) => ride.title).sort()).toEqual([
        "At -179.9",
        "At 179.9",
        "At 180",
      ]);
    }
  });

  test("Discover's pages hold each ride once, in order, through tied kickoffs", async () => {
    const posted = [];
    for (let i = 0; i < 70; i++) {
      const startPoint = {
        name: "Start",
        lat: 53.8 + (i % 5) / 8,
        lng: -5 + (i % 7) / 5,
      };
      posted.push(
        await a.postRide({
          startPoint,
          kickoffAt: toIso(clock.now() + (1 + (i % 3)) * DAY),
        }),
      );
    }
    const pages = [];
    for (let page = {}; page.next !== null;) {
      page = await discover({
        lat: 54.1,
        lng: -4.4,
        radiusKm: 100,
        ...(page.next && { cursor: page.next }),
      });
      pages.push(page.rides);
    }
    const keyOf = (ride) => `${ride.kickoffAt} ${ride.id}`;
    expect(pages.map((rides) => rides.length)).toEqual([30, 30, 10]);
    expect(pages.flat().map(keyOf)).toEqual(posted.map(keyOf).sort());
  });

  test("the stamp changes with an edit, a count or a cancel", async () => {
    const ride = await a.postRide();
    const b = await server.signIn();
    const stamps = new Set();
    const steps = [
      () => {},
      () => edit(ride, { title: "Renamed" }),
      () => b.join(ride),
      () => a.post(`/rides/${ride.id}/cancel`),
    ];
    for (const step of steps) {
      await step();
      stamps.add(await server.services.rides.stampOf(ride.shareSlug));
    }
    expect(stamps.size).toBe(4);
    expect(await server.services.rides.stampOf("0000000000")).toBeNull();
  });

  test("sample rides are replaced whole, and real ones stay", async () => {
    const { rides } = server.services;
    const real = await a.postRide();
    await rides.replaceSamples([rideBody(clock), rideBody(clock)]);
    expect(await rides.countUpcomingSamples()).toBe(2);
    const sample = (await discover(PLACES.douglas)).rides.find(
      (ride) => ride.sample,
    );
    expect(sample.organizer.displayName).toBe("Sample organizer");
    await a.join(sample);

    await rides.replaceSamples([]);
    expect(
      (await discover(PLACES.douglas)).rides.map((ride) => ride.id),
    ).toEqual([real.id]);
    expect((await a.get("/me/notices")).body).toEqual({
      notices: [],
      reminders: [],
    });
  });

  test("a joined ride is listed as under way from its kickoff to its timetable's end", async () => {
    const ride = await a.postRide({
      stops: [{ ...PLACES.peel, pauseMinutes: 300 }],
    });
    const b = await server.signIn();
    await b.join(ride);
    const countsAt = async (time) => {
      clock.set(time);
      const { going, underWay } = await bodyOf(b.get("/me/rides"));
      return [
        going.length,
        underWay.length,
        (await bodyOf(b.get("/me/stats"))).upcoming,
      ];
    };
    expect(await countsAt(Date.parse(ride.kickoffAt) - 1)).toEqual([1, 0, 1]);
    expect(await countsAt(ride.kickoffAt)).toEqual([0, 1, 0]);
    expect(await countsAt(finishTimeOf(ride) - 1)).toEqual([0, 1, 0]);
    expect(await countsAt(finishTimeOf(ride))).toEqual([0, 0, 0]);
  });

  test("Discover can leave organizers out", async () => {
    await a.postRide();
    const { id } = await (await server.signIn()).postRide();
    const { lat, lng } = PLACES.douglas;
    const without = (ids) =>
      server.guest.get(`/rides?lat=${lat}&lng=${lng}&except=${ids}`);
    expect(
      (await bodyOf(without([a.id, "sample-organizer"]))).rides,
    ).toMatchObject([{ id }]);
    expect((await without(Array(101).fill(a.id))).status).toBe(400);
  });

  test("a meeting time can't be set in the past, and one that has passed blocks no other edit", async () => {
    const kickoffAt = toIso(clock.now() + HOUR);
    const early = rideBody(clock, { kickoffAt, meetMinutes: 61 });
    expect((await a.post("/rides", early)).body.code).toBe("meetingPassed");
    const { id } = await a.postRide({ kickoffAt, meetMinutes: 45 });
    clock.advance(HOUR / 2);
    const statusOf = async (body) =>
      (await a.patch(`/rides/${id}`, body)).status;
    expect(await statusOf({ meetMinutes: 40 })).toBe(400);
    expect(await statusOf({ meetMinutes: 45, notes: "Full tanks" })).toBe(200);
  });

  test("a new pace is news as a pause is: when it moves the finish by 15 minutes", async () => {
    const newsOfSlowing = async (endPoint) => {
      const { id } = await a.postRide({ endPoint });
      const ride = await bodyOf(a.patch(`/rides/${id}`, { pace: "relaxed" }));
      return newsOf(ride).map(({ kind }) => kind);
    };
    expect(await newsOfSlowing(PLACES.ramsey)).toEqual([]);
    expect(await newsOfSlowing({ ...PLACES.ramsey, lat: 56 })).toEqual([
      "finish",
    ]);
  });
});
