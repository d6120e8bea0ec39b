import { randomUUID } from "node:crypto";
import { AppState } from "react-native";
import { AuthorizationStatus, EventType } from "@notifee/react-native";
import fc from "fast-check";
import {
  HOUR,
  JOIN_GATHERING_MS,
  reminderIdOf,
  remindersOf,
  toIso,
} from "#rules";
import * as api from "@/api/notices";
import PushChannel from "@/platform/PushChannel";
import {
  bannerShown,
  dismissToast,
  listenForNotices,
  syncNotices,
  useNoticesStore,
} from "@/stores/notices";
import { useSessionStore } from "@/stores/session";
import { useToastStore } from "@/stores/toast";
import { phone } from "./support/notifeeMock";

jest.mock("@/api/notices");

const START = Date.parse("2027-03-20T09:00:00Z");
const JOIN = {
  id: "n1",
  kind: "join",
  rideId: "r1",
  title: "B joined",
  body: "1 going",
};

let now;

/** What the server lists for a ride that leaves `hours` after the start of the test. */
const remindersFor = (rideId, hours, title = "Reminder") =>
  remindersOf(START + hours * HOUR, now).map(({ kind, sendAt }) => ({
    id: reminderIdOf({ rideId, kind, sendAt }),
    rideId,
    kind,
    sendAt: toIso(sendAt),
    title,
    body: "Open to check",
  }));

/** Syncs against these lists, and gives what the app acknowledged. */
async function sync({ notices = [], reminders = [] }) {
  api.fetchNotices.mockResolvedValue({ notices, reminders });
  await syncNotices();
  const [, noticeIds, reminderIds] = api.acknowledge.mock.lastCall ?? [];
  return { noticeIds, reminderIds };
}

const idsOf = (list) => list.map(({ id }) => id).sort();
const held = () =>
  idsOf(phone.triggers.map(({ notification }) => notification));

function wait(hours) {
  now += hours * HOUR;
  phone.fireDue();
}

jest.useFakeTimers({ doNotFake: ["Date", "nextTick", "setImmediate"] });

afterEach(() => jest.runOnlyPendingTimersAsync());

beforeEach(async () => {
  now = START;
  jest.spyOn(Date, "now").mockImplementation(() => now);
  AppState.currentState = "active";
  phone.reset();
  useToastStore.setState({ toasts: [] });
  useSessionStore.setState({
    token: "t",
    user: { id: "b", displayName: "Rider B" },
  });
  listenForNotices();
  await sync({});
});

test("the channel has the four methods of its interface", () => {
  expect(Object.keys(PushChannel)).toEqual([
    "registerDevice",
    "schedule",
    "cancelPending",
    "onReceive",
  ]);
});

test("each session registers the same device token", async () => {
  useSessionStore.setState({ token: "another" });
  await sync({});
  const [first, second] = api.putDevice.mock.calls.slice(-2);
  expect(first).toEqual([expect.stringMatching(/^[0-9a-f]{32}$/), "ios"]);
  expect(second).toEqual(first);
});

test("joins that follow one another are left to gather, and then shown as one", async () => {
  await sync({ notices: [JOIN] });
  const later = (id, title) => sync({ notices: [{ ...JOIN, id, title }] });
  await later("n2", "C joined");
  expect((await later("n3", "C and D joined")).noticeIds).toEqual([]);
  await jest.advanceTimersByTimeAsync(JOIN_GATHERING_MS);
  expect(phone.shown.map(({ title }) => title)).toEqual([
    "B joined",
    "C and D joined",
  ]);
});

test("a notice shows once, even when its acknowledgement is lost", async () => {
  api.acknowledge.mockRejectedValueOnce(new Error("offline"));
  await expect(sync({ notices: [JOIN] })).rejects.toThrow("offline");
  expect((await sync({ notices: [JOIN] })).noticeIds).toEqual(["n1"]);
  expect(phone.shown).toMatchObject([{ title: "B joined", body: "1 going" }]);
});

test("tapping a notification opens its ride", async () => {
  await sync({ notices: [JOIN] });
  await phone.emit({
    type: EventType.PRESS,
    detail: { notification: phone.shown[0] },
  });
  expect(useNoticesStore.getState().opened).toEqual({ rideId: "r1" });
});

test("joining, leaving, rejoining and two moves leave one reminder of each kind, for the last time", async () => {
  for (const hours of [25, null, 25, 30, 40]) {
    await sync({ reminders: hours ? remindersFor("r1", hours) : [] });
  }
  wait(15.9);
  expect(phone.shown).toEqual([]);
  wait(0.1);
  await sync({ reminders: remindersFor("r1", 40) });
  wait(23);
  expect(phone.shown.map(({ data }) => data.kind)).toEqual([
    "remind24h",
    "remind1h",
  ]);
});

test("a cancel or a sign-out removes the reminders", async () => {
  await sync({
    reminders: [...remindersFor("r1", 25), ...remindersFor("r2", 26)],
  });
  await sync({ reminders: remindersFor("r2", 26) });
  expect(held()).toEqual(idsOf(remindersFor("r2", 26)));
  useSessionStore.setState({ token: null, user: null });
  await syncNotices();
  expect(held()).toEqual([]);
});

test("a renamed ride's reminders are worded again", async () => {
  await sync({ reminders: remindersFor("r1", 25, "Old") });
  await sync({ reminders: remindersFor("r1", 25, "New") });
  expect(phone.triggers.map(({ notification }) => notification.title)).toEqual([
    "New",
    "New",
  ]);
});

test("a reminder that is past on the phone's clock is left to the mail", async () => {
  const reminders = remindersFor("r1", 25);
  now += 2 * HOUR;
  expect((await sync({ reminders })).reminderIds).toEqual([reminders[1].id]);
});

test("a reminder that has just fallen due is left to show", async () => {
  await sync({ reminders: remindersFor("r1", 25) });
  now += HOUR;
  await sync({ reminders: remindersFor("r1", 25) });
  phone.fireDue();
  expect(phone.shown).toMatchObject([{ data: { kind: "remind24h" } }]);
});

describe("in another time zone, and offline", () => {
  beforeEach(() => sync({ reminders: remindersFor("r1", 10) }));

  async function openIn(zone) {
    phone.zone = zone;
    api.fetchNotices.mockRejectedValue(new Error("offline"));
    await expect(syncNotices()).rejects.toThrow("offline");
  }

  test.each(["Europe/London", "Europe/Athens"])(
    "the reminder keeps its moment in %s",
    async (zone) => {
      await openIn(zone);
      wait(8.9);
      expect(phone.shown).toEqual([]);
      wait(0.1);
      expect(phone.shown).toHaveLength(1);
    },
  );

  test.each([
    ["shows at once before kickoff", 9.5, 1],
    ["never shows after kickoff", 10.5, 0],
  ])("one that the journey made late %s", async (_, hours, count) => {
    phone.zone = "Atlantic/Azores";
    wait(hours);
    expect(phone.shown).toEqual([]);
    await openIn(phone.zone);
    expect([phone.shown.length, held()]).toEqual([count, []]);
  });
});

test("after any syncs the phone holds, and acknowledges, exactly the soonest 60", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.uniqueArray(fc.integer({ min: 1, max: 120 }), {
          maxLength: 50,
          size: "max",
        }),
        { maxLength: 3 },
      ),
      async (rounds) => {
        for (const rides of rounds) {
          const reminders = rides.flatMap((n) =>
            remindersFor(`r${n}`, n * 0.7 + 0.01),
          );
          const soonest = [...reminders]
            .sort((a, b) => a.sendAt.localeCompare(b.sendAt))
            .slice(0, 60);
          const { reminderIds } = await sync({ reminders });
          expect(held()).toEqual(idsOf(soonest));
          expect(reminderIds.sort()).toEqual(held());
        }
      },
    ),
    { seed: 5, numRuns: 25 },
  ));

describe("with notifications denied", () => {
  beforeEach(() => phone.reset(AuthorizationStatus.DENIED));

  const joinOf = (id) => ({ ...JOIN, id, rideId: id });
  const banners = () => useToastStore.getState().toasts;
  const bannerIds = () => banners().map(({ notice }) => notice.id);

  test("the open app shows a banner, acknowledges it once drawn, and leaves reminders to the mail", async () => {
    const listed = { notices: [JOIN], reminders: remindersFor("r1", 25) };
    expect(await sync(listed)).toEqual({ noticeIds: [], reminderIds: [] });
    expect(banners()).toMatchObject([{ title: "B joined", text: "1 going" }]);
    bannerShown(JOIN);
    expect(await sync(listed)).toEqual({ noticeIds: ["n1"], reminderIds: [] });
    expect(useNoticesStore.getState().permission).toBe("denied");
  });

  test("a waiting notice that the server has since dropped never shows", async () => {
    await sync({ notices: ["a", "b", "c"].map(joinOf) });
    expect(bannerIds()).toEqual(["a"]);
    bannerShown(joinOf("a"));
    api.fetchNotices.mockResolvedValue({
      notices: [joinOf("c")],
      reminders: [],
    });
    dismissToast(banners()[0]);
    await syncNotices();
    expect(bannerIds()).toEqual(["c"]);
  });

  test("a cancel goes first, and takes the place of older news of its ride", async () => {
    const change = { ...JOIN, id: "moved", kind: "change", rideId: "r2" };
    await sync({ notices: [JOIN, change] });
    expect(bannerIds()).toEqual(["moved"]);
    await sync({ notices: [JOIN, { ...change, id: "off", kind: "cancel" }] });
    expect(bannerIds()).toEqual(["off"]);
  });

  test("the next account sees none of the last one's banners", async () => {
    await sync({ notices: [JOIN] });
    useSessionStore.setState({ token: null, user: null });
    expect(banners()).toEqual([]);
  });

  test("however notices come, go and are drawn, only those drawn are acknowledged, and none is missed", () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.constantFrom("arrive", "drop", "draw", "dismiss")),
        async (steps) => {
          const drawn = new Set();
          let pending = [];
          api.fetchNotices.mockImplementation(async () => ({
            notices: pending,
            reminders: [],
          }));
          api.acknowledge.mockImplementation(async (_token, ids) => {
            pending = pending.filter(({ id }) => !ids.includes(id));
          });
          const owed = new Set();
          const take = {
            arrive() {
              pending = [...pending, joinOf(randomUUID())];
              owed.add(pending.at(-1).id);
            },
            drop() {
              owed.delete(pending.at(-1)?.id);
              pending = pending.slice(0, -1);
            },
            draw: () =>
              banners().forEach(({ notice }) => {
                drawn.add(notice.id);
                bannerShown(notice);
              }),
            dismiss() {
              take.draw();
              banners().forEach(dismissToast);
            },
          };
          api.acknowledge.mockClear();
          for (const step of [...steps, ...steps.map(() => "dismiss")]) {
            take[step]();
            await syncNotices();
            expect(banners().length).toBeLessThanOrEqual(1);
            const acknowledged = api.acknowledge.mock.calls.flatMap(
              ([, ids]) => ids,
            );
            expect(acknowledged.filter((id) => !drawn.has(id))).toEqual([]);
          }
          expect([...owed].filter((id) => !drawn.has(id))).toEqual([]);
        },
      ),
      { seed: 5, numRuns: 40 },
    ));

  test("a background sync leaves the notice to the mail", async () => {
    AppState.currentState = "background";
    expect((await sync({ notices: [JOIN] })).noticeIds).toEqual([]);
    expect(banners()).toEqual([]);
  });
});
