import { useState } from "react";
import { Text } from "react-native";
import { FIELDS } from "#rules";
import Button from "@/components/shared/Button";
import Sheet from "@/components/shared/Sheet";
import TextField from "@/components/shared/TextField";
import { type } from "@/constants/theme";
import useFieldForm from "@/hooks/useFieldForm";

const ASKING = {
  text: "Everyone going will be told. This can't be undone.",
  label: "Reason (optional)",
  submit: "Yes, cancel the ride",
  leave: "Keep the ride",
};

/** The sheet's words after a try, by the `code` of its failure. */
const AFTER = {
  unanswered: {
    ...ASKING,
    text: "The ride may already be canceled. Trying again does no harm.",
    submit: "Try again",
    leave: "Check later",
  },
  rideStarted: {
    text: "It is too late to cancel, but your riders can still get a message.",
    label: "Message",
    submit: "Send as a message",
    leave: "Send nothing",
  },
};

/** Stays mounted while hidden, so that a typed reason is not lost. */
export default function CancelSheet({
  visible,
  onCancelRide,
  onMessage,
  onClose,
}) {
  const [words, setWords] = useState(ASKING);
  const { field, busy, submit } = useFieldForm(FIELDS.cancelReason, send);

  async function send(reason) {
    if (words === AFTER.rideStarted)
      return onMessage(reason || "The ride is off");
    try {
      await onCancelRide(reason);
    } catch (error) {
      setWords(AFTER[error.code] ?? ASKING);
      if (error.code !== "rideStarted") throw error;
      field.onChangeText(`The ride is off. ${reason}`.trim());
    }
  }

  return (
    <Sheet visible={visible} title="Cancel this ride?" onClose={onClose}>
      <Text style={type.body}>{words.text}</Text>
      <TextField
        {...field}
        onSubmitEditing={undefined}
        label={words.label}
        hint="Shown in the app and on the public link."
        placeholder="Ice on the pass"
      />
      <Button
        label={words.submit}
        variant="danger"
        loading={busy}
        onPress={submit}
      />
      <Button
        label={words.leave}
        variant="secondary"
        disabled={busy}
        onPress={onClose}
      />
    </Sheet>
  );
}
