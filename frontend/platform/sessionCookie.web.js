import { SIGNED_IN_COOKIE } from "#rules";

/** Safari clears a site's storage after a week without a visit, and spares cookies that its server set. */
export const NEEDS_SESSION_COOKIE = true;

export const hasSessionCookie = () =>
  document.cookie.split("; ").includes(`${SIGNED_IN_COOKIE}=1`);

/** The server recovers no session without it. */
export function dropSessionCookie() {
  document.cookie = `${SIGNED_IN_COOKIE}=; Path=/; Max-Age=0`;
}
