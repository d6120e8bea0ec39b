import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { METERS_IN, formatDistance, formatMinutes } from "#rules";
import Button from "@/components/shared/Button";
import Segments from "@/components/shared/Segments";
import { READER } from "@/config/reader";
import { space } from "@/constants/theme";
import Stepper from "../parts/Stepper";

const MINUTES = [30, 45, 60, 90, 120, 150, 180, 210, 240, 300, 360, 420, 480];
const DISTANCES = {
  mi: [10, 15, 20, 30, 40, 50, 60, 80, 100, 125, 150, 200, 250, 300, 350],
  km: [20, 30, 40, 50, 60, 80, 100, 125, 150, 200, 250, 300, 400, 500, 600],
};
const METERS = DISTANCES[READER.units].map((count) =>
  Math.round(count * METERS_IN[READER.units]),
);
/** A pace for good roads, to carry a wish over between time and distance. */
const METERS_PER_MINUTE = 830;

const MEASURES = [
  { value: "minutes", label: "By time" },
  { value: "distanceMeters", label: "By distance" },
];
const HEADINGS = [
  { value: "any", label: "Any" },
  { value: 0, label: "North" },
  { value: 90, label: "East" },
  { value: 180, label: "South" },
  { value: 270, label: "West" },
];

const nearestOf = (steps, value) =>
  steps.reduce((best, step) =>
    Math.abs(step - value) < Math.abs(best - value) ? step : best,
  );

/** How long a loop should be, and which way it should lie. The rarer choices fold away unless it `hasRoom`. */
export default function LoopWish({ wish, hasRoom, onChange }) {
  const [isUnfolded, setUnfolded] = useState(hasRoom);
  const { minutes, distanceMeters, heading } = wish;
  const measure = minutes ? "minutes" : "distanceMeters";
  const direction = HEADINGS.find(({ value }) => value === heading);

  function changeMeasure(next) {
    if (next === measure) return;
    const value = minutes
      ? nearestOf(METERS, minutes * METERS_PER_MINUTE)
      : nearestOf(MINUTES, distanceMeters / METERS_PER_MINUTE);
    onChange({ [next]: value, heading });
  }

  return (
    <>
      <View style={styles.row}>
        <Stepper
          label="Length of the loop"
          noun="loop"
          steps={minutes ? MINUTES : METERS}
          value={wish[measure]}
          text={
            minutes
              ? formatMinutes(minutes)
              : formatDistance(distanceMeters, READER)
          }
          onChange={(value) => onChange({ [measure]: value, heading })}
        />
        <Button
          label={direction?.label ?? "Options"}
          icon={isUnfolded ? "chevron-up" : "compass-outline"}
          variant="quiet"
          compact
          aria-expanded={isUnfolded}
          onPress={() => setUnfolded(!isUnfolded)}
        />
      </View>
      {isUnfolded && (
        <>
          <Segments
            label="Direction"
            options={HEADINGS}
            value={heading ?? "any"}
            onChange={(value) =>
              onChange({
                ...wish,
                heading: value === "any" ? undefined : value,
              })
            }
          />
          <Segments
            label="Measure"
            options={MEASURES}
            value={measure}
            onChange={changeMeasure}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: space.sm,
  },
});
