import { existsSync, readFileSync } from "node:fs";
import {
  decodePolyline,
  metersBetween,
  planOf,
  rideFieldsOfPlan,
} from "#rules";
import { bodyOf } from "./support/client.js";
import { bendShareOf } from "./support/lineMeasures.js";
import { needs, sharedFile } from "./support/needs.js";
import serveRegion from "./support/regionServer.js";

function casesIn(folder) {
  const file = sharedFile(`${folder}/routes.json`);
  return existsSync(file) ? JSON.parse(readFileSync(file)) : [{ name: folder }];
}

const within = (value, range) =>
  !range || (value >= range[0] && value <= range[1]);

const fits = (want, { status, body }) =>
  [want.status].flat().includes(status) &&
  within(body.distanceMeters, want.distanceMeters) &&
  (want.pointIndex === undefined || body.pointIndex === want.pointIndex) &&
  (!want.bendShare ||
    within(bendShareOf(decodePolyline(body.polyline)), want.bendShare)) &&
  !body.warnings?.some(({ kind }) => kind === want.noWarning) &&
  (!want.warning ||
    body.warnings.some(
      ({ kind, distanceMeters }) =>
        kind === want.warning.kind &&
        within(distanceMeters, want.warning.distanceMeters),
    ));

needs("shared")("faults that other planners have had", () =>
  describe.each(["cases", "cases/signs", "cases/country", "cases/junctions"])(
    "%s",
    (folder) => {
      const stage = serveRegion(folder);

      /** The cues that the link of a ride gives, each with whether it is near where it is wanted. */
      async function cuesOf(request, wanted) {
        const { rider, server } = stage;
        const { shareSlug } = await rider.postRide(
          rideFieldsOfPlan(planOf(request)),
        );
        const { cues } = await bodyOf(
          server.guest.get(`/public/rides/${shareSlug}`),
        );
        return cues.map(({ turn, exit, ...cue }, i) => ({
          turn,
          exit,
          isNear: metersBetween(cue, wanted[i]?.near ?? cue) < 50,
        }));
      }

      test.each(casesIn(folder))("$name", async ({ request, expect: want }) => {
        const reply = await stage.rider.post("/route", request);
        const { polyline, ...shown } = reply.body;
        expect({
          ...shown,
          fits: (want.anyOf ?? [want]).some((each) => fits(each, reply)),
        }).toMatchObject({ fits: true });
        if (!want.cues) return;
        expect(
          await cuesOf({ ...request, points: shown.points }, want.cues),
        ).toEqual(
          want.cues.map(({ turn, exit }) => ({ turn, exit, isNear: true })),
        );
      });
    },
  ),
);
