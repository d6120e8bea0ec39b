import { existsSync } from "node:fs";
import { prepareRead } from "../../lib/database/index.js";
import { refuse } from "../../utils/refusals.js";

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
    async check() {
      await askDatabase();
      if (!region.dir || clock.now() < seenAt + LOOK_EVERY_MS) return;
      if (!existsSync(region.dir)) refuse(REGION_LOST);
      seenAt = clock.now();
    },
  };
}
