import {
  DAY,
  isCardField,
  isLongField,
  ownFieldsOf,
  rideFieldsOfPlan,
  rideStatus,
  toIso,
  toMillis,
} from "#rules";
import { zoneOf } from "../../lib/timeZones.js";

export const SAMPLE_ORGANIZER_ID = "sample-organizer";

const ZONE_MARGIN_MS = 15 * DAY;

/** A rider who has yet to choose a name is shown under a stand-in. */
export const riderOf = ({ id, displayName }) => ({
  id,
  displayName: displayName ?? "New rider",
});

function zoneOfRecord(record) {
  const { route, createdAt, kickoffAt, changes = [] } = record;
  const earlier = changes.map((change) => toMillis(change.kickoffWas ?? 0));
  const last = Math.max(kickoffAt, ...earlier) + ZONE_MARGIN_MS;
  return zoneOf(route.timezone, createdAt, last);
}

/**
 * Gives the function from a stored record to the API's ride. This is the one
 * place where a plan and a route become the spec's fields. A record read
 * without its details or its line gives a ride without them.
 */
export function createRideView({ config, clock }) {
  return (record) => {
    const { organizerId, route, canceledAt } = record;
    const { shapingPoints, ...planFields } = rideFieldsOfPlan(record.plan);
    const { lat, lng } = planFields.startPoint;
    const view = {
      id: record.id,
      ...ownFieldsOf(record, isCardField),
      status: rideStatus(record, clock.now()),
      revision: record.revision,
      kickoffAt: toIso(record.kickoffAt),
      timezone: route.timezone,
      zone: zoneOfRecord(record),
      ...planFields,
      startGeo: { lat, lng },
      distanceMeters: route.distanceMeters,
      durationSeconds: route.durationSeconds,
      legs: route.legs,
      bendShare: route.bendShare,
      character: route.character ?? null,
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
    if (record.changes === undefined) return view;
    Object.assign(view, ownFieldsOf(record, isLongField), {
      changes: record.changes,
    });
    if (route.polyline === undefined) return view;
    return Object.assign(view, {
      host: record.host || null,
      shapingPoints,
      routePolyline: route.polyline,
      marks: route.marks,
      cues: route.cues ?? [],
      departures: route.departures ?? [],
      warnings: record.warnings,
      fuelGaps: route.fuelGaps,
    });
  };
}
