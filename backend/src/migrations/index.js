import * as first from "./001-first.js";
import * as plans from "./002-plans.js";
import * as reportsAndApple from "./003-reports-and-apple.js";
import * as revisionsAndNotices from "./004-revisions-and-notices.js";

const MIGRATIONS = {
  "001-first": first,
  "002-plans": plans,
  "003-reports-and-apple": reportsAndApple,
  "004-revisions-and-notices": revisionsAndNotices,
};

/** Every table that holds an installation's data, parents before children. */
export const TABLES = [
  "secrets",
  "users",
  "signInCodes",
  "sessions",
  "devices",
  "rides",
  "rideDetails",
  "rsvps",
  "notices",
  "savedRoutes",
  "pages",
  "appleGrants",
  "reportMails",
  "reports",
];

export default {
  getMigrations: async () => Object.keys(MIGRATIONS),
  getMigrationName: (name) => name,
  getMigration: async (name) => MIGRATIONS[name],
};
