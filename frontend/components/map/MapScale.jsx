import { StyleSheet, Text, View } from "react-native";
import { METERS_IN, metersPerPixelOf } from "#rules";
import { READER } from "@/config/reader";
import { colors } from "@/constants/theme";

const SCALE_WIDTH = 100;

/** The units of a bar, the longest first, with the fewest worth showing. */
const UNITS = {
  km: [
    ["km", 1],
    ["m", 0],
  ],
  mi: [
    ["mi", 0.2],
    ["yd", 0],
  ],
};

/** The longest round distance that fits the bar: `{width, text}`. */
export function scaleBarOf(metersPerPixel, { units }) {
  const most = SCALE_WIDTH * metersPerPixel;
  const [unit] = UNITS[units].find(
    ([name, fewest]) => most >= METERS_IN[name] * fewest,
  );
  const meters = METERS_IN[unit];
  const power = 10 ** Math.floor(Math.log10(most / meters));
  const count = [5, 2, 1]
    .map((digit) => digit * power)
    .find((round) => round <= most / meters);
  return {
    width: (count * meters) / metersPerPixel,
    text: `${count} ${unit}`,
  };
}

export default function MapScale({ view }) {
  const { width, text } = scaleBarOf(metersPerPixelOf(view), READER);
  return (
    <View
      accessible
      role="img"
      aria-label={`Scale: ${text}`}
      style={[styles.bar, { width }]}
    >
      <Text style={styles.text} numberOfLines={1} allowFontScaling={false}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingLeft: 3,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.slate,
    backgroundColor: `${colors.ground}cc`,
  },
  text: { fontSize: 10, lineHeight: 14, color: colors.slate },
});
