import { afterCommit } from "../../lib/database/index.js";
import createDiscover from "./discover.js";
import createDrafting from "./drafting.js";
import createEnding from "./ending.js";
import createPosting from "./posting.js";
import createReading from "./reading.js";
import createRsvps from "./rsvps.js";
import createSamples from "./samples.js";
import { createRideView } from "./views.js";

export default function createRidesService(deps) {
  const shared = {
    ...deps,
    viewOf: createRideView(deps),
    drafting: createDrafting(deps),
    ringRide: (trx, id) => afterCommit(trx, () => deps.rings.ride(id)),
  };
  const { erase, ...ending } = createEnding(shared);
  return {
    ...createReading(shared),
    ...createPosting(shared),
    ...ending,
    ...createSamples({ ...shared, erase }),
    discover: createDiscover(shared),
    setRsvp: createRsvps(shared),
  };
}
