import { create } from "zustand";
import { disconnect, onSyncRing, reconnect } from "@/api/socket";
import { refreshReader } from "@/config/reader";
import { runInBackground } from "@/platform/backgroundTask";
import { onForeground } from "@/platform/foreground";
import { forgetIfDeleted, onAccountDeleted } from "./deletedAccounts";
import { syncMyRides } from "./myRides";
import { isOnline, useNetworkStore, watchNetwork } from "./network";
import { listenForNotices, syncNotices } from "./notices";
import { draftOwnerIds, forgetDraftsOf } from "./planner/drafts";
import { restorePreferences } from "./preferences";
import { loadRegion, restoreRegion } from "./region";
import { useRidesStore } from "./rides";
import { restoreSession, settleSession, useSessionStore } from "./session";
import { restoreSignIn } from "./signIn";
import { keepRidesStored, restoreRides } from "./storedRides";

/** `ready` once what the device remembers has been read. */
export const useStartupStore = create(() => ({ ready: false }));

const sync = () => Promise.all([settleSession(), syncNotices(), syncMyRides()]);

/** A failure blocks nothing, and the next ring tries again. */
const syncQuietly = () => sync().catch(() => {});

function goLive() {
  if (isOnline()) reconnect();
  else disconnect();
  syncQuietly();
}

/** Drafts outlast a session, so their owner may since have deleted the account elsewhere. */
async function checkDraftOwners() {
  for (const id of await draftOwnerIds()) {
    if (id !== useSessionStore.getState().user?.id) await forgetIfDeleted(id);
  }
}

function followChanges() {
  // A deletion rings all of its account's apps, and the one that asked has its reply coming.
  onSyncRing(() => useSessionStore.getState().isDeleting || syncQuietly());
  onForeground(refreshReader);
  onForeground(goLive);
  useNetworkStore.subscribe(goLive);
  useSessionStore.subscribe(({ token, user }, before) => {
    if (token !== before.token) goLive();
    else if (user !== before.user) syncQuietly();
  });
  useRidesStore.subscribe(
    (now, before) => now.writes > before.writes && syncQuietly(),
  );
}

/** Runs as the bundle loads, since the background task draws no screen. */
export async function startApp() {
  onAccountDeleted(forgetDraftsOf);
  const restored = Promise.all([
    restoreSession().then(restoreRides).then(keepRidesStored),
    restoreSignIn(),
    restorePreferences(),
    restoreRegion(),
    watchNetwork(),
  ]);
  runInBackground(() => restored.then(sync));
  listenForNotices();
  await restored;
  useStartupStore.setState({ ready: true });
  followChanges();
  goLive();
  checkDraftOwners().catch(() => {});
  // The screens that need the region say so when it is missing.
  loadRegion().catch(() => {});
}
