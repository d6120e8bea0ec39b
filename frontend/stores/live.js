import { watchRides } from "@/api/socket";
import { onForeground } from "@/platform/foreground";
import { useNetworkStore } from "./network";
import { useRidesStore } from "./rides";

const MAX_WATCHED = 20;

/** Calls `onStale` whenever what is known of these rides may be out of date. Returns a stop function. */
export function whenStale(rideIds, onStale) {
  const stops = [
    watchRides(rideIds.slice(0, MAX_WATCHED), onStale),
    onForeground(onStale),
    useNetworkStore.subscribe(({ online }) => online && onStale()),
    useRidesStore.subscribe(
      (now, before) => now.writes > before.writes && onStale(),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}
