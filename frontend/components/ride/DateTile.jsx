import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, Text } from "react-native";
import { wallClock } from "#rules";
import { colors, gradient, radius, type } from "@/constants/theme";

const GREY = [colors.muted, colors.muted];

/** The kickoff's day as a calendar leaf, grey once the ride is off or over. */
export default function DateTile({ ride, faded }) {
  const day = wallClock(ride.kickoffAt, ride.zone);
  return (
    <LinearGradient
      aria-hidden
      colors={faded ? GREY : gradient}
      locations={[0, 0.7]}
      style={styles.tile}
    >
      <Text allowFontScaling={false} style={[type.caption, styles.ink]}>
        {day.format("ddd").toUpperCase()}
      </Text>
      <Text
        allowFontScaling={false}
        style={[type.figure, styles.ink, styles.date]}
      >
        {day.format("D")}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 52,
    height: 58,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
  ink: { color: colors.ground },
  date: { lineHeight: 26 },
});
