import { needs, sharedFile } from "../../backend/tests/support/needs.js";
import { LIMITS, MESSAGES, decodePolyline } from "#rules";
import { button, see, tap } from "../support/screen.js";
import { setUpStage } from "../support/stage.js";
import {
  finishRide,
  marker,
  openPlanner,
  planRoute,
  routeShown,
} from "./steps.js";

const ORDINO = { lat: 42.556, lng: 1.533 };
const CANILLO = { lat: 42.567, lng: 1.599 };
const SANT_JULIA = { lat: 42.465, lng: 1.491 };
const ENCAMP = { lat: 42.535, lng: 1.582 };

const gpxFile = (name) => sharedFile(`data/gpx/${name}.gpx`);
const madeUp = (buffer) => ({ name: "ride.gpx", mimeType: "text/xml", buffer });

async function choose(page, label, file) {
  const chooser = page.waitForEvent("filechooser");
  await tap(page, label);
  await (await chooser).setFiles(file);
}

needs("browser", "shared")("GPX import in Andorra", () => {
  const stage = setUpStage({ region: "andorra" });

  test("a track becomes a plan that says how well it follows the file, and can be posted", async () => {
    const { page } = await openPlanner(stage);
    await choose(page, "Import GPX", gpxFile("andorra-komoot"));
    await see(page, /^The plan follows (9[3-9]|100)% of the file's line/);
    await tap(page, "Done");
    const { km } = await routeShown(page);
    expect(Math.abs(km - 15.5)).toBeLessThan(2);

    const id = await finishRide(page, { title: "From a file" });
    const { body: ride } = await stage.server.guest.get(`/rides/${id}`);
    expect(Math.round(ride.distanceMeters / 1000)).toBe(km);
  });

  test("a KML file of two days lets the rider choose, and one Undo takes both back", async () => {
    const { page, rider } = await openPlanner(stage);
    const day = async (name, ...points) => {
      const { body } = await rider.post("/route", { points });
      const line = decodePolyline(body.polyline).map(
        ({ lat, lng }) => `${lng},${lat}`,
      );
      return `<Placemark><name>${name}</name><LineString><coordinates>${line.join(" ")}</coordinates></LineString></Placemark>`;
    };
    const days = [
      await day("Saturday", ORDINO, CANILLO),
      await day("Sunday", SANT_JULIA, ENCAMP),
    ];
    await choose(
      page,
      "Import GPX",
      madeUp(Buffer.from(`<kml>${days.join("")}</kml>`)),
    );
    await marker(page, /^Start: .*Ordino/).waitFor();
    await tap(page, /^Sunday/, "radio");
    await marker(page, /^Destination: .*Encamp/).waitFor();
    await tap(page, "Done");
    await tap(page, "Undo");
    await see(page, "Where do you start?");
  });

  test("an address that the map lacks is named, and a TomTom file imports", async () => {
    const { page } = await openPlanner(stage);
    const placemarks = ["Ordino", "Carrer Major 5, Barcelona", "Encamp"].map(
      (address) => `<Placemark><address>${address}</address></Placemark>`,
    );
    await choose(
      page,
      "Import GPX",
      madeUp(Buffer.from(`<kml>${placemarks.join("")}</kml>`)),
    );
    await see(page, /no sure match for “Carrer Major 5, Barcelona”/);
    await marker(page, /^Destination: Encamp/).waitFor();
    await tap(page, "Done");
    await tap(page, "More");
    await choose(page, "Import GPX", sharedFile("cases/files/tomtom.itn"));
    await marker(page, /^Destination: Canillo/).waitFor();
    await see(page, /roads between them are our choice/);
  });

  test("a file that can't be used gets its cause and leaves the plan alone", async () => {
    stage.allow(/status of 4\d\d/);
    const { page } = await openPlanner(stage);
    const before = await planRoute(page, { from: "Ordino", to: "Canillo" });
    await tap(page, "More");

    await choose(page, "Import GPX", gpxFile("basecamp-via-shaping"));
    await see(page, /outside/);
    const again = "Choose another file";
    await choose(page, again, madeUp(Buffer.from("Meet at nine")));
    await see(page, /(not|isn't) (a )?GPX/);
    await choose(page, again, madeUp(Buffer.alloc(LIMITS.gpxBytes + 1)));
    await see(page, MESSAGES.gpxTooLarge);

    await tap(page, "Done");
    expect(await routeShown(page)).toEqual(before);
    expect(await button(page, "Redo").isDisabled()).toBe(true);
  });
});
