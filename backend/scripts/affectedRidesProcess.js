import { answerJobs } from "../src/lib/helperProcess.js";
import { openCurrentRegion } from "../src/region/open.js";
import affectedRides from "./operator/affectedRides.js";
import { hasInstallation, withDatabase } from "./operator/opening.js";

answerJobs(async (where) => {
  if (!hasInstallation(where)) return [];
  const region = await openCurrentRegion(where.dataDir);
  return withDatabase(where, (db) =>
    affectedRides({ db, region, clock: Date }),
  );
});
