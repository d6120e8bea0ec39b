import Ionicons from "@expo/vector-icons/Ionicons";
import { View } from "react-native";
import { colors } from "@/constants/theme";

/** Ionicons has no fuel pump, so this one is drawn from boxes on its 24-point grid. */
const PUMP_PARTS = [
  {
    left: 3.5,
    top: 2.5,
    width: 11.5,
    height: 19,
    borderWidth: 1.8,
    borderTopLeftRadius: 2.5,
    borderTopRightRadius: 2.5,
  },
  { left: 6.5, top: 5.5, width: 5.5, height: 5, borderWidth: 2.5 },
  { left: 2, top: 19.7, width: 14.5, height: 1.8, borderBottomWidth: 1.8 },
  {
    left: 14,
    top: 12,
    width: 4,
    height: 4,
    borderTopWidth: 1.6,
    borderRightWidth: 1.6,
    borderTopRightRadius: 2,
  },
  {
    left: 16.4,
    top: 15,
    width: 5.6,
    height: 4.5,
    borderWidth: 1.6,
    borderTopWidth: 0,
    borderBottomLeftRadius: 2.8,
    borderBottomRightRadius: 2.8,
  },
  {
    left: 18.5,
    top: 5.5,
    width: 3.5,
    height: 10,
    borderTopWidth: 1.6,
    borderRightWidth: 1.6,
    borderTopRightRadius: 3.5,
  },
];

function FuelPump({ size, color }) {
  const scaled = (part) =>
    Object.fromEntries(
      Object.entries(part).map(([key, length]) => [key, (length * size) / 24]),
    );
  return PUMP_PARTS.map((part, i) => (
    <View
      key={i}
      style={{ position: "absolute", borderColor: color, ...scaled(part) }}
    />
  ));
}

/** An Ionicon, or "fuel". Decoration only. The box keeps the layout still while the font loads. */
export default function Icon({
  name,
  size = 20,
  color = colors.primary,
  style,
}) {
  return (
    <View aria-hidden style={[{ width: size, height: size }, style]}>
      {name === "fuel" ? (
        <FuelPump size={size} color={color} />
      ) : (
        <Ionicons
          name={name}
          size={size}
          color={color}
          style={{ lineHeight: size }}
        />
      )}
    </View>
  );
}
