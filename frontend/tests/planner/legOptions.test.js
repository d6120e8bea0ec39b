import { planOf } from "#rules";
import * as edit from "@/stores/planner/points";
import { CASTLETOWN, DOUGLAS, KIRK_MICHAEL, PEEL, RAMSEY } from "./fixtures";

// The recipe in docs/developing.md: one row in the table, before anything reads it.
jest.mock("../../../rules/plan.js", () => {
  const tables = jest.requireActual("../../../rules/plan.js");
  tables.POINT_OPTIONS.gravel = {
    schema: require("joi").boolean(),
    roles: ["stop", "finish"],
    movesLine: true,
  };
  return tables;
});

const points = edit.pointsFrom([DOUGLAS, PEEL, { ...RAMSEY, gravel: true }]);

/** The legs that have the option, as the server would be asked. */
const gravelLegsOf = (edited) =>
  planOf({ points: edited })
    .points.filter(({ shaping }) => !shaping)
    .flatMap((place, i, all) =>
      place.gravel ? `${all[i - 1].name} to ${place.name}` : [],
    );

const split = edit.addStop(points, KIRK_MICHAEL);
const BOTH_HALVES = ["Peel to Kirk Michael", "Kirk Michael to Ramsey"];

test.each([
  ["Reverse", edit.reverse(points), ["Ramsey to Peel"]],
  ["a new stop", split, BOTH_HALVES],
  ["removing that stop", edit.removePoint(split, 2), ["Peel to Ramsey"]],
  [
    "riding through it, then stopping again",
    edit.toggleShaping(edit.toggleShaping(split, 2), 2),
    BOTH_HALVES,
  ],
  ["a new order", edit.reorderPlaces(points, 0, 2), ["Peel to Ramsey"]],
  [
    "a new finish",
    edit.setDestination(points, CASTLETOWN),
    ["Peel to Castletown"],
  ],
  ["going back to the start", edit.backToStart(points), ["Peel to Ramsey"]],
  [
    "a style for the leg",
    edit.setLegOptions(points, 1, { style: "twisty" }),
    ["Peel to Ramsey"],
  ],
  [
    "one style for all",
    edit.withoutLegOption(points, "style"),
    ["Peel to Ramsey"],
  ],
  [
    "the server's plan",
    edit.adoptPoints(points, planOf({ points: split }).points),
    BOTH_HALVES,
  ],
])(
  "an option added to the table stays with its leg through %s",
  (_, edited, legs) => {
    expect(gravelLegsOf(edited)).toEqual(legs);
  },
);
