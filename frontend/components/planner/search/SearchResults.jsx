import { ScrollView, StyleSheet, Text } from "react-native";
import PlaceSuggestions from "@/components/shared/PlaceSuggestions";
import Row from "@/components/shared/Row";
import TapShield from "@/components/shared/TapShield";
import { space, type } from "@/constants/theme";

/** What the From/To box offers for a `search`: before anything is typed, and after. */
export default function SearchResults({
  search: { field, query, suggestions },
  recentStarts,
  hasMouse,
  onPick,
  onBackToStart,
}) {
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
      {isUntyped && (
        <Text style={styles.hint}>
          Type a town, address or café, paste a map link, or{" "}
          {hasMouse ? "click" : "press and hold"} the map.
        </Text>
      )}
      <PlaceSuggestions {...suggestions} onPick={onPick} />
      {isUntyped && <TapShield key={field} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  results: { flexGrow: 0, marginTop: space.xs },
  body: { paddingHorizontal: space.lg },
  hint: { ...type.detail, paddingVertical: space.sm },
});
