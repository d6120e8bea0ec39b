import { HOUR, MINUTE } from "#rules";

// A plan may carry the line that it was shown with.
export const JSON_BODY_BYTES = 512 * 1024;

export const NIGHTLY_BACKUPS_KEPT = 14;

const per = (windowMs, limit) => ({ windowMs, limit });

/**
 * Calls allowed of each kind: for an account once signed in, otherwise for a
 * network address, which a whole club may share.
 */
export const RATE_LIMITS = {
  code: per(10 * MINUTE, 100),
  signIn: per(10 * MINUTE, 300),
  read: per(MINUTE, 1200),
  write: per(MINUTE, 120),
  sync: per(MINUTE, 600),
  post: per(HOUR, 60),
  edit: per(HOUR, 120),
  route: per(MINUTE, 240),
  suggest: per(MINUTE, 60),
  report: per(HOUR, 10),
  gpx: per(MINUTE, 20),
  search: per(MINUTE, 600),
  tile: per(MINUTE, 6000),
  // An open tab asks three times a minute.
  page: per(MINUTE, 6000),
  pageMiss: per(10 * MINUTE, 60),
  picture: per(MINUTE, 300),
};
