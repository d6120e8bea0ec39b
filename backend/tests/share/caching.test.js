import { jest } from "@jest/globals";
import { DAY } from "#rules";
import { pinsByShape } from "../../src/modules/fitting/services.js";
import HttpError from "../../src/utils/HttpError.js";
import { waitFor } from "../support/waitFor.js";
import {
  KICKOFF,
  PLACES,
  SLUG,
  emptyMap,
  rideOf,
  shareOf,
} from "./fixtures.js";

const READER = { units: "km", platform: "web" };

let share;

function start(rides, others) {
  const map = emptyMap();
  jest.spyOn(map, "tile");
  share = shareOf({ rides, map, now: KICKOFF - DAY, ...others });
  return map;
}
afterEach(() => share.close());

const times = (count, call) => Array.from({ length: count }, (_, i) => call(i));

it("reads a ride and draws its picture once, however many ask at once", async () => {
  const findBySlug = jest.fn(async () => rideOf());
  const map = start({ findBySlug });
  const pictures = await Promise.all(
    times(200, () => share.ride.picture(SLUG, "preview")),
  );
  await share.ride.picture(SLUG, "preview");
  expect(new Set(pictures.map(({ bytes }) => bytes)).size).toBe(1);
  expect(findBySlug).toHaveBeenCalledTimes(1);
  const tiles = map.tile.mock.calls.map(String);
  expect(tiles).toEqual([...new Set(tiles)]);
});

it("sheds a flood of pictures, while the page keeps answering", async () => {
  start({ findBySlug: async (title) => rideOf({ title }) });
  let drawn = 0;
  const flood = Promise.allSettled(
    times(60, (i) =>
      share.ride.picture(`Ride ${i}`, "preview").then(() => drawn++),
    ),
  );
  expect(String((await share.ride.page("Calm", READER)).plain)).toContain(
    "Calm",
  );
  expect(drawn).toBe(0);

  const refused = (await flood).filter(({ reason }) => reason?.status === 503);
  expect([drawn, refused.length]).toEqual([25, 35]);
  await expect(share.ride.picture("Ride 59", "preview")).resolves.toBeDefined();
});

it("answers a flood of different rides' files in full, and another guest's page among the first of them", async () => {
  start({
    findBySlug: async (name) =>
      rideOf({ places: [{ ...PLACES.peel, name }, PLACES.ramsey] }),
  });
  let written = 0;
  const flood = Promise.all(
    times(60, (i) =>
      share.ride
        .download(`Start ${i}`, "garmin", "one guest")
        .then(() => written++),
    ),
  );
  await share.ride.page("Calm", READER, undefined, "another");
  expect(written).toBeLessThan(10);
  await flood;
  expect(written).toBe(60);
});

it("draws again after a picture failed", async () => {
  const map = start({ findBySlug: async () => rideOf() });
  map.tile.mockReturnValueOnce(Buffer.from("not a tile"));
  await expect(share.ride.picture(SLUG, "map")).rejects.toBeDefined();
  await expect(share.ride.picture(SLUG, "map")).resolves.toBeDefined();
});

it("keeps no count that changed while the ride was being read", async () => {
  let goingCount = 1;
  const findBySlug = jest.fn(async () => rideOf({ goingCount }));
  findBySlug.mockImplementationOnce(async () =>
    rideOf({ goingCount: ++goingCount }),
  );
  start({ stampOf: async () => String(goingCount), findBySlug });
  await share.ride.page(SLUG, READER);
  goingCount = 1;
  expect(String((await share.ride.page(SLUG, READER)).plain)).toContain(
    "<b>1</b> going",
  );
});

it("shares a read among requests that arrive together, and never with a later one", async () => {
  let title = "Before";
  let finishRead;
  const stampOf = jest.fn(async () => title);
  start({ stampOf, findBySlug: async () => rideOf({ title }) });
  const pageNow = async () =>
    String((await share.ride.page(SLUG, READER)).plain);
  await pageNow();
  stampOf
    .mockClear()
    .mockImplementationOnce(
      () => new Promise((resolve) => (finishRead = () => resolve("Before"))),
    );
  const crowd = Promise.all(times(50, pageNow));
  await waitFor(() => finishRead);
  expect(stampOf).toHaveBeenCalledTimes(1);
  title = "After";
  expect(await pageNow()).toContain("After");
  finishRead();
  await crowd;
});

describe("the points for other people's routers", () => {
  let ride, pinsOf;
  beforeEach(() => {
    ride = rideOf();
    pinsOf = jest.fn(async (input) => pinsByShape(input));
    start(
      { stampOf: async () => ride.revision, findBySlug: async () => ride },
      { fitting: { pinsOf } },
    );
  });
  const pageNow = async (openWay) =>
    String((await share.ride.page(SLUG, READER, openWay)).plain);

  it("are worked out once for a line, through edits that leave it alone", async () => {
    await Promise.all(times(20, () => share.ride.publicRide(SLUG)));
    const closure = {
      kind: "closed",
      distanceMeters: 9,
      fromIndex: 1,
      toIndex: 2,
    };
    ride = rideOf({
      revision: 2,
      title: "Other",
      goingCount: 9,
      warnings: [closure],
    });
    await share.ride.download(SLUG, "garmin");
    expect(await pageNow()).toContain("&amp;origin=");
    expect(pinsOf).toHaveBeenCalledTimes(1);

    ride = rideOf({ revision: 3, places: [PLACES.peel, PLACES.ramsey] });
    expect(await pageNow("google")).toContain(
      "&amp;origin=54.22210%2C-4.69120",
    );
    expect(pinsOf).toHaveBeenCalledTimes(2);
  });

  it("don't hold up the first view, which links to them, and are on a later one", async () => {
    expect(await pageNow()).toContain(`href="/r/${SLUG}/apple#apple"`);
    expect(pinsOf).not.toHaveBeenCalled();
    await waitFor(async () => (await pageNow()).includes("&amp;origin="));
    expect(await pageNow()).not.toContain("Get the links");
  });

  it("are worked out again after a busy engine's stopgap", async () => {
    pinsOf.mockRejectedValueOnce(new HttpError({ status: 503, code: "busy" }));
    for (const calls of [1, 2, 2]) {
      const { plain } = await share.ride.publicRide(SLUG);
      expect(JSON.parse(plain).mapsLinks.at(-1).endsAt).toBe("Ramsey");
      expect(pinsOf).toHaveBeenCalledTimes(calls);
    }
  });
});
