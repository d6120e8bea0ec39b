import { METERS_IN, formatDistance, formatMinutes } from "#rules";
import { READER } from "@/config/reader";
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

const nearestOf = (steps, value) =>
  steps.reduce((best, step) =>
    Math.abs(step - value) < Math.abs(best - value) ? step : best,
  );

/** About the same length, by distance if it was by time, and by time if not. */
export const otherMeasureOf = ({ minutes, distanceMeters }) =>
  distanceMeters
    ? { minutes: nearestOf(MINUTES, distanceMeters / METERS_PER_MINUTE) }
    : { distanceMeters: nearestOf(METERS, minutes * METERS_PER_MINUTE) };

/** Steps a wish's riding time, or its distance. */
export default function LengthStepper({ wish, onChange }) {
  const { distanceMeters } = wish;
  const minutes = Math.max(0, wish.minutes || 0);
  const [measure, steps, value, text] = distanceMeters
    ? [
        "distanceMeters",
        METERS,
        distanceMeters,
        formatDistance(distanceMeters, READER),
      ]
    : ["minutes", MINUTES, minutes, formatMinutes(minutes)];
  return (
    <Stepper
      label="Length of the ride"
      noun={wish.isLoop ? "loop" : "ride"}
      {...{ steps, value, text }}
      onChange={(next) => onChange({ length: { [measure]: next } })}
    />
  );
}
