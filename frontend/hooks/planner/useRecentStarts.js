import { useEffect } from "react";
import { isInBounds, isSamePlace, toMillis } from "#rules";
import useRides from "@/hooks/useRides";
import { loadMyRides, useMyRidesStore } from "@/stores/myRides";
import { useRegionStore } from "@/stores/region";

const MOST = 5;

/** Where the rider's own rides in this region started, the latest posted first. */
export default function useRecentStarts() {
  const ids = useMyRidesStore((state) => state.lists?.posted);
  const region = useRegionStore((state) => state.region);
  // Without them, From is an ordinary search.
  useEffect(() => void loadMyRides().catch(() => {}), []);

  const starts = [];
  const latestFirst = useRides(ids).sort(
    (a, b) => toMillis(b.createdAt) - toMillis(a.createdAt),
  );
  for (const { startPoint } of latestFirst) {
    if (starts.length === MOST) break;
    const isOffered = starts.some((other) => isSamePlace(other, startPoint));
    const isHere = !region || isInBounds(startPoint, region.bounds);
    if (isHere && !isOffered) starts.push(startPoint);
  }
  return starts;
}
