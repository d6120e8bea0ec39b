import http, { bodyOf, fetchGpxAt } from "./http";

const pathOf = (id) => `/me/routes/${encodeURIComponent(id)}`;

export const fetchSavedRoutes = () => bodyOf(http.get("/me/routes"));

export const fetchSavedRoute = (id) => bodyOf(http.get(pathOf(id)));

export const postSavedRoute = (body) => bodyOf(http.post("/me/routes", body));

export const putSavedRoute = (id, body) => bodyOf(http.put(pathOf(id), body));

export const deleteSavedRoute = (id) => http.delete(pathOf(id));

export const fetchSavedRouteGpx = (id) => fetchGpxAt(`${pathOf(id)}/route.gpx`);
