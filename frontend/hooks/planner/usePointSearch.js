import { useState } from "react";
import usePlaceSearch from "@/hooks/usePlaceSearch";

const ROAD_KINDS = ["pass", "road", "street"];

/** The From/To box's search. `search` is null, or `{field, query, suggestions}`. */
export default function usePointSearch(near, onPick) {
  const [asked, setAsked] = useState(null);
  const suggestions = usePlaceSearch(
    asked?.query ?? "",
    near,
    onPick,
    asked?.field === "road" ? ROAD_KINDS : [],
  );
  return {
    search: asked && { ...asked, suggestions },
    openSearch: (field, query = "") => setAsked({ field, query }),
    closeSearch: () => setAsked(null),
  };
}
