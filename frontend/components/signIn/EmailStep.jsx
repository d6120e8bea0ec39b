import { FIELDS } from "#rules";
import Button from "@/components/shared/Button";
import TextField from "@/components/shared/TextField";
import useFieldForm from "@/hooks/useFieldForm";

export default function EmailStep({ email, onSubmit }) {
  const { field, busy, submit } = useFieldForm(FIELDS.email, onSubmit, email);
  return (
    <>
      <TextField
        {...field}
        label="E-mail address"
        hint="We'll send you a code. No password needed."
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        autoFocus
      />
      <Button label="Send code" loading={busy} onPress={submit} />
    </>
  );
}
