import { useCallback } from "react";
import { loadRide, useRidesStore } from "@/stores/rides";
import { useRsvpStore, withRsvp } from "@/stores/rsvp";
import { selectRider, useSessionStore } from "@/stores/session";
import useLiveLoad from "./useLiveLoad";

/** One ride, by id or by its link's slug, kept up to date and showing the rider's unsaved RSVP. */
export default function useRide({ id, slug }) {
  const known = useRidesStore(({ byId }) =>
    id ? byId[id] : Object.values(byId).find((ride) => ride.shareSlug === slug),
  );
  const rider = useSessionStore(selectRider);
  const wanted = useRsvpStore((state) => state.wanted[known?.id]);
  const load = useCallback(() => loadRide({ id, slug }), [id, slug]);
  const status = useLiveLoad(load, { rideIds: known && [known.id] });
  return { ...status, ride: known && withRsvp(known, rider, wanted) };
}
