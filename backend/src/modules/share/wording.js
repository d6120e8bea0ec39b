import {
  PACE_LABELS,
  PURPOSE_LABELS,
  characterWordsOf,
  finishText,
  formatDistance,
  formatDuration,
  formatKickoff,
  formatMinutes,
  isErasedRide,
  isLoopRide,
  legTextsOf,
  meetText,
  placeDetailOf,
  placesOfRide,
  rideClockOf,
  timetableOf,
} from "#rules";

export const kickoffText = (view, reader) =>
  formatKickoff(view.kickoffAt, view.zone, reader);

/** Leads some text with "Canceled" or "Sample" when the ride is one. */
export const marked = (view, text) =>
  `${view.canceledAt ? "Canceled: " : ""}${view.sample ? "Sample: " : ""}${text}`;

/** The marker's label for each of `placesOfRide`. */
const placeLabelsOf = (view) => [
  "A",
  ...view.stops.map((_, i) => String(i + 1)),
  isLoopRide(view) ? "A" : "B",
];

/** "Relaxed pace". A steady one is the default, which the organizer may never have weighed, so it goes unsaid. */
export const paceText = ({ pace = "steady" }) =>
  pace === "steady" ? "" : `${PACE_LABELS[pace]} pace`;

/** "Sweeping main roads, 14 turns, relaxed pace", or as much of that as is known. */
export function kindOfRideText(view, reader) {
  const roads = characterWordsOf(view, reader)?.summary;
  const pace = paceText(view);
  return roads && pace ? `${roads}, ${pace.toLowerCase()}` : (roads ?? pace);
}

function distanceText({ distanceMeters }, reader) {
  const inUnits = (units) => formatDistance(distanceMeters, { units });
  return reader ? inUnits(reader.units) : `${inUnits("km")} (${inUnits("mi")})`;
}

/** For previews and files. Where the reader is unknown, it gives both units. */
export function summaryText(view, reader) {
  const figures = `${distanceText(view, reader)}, ${formatDuration(view.durationSeconds)} riding`;
  if (isErasedRide(view)) return figures;
  const places = placesOfRide(view).map(({ name }) => name);
  return [
    meetText(view, reader),
    figures,
    kindOfRideText(view, reader),
    finishText(view, reader),
    places.join(" → "),
  ]
    .filter(Boolean)
    .join(". ");
}

export const cancelText = (view) =>
  view.cancelReason ? `Canceled: ${view.cancelReason}` : "Canceled";

/**
 * The timetable in words. A row has its `place`, its marker's `label`, its
 * `time`, its street and town in `where`, `what` happens there, and the `leg`
 * that leaves it, as `legTextsOf` gives it.
 */
export function timetableTextsOf(view, reader) {
  const clock = rideClockOf(view, reader);
  const legs = legTextsOf(view.legs, reader);
  const labels = placeLabelsOf(view);
  function whatOf({ place: { purpose, pauseMinutes }, arriveAt, leaveAt }) {
    if (!arriveAt) return view.meetMinutes ? "Leave" : "Start";
    if (!leaveAt) return "Finish";
    const pause =
      pauseMinutes > 0 &&
      `${formatMinutes(pauseMinutes)} stop, leave ${clock(leaveAt)}`;
    return (
      [PURPOSE_LABELS[purpose], pause].filter(Boolean).join(" · ") || "No pause"
    );
  }
  return timetableOf(view).map((row, i) => ({
    place: row.place,
    label: labels[i],
    time: clock(row.arriveAt ?? row.leaveAt),
    where: placeDetailOf(row.place),
    what: whatOf(row),
    leg: legs[i],
  }));
}
