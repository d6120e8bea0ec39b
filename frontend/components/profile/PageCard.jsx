import { useState } from "react";
import { Text, View } from "react-native";
import { FIELDS, PAGE_REVEALS } from "#rules";
import Address from "@/components/shared/Address";
import Button from "@/components/shared/Button";
import Card from "@/components/shared/Card";
import Row from "@/components/shared/Row";
import Sheet from "@/components/shared/Sheet";
import TextField from "@/components/shared/TextField";
import { type } from "@/constants/theme";
import useFieldForm from "@/hooks/useFieldForm";
import { linkTo } from "@/platform/links";

function TitleForm({ page, onSubmit }) {
  const { field, busy, submit } = useFieldForm(
    FIELDS.title,
    onSubmit,
    page?.title,
  );
  return (
    <>
      <TextField
        {...field}
        label="Page title"
        hint={page ? "The address stays the same." : PAGE_REVEALS}
        placeholder="Your club's name"
        enterKeyHint="done"
        autoFocus
      />
      <Button
        label={page ? "Save title" : "Make the page"}
        loading={busy}
        onPress={submit}
      />
    </>
  );
}

/** The organizer's page, or with a null `page` the offer of one. */
export default function PageCard({ page, onSave, onShare, onCopy, onDelete }) {
  const [naming, setNaming] = useState(false);

  async function save(title) {
    await onSave(title);
    setNaming(false);
  }

  return (
    <Card title="Your page">
      {page ? (
        <>
          <Text style={type.strong}>{page.title}</Text>
          <Address url={page.url} />
          <Text style={type.detail}>{PAGE_REVEALS}</Text>
          <View>
            <Row icon="share-outline" label="Share page" onPress={onShare} />
            <Row icon="copy-outline" label="Copy link" onPress={onCopy} />
            <Row icon="open-outline" label="Open page" {...linkTo(page.url)} />
            <Row
              icon="pencil-outline"
              label="Rename page"
              onPress={() => setNaming(true)}
            />
            <Row
              icon="trash-outline"
              label="Delete page"
              danger
              onPress={onDelete}
            />
          </View>
        </>
      ) : (
        <>
          <Text style={type.detail}>
            One link to pin in your club&apos;s chat. It lists your coming
            rides, and riders can follow it in their calendars.
          </Text>
          <Button
            label="Make your page"
            variant="secondary"
            onPress={() => setNaming(true)}
          />
        </>
      )}
      <Sheet
        visible={naming}
        title={page ? "Rename your page" : "Name your page"}
        onClose={() => setNaming(false)}
      >
        <TitleForm page={page} onSubmit={save} />
      </Sheet>
    </Card>
  );
}
