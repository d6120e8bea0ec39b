import { DAY, rideStatus, toIso, toMillis } from "#rules";
import { zoneOf } from "../../lib/timeZones.js";
import { detailsOf } from "./store.js";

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
  return (record) => {
    const { organizerId, startPoint, canceledAt } = record;
    const view = {
      id: record.id,
      title: record.title,
      status: rideStatus(record, clock.now()),
      revision: record.revision,
      kickoffAt: toIso(record.kickoffAt),
      timezone: record.timezone,
      zone: zoneOfRecord(record),
      startPoint,
      startGeo: { lat: startPoint.lat, lng: startPoint.lng },
      stops: record.stops,
      endPoint: record.endPoint,
      style: record.style,
      avoid: record.avoid,
      distanceMeters: record.distanceMeters,
      durationSeconds: record.durationSeconds,
      legs: record.legs,
      bendShare: record.bendShare,
      organizerId,
      organizer: riderOf({
        id: organizerId,
        displayName: record.organizerName,
      }),
      goingCount: record.goingCount,
      shareSlug: record.shareSlug,
      shareUrl: `${config.publicUrl}/r/${record.shareSlug}`,
      sample: organizerId === SAMPLE_ORGANIZER_ID,
      createdAt: toIso(record.createdAt),
      updatedAt: toIso(record.updatedAt),
      canceledAt: canceledAt && toIso(canceledAt),
      cancelReason: record.cancelReason,
    };
    return record.routePolyline ? Object.assign(view, detailsOf(record)) : view;
  };
}
