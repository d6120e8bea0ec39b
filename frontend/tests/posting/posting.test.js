import { MESSAGES, rideFieldsOfPlan } from "#rules";
import {
  currentDraft,
  editDraft,
  openEdit,
  openFresh,
  reloadEdit,
  restoreDrafts,
} from "@/stores/planner/drafts";
import { saveDraft } from "@/stores/planner/posting";
import { currentRouting } from "@/stores/planner/routing";
import { DOUGLAS, LAXEY, RAMSEY, RIDE } from "../planner/fixtures";
import {
  answerRoute,
  callsTo,
  lastCall,
  lastToast,
  names,
  plan,
  restart,
  setUpDrafts,
} from "./support";

const POST = "POST /rides";
const PATCH = `PATCH /rides/${RIDE.id}`;
const READ = `GET /rides/${RIDE.id}`;
const NO_NAMES = [undefined, undefined];

setUpDrafts();
beforeEach(() => {
  jest.spyOn(Date, "now").mockReturnValue(Date.parse("2027-03-17T12:00:00Z"));
});
afterEach(() => Date.now.mockRestore());

const failedTry = async (name, fail = (call) => call.timeOut()) => {
  const outcome = saveDraft().catch((error) => error);
  await fail(await lastCall(name));
  return outcome;
};

describe("posting", () => {
  beforeEach(async () => {
    plan(DOUGLAS, RAMSEY);
    editDraft({ kickoffLocal: "2027-03-21T09:00" });
    await answerRoute();
  });

  /** The ride that the first try made. */
  const posted = (fields) => ({
    ...RIDE,
    ...rideFieldsOfPlan({ points: [DOUGLAS, RAMSEY] }),
    ...{
      title: "Douglas to Ramsey",
      notes: "",
      meetMinutes: 0,
      audience: "nearby",
    },
    ...{ revision: 1, goingCount: 0, organizerId: "rider-a" },
    requestId: currentDraft().requestId,
    ...fields,
  });

  async function reopen(answer) {
    const restored = restoreDrafts();
    await answer(await lastCall("GET /me/rides"));
    await restored;
  }
  const listing =
    (...rides) =>
    (call) =>
      call.answer({ posted: rides, going: [] });

  test("makes one ride of a double tap, and then starts a new draft", async () => {
    const taps = Promise.all([saveDraft(), saveDraft()]);
    const calls = await callsTo(POST);
    expect(calls).toHaveLength(1);
    const ride = posted();
    await calls[0].answer(ride);
    expect(await taps).toEqual(Array(2).fill({ ride, hasNews: false }));
    expect(names()).toEqual(NO_NAMES);
  });

  test("repeats the same request after a timeout, and leaves later edits of its ride alone", async () => {
    await failedTry(POST);
    const saved = saveDraft();
    const [first, second] = await callsTo(POST);
    expect(second.body).toEqual(first.body);
    await second.answer(posted({ revision: 2, notes: "From the laptop" }));
    expect((await saved).ride.notes).toBe("From the laptop");
  });

  /** The first try made a ride, though its reply was lost, and the draft has changed since. */
  async function secondThoughts(fields) {
    await failedTry(POST);
    editDraft({ title: "Second thoughts" });
    return failedTry(POST, (call) => call.answer(posted(fields)));
  }

  test("asks before second thoughts change the ride of an unanswered try", async () => {
    const asked = await secondThoughts({ goingCount: 2 });
    expect(asked).toMatchObject({ code: "alreadyPosted", mayChange: true });
    expect(await callsTo(PATCH)).toEqual([]);
    const saved = saveDraft({ over: asked.ride });
    const patch = await lastCall(PATCH);
    expect(patch.body).toMatchObject({ title: "Second thoughts", revision: 1 });
    await patch.answer(posted({ revision: 2 }));
    expect((await saved).ride.revision).toBe(2);
  });

  test.each([
    ["has been edited since", { revision: 2, notes: "From the laptop" }],
    ["is canceled", { canceledAt: "2027-03-17T11:00:00Z" }],
  ])("offers only another ride when the first %s", async (_, fields) => {
    expect((await secondThoughts(fields)).mayChange).toBe(false);
    const saved = saveDraft({ asAnother: true });
    const [first, , again] = await callsTo(POST);
    expect(again.body.requestId).not.toBe(first.body.requestId);
    await again.answer({ ...RIDE, id: "ride-2" });
    expect([(await saved).ride.id, names()]).toEqual(["ride-2", NO_NAMES]);
  });

  test("a draft that turns out to be posted is no longer a draft", async () => {
    await failedTry(POST);
    const ride = posted();
    const { restored } = await restart();
    await listing(ride)(await lastCall("GET /me/rides"));
    await restored;
    expect(names()).toEqual(NO_NAMES);
    expect(lastToast()).toBe(
      "Your earlier Post went through: “Douglas to Ramsey” is in My rides",
    );
  });

  test("one that never arrived stays, with its request id", async () => {
    await failedTry(POST);
    const { requestId } = currentDraft();
    await reopen(listing());
    expect([names(), currentDraft().requestId]).toEqual([
      ["Douglas", "Ramsey"],
      requestId,
    ]);
  });

  test("needs no edit after a try that the server refused", async () => {
    await failedTry(POST, (call) => call.refuse(400, { message: "Too soon" }));
    editDraft({ kickoffLocal: "2027-03-28T10:00" });
    const saved = saveDraft();
    await (await lastCall(POST)).answer(RIDE);
    await saved;
    expect([await callsTo(PATCH), (await callsTo(POST)).length]).toEqual([
      [],
      2,
    ]);
  });
});

describe("an edit", () => {
  const refuseAsStale = (call) =>
    call.refuse(409, { code: "staleEdit", message: MESSAGES.staleEdit });
  const change = (fields) => ({ at: "2027-03-17T12:00:00.000Z", ...fields });

  async function edit(fields, ride = RIDE) {
    openEdit(ride);
    await answerRoute();
    editDraft(fields);
  }

  test("leaves the new ride's draft alone, and never shows its line", async () => {
    plan(DOUGLAS, LAXEY);
    await answerRoute();
    openEdit(RIDE);
    expect(currentRouting()).toMatchObject({ status: "loading", route: null });
    await answerRoute();
    const saved = saveDraft();
    await (await lastCall(PATCH)).answer({ ...RIDE, revision: 4 });
    await saved;
    openFresh();
    expect(names()).toEqual(["Douglas", "Laxey"]);
  });

  test.each([
    ["nothing", [], false],
    ["a message", [change({ message: "Ice" })], true],
  ])("that tells riders %s new says so", async (_, added, hasNews) => {
    const changes = [change({ notes: true })];
    await edit({ title: "Renamed" }, { ...RIDE, changes });
    const saved = saveDraft();
    await (
      await lastCall(PATCH)
    ).answer({ ...RIDE, revision: 4, changes: [...added, ...changes] });
    expect((await saved).hasNews).toBe(hasNews);
  });

  test("keeps unsaved changes through another ride's edit, and through changes elsewhere", () => {
    expect(openEdit(RIDE)).toBeNull();
    editDraft({ notes: "Bring waterproofs" });
    openFresh();
    openEdit({ ...RIDE, id: "ride-2" });
    expect(openEdit(RIDE)).toBe("Your unsaved changes are back");
    expect(
      openEdit({
        ...RIDE,
        revision: 4,
        title: "Theirs",
        stops: [],
        shapingPoints: [],
      }),
    ).toMatch(/route and title changed somewhere else. That is taken in/);
    expect(currentDraft()).toMatchObject({
      title: "Theirs",
      notes: "Bring waterproofs",
      original: { revision: 4 },
    });
    expect(names()).toEqual(["Douglas", "Ramsey"]);
  });

  test("from stale data is refused, and reloading keeps what was typed", async () => {
    await edit({ title: "Mine", notes: "My notes" });
    const theirs = { ...RIDE, revision: 9, title: "Theirs", audience: "link" };
    const refusal = saveDraft().catch((error) => error);
    const patch = await lastCall(PATCH);
    expect(patch.body.revision).toBe(3);
    await refuseAsStale(patch);
    await (await lastCall(READ)).answer(theirs);
    expect((await refusal).code).toBe("staleEdit");

    const reloaded = reloadEdit();
    await (await lastCall(READ)).answer(theirs);
    expect(await reloaded).toBe(
      "The ride's title and audience changed somewhere else. Saving replaces the title with yours",
    );
    expect(currentDraft()).toMatchObject({
      title: "Mine",
      notes: "My notes",
      audience: "link",
      original: { revision: 9 },
    });
  });

  test("is not stale through its own unanswered Save, whose message goes once", async () => {
    await edit({ title: " First  ", notes: "First", message: "Ice " });
    await failedTry(PATCH);
    editDraft({ title: RIDE.title, notes: "Second" });
    const saved = saveDraft();
    await refuseAsStale(await lastCall(PATCH));
    const landed = {
      ...RIDE,
      revision: 4,
      title: "First",
      notes: "First",
      changes: [change({ message: "Ice" })],
    };
    await (await lastCall(READ)).answer(landed);
    const patch = await lastCall(PATCH);
    expect(patch.body).toMatchObject({
      title: RIDE.title,
      notes: "Second",
      revision: 4,
    });
    expect(patch.body.message).toBeUndefined();
    await patch.answer({ ...landed, revision: 5 });
    expect((await saved).hasNews).toBe(true);
  });

  test("whose unanswered Save arrived has nothing unsaved", async () => {
    await edit({ notes: "Arrived" });
    await failedTry(PATCH);
    expect(openEdit({ ...RIDE, revision: 4, notes: "Arrived" })).toBeNull();
  });
});
