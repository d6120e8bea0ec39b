import { create } from "zustand";
import { isUpcoming } from "#rules";
import { fetchMyRides, fetchMyStats } from "@/api/account";
import coalesce from "@/utils/coalesce";
import byKickoff from "@/utils/byKickoff";
import {
  changeRides,
  isWholeRide,
  keepRides,
  readFresh,
  refreshRides,
  useRidesStore,
} from "./rides";
import { currentRider, onRiderChange } from "./session";

const NOTHING = { isLoaded: false, stats: null };
const KEPT_WHOLE = 5;

/** `isLoaded` once the server has listed this rider's rides, in this launch or an earlier one. */
export const useMyRidesStore = create(() => NOTHING);

onRiderChange(() => useMyRidesStore.setState(NOTHING));

/** `posted`, upcoming first and then the latest past; `going`; and the `upcoming` of both. */
export function myRidesOf(byId, rider, now) {
  const isPosted = (ride) => ride.organizerId === rider?.id;
  const mine = Object.values(byId)
    .filter((ride) => ride.isGoing || isPosted(ride))
    .sort(byKickoff);
  const upcoming = mine.filter((ride) => isUpcoming(ride, now));
  const past = mine.filter((ride) => !isUpcoming(ride, now)).reverse();
  return {
    posted: [...upcoming, ...past].filter(isPosted),
    going: upcoming.filter((ride) => ride.isGoing),
    upcoming,
  };
}

export const currentMyRides = () =>
  myRidesOf(useRidesStore.getState().byId, currentRider(), Date.now());

/** Reads something of the rider's, and drops the answer if they signed out meanwhile. */
async function loadForRider(read, keep) {
  const rider = currentRider();
  if (!rider) return;
  const answer = await readFresh(read);
  if (rider.id === currentRider()?.id) keep(answer);
}

const idsOf = ({ posted = [], going }) =>
  new Set([...posted, ...going].map(({ id }) => id));

/** A ride that has left the lists was canceled, taken down or left, and only the ride says which. */
async function readLists() {
  const lists = await fetchMyRides();
  const listed = idsOf(lists);
  await refreshRides(
    [...idsOf(currentMyRides())].filter((id) => !listed.has(id)),
  );
  return lists;
}

function keepLists({ posted, going }) {
  const goingIds = idsOf({ going });
  keepRides([...posted, ...going]);
  changeRides((ride) =>
    isUpcoming(ride, Date.now())
      ? { ...ride, isGoing: goingIds.has(ride.id) }
      : ride,
  );
  useMyRidesStore.setState({ isLoaded: true });
}

export const loadMyRides = () => loadForRider(readLists, keepLists);

/** Keeps the lists current, and the next few rides whole, for when there is no signal. */
export const syncMyRides = coalesce(async () => {
  await loadMyRides();
  const next = currentMyRides().upcoming.slice(0, KEPT_WHOLE);
  await refreshRides(
    next.filter((ride) => !isWholeRide(ride)).map(({ id }) => id),
  );
});

export const loadMyStats = () =>
  loadForRider(fetchMyStats, (stats) => useMyRidesStore.setState({ stats }));
