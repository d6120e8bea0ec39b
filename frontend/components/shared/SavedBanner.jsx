import { MESSAGES } from "#rules";
import Banner from "./Banner";

/** Shown over what was loaded earlier, when it could not be loaded again. A `note` says what it lacks. */
export default function SavedBanner({ online, error, note, onRetry }) {
  if (online && !error) return null;
  return (
    <Banner
      tone="caution"
      icon="cloud-offline-outline"
      title={MESSAGES.savedResults}
      text={
        note ?? (online ? error.message : "They will update when you reconnect")
      }
      actionLabel="Retry"
      onAction={onRetry}
    />
  );
}
