import { StyleSheet, Text, View } from "react-native";
import { formatDistance, placeDetailOf } from "#rules";
import Icon from "@/components/shared/Icon";
import IconButton from "@/components/shared/IconButton";
import Touchable from "@/components/shared/Touchable";
import { READER } from "@/config/reader";
import { colors, radius, size, space, type } from "@/constants/theme";
import { placeIconOf } from "../placeIcons";
import { dotted } from "../routeWords";

const AT_THE_START_METERS = 300;
const AT_THE_ROADSIDE_METERS = 60;

const whereText = ({ alongMeters, offMeters }, arrival) =>
  dotted(
    arrival,
    alongMeters < AT_THE_START_METERS
      ? "At the start"
      : `${formatDistance(alongMeters, READER)} in`,
    offMeters > AT_THE_ROADSIDE_METERS &&
      `${formatDistance(offMeters, READER)} off`,
  );

/** A place beside the line, to add as a stop. `arrival` is when the group would get there. */
export default function PlaceRow({
  place,
  arrival,
  isSelected,
  canAdd,
  onSelect,
  onAdd,
}) {
  const { name, kind, shut, hours, isStop } = place;
  const address = placeDetailOf({ name, detail: place.address });
  return (
    <View role="group" aria-label={name} style={styles.row}>
      <Touchable style={styles.place} onPress={() => onSelect(place)}>
        <Icon name={placeIconOf(kind)} color={colors.cautionText} />
        <View style={styles.words}>
          <Text numberOfLines={isSelected ? 3 : 1} style={type.detail}>
            <Text style={[type.strong, isSelected && styles.selected]}>
              {name}
            </Text>
            {address ? `  ${address}` : ""}
          </Text>
          <Text style={type.detail}>{whereText(place, arrival)}</Text>
          {shut ? (
            <Text numberOfLines={isSelected ? 4 : 1} style={styles.shut}>
              {dotted("Shut then", hours)}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <IconButton
        label={isStop ? "Added" : "Add"}
        icon={isStop ? "checkmark" : "add"}
        style={styles.add}
        disabled={isStop || !canAdd}
        onPress={() => onAdd(place)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  place: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
  },
  add: { borderRadius: radius.control, backgroundColor: colors.tint },
  words: { flex: 1 },
  selected: { color: colors.deep },
  shut: { ...type.detail, color: colors.dangerText },
});
