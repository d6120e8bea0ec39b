import { StyleSheet, View } from "react-native";
import Banner from "@/components/shared/Banner";
import Loading from "@/components/shared/Loading";

/**
 * A list that the server is asked for: its `error` with Retry, or a spinner of
 * the list's usual `height`, so that the sheet holds still when it comes.
 */
export default function Awaited({ error, isLoading, label, height, onRetry }) {
  if (error) {
    // A refusal would only be given again.
    const actionLabel = error.status === 422 ? undefined : "Retry";
    return (
      <Banner
        tone="danger"
        text={error.message}
        actionLabel={actionLabel}
        onAction={onRetry}
      />
    );
  }
  return (
    isLoading && (
      <View style={[styles.space, { minHeight: height }]}>
        <Loading label={label} />
      </View>
    )
  );
}

const styles = StyleSheet.create({ space: { justifyContent: "center" } });
