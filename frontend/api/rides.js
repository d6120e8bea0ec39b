import http, { bodyOf, fetchGpxAt } from "./http";

const ridePath = (id) => `/rides/${encodeURIComponent(id)}`;

export const fetchNearbyRides = ({ lat, lng, radiusKm, cursor, except }) =>
  bodyOf(
    http.get("/rides", { params: { lat, lng, radiusKm, cursor, except } }),
  );

export const fetchRide = (id) => bodyOf(http.get(ridePath(id)));

export const fetchRideBySlug = (slug) =>
  bodyOf(http.get(`/rides/by-slug/${encodeURIComponent(slug)}`));

export const postRide = (body) => bodyOf(http.post("/rides", body));

export const patchRide = (id, body) => bodyOf(http.patch(ridePath(id), body));

export const postCancel = (id, reason) =>
  bodyOf(http.post(`${ridePath(id)}/cancel`, { reason }));

export const postReport = (id, reason) =>
  bodyOf(http.post(`${ridePath(id)}/report`, { reason }));

export const putRsvp = (id, going) =>
  bodyOf(
    http.put(`${ridePath(id)}/rsvp`, { state: going ? "going" : "canceled" }),
  );

/** `file` is one of the GPX files under a ride's link. */
export const fetchGpx = (slug, file) => fetchGpxAt(`/r/${slug}/${file}`);

export const fetchMapsLinks = async (slug, signal) =>
  (await bodyOf(http.get(`/public/rides/${slug}`, { signal }))).mapsLinks;
