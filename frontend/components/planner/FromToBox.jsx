import { ScrollView, StyleSheet, Text, View } from "react-native";
import IconButton from "@/components/shared/IconButton";
import PlaceSuggestions from "@/components/shared/PlaceSuggestions";
import Row from "@/components/shared/Row";
import { colors, radius, shadow, space, type } from "@/constants/theme";
import PlaceField from "./PlaceField";

/**
 * The search box over the map. `search` is `{field, query, suggestions}` while
 * a field ("from", "stop" or "to") is in use.
 */
export default function FromToBox({
  heading,
  fromName,
  toName,
  search,
  onBack,
  onSearch,
  onPick,
  onClear,
  onReverse,
  onBackToStart,
}) {
  const fieldProps = (field) => ({
    query: search?.field === field ? search.query : null,
    onFocus: () => onSearch(field, ""),
    onChange: (query) => onSearch(field, query),
    onSubmit: () => search?.suggestions.submit(),
    onClear: () => onClear(field),
    onEscape: onBack,
  });
  const isUntyped = search && !search.suggestions.results && !search.query;

  return (
    <View style={styles.card}>
      <Text
        role="heading"
        aria-level={1}
        numberOfLines={1}
        style={styles.heading}
      >
        {heading}
      </Text>
      <View style={styles.box}>
        <IconButton
          icon="chevron-back"
          label={search ? "Back to the map" : "Back"}
          onPress={onBack}
        />
        <View style={styles.fields}>
          <PlaceField
            label="From"
            name={fromName}
            color={colors.success}
            {...fieldProps("from")}
          />
          {search?.field === "stop" && (
            <PlaceField
              label="Stop"
              color={colors.deep}
              {...fieldProps("stop")}
            />
          )}
          <PlaceField
            label="To"
            name={toName}
            color={colors.slate}
            {...fieldProps("to")}
          />
        </View>
        <IconButton
          icon="swap-vertical-outline"
          label="Reverse the route"
          disabled={Boolean(search) || !(fromName || toName)}
          onPress={onReverse}
        />
      </View>
      {search && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.results}
          contentContainerStyle={styles.resultsBody}
        >
          {isUntyped && search.field === "to" && onBackToStart && (
            <Row
              icon="repeat-outline"
              label="Back to start"
              detail="Make it a loop"
              onPress={onBackToStart}
            />
          )}
          {isUntyped && (
            <Text style={styles.hint}>
              Type a town, address, café or coordinates, or press and hold the
              map.
            </Text>
          )}
          <PlaceSuggestions {...search.suggestions} onPick={onPick} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    paddingBottom: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.ground,
    ...shadow.raised,
  },
  heading: {
    ...type.label,
    color: colors.deep,
    textAlign: "center",
    paddingVertical: space.xs,
    paddingHorizontal: space.lg,
  },
  box: { flexDirection: "row", alignItems: "center" },
  fields: { flex: 1, gap: space.xs },
  results: { flexGrow: 0, marginTop: space.xs },
  resultsBody: { paddingHorizontal: space.lg },
  hint: { ...type.detail, paddingVertical: space.sm },
});
