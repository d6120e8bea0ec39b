import {
  cautionsOf as cautionsOfRoute,
  formatDistance,
  includesPosition,
} from "#rules";
import { READER } from "@/config/reader";
import { movedText, roadText } from "../routeWords";

/** Tolls, ferries and motorways are kept off by the plan's options instead. */
const AVOIDED_BY_SPOT = ["closed", "ford", "unpaved", "narrow"];

const LOST_REASONS = {
  gone: "is closed or gone from the map",
  barred: "can't be ridden this way",
};

const lostText = ({ distanceMeters, road, place, reason }) =>
  `${formatDistance(distanceMeters, READER)} of ${roadText(road)}${place ? ` near ${place}` : ""} ${LOST_REASONS[reason]}`;

const longestFirst = (stretches = []) =>
  [...stretches].sort((a, b) => b.distanceMeters - a.distanceMeters);

/**
 * Where a route could not keep its roads. A posted ride's line stays until its
 * organizer chooses to go round; any other has gone round already. `answer` is
 * the button beside it, with the name of its action.
 */
export function roadChangesOf({ draft, route }) {
  const understood = { label: "OK", action: "dismissChanges" };
  return [
    ...longestFirst(route.detours).map((stretch) => ({
      ...stretch,
      text: lostText(stretch),
      isClosure: true,
      answer: { label: "Go round", action: "takeDetours" },
    })),
    ...longestFirst(draft.plan.rerouted).map((stretch) => ({
      ...stretch,
      text: `Rerouted: ${lostText(stretch)}`,
      answer: understood,
    })),
    ...(draft.isRoutedAfresh
      ? [
          {
            text: "This older draft was routed afresh. Check its roads",
            answer: understood,
          },
        ]
      : []),
  ];
}

const stretchesOf = ({ warnings, fuelGaps }) =>
  cautionsOfRoute({ warnings, fuelGaps }, READER, Infinity).map(
    ({ kind, text, warnings: [warning] }) => ({
      ...warning,
      text,
      isClosure: kind === "closed",
      isAvoidable: AVOIDED_BY_SPOT.includes(kind),
    }),
  );

const unavoidedOf = (avoided, avoidRoads) =>
  avoidRoads.flatMap((spot, i) =>
    avoided[i].isRidden
      ? {
          ...spot,
          text: `Still on ${roadText(avoided[i].road)}: there is no way round`,
        }
      : [],
  );

const movedOf = (rows) =>
  rows
    .filter(
      ({ offMeters, marker, index }) => offMeters && marker.index === index,
    )
    .map(({ name, point: { lat, lng }, offMeters }) => ({
      lat,
      lng,
      text: `${name}: ${movedText(offMeters)}`,
    }));

/**
 * What a plan's route warns of, as `{text, lat?, lng?, fromIndex?, toIndex?,
 * polyline?, isClosure?, isAvoidable?, answer?}`. Changed roads and closures lead,
 * and then what is not as it was asked for.
 */
export function cautionsOf({ route, rows, draft, avoided, isReady }) {
  if (!route) return [];
  const { avoidRoads } = draft.plan;
  const stretches = stretchesOf(route).map((stretch) => ({
    ...stretch,
    isAvoidable:
      isReady && stretch.isAvoidable && !includesPosition(avoidRoads, stretch),
  }));
  return [
    ...roadChangesOf({ draft, route }),
    ...stretches.filter(({ isClosure }) => isClosure),
    ...unavoidedOf(avoided, avoidRoads),
    ...movedOf(rows),
    ...stretches.filter(({ isClosure }) => !isClosure),
  ];
}

/** The button that a caution offers, if any. */
export const answerOf = ({ answer, isAvoidable }) =>
  isAvoidable ? { label: "Avoid", action: "avoidRoad" } : answer;
