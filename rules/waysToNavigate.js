import { formatDistanceParts } from "./format.js";

/**
 * One part of a ride, short enough for a maps app to keep to.
 *
 * @typedef {object} MapsLink
 * @property {string} url For Google Maps.
 * @property {string} appleUrl
 * @property {number} fromMeters
 * @property {number} toMeters
 * @property {string} [endsAt] The stop where it ends.
 * @property {string} [endsNear] Otherwise, the town that it ends near.
 */

/**
 * One answer to `NAVIGATION_QUESTION`.
 *
 * @typedef {object} WayToNavigate
 * @property {"garmin" | "tomtom" | "phoneApp" | "google" | "apple" | "paper"} id
 * @property {string} label
 * @property {string} howTo
 * @property {?{label: string, detail?: string, url: string}[]} links Null until the ride's `mapsLinks` are known.
 */

export const NAVIGATION_QUESTION = "How do you navigate?";

function endText({ endsAt, endsNear }) {
  if (endsAt) return ` to ${endsAt}`;
  return endsNear ? `, ends near ${endsNear}` : "";
}

function mapsWay({ id, label, field, needs = "" }, mapsLinks, reader) {
  const count = mapsLinks?.length;
  const distances = formatDistanceParts(
    (mapsLinks ?? []).map((part) => part.toMeters - part.fromMeters),
    reader,
  );
  const linkOf = (part, i) => ({
    label: count > 1 ? `Part ${i + 1} of ${count}` : `Open in ${label}`,
    detail: distances[i] + endText(part),
    url: part[field],
  });
  const steps =
    count === 1
      ? "Open the link at the start."
      : "Open each part where the last one ends.";
  return {
    id,
    label,
    howTo: `${steps} The app picks its own roads between our points, so it can stray.${needs}`,
    links: mapsLinks?.map(linkOf) ?? null,
  };
}

/**
 * What a rider needs in order to follow a ride, for each kind of device.
 * `mapsLinks` come from the ride's public view.
 *
 * @param {{shareUrl: string, mapsLinks?: MapsLink[]}} ride
 * @returns {WayToNavigate[]}
 */
export function waysToNavigateOf({ shareUrl, mapsLinks }, reader) {
  const link = (label, file) => [{ label, url: `${shareUrl}/${file}` }];
  const track = link("Download the GPX track", "route.gpx");
  return [
    mapsWay(
      { id: "google", label: "Google Maps", field: "url" },
      mapsLinks,
      reader,
    ),
    mapsWay(
      {
        id: "apple",
        label: "Apple Maps",
        field: "appleUrl",
        needs: " Needs iOS 18.4 or later.",
      },
      mapsLinks,
      reader,
    ),
    {
      id: "garmin",
      label: "Garmin",
      howTo:
        "Open the file with the Garmin Drive or Tread app that your unit is paired to, then start it from the unit's saved trips or routes.",
      links: link("Download the GPX for Garmin", "garmin.gpx"),
    },
    {
      id: "tomtom",
      label: "TomTom",
      howTo:
        "Import the file under My Items at plan.tomtom.com and sync it as a track, then pick it in My Routes on the unit.",
      links: track,
    },
    {
      id: "phoneApp",
      label: "Phone app, like OsmAnd",
      howTo:
        "Open the file with the app. In OsmAnd, go to Navigation, Settings, Follow track.",
      links: track,
    },
    {
      id: "paper",
      label: "Paper",
      howTo:
        "Print the roadbook for your tank bag, or read its turns on your phone.",
      links: link("Open the roadbook", "roadbook"),
    },
  ];
}
