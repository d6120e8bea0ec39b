import DateTimePicker from "@react-native-community/datetimepicker";
import { StyleSheet } from "react-native";
import { colors } from "@/constants/theme";

// The picker is told that it is in UTC, so that its wheels read as the wall
// clock at the start, whichever zone the phone is in.
const toDate = (local) => new Date(`${local}:00Z`);
const toLocal = (date) => date.toISOString().slice(0, 16);

/** `value` is a wall clock such as `2027-03-28T09:00`. */
export default function KickoffPicker({ value, onChange }) {
  return (
    <DateTimePicker
      accessibilityLabel="Kickoff"
      mode="datetime"
      display="compact"
      timeZoneName="UTC"
      minuteInterval={5}
      accentColor={colors.primary}
      themeVariant="light"
      value={toDate(value)}
      onValueChange={(_event, date) => onChange(toLocal(date))}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "flex-start" },
});
