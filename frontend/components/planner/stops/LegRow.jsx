import { StyleSheet, Text, View } from "react-native";
import { STYLE_LABELS } from "#rules";
import Icon from "@/components/shared/Icon";
import Touchable from "@/components/shared/Touchable";
import { colors, size, space, type } from "@/constants/theme";
import { dotted } from "../routeWords";

/**
 * The leg between two places of the list. `texts` is rules' wording of it, once
 * the route is in, and `legStyle` is given when the legs differ in theirs.
 */
export default function LegRow({ toName, texts, legStyle, onPress }) {
  const figures = dotted(
    texts?.distance,
    texts?.duration,
    STYLE_LABELS[legStyle],
  );
  return (
    <View role="group" aria-label={`Leg to ${toName}`}>
      <Touchable onPress={onPress} style={styles.row}>
        <View style={styles.rail}>
          <View style={styles.line} />
        </View>
        <View style={styles.words}>
          <Text style={styles.figures}>{figures}</Text>
          {texts?.roads ? (
            <Text numberOfLines={1} style={styles.roads}>
              {texts.roads}
            </Text>
          ) : null}
        </View>
        <Text style={styles.action}>Other ways</Text>
        <Icon name="chevron-forward" size={16} color={colors.deep} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingLeft: space.sm,
    paddingRight: space.lg,
    backgroundColor: colors.ground,
  },
  rail: { width: size.touch, alignSelf: "stretch", alignItems: "center" },
  line: { flex: 1, width: 3, borderRadius: 2, backgroundColor: colors.border },
  words: { flex: 1 },
  figures: { ...type.detail, color: colors.slate },
  roads: { ...type.caption, fontWeight: "400" },
  action: { ...type.caption, color: colors.deep },
});
