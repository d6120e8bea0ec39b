import { StyleSheet, View } from "react-native";
import Banner from "@/components/shared/Banner";
import Button from "@/components/shared/Button";
import { space } from "@/constants/theme";

/** Saves the open plan: afresh, or over the saved route that it came from. */
export default function SaveControls({
  current,
  busy,
  onName,
  onSaveChanges,
  onSaveOverOther,
}) {
  const { savedName, isSaved, isStale } = current;
  if (isSaved) {
    return (
      <Banner tone="success" text={`This route is saved as “${savedName}”`} />
    );
  }
  return (
    <View style={styles.buttons}>
      {isStale ? (
        <>
          <Banner
            tone="caution"
            title={`“${savedName}” was changed somewhere else`}
            text="Your route is not saved yet. Either choice keeps both."
          />
          <Button
            label="Save over it, and keep a copy"
            variant="secondary"
            compact
            loading={busy}
            onPress={onSaveOverOther}
          />
        </>
      ) : savedName ? (
        <Button
          label={`Update “${savedName}”`}
          compact
          loading={busy}
          onPress={onSaveChanges}
        />
      ) : null}
      <Button
        label={savedName ? "Save as a new route" : "Save this route"}
        icon="bookmark-outline"
        variant={savedName ? "secondary" : "primary"}
        compact
        onPress={onName}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: space.sm } });
