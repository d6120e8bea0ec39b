import { characterWordsOf } from "../index.js";

const wordsOf = (differences, distanceMeters = 80_000) =>
  characterWordsOf(
    {
      distanceMeters,
      character: {
        turns: 14,
        openBendShare: 0.1,
        laneShare: 0.04,
        townShare: 0.2,
        via: ["Sulby", "Ramsey"],
        ...differences,
      },
    },
    { units: "mi" },
  );

test("a ride's character is worded whole, and in parts", () => {
  expect(wordsOf()).toEqual({
    kind: "Sweeping main roads",
    turns: "14 turns",
    lanes: "2.0 mi of small lanes",
    via: "By Sulby and Ramsey",
    summary: "Sweeping main roads, 14 turns, 2.0 mi of small lanes",
    text: "Sweeping main roads, 14 turns, 2.0 mi of small lanes. By Sulby and Ramsey.",
  });
});

test.each([
  ["Mostly straight main roads", { openBendShare: 0.01 }],
  ["Very winding main roads", { openBendShare: 0.2, townShare: 0.5 }],
  ["Winding roads and lanes", { laneShare: 0.2 }],
  ["Winding back roads", { laneShare: 0.9 }],
  ["Mostly built-up roads", { openBendShare: 0, townShare: 1 }],
  ["Winding main roads", { ferryShare: 0.5, townShare: 0 }],
  ["Mostly by ferry", { ferryShare: 1, openBendShare: 0, townShare: 0 }],
])("%s: %j", (kind, differences) => {
  expect(wordsOf(differences).kind).toBe(kind);
});

test.each([
  ["Sweeping main roads, no turns.", { turns: 0, via: [] }],
  ["Sweeping main roads, 1 turn. By Peel.", { turns: 1, via: ["Peel"] }],
  ["Sweeping main roads, 14 turns. By A, B and C.", { via: ["A", "B", "C"] }],
])("a short ride: %s", (text, differences) => {
  expect(wordsOf(differences, 5000).text).toBe(text);
});

test("a ride stored with no character has no words", () => {
  expect(characterWordsOf({ distanceMeters: 1, character: null })).toBeNull();
});
