import { selectionAsync } from "expo-haptics";
import { useEffect, useState } from "react";
import { Text } from "react-native";
import { MESSAGES, isUpcoming } from "#rules";
import Attendees from "@/components/detail/Attendees";
import CancelSheet from "@/components/detail/CancelSheet";
import LinkCard from "@/components/detail/LinkCard";
import RideActions from "@/components/detail/RideActions";
import RideBanners from "@/components/detail/RideBanners";
import RideHeading from "@/components/detail/RideHeading";
import RouteOverview from "@/components/detail/RouteOverview";
import RouteFigures from "@/components/ride/RouteFigures";
import RouteWarnings from "@/components/ride/RouteWarnings";
import Timetable from "@/components/ride/Timetable";
import Banner from "@/components/shared/Banner";
import Button from "@/components/shared/Button";
import Card from "@/components/shared/Card";
import EmptyState from "@/components/shared/EmptyState";
import IconButton from "@/components/shared/IconButton";
import LoadState from "@/components/shared/LoadState";
import SavedBanner from "@/components/shared/SavedBanner";
import Screen from "@/components/shared/Screen";
import { type } from "@/constants/theme";
import useOpenPlanner from "@/hooks/planner/useOpenPlanner";
import useNow from "@/hooks/useNow";
import useRide from "@/hooks/useRide";
import { ifOnline, useNetworkStore } from "@/stores/network";
import { offerNotifications } from "@/stores/notices";
import { useRegionStore } from "@/stores/region";
import { cancelRide, isWholeRide } from "@/stores/rides";
import { isGoing, setRsvp } from "@/stores/rsvp";
import { selectRider, useSessionStore } from "@/stores/session";
import { copyLink, sendGpx, shareRide } from "@/stores/sharing";

const TITLE = "Ride";

export default function RideDetailScreen({ navigation, route }) {
  const { ride, ...status } = useRide(route.params);
  const missing = [400, 404].includes(status.error?.status);
  if (ride && !missing) {
    return (
      <LoadedRide
        ride={ride}
        status={status}
        offerUpdate={route.params.offerUpdate}
        navigation={navigation}
      />
    );
  }
  return (
    <Screen title={TITLE} onBack={navigation.goBack}>
      {missing ? (
        <EmptyState
          icon="help-outline"
          title={MESSAGES.rideNotFound}
          text="The link may be cut short, or the ride was taken down."
          actionLabel="Discover rides"
          onAction={() => navigation.popTo("Tabs", { screen: "Discover" })}
        />
      ) : (
        <LoadState {...status} />
      )}
    </Screen>
  );
}

function LoadedRide({ ride, status, offerUpdate, navigation }) {
  const [canceling, setCanceling] = useState(false);
  const rider = useSessionStore(selectRider);
  const region = useRegionStore((state) => state.region);
  const online = useNetworkStore((state) => state.online);
  const planner = useOpenPlanner();
  const now = useNow();
  const whole = isWholeRide(ride);
  const going = isGoing(ride, rider);
  const organizing = ride.organizerId === rider?.id;
  const expectsNews = (going || organizing) && isUpcoming(ride, now);

  useEffect(() => {
    if (expectsNews) offerNotifications();
  }, [expectsNews]);

  useEffect(
    () => navigation.setOptions({ title: ride.title }),
    [navigation, ride.title],
  );

  function rsvp(wanted) {
    selectionAsync().catch(() => {});
    setRsvp(ride.id, wanted);
  }

  async function cancel(reason) {
    await cancelRide(ride.id, reason);
    setCanceling(false);
    navigation.setParams({ offerUpdate: true });
  }

  const shareUpdate = () => shareRide(ride, { update: true });

  // The planner needs the shaping points, which a list's card lacks.
  const plan = (open) =>
    ifOnline(() => (whole ? open(ride) : status.refresh()));

  const actions = (
    <RideActions
      ride={ride}
      riderId={rider?.id}
      going={going}
      now={now}
      onRsvp={rsvp}
      onEdit={() => plan(planner.edit)}
      onCancel={() => ifOnline(() => setCanceling(true))}
      onShare={() => shareRide(ride)}
    />
  );

  return (
    <Screen
      title={TITLE}
      action={
        !organizing && (
          <IconButton
            icon="share-outline"
            label="Share"
            onPress={() => shareRide(ride)}
          />
        )
      }
      footer={actions}
      onBack={navigation.goBack}
    >
      <SavedBanner
        online={online}
        error={status.error}
        onRetry={status.refresh}
      />
      {organizing && offerUpdate ? (
        <Banner
          icon="chatbubbles-outline"
          text="Let the club's chat know"
          actionLabel="Share update"
          onAction={shareUpdate}
        />
      ) : null}
      <RideBanners ride={ride} now={now} />
      <RideHeading ride={ride} now={now} />
      {(whole || (online && !status.error)) && (
        <RouteOverview ride={ride} region={region} />
      )}
      <Card>
        <RouteFigures ride={ride} />
      </Card>
      <RouteWarnings ride={ride} />
      {ride.notes ? (
        <Card title="Notes">
          <Text selectable style={type.body}>
            {ride.notes}
          </Text>
        </Card>
      ) : null}
      <Card title="Timetable">
        <Timetable ride={ride} />
      </Card>
      <Attendees ride={ride} riderId={rider?.id} />
      <LinkCard
        ride={ride}
        onShareUpdate={shareUpdate}
        onCopy={() => copyLink(ride)}
        onSendGpx={() => sendGpx(ride)}
      />
      <Button
        label="Ride this again"
        icon="repeat-outline"
        variant="secondary"
        onPress={() => plan(planner.rideAgain)}
      />
      <CancelSheet
        visible={canceling && Boolean(rider)}
        onCancelRide={cancel}
        onClose={() => setCanceling(false)}
      />
    </Screen>
  );
}
