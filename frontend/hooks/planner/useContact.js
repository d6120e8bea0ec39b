import { isSamePlace } from "#rules";
import { searchPlaces } from "@/stores/planner/suggestions";
import useAnswer from "./useAnswer";

async function find({ name, ...position }, signal) {
  const results = await searchPlaces(name, position, signal);
  return results.find(
    (place) => name.startsWith(place.name) && isSamePlace(place, position),
  );
}

/** The map's place at a plan's point, for its phone and website, which a plan doesn't keep. */
export default function useContact({ name, lat, lng } = {}) {
  const { value, isCurrent } = useAnswer(
    find,
    { name, lat, lng },
    { isOpen: Boolean(name), delayMs: 300 },
  );
  return isCurrent ? value : null;
}
