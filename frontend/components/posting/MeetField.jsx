import { StyleSheet, Text, View } from "react-native";
import { formatMinutes, meetText } from "#rules";
import Segments from "@/components/shared/Segments";
import { READER } from "@/config/reader";
import { colors, space, type } from "@/constants/theme";

const LABEL = "Meet before kickoff";
const USUAL_MINUTES = [0, 15, 30, 60];

/** How early the group gathers, over what that means for `ride`. */
export default function MeetField({ ride, error, onChange }) {
  const options = [...new Set([...USUAL_MINUTES, ride.meetMinutes])]
    .sort((a, b) => a - b)
    .map((value) => ({ value, label: value ? formatMinutes(value) : "No" }));
  const text = ride.kickoffAt !== null && meetText(ride, READER);
  return (
    <View style={styles.field}>
      <Text aria-hidden style={type.label}>
        {LABEL}
      </Text>
      <Segments
        label={LABEL}
        options={options}
        value={ride.meetMinutes}
        onChange={onChange}
      />
      {error ? (
        <Text role="alert" style={styles.error}>
          {error}
        </Text>
      ) : text ? (
        <Text style={type.detail}>{text}</Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  error: { ...type.detail, color: colors.dangerText },
});
