import { workerData } from "node:worker_threads";
import { openRegion } from "../../../lib/region.js";
import HttpError from "../../../utils/HttpError.js";
import createPlanner from "../planner.js";
import courseOf from "./course.js";
import planOfCourse from "./planOfCourse.js";
import readGpx from "./readGpx.js";

const region = await openRegion(workerData.regionDir);

/** An error loses its fields between threads, so a refusal is returned as data. */
export default async function importGpx(bytes) {
  try {
    const course = courseOf(readGpx(bytes));
    return {
      plan: await planOfCourse(course, createPlanner(region), region.info),
    };
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    const { status, code, message } = error;
    return { refusal: { status, code, message } };
  }
}
