import { FIELDS } from "#rules";
import Button from "@/components/shared/Button";
import TextField from "@/components/shared/TextField";
import useFieldForm from "@/hooks/useFieldForm";

export default function NameForm({ name, onSubmit }) {
  const { field, busy, submit } = useFieldForm(
    FIELDS.displayName,
    onSubmit,
    name,
  );
  return (
    <>
      <TextField
        {...field}
        label="Display name"
        hint="Anyone who opens a ride that you post or join can see it, guests too."
        autoComplete="nickname"
        autoCapitalize="words"
        enterKeyHint="done"
        autoFocus
      />
      <Button label="Save name" loading={busy} onPress={submit} />
    </>
  );
}
