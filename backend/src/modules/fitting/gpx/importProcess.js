import { answerJobs } from "../../../lib/helperProcess.js";
import { openRegion } from "../../../region/open.js";
import HttpError from "../../../utils/HttpError.js";
import createPlacesService from "../../places/services.js";
import { createPlanner } from "../../routing/services.js";
import planOfFile from "./planOfFile.js";

const region = await openRegion(process.argv[2]);
const places = createPlacesService({ region });

answerJobs(async (job) => {
  const context = { info: region.info, places, planner: createPlanner(region) };
  try {
    return { plan: await planOfFile(job, context) };
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    const { status, code, message } = error;
    return { refusal: { status, code, message } };
  }
});
