import { DAY, rideStatus, toIso, toMillis } from "#rules";
import { zoneOf } from "../../lib/timeZones.js";

export const SAMPLE_ORGANIZER_ID = "sample-organizer";

const ZONE_MARGIN_MS = 15 * DAY;

/** A rider who has yet to choose a name is shown under a stand-in. */
export const riderOf = ({ id, displayName }) => ({
  id,
  displayName: displayName ?? "New rider",
});

function zoneOfRecord({ timezone, createdAt, kickoffAt, changes = [] }) {
  const earlier = changes.map((change) => toMillis(change.kickoffWas ?? 0));
  const last = Math.max(kickoffAt, ...earlier) + ZONE_MARGIN_MS;
  return zoneOf(timezone, createdAt, last);
}

/** Gives the function from a stored record to the API's ride, or to its card. */
export function createRideView({ config, clock }) {
  return ({ organizerName, roadFacts, lastEdit, ...record }) => {
    const { organizerId, startPoint, canceledAt } = record;
    return Object.assign(record, {
      status: rideStatus(record, clock.now()),
      zone: zoneOfRecord(record),
      kickoffAt: toIso(record.kickoffAt),
      createdAt: toIso(record.createdAt),
      updatedAt: toIso(record.updatedAt),
      canceledAt: canceledAt && toIso(canceledAt),
      startGeo: { lat: startPoint.lat, lng: startPoint.lng },
      shareUrl: `${config.publicUrl}/r/${record.shareSlug}`,
      organizer: riderOf({ id: organizerId, displayName: organizerName }),
      sample: organizerId === SAMPLE_ORGANIZER_ID,
    });
  };
}
