import createAuthService from "./modules/auth/services.js";
import createHealthService from "./modules/health/services.js";
import createMapService from "./modules/map/services.js";
import createNoticesService from "./modules/notices/services.js";
import createPlacesService from "./modules/places/services.js";
import createRidesService from "./modules/rides/services.js";
import createRoutingService from "./modules/routing/services.js";
import createShareService from "./modules/share/services.js";
import createUsersService from "./modules/users/services.js";

/** The services that keep ride data. Operator commands use them with no region. */
export const DATA_SERVICES = {
  health: createHealthService,
  notices: createNoticesService,
  rides: createRidesService,
  users: createUsersService,
  auth: createAuthService,
};

// Each may use those before it.
const ALL_SERVICES = {
  places: createPlacesService,
  map: createMapService,
  routing: createRoutingService,
  ...DATA_SERVICES,
  share: createShareService,
};

/** Builds the services in order. `overrides` stand in for some of them, by name. */
export function createServices(deps, overrides = {}, makers = ALL_SERVICES) {
  const services = {};
  for (const [name, create] of Object.entries(makers)) {
    services[name] = overrides[name] ?? create({ ...deps, ...services });
  }
  return services;
}

export async function closeServices(services) {
  for (const service of Object.values(services).reverse()) {
    await service.close?.();
  }
}
