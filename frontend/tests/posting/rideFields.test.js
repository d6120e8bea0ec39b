import { RIDE_FIELDS } from "#rules";
import {
  currentDraft,
  editDraft,
  errorsOf,
  openEdit,
  previewOf,
  rideBodyOf,
} from "@/stores/planner/drafts";
import { RIDE, ZONE } from "../planner/fixtures";
import { restart, setUpDrafts } from "./support";

// The recipe in docs/developing.md: one row in the table, before anything reads it.
jest.mock("../../../rules/rideFields.js", () => {
  const table = jest.requireActual("../../../rules/rideFields.js");
  table.RIDE_FIELDS.channel = {
    label: "radio channel",
    schema: require("joi").number().max(16),
    fallback: 1,
  };
  return table;
});

setUpDrafts();

test("a field added to the table is drafted, checked, kept, merged and sent", async () => {
  const route = { zone: ZONE, timezone: ZONE.name };
  jest.spyOn(Date, "now").mockReturnValue(Date.parse("2027-03-17T12:00:00Z"));
  expect(currentDraft().channel).toBe(RIDE_FIELDS.channel.fallback);

  openEdit({ ...RIDE, channel: 4 });
  expect(previewOf(currentDraft(), route).channel).toBe(4);
  editDraft({ channel: 99 });
  expect(errorsOf(currentDraft(), route, Date.now()).channel).toMatch(/16/);

  await (
    await restart()
  ).restored;
  expect(openEdit({ ...RIDE, revision: 4, channel: 5 })).toMatch(
    /Saving replaces the radio channel with yours/,
  );
  expect(rideBodyOf(currentDraft(), route).channel).toBe(99);
});
