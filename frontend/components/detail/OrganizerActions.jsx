import { StyleSheet, View } from "react-native";
import { whyNotCancel, whyNotEdit, whyNotMessage } from "#rules";
import Button from "@/components/shared/Button";
import { space } from "@/constants/theme";

/**
 * The organizer's foot of Ride detail. Cancel ride is the slightest, and away
 * from the thumb. From kickoff, a message takes the place of Edit and comes first.
 */
export default function OrganizerActions({
  ride,
  now,
  onEdit,
  onCancel,
  onShare,
  onMessage,
}) {
  const allows = (whyNot) => !whyNot(ride, ride.organizerId, now);
  const isOnTheRoad = allows(whyNotMessage) && !allows(whyNotEdit);
  return (
    <View style={styles.row}>
      {allows(whyNotCancel) && (
        <Button
          label="Cancel ride"
          variant="quietDanger"
          compact
          onPress={onCancel}
          style={styles.cancel}
        />
      )}
      {allows(whyNotEdit) && (
        <Button
          label="Edit"
          variant="secondary"
          onPress={onEdit}
          style={styles.lesser}
        />
      )}
      <Button
        label="Share"
        variant={isOnTheRoad ? "secondary" : "primary"}
        onPress={onShare}
        style={isOnTheRoad ? styles.lesser : styles.main}
      />
      {isOnTheRoad && (
        <Button
          label="Message"
          aria-label="Message riders"
          onPress={onMessage}
          style={styles.main}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  cancel: { paddingHorizontal: space.xs },
  lesser: { flexGrow: 1, paddingHorizontal: space.sm },
  main: { flexGrow: 1.5, paddingHorizontal: space.sm },
});
