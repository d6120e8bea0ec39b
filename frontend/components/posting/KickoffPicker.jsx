import DateTimePicker from "@react-native-community/datetimepicker";
import { StyleSheet } from "react-native";
import { colors } from "@/constants/theme";

// The picker is told that it is in UTC, so that its wheels read as the wall
// clock at the start, whichever zone the phone is in.
const toDate = (local) => new Date(`${local}:00Z`);
const toLocal = (date) => date.toISOString().slice(0, 16);

/** `value` is a wall clock such as `2027-03-28T09:00`. */
export default function KickoffPicker({
  label = "Kickoff",
  mode = "datetime",
  value,
  onChange,
}) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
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

/** `value` is a time of day such as `14:00`. The wheels can't be empty, so for "" they show noon. */
export function TimePicker({ label, value, onChange }) {
  return (
    <KickoffPicker
      label={label}
      mode="time"
      value={`2000-01-01T${value || "12:00"}`}
      onChange={(local) => onChange(local.split("T")[1])}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "flex-start" },
});
