import {
  MESSAGES,
  RADII_KM,
  formatDistance,
  formatRadius,
  metersBetween,
} from "#rules";
import OriginBanner from "@/components/discover/OriginBanner";
import TownSearch from "@/components/discover/TownSearch";
import RideList from "@/components/ride/RideList";
import Button from "@/components/shared/Button";
import EmptyState from "@/components/shared/EmptyState";
import IconButton from "@/components/shared/IconButton";
import LoadState from "@/components/shared/LoadState";
import SavedBanner from "@/components/shared/SavedBanner";
import Screen from "@/components/shared/Screen";
import Segments from "@/components/shared/Segments";
import { READER } from "@/config/reader";
import useOpenPlanner from "@/hooks/planner/useOpenPlanner";
import useLiveLoad from "@/hooks/useLiveLoad";
import useNow from "@/hooks/useNow";
import {
  choosePlace,
  chooseRadius,
  loadDiscover,
  loadMoreRides,
  locate,
  nearbyRidesOf,
  useDiscoverStore,
} from "@/stores/discover";
import { ifOnline, useNetworkStore } from "@/stores/network";
import { isByOneOf, usePreferencesStore } from "@/stores/preferences";
import { useRegionStore } from "@/stores/region";
import { useRidesStore } from "@/stores/rides";
import { showFailure } from "@/stores/toast";

const WIDEST_KM = Math.max(...RADII_KM);

const radiusText = (km) => formatRadius(km, READER);

function subtitleOf(origin) {
  if (!origin) return "Upcoming group rides";
  return `Upcoming rides ${origin.kind === "region" ? "in" : "near"} ${origin.name}`;
}

function awayText(origin, ride) {
  if (origin.kind === "region") return null;
  const meters = metersBetween(origin, ride.startPoint);
  // The reader's position is rounded to about a kilometre.
  if (meters < 1000) return origin.kind === "device" ? "close by" : null;
  return `${formatDistance(meters, READER)} ${origin.kind === "device" ? "away" : `from ${origin.name}`}`;
}

function emptyText(origin, radiusKm, hasHidden) {
  const centre = origin.kind === "region" ? "the region's centre" : origin.name;
  const besides = hasHidden ? ", leaving aside organizers that you hid" : "";
  return `Nothing is planned within ${radiusText(radiusKm)} of ${centre}${besides}. Start one, and share its link with your club.`;
}

async function askForLocation() {
  if (await locate()) return;
  showFailure({
    message:
      "Couldn't get your location. Allow it in Settings, or enter a town",
  });
}

const loadMore = () => loadMoreRides().catch(showFailure);

export default function DiscoverScreen({ navigation }) {
  const { place, device, radiusKm, results } = useDiscoverStore();
  const region = useRegionStore((state) => state.region);
  const online = useNetworkStore((state) => state.online);
  const { planNew } = useOpenPlanner();
  const now = useNow();
  const byId = useRidesStore((state) => state.byId);
  const hidden = usePreferencesStore((state) => state.hiddenOrganizers);
  const found = nearbyRidesOf(byId, results, now, radiusKm);
  const rides = found.filter((ride) => !isByOneOf(hidden, ride));
  // Until a wider search is answered, only the last one's circle is known.
  const knownKm = Math.min(radiusKm, results?.radiusKm ?? radiusKm);
  const status = useLiveLoad(loadDiscover, {
    rideIds: results?.ids,
    trigger: JSON.stringify([place ?? device, radiusKm, hidden]),
  });
  const post = () => ifOnline(planNew);

  const header = (
    <>
      <TownSearch
        place={place}
        near={results?.origin}
        onChoose={choosePlace}
        onLocate={askForLocation}
      />
      <Segments
        label="Search radius"
        options={RADII_KM.map((value) => ({ value, label: radiusText(value) }))}
        value={radiusKm}
        onChange={chooseRadius}
      />
      {results && (
        <SavedBanner
          online={online}
          error={status.error}
          note={
            knownKm < radiusKm
              ? `Only rides within ${radiusText(knownKm)} were saved`
              : null
          }
          onRetry={status.refresh}
        />
      )}
      {results && region && <OriginBanner results={results} region={region} />}
    </>
  );

  const empty = results ? (
    <EmptyState
      icon="compass-outline"
      title={MESSAGES.noRidesNearby}
      text={emptyText(results.origin, knownKm, hidden.length > 0)}
      actionLabel="Post a ride"
      onAction={post}
    >
      {radiusKm < WIDEST_KM && (
        <Button
          label={`Look within ${radiusText(WIDEST_KM)}`}
          variant="quiet"
          onPress={() => chooseRadius(WIDEST_KM)}
        />
      )}
    </EmptyState>
  ) : (
    <LoadState {...status} />
  );

  return (
    <Screen
      title="Discover"
      subtitle={subtitleOf(results?.origin)}
      action={
        <IconButton
          icon="refresh-outline"
          label="Refresh"
          onPress={status.refresh}
        />
      }
      scroll={false}
    >
      <RideList
        rides={rides}
        now={now}
        header={header}
        empty={empty}
        footer={
          results?.next ? (
            <Button
              label="Show more rides"
              variant="quiet"
              onPress={loadMore}
            />
          ) : null
        }
        refreshing={status.refreshing}
        awayText={(ride) => awayText(results.origin, ride)}
        onRefresh={status.refresh}
        onEndReached={online ? loadMore : undefined}
        onOpen={({ id }) => navigation.navigate("RideDetail", { id })}
        onPost={post}
      />
    </Screen>
  );
}
