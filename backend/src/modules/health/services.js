import { existsSync } from "node:fs";
import { prepareRead } from "../../lib/database/index.js";
import { newId } from "../../utils/ids.js";
import { refuse } from "../../utils/refusals.js";

/** Differs for each running server, so that `check` can tell whether the public address leads to this one. */
export const INSTANCE_HEADER = "Server-Instance";

const LOOK_EVERY_MS = 1000;

const REGION_LOST = {
  status: 503,
  code: "regionLost",
  message:
    "The region's folder is gone. Restart the server with --region FILE_OR_URL",
};

export const USES = ["db", "region", "clock"];

export default function createHealthService({ db, region, clock }) {
  const askDatabase = prepareRead(db, () => db("secrets").select("id"));
  let seenAt = -Infinity;
  return {
    instance: newId(),
    async check() {
      await askDatabase();
      if (!region.dir || clock.now() < seenAt + LOOK_EVERY_MS) return;
      if (!existsSync(region.dir)) refuse(REGION_LOST);
      seenAt = clock.now();
    },
  };
}
