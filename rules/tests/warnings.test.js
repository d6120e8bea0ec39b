import { cautionsOf } from "#rules";

test("warnings that read the same are one line, which keeps both stretches", () => {
  const lane = { kind: "narrow", distanceMeters: 1600, place: "Cregneash" };
  const ford = { kind: "ford", distanceMeters: 10, place: "Sulby" };
  const warnings = [{ ...lane, fromIndex: 1 }, ford, { ...lane, fromIndex: 9 }];
  expect(cautionsOf({ warnings })).toEqual([
    { kind: "ford", text: "Ford near Sulby", warnings: [ford] },
    {
      kind: "narrow",
      text: "Single-track road: 1.6 km near Cregneash (twice)",
      warnings: [warnings[0], warnings[2]],
    },
  ]);
});
