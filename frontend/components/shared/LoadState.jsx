import EmptyState from "./EmptyState";
import Loading from "./Loading";

/** Stands in for what has not loaded: a spinner, or why it failed. Takes what `useLiveLoad` returns. */
export default function LoadState({ error, refreshing, refresh }) {
  if (!error) return <Loading />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={error.message}
      text={
        error.offline
          ? "Check your connection, then try again."
          : "Nothing is lost. Try again in a moment."
      }
      actionLabel="Try again"
      busy={refreshing}
      onAction={refresh}
    />
  );
}
