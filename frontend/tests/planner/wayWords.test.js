import { wayText } from "@/components/planner/roads/wayWords";

const way = (km, minutes, bendShare, by) => ({
  leg: { distanceMeters: km * 1000, durationSeconds: minutes * 60, bendShare },
  by,
});

test.each([
  ["Same time, by Douglas Road", way(20, 20, 0.1, "Douglas Road")],
  ["+2 min, by road 50", way(20, 22, 0.1, "50")],
  ["−5 min, half the bends", way(20, 15, 0.05, null)],
  ["+1 h 5 min, far more bends, by the CG-3", way(60, 85, 0.2, "CG-3")],
])("a way is worded against the first as %s", (text, other) => {
  expect(wayText(other, way(20, 20, 0.1))).toBe(text);
});

test("no ratio is given to a way with hardly a bend", () => {
  expect(wayText(way(20, 25, 0.04), way(20, 20, 0.015))).toBe(
    "+5 min, more bends",
  );
  expect(wayText(way(20, 25, 0.01), way(20, 20, 0))).toBe("+5 min");
});

test.each([
  ["As planned", []],
  ["By the A18", ["A18"]],
  ["By the A46, road 10 and Glen Road", ["A46", "10", "Glen Road"]],
])("the first way is worded %s", (text, roads) => {
  const first = { ...way(20, 20, 0.1), roads };
  expect(wayText(first, first)).toBe(text);
});
