import positionOf from "./positionOf.js";
import { childOf, childrenOf, elementsAt, nameOf } from "./xml.js";

/** A course's other points are its turns, climbs and warnings. */
const STOP_TYPES = /^(Generic|Food|Water|Summit)$/;

function positionIn(element) {
  return positionOf(
    ["LatitudeDegrees", "LongitudeDegrees"].map(
      (name) => childOf(element, name)?.content,
    ),
    () => `The point on line ${element.line}`,
  );
}

const stopsOf = (course) =>
  childrenOf(course, "CoursePoint")
    .filter((point) => STOP_TYPES.test(nameOf(point, "PointType")))
    .flatMap((point) =>
      childrenOf(point, "Position").map((position) => ({
        ...positionIn(position),
        name: nameOf(point, "Name"),
      })),
    );

// A fix with no signal has a time and no position.
const lineOf = (element, ...path) =>
  elementsAt(element, ...path, "Track", "Trackpoint", "Position").map(
    positionIn,
  );

/** Garmin's Training Center file: planned courses, and recorded activities. @returns {Partial<import("./readFile.js").RideFile>} */
export default function readTcx(root) {
  const courses = elementsAt(root, "Courses", "Course");
  return {
    name: nameOf(courses[0], "Name"),
    tracks: [
      ...courses.map((course) => ({
        name: nameOf(course, "Name"),
        line: lineOf(course),
      })),
      ...elementsAt(root, "Activities", "Activity").map((activity) => ({
        name: "",
        line: lineOf(activity, "Lap"),
      })),
    ],
    waypoints: courses.flatMap(stopsOf),
  };
}
