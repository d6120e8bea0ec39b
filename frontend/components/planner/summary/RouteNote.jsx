import { StyleSheet, Text, View } from "react-native";
import Icon from "@/components/shared/Icon";
import Touchable from "@/components/shared/Touchable";
import { radius, size, space, tones, type } from "@/constants/theme";
import { answerOf } from "./cautions";
import Hint from "../parts/Hint";

/** The line under the figures: the first of the route's warnings, or else a tip. */
export default function RouteNote({ cautions, tip, actions }) {
  const [first, ...more] = cautions;
  if (!first) return tip ? <Hint inset>{tip}</Hint> : null;
  const { color, backgroundColor } =
    tones[first.isClosure ? "danger" : "caution"];
  const answer = first.isClosure || !first.isAvoidable ? answerOf(first) : null;
  return (
    <View style={[styles.note, { backgroundColor }]}>
      <Touchable
        onPress={() => actions.openCautions(first)}
        style={styles.opener}
      >
        <Icon name="warning-outline" size={18} color={color} />
        <Text
          numberOfLines={first.answer ? 4 : 2}
          style={[styles.words, { color }]}
        >
          {first.text}
        </Text>
        {more.length > 0 && (
          <Text style={[type.label, { color }]}>+{more.length} more</Text>
        )}
        {!answer && <Icon name="chevron-forward" size={16} color={color} />}
      </Touchable>
      {answer && (
        <Touchable
          onPress={() => actions[answer.action](first)}
          style={styles.avoid}
        >
          <Text style={[styles.avoidText, { color }]}>{answer.label}</Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: "row",
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    borderRadius: radius.control,
  },
  opener: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  words: { ...type.detail, flex: 1, paddingVertical: space.xxs },
  avoid: {
    justifyContent: "center",
    paddingRight: space.md,
    minWidth: size.touch,
  },
  avoidText: { ...type.label, textDecorationLine: "underline" },
});
