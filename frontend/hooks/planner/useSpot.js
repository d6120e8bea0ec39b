import { useState } from "react";
import { optionsOf } from "#rules";
import { findPlaceName } from "@/stores/planner/suggestions";
import useAnswer from "./useAnswer";

/**
 * The spot of the map that the rider has tapped, until the plan changes: a place,
 * a spot that `isOnLine` (and `hasHandle`, where the line itself can't be dragged),
 * or one with `avoided`, its index among the roads to avoid. Its name and address
 * are looked up, unless the map gave them.
 */
export default function useSpot({ draft }) {
  const [tapped, setTapped] = useState(null);
  // A pin's name or the route's line may come in meanwhile, and is no change.
  const version = JSON.stringify([
    draft.plan.points.map((at) => [at?.lat, at?.lng]),
    optionsOf(draft.plan),
  ]);
  if (tapped && tapped.version !== version) setTapped(null);

  const spot = tapped?.version === version ? tapped.spot : null;
  const isOpen = spot !== null && spot.avoided === undefined;
  const position = spot && { lat: spot.lat, lng: spot.lng };
  const found = useAnswer(findPlaceName, position, { isOpen });
  const { name, address, phone, website } =
    (found.isCurrent && found.value) || {};

  return [
    spot && {
      name,
      address,
      ...(name?.startsWith(spot.name ?? "") && { phone, website }),
      ...spot,
    },
    (next) => setTapped(next && { spot: next, version }),
  ];
}
