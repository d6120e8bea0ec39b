import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import Avatar from "@/components/shared/Avatar";
import Button from "@/components/shared/Button";
import Card from "@/components/shared/Card";
import Tag from "@/components/shared/Tag";
import { shrinking, space, type } from "@/constants/theme";

const FIRST_SHOWN = 8;

/** A list's card has the count but no names, so they may be missing. */
export default function Attendees({ ride, riderId }) {
  const [expanded, setExpanded] = useState(false);
  const { attendees = [], goingCount } = ride;
  const inOrder = [...attendees].sort(
    (a, b) => (b.id === riderId) - (a.id === riderId),
  );
  const shown = expanded ? inOrder : inOrder.slice(0, FIRST_SHOWN);
  return (
    <Card title={`${goingCount} going`}>
      {goingCount === 0 && (
        <Text style={type.detail}>Nobody has joined yet.</Text>
      )}
      {goingCount > 0 && !ride.attendees && (
        <Text style={type.detail}>Their names haven&apos;t loaded.</Text>
      )}
      {shown.length > 0 && (
        <View role="list" aria-label="Riders going" style={styles.list}>
          {shown.map(({ id, displayName }) => (
            <View key={id} role="listitem" style={styles.rider}>
              <Avatar name={displayName} />
              <Text style={styles.name}>{displayName}</Text>
              {id === riderId && <Tag label="You" />}
            </View>
          ))}
        </View>
      )}
      {shown.length < attendees.length && (
        <Button
          label={`Show all ${attendees.length}`}
          variant="secondary"
          compact
          onPress={() => setExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  rider: { flexDirection: "row", alignItems: "center", gap: space.md },
  name: { ...type.body, ...shrinking },
});
