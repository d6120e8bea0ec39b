import { whyNotEdit } from "#rules";
import { randomId } from "@/platform/ids";
import { loadRide, saveRide } from "@/stores/rides";
import {
  contentOfRide,
  currentDraft,
  dropDraft,
  editDraft,
  isAsSent,
  isSameContent,
  keysOf,
  rebased,
  rideBodyOf,
  sendableKeysOf,
} from "./drafts";
import { currentRouting } from "./routing";

const UNANSWERED_KEPT = 5;

const wasRefused = ({ status }) => status >= 400 && status < 500;

/**
 * Sends a draft, which remembers what it sent until it knows the outcome. The
 * `requestId` is made only now, so copies of a draft in two tabs don't share one.
 */
async function send(draft, route, ride = draft.original) {
  const { id, unanswered } = draft;
  const requestId = unanswered.length > 0 ? draft.requestId : randomId();
  const sent = sendableKeysOf(draft);
  const others = unanswered.filter((keys) => !isSameContent(keys, sent));
  editDraft(
    { requestId, unanswered: [...others, sent].slice(-UNANSWERED_KEPT) },
    { id },
  );
  const body = { ...rideBodyOf(draft, route), requestId };
  try {
    return await (ride
      ? saveRide(ride.id, { ...body, revision: ride.revision })
      : saveRide(null, body));
  } catch (error) {
    if (wasRefused(error)) editDraft({ unanswered }, { id });
    throw error;
  }
}

/** A repeated `requestId` gives the ride that an earlier try made, whatever was sent now. */
async function post(draft, route) {
  const ride = await send(draft, route);
  if (draft.unanswered.length === 0 || isAsSent(draft)) return ride;
  const isRide = (keys) => isSameContent(keys, keysOf(contentOfRide(ride)));
  if (isRide(sendableKeysOf(draft))) return ride;
  throw Object.assign(new Error("Your earlier Post went through"), {
    code: "alreadyPosted",
    ride,
    // Not over an edit that was made somewhere else.
    mayChange:
      draft.unanswered.some(isRide) &&
      !whyNotEdit(ride, draft.ownerId, Date.now()),
  });
}

/** An edit is stale only if something other than its own unanswered Save changed the ride. */
async function saveEdit(draft, route) {
  try {
    return await send(draft, route);
  } catch (error) {
    if (error.code !== "staleEdit") throw error;
    const carried = rebased(draft, await loadRide({ id: draft.original.id }));
    if (carried.elsewhere.length > 0) throw error;
    const { original, message } = carried.draft;
    editDraft({ original, message }, { id: draft.id });
    return send(carried.draft, route);
  }
}

async function save({ over, asAnother }) {
  const draft = { ...currentDraft(), ...(asAnother && { unanswered: [] }) };
  const { route } = currentRouting();
  const { original } = draft;
  const ride = await (over
    ? send(draft, route, over)
    : (original ? saveEdit : post)(draft, route));
  dropDraft(draft);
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
 *
 * If an unanswered Post made a ride and the draft has changed since, it rejects
 * with the code "alreadyPosted", that `ride`, and whether it `mayChange`. The
 * organizer's `choice` is then `{over: ride}` or `{asAnother: true}`.
 */
export function saveDraft(choice = {}) {
  saving ??= save(choice).finally(() => {
    saving = null;
  });
  return saving;
}
