import http, { bodyOf } from "./http";

export const fetchRegion = () => bodyOf(http.get("/region"));

export const searchPlaces = (q, params, signal) =>
  bodyOf(http.get("/geocode", { params: { q, ...params }, signal }));
