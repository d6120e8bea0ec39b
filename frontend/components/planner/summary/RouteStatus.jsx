import { StyleSheet, Text, View } from "react-native";
import { characterWordsOf, formatDistance, formatDuration } from "#rules";
import Button from "@/components/shared/Button";
import { READER } from "@/config/reader";
import { colors, space, type } from "@/constants/theme";
import { dotted } from "../routeWords";

function wordsOf({ status, points, error, fault }, hasMouse) {
  const how = `Search, or ${hasMouse ? "click" : "hold"} the map`;
  switch (status) {
    case "incomplete":
      return [points[0] ? "Where to?" : "Where do you start?", how];
    case "needsStop":
      return ["Which way round?", "Add a stop, or take a suggestion"];
    case "guest":
      return ["Sign in to see the route", "Your plan is kept"];
    case "failed":
      return [error.message, fault && `${fault.name}: ${fault.reason}`];
    default:
      return ["Finding the road…"];
  }
}

/** On two lines, so that no figure is parted from its unit. */
function characterText(route) {
  const words = characterWordsOf(route, READER);
  return words && `${words.kind}\n${dotted(words.turns, words.lanes)}`;
}

/** The route's figures, or what stands between the rider and them, beside Next or a way on. */
export default function RouteStatus({
  plan,
  hasMouse,
  onNext,
  onRetry,
  onSignIn,
  onSuggest,
}) {
  const { status, route, error, isReady } = plan;
  const isLoading = status === "loading";
  const hasFailed = status === "failed";
  const lacksDestination =
    status === "needsStop" || plan.rows.every(({ role }) => role !== "finish");
  const [headline, detail] = wordsOf(plan, hasMouse);

  return (
    <View style={styles.status}>
      <View
        role={hasFailed ? "alert" : "status"}
        aria-label="Route"
        aria-busy={isLoading}
        style={styles.words}
      >
        {route && (isReady || isLoading) ? (
          <View style={isLoading && styles.stale}>
            <Text style={styles.figures}>
              {formatDistance(route.distanceMeters, READER)} ·{" "}
              <Text style={styles.unbroken}>
                {formatDuration(route.durationSeconds)}
              </Text>
            </Text>
            <Text style={type.detail}>{characterText(route)}</Text>
          </View>
        ) : (
          <>
            <Text style={hasFailed ? styles.failure : type.heading}>
              {headline}
            </Text>
            {detail ? <Text style={type.detail}>{detail}</Text> : null}
          </>
        )}
      </View>
      {status === "guest" ? (
        <Button label="Sign in" onPress={onSignIn} />
      ) : lacksDestination && onSuggest ? (
        <Button
          label="Suggest a loop"
          compact
          onPress={onSuggest}
          style={styles.suggest}
        />
      ) : hasFailed && error.status !== 422 ? (
        <Button label="Retry" onPress={onRetry} />
      ) : (
        <Button
          label="Next"
          disabled={!isReady}
          onPress={onNext}
          style={styles.next}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: 72,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  words: { flex: 1 },
  figures: { ...type.title, fontWeight: "700", color: colors.slate },
  unbroken: { whiteSpace: "nowrap" },
  stale: { opacity: 0.45 },
  failure: { ...type.label, color: colors.dangerText },
  suggest: { maxWidth: "50%" },
  next: { minWidth: "24%" },
});
