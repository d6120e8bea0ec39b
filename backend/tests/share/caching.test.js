import { jest } from "@jest/globals";
import createShareService from "../../src/modules/share/services.js";
import { KICKOFF, SLUG, emptyMap, rideOf } from "./fixtures.js";

const READER = { units: "km", platform: "web" };

let share;

function start(rides) {
  const map = emptyMap();
  jest.spyOn(map, "tile");
  share = createShareService({
    rides: { stampOf: async () => "1", ...rides },
    map,
    clock: { now: () => KICKOFF },
  });
  return map;
}
afterEach(() => share.close());

const times = (count, call) => Array.from({ length: count }, (_, i) => call(i));

it("reads a ride and draws its picture once, however many ask at once", async () => {
  const findBySlug = jest.fn(async () => rideOf());
  const map = start({ findBySlug });
  const pictures = await Promise.all(
    times(200, () => share.picture(SLUG, "preview")),
  );
  await share.picture(SLUG, "preview");
  expect(new Set(pictures.map(({ bytes }) => bytes)).size).toBe(1);
  expect(findBySlug).toHaveBeenCalledTimes(1);
  const tiles = map.tile.mock.calls.map(String);
  expect(tiles).toEqual([...new Set(tiles)]);
});

it("sheds a flood of pictures, while the page keeps answering", async () => {
  start({ findBySlug: async (title) => rideOf({ title }) });
  let drawn = 0;
  const flood = Promise.allSettled(
    times(60, (i) => share.picture(`Ride ${i}`, "preview").then(() => drawn++)),
  );
  expect(String((await share.page("Calm", READER)).plain)).toContain("Calm");
  expect(drawn).toBe(0);

  const refused = (await flood).filter(({ reason }) => reason?.status === 503);
  expect([drawn, refused.length]).toEqual([25, 35]);
  await expect(share.picture("Ride 59", "preview")).resolves.toBeDefined();
});

it("draws again after a picture failed", async () => {
  const map = start({ findBySlug: async () => rideOf() });
  map.tile.mockReturnValueOnce(Buffer.from("not a tile"));
  await expect(share.picture(SLUG, "map")).rejects.toBeDefined();
  await expect(share.picture(SLUG, "map")).resolves.toBeDefined();
});

it("keeps no count that changed while the ride was being read", async () => {
  let goingCount = 1;
  const findBySlug = jest.fn(async () => rideOf({ goingCount }));
  findBySlug.mockImplementationOnce(async () =>
    rideOf({ goingCount: ++goingCount }),
  );
  start({ stampOf: async () => String(goingCount), findBySlug });
  await share.page(SLUG, READER);
  goingCount = 1;
  expect(String((await share.page(SLUG, READER)).plain)).toContain(
    "<b>1</b> going",
  );
});
