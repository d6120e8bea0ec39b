import { NOT_FOUND } from "../../utils/refusals.js";

export { RIDE_NOT_FOUND } from "../rides/services.js";

export const PAGE_NOT_FOUND = {
  status: 404,
  code: "pageNotFound",
  message: "Page not found",
};

const nothingHere = (way) => ({ ...NOT_FOUND, way });

// For an address under a good link, with the `way` back to it.

export const notUnderRide = (slug) =>
  nothingHere({ href: `/r/${slug}`, action: "Open the ride" });

export const notUnderPage = (slug) =>
  nothingHere({ href: `/p/${slug}`, action: "See the coming rides" });
