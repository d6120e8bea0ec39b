import { ActivityIndicator, StyleSheet, Text, View } from "react-native";
import { placeIconOf } from "@/components/planner/placeIcons";
import { colors, radius, space, type } from "@/constants/theme";
import Banner from "./Banner";
import Row from "./Row";

const bringIntoView = (row) => void row?.scrollIntoView?.({ block: "nearest" });

/** Which of some places a name in a pasted link means. */
function Question({ message, choices, canLeaveOut, onChoose }) {
  return (
    <View role="group" aria-label="Which place?" style={styles.list}>
      <Banner tone="info" text={message} />
      {choices.map((place, index) => (
        <Row
          key={index}
          icon={placeIconOf(place.kind)}
          label={place.name}
          detail={place.detail}
          onPress={() => onChoose(index)}
        />
      ))}
      {canLeaveOut && (
        <Row
          icon="close-outline"
          label="Leave it out"
          onPress={() => onChoose("skip")}
        />
      )}
    </View>
  );
}

/** Shows what `usePlaceSearch` returns. `renderExtra(place)` goes under a result. */
export default function PlaceSuggestions({
  results,
  loading,
  error,
  retry,
  marked,
  renderExtra,
  choose,
  onPick,
}) {
  if (error?.data?.choices)
    return <Question {...error.data} onChoose={choose} />;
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
        <View
          key={index}
          ref={index === marked ? bringIntoView : undefined}
          style={[styles.row, index === marked && styles.marked]}
        >
          <Row
            icon={placeIconOf(place.kind)}
            label={place.name}
            detail={place.detail}
            aria-current={index === marked}
            onPress={() => onPick(place)}
          />
          {renderExtra?.(place)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  row: {
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  marked: { backgroundColor: colors.tint },
  note: { padding: space.md, textAlign: "center" },
});
