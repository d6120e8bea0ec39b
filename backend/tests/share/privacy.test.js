import { closeAfterEach } from "../support/cleanup.js";
import { bodyOf } from "../support/client.js";
import { startTestServer } from "../support/testServer.js";

const keep = closeAfterEach();
const start = (env, config) => keep(startTestServer({ env, config }));
const privacyOf = async (...settings) =>
  bodyOf((await start(...settings)).guest.get("/privacy"));

test("it gives the operator's address, or says that there is none", async () => {
  expect(await privacyOf({ CONTACT_EMAIL: "a?cc=b@example.test" })).toContain(
    '<a href="mailto:a%3Fcc%3Db@example.test">',
  );
  const without = await privacyOf({ PUBLIC_URL: "https://club.local" });
  expect(without).toContain("runs club.local has not published an address");
  expect(without).not.toContain("mailto");
});

test("it promises to tell Apple of a deletion only where the server can", async () => {
  const env = { APPLE_CLIENT_ID: "test.example.rides" };
  expect(await privacyOf()).not.toContain("signed in with Apple");
  expect(await privacyOf(env)).toContain("end that link yourself");
  expect(await privacyOf(env, { appleKey: {} })).toContain("it asks Apple");
});

test("it says how long backups hold a deleted account, where the server makes them", async () => {
  expect(await privacyOf({}, { backupDir: "/backups" })).toContain("14 days");
  expect(await privacyOf()).toContain("until whoever runs this server removes");
});

test("every public page links to it, and a ride's pages to its report", async () => {
  const server = await start();
  const organizer = await server.signIn();
  const { shareSlug } = await organizer.postRide();
  const { url } = await bodyOf(organizer.put("/me/page", { title: "Club" }));
  const linksAt = async (path) =>
    (await bodyOf(server.guest.get(path))).match(
      /(?<=href=")(\/privacy|[^"]*report=1)(?=")/g,
    );
  const both = [`/app/r/${shareSlug}?report=1`, "/privacy"];
  expect(await linksAt(`/r/${shareSlug}`)).toEqual(both);
  expect(await linksAt(`/r/${shareSlug}/roadbook`)).toEqual(both);
  expect(await linksAt(new URL(url).pathname)).toEqual(["/privacy"]);
  await bodyOf(organizer.delete("/me"));
  expect(await linksAt(`/r/${shareSlug}`)).toEqual(["/privacy"]);
});
