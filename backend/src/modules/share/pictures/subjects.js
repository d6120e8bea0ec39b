import {
  boundsAround,
  characterWordsOf,
  formatDistance,
  formatDuration,
  isErasedRide,
  meetText,
  placesOfRide,
} from "#rules";
import { kickoffText, paceText } from "../wording.js";

const TOWN_METERS = 4000;

/**
 * A view's route as `drawingOf` takes it. An erased ride has only its town
 * left, so it has no markers, and `around` gives the bounds to show.
 */
export const routeOf = (view) =>
  isErasedRide(view)
    ? { points: [], around: boundsAround(view.startPoint, TOWN_METERS) }
    : {
        points: placesOfRide(view),
        polyline: view.routePolyline,
        warnings: view.warnings,
      };

const wordsOf = (view) => ({
  title: view.title,
  host: view.host,
  canceled: Boolean(view.canceledAt),
  sample: view.sample,
  kickoff: kickoffText(view),
  meet: meetText(view),
  start: isErasedRide(view) ? null : `From ${view.startPoint.name}`,
  distance: ["km", "mi"]
    .map((units) => formatDistance(view.distanceMeters, { units }))
    .join(" · "),
  kind: characterWordsOf(view)?.kind,
  riding: [`${formatDuration(view.durationSeconds)} riding`, paceText(view)]
    .filter(Boolean)
    .join(" · "),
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
