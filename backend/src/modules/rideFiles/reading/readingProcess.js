import { simplifyLine } from "#rules";
import { answerJobs } from "../../../lib/helperProcess.js";
import HttpError from "../../../utils/HttpError.js";
import coursesOf from "./courses.js";
import readFile from "./readFile.js";

const MOST_DAYS = 50;
/** A recording has far more points than its shape needs, and the server would have to take them all in. */
const SHAPE_METERS = 1;

/**
 * Only the server can search the map. So a file with addresses is first answered
 * with those, and is sent again with `found`, the position of each that has one.
 */
function answer({ bytes, found }) {
  const file = readFile(bytes);
  const addressed = file.waypoints.filter(({ address }) => address);
  if (addressed.length > 0 && !found) return { addressed };
  const waypoints = file.waypoints
    .filter(({ address }) => !address || found.has(address))
    .map(({ address, ...point }) =>
      address
        ? { ...found.get(address), ...(point.name && point), via: true }
        : point,
    );
  const all = coursesOf({ ...file, waypoints });
  const courses = all.slice(0, MOST_DAYS).map((course) => ({
    ...course,
    line: course.line && simplifyLine(course.line, SHAPE_METERS),
  }));
  return { courses, total: all.length, losses: file.losses };
}

answerJobs((job) => {
  try {
    return answer(job);
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    const { status, code, message } = error;
    return { refusal: { status, code, message } };
  }
});
