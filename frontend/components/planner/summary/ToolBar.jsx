import { StyleSheet, Text, View } from "react-native";
import Icon from "@/components/shared/Icon";
import Touchable from "@/components/shared/Touchable";
import { colors, space, type } from "@/constants/theme";

/** `tools` are `{icon, text, label?, disabled?, onPress}`; `label` is for screen readers. */
export default function ToolBar({ tools }) {
  return (
    <View style={styles.bar}>
      {tools.map(({ icon, text, ...button }) => (
        <Touchable key={icon} style={styles.tool} {...button}>
          <Icon name={icon} size={22} />
          <Text maxFontSizeMultiplier={1.3} style={styles.text}>
            {text}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    paddingHorizontal: space.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 48,
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xxs,
  },
  text: {
    ...type.caption,
    fontWeight: "500",
    color: colors.slate,
    textAlign: "center",
  },
});
