import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { formatDayClock } from "#rules";
import Segments from "@/components/shared/Segments";
import { READER } from "@/config/reader";
import { space, type } from "@/constants/theme";
import Awaited from "../parts/Awaited";
import Hint from "../parts/Hint";
import Panel from "../parts/Panel";
import PlaceRow from "./PlaceRow";

const KINDS = [
  { value: "fuel", label: "Fuel", none: "no fuel" },
  { value: "food", label: "Food and coffee", none: "nowhere to eat" },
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
  const { kind, places, halt, day } = along;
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

  const renderPlace = (place) => (
    <PlaceRow
      key={place.id}
      place={place}
      day={day}
      isOffer={place === halt}
      isSelected={place.id === selectedId}
      canAdd={along.isCurrent}
      onSelect={select}
      onAdd={onAdd}
    />
  );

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
      footer={
        halt && (
          <View>
            <Hint>Suits the hour</Hint>
            {renderPlace(halt)}
          </View>
        )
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
      {listed?.map(renderPlace)}
    </Panel>
  );
}

const styles = StyleSheet.create({
  none: { ...type.detail, paddingVertical: space.lg, textAlign: "center" },
});
