import { PACES, PACE_LABELS } from "#rules";
import Segments from "@/components/shared/Segments";
import Field from "../parts/Field";

const OPTIONS = PACES.map((value) => ({ value, label: PACE_LABELS[value] }));
const HINTS = {
  relaxed: "A big group, or time to look around",
  steady: "A few bikes that keep moving",
  brisk: "Quick, and within the limits",
};

export default function PaceField({ plan, actions }) {
  const { pace } = plan.draft.plan;
  return (
    <Field label="Pace" aside={HINTS[pace]}>
      <Segments
        label="Pace"
        options={OPTIONS}
        value={pace}
        onChange={(next) => actions.setOptions({ pace: next })}
      />
    </Field>
  );
}
