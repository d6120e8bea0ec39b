import { useState } from "react";
import { StyleSheet, Text } from "react-native";
import { formatDayClock, rideClockOf } from "#rules";
import Segments from "@/components/shared/Segments";
import { READER } from "@/config/reader";
import { space, type } from "@/constants/theme";
import Awaited from "../parts/Awaited";
import Hint from "../parts/Hint";
import Panel from "../parts/Panel";
import PlaceRow from "./PlaceRow";

const KINDS = [
  { value: "fuel", label: "Fuel", none: "no fuel" },
  { value: "cafe", label: "Cafés", none: "no café" },
  { value: "food", label: "Food", none: "no restaurant" },
  { value: "pub", label: "Pubs", none: "no pub" },
  { value: "viewpoint", label: "Views", none: "no viewpoint" },
];

/** Places along the line, in riding order. `along` is what `useAlong` returns. */
export default function AlongPanel({
  along,
  selectedId,
  isRouted,
  subtitle,
  onSelect,
  onAdd,
  onClose,
}) {
  const { kind, places, day } = along;
  // A place tapped on the map leads the list, since its row may be far down.
  const [chosenHere, setChosenHere] = useState(null);
  const leader = places?.find(
    ({ id }) => id === selectedId && id !== chosenHere,
  );
  const listed = leader
    ? [leader, ...places.filter((place) => place !== leader)]
    : places;

  function select(place) {
    setChosenHere(place.id);
    onSelect(place);
  }

  return (
    <Panel
      title="Along the way"
      subtitle={subtitle}
      scrollKey={`${kind} ${leader?.id}`}
      pinned={
        <Segments
          label="Kind"
          options={KINDS}
          value={kind}
          onChange={along.setKind}
        />
      }
      onClose={onClose}
    >
      <Awaited
        error={along.error}
        isLoading={!places && isRouted}
        onRetry={along.retry}
      />
      {places?.length === 0 && (
        <Text style={styles.none}>
          The map shows {KINDS.find(({ value }) => value === kind).none} near
          this route.
        </Text>
      )}
      {places?.length > 0 && (
        <Hint>
          Times are for a kickoff on{" "}
          {formatDayClock(day.kickoffAt, day.zone, READER)}
        </Hint>
      )}
      {listed?.map((place) => (
        <PlaceRow
          key={place.id}
          place={place}
          arrival={place.arriveAt && rideClockOf(day, READER)(place.arriveAt)}
          isSelected={place.id === selectedId}
          canAdd={along.isCurrent}
          onSelect={select}
          onAdd={onAdd}
        />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  none: { ...type.detail, paddingVertical: space.lg, textAlign: "center" },
});
