import { StyleSheet, Text, View } from "react-native";
import { whyNotCancel, whyNotEdit, whyNotRsvp } from "#rules";
import Button from "@/components/shared/Button";
import { colors, space, type } from "@/constants/theme";

/** The foot of Ride detail: RSVP for a rider; Edit, Cancel ride and Share for the organizer. */
export default function RideActions({
  ride,
  riderId,
  going,
  now,
  onRsvp,
  onEdit,
  onCancel,
  onShare,
}) {
  if (ride.organizerId === riderId) {
    return (
      <View style={styles.row}>
        {!whyNotEdit(ride, riderId, now) && (
          <Button
            label="Edit"
            variant="secondary"
            onPress={onEdit}
            style={styles.button}
          />
        )}
        {!whyNotCancel(ride, riderId, now) && (
          <Button
            label="Cancel ride"
            variant="danger"
            onPress={onCancel}
            style={styles.button}
          />
        )}
        <Button label="Share" onPress={onShare} style={styles.button} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <View aria-live="polite" style={styles.tally}>
        <Text style={type.strong}>{ride.goingCount} going</Text>
        {going && <Text style={styles.included}>Including you</Text>}
      </View>
      <Button
        label={going ? "Cancel RSVP" : "I'm going"}
        variant={going ? "secondary" : "primary"}
        disabled={Boolean(whyNotRsvp(ride, riderId, now))}
        onPress={() => onRsvp(!going)}
        style={styles.rsvp}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.sm,
  },
  button: { flexGrow: 1, paddingHorizontal: space.md },
  tally: { flex: 1 },
  included: { ...type.detail, color: colors.success },
  rsvp: { flex: 1.6 },
});
