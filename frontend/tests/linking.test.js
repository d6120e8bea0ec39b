import linking from "@/app/linking";

const stateOf = (path) => linking.getStateFromPath(path, linking.config);

test("the public link and the app's scheme are its own", () => {
  expect(linking.prefixes).toEqual([
    expect.stringMatching(/^rideorganizer:/),
    "https://rides.example.test",
  ]);
});

test.each([
  "r/abcde12345",
  "/r/abcde12345?v=3",
  "/app/r/abcde12345",
  "/r/abcde12345).",
])("%s opens the ride over the tabs", (path) => {
  expect(stateOf(path).routes).toMatchObject([
    { name: "Tabs" },
    { name: "RideDetail", params: { slug: "abcde12345" } },
  ]);
});

test.each([
  "/app/",
  "/app/my-rides",
  "/app/profile",
  "/app/plan",
  "/app/plan/details",
  "/app/rides/a1",
  "/app/r/abcde12345",
])("%s keeps its address", (path) => {
  expect(linking.getPathFromState(stateOf(path), linking.config)).toBe(path);
});

test("an organizer's page is no screen of the app", () => {
  expect(stateOf("/p/abcde12345")).toBeUndefined();
});
