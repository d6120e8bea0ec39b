import { create } from "zustand";
import { fetchMyRides, fetchMyStats } from "@/api/account";
import { keepRides, readFresh } from "./rides";
import { currentRider, useSessionStore } from "./session";

const NOTHING = { lists: null, stats: null };

/** `lists` is `{posted, going}`, as ride ids. Both it and `stats` are null until loaded. */
export const useMyRidesStore = create(() => NOTHING);

useSessionStore.subscribe((session, before) => {
  if (session.token !== before.token) useMyRidesStore.setState(NOTHING);
});

/** Reads something of the rider's, and drops the answer if they signed out meanwhile. */
async function loadForRider(read, keep) {
  const rider = currentRider();
  if (!rider) return;
  const answer = await readFresh(read);
  if (rider.id === currentRider()?.id) keep(answer);
}

const idsOf = (rides) => rides.map(({ id }) => id);

export const loadMyRides = () =>
  loadForRider(fetchMyRides, ({ posted, going }) => {
    keepRides([...posted, ...going]);
    useMyRidesStore.setState({
      lists: { posted: idsOf(posted), going: idsOf(going) },
    });
  });

export const loadMyStats = () =>
  loadForRider(fetchMyStats, (stats) => useMyRidesStore.setState({ stats }));
