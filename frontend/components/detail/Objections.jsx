import { View } from "react-native";
import Card from "@/components/shared/Card";
import Row from "@/components/shared/Row";

/** What a reader can do about a ride that they object to. */
export default function Objections({ isHidden, onReport, onHide, onShow }) {
  return (
    <Card>
      <View>
        <Row icon="flag-outline" label="Report this ride" onPress={onReport} />
        {isHidden ? (
          <Row
            icon="eye-outline"
            label="Show this organizer again"
            detail="Their rides are hidden from Discover"
            onPress={onShow}
          />
        ) : (
          <Row
            icon="eye-off-outline"
            label="Hide this organizer"
            detail="Keeps their rides out of Discover"
            onPress={onHide}
          />
        )}
      </View>
    </Card>
  );
}
