import { Text } from "react-native";
import { FIELDS, LIMITS, textLength } from "#rules";
import Button from "@/components/shared/Button";
import Sheet from "@/components/shared/Sheet";
import TextField from "@/components/shared/TextField";
import { type } from "@/constants/theme";
import useFieldForm from "@/hooks/useFieldForm";

/** Stays mounted while hidden, so that an unsent report is not lost. */
export default function ReportSheet({ visible, onReport, onClose }) {
  const { field, busy, submit } = useFieldForm(FIELDS.reportReason, send);

  async function send(reason) {
    await onReport(reason);
    field.onChangeText("");
  }

  return (
    <Sheet visible={visible} title="Report this ride" onClose={onClose}>
      <Text style={type.body}>
        This goes to whoever runs this server, who can take the ride down. It
        doesn&apos;t say who you are.
      </Text>
      <TextField
        {...field}
        onSubmitEditing={undefined}
        label="What is wrong? (optional)"
        hint={`${textLength(field.value)} of ${LIMITS.reportReason.max} characters`}
        placeholder="It's an advert, not a ride"
        multiline
      />
      <Button label="Send report" loading={busy} onPress={submit} />
    </Sheet>
  );
}
