import { useSessionStore } from "@/stores/session";
import { isBlank } from "./draft";
import { keepDrafts, noDrafts, useDraftStore } from "./draftStore";
import { parkDrafts, readDrafts, readParkedDrafts } from "./storedDrafts";

const { getState, setState } = useDraftStore;

const signedInId = () => useSessionStore.getState().user?.id;

async function takeBackParked(ownerId) {
  const parked = await readParkedDrafts(ownerId);
  const isFree = getState().ownerId === ownerId && isBlank(getState().fresh);
  if (!parked || !isFree) return;
  keepDrafts({ ...parked, edits: { ...parked.edits, ...getState().edits } });
  await parkDrafts(ownerId, null);
}

/**
 * Drafts outlast their owner's session, so that signing in again carries on.
 * When somebody else signs in, they are put away until their owner is back.
 */
async function followSession() {
  const id = signedInId();
  const drafts = getState();
  if (!id || !drafts.isRestored) return;
  if (drafts.ownerId === null) keepDrafts({ ownerId: id });
  else if (drafts.ownerId !== id) {
    parkDrafts(drafts.ownerId, drafts);
    keepDrafts(noDrafts(id));
  }
  await takeBackParked(id);
}

/** Resolves once the store holds what this device kept for whoever is signed in. */
export async function loadDrafts() {
  if (!getState().isRestored) {
    const stored = await readDrafts();
    if (!getState().isRestored) setState({ ...stored, isRestored: true });
  }
  await followSession();
}

useSessionStore.subscribe(({ user }, before) => {
  if (user?.id !== before.user?.id) loadDrafts();
});

/** For signing out: the next rider on this device starts clean. */
export function forgetDrafts() {
  const { ownerId } = getState();
  if (ownerId) parkDrafts(ownerId, null);
  keepDrafts({ ...noDrafts(), isRestored: true });
}
