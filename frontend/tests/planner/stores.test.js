import { LIMITS, MESSAGES, encodePolyline, pointBetween } from "#rules";
import { useNetworkStore } from "@/stores/network";
import {
  currentDraft,
  editDraft,
  forgetDrafts,
  openEdit,
  titleOf,
  undo,
} from "@/stores/planner/drafts";
import {
  avoidRoadAt,
  changePoints,
  pauseAt,
  putPlace,
  removeById,
  renameAt,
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
} from "@/stores/planner/points";
import {
  currentRouting,
  retryRoute,
  watchRoute,
} from "@/stores/planner/routing";
import { useSessionStore } from "@/stores/session";
import { useToastStore } from "@/stores/toast";
import { DOUGLAS, LAXEY, PEEL, RAMSEY, RIDE } from "./fixtures";
import { holdServer, settle } from "./heldServer";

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
    putPlace(addStop, RAMSEY);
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

  test("that avoids a road drops the shaping on it, and undoes as one", async () => {
    const [onIt, elsewhere] = [shapingAt(LAXEY), shapingAt(PEEL)];
    plan(DOUGLAS, onIt, elsewhere, RAMSEY);
    const before = currentDraft().plan;
    avoidRoadAt(pointBetween(LAXEY, RAMSEY, 0.2));
    await answerRoute({
      avoided: [{ polylines: [encodePolyline([LAXEY, RAMSEY])] }],
    });
    expect(currentRouting().status).toBe("loading");
    expect((await lastCall(ROUTE)).body).toMatchObject({
      points: [{}, elsewhere, {}],
      avoidRoads: [{}],
    });
    editDraft(undo);
    expect(currentDraft().plan).toBe(before);
  });

  describe("that adds a wayside stop", () => {
    const STOP = "POST /route/stop";
    const fuel = {
      ...pointBetween(DOUGLAS, RAMSEY, 0.5),
      name: "Fuel",
      purpose: "fuel",
    };
    const holdLine = ({ body, answer }) => {
      const [start, end] = body.plan.points;
      const points = [start, shapingAt(LAXEY), body.stop, end];
      return answer({ plan: { ...body.plan, points }, index: 2 });
    };

    beforeEach(async () => {
      plan(DOUGLAS, RAMSEY);
      await answerRoute();
      putPlace(addStop, fuel, { line: [DOUGLAS, RAMSEY], lineIndexes: [0, 1] });
    });

    test("shows at once, is routed only with the line held, and undoes as one", async () => {
      expect(names()).toEqual(["Douglas", "Fuel", "Ramsey"]);
      await holdLine(await lastCall(STOP));
      const routes = await callsTo(ROUTE);
      expect(routes.map(({ body }) => body.points.length)).toEqual([2, 4]);
      expect(currentDraft().plan.points[2]).toMatchObject({
        ...fuel,
        pauseMinutes: 15,
      });
      editDraft(undo);
      expect(names()).toEqual(["Douglas", "Ramsey"]);
    });

    test("is finished by Retry after a lost reply", async () => {
      await (await lastCall(STOP)).timeOut();
      expect(currentRouting().status).toBe("failed");
      retryRoute();
      await holdLine(await lastCall(STOP));
      expect(names()).toEqual(["Douglas", undefined, "Fuel", "Ramsey"]);
    });

    test("is an ordinary stop after a refusal", async () => {
      await (await lastCall(STOP)).refuse(422, { message: MESSAGES.noRoute });
      await answerRoute();
      expect(currentRouting().route.points).toHaveLength(3);
    });

    test("is not brought back by a reply that comes after Undo", async () => {
      const call = await lastCall(STOP);
      editDraft(undo);
      await holdLine(call);
      expect(names()).toEqual(["Douglas", "Ramsey"]);
    });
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

describe("an edit", () => {
  test("keeps its saved line when the region no longer has its roads", async () => {
    const noRoute = async () => {
      await (await lastCall(ROUTE)).refuse(422, { message: MESSAGES.noRoute });
      const read = await lastCall(`GET /rides/${RIDE.id}`);
      await read.answer({ ...RIDE, routePolyline: "saved", marks: [] });
    };
    openEdit(RIDE);
    await noRoute();
    expect(currentRouting()).toMatchObject({
      status: "ready",
      route: { polyline: "saved" },
    });
    changePoints(addStop, LAXEY);
    await noRoute();
    expect(currentRouting().status).toBe("failed");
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
