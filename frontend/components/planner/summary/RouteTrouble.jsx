import { StyleSheet } from "react-native";
import Banner from "@/components/shared/Banner";
import { space } from "@/constants/theme";

/** Under an open panel, which hides the figures: why there is no route, and the way on. */
export default function RouteTrouble({ plan, actions }) {
  const { status, error, fault } = plan;
  if (status === "guest") {
    return (
      <Banner
        text="Sign in to see the route"
        actionLabel="Sign in"
        onAction={actions.signIn}
        style={styles.banner}
      />
    );
  }
  return (
    status === "failed" && (
      <Banner
        tone="danger"
        text={fault ? `${fault.name}: ${fault.reason}` : error.message}
        actionLabel={error.status === 422 ? undefined : "Retry"}
        onAction={actions.retry}
        style={styles.banner}
      />
    )
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginBottom: space.sm },
});
