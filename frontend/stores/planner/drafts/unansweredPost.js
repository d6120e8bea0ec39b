import { fetchMyRides } from "@/api/account";
import { randomId } from "@/platform/ids";
import { currentRider } from "@/stores/session";
import { showToast } from "@/stores/toast";
import { isSameContent } from "./content";
import { sendableKeysOf } from "./form";
import { closeDraft, editDraft, useDraftStore } from "./store";

/** The draft that has been no ride at some time since the planner was last opened. */
let beingPosted = null;

export const isSameSitting = (draft) => draft.requestId === beingPosted;

export function noteSitting(draft) {
  beingPosted = draft?.requestId ?? null;
}

/** Whether the draft is still what every unanswered Post of it sent. */
export const isAsSent = (draft) =>
  draft.unanswered.every((keys) => isSameContent(keys, sendableKeysOf(draft)));

/** A draft that was posted, and has been changed since, carries on as another ride. */
export function asAnotherRide(draft) {
  const requestId = randomId();
  editDraft({ requestId, unanswered: [] }, { id: draft.id });
  return { ...draft, requestId, unanswered: [] };
}

export const sayPosted = ({ title }, rest = "") =>
  showToast({
    text: `Your earlier Post went through: “${title}” is in My rides${rest}`,
  });

/** Asks whether a Post that got no answer made a ride. If so, that is no longer a draft. */
export async function learnIfPosted() {
  const asked = useDraftStore.getState().fresh;
  if (asked.unanswered.length === 0 || isSameSitting(asked)) return;
  // With no answer now, the next Post finds out.
  const mine = currentRider() && (await fetchMyRides().catch(() => null));
  const { fresh } = useDraftStore.getState();
  if (!mine || fresh.requestId !== asked.requestId) return;
  const ride = mine.posted.find((each) => each.requestId === fresh.requestId);
  if (!ride) noteSitting(fresh);
  else if (isAsSent(fresh)) {
    closeDraft(fresh);
    sayPosted(ride);
  } else {
    asAnotherRide(fresh);
    sayPosted(ride, ". This draft would be another ride");
  }
}
