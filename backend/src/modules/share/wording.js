import {
  finishText,
  formatDistance,
  formatDuration,
  formatKickoff,
  isLoopRide,
  placesOfRide,
} from "#rules";

export const kickoffText = (view, reader) =>
  formatKickoff(view.kickoffAt, view.zone, reader);

/** Leads some text with "Canceled" or "Sample" when the ride is one. */
export const marked = (view, text) =>
  `${view.canceledAt ? "Canceled: " : ""}${view.sample ? "Sample: " : ""}${text}`;

/** The marker's label for each of `placesOfRide`. */
export const placeLabelsOf = (view) => [
  "A",
  ...view.stops.map((_, i) => String(i + 1)),
  isLoopRide(view) ? "A" : "B",
];

/** For previews and files, whose reader's units are unknown. */
export function summaryText(view) {
  const [km, mi] = ["km", "mi"].map((units) =>
    formatDistance(view.distanceMeters, { units }),
  );
  const riding = formatDuration(view.durationSeconds);
  const places = placesOfRide(view).map(({ name }) => name);
  return `${km} (${mi}), ${riding} riding. ${finishText(view)}. ${places.join(" → ")}`;
}

export const cancelText = (view) =>
  view.cancelReason ? `Canceled: ${view.cancelReason}` : "Canceled";
