import { STYLE_LABELS } from "#rules";
import Segments from "@/components/shared/Segments";
import Field from "../parts/Field";
import AvoidField from "../roads/AvoidField";
import { otherMeasureOf } from "./LengthStepper";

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
const STYLES = ["noMotorways", "twisty", "extraTwisty"].map((value) => ({
  value,
  label: STYLE_LABELS[value],
}));

/** The rarer things to ask of suggestions. */
export default function WishOptions({ wish, plan, actions }) {
  const { changeWish } = actions;
  const measure = wish.distanceMeters ? "distanceMeters" : "minutes";
  return (
    <>
      <Field label="Roads">
        <Segments
          label="Style of the ride"
          options={STYLES}
          value={wish.style}
          onChange={(style) => changeWish({ style })}
        />
      </Field>
      <AvoidField plan={plan} actions={actions} />
      <Field label="Direction">
        <Segments
          label="Direction"
          options={HEADINGS}
          value={wish.heading ?? "any"}
          onChange={(value) =>
            changeWish({ heading: value === "any" ? undefined : value })
          }
        />
      </Field>
      <Field label="Length">
        <Segments
          label="Measure"
          options={MEASURES}
          value={measure}
          onChange={(next) =>
            next === measure || changeWish({ length: otherMeasureOf(wish) })
          }
        />
      </Field>
    </>
  );
}
