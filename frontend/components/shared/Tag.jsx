import { StyleSheet, Text } from "react-native";
import { radius, space, tones, type } from "@/constants/theme";

export default function Tag({ label, tone = "info" }) {
  return <Text style={[styles.tag, tones[tone]]}>{label}</Text>;
}

const styles = StyleSheet.create({
  tag: {
    ...type.caption,
    flexShrink: 0,
    overflow: "hidden",
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.control,
  },
});
