import placesAlongRoute from "./placesAlongRoute.js";

export const USES = ["routing", "places"];

export default function createAlongService({ routing, places }) {
  return {
    placesAlong: async (plan, caller) =>
      placesAlongRoute(await routing.route(plan, caller), places),
  };
}
