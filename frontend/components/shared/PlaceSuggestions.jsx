import { ActivityIndicator, StyleSheet, Text, View } from "react-native";
import { placeIconOf } from "@/components/planner/placeIcons";
import { colors, space, type } from "@/constants/theme";
import Banner from "./Banner";
import Row from "./Row";

/** Shows what `usePlaceSearch` returns. */
export default function PlaceSuggestions({
  results,
  loading,
  error,
  retry,
  onPick,
}) {
  if (error) {
    // A refusal says what to type instead, and would only be given again.
    const isRefusal = [400, 422].includes(error.status);
    return (
      <Banner
        tone={isRefusal ? "info" : "danger"}
        text={error.message}
        actionLabel={isRefusal ? undefined : "Retry"}
        onAction={retry}
      />
    );
  }
  if (!results?.length) {
    if (loading) {
      return (
        <ActivityIndicator
          aria-label="Searching"
          color={colors.primary}
          style={styles.note}
        />
      );
    }
    return (
      results && (
        <Text role="status" style={[type.detail, styles.note]}>
          No place by that name in the mapped region
        </Text>
      )
    );
  }
  return (
    <View
      role="group"
      aria-label="Suggestions"
      aria-busy={loading}
      style={styles.list}
    >
      {results.map((place, index) => (
        <Row
          key={index}
          icon={placeIconOf(place.kind)}
          label={place.name}
          detail={place.detail}
          onPress={() => onPick(place)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  note: { padding: space.md, textAlign: "center" },
});
