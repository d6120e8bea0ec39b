import { useRef, useState } from "react";
import { check } from "#rules";

/**
 * A form of one field. `submit` checks the text against the joi schema, hands
 * the tidied value to `save`, and shows either's refusal beside the field. Text
 * that `isComplete` submits itself.
 */
export default function useFieldForm(schema, save, initial = "", isComplete) {
  const [text, setText] = useState(initial);
  const [error, setError] = useState(null);
  const [busy, setBusy] = useState(false);
  // Two taps can come before `busy` has been drawn.
  const isSaving = useRef(false);

  async function send(typed) {
    if (isSaving.current) return;
    const { value, message } = check(schema, typed);
    setError(message);
    if (message) return;
    isSaving.current = true;
    setBusy(true);
    try {
      await save(value);
    } catch (failure) {
      setError(failure.message);
    } finally {
      isSaving.current = false;
      setBusy(false);
    }
  }

  const submit = () => send(text);

  function onChangeText(next) {
    setText(next);
    setError(null);
    if (isComplete?.(next)) send(next);
  }

  return {
    busy,
    submit,
    field: { value: text, error, onChangeText, onSubmitEditing: submit },
  };
}
