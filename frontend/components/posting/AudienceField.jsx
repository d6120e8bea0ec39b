import { Text, View } from "react-native";
import { AUDIENCES, AUDIENCE_TEXTS, LINK_REVEALS } from "#rules";
import Card from "@/components/shared/Card";
import Row from "@/components/shared/Row";
import { type } from "@/constants/theme";

const LABEL = "Who can find it";

export default function AudienceField({ value, onChange }) {
  return (
    <Card title={LABEL}>
      <View role="radiogroup" aria-label={LABEL}>
        {AUDIENCES.map((audience) => (
          <Row
            key={audience}
            role="radio"
            aria-checked={audience === value}
            icon={audience === value ? "radio-button-on" : "radio-button-off"}
            {...AUDIENCE_TEXTS[audience]}
            onPress={() => onChange(audience)}
          />
        ))}
      </View>
      <Text style={type.detail}>{LINK_REVEALS}</Text>
    </Card>
  );
}
