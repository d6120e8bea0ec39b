import { StyleSheet, View } from "react-native";
import { colors, radius, size, space, type } from "@/constants/theme";

const INPUT = {
  boxSizing: "border-box",
  minWidth: 0,
  minHeight: size.control,
  padding: `0 ${space.sm}px`,
  border: 0,
  outlineColor: colors.primary,
  borderRadius: radius.control,
  background: colors.field,
  color: colors.text,
  font: `${type.body.fontSize}px -apple-system, "Segoe UI", Roboto, Helvetica, sans-serif`,
};

export function TimePicker({ label, value, onChange }) {
  return (
    <input
      type="time"
      aria-label={label}
      value={value}
      onChange={({ target }) => onChange(target.value)}
      style={{ ...INPUT, flex: "1 1 130px" }}
    />
  );
}

/** The browser's own pickers. A half-filled one leaves its half of `value` empty. */
export default function KickoffPicker({ label = "Kickoff", value, onChange }) {
  const [date, time] = value.split("T");
  return (
    <View style={styles.row}>
      <input
        type="date"
        aria-label={`${label} date`}
        value={date}
        onChange={({ target }) => onChange(`${target.value}T${time}`)}
        style={{ ...INPUT, flex: "1 1 150px" }}
      />
      <TimePicker
        label={`${label} time`}
        value={time}
        onChange={(next) => onChange(`${date}T${next}`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
