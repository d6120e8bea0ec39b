import { saveRide } from "@/stores/rides";
import { rideBodyOf } from "./draft";
import { closeDraft, currentDraft, updateDraft } from "./drafts";
import { currentRouting } from "./routing";

const SEVERAL_VERSIONS = "several";

const wasRefused = ({ status }) => status >= 400 && status < 500;

/**
 * A repeated `requestId` returns the ride that the first try made, so whatever
 * the rider has changed since an unanswered try follows as an edit.
 */
async function post({ requestId, unanswered }, body) {
  const text = JSON.stringify(body);
  const isOnlyVersion = unanswered === null || unanswered === text;
  const remember = (value) =>
    updateDraft((draft) => ({ ...draft, unanswered: value }), requestId);
  remember(isOnlyVersion ? text : SEVERAL_VERSIONS);
  let ride;
  try {
    ride = await saveRide(null, body);
  } catch (error) {
    if (wasRefused(error)) remember(unanswered);
    throw error;
  }
  if (isOnlyVersion) return ride;
  const { requestId: _used, ...changes } = body;
  return saveRide(ride.id, { ...changes, revision: ride.revision });
}

async function save() {
  const draft = currentDraft();
  const body = rideBodyOf(draft, currentRouting().route);
  const ride = await (draft.original
    ? saveRide(draft.original.id, body)
    : post(draft, body));
  closeDraft(draft);
  return ride;
}

let saving = null;

/** Posts or saves the open draft, whose route is ready. A second tap joins the first. */
export function saveDraft() {
  saving ??= save().finally(() => {
    saving = null;
  });
  return saving;
}
