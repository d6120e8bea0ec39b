import { LIMITS, formatMinutes } from "#rules";
import Stepper from "../parts/Stepper";

const STEPS = [
  ...[0, 5, 10, 15, 20, 30, 45, 60, 75, 90, 120, 150],
  ...Array.from(
    { length: LIMITS.pauseMinutes / 60 - 2 },
    (_, i) => 60 * (i + 3),
  ),
];

export default function PauseStepper({ name, minutes = 0, onChange }) {
  return (
    <Stepper
      label={`Pause at ${name}`}
      noun="pause"
      steps={STEPS}
      value={minutes}
      text={minutes > 0 ? formatMinutes(minutes) : "No pause"}
      onChange={onChange}
    />
  );
}
