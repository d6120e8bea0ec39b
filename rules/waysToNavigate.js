import { formatDistanceParts } from "./format.js";

/**
 * One part of a ride, short enough for a maps app to keep to.
 *
 * @typedef {object} MapsLink
 * @property {string} url For Google Maps.
 * @property {string} appleUrl
 * @property {import("./mapsApps.js").DirectionsUrls} fromHere The same, from wherever the rider is.
 * @property {number} fromMeters
 * @property {number} toMeters
 * @property {string} [endsAt] The stop where it ends.
 * @property {string} [endsNear] Otherwise, the town that it ends near.
 */

/**
 * One answer to `NAVIGATION_QUESTION`.
 *
 * @typedef {object} WayToNavigate
 * @property {"garmin" | "tomtom" | "calimoto" | "phoneApp" | "google" | "apple" | "paper"} id
 * @property {string} label
 * @property {string} howTo
 * @property {?{label: string, detail?: string, url: string, isFile?: true}[]} links Null until the ride's `mapsLinks` are known.
 */

export const NAVIGATION_QUESTION = "How do you navigate?";

function endText({ endsAt, endsNear }) {
  if (endsAt) return ` to ${endsAt}`;
  return endsNear ? `, ends near ${endsNear}` : "";
}

function stepsText(count, isRideDay) {
  if (count === 1) {
    return isRideDay
      ? "The link starts from where you are, so open it at the start."
      : "Open the link at the start.";
  }
  return isRideDay
    ? "Each part starts from where you are, so open it where the last one ends."
    : "Open each part where the last one ends.";
}

function mapsWay({ id, label, field, needs = "" }, ride, reader) {
  const { mapsLinks, isRideDay } = ride;
  const count = mapsLinks?.length;
  const distances = formatDistanceParts(
    (mapsLinks ?? []).map((part) => part.toMeters - part.fromMeters),
    reader,
  );
  const linkOf = (part, i) => ({
    label: count > 1 ? `Part ${i + 1} of ${count}` : `Open in ${label}`,
    detail: distances[i] + endText(part),
    url: (isRideDay ? part.fromHere : part)[field],
  });
  return {
    id,
    label,
    howTo: `${stepsText(count, isRideDay)} The app picks its own roads between our points, so it can stray.${needs}`,
    links: mapsLinks?.map(linkOf) ?? null,
  };
}

/**
 * What a rider needs in order to follow a ride, for each kind of device.
 * `mapsLinks` come from the ride's public view, and `isRideDay` from `isOnTheDay`.
 *
 * @param {{shareUrl: string, mapsLinks?: MapsLink[], isRideDay?: boolean}} ride
 * @returns {WayToNavigate[]}
 */
export function waysToNavigateOf(ride, reader) {
  const link = (label, name) => ({ label, url: `${ride.shareUrl}/${name}` });
  const file = (label, name) => [{ ...link(label, name), isFile: true }];
  const track = file("Download the GPX track", "route.gpx");
  return [
    mapsWay({ id: "google", label: "Google Maps", field: "url" }, ride, reader),
    mapsWay(
      {
        id: "apple",
        label: "Apple Maps",
        field: "appleUrl",
        needs: " Needs iOS 18.4 or later.",
      },
      ride,
      reader,
    ),
    {
      id: "garmin",
      label: "Garmin",
      howTo:
        "Open the file with the Garmin Drive or Tread app that your unit is paired to, then start it from the unit's saved trips or routes.",
      links: file("Download the GPX for Garmin", "garmin.gpx"),
    },
    {
      id: "tomtom",
      label: "TomTom",
      howTo:
        "Import the file under My Items at plan.tomtom.com and sync it as a track, then pick it in My Routes on the unit.",
      links: track,
    },
    {
      id: "calimoto",
      label: "Calimoto",
      howTo:
        "Import the file as a planned ride, and check it against the map here. It has no stops, since Calimoto would pick its own roads between them.",
      links: file("Download the GPX for Calimoto", "track.gpx"),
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
      links: [link("Open the roadbook", "roadbook")],
    },
  ];
}
