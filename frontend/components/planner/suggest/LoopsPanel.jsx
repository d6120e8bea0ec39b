import { StyleSheet, Text, View } from "react-native";
import {
  UNREACHABLE,
  characterWordsOf,
  choiceColorsOf,
  formatDistance,
  formatDuration,
  formatList,
  rideClockOf,
} from "#rules";
import Button from "@/components/shared/Button";
import { READER } from "@/config/reader";
import { space, type } from "@/constants/theme";
import PlaceRow from "../along/PlaceRow";
import Awaited from "../parts/Awaited";
import ChoiceRow from "../parts/ChoiceRow";
import Panel from "../parts/Panel";
import { dotted, wishedRoadText } from "../routeWords";
import LengthStepper from "./LengthStepper";

const LIST_HEIGHT = 250;

/** "From Peel, by Mountain Road and Ramsey": all that the suggestions keep. */
function keptText({ rows: [start, ...others] }, { rideRoads, isLoop }) {
  const places = others
    .filter(({ marker }) => marker !== start.marker)
    .map(({ name }) => name);
  const to = isLoop ? "" : ` to ${places.pop()}`;
  const by = [
    ...rideRoads.map(wishedRoadText),
    ...(places.length > 2 ? [`${places.length} stops`] : places),
  ];
  return `From ${start.name}${to}${by.length > 0 ? `, by ${formatList(by)}` : ""}`;
}

/** A refusal names the place or the road at fault, rather than "these points". */
function explained(error, { rows }, { rideRoads, refusal }) {
  if (refusal) return { status: 422, message: refusal };
  const { reason, pointIndex, roadIndex } = error?.data ?? {};
  if (!UNREACHABLE[reason]) return error;
  const { name = "The road" } =
    rideRoads[roadIndex] ?? rows[pointIndex] ?? rows[0];
  return { status: error.status, message: `${name}: ${UNREACHABLE[reason]}` };
}

/** A suggestion's row in words. With the clock on, it leads with when the group would finish. */
function wordsOf(route, { timesOf, wish }) {
  const times = timesOf(route);
  const { kind, turns, lanes, via } = characterWordsOf(route, READER) ?? {};
  const length = times
    ? `${wish.isLoop ? "Back" : "Arrive"} ${rideClockOf(times, READER)(times.finishAt)}`
    : formatDuration(route.durationSeconds);
  return {
    title: dotted(length, formatDistance(route.distanceMeters, READER)),
    isCaution: times?.isLate,
    aside: turns,
    notes: [dotted(kind, lanes), via],
  };
}

/** Rides that keep the plan's places, to compare and take. */
export default function LoopsPanel({ editor, actions, choices, onClose }) {
  const { plan, tool, loops: suggested } = editor;
  const { wish, loops, taken, offers, note, isCurrent, hasOtherStops } =
    suggested;
  if (!plan.points[0]) return null;
  const colors = choiceColorsOf(choices);
  const noun = wish.isLoop ? "loops" : "rides";

  const renderOffer = (place) => (
    <PlaceRow
      key={place.id}
      place={place}
      day={plan.timedRide}
      isOffer
      isSelected={place.id === tool.shown}
      canAdd={plan.isReady}
      onSelect={({ id }) => editor.show(id)}
      onAdd={actions.addPlace}
    />
  );
  const halt = offers.find(({ kind }) => kind !== "fuel");

  const renderLoop = (loop, index) =>
    (loop === taken || !hasOtherStops) && (
      <ChoiceRow
        key={index}
        {...wordsOf(
          loop === taken && plan.isReady ? plan.route : loop,
          suggested,
        )}
        color={colors[index]}
        isTaken={loop === taken}
        disabled={!isCurrent}
        onPoint={(isOver) => editor.show(isOver ? index : undefined)}
        onPress={() => loop === taken || actions.takeLoop(loop)}
      />
    );

  return (
    <Panel
      title={wish.isLoop ? "Suggest a loop" : "The long way"}
      subtitle={keptText(plan, wish)}
      footer={halt && renderOffer(halt)}
      onClose={onClose}
    >
      <View style={styles.wish}>
        <LengthStepper wish={wish} onChange={actions.changeWish} />
        <Button
          label="Plan the day"
          style={styles.day}
          variant="secondary"
          compact
          onPress={actions.openDay}
        />
      </View>
      <Awaited
        error={explained(suggested.error, plan, wish)}
        isLoading={!loops}
        label={`Finding ${noun}`}
        height={LIST_HEIGHT}
        onRetry={suggested.retry}
      />
      {note && isCurrent ? (
        <Text role="status" style={type.detail}>
          {note}
        </Text>
      ) : null}
      {loops?.length > 0 && (
        <>
          <View
            role="radiogroup"
            aria-label={wish.isLoop ? "Loops" : "Rides"}
            aria-busy={!isCurrent}
          >
            {loops.map(renderLoop)}
          </View>
          {offers.filter((place) => place !== halt).map(renderOffer)}
          <Button
            label={
              hasOtherStops ? `More ${noun} with these stops` : `More ${noun}`
            }
            icon="refresh-outline"
            variant="quiet"
            compact
            loading={!isCurrent}
            onPress={suggested.more}
          />
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  wish: {
    flexDirection: "row",
    justifyContent: "space-between",
    gap: space.sm,
  },
  day: { flex: 1 },
});
