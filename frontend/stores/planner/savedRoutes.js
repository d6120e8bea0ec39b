import { create } from "zustand";
import { LIMITS, clipText, heldPlanOf, textLength } from "#rules";
import * as api from "@/api/savedRoutes";
import { confirm } from "@/platform/confirm";
import { randomId } from "@/platform/ids";
import { shareGpx } from "@/platform/share";
import { useSessionStore } from "@/stores/session";
import { showToast } from "@/stores/toast";
import {
  currentDraft,
  detailsOf,
  draftToRepeat,
  dropDraft,
  editDraft,
  editablePlanOf,
  emptyDraft,
  isNewRide,
  isSamePlan,
  isUntouched,
  keepDraft,
  openDraft,
  ownDrafts,
  planKeysOf,
  titleOf,
} from "./drafts";
import { hasEnds } from "./points";

/**
 * What a draft knows of the saved route that it came from, or was saved as.
 *
 * @typedef {object} RouteLink
 * @property {string} id
 * @property {string} name
 * @property {number} revision
 * @property {object} keys Those of its plan at that revision.
 * @property {object[]} [unanswered] Those of updates that were sent with no word back.
 * @property {boolean} [isStale] Its plan has since been changed somewhere else.
 */

/** The rider's saved routes, the latest first, or null until they are loaded. */
export const useSavedRoutesStore = create(() => ({ routes: null }));

const { getState, setState } = useSavedRoutesStore;

useSessionStore.subscribe((session, before) => {
  if (session.token !== before.token) setState({ routes: null });
});

let writes = 0;

async function loadList() {
  const [before, { token }] = [writes, useSessionStore.getState()];
  const { routes } = await api.fetchSavedRoutes();
  // The answer may be another account's, or older than a save of ours.
  if (token !== useSessionStore.getState().token) return;
  if (before === writes) setState({ routes });
  else await loadList();
}

function keepWritten(id, ...route) {
  writes += 1;
  const others = getState().routes?.filter((each) => each.id !== id);
  if (others) setState({ routes: [...route, ...others] });
  return route[0];
}

/** A route as it is now, with its roads. One that has gone leaves the list. */
const loadRoute = (id) =>
  api.fetchSavedRoute(id).catch((error) => {
    if (error.status === 404) keepWritten(id);
    throw error;
  });

function nullIfGone(error) {
  if (error.status !== 404) throw error;
  return null;
}

/** Tries of one save share a request id, so that a lost reply makes no second route. */
const requestIds = new Map();

async function add(name, plan) {
  const key = JSON.stringify([name, planKeysOf(plan)]);
  if (!requestIds.has(key)) requestIds.set(key, randomId());
  const route = await api.postSavedRoute({
    name,
    plan: heldPlanOf(plan),
    requestId: requestIds.get(key),
  });
  requestIds.delete(key);
  keepWritten(route.id, route);
  // An earlier try made it, and another device has changed it since.
  return route.revision > 1 ? add(name, plan) : route;
}

/** @returns {RouteLink} */
const linkTo = ({ id, name, revision }, plan) => ({
  id,
  name,
  revision,
  keys: planKeysOf(plan),
});

/** Gives the draft with its new link. */
function relink(draft, savedRoute) {
  editDraft({ savedRoute }, { id: draft.id });
  return { ...draft, savedRoute };
}

/** Asks what has become of a draft's saved route, and gives the draft that knows. */
async function withFreshLink(draft) {
  const link = draft.savedRoute;
  if (!link) return draft;
  const before = writes;
  const route = await api.fetchSavedRoute(link.id).catch(nullIfGone);
  // A save of ours has overtaken the answer.
  if (before !== writes) return draft;
  if (!route) return relink(draft, null);
  if (route.revision === link.revision) return draft;
  const latest = linkTo(route, route.plan);
  const isOurs = [
    link.keys,
    planKeysOf(draft.plan),
    ...(link.unanswered ?? []),
  ].some((keys) => isSamePlan(keys, latest.keys));
  return relink(
    draft,
    isOurs ? latest : { ...link, name: route.name, isStale: true },
  );
}

export const loadSavedRoutes = () =>
  Promise.all([loadList(), withFreshLink(currentDraft())]);

/** Whether the draft's plan is just as it was when last opened or saved. */
const isUnchanged = ({ plan, savedRoute }) =>
  Boolean(savedRoute) && isSamePlan(savedRoute.keys, planKeysOf(plan));

/** Whether a saved route holds the draft's plan, as far as is known. */
export const isSaved = (draft) =>
  isUnchanged(draft) && !draft.savedRoute.isStale;

const withSuffix = (name, suffix) =>
  clipText(name, LIMITS.routeName.max - textLength(suffix)).trim() + suffix;

export const suggestedNameOf = (draft) =>
  draft.savedRoute
    ? withSuffix(draft.savedRoute.name, " (changed)")
    : clipText(titleOf(draft).trim(), LIMITS.routeName.max) || "Unnamed route";

/** Saves the open draft's plan under a new name. */
export async function saveAsNew(name, draft = currentDraft()) {
  relink(draft, linkTo(await add(name, draft.plan), draft.plan));
}

async function update(draft, revision = draft.savedRoute.revision) {
  const { plan, savedRoute: link } = draft;
  const unanswered = [...(link.unanswered ?? []), planKeysOf(plan)];
  relink(draft, { ...link, unanswered });
  try {
    const body = { plan: heldPlanOf(plan), revision };
    const route = keepWritten(link.id, await api.putSavedRoute(link.id, body));
    relink(draft, linkTo(route, plan));
  } catch (error) {
    if (error.status !== 404 && error.code !== "staleRoute") throw error;
    const [checked] = await Promise.all([withFreshLink(draft), loadList()]);
    const now = checked.savedRoute;
    if (!now) await saveAsNew(link.name, draft);
    else if (now.revision !== link.revision) await update(checked);
    else if (!now.isStale) throw error;
  }
}

/**
 * Saves it over the route that it came from, or afresh if that has been removed.
 * If that has been changed elsewhere, nothing is saved and the link turns stale.
 */
export const saveChanges = () => update(currentDraft());

/** Saves it over a route that was changed elsewhere, and keeps that version as a copy. */
export async function saveOverOther() {
  const draft = currentDraft();
  const other = await loadRoute(draft.savedRoute.id);
  await add(withSuffix(other.name, " (other version)"), other.plan);
  await update(draft, other.revision);
}

export async function renameRoute({ id }, name) {
  keepWritten(id, await api.putSavedRoute(id, { name }));
  if (currentDraft().savedRoute?.id === id) await withFreshLink(currentDraft());
}

export async function copyRoute({ id }) {
  const { name, plan } = await loadRoute(id);
  await add(withSuffix(name, " (copy)"), plan);
}

export const exportRoute = ({ id }) =>
  api.fetchSavedRouteGpx(id).then(shareGpx);

export async function removeRoute({ id }) {
  await api.deleteSavedRoute(id).catch(nullIfGone);
  keepWritten(id);
  for (const draft of ownDrafts()) {
    if (draft.waitsFor === id) dropDraft(draft);
    else if (draft.savedRoute?.id === id) relink(draft, null);
  }
}

/** Keeps a draft's plan as a saved route. Its step 2 waits on this device until that is opened. */
async function setAside(draft) {
  const checked = isUnchanged(draft) ? await withFreshLink(draft) : draft;
  const isKept = isUnchanged(checked);
  const { id, name } = isKept
    ? checked.savedRoute
    : await add(suggestedNameOf(checked), draft.plan);
  keepDraft({
    ...emptyDraft(),
    ...detailsOf(draft),
    ownerId: draft.ownerId,
    waitsFor: id,
  });
  if (!isKept) {
    showToast({ text: `Your draft is in Saved routes, as “${name}”` });
  }
}

const DISCARD_UNFINISHED = {
  title: "Discard your unfinished plan?",
  message: "Without a start and a finish, it can't be kept in Saved routes.",
  confirmLabel: "Discard",
  cancelLabel: "Keep it",
};

/**
 * Opens another new ride in place of the one being planned, which is lost only
 * if its rider agrees. Resolves to whether it did. If the draft can't be saved,
 * it rejects and nothing changes.
 */
async function replaceNewRide(makeNext) {
  const draft = currentDraft().original
    ? ownDrafts().find(isNewRide)
    : currentDraft();
  if (draft && isNewRide(draft) && !isUntouched(draft)) {
    if (hasEnds(draft.plan.points)) await setAside(draft);
    else if (!(await confirm(DISCARD_UNFINISHED))) return false;
  }
  if (draft) dropDraft(draft);
  openDraft(makeNext());
  return true;
}

export const openRepeat = (ride) =>
  replaceNewRide(() => draftToRepeat(ride, Date.now()));

function draftOf(route) {
  const waiting = ownDrafts().filter(({ waitsFor }) => waitsFor === route.id);
  waiting.forEach(dropDraft);
  return {
    ...emptyDraft(),
    ...detailsOf(waiting[0] ?? {}),
    plan: {
      ...editablePlanOf(route.plan),
      title: clipText(route.name, LIMITS.title.max),
    },
    savedRoute: linkTo(route, route.plan),
  };
}

/**
 * Starts a new ride from a saved route as it is now, and resolves to whether it
 * did. A posted ride that is being edited takes only the roads.
 */
export async function openSavedRoute({ id }) {
  const route = await loadRoute(id);
  return currentDraft().original
    ? editDraft({ plan: editablePlanOf(route.plan) })
    : replaceNewRide(() => draftOf(route));
}
