import { StyleSheet, Text, View } from "react-native";
import { MESSAGES } from "#rules";
import Button from "@/components/shared/Button";
import { colors, space, type } from "@/constants/theme";
import CurvinessMeter from "./CurvinessMeter";
import { lengthText } from "./routeWords";

const HOW = "Search, or hold the map";

function wordsOf({ status, points, error, fault }) {
  switch (status) {
    case "incomplete":
      return [points[0] ? "Where to?" : "Where do you start?", HOW];
    case "needsStop":
      return [MESSAGES.loopNeedsStop, HOW];
    case "guest":
      return ["Sign in to see the route", "Your plan is kept"];
    case "failed":
      return [error.message, fault && `${fault.name}: ${fault.reason}`];
    default:
      return ["Finding the road…"];
  }
}

/** The route's figures, or what stands between the rider and them, beside Next. */
export default function RouteStatus({ plan, onNext, onRetry, onSignIn }) {
  const { status, route, error, isReady } = plan;
  const isLoading = status === "loading";
  const hasFailed = status === "failed";
  const [headline, detail] = wordsOf(plan);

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
            <Text style={styles.figures}>{lengthText(route)}</Text>
            <CurvinessMeter route={route} />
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
  stale: { opacity: 0.45 },
  failure: { ...type.label, color: colors.dangerText },
  next: { minWidth: "24%" },
});
