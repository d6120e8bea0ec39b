import { ScrollView, StyleSheet, Text } from "react-native";
import Button from "@/components/shared/Button";
import PlaceSuggestions from "@/components/shared/PlaceSuggestions";
import Row from "@/components/shared/Row";
import TapShield from "@/components/shared/TapShield";
import { space, type } from "@/constants/theme";

/** The kinds of result that each field offers to ride along. A street in To is an address. */
const RIDEABLE = { stop: ["road", "pass", "street"], to: ["road", "pass"] };

const hintOf = (field, hasMouse) =>
  field === "road"
    ? `Type a road's name or number, or a pass, or ${hasMouse ? "click" : "tap"} it on the map.`
    : `Type a town, address or café, paste a map link, or ${hasMouse ? "click" : "press and hold"} the map.`;

/** What the From/To box offers for a `search`: before anything is typed, and after. */
export default function SearchResults({
  search: { field, query, suggestions },
  recentStarts,
  hasMouse,
  onPick,
  onRideRoad,
  onBackToStart,
}) {
  const offerRide = (place) =>
    RIDEABLE[field]?.includes(place.kind) && (
      <Button
        label="Ride this road"
        aria-label={`Ride this road: ${place.name}`}
        variant="secondary"
        compact
        style={styles.ride}
        onPress={() => onRideRoad(place)}
      />
    );
  const isUntyped = !suggestions.results && !query;
  const recents = isUntyped && field === "from" ? recentStarts : [];
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.results}
      contentContainerStyle={styles.body}
    >
      {recents.map((start, index) => (
        <Row
          key={index}
          icon="time-outline"
          label={start.name}
          detail={start.detail}
          onPress={() => onPick({ ...start, address: start.detail })}
        />
      ))}
      {isUntyped && field === "to" && onBackToStart && (
        <Row
          icon="repeat-outline"
          label="Back to start"
          detail="Make it a loop"
          onPress={onBackToStart}
        />
      )}
      {isUntyped && <Text style={styles.hint}>{hintOf(field, hasMouse)}</Text>}
      <PlaceSuggestions
        {...suggestions}
        renderExtra={offerRide}
        onPick={onPick}
      />
      {isUntyped && <TapShield key={field} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  results: { flexGrow: 0, marginTop: space.xs },
  body: { paddingHorizontal: space.lg },
  ride: {
    alignSelf: "flex-start",
    marginLeft: space.xxl,
    marginBottom: space.xs,
  },
  hint: { ...type.detail, paddingVertical: space.sm },
});
