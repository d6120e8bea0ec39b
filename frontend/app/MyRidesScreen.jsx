import { useState } from "react";
import RideCard from "@/components/ride/RideCard";
import RideList from "@/components/ride/RideList";
import EmptyState from "@/components/shared/EmptyState";
import LoadState from "@/components/shared/LoadState";
import SavedBanner from "@/components/shared/SavedBanner";
import Screen from "@/components/shared/Screen";
import Segments from "@/components/shared/Segments";
import SignInInvitation from "@/components/signIn/SignInInvitation";
import useOpenPlanner from "@/hooks/planner/useOpenPlanner";
import useLiveLoad from "@/hooks/useLiveLoad";
import useNow from "@/hooks/useNow";
import { loadMyRides, myRidesOf, useMyRidesStore } from "@/stores/myRides";
import { ifOnline, useNetworkStore } from "@/stores/network";
import { useRidesStore } from "@/stores/rides";
import { promptSignIn, selectRider, useSessionStore } from "@/stores/session";

const HEADING = { title: "My rides", subtitle: "Posted by you, or joined" };
const LISTS = [
  { value: "posted", label: "Your rides" },
  { value: "going", label: "Going to" },
];

export default function MyRidesScreen({ navigation }) {
  const [shown, setShown] = useState("posted");
  const rider = useSessionStore(selectRider);
  const online = useNetworkStore((state) => state.online);
  const isLoaded = useMyRidesStore((state) => state.isLoaded);
  const byId = useRidesStore((state) => state.byId);
  const now = useNow();
  const { underWay, [shown]: rides } = myRidesOf(byId, rider, now);
  const status = useLiveLoad(loadMyRides, {
    rideIds: [...underWay, ...rides].map(({ id }) => id),
    trigger: rider?.id,
  });
  const { planNew } = useOpenPlanner();
  const post = () => ifOnline(planNew);
  const open = ({ id }) => navigation.navigate("RideDetail", { id });

  if (!rider) {
    return (
      <SignInInvitation
        heading={HEADING}
        icon="calendar-outline"
        title="Keep your rides in one place"
        text="Sign in to see the rides you've posted and the ones you're going to."
        onSignIn={promptSignIn}
      />
    );
  }

  const emptyStates = {
    posted: {
      icon: "map-outline",
      title: "You haven't posted a ride yet",
      text: "Plan a route on the map, pick a time, and share one link with the group.",
      actionLabel: "Plan a ride",
      onAction: post,
    },
    going: {
      icon: "people-outline",
      title:
        underWay.length > 0
          ? "No other rides to come"
          : "You're not going to any rides yet",
      text: "Find one near you and join with a tap.",
      actionLabel: "Discover rides",
      onAction: () => navigation.navigate("Discover"),
    },
  };

  return (
    <Screen {...HEADING} scroll={false}>
      <RideList
        rides={rides}
        now={now}
        header={
          <>
            {underWay.map((ride) => (
              <RideCard
                key={ride.id}
                ride={ride}
                now={now}
                onPress={() => open(ride)}
              />
            ))}
            <Segments
              label="Which rides"
              options={LISTS}
              value={shown}
              onChange={setShown}
            />
            {(isLoaded || rides.length > 0) && (
              <SavedBanner
                online={online}
                error={status.error}
                onRetry={status.refresh}
              />
            )}
          </>
        }
        empty={
          isLoaded ? (
            <EmptyState {...emptyStates[shown]} />
          ) : (
            <LoadState {...status} />
          )
        }
        refreshing={status.refreshing}
        onRefresh={status.refresh}
        onOpen={open}
        onPost={post}
      />
    </Screen>
  );
}
