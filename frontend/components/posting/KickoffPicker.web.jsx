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

/** The browser's own pickers. A half-filled one leaves its half of `value` empty. */
export default function KickoffPicker({ value, onChange }) {
  const [date, time] = value.split("T");
  return (
    <View style={styles.row}>
      <input
        type="date"
        aria-label="Kickoff date"
        value={date}
        onChange={({ target }) => onChange(`${target.value}T${time}`)}
        style={{ ...INPUT, flex: "1 1 150px" }}
      />
      <input
        type="time"
        aria-label="Kickoff time"
        value={time}
        onChange={({ target }) => onChange(`${date}T${target.value}`)}
        style={{ ...INPUT, flex: "1 1 130px" }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
