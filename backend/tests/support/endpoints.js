import { apiRoutes } from "../../src/app.js";
import createGuards from "../../src/middleware/guards.js";
import { endpointsOf } from "../../src/modules/docs/openApi.js";

/** Every route of a test server, so that none is left untested. */
export function allEndpoints({ services, config, clock }) {
  const guards = createGuards({ config: { rateLimits: false } });
  return endpointsOf(apiRoutes({ services, guards, config, clock }), guards);
}
