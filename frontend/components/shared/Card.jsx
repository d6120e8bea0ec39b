import { StyleSheet, Text, View } from "react-native";
import { colors, radius, shadow, space, type } from "@/constants/theme";

export default function Card({ title, style, children, ...props }) {
  return (
    <View style={[styles.card, style]} {...props}>
      {title ? (
        <Text role="heading" aria-level={2} style={type.heading}>
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.ground,
    ...shadow.card,
  },
});
