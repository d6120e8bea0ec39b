import { create } from "zustand";
import { DAY, whyNotPlan } from "#rules";
import { randomId } from "@/platform/ids";
import { useSessionStore } from "@/stores/session";
import { showFailure } from "@/stores/toast";
import { hasUnsavedChanges, isSameContent, keysOf } from "./content";
import { isAsSent } from "./form";
import { withPlan } from "./history";
import { emptyDraft, isBlank } from "./shape";
import {
  keepOnScreen,
  readDrafts,
  removeDraft,
  tellTabsToForget,
  watchOtherTabs,
  writeDraft,
} from "./storage";

/**
 * `draft` is the open one. `shelf` holds the device's others, of every account:
 * a new ride and each edit are separate drafts, so opening one never costs another.
 */
export const useDraftStore = create(() => ({
  draft: emptyDraft(),
  shelf: [],
  isRestored: false,
}));

const { getState, setState } = useDraftStore;

export const selectDraft = ({ draft }) => draft;
export const currentDraft = () => getState().draft;

const allDrafts = () => [currentDraft(), ...getState().shelf];
const shelfWithout = (slot) =>
  getState().shelf.filter((each) => each.slot !== slot);
const signedInId = () => useSessionStore.getState().user?.id;

/** The drafts of whoever has the open one: that first, and then the latest. */
export const ownDrafts = () => [
  currentDraft(),
  ...getState()
    .shelf.filter(({ ownerId }) => ownerId === currentDraft().ownerId)
    .sort((a, b) => b.changedAt - a.changedAt),
];

const isWorthKeeping = (draft) =>
  draft.original
    ? hasUnsavedChanges(draft) &&
      Date.parse(draft.original.kickoffLocal) > Date.now() - 2 * DAY
    : Boolean(draft.waitsFor) || !isBlank(draft);

/** How many of the planner's screens show the open draft. */
let screens = 0;

function setOpen(draft, shelf = getState().shelf) {
  keepOnScreen(screens > 0 ? draft : null);
  setState({ draft, shelf });
}

/** Keeps a draft here and on the device. One that is not open goes on the shelf. */
export function keepDraft(changed) {
  const draft = { ...changed, changedAt: Date.now() };
  (isWorthKeeping(draft) ? writeDraft : removeDraft)(draft);
  if (draft.id === currentDraft().id) setOpen(draft);
  else setState({ shelf: [...shelfWithout(draft.slot), draft] });
}

/**
 * The one way to change a draft: the open one, or the one with that `id` if it
 * is still kept. `changes` are its new fields, or a function from the draft to
 * them. Their `plan` need hold only what changes, and makes a step of the undo
 * history unless they set the history themselves. Steps in a row with the same
 * `run` undo as one. A plan past a limit is refused aloud, and gives false.
 */
export function editDraft(changes, { id = currentDraft().id, run } = {}) {
  const draft = allDrafts().find((each) => each.id === id);
  if (!draft) return false;
  const fields = typeof changes === "function" ? changes(draft) : changes;
  if (fields === draft) return true;
  let next = { ...draft, ...fields };
  if (fields.plan && !fields.past) {
    const plan = { ...draft.plan, ...fields.plan };
    const message = whyNotPlan(plan);
    if (message) {
      showFailure({ message });
      return false;
    }
    next = withPlan({ ...next, plan: draft.plan }, plan, run);
  }
  keepDraft(next);
  return true;
}

/** Opens a draft from the shelf, or a new one. The one that was open is shelved. */
export function openDraft(next) {
  const { draft, shelf } = getState();
  if (next === draft) return;
  const isLeft = next.slot !== draft.slot && isWorthKeeping(draft);
  setOpen({ ...next, ownerId: signedInId() ?? next.ownerId ?? draft.ownerId }, [
    ...shelfWithout(next.slot),
    ...(isLeft ? [draft] : []),
  ]);
  if (!shelf.includes(next)) keepDraft(currentDraft());
}

/** Throws a draft away. In place of the open one comes an empty one. */
export function dropDraft({ id }) {
  const draft = allDrafts().find((each) => each.id === id);
  if (!draft) return;
  removeDraft(draft);
  if (draft !== currentDraft()) setState({ shelf: shelfWithout(draft.slot) });
  else setOpen({ ...emptyDraft(), ownerId: draft.ownerId });
}

export const isNewRide = (draft) =>
  !draft.original && !draft.waitsFor && !isBlank(draft);

/** Opens the draft of a new ride, or begins one. */
export const openFresh = () =>
  openDraft(ownDrafts().find(isNewRide) ?? emptyDraft());

/** Guards the open draft against other tabs, until the returned function is called. */
export function showDraft() {
  screens += 1;
  keepOnScreen(currentDraft());
  return () => {
    screens -= 1;
    if (screens === 0) keepOnScreen(null);
  };
}

/**
 * Another tab may have changed or dropped the draft that this one shows, and
 * `theirs` is what is stored in its slot. If the two differ, each carries on as
 * a draft of its own, so neither tab loses what is on its screen.
 */
function defendOpenDraft(theirs) {
  const { draft, shelf } = getState();
  const isSame =
    theirs?.message === draft.message &&
    isSameContent(keysOf(theirs), keysOf(draft));
  if (isSame) {
    const { requestId, unanswered, savedRoute } = theirs;
    setOpen({ ...draft, requestId, unanswered, savedRoute });
  } else if (!theirs && isAsSent(draft)) {
    // The other tab has posted or saved it.
    dropDraft(draft);
  } else {
    if (theirs) setState({ shelf: [...shelf, theirs] });
    keepDraft({ ...draft, slot: randomId() });
  }
}

function takeFromOtherTab(slot, theirs) {
  const draft = currentDraft();
  if (slot !== draft.slot) {
    setState({ shelf: [...shelfWithout(slot), ...(theirs ? [theirs] : [])] });
  } else if (screens > 0) defendOpenDraft(theirs);
  else if (theirs) setOpen(theirs);
  else dropDraft(draft);
}

function forgetHere(ownerId) {
  allDrafts()
    .filter((draft) => draft.ownerId === ownerId)
    .forEach(dropDraft);
  if (currentDraft().ownerId === ownerId) setOpen(emptyDraft());
}

watchOtherTabs({ onDraft: takeFromOtherTab, onForget: forgetHere });

/**
 * Drafts outlast their owner's session, so that signing in again carries on.
 * When somebody else signs in, they wait on the shelf until their owner is back.
 */
function followSession() {
  const [ownerId, draft] = [signedInId(), currentDraft()];
  if (!ownerId || ownerId === draft.ownerId) return;
  for (const { id } of allDrafts().filter((each) => each.ownerId === null)) {
    editDraft({ ownerId }, { id });
  }
  if (draft.ownerId !== null) openDraft(emptyDraft());
  if (isBlank(currentDraft())) openFresh();
}

async function restore() {
  const { drafts, onScreen } = await readDrafts();
  if (getState().isRestored) return;
  drafts.filter((each) => !isWorthKeeping(each)).forEach(removeDraft);
  setState({ shelf: drafts.filter(isWorthKeeping) });
  if (onScreen) {
    setOpen(onScreen, shelfWithout(onScreen.slot));
    defendOpenDraft(drafts.find(({ slot }) => slot === onScreen.slot));
  }
  followSession();
  if (!onScreen) openFresh();
  setState({ isRestored: true });
}

let restoring = null;

/** Resolves once the store holds what this device kept. */
export async function loadDrafts() {
  if (getState().isRestored) return;
  restoring ??= restore().finally(() => (restoring = null));
  await restoring;
}

useSessionStore.subscribe(() =>
  getState().isRestored ? followSession() : loadDrafts(),
);

/** The accounts that have drafts on this device. */
export async function draftOwnerIds() {
  await loadDrafts();
  const ids = allDrafts()
    .filter(isWorthKeeping)
    .map(({ ownerId }) => ownerId);
  return [...new Set(ids)].filter(Boolean);
}

/** Takes an account's drafts off the device, and out of every tab. By default, the last to sign in. */
export function forgetDrafts(ownerId = currentDraft().ownerId) {
  // They hear first, or one that shows a draft would store it again.
  tellTabsToForget(ownerId);
  forgetHere(ownerId);
}

export const forgetDraftsOf = (ownerId) =>
  loadDrafts().then(() => forgetDrafts(ownerId));
