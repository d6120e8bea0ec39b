import { useState } from "react";
import { FlatList, StyleSheet, Text, View } from "react-native";
import Banner from "@/components/shared/Banner";
import Loading from "@/components/shared/Loading";
import { space, type } from "@/constants/theme";
import Panel from "../parts/Panel";
import RouteNameForm from "./RouteNameForm";
import SaveControls from "./SaveControls";
import SavedRouteRow from "./SavedRouteRow";

const EMPTY_TEXT =
  "Routes that you save are kept with your account, so you can plan at a desk and post from your phone.";

/** Takes what `useSavedRoutes` returns, and `onClose`. */
export default function SavedRoutesPanel(props) {
  const { routes, error, busy, current, onRetry, onClose } = props;
  const [unfoldedId, setUnfoldedId] = useState(null);
  const [naming, setNaming] = useState(null);

  function actionsOf(route) {
    const run = (action) => () => {
      setUnfoldedId(null);
      action(route);
    };
    const rename = () =>
      setNaming({
        name: route.name,
        onSubmit: (name) => props.onRename(route, name),
      });
    return [
      { label: "Rename", onPress: run(rename) },
      { label: "Copy", onPress: run(props.onCopy) },
      route.sketch && { label: "Export GPX", onPress: run(props.onExport) },
      { label: "Remove", variant: "danger", onPress: run(props.onRemove) },
    ].filter(Boolean);
  }

  // The form has the panel to itself, so that a phone's keyboard covers nothing.
  if (naming) {
    return (
      <Panel title="Saved routes" onClose={onClose}>
        <RouteNameForm {...naming} onClose={() => setNaming(null)} />
      </Panel>
    );
  }

  const header = (
    <View style={styles.header}>
      {current && (
        <SaveControls
          current={current}
          busy={busy}
          onName={() =>
            setNaming({
              name: current.suggestedName,
              onSubmit: props.onSaveAsNew,
            })
          }
          onSaveChanges={props.onSaveChanges}
          onSaveOverOther={props.onSaveOverOther}
        />
      )}
      {error && (
        <Banner
          tone="caution"
          text={error.message}
          actionLabel="Retry"
          onAction={onRetry}
        />
      )}
      {routes?.length === 0 && <Text style={type.detail}>{EMPTY_TEXT}</Text>}
      {!routes && !error && <Loading />}
    </View>
  );

  return (
    <Panel title="Saved routes" scroll={false} onClose={onClose}>
      <FlatList
        data={routes ?? []}
        keyExtractor={({ id }) => id}
        windowSize={5}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        renderItem={({ item: route }) => (
          <SavedRouteRow
            route={route}
            actions={actionsOf(route)}
            isUnfolded={route.id === unfoldedId}
            onOpen={() => props.onOpen(route)}
            onToggle={() =>
              setUnfoldedId(route.id === unfoldedId ? null : route.id)
            }
          />
        )}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  header: { gap: space.sm, paddingBottom: space.sm },
});
