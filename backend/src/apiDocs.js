import { COMMON_REPLIES } from "./lib/replyShapes.js";
import * as along from "./modules/along/apiDocs.js";
import * as auth from "./modules/auth/apiDocs.js";
import * as fitting from "./modules/fitting/apiDocs.js";
import * as health from "./modules/health/apiDocs.js";
import * as map from "./modules/map/apiDocs.js";
import * as notices from "./modules/notices/apiDocs.js";
import * as pages from "./modules/pages/apiDocs.js";
import * as places from "./modules/places/apiDocs.js";
import * as reports from "./modules/reports/apiDocs.js";
import * as rideFiles from "./modules/rideFiles/apiDocs.js";
import * as rides from "./modules/rides/apiDocs.js";
import * as routing from "./modules/routing/apiDocs.js";
import * as savedRoutes from "./modules/savedRoutes/apiDocs.js";
import * as share from "./modules/share/apiDocs.js";
import * as suggestions from "./modules/suggestions/apiDocs.js";
import * as users from "./modules/users/apiDocs.js";

const MODULES = [
  health,
  share,
  routing,
  along,
  fitting,
  rideFiles,
  suggestions,
  places,
  map,
  rides,
  auth,
  users,
  notices,
  pages,
  savedRoutes,
  reports,
];

const gather = (part) =>
  Object.assign({}, ...MODULES.map((each) => each[part]));

/**
 * What a route's line can't say about it: `[summary, reply, extras]`, where
 * `reply` is a key of `REPLIES` or a media type.
 */
export const OPERATIONS = gather("OPERATIONS");

/** The tests hold real replies to these, so the published shapes can't drift. */
export const REPLIES = { ...COMMON_REPLIES, ...gather("REPLIES") };
