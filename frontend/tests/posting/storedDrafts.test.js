import AsyncStorage from "@react-native-async-storage/async-storage";
import { DOUGLAS, LAXEY, PEEL, RAMSEY, RIDE } from "../planner/fixtures";
import {
  currentDraft,
  editDraft,
  forgetDrafts,
  openEdit,
  openFresh,
  rideBodyOf,
  useDraftStore,
  draftOwnerIds,
  forgetDraftsOf,
  isAsSent,
  ownDrafts,
} from "@/stores/planner/drafts";
import SECOND from "./drafts-0.2.0.json";
import RELEASED from "./drafts-0.1.0.json";
import {
  lastCall,
  names,
  plan,
  restart,
  setUpDrafts,
  signInAs,
} from "./support";

setUpDrafts();
beforeEach(() => {
  jest.spyOn(Date, "now").mockReturnValue(Date.parse("2027-01-01T12:00:00Z"));
});
afterEach(() => Date.now.mockRestore());

describe("after a restart", () => {
  test("both drafts are back, with their half-typed text", async () => {
    plan(DOUGLAS, PEEL, RAMSEY);
    editDraft({ title: "S", kickoffLocal: "T09:00" });
    const { id, past, ...fresh } = currentDraft();
    openEdit(RIDE);
    editDraft({ notes: "Half" });
    await (
      await restart()
    ).restored;
    expect(currentDraft()).toMatchObject(fresh);
    openEdit(RIDE);
    expect(currentDraft().notes).toBe("Half");
  });

  const withPoints = (change) => (text) => {
    const stored = JSON.parse(text);
    change(stored.plan.points);
    return JSON.stringify(stored);
  };

  test.each([
    ["cut off", (text) => text.slice(0, 40)],
    ["of another shape", () => '{"fresh":[]}'],
    ["with an unknown style", (text) => text.replace("fastest", "scenic")],
    ["off the globe", withPoints((points) => (points[0].lat = 91))],
    ["with a gap", withPoints((points) => (points[1] = null))],
    ["with a repeated id", withPoints((points) => (points[1].id = 1))],
    ["starting at a shaping point", withPoints((p) => (p[0].shaping = true))],
  ])("a stored draft %s is ignored", async (_, tamper) => {
    plan(DOUGLAS, PEEL, RAMSEY);
    await (
      await restart(tamper)
    ).restored;
    expect(useDraftStore.getState().isRestored).toBe(true);
    expect(currentDraft().plan.points).toEqual([null, null]);
  });
});

async function upgradeFrom(drafts) {
  await AsyncStorage.setItem("drafts", JSON.stringify(drafts));
  return restart();
}

test("drafts that release 0.2.0 stored open whole, on this launch and the next", async () => {
  const { drafts, ride } = SECOND;
  const parked = {
    version: 2,
    ownerId: "rider-b",
    fresh: { ...drafts.fresh, requestId: "b", notes: "Parked" },
  };
  await AsyncStorage.setItem("drafts.rider-b", JSON.stringify(parked));
  await signInAs(drafts.ownerId);
  for (const launch of [() => upgradeFrom(drafts), restart]) {
    const { restored } = await launch();
    await (await lastCall("GET /me/rides")).answer({ posted: [], going: [] });
    await restored;
    openFresh();
    const { unanswered, copied, ...fresh } = drafts.fresh;
    expect(currentDraft()).toMatchObject({ ...fresh, isRoutedAfresh: true });
    expect(isAsSent(currentDraft())).toBe(true);
    expect(
      ownDrafts()
        .map(({ notes }) => notes)
        .sort(),
    ).toEqual(["Bring waterproofs", "Full tanks", "Set aside"]);
  }
  expect(openEdit({ ...ride, revision: 2, title: "Theirs" })).toMatch(
    /ride's title changed somewhere else. That is taken in/,
  );
  await signInAs("rider-b");
  expect(currentDraft().notes).toBe("Parked");
});

describe("drafts that release 0.1.0 stored", () => {
  const open = () => upgradeFrom(RELEASED);
  const route = { timezone: RIDE.timezone };

  test("open whole, and send what they would have sent", async () => {
    const { restored } = await open();
    await (await lastCall("GET /me/rides")).answer({ posted: [], going: [] });
    await restored;
    const { unanswered: _edit, ...edit } = RELEASED.edit;
    expect(currentDraft()).toMatchObject(edit);
    expect(openEdit({ ...RIDE, meetMinutes: 0, audience: "nearby" })).toBe(
      "Your unsaved changes are back",
    );
    expect(currentDraft().notes).toBe(edit.notes);

    openFresh();
    const { unanswered, ...fresh } = RELEASED.fresh;
    expect(currentDraft()).toMatchObject(fresh);
    const { requestId, ...body } = JSON.parse(unanswered);
    expect(rideBodyOf(currentDraft(), route)).toMatchObject(body);
    expect(currentDraft().isRoutedAfresh).toBe(true);
  });

  test("learn that an unanswered Post made its ride", async () => {
    const { restored } = await open();
    const posted = [{ ...RIDE, requestId: RELEASED.fresh.requestId }];
    await (await lastCall("GET /me/rides")).answer({ posted, going: [] });
    await restored;
    openFresh();
    expect(names()).toEqual([undefined, undefined]);
  });
});

describe("on a device that two riders use", () => {
  test("a draft waits through its owner's lost session, and nobody else sees it", async () => {
    plan(DOUGLAS, RAMSEY);
    await signInAs(null);
    await signInAs("rider-b");
    expect(names()).toEqual([undefined, undefined]);
    plan(PEEL, LAXEY);
    await signInAs(null);
    await signInAs("rider-a");
    expect(names()).toEqual(["Douglas", "Ramsey"]);
    await signInAs("rider-b");
    expect(names()).toEqual(["Peel", "Laxey"]);
  });

  test("a deleted account's drafts go, and the other's stay", async () => {
    plan(DOUGLAS, RAMSEY);
    await signInAs("rider-b");
    plan(PEEL, LAXEY);
    expect(await draftOwnerIds()).toEqual(["rider-b", "rider-a"]);
    await forgetDraftsOf("rider-a");
    await (
      await restart()
    ).restored;
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(String(stored)).not.toMatch(/Douglas|rider-a/);
    expect(names()).toEqual(["Peel", "Laxey"]);
  });

  test("a guest's plan goes to whoever signs in", async () => {
    await signInAs(null);
    forgetDrafts();
    plan(PEEL, LAXEY);
    await signInAs("rider-b");
    expect(names()).toEqual(["Peel", "Laxey"]);
    expect(currentDraft().ownerId).toBe("rider-b");
  });
});
