import { useEffect, useEffectEvent, useState } from "react";
import usePlaceSearch from "@/hooks/usePlaceSearch";

/**
 * The From/To box's search. `search` is null, or `{field, query, suggestions,
 * submit}`. Submitting picks the best match, once it is in for what was typed.
 */
export default function usePointSearch(near, onPick) {
  const [asked, setAsked] = useState(null);
  const suggestions = usePlaceSearch(asked?.query ?? "", near);
  const submitted =
    asked?.isSubmitted && !suggestions.loading && suggestions.results?.[0];

  const pickSubmitted = useEffectEvent(onPick);
  useEffect(() => {
    if (submitted) pickSubmitted(submitted);
  }, [submitted]);

  const submit = () => setAsked({ ...asked, isSubmitted: true });
  return {
    search: asked && { ...asked, suggestions, submit },
    openSearch: (field, query = "") => setAsked({ field, query }),
    closeSearch: () => setAsked(null),
  };
}
