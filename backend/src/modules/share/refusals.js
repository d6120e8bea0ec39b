import { MESSAGES } from "#rules";

export const RIDE_NOT_FOUND = {
  status: 404,
  code: "rideNotFound",
  message: MESSAGES.rideNotFound,
};

export const PAGE_NOT_FOUND = {
  status: 404,
  code: "pageNotFound",
  message: "Page not found",
};

/** For an address under a good link, which `link` leads back to. */
export const notUnder = (link) => ({
  status: 404,
  code: "notUnderLink",
  message: "There is nothing at this address",
  link,
});
