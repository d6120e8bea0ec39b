import { LIMITS, MESSAGES, encodePolyline, pointBetween } from "#rules";
import { confirm } from "@/platform/confirm";
import { useNetworkStore } from "@/stores/network";
import {
  amended,
  currentDraft,
  editDraft,
  forgetDrafts,
  hasUnsavedChanges,
  openEdit,
  redo,
  titleOf,
  undo,
} from "@/stores/planner/drafts";
import {
  avoidRoadAt,
  changePoints,
  pauseAt,
  removeById,
  renameAt,
  setLegStyle,
  setStyle,
  takeDetours,
  takeLoop,
  takePoints,
} from "@/stores/planner/edits";
import { importGpx } from "@/stores/planner/gpxImport";
import { faultOf } from "@/stores/planner/planView";
import {
  addStop,
  backToStart,
  dropPin,
  movePoint,
  pointsFrom,
  reverse,
} from "@/stores/planner/points";
import {
  currentRouting,
  retryRoute,
  watchRoute,
} from "@/stores/planner/routing";
import { useSessionStore } from "@/stores/session";
import { useToastStore } from "@/stores/toast";
import { DOUGLAS, LAXEY, PEEL, RAMSEY, RIDE, SULBY } from "./fixtures";
import { holdServer, settle } from "./heldServer";

jest.mock("@/platform/confirm");

const ROUTE = "POST /route";

let callsTo, stopWatching;

const signIn = () =>
  useSessionStore.setState({
    token: "token",
    user: { id: "rider-a", displayName: "Rider A" },
  });
const plan = (...places) => editDraft({ plan: { points: pointsFrom(places) } });
const names = () => currentDraft().plan.points.map((point) => point?.name);
const lastCall = async (name) => (await callsTo(name)).at(-1);
const answerRoute = async (fields) =>
  (await lastCall(ROUTE)).answerRoute(fields);
const positionOf = ({ lat, lng }) => ({ lat, lng });

beforeEach(() => {
  callsTo = holdServer();
  forgetDrafts();
  signIn();
  useNetworkStore.setState({ online: true });
  stopWatching = watchRoute();
});

afterEach(() => stopWatching());

describe("the route", () => {
  test("keeps the old line while the new one loads, and is ready only when it matches", async () => {
    plan(DOUGLAS, RAMSEY);
    expect(currentRouting()).toMatchObject({ status: "loading", route: null });
    await answerRoute();
    const first = currentRouting().route;
    expect(currentRouting().status).toBe("ready");

    changePoints(addStop, PEEL);
    expect(currentRouting()).toMatchObject({ status: "loading", route: first });
    await answerRoute();
    expect(currentRouting().route.points).toHaveLength(3);
  });

  test("is never replaced by a late answer or a late failure", async () => {
    for (const place of [RAMSEY, PEEL, LAXEY]) {
      plan(DOUGLAS, place);
      await settle();
    }
    const [toRamsey, toPeel, toLaxey] = await callsTo(ROUTE);
    expect(toRamsey.config.signal.aborted).toBe(true);
    await toLaxey.answerRoute();
    await toRamsey.answerRoute();
    await toPeel.timeOut();
    expect(currentRouting()).toMatchObject({
      status: "ready",
      error: null,
      route: { polyline: encodePolyline([DOUGLAS, LAXEY]) },
    });
  });

  test("gives up after 10 seconds, and Retry asks again", async () => {
    plan(DOUGLAS, RAMSEY);
    const call = await lastCall(ROUTE);
    expect(call.config.timeout).toBe(10_000);
    await call.timeOut();
    expect(currentRouting()).toMatchObject({
      status: "failed",
      error: { timedOut: true },
    });
    expect(await callsTo(ROUTE)).toHaveLength(1);

    retryRoute();
    await answerRoute();
    expect(currentRouting().status).toBe("ready");
  });

  test("names the point that can't be reached, until it is undone", async () => {
    plan(DOUGLAS, RAMSEY);
    await answerRoute();
    changePoints(addStop, { name: "Irish Sea", lat: 54.2, lng: -4 });
    const call = await lastCall(ROUTE);
    await call.refuse(422, {
      message: MESSAGES.noRoute,
      pointIndex: 1,
      reason: "noRoadNear",
    });
    expect(faultOf(currentDraft().plan.points, currentRouting())).toEqual({
      index: 1,
      name: "Irish Sea",
      reason: "No road within 1 km",
    });

    editDraft(undo);
    expect(currentRouting().status).toBe("ready");
    expect(await callsTo(ROUTE)).toHaveLength(2);
  });

  test("is asked for again when Undo brings back a plan that had failed", async () => {
    plan(DOUGLAS, RAMSEY);
    await (await lastCall(ROUTE)).timeOut();
    changePoints(addStop, PEEL);
    editDraft(undo);
    expect(currentRouting()).toMatchObject({ status: "loading", error: null });
  });

  test("is not asked for by a rename, a pause or a loop with no stop", async () => {
    plan(DOUGLAS, PEEL, RAMSEY);
    await answerRoute();
    renameAt(1, "Lunch");
    pauseAt(1, 45);
    expect(currentRouting().status).toBe("ready");
    plan(DOUGLAS, DOUGLAS);
    expect(currentRouting().status).toBe("needsStop");
    expect(await callsTo(ROUTE)).toHaveLength(1);
  });

  test("is checked for closures whenever the kickoff or a pause moves", async () => {
    plan(DOUGLAS, PEEL, RAMSEY);
    await answerRoute();
    editDraft({ kickoffLocal: "2027-03-28T09:00" });
    expect(currentRouting().status).toBe("ready");
    expect((await lastCall(ROUTE)).body.kickoffAt).toBe(
      "2027-03-28T08:00:00.000Z",
    );
    await answerRoute({ warnings: [{ kind: "closed" }] });
    expect(currentRouting().route.warnings).toEqual([{ kind: "closed" }]);

    pauseAt(1, 90);
    expect((await lastCall(ROUTE)).body.points[1].pauseMinutes).toBe(90);
  });

  test("waits through a 401 and carries on after sign-in", async () => {
    plan(DOUGLAS, RAMSEY);
    await (await lastCall(ROUTE)).refuse(401, { message: "Sign in" });
    expect(currentRouting().status).toBe("guest");
    expect(names()).toEqual(["Douglas", "Ramsey"]);

    signIn();
    await answerRoute();
    expect(currentRouting().status).toBe("ready");
  });

  test("says when the rider is offline, and comes by itself when they are back", async () => {
    useNetworkStore.setState({ online: false });
    plan(DOUGLAS, RAMSEY);
    await settle();
    expect(currentRouting().error.message).toBe(MESSAGES.offline);
    useNetworkStore.setState({ online: true });
    await answerRoute();
    expect(currentRouting().status).toBe("ready");
  });
});

describe("an edit of step 1", () => {
  const shapingAt = (place) => ({ ...positionOf(place), shaping: true });
  const lastToast = () => useToastStore.getState().toasts.at(-1).text;

  test("removes one stop, however often it is asked to", () => {
    plan(DOUGLAS, shapingAt(LAXEY), PEEL, RAMSEY);
    const { id } = currentDraft().plan.points[2];
    removeById(id);
    removeById(id);
    expect(names()).toEqual(["Douglas", "Ramsey"]);
    expect(lastToast()).toMatch(/lost their shaping/);
  });

  test("that makes a loop turns on a different way back, and the rider can turn it off", () => {
    plan(DOUGLAS, PEEL);
    changePoints(backToStart);
    expect(currentDraft().plan.noRetrace).toBe(true);
    editDraft({ plan: { noRetrace: false } });
    changePoints(addStop, RAMSEY);
    expect(currentDraft().plan.noRetrace).toBe(false);
    takePoints([PEEL, LAXEY, PEEL]);
    expect(currentDraft().plan.noRetrace).toBe(true);
  });

  test("takes loop after loop from the named start, and one Undo brings back the plan", () => {
    plan(DOUGLAS, RAMSEY);
    const start = positionOf(DOUGLAS);
    for (const by of [PEEL, LAXEY]) {
      takeLoop({
        plan: { points: [start, shapingAt(by), start], style: "twisty" },
      });
    }
    expect(currentDraft().plan).toMatchObject({
      style: "twisty",
      points: [DOUGLAS, shapingAt(LAXEY), DOUGLAS],
    });
    editDraft(undo);
    expect(names()).toEqual(["Douglas", "Ramsey"]);
  });

  test("that takes a suggestion keeps the stops in it, and the pace", () => {
    plan(DOUGLAS, { ...PEEL, pauseMinutes: 45 }, RAMSEY);
    editDraft({ plan: { pace: "relaxed" } });
    const { points } = currentDraft().plan;
    const [start, stop, finish] = points.map(positionOf);
    takeLoop({ plan: { points: [start, stop, shapingAt(LAXEY), finish] } });
    expect(currentDraft().plan).toMatchObject({
      pace: "relaxed",
      points: [points[0], points[1], shapingAt(LAXEY), points[2]],
    });
  });

  describe("that sets Fastest", () => {
    const toasts = () => useToastStore.getState().toasts;
    beforeEach(() => {
      plan(DOUGLAS, shapingAt(LAXEY), RAMSEY, shapingAt(SULBY), PEEL);
      setStyle("twisty");
    });

    test("clears that leg's shaping alone, says so, and offers Undo", () => {
      const before = currentDraft().plan;
      setLegStyle(0, "fastest");
      expect(names()).toEqual(["Douglas", "Ramsey", undefined, "Peel"]);
      expect(lastToast()).toBe("Fastest cleared 1 shaping point");
      toasts().at(-1).action.onPress();
      expect(currentDraft().plan).toBe(before);
    });

    test("takes the offer back at the next edit", () => {
      setStyle("fastest");
      expect(lastToast()).toBe("Fastest cleared 2 shaping points");
      pauseAt(1, 30);
      expect(toasts()).toEqual([]);
    });

    test("leaves a loop that has no stop", () => {
      plan(DOUGLAS, shapingAt(LAXEY), DOUGLAS);
      setStyle("fastest");
      expect(names()).toHaveLength(3);
    });
  });
});

describe("a plan's roads", () => {
  const [OUT, HOME] = [
    [DOUGLAS, SULBY, RAMSEY],
    [RAMSEY, LAXEY, DOUGLAS],
  ];
  const [out, home] = [OUT, HOME].map((line) => encodePolyline(line));
  const roundTrip = {
    polyline: encodePolyline([...OUT, ...HOME.slice(1)]),
    marks: [0, 2, 4].map((lineIndex) => ({ lineIndex })),
  };
  const sentLines = async () =>
    (await lastCall(ROUTE)).body.heldLines.map(({ polyline }) => polyline);

  beforeEach(async () => {
    takePoints([DOUGLAS, RAMSEY, DOUGLAS]);
    await answerRoute(roundTrip);
  });

  test("are held once shown, with no step of the history and no second request", async () => {
    expect(currentRouting().status).toBe("ready");
    expect(currentDraft().past).toHaveLength(1);
    expect(await callsTo(ROUTE)).toHaveLength(1);
    avoidRoadAt(pointBetween(LAXEY, RAMSEY, 0.2));
    expect(await sentLines()).toEqual([out, home]);
  });

  test.each([
    [4000, undefined, true],
    [9000, true, true],
    [9000, false, false],
  ])(
    "are asked about when a way round leaves much more of them: %i m, answered %s",
    async (displacedMeters, answer, stands) => {
      confirm.mockReset().mockResolvedValue(answer);
      const shown = currentDraft().plan;
      avoidRoadAt(pointBetween(LAXEY, RAMSEY, 0.2));
      avoidRoadAt(pointBetween(LAXEY, RAMSEY, 0.8));
      await answerRoute({ displacedMeters, rerouted: [] });
      expect(confirm).toHaveBeenCalledTimes(answer === undefined ? 0 : 1);
      expect(currentDraft().plan !== shown).toBe(stands);
    },
  );

  test("are turned round by Reverse, though the points read the same", async () => {
    changePoints(reverse);
    expect(currentRouting().status).toBe("loading");
    expect(await sentLines()).toEqual(
      [HOME, OUT].map((line) => encodePolyline([...line].reverse())),
    );
  });

  test("come back with Redo, however late the answer to Undo is", async () => {
    const held = currentDraft().plan;
    changePoints(addStop, PEEL);
    await answerRoute();
    editDraft(undo);
    const late = await lastCall(ROUTE);
    editDraft(redo);
    await late.answerRoute(roundTrip);
    expect(currentRouting()).toMatchObject({
      status: "ready",
      route: { legs: [{}, {}, {}] },
    });
    editDraft(undo);
    expect(currentDraft().plan).toEqual(held);
  });

  test("say that one has gone, through later answers", async () => {
    const rerouted = [{ reason: "gone" }, { reason: "barred" }];
    changePoints(reverse);
    await answerRoute({ rerouted });
    editDraft({ plan: { pace: "brisk" } });
    expect(currentRouting().status).toBe("ready");
    expect((await lastCall(ROUTE)).body.pace).toBe("brisk");
    await answerRoute();
    expect(currentDraft().plan.rerouted).toEqual(rerouted);
    changePoints(addStop, PEEL);
    await answerRoute();
    expect(currentDraft().plan.rerouted).toEqual([{ reason: "gone" }]);
  });
});

describe("a dropped pin", () => {
  const REVERSE = "GET /geocode/reverse";

  test("takes the name of where it is now, not where it was", async () => {
    changePoints(dropPin, positionOf(PEEL));
    changePoints(movePoint, 0, LAXEY);
    const [atPeel, atLaxey] = await callsTo(REVERSE);
    await atLaxey.answer(LAXEY);
    await atPeel.answer(PEEL);
    expect(names()[0]).toBe("Laxey");
  });

  test("is named by the route when the look-up fails", async () => {
    plan(DOUGLAS, positionOf(PEEL));
    await (await lastCall(REVERSE)).timeOut();
    await answerRoute();
    expect(names()).toEqual(["Douglas", "Named by the route"]);
  });

  test("is refused as a ninth stop, with the reason", () => {
    plan(DOUGLAS, ...Array(LIMITS.stops).fill(PEEL), RAMSEY);
    changePoints(dropPin, LAXEY);
    expect(names()).not.toContain("Laxey");
    expect(useToastStore.getState().toasts.at(-1).text).toBe(
      MESSAGES.tooManyStops,
    );
  });
});

describe("an edit of a posted ride", () => {
  const line = [DOUGLAS, PEEL, RIDE.shapingPoints[0], SULBY, RAMSEY];
  const ride = {
    ...RIDE,
    routePolyline: encodePolyline(line),
    marks: [0, 1, 2, 4].map((lineIndex) => ({ lineIndex })),
    legs: [{ durationSeconds: 1000 }, { durationSeconds: 2000 }],
  };
  const asPosted = {
    status: "ready",
    route: { polyline: ride.routePolyline, durationSeconds: 3000 },
  };
  const answerRide = async () =>
    (await lastCall(`GET /rides/${ride.id}`)).answer(ride);
  const noRoute = async () =>
    (await lastCall(ROUTE)).refuse(422, { message: MESSAGES.noRoute });

  beforeEach(() => openEdit(ride));

  test("keeps its line when the region no longer has its roads", async () => {
    await noRoute();
    await answerRide();
    expect(currentRouting()).toMatchObject(asPosted);
    changePoints(addStop, LAXEY);
    await noRoute();
    expect(currentRouting().status).toBe("failed");
  });

  test("keeps its line over a road that has gone, until the organizer takes the way round", async () => {
    const detours = [{ reason: "gone" }];
    await answerRoute({ rerouted: detours });
    await answerRide();
    expect(currentRouting()).toMatchObject(asPosted);
    expect(currentRouting().route.detours).toEqual(detours);
    expect(hasUnsavedChanges(currentDraft())).toBe(false);

    takeDetours();
    await answerRoute();
    expect(currentRouting().route.polyline).not.toBe(ride.routePolyline);
    expect(hasUnsavedChanges(currentDraft())).toBe(true);
  });

  test("that an earlier release began is held to the ride's line", async () => {
    const { heldLines } = currentDraft().plan;
    editDraft(amended({ heldLines: undefined }));
    await answerRide();
    expect((await lastCall(ROUTE)).body.heldLines).toEqual(heldLines);
  });
});

describe("a GPX import", () => {
  const GPX = "POST /route/gpx";
  const fileOf = (size) => ({
    size,
    arrayBuffer: async () => new ArrayBuffer(8),
  });

  beforeEach(() => plan(DOUGLAS, LAXEY));

  test("replaces the plan in one step that can be undone", async () => {
    const report = importGpx(fileOf(8));
    const call = await lastCall(GPX);
    await call.answer({
      points: [PEEL, RAMSEY],
      style: "twisty",
      title: "Coast road",
      matchedShare: 1,
    });
    expect(await report).toEqual({ matchedShare: 1 });
    expect(currentDraft()).toMatchObject({
      plan: { style: "twisty", points: [PEEL, RAMSEY] },
    });
    expect(titleOf(currentDraft())).toBe("Coast road");
    editDraft(undo);
    expect(titleOf(currentDraft())).toBe("Douglas to Laxey");
  });

  test("that fails, or is too large to send, leaves the draft alone", async () => {
    const before = currentDraft();
    await expect(importGpx(fileOf(LIMITS.gpxBytes + 1))).rejects.toThrow(
      MESSAGES.gpxTooLarge,
    );
    expect(await callsTo(GPX)).toEqual([]);

    const failure = importGpx(fileOf(8)).catch((error) => error);
    await (await lastCall(GPX)).refuse(400, { message: "This is not GPX" });
    expect((await failure).message).toBe("This is not GPX");
    expect(currentDraft()).toBe(before);
  });
});
