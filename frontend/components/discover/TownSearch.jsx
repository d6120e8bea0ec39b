import { useState } from "react";
import { Keyboard, StyleSheet, TextInput, View } from "react-native";
import Icon from "@/components/shared/Icon";
import IconButton from "@/components/shared/IconButton";
import PlaceSuggestions from "@/components/shared/PlaceSuggestions";
import { colors, radius, size, space, type } from "@/constants/theme";
import usePlaceSearch from "@/hooks/usePlaceSearch";

const LABEL = "Town or postal code";

/** Where to look for rides. `onChoose` gets a place, or null when the box is cleared. */
export default function TownSearch({ place, near, onChoose, onLocate }) {
  const [typed, setTyped] = useState(null);
  const search = usePlaceSearch(typed ?? "", near, choose);
  const text = typed ?? place?.name ?? "";

  function choose(chosen) {
    setTyped(null);
    Keyboard.dismiss();
    onChoose(chosen);
  }

  return (
    <>
      <View style={styles.box}>
        <Icon name="location-outline" style={styles.pin} />
        <TextInput
          aria-label={LABEL}
          placeholder={LABEL}
          placeholderTextColor={colors.muted}
          value={text}
          autoCorrect={false}
          enterKeyHint="search"
          onChangeText={setTyped}
          onSubmitEditing={search.submit}
          style={styles.input}
        />
        {text || place ? (
          <IconButton
            icon="close-circle"
            label="Clear the place"
            color={colors.muted}
            onPress={() => choose(null)}
            style={styles.action}
          />
        ) : (
          <IconButton
            icon="locate-outline"
            label="Use my location"
            onPress={onLocate}
            style={styles.action}
          />
        )}
      </View>
      <PlaceSuggestions {...search} onPick={choose} />
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  pin: { position: "absolute", left: space.md },
  action: { position: "absolute", right: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control,
    paddingHorizontal: size.touch,
    borderRadius: radius.control,
    outlineColor: colors.primary,
    color: colors.text,
    fontSize: type.body.fontSize,
  },
});
