import { useState } from "react";
import { FIELDS, check } from "#rules";
import TextField from "@/components/shared/TextField";

/** Renames as the rider types. Text that is no name leaves the last good one. */
export default function NameField({ name, autoFocus, onRename }) {
  const [typed, setTyped] = useState(null);

  function handleChange(text) {
    setTyped(text);
    const { value, message } = check(FIELDS.placeName, text);
    if (!message) onRename(value);
  }

  return (
    <TextField
      label="Name"
      value={typed ?? name}
      error={typed === null ? null : check(FIELDS.placeName, typed).message}
      autoFocus={autoFocus}
      selectTextOnFocus
      enterKeyHint="done"
      onChangeText={handleChange}
      onBlur={() => setTyped(null)}
    />
  );
}
