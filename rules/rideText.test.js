import { changeText, shareText, standingChanges } from "./rideText.js";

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

describe("changeText", () => {
  it("names the days only when the day moved", () => {
    expect(changeText(moved, zone)).toBe("leaves 10:15, was 09:15");
    expect(
      changeText(
        { ...moved, kickoffWas: "2027-06-05T08:15:00Z", notes: true },
        zone,
      ),
    ).toBe("leaves Sun 6 Jun 10:15, was Sat 5 Jun 09:15; the notes changed");
  });
});

describe("standingChanges", () => {
  it("keeps the newest of each kind, and nothing that was overtaken", () => {
    const changes = [
      { at: 4, kickoffAt: LATE, notes: true },
      { at: 3, kickoffAt: LATE, notes: true },
      moved,
      { at: 1, kickoffAt: EARLY, kickoffWas: LATE, route: true },
    ];
    expect(standingChanges(changes)).toEqual([
      changes[0],
      moved,
      { at: 1, kickoffAt: EARLY, route: true },
    ]);
  });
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
      "What's new: leaves 10:15, was 09:15",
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
