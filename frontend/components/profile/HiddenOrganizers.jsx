import { Text, View } from "react-native";
import Button from "@/components/shared/Button";
import Card from "@/components/shared/Card";
import Row from "@/components/shared/Row";
import { type } from "@/constants/theme";

export default function HiddenOrganizers({ organizers, onShow }) {
  if (organizers.length === 0) return null;
  return (
    <Card title="Hidden organizers">
      <Text style={type.detail}>
        Their rides stay out of Discover on this device.
      </Text>
      <View>
        {organizers.map((organizer) => (
          <Row
            key={organizer.id}
            icon="eye-off-outline"
            label={organizer.displayName}
          >
            <Button
              label="Show"
              aria-label={`Show ${organizer.displayName}`}
              variant="quiet"
              compact
              onPress={() => onShow(organizer)}
            />
          </Row>
        ))}
      </View>
    </Card>
  );
}
