import { planOf } from "#rules";
import { confirm } from "@/platform/confirm";
import { currentDraft, editDraft } from "@/stores/planner/drafts";
import {
  isSaved,
  loadSavedRoutes,
  openRepeat,
  openSavedRoute,
  removeRoute,
  saveAsNew,
  saveChanges,
  useSavedRoutesStore,
} from "@/stores/planner/savedRoutes";
import { DOUGLAS, LAXEY, PEEL, RAMSEY, RIDE } from "../planner/fixtures";
import {
  callsTo,
  lastCall,
  lastToast,
  names,
  plan,
  setUpDrafts,
  signInAs,
} from "./support";

const ADD = "POST /me/routes";
const COAST = {
  id: "coast",
  name: "Coast",
  revision: 1,
  plan: planOf({ points: [PEEL, LAXEY], style: "twisty" }),
};

jest.mock("@/platform/confirm");

setUpDrafts();

async function open(route) {
  const opened = openSavedRoute(route);
  await (await lastCall(`GET /me/routes/${route.id}`)).answer(route);
  return opened;
}

async function answerAdd(id = "new") {
  const call = await lastCall(ADD);
  const route = { id, name: call.body.name, plan: call.body.plan };
  await call.answer(route);
  return route;
}

test("starting another ride saves the draft, whose step 2 comes back with it", async () => {
  plan(DOUGLAS, LAXEY);
  editDraft({ notes: "Half typed", audience: "link" });
  const repeat = openRepeat(RIDE);
  const route = await answerAdd();
  await repeat;
  expect(lastToast()).toBe(
    "Your draft is in Saved routes, as “Douglas to Laxey”",
  );
  expect(currentDraft()).toMatchObject({ title: RIDE.title, message: "" });

  await open(route);
  expect(await callsTo(ADD)).toHaveLength(1);
  expect([names(), currentDraft()]).toMatchObject([
    ["Douglas", "Laxey"],
    { notes: "Half typed", audience: "link" },
  ]);
});

test("when the draft can't be saved it stays, and a retry is the same request", async () => {
  plan(DOUGLAS, LAXEY);
  const failure = openRepeat(RIDE).catch((error) => error);
  await (await lastCall(ADD)).timeOut();
  expect([(await failure).timedOut, names()]).toEqual([
    true,
    ["Douglas", "Laxey"],
  ]);
  const opened = openRepeat(RIDE);
  await answerAdd();
  await opened;
  const [first, second] = await callsTo(ADD);
  expect(second.body).toEqual(first.body);
  expect(currentDraft().plan.style).toBe("twisty");
});

test("a plan with no finish is discarded only if its rider agrees", async () => {
  plan(DOUGLAS, PEEL, RAMSEY);
  editDraft({ plan: { points: currentDraft().plan.points.with(2, null) } });
  confirm.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  expect([await openRepeat(RIDE), names()]).toEqual([
    false,
    ["Douglas", "Peel", undefined],
  ]);
  expect([await open(COAST), names()]).toEqual([true, ["Peel", "Laxey"]]);
});

test("a changed route is set aside beside its original, never over it", async () => {
  await open(COAST);
  expect(isSaved(currentDraft())).toBe(true);
  editDraft({ plan: { style: "fastest" } });
  const repeat = openRepeat(RIDE);
  expect((await answerAdd()).name).toBe("Coast (changed)");
  await repeat;
});

test("updating a route that was removed elsewhere saves it afresh", async () => {
  await open(COAST);
  editDraft({ plan: { style: "fastest" } });
  const saved = saveChanges();
  await (await lastCall("PUT /me/routes/coast")).refuse(404, {});
  await (await lastCall("GET /me/routes/coast")).refuse(404, {});
  await (await lastCall("GET /me/routes")).answer({ routes: [] });
  await answerAdd();
  await saved;
  expect(currentDraft().savedRoute).toMatchObject({ id: "new", name: "Coast" });
  expect(isSaved(currentDraft())).toBe(true);
});

test("a removed route no longer counts as holding the draft", async () => {
  await open(COAST);
  const removed = removeRoute(COAST);
  await (await lastCall("DELETE /me/routes/coast")).answer({});
  await removed;
  expect(isSaved(currentDraft())).toBe(false);
});

test("a list older than a save, or of another account, is not shown", async () => {
  plan(DOUGLAS, RAMSEY);
  const loaded = loadSavedRoutes();
  const early = await lastCall("GET /me/routes");
  const saved = saveAsNew("North");
  await answerAdd();
  await saved;
  await early.answer({ routes: [] });
  const late = await lastCall("GET /me/routes");
  await signInAs("rider-b");
  await late.answer({ routes: [COAST] });
  await loaded;
  expect(useSavedRoutesStore.getState().routes).toBeNull();
});
