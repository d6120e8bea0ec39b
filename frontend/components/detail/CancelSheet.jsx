import { Text } from "react-native";
import { FIELDS } from "#rules";
import Button from "@/components/shared/Button";
import Sheet from "@/components/shared/Sheet";
import TextField from "@/components/shared/TextField";
import { type } from "@/constants/theme";
import useFieldForm from "@/hooks/useFieldForm";

/** Stays mounted while hidden, so that a typed reason is not lost. */
export default function CancelSheet({ visible, onCancelRide, onClose }) {
  const { field, busy, submit } = useFieldForm(
    FIELDS.cancelReason,
    onCancelRide,
  );
  return (
    <Sheet visible={visible} title="Cancel this ride?" onClose={onClose}>
      <Text style={type.body}>
        Everyone going will be told. This can&apos;t be undone.
      </Text>
      <TextField
        {...field}
        onSubmitEditing={undefined}
        label="Reason (optional)"
        hint="Shown in the app and on the public link."
        placeholder="Ice on the pass"
      />
      <Button
        label="Yes, cancel the ride"
        variant="danger"
        loading={busy}
        onPress={submit}
      />
      <Button label="Keep the ride" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
