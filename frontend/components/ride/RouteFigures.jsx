import { StyleSheet, Text } from "react-native";
import {
  PACE_LABELS,
  characterWordsOf,
  formatDistance,
  formatDuration,
} from "#rules";
import Figures from "@/components/shared/Figures";
import { READER } from "@/config/reader";
import { type } from "@/constants/theme";

/** How far, how long and how fast, and what kind of ride it is. It goes in a card. */
export default function RouteFigures({ ride }) {
  const character = characterWordsOf(ride, READER);
  const figures = [
    { label: "Distance", value: formatDistance(ride.distanceMeters, READER) },
    { label: "Riding time", value: formatDuration(ride.durationSeconds) },
    { label: "Pace", value: PACE_LABELS[ride.pace] },
  ];
  return (
    <>
      <Figures
        valueStyle={type.heading}
        figures={figures.filter(({ value }) => value)}
      />
      {character && <Text style={styles.character}>{character.text}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  character: { ...type.body, textAlign: "center" },
});
