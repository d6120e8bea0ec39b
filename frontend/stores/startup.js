import { create } from "zustand";
import { disconnect, onSyncRing, reconnect } from "@/api/socket";
import { refreshReader } from "@/config/reader";
import { runInBackground } from "@/platform/backgroundTask";
import { onForeground } from "@/platform/foreground";
import { syncMyRides } from "./myRides";
import { isOnline, useNetworkStore, watchNetwork } from "./network";
import { listenForNotices, syncNotices } from "./notices";
import { restorePreferences } from "./preferences";
import { loadRegion, restoreRegion } from "./region";
import { useRidesStore } from "./rides";
import { restoreSession, useSessionStore } from "./session";
import { restoreSignIn } from "./signIn";
import { keepRidesStored, restoreRides } from "./storedRides";

/** `ready` once what the device remembers has been read. */
export const useStartupStore = create(() => ({ ready: false }));

const sync = () => Promise.all([syncNotices(), syncMyRides()]);

/** A failure blocks nothing, and the next ring tries again. */
const syncQuietly = () => sync().catch(() => {});

function goLive() {
  if (isOnline()) reconnect();
  else disconnect();
  syncQuietly();
}

function followChanges() {
  onSyncRing(syncQuietly);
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
  // The screens that need the region say so when it is missing.
  loadRegion().catch(() => {});
}
