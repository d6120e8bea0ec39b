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
