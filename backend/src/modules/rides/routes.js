import validate from "../../middleware/validate.js";
import createControllers from "./controllers.js";
import { cancellation, nearby, newRide, rideEdit, rsvp } from "./validators.js";

export default ({
  services,
  guards: { signedIn, limit, countMisses, json },
}) => {
  const rides = createControllers(services);
  const read = limit("read");
  const write = (kind) => [signedIn, limit(kind), json];
  return [
    ["get", "/rides", read, validate(nearby), rides.discover],
    ["post", "/rides", write("post"), validate(newRide), rides.post],
    ["get", "/rides/by-slug/:slug", read, rides.showBySlug, countMisses],
    ["get", "/rides/:id", read, rides.show],
    ["patch", "/rides/:id", write("edit"), validate(rideEdit), rides.edit],
    [
      "post",
      "/rides/:id/cancel",
      write("write"),
      validate(cancellation),
      rides.cancel,
    ],
    ["put", "/rides/:id/rsvp", write("write"), validate(rsvp), rides.setRsvp],
    ["get", "/me/rides", signedIn, read, rides.listMine],
    ["get", "/me/stats", signedIn, read, rides.showStats],
  ];
};
