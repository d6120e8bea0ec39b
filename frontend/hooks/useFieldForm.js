import { useState } from "react";
import { check } from "#rules";

/**
 * A form of one field. `submit` checks the text against the joi schema, hands
 * the tidied value to `save`, and shows either's refusal beside the field.
 */
export default function useFieldForm(schema, save, initial = "") {
  const [text, setText] = useState(initial);
  const [error, setError] = useState(null);
  const [busy, setBusy] = useState(false);

  async function submit() {
    if (busy) return;
    const { value, message } = check(schema, text);
    setError(message);
    if (message) return;
    setBusy(true);
    try {
      await save(value);
    } catch (failure) {
      setError(failure.message);
    } finally {
      setBusy(false);
    }
  }

  function onChangeText(next) {
    setText(next);
    setError(null);
  }

  return {
    busy,
    submit,
    field: { value: text, error, onChangeText, onSubmitEditing: submit },
  };
}
