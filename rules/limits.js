export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const LIMITS = {
  displayName: { min: 2, max: 30 },
  title: { min: 3, max: 60 },
  notes: { min: 0, max: 1000 },
  message: { min: 0, max: 200 },
  cancelReason: { min: 0, max: 200 },
  reportReason: { min: 0, max: 500 },
  placeName: { min: 1, max: 120 },
  placeDetail: { min: 0, max: 200 },
  routeName: { min: 1, max: 60 },
  query: { min: 0, max: 200 },
  pastedLink: { min: 0, max: 3000 },
  stops: 8,
  shapingPoints: 60,
  avoidRoads: 20,
  rideRoads: 3,
  heldLines: { count: 140, characters: 300_000, meters: 10_000_000 },
  pauseMinutes: 720,
  meetMinutes: 120,
  loopMinutes: { min: 30, max: 480 },
  loopMeters: { min: 10_000, max: 600_000 },
  savedRoutes: 200,
  hiddenOrganizers: 100,
  kickoffMinMinutes: 30,
  kickoffMaxDays: 180,
  routeTimeoutMs: 10_000,
  gpxBytes: 10 * 1024 * 1024,
};

export const RADII_KM = [25, 50, 100];
export const DEFAULT_RADIUS_KM = 50;
export const ROUTE_STYLES = ["fastest", "noMotorways", "twisty", "extraTwisty"];
export const AVOIDABLE = ["tolls", "ferries", "singleTrack"];
export const STOP_PURPOSES = ["fuel", "coffee", "food", "view", "meet"];
/** How fast a group rides, the slowest first. */
export const PACES = ["relaxed", "steady", "brisk"];
/** Who can find a ride, the widest first. */
export const AUDIENCES = ["nearby", "page", "link"];
/** A long sign-in code starts so, and no short one is this, so a form can tell them apart. */
export const LONG_CODE_START = "242424";
/** While a browser has this cookie, the web app may recover its session. */
export const SIGNED_IN_COOKIE = "signedIn";
export const MAP_CREDIT = "© OpenStreetMap contributors";
export const PRODUCT_NAME = "Ride Organizer";
