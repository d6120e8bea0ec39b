import HttpError from "./HttpError.js";

export const SIGN_IN_NEEDED = {
  status: 401,
  code: "signInNeeded",
  message: "Sign in to continue",
};

export const NOT_FOUND = {
  status: 404,
  code: "notFound",
  message: "There is nothing at this address",
};

/** Throws a refusal, such as one of the rules' `whyNot…` gives, unless it is null. */
export function refuse(refusal) {
  if (refusal) throw new HttpError(refusal);
}
