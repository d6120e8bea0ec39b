import * as along from "./modules/along/services.js";
import * as auth from "./modules/auth/services.js";
import * as fitting from "./modules/fitting/services.js";
import * as health from "./modules/health/services.js";
import * as map from "./modules/map/services.js";
import * as notices from "./modules/notices/services.js";
import * as pages from "./modules/pages/services.js";
import * as places from "./modules/places/services.js";
import * as reports from "./modules/reports/services.js";
import * as rideFiles from "./modules/rideFiles/services.js";
import * as rides from "./modules/rides/services.js";
import * as routing from "./modules/routing/services.js";
import * as savedRoutes from "./modules/savedRoutes/services.js";
import * as share from "./modules/share/services.js";
import * as suggestions from "./modules/suggestions/services.js";
import * as users from "./modules/users/services.js";

/** The services that keep ride data. Operator commands use them with no region. */
export const DATA_SERVICES = {
  health,
  noticeQueue: notices.queue,
  rides,
  notices,
  pages,
  savedRoutes,
  users,
  auth,
  reports,
};

// Each is given what its `USES` names: parts of the server, and services before it.
const ALL_SERVICES = {
  places,
  map,
  routing,
  along,
  fitting,
  rideFiles,
  suggestions,
  ...DATA_SERVICES,
  share,
};

/** Builds the services in order. `overrides` stand in for some of them, by name. */
export function createServices(parts, overrides = {}, modules = ALL_SERVICES) {
  const services = {};
  for (const [name, { USES, default: create }] of Object.entries(modules)) {
    const used = USES.map((key) => [key, services[key] ?? parts[key]]);
    services[name] = overrides[name] ?? create(Object.fromEntries(used));
  }
  return services;
}

export async function closeServices(services) {
  for (const service of Object.values(services).reverse()) {
    await service.close?.();
  }
}
