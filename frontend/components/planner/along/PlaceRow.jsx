import { StyleSheet, Text, View } from "react-native";
import {
  PURPOSE_LABELS,
  formatDistance,
  placeDetailOf,
  rideClockOf,
} from "#rules";
import Icon from "@/components/shared/Icon";
import IconButton from "@/components/shared/IconButton";
import Touchable from "@/components/shared/Touchable";
import { READER } from "@/config/reader";
import { colors, radius, size, space, type } from "@/constants/theme";
import { placeIconOf } from "../placeIcons";
import { dotted } from "../routeWords";
import ContactLinks from "./ContactLinks";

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

/**
 * A place beside the line, to add as a stop. With the `day` (`{kickoffAt, zone}`)
 * it says when the group would get there. An offer also says what for.
 */
export default function PlaceRow({
  place,
  day,
  isOffer,
  isSelected,
  canAdd,
  onSelect,
  onAdd,
}) {
  const { name, kind, shut, hours, isStop } = place;
  const address = placeDetailOf({ name, detail: place.address });
  const arrival = [
    isOffer && PURPOSE_LABELS[place.purpose],
    day && place.arriveAt && rideClockOf(day, READER)(place.arriveAt),
  ]
    .filter(Boolean)
    .join(" at ");
  return (
    <View role="group" aria-label={name}>
      <View style={styles.row}>
        <Touchable style={styles.place} onPress={() => onSelect(place)}>
          <Icon name={placeIconOf(kind)} color={colors.cautionText} />
          <View style={styles.words}>
            <Text numberOfLines={isSelected ? 3 : 1} style={type.detail}>
              <Text style={[type.strong, isSelected && styles.selected]}>
                {name}
              </Text>
              {address ? `  ${address}` : ""}
            </Text>
            <Text style={type.detail}>
              {whereText(place, arrival)}
              {shut === false && <Text style={styles.open}> · Open then</Text>}
            </Text>
            {shut ? (
              <Text numberOfLines={isSelected ? 4 : 1} style={styles.shut}>
                {dotted("Shut then", hours)}
              </Text>
            ) : null}
          </View>
          {!isSelected && place.phone ? (
            <Icon name="call-outline" size={16} color={colors.muted} />
          ) : null}
        </Touchable>
        <IconButton
          label={isStop ? "Added" : "Add"}
          icon={isStop ? "checkmark" : "add"}
          style={styles.add}
          disabled={isStop || !canAdd}
          onPress={() => onAdd(place)}
        />
      </View>
      {isSelected && <ContactLinks place={place} />}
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
  open: { color: colors.success },
  shut: { ...type.detail, color: colors.dangerText },
});
