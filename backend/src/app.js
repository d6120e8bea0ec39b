import express from "express";
import * as apiDocs from "./apiDocs.js";
import errorHandler from "./middleware/errorHandler.js";
import forgiveLinks from "./middleware/forgiveLinks.js";
import headers from "./middleware/headers.js";
import logRequests from "./middleware/logging.js";
import tuneReplies from "./middleware/replies.js";
import alongRoutes from "./modules/along/routes.js";
import authRoutes from "./modules/auth/routes.js";
import docsRoutes from "./modules/docs/routes.js";
import fittingRoutes from "./modules/fitting/routes.js";
import healthRoutes from "./modules/health/routes.js";
import mapRoutes from "./modules/map/routes.js";
import noticesRoutes from "./modules/notices/routes.js";
import pagesRoutes from "./modules/pages/routes.js";
import placesRoutes from "./modules/places/routes.js";
import reportsRoutes from "./modules/reports/routes.js";
import rideFilesRoutes from "./modules/rideFiles/routes.js";
import ridesRoutes from "./modules/rides/routes.js";
import routingRoutes from "./modules/routing/routes.js";
import savedRoutesRoutes from "./modules/savedRoutes/routes.js";
import shareRoutes from "./modules/share/routes.js";
import suggestionsRoutes from "./modules/suggestions/routes.js";
import usersRoutes from "./modules/users/routes.js";
import webAppRoutes from "./modules/webApp/routes.js";
import { NOT_FOUND, refuse } from "./utils/refusals.js";

const API = [
  healthRoutes,
  shareRoutes,
  routingRoutes,
  alongRoutes,
  fittingRoutes,
  rideFilesRoutes,
  suggestionsRoutes,
  placesRoutes,
  mapRoutes,
  ridesRoutes,
  authRoutes,
  usersRoutes,
  noticesRoutes,
  pagesRoutes,
  savedRoutesRoutes,
  reportsRoutes,
];

/**
 * A method of Express's app, such as "get" or "use", then its path and handlers.
 *
 * @typedef {[string, string | string[], ...(Function | Function[])[]]} RouteLine
 */

/** @returns {RouteLine[]} */
export const apiRoutes = (deps) => API.flatMap((routesOf) => routesOf(deps));

export default function createApp(deps) {
  const { config, logger } = deps;
  const app = express();
  app.disable("x-powered-by").disable("etag");
  app.set("trust proxy", config.trustProxy);
  tuneReplies(app);

  if (config.logLevel === "http") app.use(logRequests(logger));
  app.use(headers(config), forgiveLinks);

  // One flat list: Express spends a turn of the event loop on each nested
  // router that a request passes through unanswered.
  const routes = apiRoutes(deps);
  for (const [method, ...rest] of routes) app[method](...rest);
  app.use(webAppRoutes(deps), docsRoutes({ ...deps, routes, apiDocs }));

  app.use(() => refuse(NOT_FOUND));
  app.use(errorHandler(logger));
  return app;
}
