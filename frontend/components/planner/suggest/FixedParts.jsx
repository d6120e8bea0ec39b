import { StyleSheet, Text, View } from "react-native";
import { LIMITS, PURPOSE_LABELS, formatMinutes } from "#rules";
import PointBadge from "@/components/map/PointBadge";
import SpotBadge from "@/components/map/SpotBadge";
import IconButton from "@/components/shared/IconButton";
import Touchable from "@/components/shared/Touchable";
import { colors, size, space, type } from "@/constants/theme";
import ActionButtons from "../parts/ActionButtons";
import { placeIconOf } from "../placeIcons";
import { dotted, rideRoadText } from "../routeWords";

function Part({ badge, name, detail, onPress, onUp, onRemove }) {
  const Frame = onPress ? Touchable : View;
  return (
    <View role="group" aria-label={name} style={styles.row}>
      <Frame onPress={onPress} style={styles.part}>
        {badge}
        <View style={styles.words}>
          <Text numberOfLines={1} style={type.strong}>
            {name}
          </Text>
          {detail ? <Text style={type.detail}>{detail}</Text> : null}
        </View>
      </Frame>
      {onUp && (
        <IconButton
          icon="arrow-up-outline"
          label={`Move ${name} up`}
          onPress={onUp}
        />
      )}
      <IconButton
        icon="close"
        label={`Remove ${name}`}
        color={colors.muted}
        onPress={onRemove}
      />
    </View>
  );
}

const stopText = ({ purpose, pauseMinutes }) =>
  dotted(
    PURPOSE_LABELS[purpose],
    pauseMinutes ? `${formatMinutes(pauseMinutes)} pause` : "No pause",
  );

/** The roads and stops that every suggestion must take, and the buttons that add them. */
export default function FixedParts({ editor, actions }) {
  const { rideRoads } = editor.loops.wish;
  const stops = editor.plan.rows.filter(({ role }) => role === "stop");
  const adding = (label, field, isFull) => ({
    label,
    icon: "add",
    "aria-label": `Add ${field}`,
    disabled: isFull,
    onPress: () => editor.openSearch(field),
  });
  return (
    <View>
      {rideRoads.map((road, index) => (
        <Part
          key={index}
          badge={
            <SpotBadge spot={{ icon: placeIconOf("road"), tone: "success" }} />
          }
          name={rideRoadText(road)}
          onRemove={() => actions.dropRoad(road)}
        />
      ))}
      {stops.map(({ point, marker, name, order }) => (
        <Part
          key={point.id}
          badge={<PointBadge marker={marker} />}
          name={name}
          detail={stopText(point)}
          onPress={() =>
            editor.openTool({ name: "point", id: point.id, from: "day" })
          }
          onUp={order > 1 ? () => actions.reorder(order, order - 1) : undefined}
          onRemove={() => actions.remove(point.id)}
        />
      ))}
      <ActionButtons
        actions={[
          adding("Road", "road", rideRoads.length >= LIMITS.rideRoads),
          adding("Lunch", "lunch", stops.length >= LIMITS.stops),
          adding("Stop", "stop", stops.length >= LIMITS.stops),
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: -space.sm,
    marginBottom: space.xs,
  },
  part: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
  },
  words: { flex: 1 },
});
