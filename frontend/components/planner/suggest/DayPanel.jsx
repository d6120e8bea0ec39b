import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { formatMinutes } from "#rules";
import { TimePicker } from "@/components/posting/KickoffPicker";
import Banner from "@/components/shared/Banner";
import Button from "@/components/shared/Button";
import { space, type } from "@/constants/theme";
import LeaveField from "../clock/LeaveField";
import PaceField from "../clock/PaceField";
import Field from "../parts/Field";
import Hint from "../parts/Hint";
import Panel from "../parts/Panel";
import FixedParts from "./FixedParts";
import LengthStepper from "./LengthStepper";
import WishOptions from "./WishOptions";

/**
 * A day as a captain says it, from top to bottom: leave here at eleven, over this
 * road, lunch there, home by two. "Back by" and the riding time each follow the other.
 */
export default function DayPanel({ editor, actions, onClose }) {
  const [hasOptions, setHasOptions] = useState(false);
  const {
    plan,
    loops: { wish },
  } = editor;
  if (!plan.points[0]) return null;
  const finish = wish.isLoop
    ? `Back at ${plan.rows[0].name}`
    : `Finish at ${plan.rows.at(-1).name}`;
  const isTimed = !wish.distanceMeters;

  const footer = (
    <>
      {wish.refusal && <Banner tone="danger" text={wish.refusal} />}
      <Button
        label="Find rides"
        disabled={Boolean(wish.refusal)}
        onPress={actions.findRides}
      />
    </>
  );

  return (
    <Panel
      title="Plan the day"
      closeLabel={null}
      footer={footer}
      onClose={onClose}
    >
      <LeaveField plan={plan} actions={actions} />
      <FixedParts editor={editor} actions={actions} />
      <Field label={isTimed ? `${finish} by` : finish}>
        <View style={styles.row}>
          {isTimed && (
            <TimePicker
              label="Back by"
              value={wish.backBy}
              onChange={(backBy) => actions.changeWish({ length: { backBy } })}
            />
          )}
          <Button
            label="Another finish"
            icon="flag-outline"
            variant="secondary"
            compact
            onPress={() => editor.openSearch("to")}
          />
        </View>
      </Field>
      <View style={styles.row}>
        <View>
          <Text style={type.label}>{isTimed ? "Riding time" : "Distance"}</Text>
          {wish.pauseMinutes > 0 && (
            <Hint>and {formatMinutes(wish.pauseMinutes)} of pauses</Hint>
          )}
        </View>
        <LengthStepper wish={wish} onChange={actions.changeWish} />
      </View>
      <PaceField plan={plan} actions={actions} />
      {hasOptions ? (
        <WishOptions wish={wish} plan={plan} actions={actions} />
      ) : (
        <Button
          label="Options"
          icon="options-outline"
          variant="quiet"
          compact
          onPress={() => setHasOptions(true)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.sm,
  },
});
