import { StyleSheet, Text, View } from "react-native";
import IconButton from "@/components/shared/IconButton";
import Touchable from "@/components/shared/Touchable";
import { space, type } from "@/constants/theme";
import ActionButtons from "../parts/ActionButtons";
import { dotted, kindText, lengthText } from "../routeWords";
import RouteSketch from "./RouteSketch";

const figuresText = (route) =>
  route.sketch
    ? dotted(lengthText(route), kindText(route))
    : "No road route yet";

/** `actions` are `{label, variant?, onPress}`, shown while the row is unfolded. */
export default function SavedRouteRow({
  route,
  actions,
  isUnfolded,
  onOpen,
  onToggle,
}) {
  return (
    <View style={styles.item}>
      <View style={styles.row}>
        <Touchable
          label={`Open ${route.name}`}
          onPress={onOpen}
          style={styles.opener}
        >
          <RouteSketch sketch={route.sketch} />
          <View style={styles.words}>
            <Text numberOfLines={2} style={type.strong}>
              {route.name}
            </Text>
            <Text style={type.detail}>{figuresText(route)}</Text>
          </View>
        </Touchable>
        <IconButton
          icon={isUnfolded ? "chevron-up" : "ellipsis-horizontal"}
          label={`Options for ${route.name}`}
          aria-expanded={isUnfolded}
          onPress={onToggle}
        />
      </View>
      {isUnfolded && <ActionButtons actions={actions} />}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: space.sm, paddingVertical: space.xs },
  row: { flexDirection: "row", alignItems: "center" },
  opener: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
  },
  words: { flex: 1 },
});
