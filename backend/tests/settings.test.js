import path from "node:path";
import { loadConfig } from "../src/config/settings.js";
import { writeDeveloperKey } from "./support/appleServer.js";
import { closeAfterEach, tempDirFor } from "./support/cleanup.js";

const SMTP_URL = "smtp://127.0.0.1:2525";

test("the defaults are private to this machine", () => {
  expect(loadConfig({ INIT_CWD: "/srv/club" })).toMatchObject({
    host: "127.0.0.1",
    port: 4000,
    publicUrl: "http://127.0.0.1:4000",
    dataDir: "/srv/club/data",
    databaseUrl: null,
    smtpUrl: null,
    contactEmail: null,
    appleClientId: null,
    appleKey: null,
    appleUrl: "https://appleid.apple.com",
    trustProxy: false,
    rateLimits: true,
  });
});

test.each([
  [{ HOST: "::1", PORT: "80" }, { publicUrl: "http://[::1]:80" }],
  [
    { HOST: "0.0.0.0", PUBLIC_URL: "http://192.168.1.20:4000/" },
    { publicUrl: "http://192.168.1.20:4000" },
  ],
  [{ PUBLIC_URL: "http://club.local" }, { publicUrl: "http://club.local" }],
  [
    { PUBLIC_URL: "https://rides.example.test", SMTP_URL },
    { mailFrom: "Ride Organizer <rides@rides.example.test>" },
  ],
  [{ PUBLIC_URL: "https://club.local" }, { trustProxy: 1 }],
  [
    { PUBLIC_URL: "https://club.local", TRUST_PROXY: "off" },
    { trustProxy: false },
  ],
  ...[
    "rides@localhost",
    "Club Mòto <rides@example.test>",
    '"Club, The" <a@example.test>',
  ].map((mailFrom) => [{ MAIL_FROM: mailFrom }, { mailFrom }]),
  [
    { CONTACT_EMAIL: "Club@example.test" },
    { contactEmail: "club@example.test" },
  ],
  [{ TRUST_PROXY: "2" }, { trustProxy: 2 }],
  [
    { TRUST_PROXY: "loopback, 10.0.0.0/8" },
    { trustProxy: ["loopback", "10.0.0.0/8"] },
  ],
  [{ INIT_CWD: "/srv", DATA_DIR: "rides" }, { dataDir: "/srv/rides" }],
])("%j is accepted", (env, expected) => {
  expect(loadConfig(env)).toMatchObject(expected);
});

test.each([
  [{ HOST: "0.0.0.0" }, "set PUBLIC_URL"],
  [{ HOST: "192.168.1.20" }, "set PUBLIC_URL"],
  [{ PUBLIC_URL: "http://rides.example.test", SMTP_URL }, "https://"],
  [{ PUBLIC_URL: "https://rides.example.test" }, "set SMTP_URL"],
  [{ PUBLIC_URL: "http://172.32.0.1" }, "public address"],
  [{ PUBLIC_URL: "http://10.0.0.1.example.test" }, "public address"],
  [{ PUBLIC_URL: "rides.example.test" }, "starts with https://"],
  [{ PUBLIC_URL: "http://localhost/rides" }, "an origin alone"],
  [{ PORT: "http" }, "Set PORT"],
  [
    { DATABASE_URL: "mysql://club:secret@127.0.0.1/rides" },
    /^(?!.*secret).*postgres:/,
  ],
  [{ TRUST_PROXY: "true" }, "hop count"],
  [{ TRUST_PROXY: "0.0.0.0/0" }, "hop count"],
  ...[
    "Our Club",
    "rides@",
    " ",
    "Club <rides@example.test",
    "Club <>",
    "a@example.test,b@example.test",
    "a@example.test, B <b@example.test>",
    "Club\r\nBcc: <a@example.test>",
  ].map((MAIL_FROM) => [{ MAIL_FROM }, "Set MAIL_FROM"]),
  [{ CONTACT_EMAIL: "Club <club@example.test>" }, "Set CONTACT_EMAIL"],
  [{ APPLE_URL: "http://apple.example.test" }, "https://"],
  [
    { APPLE_CLIENT_ID: "test.example.rides", APPLE_KEY_ID: "KEY1234567" },
    "Set APPLE_TEAM_ID and APPLE_KEY_FILE too",
  ],
  [{ RATE_LIMITS: "no" }, "on, off"],
  [{ DATA_DIR: "/srv/node_modules/x" }, "outside node_modules"],
])("%j is refused, naming the cure", (env, cure) => {
  expect(() => loadConfig(env)).toThrow(cure);
});

describe("Apple's key", () => {
  const keep = closeAfterEach();

  test("is read from beside the settings, and refused when it is no such key", async () => {
    const dir = await tempDirFor(keep);
    await writeDeveloperKey(path.join(dir, "good.p8"));
    await writeDeveloperKey(path.join(dir, "other.p8"), "P-384");
    const load = (env) =>
      loadConfig({
        INIT_CWD: dir,
        APPLE_CLIENT_ID: "test.example.rides",
        APPLE_TEAM_ID: "TEAM123456",
        APPLE_KEY_ID: "KEY1234567",
        APPLE_KEY_FILE: "good.p8",
        ...env,
      });
    expect(load().appleKey.privateKey.type).toBe("private");
    expect(() => load({ APPLE_KEY_FILE: "other.p8" })).toThrow("another kind");
    expect(() => load({ APPLE_KEY_FILE: "gone.p8" })).toThrow("ENOENT");
    expect(() => load({ APPLE_TEAM_ID: "Our team" })).toThrow("APPLE_TEAM_ID");
  });
});
