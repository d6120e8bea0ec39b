import { openRegion } from "../../../region/open.js";
import HttpError from "../../../utils/HttpError.js";
import { createPlanner } from "../../routing/services.js";
import courseOf from "./course.js";
import planOfCourse from "./planOfCourse.js";
import readGpx from "./readGpx.js";

const region = await openRegion(process.argv[2]);

async function answer(bytes) {
  try {
    const course = courseOf(readGpx(bytes));
    return {
      plan: await planOfCourse(course, createPlanner(region), region.info),
    };
  } catch (error) {
    if (!(error instanceof HttpError)) return { fault: error };
    const { status, code, message } = error;
    return { refusal: { status, code, message } };
  }
}

process.on("message", async ({ bytes }) => process.send(await answer(bytes)));
// Ctrl-C reaches the whole group, and the server finishes its imports first.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});
process.on("disconnect", () => process.exit());
