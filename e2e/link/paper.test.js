import { LIMITS } from "#rules";
import { needs } from "../../backend/tests/support/needs.js";
import { SAMPLE_PLACES } from "../../backend/tests/support/regions.js";
import { DESKTOP } from "../support/browser.js";
import setUpLinkStage, { LONGEST } from "./stage.js";

const { Figment, Whimsy } = SAMPLE_PLACES;

const MOST_STOPS = {
  stops: Array.from({ length: LIMITS.stops }, (_, i) => ({
    ...(i % 2 ? Whimsy : Figment),
    purpose: "coffee",
    pauseMinutes: 20,
  })),
};

async function sidesOf(page, format) {
  const pdf = (await page.pdf({ format })).toString("latin1");
  return pdf.match(/\/Type \/Page\b/g).length;
}

const pointsOf = (locator) =>
  locator
    .first()
    .evaluate((node) => 0.75 * parseFloat(getComputedStyle(node).fontSize));

needs("browser")("on paper", () => {
  const stage = setUpLinkStage();

  /** Opens one of a new ride's pages as it prints, and checks that it leads back to the link. */
  async function printed(fields, ending = "") {
    const { shareUrl } = await stage.postRide(fields);
    const page = await stage.open(shareUrl + ending, DESKTOP);
    await page.emulateMedia({ media: "print" });
    expect(await page.getByRole("img", { name: /^QR code/ }).isVisible()).toBe(
      true,
    );
    expect(await page.locator("main").innerText()).toContain(shareUrl);
    return page;
  }

  it.each([
    ["a plain ride", 16, {}],
    ["a ride with eight stops", 11, MOST_STOPS],
    ["the longest ride", 9, LONGEST],
  ])(
    "%s takes one sheet, in type of %i pt or more",
    async (_, points, fields) => {
      const page = await printed(fields);
      for (const format of ["A4", "Letter"])
        expect(await sidesOf(page, format)).toBe(1);
      expect(await pointsOf(page.locator(".place b"))).toBeGreaterThan(
        points - 0.1,
      );
    },
  );

  it("the roadbook has large type, and sketches a centimetre wide", async () => {
    const page = await printed({}, "/roadbook");
    expect(await sidesOf(page, "Letter")).toBe(1);
    expect(await pointsOf(page.locator(".turn"))).toBeGreaterThanOrEqual(15);
    const { width } = await page.locator(".sketch").first().boundingBox();
    expect((width / 96) * 25.4).toBeGreaterThan(10);
  });
});
