export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const LIMITS = {
  displayName: { min: 2, max: 30 },
  title: { min: 3, max: 60 },
  notes: { min: 0, max: 1000 },
  cancelReason: { min: 0, max: 200 },
  placeName: { min: 1, max: 120 },
  query: { min: 0, max: 200 },
  stops: 8,
  shapingPoints: 60,
  pauseMinutes: 720,
  kickoffMinMinutes: 30,
  kickoffMaxDays: 180,
  routeTimeoutMs: 10_000,
  gpxBytes: 10 * 1024 * 1024,
};

export const RADII_KM = [25, 50, 100];
export const DEFAULT_RADIUS_KM = 50;
export const ROUTE_STYLES = ["fastest", "noMotorways", "twisty"];
export const AVOIDABLE = ["tolls", "ferries"];
export const MAP_CREDIT = "© OpenStreetMap contributors";
export const PRODUCT_NAME = "Ride Organizer";
