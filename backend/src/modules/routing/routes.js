import { Router } from "express";
import createRoutingControllers from "./controllers.js";
import { gpxBody, validateRoute } from "./validators.js";

export default function createRoutingRoutes({ services, guards }) {
  const { signedIn, limit, json } = guards;
  const controllers = createRoutingControllers(services);
  const planning = [signedIn, limit("route"), json];
  return Router()
    .post("/route", planning, validateRoute, controllers.route)
    .post("/route/places", planning, validateRoute, controllers.places)
    .post("/route/gpx", signedIn, limit("gpx"), gpxBody, controllers.gpx);
}
