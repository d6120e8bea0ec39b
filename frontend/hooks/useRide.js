import { useCallback } from "react";
import { useMyRidesStore } from "@/stores/myRides";
import { findRide, loadRide, useRidesStore } from "@/stores/rides";
import { useRsvpStore, withRsvp } from "@/stores/rsvp";
import { selectRider, useSessionStore } from "@/stores/session";
import useLiveLoad from "./useLiveLoad";

/**
 * One ride, by id or by its link's slug, kept up to date and showing the rider's
 * unsaved RSVP. `going` is undefined while the app can't tell.
 */
export default function useRide({ id, slug }) {
  const known = useRidesStore(({ byId }) => findRide(byId, { id, slug }));
  const rider = useSessionStore(selectRider);
  const hasMyRides = useMyRidesStore((state) => state.isLoaded);
  const wanted = useRsvpStore((state) => state.wanted[known?.id]);
  const load = useCallback(() => loadRide({ id, slug }), [id, slug]);
  const status = useLiveLoad(load, { rideIds: known && [known.id] });
  const ride = known && withRsvp(known, rider, wanted);
  const wouldKnow = !rider || hasMyRides || ride?.goingCount === 0;
  return {
    ...status,
    ride,
    going: ride?.isGoing ?? (wouldKnow ? false : undefined),
  };
}
