import { useEffect, useState } from "react";
import { MESSAGES } from "#rules";
import useNow from "@/hooks/useNow";
import { useNetworkStore } from "@/stores/network";
import {
  comingSundayMorning,
  editDraft,
  errorsOf,
  reloadEdit,
} from "@/stores/planner/drafts";
import { saveDraft } from "@/stores/planner/posting";

/**
 * Step 2's checks and its save. `errors` is null until the route and a kickoff
 * are there. `banner` is the props of one to show over the button, if any.
 * `earlier` is `{ride, mayChange}` when a Post with no answer turns out to have made a ride.
 */
export default function useRideForm({ draft, route, isReady }, onSaved) {
  const now = useNow();
  const online = useNetworkStore((state) => state.online);
  const [isSaving, setSaving] = useState(false);
  const [outcome, setOutcome] = useState(null);
  const [earlier, setEarlier] = useState(null);

  const zone = isReady && draft.kickoffLocal === null ? route.zone : null;
  useEffect(() => {
    if (zone)
      editDraft({ kickoffLocal: comingSundayMorning(zone, Date.now()) });
  }, [zone]);

  async function save(choice) {
    setSaving(true);
    setOutcome(null);
    setEarlier(null);
    try {
      onSaved(await saveDraft(choice));
    } catch (error) {
      if (error.code === "alreadyPosted") setEarlier(error);
      // A 401 has opened Sign-in, which says so itself.
      else if (error.status !== 401) fail(error);
      setSaving(false);
    }
  }

  const reload = () =>
    reloadEdit().then(
      (text) => setOutcome(text && { tone: "caution", text }),
      fail,
    );

  function fail({ code, message }) {
    const stale = code === "staleEdit" && {
      title: message,
      text: "What you changed here is kept.",
      actionLabel: "Reload",
      onAction: reload,
    };
    setOutcome({ tone: "danger", text: message, ...stale });
  }

  const errors = isReady && !zone ? errorsOf(draft, route, now) : null;
  const banner = online ? outcome : { tone: "danger", text: MESSAGES.offline };
  const isValid = errors !== null && !Object.values(errors).some(Boolean);
  return {
    errors,
    banner,
    isSaving,
    canSave: isValid && online,
    save,
    earlier,
    closeEarlier: () => setEarlier(null),
  };
}
