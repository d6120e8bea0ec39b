export const STYLE_LABELS = {
  fastest: "Fastest",
  noMotorways: "No motorways",
  twisty: "Twisty",
  extraTwisty: "Extra twisty",
};

export const PACE_LABELS = {
  relaxed: "Relaxed",
  steady: "Steady",
  brisk: "Brisk",
};

export const PURPOSE_LABELS = {
  fuel: "Fuel",
  coffee: "Coffee",
  food: "Food",
  view: "View",
  meet: "Meet-up",
};

/** What a stop at a place of some `kind` is likely to be for. */
export const PURPOSE_OF_KIND = {
  fuel: "fuel",
  cafe: "coffee",
  food: "food",
  pub: "food",
  viewpoint: "view",
  pass: "view",
  sight: "view",
  parking: "meet",
};

/** The minutes that a group usually stops for. */
export const PURPOSE_PAUSES = {
  fuel: 15,
  coffee: 20,
  food: 60,
  view: 10,
  meet: 15,
};

/** Every `turn` that a cue can have. */
export const TURN_LABELS = {
  straight: "Straight on",
  slightLeft: "Bear left",
  slightRight: "Bear right",
  left: "Left",
  right: "Right",
  sharpLeft: "Sharp left",
  sharpRight: "Sharp right",
  uTurn: "Turn round",
  roundabout: "Roundabout",
  ferry: "Ferry",
};

/** Every `junction` that a cue can be at. */
export const JUNCTION_LABELS = {
  tee: "T",
  crossroads: "crossroads",
  fork: "fork",
  miniRoundabout: "mini-roundabout",
};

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
