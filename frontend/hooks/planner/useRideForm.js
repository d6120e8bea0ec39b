import { useEffect, useState } from "react";
import { MESSAGES } from "#rules";
import useNow from "@/hooks/useNow";
import { useNetworkStore } from "@/stores/network";
import { comingSundayMorning, errorsOf } from "@/stores/planner/draft";
import { setFields, startOver } from "@/stores/planner/drafts";
import { saveDraft } from "@/stores/planner/posting";

/**
 * Step 2's checks and its save. `errors` is null until the route and a kickoff
 * are there. `problem` is `{text, onReload?}`, for the banner over the button.
 */
export default function useRideForm({ draft, route, isReady }, onSaved) {
  const now = useNow();
  const online = useNetworkStore((state) => state.online);
  const [isSaving, setSaving] = useState(false);
  const [failure, setFailure] = useState(null);

  const zone = isReady && draft.kickoffLocal === null ? route.zone : null;
  useEffect(() => {
    if (zone)
      setFields({ kickoffLocal: comingSundayMorning(zone, Date.now()) });
  }, [zone]);

  async function save() {
    setSaving(true);
    setFailure(null);
    try {
      onSaved(await saveDraft());
    } catch (error) {
      // A 401 has opened Sign-in, which says so itself.
      if (error.status !== 401) setFailure(error);
      setSaving(false);
    }
  }

  const reload = () => startOver().then(() => setFailure(null), setFailure);

  const errors = isReady && !zone ? errorsOf(draft, route, now) : null;
  const problem = !online
    ? { text: MESSAGES.offline }
    : failure && {
        text: failure.message,
        onReload: failure.code === "staleEdit" ? reload : undefined,
      };
  const isValid = errors !== null && !Object.values(errors).some(Boolean);
  return { errors, problem, isSaving, canSave: isValid && online, save };
}
