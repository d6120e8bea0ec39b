import { StyleSheet, View } from "react-native";
import { whyNotCancel, whyNotEdit } from "#rules";
import Button from "@/components/shared/Button";
import { space } from "@/constants/theme";

/** The organizer's foot of Ride detail. Cancel ride is the slightest, and away from the thumb. */
export default function OrganizerActions({
  ride,
  now,
  onEdit,
  onCancel,
  onShare,
}) {
  return (
    <View style={styles.row}>
      {!whyNotCancel(ride, ride.organizerId, now) && (
        <Button
          label="Cancel ride"
          variant="quietDanger"
          compact
          onPress={onCancel}
          style={styles.cancel}
        />
      )}
      {!whyNotEdit(ride, ride.organizerId, now) && (
        <Button
          label="Edit"
          variant="secondary"
          onPress={onEdit}
          style={styles.edit}
        />
      )}
      <Button label="Share" onPress={onShare} style={styles.share} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  cancel: { paddingHorizontal: space.xs },
  edit: { flexGrow: 1 },
  share: { flexGrow: 1.5 },
});
