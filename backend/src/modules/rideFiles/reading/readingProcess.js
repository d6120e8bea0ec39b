import { simplifyLine } from "#rules";
import { answerJobs } from "../../../lib/helperProcess.js";
import HttpError from "../../../utils/HttpError.js";
import coursesOf from "./courses.js";
import readFile from "./readFile.js";

const MOST_DAYS = 50;
/** A recording has far more points than its shape needs, and the server would have to take them all in. */
const SHAPE_METERS = 1;

answerJobs(async (bytes) => {
  try {
    const all = coursesOf(await readFile(bytes));
    const courses = all.slice(0, MOST_DAYS).map((course) => ({
      ...course,
      line: course.line && simplifyLine(course.line, SHAPE_METERS),
    }));
    return { courses, total: all.length };
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    const { status, code, message } = error;
    return { refusal: { status, code, message } };
  }
});
