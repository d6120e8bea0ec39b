import { LIMITS } from "#rules";
import http, { bodyOf } from "./http";

/** Long enough to send 10 MB over a poor connection. */
const GPX_TIMEOUT_MS = 90_000;

const routing = (signal) => ({ signal, timeout: LIMITS.routeTimeoutMs });

export const fetchRoute = (body, signal) =>
  bodyOf(http.post("/route", body, routing(signal)));

export const fetchPlacesAlong = (body, signal) =>
  bodyOf(http.post("/route/places", body, routing(signal)));

export const fetchPlaceName = ({ lat, lng }) =>
  bodyOf(http.get("/geocode/reverse", { params: { lat, lng } }));

export const postGpx = (bytes, signal) =>
  bodyOf(
    http.post("/route/gpx", bytes, {
      headers: { "Content-Type": "application/gpx+xml" },
      signal,
      timeout: GPX_TIMEOUT_MS,
    }),
  );
