import { existsSync, readFileSync } from "node:fs";
import { metersBetween } from "#rules";
import { needs, sharedFile } from "./support/needs.js";
import serveRegion from "./support/regionServer.js";

function casesIn(name) {
  const file = sharedFile(`cases/${name}.json`);
  return existsSync(file)
    ? JSON.parse(readFileSync(file))
    : [{ name, q: name }];
}

const within = (value, range) =>
  !range || (value >= range[0] && value <= range[1]);

const fits = (want, { status, body }) =>
  [want.status].flat().includes(status) &&
  within(body.distanceMeters, want.distanceMeters) &&
  (want.pointIndex === undefined || body.pointIndex === want.pointIndex) &&
  (!want.warning ||
    body.warnings.some(
      ({ kind, distanceMeters }) =>
        kind === want.warning.kind &&
        within(distanceMeters, want.warning.distanceMeters),
    ));

needs("shared")("faults that other planners have had", () => {
  const stage = serveRegion("cases");

  test.each(casesIn("routes"))("$name", async ({ request, expect: want }) => {
    const reply = await stage.rider.post("/route", request);
    const { polyline, ...shown } = reply.body;
    expect({
      ...shown,
      fits: (want.anyOf ?? [want]).some((each) => fits(each, reply)),
    }).toMatchObject({ fits: true });
  });

  test.each(casesIn("searches"))(
    "search $q",
    async ({ q, bias, expect: want }) => {
      const found = await stage.search(q, bias);
      if (want.empty) expect(found).toEqual([]);
      else
        expect(metersBetween(found[0], want.near)).toBeLessThan(
          want.withinMeters,
        );
    },
  );
});
