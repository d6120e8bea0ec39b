import { rideFieldsOfPlan } from "#rules";
import { rideBody } from "../client.js";

export default ({ clock, ride, plan, place: { lat, lng } }) => {
  const fields = rideBody(clock, {
    ...rideFieldsOfPlan(plan),
    notes: "Notes",
    audience: "page",
    meetMinutes: 15,
  });
  return {
    "GET /rides": { query: { lat, lng, radiusKm: 25, cursor: `1_${ride.id}` } },
    "POST /rides": { body: { ...fields, requestId: "once" } },
    "PATCH /rides/{id}": { body: { ...fields, message: "Ice", revision: 1 } },
    "POST /rides/{id}/cancel": { body: { reason: "Ice" } },
    "PUT /rides/{id}/rsvp": { body: { state: "going" } },
  };
};
