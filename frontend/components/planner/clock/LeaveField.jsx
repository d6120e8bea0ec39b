import KickoffPicker from "@/components/posting/KickoffPicker";
import Field from "../parts/Field";

/** The leaving time, which is step 2's kickoff. */
export default function LeaveField({ plan, actions }) {
  const start = plan.rows.find(({ role }) => role === "start");
  return (
    <Field label={start ? `Leave ${start.name}` : "Leave"}>
      <KickoffPicker
        label="Leaving"
        value={plan.draft.kickoffLocal}
        onChange={actions.setKickoff}
      />
    </Field>
  );
}
