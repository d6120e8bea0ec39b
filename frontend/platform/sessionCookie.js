/** A phone never clears an app's storage, so it needs no cookie. */
export const NEEDS_SESSION_COOKIE = false;

export const hasSessionCookie = () => false;

export function dropSessionCookie() {}
