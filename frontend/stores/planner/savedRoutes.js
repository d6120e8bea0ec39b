import { create } from "zustand";
import { LIMITS, clipText, planOf, textLength } from "#rules";
import * as api from "@/api/savedRoutes";
import { randomId } from "@/platform/ids";
import { shareGpx } from "@/platform/share";
import { useSessionStore } from "@/stores/session";
import { showToast } from "@/stores/toast";
import {
  currentDraft,
  draftToRepeat,
  editDraft,
  editablePlanOf,
  emptyDraft,
  isUntouched,
  keepDrafts,
  planKeyOf,
  titleOf,
  useDraftStore,
} from "./drafts";
import { hasEnds } from "./points";

/** The rider's saved routes, the latest first, or null until they are loaded. */
export const useSavedRoutesStore = create(() => ({ routes: null }));

const { getState, setState } = useSavedRoutesStore;

const STEP_TWO = ["title", "notes", "meetMinutes", "audience", "kickoffLocal"];

useSessionStore.subscribe((session, before) => {
  if (session.token !== before.token) setState({ routes: null });
});

let writes = 0;

export async function loadSavedRoutes() {
  const [before, { token }] = [writes, useSessionStore.getState()];
  const { routes } = await api.fetchSavedRoutes();
  // The answer may be another account's, or older than a save of ours.
  if (token !== useSessionStore.getState().token) return;
  if (before === writes) setState({ routes });
  else await loadSavedRoutes();
}

function keepWritten(id, ...route) {
  writes += 1;
  const others = getState().routes?.filter((each) => each.id !== id);
  if (others) setState({ routes: [...route, ...others] });
  return route[0];
}

/** Tries of one save share a request id, so that a lost reply makes no second route. */
const requestIds = new Map();

async function add(name, plan) {
  const key = name + planKeyOf(plan);
  if (!requestIds.has(key)) requestIds.set(key, randomId());
  const requestId = requestIds.get(key);
  const route = await api.postSavedRoute({
    name,
    plan: planOf(plan),
    requestId,
  });
  requestIds.delete(key);
  return keepWritten(route.id, route);
}

const linkTo = ({ id, name, plan }) => ({ id, name, planKey: planKeyOf(plan) });

/** Whether the draft's plan is just as its saved route has it. */
export const isSaved = ({ plan, savedRoute }) =>
  savedRoute?.planKey === planKeyOf(plan);

const withSuffix = (name, suffix) =>
  clipText(name, LIMITS.routeName.max - textLength(suffix)).trim() + suffix;

export const suggestedNameOf = (draft) =>
  draft.savedRoute
    ? withSuffix(draft.savedRoute.name, " (changed)")
    : clipText(titleOf(draft).trim(), LIMITS.routeName.max) || "Unnamed route";

const link = (route, { id }) =>
  editDraft({ savedRoute: linkTo(route) }, { id });

/** Saves the open draft's plan under a new name. */
export async function saveAsNew(name) {
  const draft = currentDraft();
  link(await add(name, draft.plan), draft);
}

/** Saves it over the route that it came from, or afresh if that has been removed elsewhere. */
export async function saveChanges() {
  const draft = currentDraft();
  const { id, name } = draft.savedRoute;
  const route = await api.putSavedRoute(id, { plan: planOf(draft.plan) }).then(
    (saved) => keepWritten(id, saved),
    (error) => {
      if (error.status !== 404) throw error;
      keepWritten(id);
      return add(name, draft.plan);
    },
  );
  link(route, draft);
}

/** Changes what each draft that came from a saved route knows of it. */
function relink(id, change) {
  const { fresh, edits } = useDraftStore.getState();
  for (const draft of [fresh, ...Object.values(edits)]) {
    if (draft.savedRoute?.id !== id) continue;
    editDraft({ savedRoute: change(draft.savedRoute) }, { id: draft.id });
  }
}

export async function renameRoute({ id }, name) {
  const route = keepWritten(id, await api.putSavedRoute(id, { name }));
  relink(id, (known) => ({ ...known, name: route.name }));
}

export const copyRoute = ({ name, plan }) =>
  add(withSuffix(name, " (copy)"), plan);

export const exportRoute = ({ id }) =>
  api.fetchSavedRouteGpx(id).then(shareGpx);

function takeSetAside(id) {
  const { [id]: taken, ...setAside } = useDraftStore.getState().setAside;
  keepDrafts({ setAside });
  return taken;
}

export async function removeRoute({ id }) {
  await api.deleteSavedRoute(id).catch((error) => {
    if (error.status !== 404) throw error;
  });
  keepWritten(id);
  takeSetAside(id);
  relink(id, () => null);
}

/**
 * Makes way for another ride without throwing the new ride's draft away: its
 * plan becomes a saved route, and its step 2 waits on this device until that is
 * opened. When that can't be done, it rejects and nothing changes.
 */
async function replaceFresh(makeNext) {
  const { fresh } = useDraftStore.getState();
  if (hasEnds(fresh.plan.points) && !isUntouched(fresh)) {
    const { id, name } = isSaved(fresh)
      ? fresh.savedRoute
      : await add(suggestedNameOf(fresh), fresh.plan);
    const stepTwo = Object.fromEntries(
      STEP_TWO.map((key) => [key, fresh[key]]),
    );
    keepDrafts({
      setAside: { ...useDraftStore.getState().setAside, [id]: stepTwo },
    });
    if (!isSaved(fresh)) {
      showToast({ text: `Your draft is in Saved routes, as “${name}”` });
    }
  }
  keepDrafts({ fresh: makeNext(), editingId: null });
}

export const openRepeat = (ride) =>
  replaceFresh(() => draftToRepeat(ride, Date.now()));

/** Starts a new ride from a saved route. */
export const openSavedRoute = (route) =>
  replaceFresh(() => ({
    ...emptyDraft(),
    ...takeSetAside(route.id),
    plan: {
      ...editablePlanOf(route.plan),
      title: clipText(route.name, LIMITS.title.max),
    },
    savedRoute: linkTo(route),
  }));
