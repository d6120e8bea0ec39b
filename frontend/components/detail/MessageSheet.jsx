import { Text } from "react-native";
import { FIELDS, LIMITS, textLength } from "#rules";
import Button from "@/components/shared/Button";
import Sheet from "@/components/shared/Sheet";
import TextField from "@/components/shared/TextField";
import { type } from "@/constants/theme";
import useFieldForm from "@/hooks/useFieldForm";

const messageSchema = FIELDS.message.custom(
  (message, helpers) => message || helpers.message("Write your message first"),
);

/** Stays mounted while hidden, so that an unsent message is not lost. */
export default function MessageSheet({
  visible,
  goingCount,
  isUpcoming,
  onSend,
  onClose,
}) {
  const { field, busy, submit } = useFieldForm(messageSchema, send);

  async function send(message) {
    await onSend(message);
    field.onChangeText("");
  }

  const audience =
    goingCount === 0
      ? "Nobody has joined yet, but it"
      : "It goes to everyone who has joined, and";
  return (
    <Sheet visible={visible} title="Message riders" onClose={onClose}>
      <Text style={type.body}>
        {audience} stands on the ride for anyone who opens it.
      </Text>
      <TextField
        {...field}
        label="Message"
        hint={`${textLength(field.value)} of ${LIMITS.message.max} characters`}
        placeholder={
          isUpcoming
            ? "The café is cash only"
            : "Puncture, 30 minutes late at lunch"
        }
        multiline
        autoFocus
      />
      <Button label="Send" loading={busy} onPress={submit} />
    </Sheet>
  );
}
