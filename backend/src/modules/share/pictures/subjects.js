import { formatDistance, formatDuration, placesOfRide } from "#rules";
import { kickoffText } from "../wording.js";

/** A view's route as `drawingOf` takes it. */
export const routeOf = (view) => ({
  points: placesOfRide(view),
  polyline: view.routePolyline,
  warnings: view.warnings,
});

const wordsOf = (view) => ({
  title: view.title,
  canceled: Boolean(view.canceledAt),
  sample: view.sample,
  kickoff: kickoffText(view),
  start: `From ${view.startPoint.name}`,
  distance: ["km", "mi"]
    .map((units) => formatDistance(view.distanceMeters, { units }))
    .join(" · "),
  riding: `${formatDuration(view.durationSeconds)} riding`,
});

/**
 * All that a picture shows of a ride. Its address is made from this, so an RSVP
 * redraws nothing, and a new title only the preview.
 */
export const subjectOf = (kind, view) => ({
  kind,
  route: routeOf(view),
  words: kind === "preview" ? wordsOf(view) : null,
});
