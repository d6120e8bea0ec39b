import { Text } from "react-native";
import { formatDayClock } from "#rules";
import Button from "@/components/shared/Button";
import Sheet from "@/components/shared/Sheet";
import { READER } from "@/config/reader";
import { type } from "@/constants/theme";

const goingText = (count) =>
  count === 0
    ? ""
    : `, and ${count} ${count === 1 ? "rider is" : "riders are"} going`;

/** Asks whether a changed draft is the `ride` that its unanswered Post made, or another. */
export default function EarlierPostSheet({
  ride,
  mayChange,
  onChoose,
  onClose,
}) {
  const when = formatDayClock(ride.kickoffAt, ride.zone, READER);
  const state = ride.canceledAt
    ? "was posted, and has since been canceled"
    : `is posted for ${when}${goingText(ride.goingCount)}`;
  return (
    <Sheet title="Your earlier Post went through" onClose={onClose}>
      <Text style={type.body}>
        “{ride.title}” {state}. This draft now differs from it.
      </Text>
      <Button
        label="Post as another ride"
        onPress={() => onChoose({ asAnother: true })}
      />
      {mayChange && (
        <Button
          label="Change the first ride"
          variant="secondary"
          onPress={() => onChoose({ over: ride })}
        />
      )}
    </Sheet>
  );
}
