import { DAY } from "#rules";
import { closeAfterEach } from "./support/cleanup.js";
import { clientOf } from "./support/client.js";
import { startTestServer } from "./support/testServer.js";

const PUBLIC_URL = "https://rides.example.test";

describe("The web app's recovery cookie", () => {
  const keep = closeAfterEach();
  let server, rider, given, sealed, marker;

  const post = (path, headers) =>
    fetch(server.url + path, { method: "POST", headers });
  const recover = (headers) =>
    post("/auth/recover", { cookie: `${sealed}; ${marker}`, ...headers });

  beforeEach(async () => {
    server = await keep(startTestServer({ config: { publicUrl: PUBLIC_URL } }));
    rider = await server.signIn();
    const reply = await post("/auth/remember", {
      authorization: `Bearer ${rider.token}`,
    });
    given = reply.headers.getSetCookie();
    [sealed, marker] = given.map((line) => line.split(";")[0]);
  });

  test("gives back the same token, to any number of tabs", async () => {
    expect(given[0]).toMatch(
      /Path=\/auth\/recover;.* HttpOnly; Secure; SameSite=Strict$/,
    );
    server.clock.advance(14 * DAY);
    for (const reply of await Promise.all([
      recover(),
      recover({ origin: PUBLIC_URL }),
    ])) {
      expect(await reply.json()).toMatchObject({
        token: rider.token,
        user: { id: rider.id },
      });
    }
  });

  test("serves for nothing else", async () => {
    expect(given.join()).not.toContain(rider.token);
    const withCookies = await fetch(`${server.url}/me`, {
      headers: { cookie: `${sealed}; ${marker}` },
    });
    const asToken = await clientOf(server.url, sealed.split("=")[1]).get("/me");
    expect([withCookies.status, asToken.status]).toEqual([401, 401]);
  });

  test("is refused to another origin, when spoilt, and once the app has dropped its twin", async () => {
    const replies = await Promise.all([
      recover({ origin: "https://blog.example.test" }),
      recover({ "sec-fetch-site": "same-site" }),
      recover({ cookie: `recovery=${rider.token}; ${marker}` }),
      recover({ cookie: sealed }),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([403, 403, 401, 401]);
  });

  test.each([
    ["a sign-out", () => rider.post("/auth/sign-out")],
    ["a deletion", () => rider.delete("/me")],
    ["the session's end", () => server.clock.advance(181 * DAY)],
  ])("recovers nothing after %s", async (_, end) => {
    await end();
    expect((await recover()).status).toBe(401);
  });
});
