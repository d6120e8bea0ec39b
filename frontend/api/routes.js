import { LIMITS } from "#rules";
import http, { bodyOf } from "./http";

/** Long enough to send 10 MB over a poor connection. */
const GPX_TIMEOUT_MS = 90_000;

const routingCall = (path) => (body, signal) =>
  bodyOf(http.post(path, body, { signal, timeout: LIMITS.routeTimeoutMs }));

export const fetchRoute = routingCall("/route");
export const fetchPlacesAlong = routingCall("/route/places");
export const fetchLoops = routingCall("/route/loops");
export const fetchChoices = routingCall("/route/choices");

export const fetchPlaceName = ({ lat, lng }, signal) =>
  bodyOf(http.get("/geocode/reverse", { params: { lat, lng }, signal }));

/** `day` picks one of a file's days. The server tells GPX, KML and KMZ apart by their bytes. */
export const postGpx = (bytes, day, signal) =>
  bodyOf(
    http.post("/route/gpx", bytes, {
      headers: { "Content-Type": "application/gpx+xml" },
      params: { day },
      signal,
      timeout: GPX_TIMEOUT_MS,
    }),
  );
