import { StyleSheet, Text, View } from "react-native";
import IconButton from "@/components/shared/IconButton";
import { colors, radius, shadow, space, type } from "@/constants/theme";
import PlaceField from "./PlaceField";
import SearchResults from "./SearchResults";

/** The fields that show between From and To while they are searched. */
const BETWEEN_LABELS = { stop: "Stop", lunch: "Lunch", road: "Road" };

const QUESTIONS = {
  from: "Where does the loop start?",
  stop: "Where do you stop?",
  lunch: "Where is lunch?",
  road: "Which road or pass?",
  to: "Where does the ride finish?",
};

function headingOf({ plan, isSuggesting, search }) {
  if (search && isSuggesting) return QUESTIONS[search.field];
  return plan.draft.original ? "Edit ride" : "Plan ride";
}

/** The search box: a card over a phone's map, and the head of a wide window's panel. */
export default function FromToBox({
  editor,
  actions,
  recentStarts,
  hasMouse,
  onLeave,
}) {
  const { plan, search, isWide } = editor;
  const nameAt = (role) => plan.rows.find((row) => row.role === role)?.name;
  const fromName = nameAt("start");
  const toName = plan.comesBack
    ? `Back to ${fromName ?? "start"}`
    : nameAt("finish");

  const fieldProps = (field) => ({
    query: search?.field === field ? search.query : null,
    onFocus: () => editor.openSearch(field),
    onChange: (query) => editor.openSearch(field, query),
    onSubmit: () => search?.suggestions.submit(),
    onArrow: (step) => search?.suggestions.mark(step),
    onClear: () => editor.clear(field),
  });

  return (
    <View style={[styles.frame, !isWide && styles.card]}>
      <Text
        role="heading"
        aria-level={1}
        numberOfLines={1}
        style={[styles.heading, isWide && type.heading, styles.ink]}
      >
        {headingOf(editor)}
      </Text>
      <View style={styles.box}>
        <IconButton
          icon="chevron-back"
          label={search ? "Back to the map" : "Back"}
          onPress={search ? editor.back : onLeave}
        />
        <View style={styles.fields}>
          <PlaceField
            label="From"
            name={fromName}
            color={colors.success}
            {...fieldProps("from")}
          />
          {BETWEEN_LABELS[search?.field] && (
            <PlaceField
              key={search.field}
              label={BETWEEN_LABELS[search.field]}
              color={colors.deep}
              {...fieldProps(search.field)}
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
          disabled={Boolean(search) || !actions.reverse}
          onPress={actions.reverse}
        />
      </View>
      {search && (
        <SearchResults
          search={search}
          recentStarts={recentStarts}
          hasMouse={hasMouse}
          onPick={editor.pick}
          onRideRoad={(place) => editor.fill("road", place)}
          onBackToStart={actions.backToStart}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, paddingBottom: space.sm },
  card: {
    borderRadius: radius.card,
    backgroundColor: colors.ground,
    ...shadow.raised,
  },
  heading: {
    ...type.label,
    textAlign: "center",
    paddingVertical: space.xs,
    paddingHorizontal: space.lg,
  },
  ink: { color: colors.deep },
  box: { flexDirection: "row", alignItems: "center" },
  fields: { flex: 1, gap: space.xs },
});
