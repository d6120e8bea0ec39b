import { Text, View } from "react-native";
import {
  UNREACHABLE,
  curvinessOf,
  formatDistance,
  formatDuration,
} from "#rules";
import Button from "@/components/shared/Button";
import { READER } from "@/config/reader";
import { type } from "@/constants/theme";
import Awaited from "../parts/Awaited";
import ChoiceRow from "../parts/ChoiceRow";
import LoopWish from "./LoopWish";
import Panel from "../parts/Panel";
import PlaceRow from "../along/PlaceRow";
import { dotted } from "../routeWords";

const LIST_HEIGHT = 220;

const titleOf = (loop) =>
  dotted(
    formatDuration(loop.durationSeconds),
    formatDistance(loop.distanceMeters, READER),
  );

/** A start with no road is told why, and not that "these points" have no route. */
function explained(error) {
  const reason = UNREACHABLE[error?.data?.reason];
  return reason
    ? { status: error.status, message: `${reason}. Move the start.` }
    : error;
}

/** Three loops from the start. `suggested` is what `useLoops` returns. */
export default function LoopsPanel({
  start,
  suggested,
  colors,
  canAdd,
  hasRoom,
  onPoint,
  onTake,
  onShowPlace,
  onAddPlace,
  onClose,
}) {
  const { loops, taken, offers, note, error, isCurrent } = suggested;
  return (
    <Panel
      title="Suggest a loop"
      subtitle={dotted(`From ${start.name}`, start.address)}
      onClose={onClose}
    >
      <LoopWish
        wish={suggested.wish}
        hasRoom={hasRoom}
        onChange={suggested.setWish}
      />
      <Awaited
        error={explained(error)}
        isLoading={!loops}
        label="Finding loops"
        height={LIST_HEIGHT}
        onRetry={suggested.retry}
      />
      {note && isCurrent ? (
        <Text role="status" style={type.detail}>
          {note}
        </Text>
      ) : null}
      {loops?.length > 0 && (
        <View role="radiogroup" aria-label="Loops" aria-busy={!isCurrent}>
          {loops.map((loop, index) => (
            <ChoiceRow
              key={index}
              title={titleOf(loop)}
              aside={`${curvinessOf(loop.bendShare).percent}% bends`}
              detail={loop.via.join(", ")}
              color={colors[index]}
              isTaken={loop === taken}
              disabled={!isCurrent}
              onPoint={(isOver) => onPoint(isOver ? index : undefined)}
              onPress={() => loop === taken || onTake(loop)}
            />
          ))}
        </View>
      )}
      {offers.length > 0 && <Text style={type.label}>On this loop</Text>}
      {offers.map((place) => (
        <PlaceRow
          key={place.id}
          place={place}
          canAdd={canAdd}
          onSelect={onShowPlace}
          onAdd={onAddPlace}
        />
      ))}
      {loops?.length > 0 && (
        <Button
          label="More loops"
          icon="refresh-outline"
          variant="quiet"
          compact
          loading={!isCurrent}
          onPress={suggested.more}
        />
      )}
    </Panel>
  );
}
