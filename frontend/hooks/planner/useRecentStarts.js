import { isInBounds, isSamePlace, toMillis } from "#rules";
import { useRegionStore } from "@/stores/region";
import { useRidesStore } from "@/stores/rides";
import { useSessionStore } from "@/stores/session";

const MOST = 5;

/** Where the rider's own rides in this region started, the latest posted first. */
export default function useRecentStarts() {
  const byId = useRidesStore((state) => state.byId);
  const riderId = useSessionStore((state) => state.user?.id);
  const region = useRegionStore((state) => state.region);

  const starts = [];
  const latestFirst = Object.values(byId)
    .filter((ride) => ride.organizerId === riderId)
    .sort((a, b) => toMillis(b.createdAt) - toMillis(a.createdAt));
  for (const { startPoint } of latestFirst) {
    if (starts.length === MOST) break;
    const isOffered = starts.some((other) => isSamePlace(other, startPoint));
    const isHere = !region || isInBounds(startPoint, region.bounds);
    if (isHere && !isOffered) starts.push(startPoint);
  }
  return starts;
}
