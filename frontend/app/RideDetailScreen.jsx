import { useEffect } from "react";
import { MESSAGES, isErasedRide } from "#rules";
import Attendees from "@/components/detail/Attendees";
import RideBanners from "@/components/detail/RideBanners";
import RideHeading from "@/components/detail/RideHeading";
import RouteFigures from "@/components/ride/RouteFigures";
import Card from "@/components/shared/Card";
import EmptyState from "@/components/shared/EmptyState";
import LoadState from "@/components/shared/LoadState";
import Screen from "@/components/shared/Screen";
import useNow from "@/hooks/useNow";
import useRide from "@/hooks/useRide";
import { selectRider, useSessionStore } from "@/stores/session";
import RideDetail from "./RideDetail";

export default function RideDetailScreen({ navigation, route }) {
  const { ride, going, ...status } = useRide(route.params);
  const rider = useSessionStore(selectRider);
  const now = useNow();
  const frame = { title: "Ride", onBack: navigation.goBack };
  const title = ride?.title;

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if ([400, 404].includes(status.error?.status)) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon="help-outline"
          title={MESSAGES.rideNotFound}
          text="The link may be cut short, or the ride was taken down."
          actionLabel="Discover rides"
          onAction={() => navigation.popTo("Tabs", { screen: "Discover" })}
        />
      </Screen>
    );
  }
  if (!ride) {
    return (
      <Screen {...frame}>
        <LoadState {...status} />
      </Screen>
    );
  }
  if (isErasedRide(ride)) {
    return (
      <Screen {...frame}>
        <RideBanners ride={ride} now={now} />
        <RideHeading ride={ride} now={now} />
        <Card>
          <RouteFigures ride={ride} />
        </Card>
        {ride.goingCount > 0 && <Attendees ride={ride} riderId={rider?.id} />}
      </Screen>
    );
  }
  return (
    <RideDetail
      {...{ frame, ride, rider, going, now, status }}
      offerUpdate={route.params.offerUpdate}
      isReporting={Boolean(route.params.report)}
      onReporting={(report) => navigation.setParams({ report })}
      onTold={() => navigation.setParams({ offerUpdate: true })}
    />
  );
}
