import { encodePolyline } from "#rules";
import http from "@/api/http";
import { ZONE } from "./fixtures";

/** Lets every promise that can settle do so. */
export const settle = () => new Promise((resolve) => setTimeout(resolve));

/** A route as the server would answer a request, by straight lines. */
const routeFor = ({ points }) => ({
  polyline: encodePolyline(points),
  points: points.map((point, lineIndex) => ({
    ...point,
    name: "Named by the route",
    lineIndex,
  })),
  marks: points.map((_, lineIndex) => ({ lineIndex })),
  distanceMeters: 18_000 * (points.length - 1),
  durationSeconds: 1200 * (points.length - 1),
  legs: points
    .slice(1)
    .map(() => ({ distanceMeters: 18_000, durationSeconds: 1200 })),
  bendShare: 0.2,
  warnings: [],
  fuelGaps: [],
  timezone: ZONE.name,
  zone: ZONE,
});

/**
 * Holds each of the app's calls until the test answers it, in any order. An
 * aborted call can still be answered, as one already on the wire would be.
 */
export function holdServer() {
  const calls = [];
  http.defaults.adapter = (config) =>
    new Promise((resolve, reject) => {
      const isJson = typeof config.data === "string";
      const body = isJson ? JSON.parse(config.data) : config.data;
      const fail = (fields) => {
        reject(Object.assign(new Error("Failed"), { config }, fields));
        return settle();
      };
      const answer = (data) => {
        resolve({ status: 200, data, config, headers: {} });
        return settle();
      };
      calls.push({
        name: `${config.method.toUpperCase()} ${config.url}`,
        config,
        body,
        answer,
        answerRoute: (fields) => answer({ ...routeFor(body), ...fields }),
        refuse: (status, data) => fail({ response: { status, data } }),
        timeOut: () => fail({ code: "ECONNABORTED" }),
      });
    });
  return async (name) => {
    await settle();
    return calls.filter((call) => call.name === name);
  };
}
