import { StyleSheet, Text, View } from "react-native";
import Button from "@/components/shared/Button";
import IconButton from "@/components/shared/IconButton";
import { colors, space, type } from "@/constants/theme";

/** A rider's foot of Ride detail. `going` is undefined until the app knows, and it guesses neither way. */
export default function RsvpBar({
  goingCount,
  going,
  isClosed,
  isCanceled,
  isChecking,
  onRsvp,
  onCheck,
  onShare,
}) {
  const action =
    going === undefined && !isClosed
      ? { label: "Check my RSVP", loading: isChecking, onPress: onCheck }
      : {
          label: going ? "Cancel RSVP" : "I'm going",
          onPress: () => onRsvp(!going),
        };
  return (
    <View style={styles.row}>
      <View aria-live="polite" style={!isCanceled && styles.tally}>
        {isCanceled ? (
          <Text style={styles.canceled}>Canceled</Text>
        ) : (
          <>
            <Text style={type.strong}>{goingCount} going</Text>
            {going && <Text style={styles.included}>Including you</Text>}
          </>
        )}
      </View>
      <Button
        {...action}
        variant={going === false ? "primary" : "secondary"}
        disabled={isClosed}
        style={styles.rsvp}
      />
      <IconButton icon="share-outline" label="Share" onPress={onShare} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  tally: { flex: 1 },
  included: { ...type.detail, color: colors.success },
  canceled: { ...type.strong, color: colors.dangerText },
  rsvp: { flex: 1.6 },
});
