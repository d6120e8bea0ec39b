import Joi from "joi";
import { StyleSheet } from "react-native";
import { LONG_CODE_START } from "#rules";
import Banner from "@/components/shared/Banner";
import Button from "@/components/shared/Button";
import TextField from "@/components/shared/TextField";
import { type } from "@/constants/theme";
import useFieldForm from "@/hooks/useFieldForm";

const codeSchema = Joi.string()
  .replace(/\s/g, "")
  .messages({ "string.empty": "Enter the code from the e-mail" });

/** The usual code. The long one, for an address under attack, waits for Continue. */
function isComplete(typed) {
  const digits = typed.replace(/\s/g, "");
  return /^\d{6}$/.test(digits) && digits !== LONG_CODE_START;
}

/** `mailed` is false on a server with no mail set up, which prints the code instead. */
export default function CodeStep({ email, mailed, onSubmit, onResend }) {
  const { field, busy, submit } = useFieldForm(
    codeSchema,
    onSubmit,
    "",
    isComplete,
  );

  function resend() {
    field.onChangeText("");
    onResend();
  }

  return (
    <>
      {!mailed && (
        <Banner
          icon="terminal-outline"
          text="This server sends no mail yet. Your code is in the terminal where it runs."
        />
      )}
      <TextField
        {...field}
        label="Code"
        hint={`For ${email}. A code works for 10 minutes. If no new one comes, the last may still work.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        autoFocus
        style={styles.code}
      />
      <Button label="Continue" loading={busy} onPress={submit} />
      <Button label="Send a new code" variant="quiet" onPress={resend} />
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: type.figure.fontSize,
    fontWeight: "600",
    letterSpacing: 4,
    textAlign: "center",
  },
});
