import { StyleSheet, View } from "react-native";
import { RADIANS, decodePolyline } from "#rules";
import Icon from "@/components/shared/Icon";
import { colors, radius } from "@/constants/theme";

const SIDE = 56;
const MARGIN = 7;
const STROKE = 2;
const DOT = 7;

/** A line's points in the square, with its shape kept. */
function fitted(line) {
  const scale = Math.cos(line[0].lat * RADIANS);
  const [xs, ys] = [
    line.map(({ lng }) => lng * scale),
    line.map(({ lat }) => -lat),
  ];
  const spanOf = (values) => Math.max(...values) - Math.min(...values);
  const zoom = (SIDE - 2 * MARGIN) / (Math.max(spanOf(xs), spanOf(ys)) || 1);
  const centred = (values) => {
    const middle = Math.min(...values) + spanOf(values) / 2;
    return values.map((value) => SIDE / 2 + (value - middle) * zoom);
  };
  const tops = centred(ys);
  return centred(xs).map((x, i) => ({ x, y: tops[i] }));
}

function strokeBetween(a, b) {
  const width = Math.hypot(b.x - a.x, b.y - a.y) + STROKE;
  return {
    width,
    left: (a.x + b.x - width) / 2,
    top: (a.y + b.y - STROKE) / 2,
    transform: [{ rotate: `${Math.atan2(b.y - a.y, b.x - a.x)}rad` }],
  };
}

/** A small drawing of a saved route's `sketch`, with a dot at its start. */
export default function RouteSketch({ sketch }) {
  const points = sketch ? fitted(decodePolyline(sketch)) : [];
  const [start] = points;
  return (
    <View aria-hidden testID="route-sketch" style={styles.square}>
      {points.slice(1).map((point, i) => (
        <View
          key={i}
          style={[styles.stroke, strokeBetween(points[i], point)]}
        />
      ))}
      {start ? (
        <View
          style={[
            styles.dot,
            { left: start.x - DOT / 2, top: start.y - DOT / 2 },
          ]}
        />
      ) : (
        <Icon name="help-outline" color={colors.muted} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    width: SIDE,
    height: SIDE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  stroke: {
    position: "absolute",
    height: STROKE,
    borderRadius: STROKE,
    backgroundColor: colors.primary,
  },
  dot: {
    position: "absolute",
    width: DOT,
    height: DOT,
    borderRadius: DOT,
    backgroundColor: colors.success,
  },
});
