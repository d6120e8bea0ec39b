import { isUpcoming, lineKeyOf, planOfRide } from "#rules";
import { loadRide, saveRide } from "@/stores/rides";
import {
  asAnotherRide,
  closeDraft,
  contentOfRide,
  currentDraft,
  editDraft,
  isAsSent,
  isSameContent,
  isSameSitting,
  keysOf,
  noteSitting,
  rebased,
  rideBodyOf,
  sayPosted,
  sendableKeysOf,
} from "./drafts";
import { currentRouting } from "./routing";

const UNANSWERED_KEPT = 5;

const wasRefused = ({ status }) => status >= 400 && status < 500;

/** Sends a draft, which remembers what it sent until it knows the outcome. */
async function send(draft, route, ride = draft.original) {
  const remember = (unanswered) => editDraft({ unanswered }, { id: draft.id });
  remember(
    [...draft.unanswered, sendableKeysOf(draft)].slice(-UNANSWERED_KEPT),
  );
  const body = rideBodyOf(draft, route);
  try {
    return await (ride
      ? saveRide(ride.id, { ...body, revision: ride.revision })
      : saveRide(null, body));
  } catch (error) {
    if (wasRefused(error)) remember(draft.unanswered);
    throw error;
  }
}

/** Second thoughts may amend the ride of an unanswered Post only while nothing would be lost. */
const mayAmend = (ride, draft) =>
  ride.revision === 1 &&
  isUpcoming(ride, Date.now()) &&
  (ride.goingCount === 0 ||
    lineKeyOf(planOfRide(ride)) === lineKeyOf(draft.plan));

/** A repeated `requestId` gives the ride that an earlier try made, whatever was sent now. */
async function post(draft, route) {
  const isRetry = isSameSitting(draft);
  // Until the server says otherwise, a reopened draft may be a ride already.
  if (draft.unanswered.length === 0) noteSitting(draft);
  const ride = await send(draft, route);
  const isThisOne =
    isAsSent(draft) ||
    isSameContent(keysOf(contentOfRide(ride)), sendableKeysOf(draft));
  if (isThisOne) return { draft, ride };
  if (isRetry && mayAmend(ride, draft)) {
    return { draft, ride: await send(draft, route, ride) };
  }
  sayPosted(ride, ". This is another ride");
  return post(asAnotherRide(draft), route);
}

/** An edit is stale only if something other than its own unanswered Save changed the ride. */
async function saveEdit(draft, route) {
  try {
    return { draft, ride: await send(draft, route) };
  } catch (error) {
    if (error.code !== "staleEdit") throw error;
    const carried = rebased(draft, await loadRide({ id: draft.original.id }));
    if (carried.elsewhere.length > 0) throw error;
    const { original, message } = carried.draft;
    editDraft({ original, message }, { id: draft.id });
    return { draft, ride: await send(carried.draft, route) };
  }
}

async function save() {
  const { original } = currentDraft();
  const sendOff = original ? saveEdit : post;
  const { draft, ride } = await sendOff(currentDraft(), currentRouting().route);
  closeDraft(draft);
  const [latest] = ride.changes;
  const hasNews = Boolean(
    original && latest && JSON.stringify(latest) !== original.latestChange,
  );
  return { ride, hasNews };
}

let saving = null;

/**
 * Posts or saves the open draft, whose route is ready, and resolves to
 * `{ride, hasNews}`. A second tap joins the first.
 */
export function saveDraft() {
  saving ??= save().finally(() => {
    saving = null;
  });
  return saving;
}
