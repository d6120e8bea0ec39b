import http, { bodyOf } from "./http";

const ridePath = (id) => `/rides/${encodeURIComponent(id)}`;

export const fetchNearbyRides = ({ lat, lng, radiusKm, cursor }) =>
  bodyOf(http.get("/rides", { params: { lat, lng, radiusKm, cursor } }));

export const fetchRide = (id) => bodyOf(http.get(ridePath(id)));

export const fetchRideBySlug = (slug) =>
  bodyOf(http.get(`/rides/by-slug/${encodeURIComponent(slug)}`));

export const postRide = (body) => bodyOf(http.post("/rides", body));

export const patchRide = (id, body) => bodyOf(http.patch(ridePath(id), body));

export const postCancel = (id, reason) =>
  bodyOf(http.post(`${ridePath(id)}/cancel`, { reason }));

export const putRsvp = (id, going) =>
  bodyOf(
    http.put(`${ridePath(id)}/rsvp`, { state: going ? "going" : "canceled" }),
  );

/** `{name, text}` of the ride's GPX file. */
export async function fetchGpx(slug) {
  const { data, headers } = await http.get(`/r/${slug}/route.gpx`, {
    responseType: "text",
  });
  const name = /filename="?([\w.-]+)/.exec(headers["content-disposition"])?.[1];
  return { name: name ?? "route.gpx", text: data };
}
