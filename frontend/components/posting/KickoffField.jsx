import { StyleSheet, Text, View } from "react-native";
import { finishText, formatKickoff } from "#rules";
import { READER } from "@/config/reader";
import { colors, space, type } from "@/constants/theme";
import KickoffPicker from "./KickoffPicker";

/** The picker, over its error or else what the time means for `ride`. */
export default function KickoffField({ value, ride, error, onChange }) {
  return (
    <View style={styles.field}>
      <Text style={type.label}>Kickoff, local time at the start</Text>
      <KickoffPicker value={value} onChange={onChange} />
      {error ? (
        <Text role="alert" style={styles.error}>
          {error}
        </Text>
      ) : (
        <Text style={type.detail}>
          {formatKickoff(ride.kickoffAt, ride.zone, READER)} ·{" "}
          {finishText(ride, READER)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  error: { ...type.detail, color: colors.dangerText },
});
