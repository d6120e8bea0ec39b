import { afterCommit } from "../../lib/database/index.js";
import createDirections from "./directions.js";
import createDiscover from "./discover.js";
import createBuilding from "./building.js";
import createEnding from "./ending.js";
import createPosting from "./posting.js";
import createReading from "./reading.js";
import createRsvps from "./rsvps.js";
import createSamples from "./samples.js";
import { createRideView } from "./views.js";

export { RIDE_NOT_FOUND } from "./refusals.js";

export const USES = [
  "db",
  "clock",
  "config",
  "logger",
  "sockets",
  "routing",
  "places",
  "noticeQueue",
];

export default function createRidesService(deps) {
  const viewOf = createRideView(deps);
  const { addDirections, ...directions } = createDirections(deps);
  const shared = {
    ...deps,
    viewOf,
    ...directions,
    building: createBuilding({ ...deps, viewOf }),
    emitRideChanged: (trx, id) =>
      afterCommit(trx, () => deps.sockets.emitRideChanged(id)),
  };
  const { remove, ...ending } = createEnding(shared);
  return {
    ...createReading(shared),
    ...createPosting(shared),
    ...ending,
    ...createSamples({ ...shared, remove }),
    addDirections,
    discover: createDiscover(shared),
    setRsvp: createRsvps(shared),
  };
}
