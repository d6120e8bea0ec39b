import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Button from "@/components/shared/Button";
import Cover from "@/components/shared/Cover";
import Screen from "@/components/shared/Screen";
import { colors, radius } from "@/constants/theme";
import RideMap from "./RideMap";

/** The route on a still map that scrolls with the page, and opens to one that can be explored. */
export default function RouteOverview({ ride, region }) {
  const [exploring, setExploring] = useState(false);
  const { bottom } = useSafeAreaInsets();
  const close = () => setExploring(false);
  return (
    <View style={styles.frame}>
      <RideMap ride={ride} region={region} style={styles.preview} />
      <Button
        label="Explore the map"
        icon="expand-outline"
        variant="quiet"
        compact
        onPress={() => setExploring(true)}
      />
      {exploring && (
        <Cover label="Route map" onClose={close}>
          <Screen
            title="Route"
            subtitle={ride.title}
            scroll={false}
            onBack={close}
          >
            <RideMap
              ride={ride}
              region={region}
              insets={{ bottom }}
              interactive
              controls
            />
          </Screen>
        </Cover>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  preview: { height: 250 },
});
