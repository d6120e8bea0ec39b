import { useEffect, useState } from "react";
import { confirm } from "@/platform/confirm";
import { whenStale } from "@/stores/live";
import { selectDraft, useDraftStore } from "@/stores/planner/drafts";
import { hasEnds } from "@/stores/planner/points";
import {
  copyRoute,
  exportRoute,
  isSaved,
  loadSavedRoutes,
  openSavedRoute,
  removeRoute,
  renameRoute,
  saveAsNew,
  saveChanges,
  saveOverOther,
  suggestedNameOf,
  useSavedRoutesStore,
} from "@/stores/planner/savedRoutes";
import { showFailure } from "@/stores/toast";

async function askToRemove(route) {
  const sure = await confirm({
    title: `Remove “${route.name}”?`,
    message: "Rides that you posted with it stay as they are.",
    confirmLabel: "Remove",
  });
  if (sure) await removeRoute(route);
}

/** The props of `SavedRoutesPanel`. `onOpened` hears when a route has become the plan. */
export default function useSavedRoutes({ onOpened }) {
  const routes = useSavedRoutesStore((state) => state.routes);
  const draft = useDraftStore(selectDraft);
  const [error, setError] = useState(null);
  const [busy, setBusy] = useState(false);

  const load = () => loadSavedRoutes().then(() => setError(null), setError);
  useEffect(() => {
    load();
    return whenStale([], load);
  }, []);

  /** One at a time, so that a double tap does a thing once. */
  const act = (action) => async (route) => {
    if (busy) return;
    setBusy(true);
    try {
      await action(route);
    } catch (failure) {
      showFailure(failure);
      if (failure.status === 404) load();
    }
    setBusy(false);
  };

  async function open(route) {
    if (await openSavedRoute(route)) onOpened();
  }

  return {
    routes,
    error,
    busy,
    current: hasEnds(draft.plan.points) && {
      savedName: draft.savedRoute?.name,
      isSaved: isSaved(draft),
      isStale: draft.savedRoute?.isStale,
      suggestedName: suggestedNameOf(draft),
    },
    onRetry: load,
    onSaveAsNew: (name) => saveAsNew(name),
    onSaveChanges: act(saveChanges),
    onSaveOverOther: act(saveOverOther),
    onOpen: act(open),
    onRename: renameRoute,
    onCopy: act(copyRoute),
    onExport: act(exportRoute),
    onRemove: act(askToRemove),
  };
}
