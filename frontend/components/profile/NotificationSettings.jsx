import { useState } from "react";
import { Text, View } from "react-native";
import Banner from "@/components/shared/Banner";
import Card from "@/components/shared/Card";
import Row from "@/components/shared/Row";
import { type } from "@/constants/theme";
import Toggle from "./Toggle";

const KINDS = [
  ["joins", "person-add-outline", "Joins", "Someone joins your ride"],
  ["changes", "create-outline", "Changes", "Edits and messages"],
  ["cancels", "close-circle-outline", "Cancellations", "A ride is called off"],
  ["reminders", "alarm-outline", "Reminders", "24 hours and 1 hour before"],
];

/** `onChange({kind: on})` resolves once the save is over; until then the toggle shows the tap. */
export default function NotificationSettings({
  enabled,
  permission,
  onChange,
  onAllow,
  onOpenSettings,
}) {
  const [saving, setSaving] = useState({});

  async function toggle(kind) {
    if (saving[kind] !== undefined) return;
    const change = { [kind]: !enabled[kind] };
    setSaving((others) => ({ ...others, ...change }));
    await onChange(change);
    setSaving((others) => ({ ...others, [kind]: undefined }));
  }

  return (
    <Card title="Notifications">
      {permission === "denied" && (
        <Banner
          tone="caution"
          icon="notifications-off-outline"
          text="Off on this device"
          actionLabel="Turn on in Settings"
          onAction={onOpenSettings}
        />
      )}
      {permission === "unasked" && (
        <Banner
          icon="notifications-outline"
          text="Not yet on for this device"
          actionLabel="Turn on"
          onAction={onAllow}
        />
      )}
      <View>
        {KINDS.map(([kind, icon, label, detail]) => {
          const on = saving[kind] ?? enabled[kind];
          return (
            <Row
              key={kind}
              role="switch"
              aria-checked={on}
              icon={icon}
              label={label}
              detail={detail}
              onPress={() => toggle(kind)}
            >
              <Toggle value={on} />
            </Row>
          );
        })}
      </View>
      <Text style={type.detail}>
        {permission === "unavailable"
          ? "This browser can't show notifications. News shows here while the app is open, and otherwise comes by e-mail."
          : "While the app is closed, news comes by e-mail instead, and a reminder already on your phone can still show for a ride that was moved or canceled."}
      </Text>
    </Card>
  );
}
