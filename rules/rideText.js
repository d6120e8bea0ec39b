import { formatClock, formatDay, formatKickoff } from "./format.js";

// `ride.changes` lists the latest edits, newest first:
// `{at, kickoffAt, kickoffWas?, route?, notes?}`.

const CHANGE_KINDS = ["kickoffWas", "route", "notes"];

function kickoffChangeText({ kickoffAt, kickoffWas }, zone) {
  const sameDay = formatDay(kickoffAt, zone) === formatDay(kickoffWas, zone);
  const say = (time) =>
    sameDay
      ? formatClock(time, zone)
      : `${formatDay(time, zone)} ${formatClock(time, zone)}`;
  return `leaves ${say(kickoffAt)}, was ${say(kickoffWas)}`;
}

/** "leaves 10:15, was 09:15; the notes changed" */
export const changeText = (change, zone) =>
  [
    change.kickoffWas && kickoffChangeText(change, zone),
    change.route && "the route changed, download the GPX again",
    change.notes && "the notes changed",
  ]
    .filter(Boolean)
    .join("; ");

/**
 * What a reader still needs of a ride's changes: the newest of each kind, so
 * that a later note never hides a moved kickoff or a new route.
 */
export function standingChanges(changes) {
  const told = {};
  return changes.flatMap(({ at, kickoffAt, ...change }) => {
    const kinds = CHANGE_KINDS.filter((kind) => change[kind] && !told[kind]);
    const standing = { at, kickoffAt };
    for (const kind of kinds) told[kind] = standing[kind] = change[kind];
    return kinds.length > 0 ? [standing] : [];
  });
}

/**
 * The link for "Share update". Chats keep a preview for each address, so it
 * names the revision; the page ignores that.
 */
export const updateUrlOf = (ride) => `${ride.shareUrl}?v=${ride.revision}`;

/** What the share sheet sends. It stands alone where no preview is shown. */
export function shareText(ride, { update = false } = {}) {
  const lead = ride.canceledAt ? "Canceled: " : update ? "Updated: " : "";
  const latest = update && ride.changes?.[0];
  const news = latest && changeText(latest, ride.zone);
  return [
    lead + ride.title,
    `${formatKickoff(ride.kickoffAt, ride.zone)} from ${ride.startPoint.name}`,
    ride.canceledAt ? ride.cancelReason : news && `What's new: ${news}`,
    lead ? updateUrlOf(ride) : ride.shareUrl,
  ]
    .filter(Boolean)
    .join("\n");
}
