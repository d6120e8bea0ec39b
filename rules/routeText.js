import { formatDistance } from "./format.js";

export const STYLE_LABELS = {
  fastest: "Fastest",
  noMotorways: "No motorways",
  twisty: "Twisty",
};

export const WARNING_LABELS = {
  closed: "Closed on the ride's date",
  unpaved: "Unpaved",
  ferry: "Ferry",
  toll: "Toll",
  motorway: "Motorway",
};

/** "Unpaved: 2.0 km near Peel" */
export const warningText = ({ kind, distanceMeters, place }, units) =>
  `${WARNING_LABELS[kind]}: ${formatDistance(distanceMeters, units)}${place ? ` near ${place}` : ""}`;

/** "No fuel near the route for 180 km, from 40 km in" */
export const fuelGapText = ({ fromMeters, distanceMeters }, units) =>
  `No fuel near the route for ${formatDistance(distanceMeters, units)}, from ${
    fromMeters < 1000 ? "the start" : `${formatDistance(fromMeters, units)} in`
  }`;

const CURVINESS = [
  [0.05, "Mostly straight"],
  [0.13, "Some bends"],
  [0.25, "Curvy"],
  [Infinity, "Very curvy"],
];

/** `{level: 1..4, label, percent}` for a route's `bendShare`. */
export function curvinessOf(bendShare) {
  const index = CURVINESS.findIndex(([below]) => bendShare < below);
  const percent = Math.round(bendShare * 100);
  return { level: index + 1, label: CURVINESS[index][1], percent };
}
