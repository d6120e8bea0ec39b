import { DOUGLAS, LAXEY, PEEL, RAMSEY, RIDE } from "../planner/fixtures";
import {
  currentDraft,
  editDraft,
  forgetDrafts,
  openEdit,
  openFresh,
  rideBodyOf,
  useDraftStore,
} from "@/stores/planner/drafts";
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

describe("after a restart", () => {
  test("both drafts are back, with the request id and half-typed text", async () => {
    plan(DOUGLAS, PEEL, RAMSEY);
    editDraft({ title: "S", kickoffLocal: "T09:00" });
    const fresh = currentDraft();
    openEdit(RIDE);
    await (
      await restart()
    ).restored;
    expect(currentDraft().original.id).toBe(RIDE.id);
    openFresh();
    expect(currentDraft()).toEqual({ ...fresh, past: [] });
  });

  const withPoints = (change) => (text) => {
    const stored = JSON.parse(text);
    change(stored.fresh.plan.points);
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

describe("drafts that release 0.1.0 stored", () => {
  const open = () => restart(() => JSON.stringify(RELEASED));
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
    expect(rideBodyOf(currentDraft(), route)).toMatchObject(
      JSON.parse(unanswered),
    );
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

  test("a guest's plan goes to whoever signs in", async () => {
    await signInAs(null);
    forgetDrafts();
    plan(PEEL, LAXEY);
    await signInAs("rider-b");
    expect(names()).toEqual(["Peel", "Laxey"]);
    expect(useDraftStore.getState().ownerId).toBe("rider-b");
  });
});
