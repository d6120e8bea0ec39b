import { useState } from "react";
import { legAt } from "@/stores/planner/points";

/**
 * The open panel.
 *
 * @typedef {object} Tool
 * @property {string} name
 * @property {number} [id] The point of a "point" panel, or the end of a "leg".
 * @property {boolean} [isRenaming]
 * @property {boolean} [asLoop] Suggestions come back to the start, by way of any destination.
 * @property {string} [from] The panel that Done goes back to.
 * @property {*} [shown] The row of its list that is marked on the map.
 */

function subjectOf({ name, id }, { draft, points, drawing, rows }) {
  if (name === "clock" || name === "day") return draft.showsClock && {};
  const index = points.findIndex((point) => point?.id === id);
  if (name === "point") {
    // A loop's finish has no marker but its start's.
    const row = rows.find((each) => each.index === index);
    const marker =
      row?.marker ?? drawing.markers.find((each) => each.index === index);
    return marker && { marker };
  }
  if (name !== "leg") return {};
  const at = rows.findIndex((row) => row.index === index);
  return (
    at > 0 && { leg: legAt(points, index), ends: rows.slice(at - 1, at + 1) }
  );
}

/** The `Tool`, with its `marker` or its `leg` and `ends`. It closes with them, whatever removed them. */
export default function useTool(plan) {
  const [chosen, setTool] = useState(null);
  const subject = chosen && subjectOf(chosen, plan);
  if (chosen && !subject) setTool(null);
  return [subject ? { ...chosen, ...subject } : null, setTool];
}
