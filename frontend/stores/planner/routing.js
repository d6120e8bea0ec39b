import { create } from "zustand";
import { lineKeyOf } from "#rules";
import { randomId } from "@/platform/ids";
import { useNetworkStore } from "@/stores/network";
import { currentRider, useSessionStore } from "@/stores/session";
import { currentDraft, editDraft, useDraftStore } from "./drafts";
import { findRoute } from "./findRoute";
import { giveName, lookUpNames } from "./pinNames";
import { lacksLoopStop } from "./points";
import { requestOf } from "./routeRequest";

/**
 * What came back: the last `answer` (`{draftId, key, lineKey, route}`) and
 * the last `failure` (`{key, error}`), each keyed to the request it is for.
 */
export const useRouteStore = create(() => ({ answer: null, failure: null }));

const { getState, setState } = useRouteStore;

/**
 * Where a draft's route stands. `status` is "incomplete", "needsStop", "guest",
 * "loading", "failed" or "ready", and only when ready is `route` the line of
 * these points; before that it is the last one. A ready route can still be
 * waiting for its date's closures, or have failed to get them (`error`).
 */
export function routingOf(draft, { answer, failure }, isSignedIn) {
  const route = answer?.draftId === draft.id ? answer.route : null;
  const request = requestOf(draft, route?.zone);
  if (!request) {
    const status = lacksLoopStop(draft.plan.points)
      ? "needsStop"
      : "incomplete";
    return { status, request, route: null, error: null, isAnswered: false };
  }
  const isAnswered = answer?.key === request.key;
  const error = failure?.key === request.key ? failure.error : null;
  let status = error ? "failed" : "loading";
  if (!isSignedIn) status = "guest";
  if (answer?.lineKey === request.lineKey) status = "ready";
  return { status, request, route, error, isAnswered };
}

export const currentRouting = () =>
  routingOf(currentDraft(), getState(), Boolean(currentRider()));

let pending = null;
/** `{lineKey, run, refine}` while the last edit waits for the server to finish it. */
let unrefined = null;

/**
 * An edit that shows at once, and that `refine(signal)` finishes with further
 * changes before any route is asked for. The two undo as one.
 */
export function editAndRefine(changes, refine) {
  const run = randomId();
  const { plan } = currentDraft();
  unrefined = { lineKey: lineKeyOf({ ...plan, ...changes }), run, refine };
  if (!editDraft({ plan: changes }, { run })) unrefined = null;
}

async function refineEdit(signal) {
  const { run, refine } = unrefined;
  const changes = await refine(signal).catch((error) => {
    // After a refusal the edit stands as it is, and the route says what is wrong.
    const isRefusal = error.status <= 422;
    if (!isRefusal) throw error;
    return {};
  });
  if (signal.aborted) return;
  unrefined = null;
  editDraft({ plan: changes }, { run });
}

async function routeFor(draft, body, signal) {
  if (unrefined) await refineEdit(signal);
  return signal.aborted ? null : findRoute(draft, body, signal);
}

async function ask({ body, key, lineKey }) {
  const draft = currentDraft();
  const draftId = draft.id;
  const mine = { key, control: new AbortController() };
  pending = mine;
  const outcome = await routeFor(draft, body, mine.control.signal).then(
    (route) => ({ answer: { draftId, key, lineKey, route }, failure: null }),
    (error) => ({ failure: { key, error } }),
  );
  if (pending !== mine) return;
  if (outcome.answer) nameFrom(outcome.answer.route, draftId);
  pending = null;
  setState(outcome);
  syncRoute();
}

/** The server names what has no name, so a ready plan never lacks one. */
function nameFrom({ points }, draftId) {
  for (const point of points) if (!point.shaping) giveName(point, draftId);
}

/** Asks for whatever the open draft lacks, and drops a request it has outgrown. */
function syncRoute() {
  lookUpNames();
  const { request, error, isAnswered } = currentRouting();
  if (pending && pending.key === request?.key) return;
  if (!request || unrefined?.lineKey !== lineKeyOf(request.body)) {
    unrefined = null;
  }
  // A failure is not kept for a plan that comes back later, by Undo for one.
  if (getState().failure && !error) setState({ failure: null });
  pending?.control.abort();
  pending = null;
  if (!request) {
    if (getState().answer) setState({ answer: null });
  } else if (!isAnswered && !error && currentRider()) ask(request);
}

export function retryRoute() {
  setState({ failure: null });
  syncRoute();
}

/** Keeps the route in step with the draft, until the returned function is called. */
export function watchRoute() {
  // Each watcher needs listeners of its own, as a store holds a function once.
  const sync = () => syncRoute();
  const retry = () => retryRoute();
  const stops = [
    useDraftStore.subscribe(sync),
    useSessionStore.subscribe(retry),
    useNetworkStore.subscribe(({ online }) => online && retry()),
  ];
  retry();
  return () => stops.forEach((stop) => stop());
}
