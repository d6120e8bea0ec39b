import { placeText, shareText } from "#rules";

const zone = {
  name: "Europe/London",
  spans: [{ from: 0, offsetMinutes: 60, label: "BST" }],
};
const [EARLY, LATE] = ["2027-06-06T08:15:00Z", "2027-06-06T09:15:00Z"];
const moved = { at: 2, kickoffAt: LATE, kickoffWas: EARLY };
const ride = {
  title: "Sunday run",
  kickoffAt: LATE,
  zone,
  startPoint: { name: "Douglas" },
  shareUrl: "https://rides.example.test/r/AbCdEfGh23",
  revision: 3,
  changes: [moved],
};

test("a place's street and town are said once", () => {
  const detail = "Paxton Street, Harrisburg";
  expect(
    ["Sheetz", "Paxton Street", detail].map((name) =>
      placeText({ name, detail }),
    ),
  ).toEqual([`Sheetz, ${detail}`, detail, detail]);
});

describe("shareText", () => {
  const when = "Sun 6 Jun, 10:15 BST from Douglas";

  it("stands alone", () => {
    expect(shareText(ride).split("\n")).toEqual([
      "Sunday run",
      when,
      ride.shareUrl,
    ]);
  });

  it("says what is new in an update, under a fresh address", () => {
    expect(shareText(ride, { update: true }).split("\n")).toEqual([
      "Updated: Sunday run",
      when,
      "Now leaves 10:15, was 09:15",
      `${ride.shareUrl}?v=3`,
    ]);
  });

  it("leads with a cancel, and gives the reason", () => {
    const canceled = { ...ride, canceledAt: EARLY, cancelReason: "Ice" };
    expect(shareText(canceled).split("\n")).toEqual([
      "Canceled: Sunday run",
      when,
      "Ice",
      `${ride.shareUrl}?v=3`,
    ]);
  });
});
