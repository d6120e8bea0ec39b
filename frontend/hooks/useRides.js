import { useRidesStore } from "@/stores/rides";

/** The latest that is known of each of these rides. */
export default function useRides(ids = []) {
  const byId = useRidesStore((state) => state.byId);
  return ids.map((id) => byId[id]);
}
