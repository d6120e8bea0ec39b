import { DAY, METERS_PER_DEGREE, toIso } from "#rules";
import RELEASED from "./support/stored-0.1.0.json";
import SECOND from "./support/stored-0.2.0.json";

const mockDisk = new Map();

jest.mock("@react-native-async-storage/async-storage", () => ({
  getItem: async (key) => mockDisk.get(key) ?? null,
  setItem: async (key, value) => void mockDisk.set(key, value),
  removeItem: async (key) => void mockDisk.delete(key),
}));
jest.mock("@/api/account");
jest.mock("@/api/notices");
jest.mock("@/api/places");
jest.mock("@/api/rides");
jest.mock("@/platform/location", () => ({ currentPosition: async () => null }));

const { origin, fetchedAt: NOW, rides: releasedRides } = RELEASED.lastDiscover;
const RIDER = RELEASED.session.user;
const NOT_FOUND = { status: 404, code: "rideNotFound" };

/** A card as the server lists it, `days` ahead and `km` north of the search. */
const cardOf = (id, { days = 1, km = 0, ...fields } = {}) => ({
  ...releasedRides[0],
  id,
  audience: "nearby",
  kickoffAt: toIso(NOW + days * DAY),
  startPoint: { ...origin, lat: origin.lat + (km * 1000) / METERS_PER_DEGREE },
  ...fields,
});

const wholeOf = (card, fields) => ({
  ...card,
  routePolyline: "line",
  notes: "",
  changes: [],
  attendees: [RIDER],
  goingCount: 1,
  ...fields,
});

const settle = () => new Promise((resolve) => setImmediate(resolve));
const idsOf = (rides) => rides.map(({ id }) => id);

/** Starts the stores afresh from the disk, against a server that holds `nearby`, `posted`, `going` and `whole`. */
async function launch(server = {}) {
  await settle();
  jest.resetModules();
  const app = {
    ...require("@/stores/discover"),
    ...require("@/stores/myRides"),
    ...require("@/stores/notices"),
    ...require("@/stores/rides"),
    ...require("@/stores/session"),
    ...require("@/stores/storedRides"),
    ...require("@/api/account"),
    ...require("@/api/notices"),
    ...require("@/api/places"),
    ...require("@/api/rides"),
  };
  const { nearby = [], posted = [], going = [], whole = [] } = server;
  app.revokeToken.mockReturnValue(new Promise(() => {}));
  app.fetchRegion.mockResolvedValue(RELEASED.region);
  app.fetchNearbyRides.mockResolvedValue({ rides: nearby, next: null });
  app.fetchMyRides.mockResolvedValue({ posted, going });
  app.fetchRide.mockImplementation(
    async (id) =>
      whole.find((ride) => ride.id === id) ?? Promise.reject(NOT_FOUND),
  );
  await app.restoreSession();
  await app.restoreRides();
  app.keepRidesStored();
  const byId = () => app.useRidesStore.getState().byId;
  return {
    ...app,
    ride: (id) => byId()[id],
    mine: (list) => idsOf(app.currentMyRides()[list]),
    nearby(radiusKm) {
      const { results } = app.useDiscoverStore.getState();
      return idsOf(app.nearbyRidesOf(byId(), results, NOW, radiusKm));
    },
  };
}

async function launchAndLoad(server) {
  const app = await launch(server);
  app.choosePlace(origin);
  await app.loadDiscover();
  await app.loadMyRides();
  return app;
}

beforeEach(() => {
  jest.spyOn(Date, "now").mockReturnValue(NOW);
  mockDisk.clear();
  mockDisk.set("session", JSON.stringify(RELEASED.session));
});

test("what release 0.1.0 stored still opens", async () => {
  mockDisk.set("lastDiscover", JSON.stringify(RELEASED.lastDiscover));
  const app = await launch();
  expect(app.currentRider()).toEqual(RIDER);
  expect(app.nearby()).toEqual(idsOf(releasedRides));
  expect(app.useMyRidesStore.getState().isLoaded).toBe(false);
});

test("what release 0.2.0 stored opens whole", async () => {
  for (const [key, value] of Object.entries(SECOND))
    mockDisk.set(key, JSON.stringify(value));
  const { rides, ids } = SECOND.lastDiscover;
  const app = await launch();
  expect(app.currentRider()).toEqual(SECOND.session.user);
  expect([app.nearby(), app.mine("going")]).toEqual([ids, idsOf(rides)]);
  expect(idsOf(rides).map(app.ride)).toMatchObject(
    rides.map((ride) => ({ ...ride, isRestored: true })),
  );
});

test("names that a card's count contradicts are not kept", async () => {
  const card = cardOf("a", { goingCount: 1 });
  const app = await launchAndLoad({ going: [card], whole: [wholeOf(card)] });
  await app.syncMyRides();
  app.keepRides([card]);
  expect(app.ride("a").attendees).toEqual([RIDER]);
  app.keepRides([{ ...card, goingCount: 3 }]);
  const { goingCount, attendees } = (await launch()).ride("a");
  expect([goingCount, attendees]).toEqual([3, undefined]);
});

test("a notice alone marks its ride, when that can't be read again", async () => {
  const going = [cardOf("off"), cardOf("moved")];
  const app = await launchAndLoad({ going, nearby: going });
  const sendAt = toIso(NOW);
  const notices = [
    { id: "1", kind: "cancel", rideId: "off", sendAt, body: "It is off" },
    {
      id: "2",
      kind: "change",
      rideId: "moved",
      sendAt,
      body: "Now leaves 10:00",
    },
  ];
  app.fetchNotices.mockResolvedValue({ notices, reminders: [] });
  app.fetchRide.mockRejectedValue(new Error("No signal"));
  await app.syncNotices();
  // A reply that was on its way before the cancel.
  app.keepRides([going[0]]);
  expect(app.ride("off").canceledAt).toBe(sendAt);

  const next = await launch();
  expect([next.nearby(), next.mine("going")]).toEqual([["moved"], ["moved"]]);
  expect(next.ride("moved").unreadNews).toBe("Now leaves 10:00");
});

test("both lists, and the next ride whole, outlast a restart", async () => {
  const joined = cardOf("joined", { audience: "link" });
  const own = (id, days) => cardOf(id, { days, organizerId: RIDER.id });
  const server = {
    nearby: [cardOf("near"), cardOf("far", { days: 2, km: 40 })],
    posted: [own("soon", 2), own("last week", -7), own("last year", -300)],
    going: [joined],
    whole: [wholeOf(joined, { notes: "Full tanks" })],
  };
  const first = await launchAndLoad(server);
  first.fetchRide.mockImplementation(async (id) =>
    id === "joined" ? server.whole[0] : Promise.reject(new Error("No signal")),
  );
  await first.syncMyRides();

  const app = await launch();
  expect([app.nearby(), app.nearby(25)]).toEqual([["near", "far"], ["near"]]);
  expect(app.mine("posted")).toEqual(["soon", "last week", "last year"]);
  expect(app.mine("going")).toEqual(["joined"]);
  expect(app.ride("joined").notes).toBe("Full tanks");
});

test.each([
  ["a cancel", { canceledAt: toIso(NOW) }, ["b"]],
  ["a later day", { kickoffAt: toIso(NOW + 3 * DAY) }, ["b", "a"]],
  ["a narrower audience", { audience: "link" }, ["b"]],
  ["a far start", { startPoint: cardOf("a", { km: 60 }).startPoint }, ["b"]],
])(
  "once a notice tells of %s, the saved list does too",
  async (_, edit, ids) => {
    const nearby = [cardOf("a"), cardOf("b", { days: 2 })];
    const whole = [wholeOf(nearby[0], { revision: 9, ...edit })];
    const app = await launchAndLoad({ nearby, whole });
    const notices = [{ id: "n", kind: "change", rideId: "a" }];
    app.fetchNotices.mockResolvedValue({ notices, reminders: [] });
    await app.syncNotices();
    expect(app.nearby()).toEqual(ids);
    expect((await launch()).nearby()).toEqual(ids);
  },
);

test("a ride that leaves My rides is read, to learn whether it was canceled, left or taken down", async () => {
  const cards = ["canceled", "left", "taken down"].map((id) => cardOf(id));
  await launchAndLoad({ nearby: cards, going: cards });
  const app = await launch({
    whole: [
      wholeOf(cards[0], { revision: 9, canceledAt: toIso(NOW) }),
      wholeOf(cards[1], { attendees: [] }),
    ],
  });
  await app.loadMyRides();
  expect([app.mine("going"), app.nearby()]).toEqual([[], ["left"]]);
  expect(app.ride("canceled").isGoing).toBe(true);
});

test("a newer card still knows that the rider is going, and an older one changes nothing", async () => {
  const app = await launch();
  app.keepRides([wholeOf(cardOf("a", { revision: 2 }))]);
  app.keepRides([cardOf("a", { revision: 3, title: "New" })]);
  app.keepRides([cardOf("a", { revision: 1, title: "Old" })]);
  expect(app.ride("a")).toMatchObject({ title: "New", isGoing: true });
  expect(app.isWholeRide(app.ride("a"))).toBe(false);
});

test("a server restored from a backup overrules what the device stored", async () => {
  await launchAndLoad({ nearby: [cardOf("a", { revision: 5 })] });
  const nearby = [cardOf("a", { revision: 2, title: "As backed up" })];
  expect((await launchAndLoad({ nearby })).ride("a").title).toBe(
    "As backed up",
  );
});

describe("another account on the device", () => {
  const OTHER = { token: "b", user: { ...RIDER, id: "other" } };
  const open = cardOf("open");
  const server = {
    nearby: [open],
    going: [open, cardOf("members only", { audience: "link" })],
  };

  test("inherits nothing after a sign-out, which doesn't wait for the server", async () => {
    const app = await launchAndLoad(server);
    app.signOut();
    expect(app.currentRider()).toBeNull();
    app.useSessionStore.setState(OTHER);
    await settle();
    expect(app.revokeToken).toHaveBeenCalledWith(RELEASED.session.token);
    expect([app.mine("going"), app.nearby()]).toEqual([[], ["open"]]);
    expect(mockDisk.get("lastDiscover")).not.toContain("members only");
  });

  test("inherits nothing that the first one's other tab stored", async () => {
    await launchAndLoad(server);
    mockDisk.set("session", JSON.stringify(OTHER));
    const app = await launch();
    expect([app.mine("going"), app.nearby()]).toEqual([[], ["open"]]);
    expect(app.ride("members only")).toBeUndefined();
    expect(app.useMyRidesStore.getState().isLoaded).toBe(false);
  });
});

test("the device keeps a bounded number of rides and lines, the rider's next first", async () => {
  const many = (name, fields) =>
    Array.from({ length: 200 }, (_, i) =>
      wholeOf(cardOf(`${name} ${i}`, { days: 1 + i / 10 }), fields),
    );
  await launchAndLoad({
    nearby: many("near", { attendees: [] }),
    going: many("joined"),
  });
  await settle();
  const { rides } = JSON.parse(mockDisk.get("lastDiscover"));
  expect(rides).toHaveLength(120);
  expect(idsOf(rides.filter((ride) => ride.routePolyline))).toEqual(
    idsOf(many("joined").slice(0, 10)),
  );
});
