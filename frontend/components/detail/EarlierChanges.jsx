import { Text } from "react-native";
import Card from "@/components/shared/Card";
import { type } from "@/constants/theme";
import { updatedText } from "./RideBanners";

/** The latest change has a banner of its own. */
export default function EarlierChanges({ ride }) {
  const earlier = ride.changes?.slice(1) ?? [];
  if (earlier.length === 0) return null;
  return (
    <Card title="Earlier changes">
      {earlier.map((change, index) => (
        <Text key={index} style={type.detail}>
          {updatedText(change, ride.zone)}
        </Text>
      ))}
    </Card>
  );
}
