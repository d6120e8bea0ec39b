import { MESSAGES } from "#rules";

export const RIDE_NOT_FOUND = {
  status: 404,
  code: "rideNotFound",
  message: MESSAGES.rideNotFound,
};

export const STALE_EDIT = {
  status: 409,
  code: "staleEdit",
  message: MESSAGES.staleEdit,
};
