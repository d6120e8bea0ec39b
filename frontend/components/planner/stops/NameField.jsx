import { useState } from "react";
import { FIELDS, check } from "#rules";
import TextField from "@/components/shared/TextField";

/** Renames as the rider types. While the text is no name, the place has its old one. */
export default function NameField({ row, autoFocus, onRename, onRestore }) {
  const [typing, setTyping] = useState(null);
  const before = typing?.before ?? row;

  function handleChange(text) {
    setTyping({ text, before });
    const { value, message } = check(FIELDS.placeName, text);
    if (message) onRestore(before.point);
    else onRename(value);
  }

  return (
    <TextField
      label="Name"
      value={typing?.text ?? row.name}
      placeholder={before.name}
      error={typing?.text ? check(FIELDS.placeName, typing.text).message : null}
      autoFocus={autoFocus}
      selectTextOnFocus
      enterKeyHint="done"
      onChangeText={handleChange}
      onBlur={() => setTyping(null)}
    />
  );
}
