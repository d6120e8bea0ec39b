import { StyleSheet, View } from "react-native";
import Banner from "@/components/shared/Banner";
import Button from "@/components/shared/Button";
import { space } from "@/constants/theme";

/** Saves the open plan: afresh, or over the saved route that it came from. */
export default function SaveControls({ current, busy, onName, onSaveChanges }) {
  const { savedName, isSaved } = current;
  if (isSaved) {
    return (
      <Banner tone="success" text={`This route is saved as “${savedName}”`} />
    );
  }
  return (
    <View style={styles.buttons}>
      {savedName ? (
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
