import { StyleSheet, View } from "react-native";
import { FIELDS } from "#rules";
import Button from "@/components/shared/Button";
import TextField from "@/components/shared/TextField";
import { space } from "@/constants/theme";
import useFieldForm from "@/hooks/useFieldForm";

export default function RouteNameForm({ name, onSubmit, onClose }) {
  const { field, busy, submit } = useFieldForm(
    FIELDS.routeName,
    (value) => onSubmit(value).then(onClose),
    name,
  );
  return (
    <View style={styles.form}>
      <TextField
        {...field}
        label="Route name"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
      />
      <View style={styles.buttons}>
        <Button
          label="Cancel"
          variant="secondary"
          compact
          onPress={onClose}
          style={styles.button}
        />
        <Button
          label="Save"
          compact
          loading={busy}
          onPress={submit}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.sm, paddingBottom: space.sm },
  buttons: { flexDirection: "row", gap: space.sm },
  button: { flex: 1 },
});
