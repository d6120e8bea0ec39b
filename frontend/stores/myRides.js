import { create } from "zustand";
import { isLive, isUpcoming } from "#rules";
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
  withTrueNames,
} from "./rides";
import { currentRider, onRiderChange } from "./session";

const NOTHING = { isLoaded: false, stats: null };
const KEPT_WHOLE = 5;

/** `isLoaded` once the server has listed this rider's rides, in this launch or an earlier one. */
export const useMyRidesStore = create(() => NOTHING);

onRiderChange(() => useMyRidesStore.setState(NOTHING));

/**
 * `posted`, those still to end first and then the latest past; `going`; the
 * joined rides that are `underWay`; and all that are `live`, posted or joined.
 */
export function myRidesOf(byId, rider, now) {
  const isPosted = (ride) => ride.organizerId === rider?.id;
  const mine = Object.values(byId)
    .filter((ride) => ride.isGoing || isPosted(ride))
    .sort(byKickoff);
  const live = mine.filter((ride) => isLive(ride, now));
  const past = mine.filter((ride) => !isLive(ride, now)).reverse();
  const joined = live.filter((ride) => ride.isGoing);
  return {
    posted: [...live, ...past].filter(isPosted),
    going: joined.filter((ride) => isUpcoming(ride, now)),
    underWay: joined.filter((ride) => !isUpcoming(ride, now)),
    live,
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

const idsOf = ({ posted = [], going, underWay = [] }) =>
  new Set([...posted, ...going, ...underWay].map(({ id }) => id));

/** A ride that has left the lists was canceled, taken down or left, and only the ride says which. */
async function readLists() {
  const lists = await fetchMyRides();
  const listed = idsOf(lists);
  await refreshRides(
    [...idsOf(currentMyRides())].filter((id) => !listed.has(id)),
  );
  return lists;
}

function keepLists({ posted, going, underWay = [] }) {
  const joinedIds = idsOf({ going, underWay });
  keepRides([...posted, ...going, ...underWay]);
  changeRides((ride) =>
    isLive(ride, Date.now())
      ? withTrueNames({ ...ride, isGoing: joinedIds.has(ride.id) })
      : ride,
  );
  useMyRidesStore.setState({ isLoaded: true });
}

export const loadMyRides = () => loadForRider(readLists, keepLists);

/** Keeps the lists current, and the next few rides whole, for when there is no signal. */
export const syncMyRides = coalesce(async () => {
  await loadMyRides();
  const next = currentMyRides().live.slice(0, KEPT_WHOLE);
  await refreshRides(
    next
      .filter((ride) => !isWholeRide(ride) || !ride.attendees)
      .map(({ id }) => id),
  );
});

export const loadMyStats = () =>
  loadForRider(fetchMyStats, (stats) => useMyRidesStore.setState({ stats }));
