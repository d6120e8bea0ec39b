import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { formatDistance } from "#rules";
import Banner from "@/components/shared/Banner";
import Button from "@/components/shared/Button";
import Icon from "@/components/shared/Icon";
import Loading from "@/components/shared/Loading";
import Segments from "@/components/shared/Segments";
import Touchable from "@/components/shared/Touchable";
import { READER } from "@/config/reader";
import { colors, size, space, type } from "@/constants/theme";
import Panel from "./Panel";

const KINDS = [
  { value: "fuel", label: "Fuel" },
  { value: "cafe", label: "Cafés" },
];
const NONE = {
  fuel: "The map shows no fuel near this route.",
  cafe: "The map shows no café near this route.",
};
const AT_THE_START_METERS = 300;
const AT_THE_ROADSIDE_METERS = 60;

const whereText = ({ alongMeters, offMeters, detail }) =>
  [
    alongMeters < AT_THE_START_METERS
      ? "At the start"
      : `${formatDistance(alongMeters, READER)} in`,
    detail.split(" · ")[1],
    offMeters > AT_THE_ROADSIDE_METERS &&
      `${formatDistance(offMeters, READER)} off`,
  ]
    .filter(Boolean)
    .join(" · ");

/** Fuel or cafés along the line, in riding order. `spots` is null while they load. */
export default function AlongPanel({
  kind,
  spots,
  selectedId,
  error,
  canAdd,
  subtitle,
  onKind,
  onSelect,
  onAdd,
  onRetry,
  onClose,
}) {
  // A spot tapped on the map leads the list, since its row may be far down.
  const [chosenHere, setChosenHere] = useState(null);
  const leader = spots?.find(
    ({ id }) => id === selectedId && id !== chosenHere,
  );
  const listed = leader
    ? [leader, ...spots.filter((spot) => spot !== leader)]
    : spots;

  return (
    <Panel
      key={`${kind} ${leader?.id}`}
      title="Along the way"
      subtitle={subtitle}
      pinned={
        <Segments label="Kind" options={KINDS} value={kind} onChange={onKind} />
      }
      onClose={onClose}
    >
      {error ? (
        <Banner
          tone="danger"
          text={error.message}
          actionLabel="Retry"
          onAction={onRetry}
        />
      ) : (
        !spots && <Loading />
      )}
      {spots?.length === 0 && <Text style={styles.none}>{NONE[kind]}</Text>}
      {listed?.map((spot) => (
        <View
          key={spot.id}
          role="group"
          aria-label={spot.name}
          style={styles.row}
        >
          <Touchable
            style={styles.place}
            onPress={() => {
              setChosenHere(spot.id);
              onSelect(spot);
            }}
          >
            <Icon name={spot.icon} color={colors.cautionText} />
            <View style={styles.words}>
              <Text
                numberOfLines={1}
                style={spot.id === selectedId ? styles.selected : type.body}
              >
                {spot.name}
              </Text>
              <Text style={type.detail}>{whereText(spot)}</Text>
            </View>
          </Touchable>
          <Button
            label={spot.isStop ? "Added" : "Add"}
            icon={spot.isStop ? "checkmark" : "add"}
            variant="secondary"
            compact
            disabled={spot.isStop || !canAdd}
            onPress={() => onAdd(spot)}
          />
        </View>
      ))}
    </Panel>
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
  words: { flex: 1 },
  selected: { ...type.strong, color: colors.deep },
  none: { ...type.detail, paddingVertical: space.lg, textAlign: "center" },
});
