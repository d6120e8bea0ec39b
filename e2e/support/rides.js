import { METERS_PER_DEGREE } from "#rules";
import { SAMPLE_PLACES } from "../../backend/tests/support/regions.js";
import { see } from "./screen.js";

export const START = SAMPLE_PLACES.Sampleton;

/** A position `km` north of the rides' start. */
export const northOfStart = (km) => ({
  lat: START.lat + (km * 1000) / METERS_PER_DEGREE,
  lng: START.lng,
});

/** Posts a ride in the sample region through the API. It leaves in three days unless told otherwise. */
export const postSampleRide = (rider, fields) =>
  rider.postRide({
    title: "Breakfast run",
    startPoint: START,
    endPoint: SAMPLE_PLACES["Fable Cross"],
    ...fields,
  });

/** Rider A, who has posted a ride, and Rider B. */
export async function twoRiders(server, rideFields) {
  const a = await server.signIn("Rider A", "rider-a@example.test");
  const b = await server.signIn("Rider B", "rider-b@example.test");
  return { a, b, ride: await postSampleRide(a, rideFields) };
}

/** Opens the app at a ride's detail. Takes the options of `stage.open`. */
export async function openRide(stage, ride, options) {
  const page = await stage.open({ path: `/app/rides/${ride.id}`, ...options });
  await see(page, ride.title);
  return page;
}

export const card = (page, title) => page.getByRole("button", { name: title });

export const attendee = (page, name) =>
  page.getByRole("list", { name: "Riders going" }).getByText(name);

/** The toast for a notice. */
export const notice = (page, words) =>
  page.getByRole("alert").filter({ hasText: words });

/** Does `action` and waits until the server has saved the RSVP. */
export const savingRsvp = (page, action) =>
  Promise.all([
    page.waitForResponse(
      (reply) => reply.url().endsWith("/rsvp") && reply.ok(),
    ),
    action(),
  ]);
