import { needs } from "../../backend/tests/support/needs.js";
import { field, see, tap } from "../support/screen.js";
import { setUpStage } from "../support/stage.js";
import { choosePlace, marker, openPlanner, routeShown } from "./steps.js";

const DIRECTIONS = "https://www.google.com/maps/dir";

needs("browser")("pasting directions into From", () => {
  const stage = setUpStage({ region: "sample" });

  test("a destination alone becomes the finish, and names in doubt are asked about", async () => {
    stage.allow(/status of 400/);
    const { page } = await openPlanner(stage);
    await choosePlace(page, "From", `${DIRECTIONS}//Figment`);
    await choosePlace(page, "From", "Whimsy");
    await marker(page, /^Destination: Figment/).waitFor();
    await marker(page, /^Start: Whimsy/).waitFor();

    await field(page, "From").tap();
    await field(page, "From").fill(`${DIRECTIONS}/Home/Mockford/Yarn`);
    await see(page, /“Home”/);
    await tap(page, "Leave it out");
    await see(page, /“Yarn”/);
    await tap(page, /^High Yarn\s*(Village|Town|Hamlet)/);
    await tap(page, /^Mockford to High Yarn/);
    await marker(page, /^Destination: High Yarn/).waitFor();
    expect((await routeShown(page)).km).toBeGreaterThan(1);
  });
});
