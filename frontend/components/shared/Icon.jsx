import Ionicons from "@expo/vector-icons/Ionicons";
import { View } from "react-native";
import { colors } from "@/constants/theme";

/** Decoration only. The box keeps the layout still while the font loads. */
export default function Icon({
  name,
  size = 20,
  color = colors.primary,
  style,
}) {
  return (
    <View aria-hidden style={[{ width: size, height: size }, style]}>
      <Ionicons
        name={name}
        size={size}
        color={color}
        style={{ lineHeight: size }}
      />
    </View>
  );
}
