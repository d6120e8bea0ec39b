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
 */
export default function useRideForm({ draft, route, isReady }, onSaved) {
  const now = useNow();
  const online = useNetworkStore((state) => state.online);
  const [isSaving, setSaving] = useState(false);
  const [outcome, setOutcome] = useState(null);

  const zone = isReady && draft.kickoffLocal === null ? route.zone : null;
  useEffect(() => {
    if (zone)
      editDraft({ kickoffLocal: comingSundayMorning(zone, Date.now()) });
  }, [zone]);

  async function save() {
    setSaving(true);
    setOutcome(null);
    try {
      onSaved(await saveDraft());
    } catch (error) {
      // A 401 has opened Sign-in, which says so itself.
      if (error.status !== 401) fail(error);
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
  return { errors, banner, isSaving, canSave: isValid && online, save };
}
