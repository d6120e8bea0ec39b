import { create } from "zustand";
import { heldLinesOf } from "#rules";
import { useNetworkStore } from "@/stores/network";
import { currentRider, useSessionStore } from "@/stores/session";
import { confirmBigDetour } from "./bigDetours";
import { amended, currentDraft, editDraft, useDraftStore } from "./drafts";
import { findRoute } from "./findRoute";
import { giveName, lookUpNames } from "./pinNames";
import { lacksLoopStop } from "./points";
import { keyedRequest, requestOf } from "./routeRequest";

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

const isGone = ({ reason }) => reason === "gone";

/** Holds the draft's plan to the line of an answer, and gives that answer the keys of the plan so held. */
function hold(route, draftId, { body }) {
  const heldLines = heldLinesOf(body, route);
  const { key, lineKey } = keyedRequest(draftId, { ...body, heldLines });
  pending.key = key;
  if (JSON.stringify(heldLines) !== JSON.stringify(body.heldLines)) {
    // Word of a road that has gone stands until it is dismissed.
    const rerouted = route.rerouted?.length
      ? route.rerouted
      : currentDraft().plan.rerouted?.filter(isGone);
    editDraft(amended({ heldLines, rerouted }), { id: draftId });
  }
  return { draftId, key, lineKey, route };
}

async function ask(request) {
  const draft = currentDraft();
  const mine = { key: request.key, control: new AbortController() };
  pending = mine;
  const { route, error } = await findRoute(
    draft,
    request.body,
    mine.control.signal,
  ).then(
    (found) => ({ route: found }),
    (thrown) => ({ error: thrown }),
  );
  if (pending !== mine) return;
  if (route) nameFrom(route, draft.id);
  const outcome = route
    ? { answer: hold(route, draft.id, request), failure: null }
    : { failure: { key: request.key, error } };
  pending = null;
  if (route) confirmBigDetour(route, getState().answer);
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
  if (pending && pending.key === request?.key && currentRider()) return;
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
