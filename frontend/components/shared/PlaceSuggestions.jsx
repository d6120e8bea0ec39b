import { ActivityIndicator, StyleSheet, Text, View } from "react-native";
import { colors, space, type } from "@/constants/theme";
import Banner from "./Banner";
import Row from "./Row";

const KIND_ICONS = {
  city: "business-outline",
  town: "business-outline",
  village: "home-outline",
  hamlet: "home-outline",
  street: "trail-sign-outline",
  postcode: "mail-outline",
  fuel: "speedometer-outline",
  cafe: "cafe-outline",
  food: "restaurant-outline",
  pass: "triangle-outline",
  viewpoint: "eye-outline",
  lodging: "bed-outline",
  parking: "car-outline",
  ferry: "boat-outline",
  sight: "camera-outline",
  shop: "storefront-outline",
  coordinates: "locate-outline",
};

/** Shows what `usePlaceSearch` returns. */
export default function PlaceSuggestions({
  results,
  loading,
  error,
  retry,
  onPick,
}) {
  if (error) {
    // A refusal says what to type instead, and would only be given again.
    const isRefusal = [400, 422].includes(error.status);
    return (
      <Banner
        tone={isRefusal ? "info" : "danger"}
        text={error.message}
        actionLabel={isRefusal ? undefined : "Retry"}
        onAction={retry}
      />
    );
  }
  if (!results?.length) {
    if (loading) {
      return (
        <ActivityIndicator
          aria-label="Searching"
          color={colors.primary}
          style={styles.note}
        />
      );
    }
    return (
      results && (
        <Text role="status" style={[type.detail, styles.note]}>
          No place by that name in the mapped region
        </Text>
      )
    );
  }
  return (
    <View
      role="group"
      aria-label="Suggestions"
      aria-busy={loading}
      style={styles.list}
    >
      {results.map((place, index) => (
        <Row
          key={index}
          icon={KIND_ICONS[place.kind] ?? "location-outline"}
          label={place.name}
          detail={place.detail}
          onPress={() => onPick(place)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs },
  note: { padding: space.md, textAlign: "center" },
});
