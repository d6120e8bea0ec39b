import {
  LIMITS,
  MESSAGES,
  MINUTE,
  decodePolyline,
  metersBetween,
  nearestOnLine,
} from "#rules";
import { bodyOf } from "./support/client.js";
import { overlapOf } from "./support/lineMeasures.js";
import { needs } from "./support/needs.js";
import { SAMPLE_PLACES as at } from "./support/regions.js";
import serveRegion from "./support/regionServer.js";

const offersFor = (stage, body) =>
  bodyOf(stage.rider.post("/route/places", body));
const lineOf = (route) => decodePolyline(route.polyline);

async function withStop(stage, plan, { name, lat, lng, alongMeters }) {
  const stop = { name, lat, lng };
  const reply = await bodyOf(
    stage.rider.post("/route/stop", { plan, stop, alongMeters }),
  );
  const { points, ...options } = reply.plan;
  expect(points[reply.index]).toMatchObject(stop);
  return { ...reply, route: await stage.route(points, options) };
}

describe("places along a route", () => {
  const stage = serveRegion("sample");
  const named = (offers, name) => offers.filter((offer) => offer.name === name);

  test("they come in riding order, each for its own leg", async () => {
    const points = [at.Sampleton, at.Figment, at["Make-Believe"]];
    const offers = await offersFor(stage, { points });
    expect(named(offers, "Sampleton Fuel")).toMatchObject([
      {
        kind: "fuel",
        purpose: "fuel",
        insertAt: 1,
        address: expect.stringMatching(/^.+, Sampleton$/),
      },
    ]);
    expect(named(offers, "The Little Bird")).toMatchObject([
      { kind: "pub", purpose: "food", hours: "12:00-23:00" },
    ]);
    expect(named(offers, "Mockford Fuel")).toEqual([]);
    expect(offers.at(-1).insertAt).toBe(2);
    for (const key of ["alongMeters", "ridingSeconds"])
      expect(offers).toEqual(offers.toSorted((a, b) => a[key] - b[key]));
    expect(offers.filter((offer) => "arriveAt" in offer)).toEqual([]);

    const line = lineOf(await stage.route(points));
    for (const offer of offers)
      expect(offer.offMeters).toBeCloseTo(
        nearestOnLine(offer, line).offMeters,
        -1,
      );
  });

  test("a place passed twice has two ids, and is shut before the pause but open after it", async () => {
    const points = [
      at.Sampleton,
      { ...at.Figment, pauseMinutes: 180 },
      at.Sampleton,
    ];
    const offers = await offersFor(stage, {
      points,
      kickoffLocal: "2027-06-06T09:00",
    });
    expect(new Set(offers.map(({ id }) => id)).size).toBe(offers.length);
    const [out, back] = named(offers, "The Little Bird");
    const minutesTo = ({ arriveAt, ridingSeconds }) =>
      (Date.parse(arriveAt) - Date.parse("2027-06-06T07:00Z")) / MINUTE -
      Math.round(ridingSeconds / 60);
    expect([minutesTo(out), out.shut]).toEqual([0, true]);
    expect([minutesTo(back), back.shut]).toEqual([180, false]);
    for (const offer of offers.filter(({ hours }) => !hours))
      expect(offer).not.toHaveProperty("shut");
  });

  test("a long ride is offered the halt for its hour, and only the fuel that it lacks", async () => {
    const { along, routing } = stage.server.services;
    const towns = [at.Figment, at["Make-Believe"], at.Whimsy];
    async function purposesFor(clock, first = {}, middle = {}) {
      const points = [at.Sampleton, ...towns, at.Sampleton].map((point, i) => ({
        ...point,
        ...{ 1: first, 2: middle }[i],
      }));
      const request = { points, kickoffLocal: `2027-06-06T${clock}` };
      const traced = await routing.routerFor().trace(request);
      const offers = await along.offersOn(traced, request);
      return offers.map(({ purpose }) => purpose).sort();
    }
    expect(await purposesFor("07:00")).toEqual(["coffee", "fuel"]);
    expect(await purposesFor("11:00")).toEqual(["food", "fuel"]);
    expect(
      await purposesFor("11:00", { purpose: "food" }, { purpose: "fuel" }),
    ).toEqual(["coffee"]);
  });

  test("a skipped clock hour is refused", async () => {
    const { body } = await stage.rider.post("/route/places", {
      points: [at.Sampleton, at.Figment],
      kickoffLocal: "2027-03-28T02:30",
    });
    expect(body.message).toBe(MESSAGES.kickoffSkipped);
  });

  test("a stop goes on the pass that was chosen, in that leg's style", async () => {
    const plan = {
      points: [
        at.Sampleton,
        at.Figment,
        { ...at.Sampleton, style: "noMotorways" },
      ],
    };
    const [out, back] = named(await offersFor(stage, plan), "The Little Bird");
    const stylesWith = async (offer) =>
      (await withStop(stage, plan, offer)).plan.points.map(
        ({ name, style }) => [name, style],
      );
    expect(await stylesWith(out)).toEqual([
      ["Sampleton", undefined],
      ["The Little Bird", undefined],
      ["Figment", undefined],
      ["Sampleton", "noMotorways"],
    ]);
    expect((await stylesWith(back)).slice(2)).toEqual([
      ["The Little Bird", "noMotorways"],
      ["Sampleton", "noMotorways"],
    ]);
  });

  test("a stop makes a loop of a start alone", async () => {
    const plan = { points: [at.Figment, at.Figment] };
    expect((await withStop(stage, plan, at.Whimsy)).index).toBe(1);
  });

  test("a stop too many, or one on no road, is refused with the cause", async () => {
    const refusal = async (points, stop) =>
      (await stage.rider.post("/route/stop", { plan: { points }, stop })).body;
    const full = Array.from({ length: LIMITS.stops + 2 }, (_, i) =>
      i % 2 ? at.Figment : at.Whimsy,
    );
    expect((await refusal(full, at.Mockford)).message).toBe(
      MESSAGES.tooManyStops,
    );
    expect(await refusal(full.slice(0, 2), { lat: 0, lng: 0 })).toMatchObject({
      reason: "outsideRegion",
      pointIndex: 1,
    });
  });
});

needs("shared")("a wayside stop on the Isle of Man", () => {
  const stage = serveRegion("isle-of-man");

  test.each([
    [["Castletown", "Ramsey"], false],
    [["Peel", "Laxey", "Peel"], true],
  ])("keeps the twisty line of %j", async (names, noRetrace) => {
    const options = { style: "twisty", noRetrace };
    const points = await Promise.all(names.map(stage.find));
    const plan = { points, ...options };
    const before = await stage.route(points, options);
    const offers = (await offersFor(stage, plan)).filter(
      ({ kind, offMeters }) => kind === "fuel" && offMeters < 600,
    );
    expect(offers.length).toBeGreaterThan(1);
    for (const offer of offers.slice(0, 5)) {
      const { plan: after, route } = await withStop(stage, plan, offer);
      expect(overlapOf(lineOf(before), lineOf(route))).toBeGreaterThan(0.9);
      expect(after.points.length - points.length).toBeLessThan(5);
    }
  });
});

needs("shared")("places along a route on the Faroes", () => {
  const stage = serveRegion("faroe-islands");

  test("a station that is mapped twice is listed once, by its name", async () => {
    const bridge = { lat: 62.209, lng: -6.9996 };
    const offers = await offersFor(stage, {
      points: [bridge, { lat: 62.2005, lng: -6.8539 }],
    });
    const fuel = offers.filter(
      (offer) => offer.kind === "fuel" && metersBetween(offer, bridge) < 100,
    );
    expect(fuel.map(({ name }) => name)).toEqual(["Magn v. Streymin"]);
  });
});
