import path from "node:path";

/** The name of the service, of its user and of its command. */
export const SERVICE = "ride-organizer";
export const BACKUP_SERVICE = `${SERVICE}-backup`;

const PATHS = {
  programDir: `usr/local/lib/${SERVICE}`,
  command: `usr/local/bin/${SERVICE}`,
  settings: `etc/${SERVICE}.env`,
  dataDir: `var/lib/${SERVICE}`,
  backupDir: `var/backups/${SERVICE}`,
  serverUnit: `etc/systemd/system/${SERVICE}.service`,
  backupUnit: `etc/systemd/system/${BACKUP_SERVICE}.service`,
  backupTimer: `etc/systemd/system/${BACKUP_SERVICE}.timer`,
  caddyfile: "etc/caddy/Caddyfile",
  caddySite: `etc/caddy/${SERVICE}/site.caddy`,
  caddyLogOptions: `etc/caddy/${SERVICE}/visitor-log.options`,
};

/** @typedef {typeof PATHS} Layout Where each part of an installation is, as full paths. */

/** @returns {Layout} */
export function layoutUnder(root) {
  if (/[^\p{L}\p{N} /._+@=,~-]/u.test(root)) {
    throw new Error(
      `${JSON.stringify(root)} has a character that systemd or Caddy would misread. Give --root a folder with a plainer name.`,
    );
  }
  return Object.fromEntries(
    Object.entries(PATHS).map(([name, file]) => [name, path.join(root, file)]),
  );
}
