import { StyleSheet, View } from "react-native";
import { encode } from "uqr";
import { colors } from "@/constants/theme";

const WIDTH = 272;
const QUIET_MODULES = 4;

/** Each run of dark modules in a row, as `[start, length]`. */
const darkRuns = (row) =>
  Array.from(row.map(Number).join("").matchAll(/1+/g), (run) => [
    run.index,
    run[0].length,
  ]);

export default function QrCode({ text, label }) {
  const { data, size } = encode(text, { ecc: "M", border: QUIET_MODULES });
  // Whole points, so that no seams show between modules.
  const unit = Math.floor(WIDTH / size);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.code, { width: size * unit, height: size * unit }]}
    >
      {data.flatMap((row, y) =>
        darkRuns(row).map(([x, length]) => (
          <View
            key={`${x} ${y}`}
            style={[
              styles.run,
              {
                left: x * unit,
                top: y * unit,
                width: length * unit,
                height: unit,
              },
            ]}
          />
        )),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: "center", backgroundColor: colors.ground },
  run: { position: "absolute", backgroundColor: colors.slate },
});
